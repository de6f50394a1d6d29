/** What people do to a task, with the alerts that each thing raises and settles. */
import {agrees} from '../../../domain/changes.js';
import {madeAtOf, requireUnaccepted} from '../../../domain/tasks.js';
import {isDirector} from '../../http/access.js';
import {alertAbout, notify, settleAlerts} from '../notifications/store.js';
import {announce, changeTask, createTask, editTask} from './store.js';

const CALLS_TO_WORK = ['task:assigned', 'task:changed', 'task:redo'];

export const assignTask = async (ctx, {subItems, ...fields}) => {
    const task = await createTask(ctx, {
        ...fields,
        academyId: ctx.caller.academyId,
        creatorId: ctx.caller.userId,
        subItems: subItems?.map((item) => item.text),
    });
    await notify(ctx, [{...alertAbout(task, 'task:assigned'), details: {dueAt: task.dueAt}}]);
    return task;
};

export const movedDeadline = (before, task) => (task.dueAt === before.dueAt ? undefined : task.dueAt);

/** Edits a task, and tells those whose work that changes. */
export const reviseTask = async (tx, before, fields) => {
    const task = await editTask(tx, before, fields);
    if (task.assigneeId !== before.assigneeId)
        await notify(tx, [
            alertAbout(before, 'task:given_away'),
            {...alertAbout(task, 'task:assigned'), details: {dueAt: task.dueAt}},
        ]);
    else if (Object.keys(fields).some((field) => !agrees(task[field], before[field])))
        await notify(tx, [{...alertAbout(task, 'task:changed'), details: {dueAt: movedDeadline(before, task)}}]);
    return task;
};

/** Hides a task. Its assignee is told, unless `isQuiet`. */
export const deleteTask = async (tx, task, {isQuiet = false} = {}) => {
    requireUnaccepted(task);
    await changeTask(tx, task, {deletedAt: tx.now});
    await settleAlerts(tx, {taskId: task.id});
    if (!isQuiet) await notify(tx, [alertAbout(task, 'task:deleted')]);
};

/** What was queued before the task last changed proves nothing about that change having been seen. */
export const wasMadeInSight = ({body: {madeAt}}, task) => !madeAt || task.version === 1 || madeAt >= task.updatedAt;

/** Saves the assignee's `step(at)` of the status flow, which also shows that they have seen the task. */
export const takeStep = async (ctx, task, step) => {
    const at = madeAtOf(task, ctx.body.madeAt, ctx.now);
    const changes = step(at);
    if (!task.seenAt && (changes.status === 'submitted' || wasMadeInSight(ctx, task))) {
        await settleAlerts(ctx, {taskId: task.id, userId: task.assigneeId, types: CALLS_TO_WORK});
        return changeTask(ctx, task, {...changes, seenAt: at}, at);
    }
    return changeTask(ctx, task, changes, at);
};

/** The caller has looked at the task as it is now, and at the comments written to them. `changes` are saved with that. */
export const markSeen = async (ctx, task, changes) => {
    const {db, now, caller} = ctx;
    await settleAlerts(ctx, {taskId: task.id, userId: caller.userId});
    const {numUpdatedRows} = await db
        .updateTable('comments')
        .set({seenAt: now})
        .where('taskId', '=', task.id)
        .where('authorId', isDirector(caller) ? '!=' : '=', task.creatorId)
        .where('seenAt', 'is', null)
        .executeTakeFirst();
    if (task.assigneeId === caller.userId && !task.seenAt) return changeTask(ctx, task, {...changes, seenAt: now});
    if (changes) return changeTask(ctx, task, changes);
    if (numUpdatedRows) announce(ctx, task);
    return task;
};
