import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {CONTENT_RULES} from '../taskFields.js';
import {daysBetween} from '../time.js';
import {clearable, date, failWith, filled, id, ids, timeOfDay, weekday} from './fields.js';

const template = z.object({
    ...CONTENT_RULES,
    subItems: z.array(filled()).max(LIMITS.subItems).optional(),
});

const schedule = {
    frequency: z.enum(['daily', 'weekly']),
    weekdays: z
        .array(weekday())
        .max(50)
        .transform((days) => [...new Set(days)].sort())
        .optional(),
    timeOfDay: timeOfDay(),
};

export const hasWeekdays = (rule) => rule.frequency === 'daily' || rule.weekdays?.length > 0;

const newRule = (assignees) =>
    z
        .object({template, ...assignees, ...schedule, startToday: z.boolean().optional()})
        .refine(hasWeekdays, failWith('choose_one', {}, ['weekdays']));

export const ruleInput = newRule({assigneeId: id()});
export const ruleBatchInput = newRule({assigneeIds: ids(LIMITS.assigneesPerSave).min(1)});

export const rulePatchInput = z
    .object({
        template: template.partial(),
        assigneeId: id(),
        ...schedule,
        active: z.boolean(),
        resumeOn: clearable(date()),
    })
    .partial();

/** For the form, where a blank date is a slip and not a pause without end. */
export const pauseInput = z.object({active: z.literal(false), resumeOn: date().nullable()});

export const skipInput = z.object({date: date()});

export const closureInput = z
    .object({from: date(), to: date()})
    .refine(({from, to}) => from <= to, failWith('end_before_start', {}, ['to']))
    .refine(
        ({from, to}) => daysBetween(from, to) < LIMITS.closureDays,
        failWith('closure_too_long', {max: LIMITS.closureDays}, ['to']),
    );

export const handoverInput = z.object({assigneeId: id()});
