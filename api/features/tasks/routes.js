import {checkMarkInput, seenInput, taskBatchInput, taskInput, taskPatchInput} from '../../../domain/inputs/tasks.js';
import {checkSubItem, complete, reopen} from '../../../domain/tasks.js';
import {found} from '../../db/queries.js';
import {allow, isDirector} from '../../http/access.js';
import {requireAttachable} from '../attachments/store.js';
import {requireAssignable} from '../members/store.js';
import {assignTask, deleteTask, markSeen, reviseTask, takeStep} from './changes.js';
import commentRoutes from './commentRoutes.js';
import fileRoutes from './fileRoutes.js';
import {presentTask, showTask, showWholeTask, withFiles} from './present.js';
import reportRoutes from './reportRoutes.js';
import {loadOwnTask, loadTask, loadVisibleTask, selectTasks, toTask} from './store.js';

const STEPS_TO = {done: complete, todo: reopen};

const setStatus = async (ctx, status, others) => {
    const task = await loadOwnTask(ctx, ctx.params.id);
    allow(status in STEPS_TO && !Object.keys(others).length);
    return takeStep(ctx, task, (at) => STEPS_TO[status](task, at));
};

const editAsDirector = async (ctx, fields) => {
    const task = await loadTask(ctx, ctx.params.id);
    allow(isDirector(ctx.caller));
    if (fields.assigneeId && fields.assigneeId !== task.assigneeId) await requireAssignable(ctx, fields.assigneeId);
    await requireAttachable(ctx, fields.attachmentIds);
    return reviseTask(ctx, task, fields);
};

const listOf = (tasks, now) => ({items: tasks.map((task) => presentTask(task, now)), nextCursor: null});

export default [
    {
        route: 'PATCH /tasks/:id/sub-items/:subItemId',
        summary: 'Checks or unchecks a sub-item',
        access: 'staff',
        show: showTask,
        async current(ctx) {
            const task = await showTask(ctx, ctx.params.id);
            return {...task, ...found(task.subItems.find((item) => item.id === ctx.params.subItemId))};
        },
        body: checkMarkInput,
        async write(ctx) {
            const task = await loadOwnTask(ctx, ctx.params.id);
            const step = (at) => checkSubItem(task, ctx.params.subItemId, ctx.body.checked, at);
            return presentTask(await takeStep(ctx, task, step), ctx.now);
        },
    },
    {
        route: 'GET /tasks/:id',
        summary: 'A task with its files, history, reports and comments',
        access: 'staff',
        handle: (ctx) => showWholeTask(ctx, ctx.params.id),
    },
    {
        route: 'POST /tasks',
        summary: 'Assigns a one-off task',
        access: 'director',
        show: showTask,
        body: taskInput,
        status: 201,
        async write(ctx) {
            await requireAssignable(ctx, ctx.body.assigneeId);
            await requireAttachable(ctx, ctx.body.attachmentIds);
            return presentTask(await assignTask(ctx, ctx.body), ctx.now);
        },
    },
    {
        route: 'POST /tasks/batch',
        summary: 'Assigns the same one-off task to several instructors, all or none',
        access: 'director',
        async show({db, now, caller}, firstId, lastId) {
            const made = selectTasks(db, caller.academyId).where('id', '>=', firstId).where('id', '<=', lastId);
            return listOf((await made.selectAll().orderBy('id').execute()).map(toTask), now);
        },
        body: taskBatchInput,
        status: 201,
        async write(ctx) {
            const {assigneeIds, ...fields} = ctx.body;
            await requireAttachable(ctx, fields.attachmentIds);
            const tasks = [];
            for (const assigneeId of assigneeIds) {
                await requireAssignable(ctx, assigneeId, 'assigneeIds');
                tasks.push(await assignTask(ctx, {...fields, assigneeId}));
            }
            return listOf(tasks, ctx.now);
        },
    },
    {
        route: 'PATCH /tasks/:id',
        summary: 'The director edits a task; its assignee sets {status: "done"}, or back to "todo"',
        access: 'staff',
        show: async (ctx, id) => withFiles(ctx, await showTask(ctx, id)),
        body: taskPatchInput,
        async write(ctx) {
            const {status, madeAt: _madeAt, ...fields} = ctx.body;
            const task = await (status ? setStatus(ctx, status, fields) : editAsDirector(ctx, fields));
            return withFiles(ctx, presentTask(task, ctx.now));
        },
    },
    {
        route: 'POST /tasks/:id/seen',
        summary:
            'Records that the caller has looked at a task and its comments, unless it has changed since the given version',
        access: 'staff',
        show: showTask,
        body: seenInput,
        async write(ctx) {
            const task = await loadVisibleTask(ctx, ctx.params.id);
            const {version = task.version} = ctx.body;
            return presentTask(version === task.version ? await markSeen(ctx, task) : task, ctx.now);
        },
    },
    {
        route: 'DELETE /tasks/:id',
        summary: 'Hides a task',
        access: 'director',
        write: async (ctx) => deleteTask(ctx, await loadTask(ctx, ctx.params.id)),
    },
    ...reportRoutes,
    ...commentRoutes,
    ...fileRoutes,
];
