import {refusalAt} from './errors/index.js';
import {DAY, dateOf, daysBetween, toIso, toMillis} from './time.js';

export const EVENT_TYPES = ['class', 'meeting', 'exam', 'other'];
export const MOST_EVENT_DAYS = 31;
/** The first week counts, so this covers a year. */
export const MOST_REPEAT_WEEKS = 53;

export const requireSpan = ({start, end}) => {
    if (end <= start) throw refusalAt('end', 'end_before_start');
    if (toMillis(end) - toMillis(start) > MOST_EVENT_DAYS * DAY)
        throw refusalAt('end', 'event_too_long', {max: MOST_EVENT_DAYS});
};

/** How many events a weekly repeat makes, the first included. */
export const countWeeks = (firstDate, repeatUntil) => Math.floor(daysBetween(firstDate, repeatUntil) / 7) + 1;

/** The event and, up to the date `repeatUntil`, a copy for each following week. */
export const repeatWeekly = ({repeatUntil, ...event}) => {
    requireSpan(event);
    if (!repeatUntil) return [event];
    const weeks = countWeeks(dateOf(event.start), repeatUntil);
    if (weeks < 2) throw refusalAt('repeatUntil', 'repeat_too_early');
    if (weeks > MOST_REPEAT_WEEKS) throw refusalAt('repeatUntil', 'repeat_too_long', {max: MOST_REPEAT_WEEKS});
    return Array.from({length: weeks}, (_, week) => {
        const later = (instant) => toIso(toMillis(instant) + week * 7 * DAY);
        return {...event, start: later(event.start), end: later(event.end)};
    });
};
