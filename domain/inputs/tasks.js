import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {CONTENT_RULES} from '../taskFields.js';
import {TASK_STATUSES} from '../tasks.js';
import {clearable, failWith, filled, id, ids, instant, isDistinct, text} from './fields.js';

const subItems = z
    .array(z.object({id: id().optional(), text: filled()}))
    .max(LIMITS.subItems)
    .refine((items) => isDistinct(items.flatMap((item) => item.id ?? [])), failWith('repeated'));

export const taskInput = z.object({
    ...CONTENT_RULES,
    assigneeId: id(),
    dueAt: instant(),
    subItems: subItems.optional(),
});

export const taskPatchInput = taskInput.partial().extend({status: z.enum(TASK_STATUSES).optional()});

export const checkMarkInput = z.object({checked: z.boolean()});

export const reportInput = z
    .object({taskId: id(), memo: clearable(text()), attachmentIds: ids(LIMITS.attachments).optional()})
    .refine((report) => report.memo || report.attachmentIds?.length, failWith('report_empty', {}, ['memo']));

export const reviewInput = z
    .object({result: z.enum(['accepted', 'redo']), comment: clearable(text()), dueAt: clearable(instant())})
    .refine((review) => review.result === 'accepted' || review.comment, failWith('comment_required', {}, ['comment']));

export const uploadInput = z.object({name: filled(LIMITS.fileName)});
