import * as z from 'zod';
import {TASK_STATUSES} from '../tasks.js';
import {date, id, listQuery} from './fields.js';

export const taskListQuery = listQuery({
    status: z.enum(TASK_STATUSES).optional(),
    assigneeId: id().optional(),
    date: date().optional(),
    ruleId: id().optional(),
    overdue: z.literal('true').optional(),
});
