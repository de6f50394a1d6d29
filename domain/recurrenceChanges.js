/** The rules that a save leaves. The server stores them, and the editor previews them. */
import {refusalAt} from './errors/index.js';
import {isInTurns, isPausedOn, peopleOf} from './recurrence.js';
import {anchorOf, BLANK_SCHEDULE, faultOf, firstOpenDate, scheduleOf, slotFrom} from './recurrenceDates.js';
import {BLANK_CONTENT, contentOf} from './taskFields.js';
import {dateOf} from './time.js';

/** Every stored field of a rule, with its first value. */
export const BLANK_RULE = {
    id: null,
    groupId: null,
    academyId: null,
    creatorId: null,
    template: BLANK_CONTENT,
    assigneeId: null,
    turnIds: [],
    // The date of each person's last turn, by user id.
    lastTurns: {},
    ...BLANK_SCHEDULE,
    anchorDate: null,
    active: true,
    resumeOn: null,
    needsReassignment: false,
    lastGeneratedDate: null,
    nextRunAt: null,
    settledAt: null,
    rewoundFrom: null,
    leapedFrom: null,
    deletedAt: null,
};

const RHYTHM = ['frequency', 'interval', 'startDate'];

/** Who has a recurring task, in the order in which they were chosen. Someone who has left is not among them. */
export const assigneesOf = (rules) => [...new Set(rules.filter((rule) => !rule.needsReassignment).flatMap(peopleOf))];

/** The rule that stands for a recurring task: one that runs, where there is one. */
export const leadOf = (rules, today) => {
    const staffed = rules.filter((rule) => !rule.needsReassignment);
    return staffed.find((rule) => !isPausedOn(rule, today)) ?? staffed[0] ?? rules[0];
};

/** Whether two rules are one recurring task, or copies that were set one by one. */
export const isSameDuty = (a, b) => {
    const [first, second] = [a, b].map((rule) => JSON.stringify([contentOf(rule.template), scheduleOf(rule)]));
    return a.groupId === b.groupId || first === second;
};

/** The rule for one person, or for several `inTurns`. */
export const staffed = (rule, userIds, inTurns) => ({
    ...rule,
    assigneeId: userIds[0],
    turnIds: inTurns ? userIds : [],
    needsReassignment: rule.needsReassignment && userIds.includes(rule.assigneeId),
});

export const ended = (rule, now) => ({...rule, deletedAt: now, nextRunAt: null});

/** A new recurring task starts at its next time in the future, unless today's is asked for. */
export const newRules = (
    {assigneeIds, inTurns, startToday, template, academyId, creatorId, ...fields},
    {now, newId},
) => {
    const schedule = scheduleOf(fields);
    if (schedule.endDate && schedule.endDate < dateOf(now)) throw refusalAt('endDate', 'date_passed');
    const from = firstOpenDate(schedule, now, startToday);
    const anchorDate = anchorOf(schedule, from, dateOf(now));
    const rule = {...BLANK_RULE, ...schedule, academyId, creatorId, anchorDate, groupId: newId(), settledAt: now};
    return (inTurns ? [assigneeIds] : assigneeIds.map((userId) => [userId])).map((userIds, index) => ({
        ...staffed(rule, userIds, inTurns),
        id: index ? newId() : rule.groupId,
        template: contentOf(template),
        nextRunAt: slotFrom(rule, from),
    }));
};

/** `resumeOn` pauses until that date, and a pause without it has no end. */
const pauseOf = ({active, resumeOn}, rule, today) => {
    if (active) return {active: true, resumeOn: null};
    if (resumeOn && resumeOn <= today) throw refusalAt('resumeOn', 'resume_too_early');
    if (active === false || resumeOn) return {active: false, resumeOn: resumeOn ?? null};
    if (rule.resumeOn && rule.resumeOn <= today) return {active: true, resumeOn: null};
    return resumeOn === null ? {resumeOn} : {};
};

const revisedSchedule = (before, changes) => {
    const schedule = scheduleOf({
        ...before,
        ...((changes.monthDay || changes.monthWeek) && {monthDay: null, monthWeek: null}),
        ...(changes.frequency === 'daily' && {interval: 1}),
        ...changes,
    });
    const fault = faultOf(schedule);
    if (fault) throw refusalAt(...fault);
    return schedule;
};

/** Today's stays due after an edit if it was still to come, even when its new time has passed. */
const revised = (before, changes, now) => {
    const today = dateOf(now);
    const schedule = revisedSchedule(before, changes);
    const from = firstOpenDate(schedule, now, before.nextRunAt && dateOf(before.nextRunAt) === today);
    const keepsRhythm = RHYTHM.every((field) => schedule[field] === before[field]);
    const rule = {
        ...before,
        ...schedule,
        ...pauseOf(changes, before, today),
        template: contentOf({...before.template, ...changes.template}),
        anchorDate: keepsRhythm ? before.anchorDate : anchorOf(schedule, from, today),
        settledAt: now,
        rewoundFrom: before.rewoundFrom > now ? before.rewoundFrom : null,
    };
    return {...rule, nextRunAt: slotFrom(rule, from)};
};

const requireSomeoneToRun = (rules, {active, resumeOn}) => {
    if ((active || resumeOn) && !assigneesOf(rules).length) throw refusalAt('assigneeId', 'rule_needs_assignee');
    return rules;
};

/** Another `assigneeId` gives the rule to that person alone. Only a rule in turns can have several `assigneeIds`. */
export const reviseRule = (before, {assigneeId = before.assigneeId, assigneeIds, ...changes}, {now}) => {
    const isGivenAway = assigneeId !== before.assigneeId;
    const userIds = isGivenAway ? [assigneeId] : (assigneeIds ?? peopleOf(before));
    const inTurns = isInTurns(before) && !isGivenAway;
    if (userIds.length > 1 && !inTurns) throw refusalAt('assigneeIds', 'too_many', {max: 1});
    return requireSomeoneToRun([staffed(revised(before, changes, now), userIds, inTurns)], changes)[0];
};

/** A newcomer takes over a rule that has no one person, or else gets a copy of the lead. */
const oneEach = (rules, lead, userIds, newId) => {
    const ownRule = (userId) => rules.find((rule) => !isInTurns(rule) && rule.assigneeId === userId);
    const spare = rules.filter(
        (rule) => isInTurns(rule) || (rule.needsReassignment && !userIds.includes(rule.assigneeId)),
    );
    const copy = () => ({...lead, id: newId(), lastGeneratedDate: null, lastTurns: {}});
    return userIds.map((userId) => ownRule(userId) ?? staffed(spare.shift() ?? copy(), [userId]));
};

/** A recurring task's rules after an edit, newcomers' last. Those that it no longer needs have `deletedAt`. */
export const reviseRules = (before, {assigneeId, assigneeIds, inTurns, ...changes}, {now, newId}) => {
    const rules = before.map((rule) => revised(rule, changes, now));
    const lead = leadOf(rules, dateOf(now));
    const chosen = assigneeIds ?? (assigneeId && [assigneeId]);
    if (!chosen && inTurns === undefined) return requireSomeoneToRun(rules, changes);

    const userIds = chosen ?? assigneesOf(requireSomeoneToRun(rules, {active: true}));
    const kept = (inTurns ?? isInTurns(lead)) ? [staffed(lead, userIds, true)] : oneEach(rules, lead, userIds, newId);
    const earlier = rules.map((rule) => kept.find(({id}) => id === rule.id) ?? ended(rule, now));
    return [...new Set([...earlier, ...kept])];
};

/** A date that was skipped for everyone is skipped for those who join, too. */
export const inheritedSkips = (before, after, exceptions) => {
    const skips = exceptions.filter(({substituteId}) => !substituteId).map(({date}) => date);
    const dates = [...new Set(skips)].filter(
        (date) => skips.filter((other) => other === date).length === before.length,
    );
    return after.slice(before.length).flatMap(({id}) => dates.map((date) => ({ruleId: id, date})));
};
