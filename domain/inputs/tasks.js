import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {CONTENT_RULES} from '../taskFields.js';
import {TASK_STATUSES} from '../tasks.js';
import {clearable, failWith, filled, id, ids, instant, isDistinct, text} from './fields.js';

export const MOST_ACCEPTED_AT_ONCE = 500;

const subItems = z
    .array(z.object({id: id().optional(), text: filled()}))
    .max(LIMITS.subItems)
    .refine((items) => isDistinct(items.flatMap((item) => item.id ?? [])), failWith('repeated'));

const {attachmentIds} = CONTENT_RULES;
/** When it was done on the device, which may be long before it is sent. A wrong clock is no reason to refuse it. */
const madeAt = instant({isOfAnyYear: true}).optional();

const newTask = (assignees) =>
    z.object({...CONTENT_RULES, ...assignees, dueAt: instant(), subItems: subItems.optional()});

export const taskInput = newTask({assigneeId: id()});
export const taskBatchInput = newTask({assigneeIds: ids(LIMITS.assigneesPerSave).min(1)});

export const taskPatchInput = taskInput.partial().extend({status: z.enum(TASK_STATUSES).optional(), madeAt});

export const checkMarkInput = z.object({checked: z.boolean(), madeAt});

export const seenInput = z.object({version: z.number().int().min(1).optional()});

export const reportInput = z
    .object({taskId: id(), memo: clearable(text()), attachmentIds, madeAt})
    .refine((report) => report.memo || report.attachmentIds?.length, failWith('report_empty', {}, ['memo']));

export const reviewInput = z
    .object({result: z.enum(['accepted', 'redo']), comment: clearable(text()), dueAt: clearable(instant())})
    .refine((review) => review.result === 'accepted' || review.comment, failWith('comment_required', {}, ['comment']));

export const acceptInput = z.object({ids: ids(MOST_ACCEPTED_AT_ONCE).min(1)});

/** `clientId` comes back with the comment, so that a sender who shows it early can tell when it has arrived. */
export const commentInput = z
    .object({text: clearable(text()), attachmentIds, madeAt, clientId: id().optional()})
    .refine((comment) => comment.text || comment.attachmentIds?.length, failWith('comment_empty', {}, ['text']));

export const uploadInput = z.object({name: filled(LIMITS.fileName)});
