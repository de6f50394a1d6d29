import {refusalAt} from './errors/index.js';
import {addDays, DAY, dateOf, datesFrom, daysBetween, toIso, toMillis, weekdayOf} from './time.js';

export const EVENT_TYPES = ['class', 'meeting', 'exam', 'other'];
export const MOST_EVENT_DAYS = 31;
/** The first week counts, so this covers a year. */
export const MOST_REPEAT_WEEKS = 53;

export const requireSpan = ({start, end}) => {
    if (end <= start) throw refusalAt('end', 'end_before_start');
    if (toMillis(end) - toMillis(start) > MOST_EVENT_DAYS * DAY)
        throw refusalAt('end', 'event_too_long', {max: MOST_EVENT_DAYS});
};

/** The dates of a weekly series that starts on `from` or, on other `weekdays` than that date's, soon after. */
export const weeklyDates = (from, {repeatUntil, weekdays}) => {
    const days = weekdays?.length ? weekdays : [weekdayOf(from)];
    const span = Math.min(daysBetween(from, repeatUntil) + 1, MOST_REPEAT_WEEKS * 7);
    return datesFrom(from, span).filter((date) => days.includes(weekdayOf(date)));
};

/** An event's start and end, moved to begin on `date`. */
const timesOn = (date, {start, end}) => {
    const moved = (instant) => toIso(toMillis(instant) + daysBetween(dateOf(start), date) * DAY);
    return {start: moved(start), end: moved(end)};
};

/** The event alone or, up to the date `repeatUntil`, one for each of its weekly dates. */
export const repeatWeekly = ({repeatUntil, weekdays, ...event}) => {
    requireSpan(event);
    if (!repeatUntil && weekdays?.length) throw refusalAt('repeatUntil', 'repeat_needs_end');
    if (!repeatUntil) return [event];
    if (daysBetween(dateOf(event.start), repeatUntil) >= MOST_REPEAT_WEEKS * 7)
        throw refusalAt('repeatUntil', 'repeat_too_long', {max: MOST_REPEAT_WEEKS});
    const dates = weeklyDates(dateOf(event.start), {repeatUntil, weekdays});
    if (dates.length < 2) throw refusalAt('repeatUntil', 'repeat_too_early');
    return dates.map((date) => ({...event, ...timesOn(date, event)}));
};

/**
 * A later event of a series, after `changes` to the event `before`. It takes the changed fields and, where either
 * time changed, both times. A change of date moves only the events of that weekday.
 */
export const followEdit = (later, before, changes) => {
    const edited = {...before, ...changes};
    const [date, oldDate] = [dateOf(later.start), dateOf(before.start)];
    const days = weekdayOf(date) === weekdayOf(oldDate) ? daysBetween(oldDate, dateOf(edited.start)) : 0;
    return {...later, ...changes, ...((changes.start || changes.end) && timesOn(addDays(date, days), edited))};
};
