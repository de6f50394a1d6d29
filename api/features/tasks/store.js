import {sql} from 'kysely';
import {BLANK_TASK, newTask} from '../../../domain/taskFields.js';
import {edit, freshSubItems} from '../../../domain/tasks.js';
import {codecOf} from '../../db/codec.js';
import {found, newId, prepared} from '../../db/queries.js';
import {toDirectorsAnd} from '../../gateways/events.js';
import {allow, isDirector} from '../../http/access.js';
import {settleAlerts} from '../notifications/store.js';

export const {fromRow: toTask, toRow} = codecOf(BLANK_TASK);

export const selectTasks = (db, academyId) =>
    db.selectFrom('tasks').where('academyId', '=', academyId).where('deletedAt', 'is', null);

/** The condition for a task that is still to be done; `isUnfinished` in domain/tasks.js is its twin. */
export const isUnfinished = sql`(status in ('todo', 'done', 'redo') and (status <> 'done' or needs <> 'check'))`;

const selectTask = prepared((db, $) => selectTasks(db, $.academyId).selectAll().where('id', '=', $.id));

export const findTask = async ({db, caller}, id) =>
    (await selectTask(db, {id, academyId: caller.academyId})).map(toTask)[0];

export const loadTask = async (ctx, id) => found(await findTask(ctx, id));

export const loadVisibleTask = async (ctx, id) => {
    const task = await loadTask(ctx, id);
    allow(isDirector(ctx.caller) || task.assigneeId === ctx.caller.userId, 'not_assignee');
    return task;
};

export const loadOwnTask = async (ctx, id) => {
    const task = await loadTask(ctx, id);
    allow(task.assigneeId === ctx.caller.userId, 'not_assignee');
    return task;
};

export const announce = ({emit}, task, userIds = [task.assigneeId]) =>
    emit(toDirectorsAnd(task.academyId, userIds, {type: 'task:changed', taskId: task.id}));

const valuesOf = (columns, $) => Object.fromEntries(columns.map((column) => [column, $[column]]));

const insertTask = prepared((db, $) => db.insertInto('tasks').values(valuesOf(Object.keys(BLANK_TASK), $)));
const insertStatusChange = prepared((db, $) =>
    db.insertInto('status_changes').values(valuesOf(['taskId', 'version', 'status', 'actorId', 'at', 'details'], $)),
);

/** `subItems` are texts. */
export const createTask = async (tx, {subItems = [], ...fields}) => {
    const id = newId();
    const task = newTask({
        id,
        ...fields,
        createdAt: tx.now,
        assignedAt: tx.now,
        updatedAt: tx.now,
        subItems: freshSubItems(id, subItems, newId),
    });
    await insertTask(tx.db, toRow(task));
    announce(tx, task);
    return task;
};

// One statement per set of changed columns, because naming a column rewrites its indexes.
const updates = new Map();
const updateOf = (columns) => {
    const key = columns.join();
    if (!updates.has(key))
        updates.set(
            key,
            prepared((db, $) => db.updateTable('tasks').set(valuesOf(columns, $)).where('id', '=', $.id)),
        );
    return updates.get(key);
};

const moveOf = (field, task, next) => (next[field] === task[field] ? undefined : {from: task[field], to: next[field]});

/**
 * Saves the changes that a step of the status flow gave, with the history and the live event.
 * `madeAt` is when the step was taken on the device. Without a caller, the task's creator has acted.
 */
export const changeTask = async (tx, task, changes, madeAt) => {
    const next = {...task, ...changes, version: task.version + 1, updatedAt: tx.now};
    await updateOf(Object.keys(next).filter((column) => next[column] !== task[column]))(tx.db, toRow(next));
    const [assignee, deadline] = [moveOf('assigneeId', task, next), moveOf('dueAt', task, next)];
    if (next.status !== task.status || assignee || deadline) {
        await insertStatusChange(tx.db, {
            taskId: task.id,
            version: next.version,
            status: next.status,
            actorId: tx.caller?.userId ?? task.creatorId,
            at: tx.now,
            details: JSON.stringify({madeAt, assignee, deadline}),
        });
    }
    announce(tx, next, [task.assigneeId, next.assigneeId]);
    return next;
};

export const loadHistory = async (db, task) => {
    const rows = await db
        .selectFrom('status_changes')
        .select(['version', 'status', 'actorId', 'at', 'details'])
        .where('taskId', '=', task.id)
        .where('version', '<=', task.version)
        .orderBy('version')
        .execute();
    return [
        {version: 1, status: 'todo', actorId: task.creatorId, at: task.createdAt},
        ...rows.map(({details, ...entry}) => ({...entry, ...JSON.parse(details)})),
    ];
};

/** Edits a task and raises no alert. Those of an assignee who loses it are settled. */
export const editTask = async (tx, task, fields) => {
    const history = task.status === 'done' ? await loadHistory(tx.db, task) : [];
    const next = await changeTask(tx, task, edit({...task, history}, fields, {newId, now: tx.now}));
    if (next.assigneeId !== task.assigneeId) await settleAlerts(tx, {taskId: task.id, userId: task.assigneeId});
    return next;
};

export const loadReports = (db, taskId) =>
    db.selectFrom('reports').selectAll().where('taskId', '=', taskId).orderBy('submittedAt').orderBy('id').execute();

export const loadComments = (db, taskId) =>
    db.selectFrom('comments').selectAll().where('taskId', '=', taskId).orderBy('version').execute();
