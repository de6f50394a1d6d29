import {edit, freshSubItems, isOverdue} from '../../../domain/tasks.js';
import {found, newId, prepared} from '../../db/queries.js';
import {toDirectorsAnd} from '../../gateways/events.js';
import {allow, isDirector} from '../../http/access.js';

const COLUMNS = [
    'id',
    'academyId',
    'assigneeId',
    'creatorId',
    'dueAt',
    'status',
    'recurringRuleId',
    'occurrenceDate',
    'needsReassignment',
    'version',
    'createdAt',
    'updatedAt',
    'title',
    'description',
    'redoComment',
    'subItems',
];

export const toTask = (row) => ({
    ...row,
    subItems: JSON.parse(row.subItems),
    needsReassignment: row.needsReassignment === 1,
});
export const toRow = (task) => ({
    ...task,
    subItems: JSON.stringify(task.subItems),
    needsReassignment: Number(task.needsReassignment),
});

/** `now` is an ISO instant, as is `dueAt`. */
export const presentTask = (task, now) => ({
    id: task.id,
    academyId: task.academyId,
    title: task.title,
    description: task.description,
    assigneeId: task.assigneeId,
    creatorId: task.creatorId,
    dueAt: task.dueAt,
    status: task.status,
    recurringRuleId: task.recurringRuleId,
    occurrenceDate: task.occurrenceDate,
    createdAt: task.createdAt,
    updatedAt: task.updatedAt,
    version: task.version,
    subItems: task.subItems,
    redoComment: task.redoComment,
    overdue: isOverdue(task, now),
    needsReassignment: task.needsReassignment,
});

export const maySee = (caller, task) => isDirector(caller) || task.assigneeId === caller.userId;

export const selectTasks = (db, academyId) =>
    db.selectFrom('tasks').where('academyId', '=', academyId).where('deletedAt', 'is', null);

const selectTask = prepared((db, $) => selectTasks(db, $.academyId).selectAll().where('id', '=', $.id));

export const loadTask = async ({db, caller}, id) =>
    toTask(found((await selectTask(db, {id, academyId: caller.academyId}))[0]));

export const loadOwnTask = async (ctx, id) => {
    const task = await loadTask(ctx, id);
    allow(task.assigneeId === ctx.caller.userId, 'not_assignee');
    return task;
};

const announce = ({emit}, task, userIds = [task.assigneeId]) =>
    emit(toDirectorsAnd(task.academyId, userIds, {type: 'task:changed', taskId: task.id}));

const valuesOf = (columns, $) => Object.fromEntries(columns.map((column) => [column, $[column]]));

const insertTask = prepared((db, $) => db.insertInto('tasks').values(valuesOf(COLUMNS, $)));
const insertStatusChange = prepared((db, $) =>
    db.insertInto('status_changes').values(valuesOf(['taskId', 'version', 'status', 'actorId', 'at'], $)),
);

/** `subItems` are texts. */
export const createTask = async (tx, {subItems = [], description, ...fields}) => {
    const id = newId();
    const task = {
        id,
        status: 'todo',
        recurringRuleId: null,
        occurrenceDate: null,
        needsReassignment: false,
        redoComment: null,
        version: 1,
        createdAt: tx.now,
        updatedAt: tx.now,
        description: description ?? '',
        subItems: freshSubItems(id, subItems, newId),
        ...fields,
    };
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

/** Saves the changes that a step of the status flow gave, with the history and the live event. */
export const changeTask = async (tx, task, changes) => {
    const next = {...task, ...changes, version: task.version + 1, updatedAt: tx.now};
    await updateOf(Object.keys(next).filter((column) => next[column] !== task[column]))(tx.db, toRow(next));
    if (next.status !== task.status) {
        await insertStatusChange(tx.db, {
            taskId: task.id,
            version: next.version,
            status: next.status,
            actorId: tx.caller.userId,
            at: tx.now,
        });
    }
    announce(tx, next, [task.assigneeId, next.assigneeId]);
    return next;
};

export const editTask = (tx, task, fields) => changeTask(tx, task, edit(task, fields, newId));

export const loadHistory = async (db, task) => [
    {status: 'todo', actorId: task.creatorId, at: task.createdAt},
    ...(await db
        .selectFrom('status_changes')
        .select(['status', 'actorId', 'at'])
        .where('taskId', '=', task.id)
        .orderBy('version')
        .execute()),
];
