import * as z from 'zod';
import {countDays} from '../dateRanges.js';
import {LIMITS} from '../limits.js';
import {faultOf, LAST_WEEK, scheduleOf} from '../recurrenceDates.js';
import {CONTENT_RULES} from '../taskFields.js';
import {
    clearable,
    date,
    failWith,
    filled,
    id,
    ids,
    instant,
    listQuery,
    month,
    timeOfDay,
    weekday,
    wholeNumber,
} from './fields.js';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'];
export const MONTH_WEEKS = [1, 2, 3, 4, LAST_WEEK];
export const MOST = {interval: 12, monthDay: 31, dueInDays: 31};
const MOST_LEFT_OUT = 2000;

const template = z.object({
    ...CONTENT_RULES,
    subItems: z.array(filled()).max(LIMITS.subItems).optional(),
});

const schedule = {
    frequency: z.enum(FREQUENCIES),
    weekdays: z
        .array(weekday())
        .max(50)
        .transform((days) => [...new Set(days)].sort())
        .optional(),
    monthDay: clearable(wholeNumber(1, MOST.monthDay)),
    monthWeek: clearable(z.literal(MONTH_WEEKS)),
    interval: wholeNumber(1, MOST.interval).optional(),
    startDate: clearable(date()),
    endDate: clearable(date()),
    timeOfDay: timeOfDay(),
    dueInDays: clearable(wholeNumber(0, MOST.dueInDays)),
    dueTime: clearable(timeOfDay()),
    workDaysOnly: z.boolean().optional(),
};

const several = {assigneeIds: ids(LIMITS.assigneesPerSave).min(1), inTurns: z.boolean().optional()};

const fitsTogether = (values, ctx) => {
    const [field, code] = faultOf(scheduleOf(values)) ?? [];
    if (field) ctx.addIssue({code: 'custom', path: [field], params: {code}});
};

const newRule = (assignees) =>
    z.object({template, ...assignees, ...schedule, startToday: z.boolean().optional()}).superRefine(fitsTogether);

export const scheduleInput = z.object(schedule).superRefine(fitsTogether);
export const ruleInput = newRule({assigneeId: id()});
export const ruleBatchInput = newRule(several);

export const rulePatchInput = z
    .object({
        template: template.partial(),
        assigneeId: id(),
        assigneeIds: several.assigneeIds,
        ...schedule,
        active: z.boolean(),
        resumeOn: clearable(date()),
    })
    .partial();

export const groupPatchInput = rulePatchInput.extend(several).partial();

/** For the form, where a blank date is a slip and not a pause without end. */
export const pauseInput = z.object({active: z.literal(false), resumeOn: date().nullable()});

export const monthQuery = z.object({month: month()});
export const deletionQuery = z.object({clearMissed: z.enum(['true', 'false']).optional()});

export const skipInput = z.object({date: date()});
export const substituteInput = skipInput.extend({substituteId: id()});
export const sendTodayInput = z.object({ids: ids(LIMITS.pageSize).min(1)});

const dateRange = (fields, tooLong) =>
    z
        .object({from: date(), to: date(), ...fields})
        .refine(({from, to}) => from <= to, failWith('end_before_start', {}, ['to']))
        .refine(
            (range) => countDays(range) <= LIMITS.closureDays,
            failWith(tooLong, {max: LIMITS.closureDays}, ['to']),
        );

export const closureInput = dateRange({}, 'closure_too_long');

export const absenceInput = dateRange({userId: id(), substituteId: clearable(id())}, 'absence_too_long').refine(
    ({userId, substituteId}) => userId !== substituteId,
    failWith('own_substitute', {}, ['substituteId']),
);
export const absenceListQuery = listQuery({userId: id().optional()});

export const handoverInput = z.object({
    assigneeId: id(),
    exceptIds: ids(MOST_LEFT_OUT).optional(),
    dueAt: instant().optional(),
    withEvents: z.boolean().optional(),
});
