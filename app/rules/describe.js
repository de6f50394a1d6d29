/** A recurring task, its people and its dates, in words. */
import {useTranslation} from 'react-i18next';
import {MOST} from '@/domain/inputs/rules';
import {WEEKDAYS_MONDAY_FIRST} from '@/domain/time';
import {formatDate, formatDay, formatRange, formatWeekday} from '@/helpers/format';
import {activeInstructors, useMembers, useNames} from '@/stores/members';

const NAMED_DAYS = {12345: 'weekdays', 60: 'weekends', 1234560: 'everyDay'};
const MOST_NAMES = 4;

const describeDays = (t, {frequency, weekdays, monthDay, monthWeek, interval}) => {
    if (frequency === 'daily') return t('rules.when.everyDay');
    const ordered = WEEKDAYS_MONDAY_FIRST.filter((weekday) => weekdays.includes(weekday));
    const listed = ordered.map(formatWeekday).join(t('rules.when.and'));
    if (frequency === 'monthly') {
        const day = monthWeek
            ? t('rules.when.monthWeek', {week: t(`rules.when.weeks.${monthWeek}`), weekday: listed})
            : t(monthDay === MOST.monthDay ? 'rules.when.lastDay' : 'rules.when.monthDay', {day: monthDay});
        return t(interval > 1 ? 'rules.when.months' : 'rules.when.monthly', {day, interval});
    }
    const name = NAMED_DAYS[ordered.join('')];
    if (interval > 1) return t('rules.when.weeksApart', {days: listed, interval});
    return name ? t(`rules.when.${name}`) : t('rules.when.weekly', {days: listed});
};

export const describeDueDay = (t, days) =>
    t(['rules.due.sameDay', 'rules.due.nextDay'][days] ?? 'rules.due.later', {days});

/** "Weekdays at 22:00, in turns, due 01:00 next day". */
export const describeSchedule = (t, schedule, today) => {
    const {timeOfDay, inTurns, workDaysOnly, dueInDays, dueTime, startDate, endDate} = schedule;
    const day = describeDueDay(t, dueInDays);
    const dated = (key, date) =>
        t(key, {date: formatDate(date, date.startsWith(today.slice(0, 4)) ? 'shortDate' : 'yearDate')});
    return [
        t('rules.when.at', {days: describeDays(t, schedule), time: timeOfDay}),
        inTurns && t('rules.when.inTurns'),
        workDaysOnly && t('rules.when.workDaysOnly'),
        (dueTime || dueInDays) && t(dueTime ? 'rules.due.at' : 'rules.due.by', {day, time: dueTime}),
        startDate > today && dated('rules.when.from', startDate),
        endDate && dated('rules.when.until', endDate),
    ]
        .filter(Boolean)
        .join(', ');
};

/** Whose part of a recurring task is paused. That of someone who left and came back is, while the others run. */
export const pausedIn = ({rules}) =>
    rules.filter((rule) => rule.paused && !rule.needsReassignment).flatMap((rule) => rule.assigneeIds);

export const describeRange = ({from, to}, today) =>
    from === to ? formatDay(from, today) : formatRange(formatDay(from, today), formatDay(to, today));

/** `namesOf(userIds)`: "Everyone", a few names, or the first of many. */
export const usePeopleText = () => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const staff = activeInstructors(useMembers().data);
    return (userIds) => {
        if (staff.length > 2 && staff.every(({userId}) => userIds.includes(userId))) return t('editor.everyone');
        const names = userIds.map(nameOf);
        if (names.length <= MOST_NAMES) return names.join(', ');
        const shown = MOST_NAMES - 1;
        return t('rules.andOthers', {names: names.slice(0, shown).join(', '), more: names.length - shown});
    };
};

/** `textOf(entries)`, for one of a recurring task's coming dates: whose it is, or why it brings nothing. */
export const useEntriesText = () => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const namesOf = usePeopleText();
    return (entries) => {
        const [{outcome: first}] = entries;
        if (['closed', 'skipped'].includes(first) && entries.every(({outcome}) => outcome === first))
            return t(`rules.reasons.${first}`);
        const usual = entries.filter(({userId, ownerId}) => userId === ownerId);
        const others = entries
            .filter((entry) => !usual.includes(entry))
            .map(({outcome, ownerId, userId}) =>
                userId
                    ? t('rules.standsIn', {name: nameOf(userId), owner: nameOf(ownerId)})
                    : `${nameOf(ownerId)}: ${t(`rules.reasons.${outcome}`)}`,
            );
        return [namesOf(usual.map(({userId}) => userId)), ...others].filter(Boolean).join(' · ');
    };
};

/** The active instructors as choices, without those in `except`. */
export const useInstructorOptions = (except = []) =>
    activeInstructors(useMembers().data)
        .filter(({userId}) => !except.includes(userId))
        .map(({userId, label}) => ({value: userId, label}));
