/** Makes a slot's task, and moves or withdraws tasks that have arrived. */
import {firstDayBack, isInTurns, isNeverDropped, reliefOf} from '../../../domain/recurrence.js';
import {isUntouched} from '../../../domain/tasks.js';
import {dateOf, DAY, daysBetween, endOfDay, startOfDay, toIso, toMillis} from '../../../domain/time.js';
import {prepared, updateRow} from '../../db/queries.js';
import {eraseAlerts} from '../notifications/store.js';
import {reviseTask} from '../tasks/changes.js';
import {changeTask, createTask, isUnfinished, selectTasks, toTask} from '../tasks/store.js';
import {loadDaysOff, loadMarks} from './calendar.js';
import {loadRules} from './store.js';

const upsertOutcome = prepared((db, $) => {
    const values = {outcome: $.outcome, ownerId: $.ownerId, isTurn: $.isTurn};
    return db
        .insertInto('rule_dates')
        .values({ruleId: $.ruleId, date: $.date, ...values})
        .onConflict((conflict) => conflict.columns(['ruleId', 'date']).doUpdateSet(values));
});

/** A rule's `lastTurns`, from its recorded dates. */
const loadLastTurns = async (db, ruleId) => {
    const turns = await db
        .selectFrom('rule_dates')
        .select((eb) => ['ownerId', eb.fn.max('date').as('last')])
        .where((eb) => eb.and({ruleId, isTurn: 1}))
        .groupBy('ownerId')
        .execute();
    return Object.fromEntries(turns.map(({ownerId, last}) => [ownerId, last]));
};

/** Records what became of a slot, and gives its task if it brings one. */
export const carryOut = async (tx, {ruleId, date, outcome, ownerId, userId, dueAt, rule}) => {
    const isCreated = outcome === 'created';
    await upsertOutcome(tx.db, {ruleId, date, outcome, ownerId, isTurn: Number(isCreated && isInTurns(rule))});
    if (!isCreated) return null;
    const {academyId, creatorId, template} = rule;
    return createTask(tx, {
        academyId,
        creatorId,
        assigneeId: userId,
        dueAt,
        recurringRuleId: ruleId,
        occurrenceDate: date,
        ...template,
    });
};

/** As if it had never arrived: it counts for nobody, and its date is free for another task. */
const withdraw = async (tx, task) => {
    await changeTask(tx, task, {deletedAt: task.createdAt, recurringRuleId: null, occurrenceDate: null});
    await tx.db.deleteFrom('held_alerts').where('taskId', '=', task.id).execute();
    await eraseAlerts(tx, {taskId: task.id});
};

const loadUntouched = async (tasks) =>
    (await tasks.selectAll().where('status', '=', 'todo').orderBy('id').execute()).map(toTask).filter(isUntouched);

/**
 * Takes back what a wrong clock made of the dates after today, but for tasks that someone has worked on or deleted.
 * Gives the first date that is open again, and the rule's progress without them.
 */
export const takeBack = async (tx, rule) => {
    const {db, now} = tx;
    const today = dateOf(now);
    const early = selectTasks(db, rule.academyId).where('recurringRuleId', '=', rule.id);
    const tasks = await loadUntouched(early.where('occurrenceDate', '>', today));
    for (const task of tasks) await withdraw(tx, task);
    for (const userId of new Set(tasks.map((task) => task.assigneeId)))
        await db
            .deleteFrom('notifications')
            .where((eb) => eb.and({userId, academyId: rule.academyId, type: 'task:summary'}))
            .where('createdAt', '>', now)
            .execute();
    // What stays would else have arrived after its deadline, and count for nobody.
    await db
        .updateTable('tasks')
        .set({assignedAt: now})
        .where('recurringRuleId', '=', rule.id)
        .where('assignedAt', '>', now)
        .where('deletedAt', 'is', null)
        .where('finishedAt', 'is', null)
        .execute();

    const reopened = await db
        .deleteFrom('rule_dates')
        .where('ruleId', '=', rule.id)
        .where('date', '>', today)
        .where('date', 'not in', db.selectFrom('tasks').select('occurrenceDate').where('recurringRuleId', '=', rule.id))
        .returning('date')
        .execute();
    // A task that stays must not keep its holder out of turns until its day.
    await db
        .updateTable('rule_dates')
        .set({isTurn: 0})
        .where('ruleId', '=', rule.id)
        .where('date', '>', today)
        .execute();
    const {lastGeneratedDate} = await db
        .selectFrom('rule_dates')
        .select((eb) => eb.fn.max('date').as('lastGeneratedDate'))
        .where((eb) => eb.and({ruleId: rule.id, outcome: 'created'}))
        .where('date', '<=', today)
        .executeTakeFirstOrThrow();
    const [firstDate] = reopened.map(({date}) => date).sort();
    return {firstDate, lastGeneratedDate, lastTurns: await loadLastTurns(db, rule.id)};
};

/** Moves the deadlines of monthly tasks that have arrived off the days of a new closure or absence. */
export const deferMonthlyDeadlines = async (ctx, {from, to}) => {
    const {db, now, caller} = ctx;
    const monthly = db
        .selectFrom('rules')
        .select('id')
        .where((eb) => eb.and({academyId: caller.academyId, frequency: 'monthly'}));
    const rows = await selectTasks(db, caller.academyId)
        .selectAll()
        .where(isUnfinished)
        .where('dueAt', '>=', from > dateOf(now) ? startOfDay(from) : now)
        .where('dueAt', '<=', endOfDay(to))
        .where('recurringRuleId', 'in', monthly)
        .execute();
    const daysOff = await loadDaysOff(db, caller.academyId, from);
    for (const task of rows.map(toTask)) {
        const dueDate = dateOf(task.dueAt);
        const days = daysBetween(dueDate, firstDayBack(daysOff, task.assigneeId, dueDate));
        if (days) await reviseTask(ctx, task, {dueAt: toIso(toMillis(task.dueAt) + days * DAY)});
    }
};

/** Gives the untouched tasks of a new absence's dates to someone else, or withdraws them. */
export const relieve = async (ctx, {userId, from, to}) => {
    const {db} = ctx;
    const {academyId} = ctx.caller;
    const daysOff = await loadDaysOff(db, academyId, from);
    const arrived = selectTasks(db, academyId)
        .where('assigneeId', '=', userId)
        .where((eb) => eb.between('occurrenceDate', from, to));

    for (const task of await loadUntouched(arrived)) {
        const {recurringRuleId: ruleId, occurrenceDate: date} = task;
        const rule = await db.selectFrom('rules').selectAll().where('id', '=', ruleId).executeTakeFirstOrThrow();
        const rules = await loadRules(db, academyId, (eb) => eb('groupId', '=', rule.groupId));
        const calendar = {...daysOff, ...(await loadMarks(db, rule.groupId, date))};
        const relief = reliefOf(rules, calendar, task);
        if (!relief && isNeverDropped(rule)) continue;
        await (relief ? reviseTask(ctx, task, {assigneeId: relief.userId}) : withdraw(ctx, task));
        if (relief && !relief.ownerId) continue;

        const outcome = relief
            ? {outcome: 'created', ownerId: relief.ownerId, isTurn: 1}
            : {outcome: 'away', ownerId: userId, isTurn: 0};
        await upsertOutcome(db, {ruleId, date, ...outcome});
        await updateRow(db, 'rules', ruleId, {lastTurns: JSON.stringify(await loadLastTurns(db, ruleId))});
    }
};
