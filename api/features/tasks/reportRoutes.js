import {acceptInput, reportInput, reviewInput} from '../../../domain/inputs/tasks.js';
import {decide, madeAtOf, requireEvidence, submit} from '../../../domain/tasks.js';
import {loadRow, newId, updateRow} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {takeAttachments} from '../attachments/store.js';
import {selectMembers} from '../members/store.js';
import {alertAbout, notify, settleAlerts} from '../notifications/store.js';
import {movedDeadline, takeStep} from './changes.js';
import {presentReport, presentTask, showTask} from './present.js';
import {loadNextToReview} from './reviewQueue.js';
import {changeTask, findTask, loadOwnTask, loadTask} from './store.js';

const withTask = (report, task, now) => ({...presentReport(report), task: presentTask(task, now)});

const showReport = async (ctx, id) => {
    const report = await loadRow(ctx, 'reports', id);
    return {...presentReport(report), task: await showTask(ctx, report.taskId)};
};

const withNext = async ({db, caller}, report) => ({
    ...report,
    nextTaskId: await loadNextToReview(db, {...report, academyId: caller.academyId}),
});

const hasLeft = async ({db, caller}, userId) =>
    (await selectMembers(db, caller.academyId).where('m.userId', '=', userId).executeTakeFirstOrThrow()).status !==
    'active';

const review = async (ctx, report, before, {result, comment = null, dueAt}) => {
    const {db, now} = ctx;
    const needsReassignment = result === 'redo' && (await hasLeft(ctx, before.assigneeId));
    const task = await changeTask(ctx, before, {...decide(before, {result, comment, dueAt}, now), needsReassignment});
    const decision = {reviewResult: result, reviewComment: comment, reviewedAt: now};
    await updateRow(db, 'reports', report.id, decision);
    await settleAlerts(ctx, {taskId: task.id, types: ['task:reported']});
    await notify(ctx, [
        {
            ...alertAbout(task, `task:${result}`),
            details: {text: comment, dueAt: movedDeadline(before, task)},
            readAt: comment ? null : now,
        },
    ]);
    return withTask({...report, ...decision}, task, now);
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
            const task = await takeStep(ctx, before, (at) => submit(before, at));
            const attachments = await takeAttachments(ctx, body.attachmentIds, task.id);
            requireEvidence(task, attachments);
            const report = {
                id: newId(),
                academyId: caller.academyId,
                taskId: task.id,
                authorId: caller.userId,
                memo: body.memo ?? '',
                attachments: JSON.stringify(attachments),
                submittedAt: now,
                madeAt: madeAtOf(before, body.madeAt, now),
                deadline: task.dueAt,
                reviewResult: 'pending',
                reviewComment: null,
                reviewedAt: null,
            };
            await db.insertInto('reports').values(report).execute();
            await notify(ctx, [{...alertAbout(task, 'task:reported', task.creatorId), details: {text: report.memo}}]);
            return withTask(report, task, now);
        },
    },
    {
        route: 'POST /reports/:id/review',
        summary: 'Accepts a report, or asks for a redo with a comment and an optional new deadline',
        access: 'director',
        show: async (ctx, id) => withNext(ctx, await showReport(ctx, id)),
        body: reviewInput,
        async write(ctx) {
            const report = await loadRow(ctx, 'reports', ctx.params.id);
            const task = await loadTask(ctx, report.taskId);
            allow(report.reviewResult === 'pending', 'already_reviewed');
            return withNext(ctx, await review(ctx, report, task, ctx.body));
        },
    },
    {
        route: 'POST /reports/accept',
        summary: 'Accepts several reports; those already decided, or whose task is deleted, are left as they are',
        access: 'director',
        counts: ['accepted'],
        body: acceptInput,
        async write(ctx) {
            let accepted = 0;
            for (const id of ctx.body.ids) {
                const report = await loadRow(ctx, 'reports', id);
                const task = report.reviewResult === 'pending' && (await findTask(ctx, report.taskId));
                if (!task) continue;
                await review(ctx, report, task, {result: 'accepted'});
                accepted += 1;
            }
            return {accepted};
        },
    },
];
