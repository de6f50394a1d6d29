/** How a recurring task's dates went. `ruleIds` is a list, or a query for one. */
import {RESULT_FIELDS, resultOf} from '../../../domain/taskResult.js';
import {deleteTask} from '../tasks/changes.js';
import {isUnfinished, selectTasks, toTask} from '../tasks/store.js';

/** Also the rules of those who were taken off the recurring task. */
export const everyRuleOf = (db, groupId) => db.selectFrom('rules').select('id').where('groupId', '=', groupId);

/** Occurrences that are past their deadline, and were never reported. */
export const selectMissed = ({db, now}, academyId) =>
    selectTasks(db, academyId)
        .where(isUnfinished)
        .where('dueAt', '<', now)
        .where('reportCount', '=', 0)
        .where('recurringRuleId', 'is not', null);

/**
 * Gives `countsOf(isWanted)`, for tasks with `groupId` and `recurringRuleId`: `overdueCount`, the missed ones that are
 * still open, and `missedCount`, those of them that count against someone.
 */
export const countMissed = async (ctx, groupIds) => {
    const groupId = (eb) => eb.selectFrom('rules').select('groupId').whereRef('rules.id', '=', 'recurringRuleId');
    const missed = selectMissed(ctx, ctx.caller.academyId).select((eb) => [
        ...RESULT_FIELDS,
        'recurringRuleId',
        groupId(eb).as('groupId'),
    ]);
    const rows = groupIds.length ? await missed.where(groupId, 'in', groupIds).execute() : [];
    return (isWanted) => {
        const tasks = rows.filter(isWanted);
        return {
            overdueCount: tasks.length,
            missedCount: tasks.filter((task) => resultOf(task, ctx.now) === 'missed').length,
        };
    };
};

export const clearTasks = async (ctx, tasks) => {
    const rows = await tasks.selectAll().execute();
    for (const row of rows) await deleteTask(ctx, toTask(row), {isQuiet: true});
    return {cleared: rows.length};
};

export const clearMissed = (ctx, ruleIds) =>
    clearTasks(ctx, selectMissed(ctx, ctx.caller.academyId).where('recurringRuleId', 'in', ruleIds));

/** `uncounted` is a task that reached its assignee after its deadline. */
const dayResult = (row, now) => (row.id && (resultOf(row, now) ?? (!row.deletedAt && 'uncounted'))) || 'skipped';

export const loadDays = async ({db, now}, ruleIds, {from, to}) => {
    const rows = await db
        .selectFrom('rule_dates as d')
        .innerJoin('rules as r', 'r.id', 'd.ruleId')
        .leftJoin('tasks as t', (join) =>
            join.onRef('t.recurringRuleId', '=', 'd.ruleId').onRef('t.occurrenceDate', '=', 'd.date'),
        )
        .select(['d.date', 'd.outcome', 't.id', ...RESULT_FIELDS.map((field) => `t.${field}`)])
        .select((eb) => eb.fn.coalesce('t.assigneeId', 'd.ownerId', 'r.assigneeId').as('userId'))
        .where('d.ruleId', 'in', ruleIds)
        .where((eb) => eb.between('d.date', from, to))
        .where('d.outcome', '!=', 'off')
        .orderBy('d.date')
        .orderBy('d.ruleId')
        .execute();
    return rows.map((row) => ({
        date: row.date,
        userId: row.userId,
        outcome: row.outcome,
        result: dayResult(row, now),
        taskId: row.deletedAt ? null : row.id,
    }));
};
