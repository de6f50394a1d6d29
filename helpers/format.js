import moment from 'moment';
import 'moment/locale/ko';
import {describeError, ERRORS} from '@/domain/errors';
import {addDays, dateOf, SEOUL_OFFSET_MINUTES, startOfDay, timeOf} from '@/domain/time';
import i18n from '@/locales';

/** A Seoul date in one of the patterns under `formats` in the locales. */
export const formatDate = (date, pattern = 'date') =>
    moment(startOfDay(date))
        .utcOffset(SEOUL_OFFSET_MINUTES)
        .locale(i18n.language)
        .format(i18n.t(`formats.${pattern}`));

/** "Today", "Yesterday" or "Tomorrow" where one fits, and the year where it is another. */
export const formatDay = (date, today, pattern = 'date') => {
    const word = {[today]: 'today', [addDays(today, -1)]: 'yesterday', [addDays(today, 1)]: 'tomorrow'}[date];
    if (word) return i18n.t(`common.${word}`);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : 'fullDate');
};

export const formatInstant = (instant, today) => `${formatDay(dateOf(instant), today)} ${timeOf(instant)}`;

/** Two dates or times, already formatted, with the language's range sign. `to` may be left open. */
export const formatRange = (from, to) => i18n.t('common.range', {from, to: to ?? ''});

export const formatMonth = (month) => formatDate(`${month}-01`, 'month');

export const formatWeekday = (weekday) => moment.localeData(i18n.language).weekdaysShort()[weekday];

export const formatWon = (amount) => i18n.t('common.won', {amount: amount.toLocaleString('en-US')});

export const formatSize = (bytes) =>
    bytes < 1024 * 1024 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 / 1024).toFixed(1)} MB`;

/** Any failure in the user's language: a Refusal, an ApiError or a stored `{code, details}`. */
export const formatError = ({code, details}) => {
    const [field] = code === 'invalid_input' ? Object.values(details?.fields ?? {}) : [];
    if (field) return formatError({code: field.code, details: field});
    return Object.hasOwn(ERRORS, code)
        ? describeError(code, details, i18n.language)
        : i18n.t([`failures.${code}`, 'failures.unknown'], details);
};
