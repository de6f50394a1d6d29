import {BLANK_TASK} from '../../../domain/taskFields.js';
import {isOverdue} from '../../../domain/tasks.js';
import {pick} from '../../db/queries.js';
import {isDirector} from '../../http/access.js';
import {loadAttachments} from '../attachments/store.js';
import {loadPlaceInQueue} from './reviewQueue.js';
import {loadComments, loadHistory, loadReports, loadVisibleTask} from './store.js';

const FIELDS = Object.keys(BLANK_TASK);
const BLANK_REPLY = {...BLANK_TASK, overdue: false};

export const presentTask = (task, now) => {
    const reply = {...BLANK_REPLY};
    for (const field of FIELDS) reply[field] = task[field];
    reply.overdue = isOverdue(task, now);
    return reply;
};

export const showTask = async (ctx, id) => presentTask(await loadVisibleTask(ctx, id), ctx.now);

export const withFiles = async ({db}, task) => ({...task, attachments: await loadAttachments(db, task.attachmentIds)});

export const presentReport = (row) => ({
    id: row.id,
    taskId: row.taskId,
    authorId: row.authorId,
    memo: row.memo,
    attachments: JSON.parse(row.attachments),
    submittedAt: row.submittedAt,
    madeAt: row.madeAt ?? row.submittedAt,
    deadline: row.deadline,
    late: (row.madeAt ?? row.submittedAt) > row.deadline,
    reviewResult: row.reviewResult,
    reviewComment: row.reviewComment,
    reviewedAt: row.reviewedAt,
});

const commentFields = pick('id', 'taskId', 'authorId', 'clientId', 'version', 'text', 'madeAt', 'createdAt', 'seenAt');

export const presentComment = (row) => ({...commentFields(row), attachments: JSON.parse(row.attachments)});

export const showWholeTask = async (ctx, id) => {
    const {db, caller} = ctx;
    const task = await showTask(ctx, id);
    const reports = task.reportCount ? await loadReports(db, id) : [];
    const waiting = isDirector(caller) && reports.find((report) => report.reviewResult === 'pending');
    return {
        ...(await withFiles(ctx, task)),
        reports: reports.map(presentReport),
        comments: task.commentCount ? (await loadComments(db, id)).map(presentComment) : [],
        history: await loadHistory(db, task),
        reviewQueue: waiting ? await loadPlaceInQueue(db, waiting) : null,
    };
};
