import {checkMarkInput, taskInput, taskPatchInput} from '../../../domain/inputs/tasks.js';
import {checkSubItem, complete, requireUnaccepted} from '../../../domain/tasks.js';
import {found} from '../../db/queries.js';
import {allow, isDirector} from '../../http/access.js';
import {requireAssignable} from '../members/store.js';
import {alertAbout, notify} from '../notifications/store.js';
import fileRoutes from './fileRoutes.js';
import {presentReport, presentTask, showTask} from './present.js';
import reportRoutes from './reportRoutes.js';
import {changeTask, createTask, editTask, loadHistory, loadOwnTask, loadReports, loadTask} from './store.js';

const completeTask = async (ctx) => {
    const task = await loadOwnTask(ctx, ctx.params.id);
    allow(ctx.body.status === 'done' && Object.keys(ctx.body).length === 1);
    return changeTask(ctx, task, complete(task, ctx.now));
};

const editAsDirector = async (ctx) => {
    const task = await loadTask(ctx, ctx.params.id);
    allow(isDirector(ctx.caller));
    const fields = ctx.body;
    const isReassigned = fields.assigneeId && fields.assigneeId !== task.assigneeId;
    if (isReassigned) await requireAssignable(ctx, fields.assigneeId);
    const edited = await editTask(ctx, task, fields);
    if (isReassigned) await notify(ctx, [alertAbout(edited, 'task:assigned')]);
    return edited;
};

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
            return presentTask(
                await changeTask(ctx, task, checkSubItem(task, ctx.params.subItemId, ctx.body.checked, ctx.now)),
                ctx.now,
            );
        },
    },
    {
        route: 'GET /tasks/:id',
        summary: 'A task with its reports and history',
        access: 'staff',
        async handle(ctx) {
            const task = await showTask(ctx, ctx.params.id);
            return {
                ...task,
                reports: (await loadReports(ctx.db, task.id)).map(presentReport),
                history: await loadHistory(ctx.db, task),
            };
        },
    },
    {
        route: 'POST /tasks',
        summary: 'Assigns a one-off task',
        access: 'director',
        show: showTask,
        body: taskInput,
        status: 201,
        async write(ctx) {
            const {body, caller} = ctx;
            await requireAssignable(ctx, body.assigneeId);
            const task = await createTask(ctx, {
                ...body,
                academyId: caller.academyId,
                creatorId: caller.userId,
                subItems: body.subItems?.map((item) => item.text),
            });
            await notify(ctx, [alertAbout(task, 'task:assigned')]);
            return presentTask(task, ctx.now);
        },
    },
    {
        route: 'PATCH /tasks/:id',
        summary: 'The director edits a task; its assignee completes it with {status: "done"}',
        access: 'staff',
        show: showTask,
        body: taskPatchInput,
        write: async (ctx) => presentTask(await (ctx.body.status ? completeTask : editAsDirector)(ctx), ctx.now),
    },
    {
        route: 'DELETE /tasks/:id',
        summary: 'Hides a task',
        access: 'director',
        async write(ctx) {
            const task = await loadTask(ctx, ctx.params.id);
            requireUnaccepted(task);
            await changeTask(ctx, task, {deletedAt: ctx.now});
        },
    },
    ...reportRoutes,
    ...fileRoutes,
];
