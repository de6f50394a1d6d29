import {commentInput} from '../../../domain/inputs/tasks.js';
import {madeAtOf, requireUnaccepted} from '../../../domain/tasks.js';
import {loadRow, newId} from '../../db/queries.js';
import {takeAttachments} from '../attachments/store.js';
import {alertAbout, notify} from '../notifications/store.js';
import {markSeen, wasMadeInSight} from './changes.js';
import {presentComment, showTask} from './present.js';
import {changeTask, loadVisibleTask} from './store.js';

export default [
    {
        route: 'POST /tasks/:id/comments',
        summary: 'The director or the assignee comments on a task that is not yet accepted',
        access: 'staff',
        async show(ctx, id) {
            await loadVisibleTask(ctx, ctx.params.id);
            return presentComment(await loadRow(ctx, 'comments', id));
        },
        current: (ctx) => showTask(ctx, ctx.params.id),
        body: commentInput,
        status: 201,
        async write(ctx) {
            const {db, now, caller, body} = ctx;
            const before = await loadVisibleTask(ctx, ctx.params.id);
            requireUnaccepted(before);
            const attachments = await takeAttachments(ctx, body.attachmentIds, before.id);
            const save = wasMadeInSight(ctx, before) ? markSeen : changeTask;
            const task = await save(ctx, before, {commentCount: before.commentCount + 1});
            const comment = {
                id: newId(),
                academyId: caller.academyId,
                taskId: task.id,
                authorId: caller.userId,
                clientId: body.clientId ?? null,
                version: task.version,
                text: body.text ?? '',
                attachments: JSON.stringify(attachments),
                madeAt: madeAtOf(task, body.madeAt, now),
                createdAt: now,
                seenAt: null,
            };
            await db.insertInto('comments').values(comment).execute();
            const alertTo = (userId) => ({...alertAbout(task, 'task:comment', userId), details: {text: comment.text}});
            await notify(ctx, [task.assigneeId, task.creatorId].map(alertTo));
            return presentComment(comment);
        },
    },
];
