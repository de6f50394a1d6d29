/** The dates of a rule's schedule, before anyone's days off. A slot is the instant of the rule's time on such a date. */
import {addDays, addMonths, dateOf, daysBetween, instantAt, mondayOf, toIso, weekdayOf} from './time.js';

export const LAST_WEEK = -1;

/** A rule's schedule, with the value of each field that is left out. */
export const BLANK_SCHEDULE = {
    frequency: 'daily',
    weekdays: [],
    monthDay: null,
    monthWeek: null,
    interval: 1,
    startDate: null,
    endDate: null,
    timeOfDay: '',
    dueInDays: 0,
    dueTime: null,
    workDaysOnly: false,
};

/** The schedule among `values`, without what its frequency has no use for. */
export const scheduleOf = (values) => {
    const schedule = Object.fromEntries(
        Object.entries(BLANK_SCHEDULE).map(([field, blank]) => [field, values[field] ?? blank]),
    );
    const unused = schedule.frequency === 'monthly' ? {workDaysOnly: false} : {monthDay: null, monthWeek: null};
    const hasWeekdays = schedule.frequency === 'weekly' || (schedule.frequency === 'monthly' && schedule.monthWeek);
    return {...schedule, ...unused, ...(!hasWeekdays && {weekdays: []})};
};

/** `[field, error code]` where a schedule's fields do not fit together. */
export const faultOf = ({frequency, weekdays, monthDay, monthWeek, interval, startDate, endDate, ...times}) => {
    if (frequency === 'daily' && interval > 1) return ['interval', 'daily_has_no_interval'];
    if (frequency === 'weekly' && !weekdays.length) return ['weekdays', 'choose_one'];
    if (frequency === 'monthly' && !monthDay === !monthWeek) return ['monthDay', 'monthly_needs_day'];
    if (monthWeek && weekdays.length !== 1) return ['weekdays', 'one_weekday'];
    if (startDate && endDate && endDate < startDate) return ['endDate', 'end_before_start'];
    if (!times.dueInDays && times.dueTime && times.dueTime <= times.timeOfDay) return ['dueTime', 'due_before_arrival'];
};

const modulo = (value, size) => ((value % size) + size) % size;
const monthNumber = (date) => 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));

const dateInMonth = ({monthDay, monthWeek, weekdays: [weekday]}, month) => {
    const [first, next] = [`${month}-01`, `${addMonths(month, 1)}-01`];
    if (monthDay) return addDays(first, Math.min(monthDay, daysBetween(first, next)) - 1);
    const weekStart = monthWeek === LAST_WEEK ? addDays(next, -7) : addDays(first, 7 * (monthWeek - 1));
    return addDays(weekStart, modulo(weekday - weekdayOf(weekStart), 7));
};

/** The first date from `from` on. Intervals count from the week or month of the rule's `anchorDate`. */
const FIRST_DATE = {
    daily: (rule, from) => from,
    weekly({weekdays, interval, anchorDate}, from) {
        const date = addDays(from, Math.min(...weekdays.map((weekday) => modulo(weekday - weekdayOf(from), 7))));
        const weeksToGo = interval > 1 && modulo(daysBetween(mondayOf(date), mondayOf(anchorDate)) / 7, interval);
        return weeksToGo ? FIRST_DATE.weekly({weekdays}, addDays(mondayOf(date), 7 * weeksToGo)) : date;
    },
    monthly(rule, from) {
        const monthsToGo =
            rule.interval > 1 ? modulo(monthNumber(rule.anchorDate) - monthNumber(from), rule.interval) : 0;
        const month = addMonths(from.slice(0, 7), monthsToGo);
        const date = dateInMonth(rule, month);
        return date >= from ? date : dateInMonth(rule, addMonths(month, rule.interval));
    },
};

const dateFrom = (rule, from) => {
    const date = FIRST_DATE[rule.frequency](rule, rule.startDate && rule.startDate > from ? rule.startDate : from);
    return rule.deletedAt || (rule.endDate && date > rule.endDate) ? null : date;
};

export const runsOn = (rule, date) => dateFrom(rule, date) === date;

/** The first slot from this date on, or null once the rule has ended. */
export const slotFrom = (rule, from) => {
    const date = dateFrom(rule, from);
    return date && instantAt(date, rule.timeOfDay);
};

/** Today while the rule's time is still to come, or `withToday`; else tomorrow. */
export const firstOpenDate = ({timeOfDay}, now, withToday) => {
    const today = dateOf(now);
    return withToday || instantAt(today, timeOfDay) > toIso(now) ? today : addDays(today, 1);
};

export const slotAfter = (rule, now) => slotFrom(rule, firstOpenDate(rule, now));

/** The first date of a schedule that begins on `from`. A start date in the past sets the rhythm all the same. */
export const anchorOf = (schedule, from, today) => {
    const {startDate, frequency} = schedule;
    return FIRST_DATE[frequency]({...schedule, interval: 1}, startDate && startDate !== today ? startDate : from);
};
