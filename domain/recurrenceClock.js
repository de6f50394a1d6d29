/** How a rule follows downtime and a wrong clock. Its `settledAt` is when its `nextRunAt` was last worked out. */
import {slotAfter, slotFrom} from './recurrenceDates.js';
import {dateOf, DAY, startOfDay, toIso, toMillis} from './time.js';

const CATCH_UP_DAYS = 62;
const FAR_BACK_DAYS = 7;
// A clock that reads a time before this program was written is the wrong one.
const FIRST_TRUE_TIME = '2026-01-01';

const before = (instant, ms) => toIso(toMillis(instant) - ms);
const inOrder = (instants) => instants.filter(Boolean).sort();
const earliest = (...instants) => inOrder(instants)[0] ?? null;
const latest = (...instants) => inOrder(instants).at(-1) ?? null;

/** Whether the clock was corrected by so much that the rule's dates after today are taken back. */
export const isSetFarBack = (rule, now) =>
    rule.settledAt > now && now >= FIRST_TRUE_TIME && before(rule.settledAt, FAR_BACK_DAYS * DAY) > now;

/** The last instant that is too long ago to be made up. */
const catchUpLimit = (now) => before(now, CATCH_UP_DAYS * DAY);

/**
 * The rule follows a clock that was set back. `rewoundFrom` keeps how far it had come, short of `firstTakenBack`.
 * A clock that returns from a leap ahead goes on from the slot at which it left.
 */
const setBack = (rule, now, firstTakenBack) => {
    const {nextRunAt, settledAt, rewoundFrom, leapedFrom} = rule;
    const next = earliest(slotAfter(rule, now), nextRunAt);
    if (isSetFarBack(rule, now) && leapedFrom && leapedFrom > catchUpLimit(now))
        return {nextRunAt: earliest(next, slotFrom(rule, dateOf(leapedFrom))), rewoundFrom: null, leapedFrom: null};
    if (firstTakenBack && next && firstTakenBack <= dateOf(next)) return {nextRunAt: next, rewoundFrom: null};
    const reached = latest(rewoundFrom, earliest(settledAt, nextRunAt && before(nextRunAt, 1)));
    return {nextRunAt: next, rewoundFrom: earliest(reached, firstTakenBack && before(startOfDay(firstTakenBack), 1))};
};

/** The days over which a clock returns were no outage, so one that briefly read the year 2000 leaves no backlog. */
const returned = (rule) => {
    const next = slotAfter(rule, rule.rewoundFrom);
    return {nextRunAt: next && rule.nextRunAt && latest(next, rule.nextRunAt), rewoundFrom: null};
};

/** The rule, with `nextRunAt` at the first slot that is still owed after any jump of the clock. */
export const followClock = (given, now, firstTakenBack) => {
    let rule = given;
    if (rule.settledAt > now) rule = {...rule, ...setBack(rule, now, firstTakenBack)};
    else if (rule.rewoundFrom && rule.rewoundFrom <= now) rule = {...rule, ...returned(rule)};

    const limit = catchUpLimit(now);
    if (!rule.nextRunAt || rule.nextRunAt > limit) return rule;
    return {...rule, nextRunAt: slotAfter(rule, limit), leapedFrom: rule.nextRunAt};
};
