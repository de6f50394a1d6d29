/** What a recurring task is going to bring, as the preview, Next dates, Later today and reminders show it. */
import {isPausedOn, peopleOf, unfold, worksOn} from './recurrence.js';
import {slotFrom} from './recurrenceDates.js';
import {dateOf, endOfDay} from './time.js';

const PREVIEW_DATES = 5;
const MOST_DATES = 500;

const hasWorkday = (rule, calendar) =>
    rule.frequency !== 'weekly' ||
    peopleOf(rule).some((userId) => rule.weekdays.some((weekday) => worksOn(rule, calendar, userId, weekday)));

const nextLiveSlot = (rule, calendar) => {
    if (!rule.nextRunAt || rule.needsReassignment || !hasWorkday(rule, calendar)) return null;
    if (!isPausedOn(rule, dateOf(rule.nextRunAt))) return rule.nextRunAt;
    return rule.resumeOn && slotFrom(rule, rule.resumeOn);
};

/** The slots still to be decided, past any pause, without the days on which nobody works. */
function* lookAhead(rules, calendar) {
    const live = rules.map((rule) => ({...rule, nextRunAt: nextLiveSlot(rule, calendar)}));
    let left = MOST_DATES * rules.length;
    for (const slot of unfold(live, calendar)) {
        if (slot.outcome && slot.outcome !== 'off') yield slot;
        if (!(left -= 1)) return;
    }
}

/** Each rule's next dates that bring a task, by its id. */
export const nextDatesByRule = (rules, calendar) => {
    const dates = new Map(rules.map((rule) => [rule.id, []]));
    const wanting = new Set(rules.filter((rule) => nextLiveSlot(rule, calendar)).map((rule) => rule.id));
    for (const {ruleId, date, outcome} of lookAhead(rules, calendar)) {
        if (outcome === 'created' && wanting.has(ruleId) && dates.get(ruleId).push(date) === PREVIEW_DATES)
            wanting.delete(ruleId);
        if (!wanting.size) break;
    }
    return dates;
};

export const stillToArrive = (rules, calendar, today, options) =>
    [...unfold(rules, calendar, {...options, until: endOfDay(today)})].filter(
        ({date, userId}) => userId && date === today,
    );

/** What today would bring if the rules that have no task for it were decided again, as things stand now. */
export const unsentToday = (rules, calendar, today, options) => {
    const decided = calendar.decided.filter(({userId}) => userId);
    const again = rules.map((rule) => ({...rule, nextRunAt: slotFrom(rule, today)}));
    return stillToArrive(again, {...calendar, decided}, today, options);
};

/** Those of `unsentToday` that were held back at their time, by something that has since been undone. */
export const heldBackToday = (rules, calendar, today) => {
    const wasHeldBack = (ruleId) =>
        calendar.decided.some((day) => day.ruleId === ruleId && day.date === today && !day.userId);
    return unsentToday(rules, calendar, today).filter(({ruleId}) => wasHeldBack(ruleId));
};

/** The next `count` slots that bring this person a task, their own or as a substitute. */
export const slotsOf = (rules, calendar, userId, count) => {
    const lastCover = [...calendar.absences, ...calendar.exceptions]
        .flatMap(({substituteId, to, date}) => (substituteId === userId ? (to ?? date) : []))
        .reduce((a, b) => (a > b ? a : b), '');
    // A colleague's rule can reach this person only until then.
    const reaching = rules.flatMap((rule) => {
        if (peopleOf(rule).includes(userId) || (rule.endDate && rule.endDate <= lastCover)) return rule;
        return lastCover ? {...rule, endDate: lastCover} : [];
    });
    const slots = [];
    for (const slot of lookAhead(reaching, calendar)) if (slot.userId === userId && slots.push(slot) === count) break;
    return slots;
};

export const bringsTask = (day) => day.entries.some(({userId}) => userId);
const isAll = (outcome) => (day) => day.entries.every((entry) => entry.outcome === outcome);

const foldStretches = (days) =>
    days.reduce((folded, day) => {
        const last = folded.at(-1);
        if (last && ['closed', 'away'].some((outcome) => [last, day].every(isAll(outcome)))) last.to = day.date;
        else folded.push(day);
        return folded;
    }, []);

/**
 * The next five dates that bring a task, those between them that bring none, and later ones with an exception. Each
 * is `{date, entries: [{ruleId, outcome, ownerId, userId}]}`. A closure or an absence is one of them, with `to`.
 */
export const comingDates = (rules, calendar) => {
    const days = [];
    const add = ({ruleId, date, outcome, ownerId, userId = null}) => {
        if (days.at(-1)?.date !== date) days.push({date, entries: []});
        days.at(-1).entries.push({ruleId, outcome, ownerId, userId});
    };
    let firstUnlisted;
    for (const slot of lookAhead(rules, calendar)) {
        if (days.at(-1)?.date !== slot.date && days.filter(bringsTask).length >= PREVIEW_DATES)
            firstUnlisted ??= slot.date;
        if (firstUnlisted && calendar.exceptions.every(({date}) => date < slot.date)) break;
        if (!firstUnlisted || calendar.exceptions.some(({date}) => date === slot.date)) add(slot);
    }
    return foldStretches(days);
};
