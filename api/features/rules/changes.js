import {refusalAt} from '../../../domain/errors/index.js';
import {isInTurns, peopleOf} from '../../../domain/recurrence.js';
import {ended, inheritedSkips, newRules, reviseRule, reviseRules} from '../../../domain/recurrenceChanges.js';
import {runsOn} from '../../../domain/recurrenceDates.js';
import {dateOf} from '../../../domain/time.js';
import {insertRows, newId} from '../../db/queries.js';
import {requireRoomForRules} from '../../quotas.js';
import {requireAttachable} from '../attachments/store.js';
import {requireAssignable} from '../members/store.js';
import {loadMarks} from './calendar.js';
import {clearMissed} from './results.js';
import {catchUp, loadGroupsToSettle, settleGroups} from './settle.js';
import {announceRules, loadGroup, loadGroupId, loadRule, saveRule} from './store.js';

const idsOf = (rules) => rules.map((rule) => rule.id);

const caughtUp = (load) => async (ctx, id) => {
    await catchUp(ctx, {groupId: await loadGroupId(ctx, id)});
    return load(ctx, id);
};

export const loadRuleToChange = caughtUp(loadRule);
export const loadGroupToChange = caughtUp(loadGroup);

/** For a change of the academy's days off, which may bear on any of its rules. */
export const prepareAcademy = async (tx, academyId) => {
    await catchUp(tx, {academyId});
    announceRules(tx, academyId);
};

/** Stores rules of one recurring task, and creates at once whatever that made due. */
const save = async (ctx, rules, skips = []) => {
    const [{academyId, groupId}] = rules;
    for (const rule of rules) await saveRule(ctx.db, rule);
    await insertRows(ctx.db, 'rule_skips', skips);
    await settleGroups(ctx, await loadGroupsToSettle(ctx, [groupId]), {alertAtOnce: true});
    announceRules(ctx, academyId);
    return rules;
};

/** Someone who has left may keep a rule of their own that waits for its handover, but gets nothing new. */
const requireUsable = async (ctx, {assigneeId, assigneeIds, inTurns, template}, before = []) => {
    const kept = inTurns || before.some(isInTurns) ? [] : before.flatMap(peopleOf);
    if (assigneeId && !kept.includes(assigneeId)) await requireAssignable(ctx, assigneeId);
    for (const userId of assigneeIds ?? [])
        if (!kept.includes(userId)) await requireAssignable(ctx, userId, 'assigneeIds');
    await requireAttachable(ctx, template?.attachmentIds, 'template.attachmentIds');
};

export const createRules = async (ctx, input) => {
    await requireUsable(ctx, input);
    const {academyId, userId: creatorId} = ctx.caller;
    const rules = newRules({assigneeIds: [input.assigneeId], ...input, academyId, creatorId}, {now: ctx.now, newId});
    await requireRoomForRules(ctx, rules.length);
    return save(ctx, rules);
};

export const editRule = async (ctx, before, changes) => {
    await requireUsable(ctx, changes, [before]);
    await save(ctx, [reviseRule(before, changes, ctx)]);
};

export const editGroup = async (ctx, before, changes) => {
    const {db, now} = ctx;
    await requireUsable(ctx, changes, before);
    const rules = reviseRules(before, changes, {now, newId});
    if (rules.length > before.length) await requireRoomForRules(ctx, rules.length - before.length);
    const {exceptions} = await loadMarks(db, before[0].groupId, dateOf(now));
    await save(ctx, rules, inheritedSkips(before, rules, exceptions));
};

/** Where the query asks for it, the missed tasks of `clearedRuleIds` go too. */
export const deleteRules = async (ctx, rules, clearedRuleIds) => {
    if (ctx.query.clearMissed === 'true') await clearMissed(ctx, clearedRuleIds);
    await save(
        ctx,
        rules.map((rule) => ended(rule, ctx.now)),
    );
};

export const removeException = async (ctx, rules, date) => {
    await ctx.db.deleteFrom('rule_skips').where('ruleId', 'in', idsOf(rules)).where('date', '=', date).execute();
    announceRules(ctx, ctx.caller.academyId);
};

/** Gives a coming date of these rules to a substitute, or without one skips it. */
export const addException = async (ctx, rules, {date, substituteId = null}) => {
    if (date < dateOf(ctx.now)) throw refusalAt('date', 'date_passed');
    if (!rules.some((rule) => runsOn(rule, date))) throw refusalAt('date', 'not_a_rule_date');
    const {decided} = await loadMarks(ctx.db, rules[0].groupId, date);
    const open = rules.filter(({id}) => !decided.some((day) => day.ruleId === id && day.date === date && day.userId));
    if (!open.length) throw refusalAt('date', 'date_settled');

    await removeException(ctx, open, date);
    await insertRows(
        ctx.db,
        'rule_skips',
        open.map(({id}) => ({ruleId: id, date, substituteId})),
    );
};
