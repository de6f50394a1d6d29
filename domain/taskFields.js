/** A task's fields, listed once. A new one takes a line here, a column, and its control in the editor. */
import * as z from 'zod';
import {clearable, filled, ids, text} from './inputs/fields.js';
import {LIMITS} from './limits.js';

/** What finishes a task: a report, a report with a photo, or only a check. */
export const NEEDS = ['report', 'photo', 'check'];

/**
 * What the director writes, which a task and a recurring task's template share: each field's value when
 * it is left out, and its rule. Sub-items are rows in a task and texts in a template, so each has its own rule.
 */
const CONTENT = {
    title: {blank: '', rule: filled()},
    description: {
        blank: '',
        rule: clearable(text())
            .transform((value) => value ?? '')
            .optional(),
    },
    subItems: {blank: []},
    needs: {blank: 'report', rule: z.enum(NEEDS).optional()},
    attachmentIds: {blank: [], rule: ids(LIMITS.attachments).optional()},
};

const column = (name) =>
    Object.fromEntries(
        Object.entries(CONTENT).flatMap(([field, entry]) => (name in entry ? [[field, entry[name]]] : [])),
    );

export const BLANK_CONTENT = column('blank');
export const CONTENT_RULES = column('rule');

/** Every field that is stored and shown, with its first value. That value's type decides how it is stored. */
export const BLANK_TASK = {
    id: null,
    academyId: null,
    ...BLANK_CONTENT,
    assigneeId: null,
    creatorId: null,
    dueAt: null,
    status: 'todo',
    recurringRuleId: null,
    occurrenceDate: null,
    createdAt: null,
    updatedAt: null,
    version: 1,
    reportCount: 0,
    redoComment: null,
    needsReassignment: false,
    commentCount: 0,
    // When it became this assignee's.
    assignedAt: null,
    // When the assignee saw it, since it was last assigned, edited or sent back.
    seenAt: null,
    // The device's time of this assignee's first report, or of done for a check-only task.
    finishedAt: null,
    // The deadline at that report, which a redo may move afterwards.
    firstDueAt: null,
    // When this assignee was last asked for a redo.
    redoAt: null,
};

/** The content among a task's, a template's or a form's values. */
export const contentOf = (values) =>
    Object.fromEntries(Object.keys(CONTENT).map((field) => [field, values[field] ?? BLANK_CONTENT[field]]));

export const newTask = (fields) => {
    const task = {...BLANK_TASK};
    for (const field in fields) {
        if (!(field in task)) throw new Error(`"${field}" is not among a task's fields`);
        task[field] = fields[field] ?? task[field];
    }
    return task;
};
