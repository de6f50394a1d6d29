import {isInTurns, isPausedOn, peopleOf} from '../../../domain/recurrence.js';
import {comingDates, heldBackToday, nextDatesByRule} from '../../../domain/recurrenceAhead.js';
import {assigneesOf, leadOf} from '../../../domain/recurrenceChanges.js';
import {scheduleOf} from '../../../domain/recurrenceDates.js';
import {dateOf} from '../../../domain/time.js';
import {groupBy} from '../../db/queries.js';
import {loadAttachments} from '../attachments/store.js';
import {loadCalendar, withCalendars} from './calendar.js';
import {countMissed} from './results.js';
import {loadGroup, loadRule, loadRules} from './store.js';

const pauseOf = (rule, today) => {
    const paused = isPausedOn(rule, today);
    return {paused, resumeOn: paused ? rule.resumeOn : null};
};

const presentEach = ({rules, calendar}, today) => {
    const nextDates = nextDatesByRule(rules, calendar);
    const coming = calendar.exceptions
        .filter(({ruleId, date}) => !calendar.decided.some((day) => day.ruleId === ruleId && day.date === date))
        .filter(({date}) => date >= today)
        .sort((a, b) => a.date.localeCompare(b.date));
    return rules.map((rule) => {
        const exceptions = coming.filter(({ruleId}) => ruleId === rule.id);
        return {
            id: rule.id,
            groupId: rule.groupId,
            academyId: rule.academyId,
            template: rule.template,
            assigneeId: rule.assigneeId,
            assigneeIds: peopleOf(rule),
            inTurns: isInTurns(rule),
            lastTurns: rule.lastTurns,
            ...scheduleOf(rule),
            anchorDate: rule.anchorDate,
            active: !isPausedOn(rule, today) && !rule.needsReassignment,
            ...pauseOf(rule, today),
            needsReassignment: rule.needsReassignment,
            lastGeneratedDate: rule.lastGeneratedDate,
            nextRunAt: rule.nextRunAt,
            nextDates: nextDates.get(rule.id),
            skips: exceptions.flatMap(({date, substituteId}) => (substituteId ? [] : date)),
            substitutes: exceptions.flatMap(({date, substituteId}) => (substituteId ? {date, substituteId} : [])),
        };
    });
};

const loadDuties = async (ctx, groupIds) => {
    if (!groupIds.length) return [];
    const rules = await loadRules(ctx.db, ctx.caller.academyId, (eb) => eb('groupId', 'in', groupIds));
    const groups = groupBy(rules, 'groupId');
    return withCalendars(
        ctx,
        groupIds.flatMap((id) => (groups.has(id) ? [groups.get(id)] : [])),
    );
};

/** `rows` need only `id` and `groupId`: a rule's dates depend on the other rules of its recurring task. */
export const presentRules = async (ctx, rows) => {
    const duties = await loadDuties(ctx, [...groupBy(rows, 'groupId').keys()]);
    const rules = groupBy(
        duties.flatMap((duty) => presentEach(duty, dateOf(ctx.now))),
        'id',
    );
    return rows.flatMap(({id}) => rules.get(id) ?? []);
};

export const showRule = async (ctx, id) => (await presentRules(ctx, [await loadRule(ctx, id)]))[0];

/** The fields that its rules share are also the recurring task's own, so that an edit can name them in `expected`. */
const presentGroup = (duty, today, countsOf) => {
    const {rules, calendar} = duty;
    const lead = leadOf(rules, today);
    const {paused, resumeOn} = pauseOf(lead, today);
    return {
        id: lead.groupId,
        rules: presentEach(duty, today),
        template: lead.template,
        assigneeIds: assigneesOf(rules),
        inTurns: isInTurns(lead),
        ...scheduleOf(lead),
        active: !paused,
        resumeOn,
        canSendToday: heldBackToday(rules, calendar, today).length > 0,
        ...countsOf((task) => task.groupId === lead.groupId),
    };
};

export const presentGroups = async (ctx, groupIds) => {
    const countsOf = await countMissed(ctx, groupIds);
    return (await loadDuties(ctx, groupIds)).map((duty) => presentGroup(duty, dateOf(ctx.now), countsOf));
};

/** Adds the files, the coming dates, and the `marks` from which the editor previews a change. */
export const showGroup = async (ctx, id) => {
    const rules = await loadGroup(ctx, id);
    const calendar = await loadCalendar(ctx, rules);
    const group = presentGroup({rules, calendar}, dateOf(ctx.now), await countMissed(ctx, [rules[0].groupId]));
    return {
        ...group,
        attachments: await loadAttachments(ctx.db, group.template.attachmentIds),
        coming: comingDates(rules, calendar),
        marks: {exceptions: calendar.exceptions, decided: calendar.decided},
    };
};
