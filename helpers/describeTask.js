import {checksOf} from '@/domain/home';
import {dateOf, timeOf} from '@/domain/time';
import i18n from '@/locales';
import {formatDay} from './format';

const END_OF_DAY = '23:59';

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** The deadline, less what goes without saying: the `knownDate` that a heading gives, and the end of a day. */
export const describeDue = ({dueAt}, today, knownDate) => {
    const [date, time] = [dateOf(dueAt), timeOf(dueAt)];
    const when = [date !== knownDate && formatDay(date, today), time !== END_OF_DAY && time].filter(Boolean).join(' ');
    return when && i18n.t('tasks.due', {when});
};

export const describeChecks = (task) => task.subItems.length > 0 && i18n.t('tasks.checked', checksOf(task));

/** The day of an occurrence, unless it is today's or that day is named beside it. */
export const describeOccurrence = ({occurrenceDate}, today, namedDate) =>
    occurrenceDate && ![today, namedDate].includes(occurrenceDate)
        ? formatDay(occurrenceDate, today, 'shortDate')
        : undefined;
