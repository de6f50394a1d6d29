/**
 * When a rule runs. A slot is `{date, at}`: a matching date and the rule's time on it. A calendar
 * is `{skips, settled, closures}`: the rule's skipped dates, its dates that already have an
 * outcome, and the academy's closed ranges.
 */
import {addDays, dateOf, instantAt, mondayOf, toIso, toMillis, weekdayOf} from './time.js';

export const PREVIEW_DATES = 5;
export const RECENT_WEEKS = 4;

export const runsOn = (rule, date) => rule.frequency === 'daily' || rule.weekdays.includes(weekdayOf(date));

export const slotFrom = (rule, firstDate) => {
    for (let days = 0; days < 7; days += 1) {
        const date = addDays(firstDate, days);
        if (runsOn(rule, date)) return {date, at: instantAt(date, rule.timeOfDay)};
    }
    throw new RangeError('A weekly rule needs a weekday');
};

export const slotFollowing = (rule, slot) => slotFrom(rule, addDays(slot.date, 1));

export const slotAfter = (rule, now) => {
    const slot = slotFrom(rule, dateOf(now));
    return slot.at > toIso(now) ? slot : slotFollowing(rule, slot);
};

export const isPausedOn = (rule, date) =>
    Boolean(rule.needsReassignment) || (!rule.active && (!rule.resumeOn || date < rule.resumeOn));

export const isClosedOn = (closures, date) => closures.some(({from, to}) => from <= date && date <= to);

/** What becomes of a rule's slot on this date, or null when that was decided before. */
export const outcomeOn = (rule, date, {skips = [], settled = [], closures = []}) => {
    if (settled.includes(date)) return null;
    if (isPausedOn(rule, date)) return 'paused';
    if (skips.includes(date)) return 'skipped';
    return isClosedOn(closures, date) ? 'closed' : 'created';
};

/** The slots that will become tasks, from `first` on. */
export const comingSlots = (rule, calendar, first, count = PREVIEW_DATES) => {
    if (rule.needsReassignment || (!rule.active && !rule.resumeOn)) return [];
    const slots = [];
    let slot = isPausedOn(rule, first.date) ? slotFrom(rule, rule.resumeOn) : first;
    for (; slots.length < count; slot = slotFollowing(rule, slot)) {
        if (outcomeOn(rule, slot.date, calendar) === 'created') slots.push(slot);
    }
    return slots;
};

/** A new rule starts at its next time in the future, unless today's is asked for. */
export const firstSlot = (rule, now, startToday) => (startToday ? slotFrom(rule, dateOf(now)) : slotAfter(rule, now));

/** Today's stays due after an edit if it was still to come, even when its new time has passed. */
export const firstSlotAfterEdit = (edited, nextRunAt, now) => firstSlot(edited, now, dateOf(nextRunAt) === dateOf(now));

const later = (a, b) => (a > b ? a : b);
const earlier = (a, b) => (a < b ? a : b);

/**
 * A rule's `{nextRunAt, rewoundFrom}` after any jump of the clock. Set back, the rule follows the
 * clock, and `rewoundFrom` keeps how far it had come. If the clock returns there, the days in
 * between were no outage, so a clock that briefly read the year 2000 leaves no backlog.
 */
export const followClock = (rule, now) => {
    const {nextRunAt, settledAt, rewoundFrom} = rule;
    if (settledAt > now) {
        const reached = earlier(settledAt, toIso(toMillis(nextRunAt) - 1));
        return {nextRunAt: earlier(slotAfter(rule, now).at, nextRunAt), rewoundFrom: later(rewoundFrom ?? '', reached)};
    }
    if (rewoundFrom && rewoundFrom <= now)
        return {nextRunAt: later(slotAfter(rule, rewoundFrom).at, nextRunAt), rewoundFrom: null};
    return {nextRunAt, rewoundFrom};
};

export const canStartToday = (schedule, closures, now) => {
    const today = dateOf(now);
    return runsOn(schedule, today) && !isClosedOn(closures, today) && slotAfter(schedule, now).date > today;
};

/** The dates that saving the editor would give. `stored` is the rule as the server last showed it. */
export const previewDates = ({schedule, stored, startToday, closures}, now) => {
    const rule = {active: true, ...stored, ...schedule};
    const first = stored ? firstSlotAfterEdit(rule, stored.nextRunAt, now) : firstSlot(rule, now, startToday);
    const calendar = {closures, skips: stored?.skips, settled: stored?.days.map((day) => day.date)};
    return comingSlots(rule, calendar, first).map((slot) => slot.date);
};

/** The Monday that starts this week and the three before it. */
export const recentSince = (today) => addDays(mondayOf(today), -7 * (RECENT_WEEKS - 1));

/** How one of a rule's dates went: missed, skipped, open, or its first report's `on_time` or `late`. */
export const dayResult = (task, firstReport, now) => {
    if (!task) return 'skipped';
    if (firstReport) return firstReport;
    if ((task.deletedAt ?? toIso(now)) > task.dueAt) return 'missed';
    return task.deletedAt ? 'skipped' : 'open';
};
