import {refusalAt} from '../../../domain/errors/index.js';
import {hasWeekdays} from '../../../domain/inputs/rules.js';
import {firstSlot, firstSlotAfterEdit} from '../../../domain/recurrence.js';
import {BLANK_CONTENT} from '../../../domain/taskFields.js';
import {dateOf} from '../../../domain/time.js';
import {newId, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {requireAssignable} from '../members/store.js';
import {loadRule} from './store.js';
import {catchUp, settleRules} from './settle.js';

export const announceRule = ({emit}, rule) => emit(toDirectorsAnd(rule.academyId, [rule.assigneeId], changed('rules')));

const tidy = (rule) => ({
    ...rule,
    template: {...BLANK_CONTENT, ...rule.template},
    weekdays: rule.frequency === 'daily' ? [] : rule.weekdays,
});

const toRow = (rule) => ({...rule, template: JSON.stringify(rule.template), weekdays: JSON.stringify(rule.weekdays)});

/** Creates at once whatever the save made due. */
const start = async (ctx, rule) => {
    await settleRules(ctx, [rule], {alertAtOnce: true});
    announceRule(ctx, rule);
    return rule.id;
};

export const loadCaughtUp = async (ctx, id) => {
    await catchUp(ctx, (eb) => eb.and({id, academyId: ctx.caller.academyId}));
    return loadRule(ctx, id);
};

/** Returns the new rule's id. */
export const createRule = async (ctx, {startToday, ...fields}) => {
    const {db, now, caller} = ctx;
    const rule = tidy({
        ...fields,
        id: newId(),
        academyId: caller.academyId,
        creatorId: caller.userId,
        active: 1,
        needsReassignment: 0,
        lastGeneratedDate: null,
        rewoundFrom: null,
        settledAt: now,
    });
    rule.nextRunAt = firstSlot(rule, now, startToday).at;
    await db.insertInto('rules').values(toRow(rule)).execute();
    return start(ctx, rule);
};

/** `resumeOn` pauses until that date, and a pause without it has no end. */
const pauseOf = ({active, resumeOn}, rule, today) => {
    if (active) return {active: 1, resumeOn: null};
    if (resumeOn && resumeOn <= today) throw refusalAt('resumeOn', 'resume_too_early');
    if (active === false || resumeOn) return {active: 0, resumeOn: resumeOn ?? null};
    if (rule.resumeOn && rule.resumeOn <= today) return {active: 1, resumeOn: null};
    return resumeOn === null ? {resumeOn} : {};
};

export const editRule = async (ctx, id, {active, resumeOn, template, ...fields}) => {
    const before = await loadCaughtUp(ctx, id);
    const isReassigned = fields.assigneeId && fields.assigneeId !== before.assigneeId;
    if (isReassigned) await requireAssignable(ctx, fields.assigneeId);

    const rule = tidy({
        ...before,
        ...fields,
        ...pauseOf({active, resumeOn}, before, dateOf(ctx.now)),
        ...(isReassigned && {needsReassignment: 0}),
        template: {...before.template, ...template},
        settledAt: ctx.now,
        rewoundFrom: before.rewoundFrom > ctx.now ? before.rewoundFrom : null,
    });
    if (!hasWeekdays(rule)) throw refusalAt('weekdays', 'choose_one');
    if (rule.needsReassignment && (active || resumeOn)) throw refusalAt('assigneeId', 'rule_needs_assignee');

    rule.nextRunAt = firstSlotAfterEdit(rule, before.nextRunAt, ctx.now).at;
    const {id: _id, ...columns} = toRow(rule);
    await updateRow(ctx.db, 'rules', id, columns);
    if (isReassigned) announceRule(ctx, before);
    return start(ctx, rule);
};
