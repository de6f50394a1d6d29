/**
 * What becomes of a recurring task's dates. `unfold` decides it, for the generator and for all that looks ahead.
 * Its `rules` are those of one recurring task, and its `calendar` holds:
 * - `closures`: the academy's closed ranges;
 * - `absences`: ranges with `userId` and `substituteId`, oldest first;
 * - `workdays`: by user id, the weekdays with a shift, for those who have any;
 * - `exceptions`: `{ruleId, date, substituteId}`, a date that is given to a substitute, or without one skipped;
 * - `decided`: `{ruleId, date, userId}`, a date that has its outcome, and who has its task if there is one.
 */
import {covers, isWithin} from './dateRanges.js';
import {slotFrom} from './recurrenceDates.js';
import {addDays, dateOf, daysBetween, endOfDay, instantAt, weekdayOf} from './time.js';

export const BLANK_CALENDAR = {closures: [], absences: [], workdays: {}, exceptions: [], decided: []};

export const isInTurns = (rule) => rule.turnIds.length > 0;
export const peopleOf = (rule) => (isInTurns(rule) ? rule.turnIds : [rule.assigneeId]);

/** A monthly task is too rare to drop for a closed day or an absence. */
export const isNeverDropped = (rule) => rule.frequency === 'monthly';

export const isPausedOn = (rule, date) => !rule.active && (!rule.resumeOn || date < rule.resumeOn);

export const worksOn = (rule, {workdays}, userId, weekday) =>
    !rule.workDaysOnly || (workdays[userId]?.includes(weekday) ?? true);

const absencesOn = ({absences}, userId, date) =>
    absences.filter((absence) => absence.userId === userId && covers(absence, date));

/** Who does this person's work on a date: they, their substitute, that one's substitute, or nobody. */
const presentFor = (calendar, userId, date, asked = []) => {
    const absences = absencesOn(calendar, userId, date);
    if (!absences.length) return userId;
    const substituteId = absences.findLast((absence) => absence.substituteId)?.substituteId;
    if (!substituteId || asked.includes(substituteId)) return undefined;
    return presentFor(calendar, substituteId, date, [...asked, userId]);
};

const lastTurnOf = ({lastTurns}, userId) => lastTurns[userId] ?? '1000-01-01';

const longestWaitingFirst = (rule) =>
    [...peopleOf(rule)].sort((a, b) => daysBetween(lastTurnOf(rule, b), lastTurnOf(rule, a)));

/** `{ownerId, userId, reason}`: whose date it is, who would do it, and what speaks against it. */
const intentOf = (rule, date, calendar) => {
    const waiting = longestWaitingFirst(rule);
    const working = waiting.filter((userId) => worksOn(rule, calendar, userId, weekdayOf(date)));
    const ownerId =
        working.find((userId) => presentFor(calendar, userId, date) === userId) ??
        working.find((userId) => presentFor(calendar, userId, date)) ??
        working[0] ??
        waiting[0];
    const exception = calendar.exceptions.find((other) => other.ruleId === rule.id && other.date === date);
    const reason =
        (!working.length && 'off') ||
        ((rule.needsReassignment || isPausedOn(rule, date)) && 'paused') ||
        (exception && !exception.substituteId && 'skipped') ||
        (!isNeverDropped(rule) && isWithin(calendar.closures, date) && 'closed');
    return {ownerId, userId: presentFor(calendar, exception?.substituteId ?? ownerId, date), reason};
};

/** The first date from this one on which the academy is open and the person is not away. */
export const firstDayBack = (calendar, userId, from) => {
    let date = from;
    while (isWithin(calendar.closures, date) || absencesOn(calendar, userId, date).length) date = addDays(date, 1);
    return date;
};

const deadlineOf = (rule, date, calendar, userId) => {
    const planned = addDays(date, rule.dueInDays);
    const dueDate = isNeverDropped(rule) ? firstDayBack(calendar, userId, planned) : planned;
    return rule.dueTime ? instantAt(dueDate, rule.dueTime) : endOfDay(dueDate);
};

/** Which rules have an outcome on which dates, and who has a task on them. */
const ledgerOf = (decided) => {
    const entries = new Set();
    const add = ({ruleId, date, userId}) => entries.add(date + ruleId).add(date + userId);
    decided.forEach(add);
    return {add, has: (date, id) => entries.has(date + id)};
};

/** Whether this person has the date's task already, or is about to get their own. */
const isServed = ({rules, calendar, ledger}, userId, date) =>
    ledger.has(date, userId) ||
    rules.some((rule) => {
        if (rule.assigneeId !== userId || !rule.nextRunAt || dateOf(rule.nextRunAt) !== date) return false;
        const own = intentOf(rule, date, calendar);
        return !ledger.has(date, rule.id) && !own.reason && own.ownerId === userId && own.userId === userId;
    });

/**
 * Who takes over a task that an absent person already has: their substitute, or else whoever is next in turn, whose
 * date it then is (`ownerId`). Undefined where nobody can.
 */
export const reliefOf = (rules, calendar, {recurringRuleId, occurrenceDate: date, assigneeId}) => {
    const state = {rules, calendar, ledger: ledgerOf(calendar.decided)};
    const nextInTurn = rules
        .filter((rule) => rule.id === recurringRuleId && isInTurns(rule))
        .map((rule) => intentOf(rule, date, calendar));
    return [{userId: presentFor(calendar, assigneeId, date)}, ...nextInTurn].find(
        ({userId, reason}) => userId && reason !== 'off' && !isServed(state, userId, date),
    );
};

const decide = (state, rule, date) => {
    const {calendar, ledger, isByHand} = state;
    const {ownerId, userId: wanted, reason} = intentOf(rule, date, calendar);
    if (reason && !isByHand) return {outcome: reason, ownerId};

    const canTake = wanted && !(wanted === ownerId ? ledger.has(date, wanted) : isServed(state, wanted, date));
    const isAway = !wanted || presentFor(calendar, ownerId, date) !== ownerId;
    const staysWithOwner = (isByHand || (isAway && isNeverDropped(rule))) && !ledger.has(date, ownerId);
    if (!canTake && !staysWithOwner) return {outcome: isAway ? 'away' : 'covered', ownerId};
    const userId = canTake ? wanted : ownerId;
    return {outcome: 'created', ownerId, userId, dueAt: deadlineOf(rule, date, calendar, userId)};
};

const soonestOf = (rules) =>
    rules.reduce((best, rule) => (rule.nextRunAt && (!best || rule.nextRunAt < best.nextRunAt) ? rule : best), null);

/**
 * Every slot from each rule's `nextRunAt` on, up to the instant `until` if there is one, in order of time.
 * Each is `{ruleId, date, at, outcome, ownerId, rule}`.
 * The outcome `created` comes with `userId` and `dueAt`. The others say why there is no task, and a date that was
 * decided before has none. `rule` is the rule after that slot. What is sent `isByHand` knows no day off.
 */
export function* unfold(given, calendar, {until, isByHand = false} = {}) {
    const rules = [...given];
    const state = {rules, calendar, ledger: ledgerOf(calendar.decided), isByHand};

    for (let rule = soonestOf(rules); rule && (!until || rule.nextRunAt <= until); rule = soonestOf(rules)) {
        const date = dateOf(rule.nextRunAt);
        const slot = {ruleId: rule.id, date, at: rule.nextRunAt};
        if (!state.ledger.has(date, rule.id)) state.ledger.add(Object.assign(slot, decide(state, rule, date)));

        slot.rule = {...rule, nextRunAt: slotFrom(rule, addDays(date, 1))};
        if (slot.outcome === 'created' && isInTurns(rule) && date > lastTurnOf(rule, slot.ownerId))
            slot.rule.lastTurns = {...rule.lastTurns, [slot.ownerId]: date};
        rules[rules.indexOf(rule)] = slot.rule;
        yield slot;
    }
}
