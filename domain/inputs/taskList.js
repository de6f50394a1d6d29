import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {FIGURES} from '../summary.js';
import {TASK_STATUSES} from '../tasks.js';
import {date, failWith, id, listQuery, month, text} from './fields.js';

export const taskListQuery = listQuery({
    status: z.enum(TASK_STATUSES).optional(),
    assigneeId: id().optional(),
    date: date().optional(),
    ruleId: id().optional(),
    overdue: z.literal('true').optional(),
    when: z.enum(['upcoming', 'soFar', 'today', 'behind']).optional(),
    month: month().optional(),
    figure: z.enum(FIGURES).optional(),
    search: text(LIMITS.title).optional(),
}).refine((query) => query.month || !query.figure, failWith('required', {}, ['month']));

export const summaryQuery = listQuery({month: month().optional()});

export const laterQuery = z.object({assigneeId: id()});
