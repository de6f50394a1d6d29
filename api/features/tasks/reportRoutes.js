import {reportInput, reviewInput} from '../../../domain/inputs/tasks.js';
import {decide, submit} from '../../../domain/tasks.js';
import {loadRow, newId, updateRow} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {takeAttachments} from '../attachments/store.js';
import {selectMembers} from '../members/store.js';
import {alertAbout, notify} from '../notifications/store.js';
import {presentReport, presentTask, showTask} from './present.js';
import {changeTask, loadOwnTask, loadTask} from './store.js';

const withTask = (report, task, now) => ({...presentReport(report), task: presentTask(task, now)});

const showReport = async (ctx, id) => {
    const report = await loadRow(ctx, 'reports', id);
    return {...presentReport(report), task: await showTask(ctx, report.taskId)};
};

export default [
    {
        route: 'POST /reports',
        summary: 'Reports a done or redone task',
        access: 'staff',
        show: showReport,
        current: (ctx) => showTask(ctx, ctx.body.taskId),
        body: reportInput,
        status: 201,
        async write(ctx) {
            const {db, now, caller, body} = ctx;
            const before = await loadOwnTask(ctx, body.taskId);
            const task = await changeTask(ctx, before, submit(before, now));
            const report = {
                id: newId(),
                academyId: caller.academyId,
                taskId: task.id,
                authorId: caller.userId,
                memo: body.memo ?? '',
                attachments: JSON.stringify(await takeAttachments(ctx, body.attachmentIds ?? [], task.id)),
                submittedAt: now,
                deadline: task.dueAt,
                reviewResult: 'pending',
                reviewComment: null,
                reviewedAt: null,
            };
            await db.insertInto('reports').values(report).execute();
            const {ownerId} = await db
                .selectFrom('academies')
                .select('ownerId')
                .where('id', '=', caller.academyId)
                .executeTakeFirstOrThrow();
            await notify(ctx, [alertAbout(task, 'task:reported', ownerId)]);
            return withTask(report, task, now);
        },
    },
    {
        route: 'POST /reports/:id/review',
        summary: 'Accepts a report, or asks for a redo with a comment and an optional new deadline',
        access: 'director',
        show: showReport,
        body: reviewInput,
        async write(ctx) {
            const {db, now, caller, body} = ctx;
            const report = await loadRow(ctx, 'reports', ctx.params.id);
            const before = await loadTask(ctx, report.taskId);
            allow(report.reviewResult === 'pending', 'already_reviewed');

            const assignee = await selectMembers(db, caller.academyId)
                .where('m.userId', '=', before.assigneeId)
                .executeTakeFirstOrThrow();
            const needsReassignment = body.result === 'redo' && assignee.status !== 'active';
            const task = await changeTask(ctx, before, {...decide(before, body, now), needsReassignment});
            const decision = {reviewResult: body.result, reviewComment: body.comment ?? null, reviewedAt: now};
            await updateRow(db, 'reports', report.id, decision);
            await notify(ctx, [alertAbout(task, `task:${body.result}`)]);
            return withTask({...report, ...decision}, task, now);
        },
    },
];
