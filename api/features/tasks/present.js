import {BLANK_TASK} from '../../../domain/taskFields.js';
import {isOverdue} from '../../../domain/tasks.js';
import {allow} from '../../http/access.js';
import {loadTask, maySee} from './store.js';

const FIELDS = Object.keys(BLANK_TASK);
const BLANK_REPLY = {...BLANK_TASK, overdue: false};

/** `now` is an ISO instant, as is `dueAt`. */
export const presentTask = (task, now) => {
    const reply = {...BLANK_REPLY};
    for (const field of FIELDS) reply[field] = task[field];
    reply.overdue = isOverdue(task, now);
    return reply;
};

export const showTask = async (ctx, id) => {
    const task = await loadTask(ctx, id);
    allow(maySee(ctx.caller, task), 'not_assignee');
    return presentTask(task, ctx.now);
};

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
