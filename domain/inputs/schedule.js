import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {EVENT_TYPES} from '../schedule.js';
import {clearable, date, failWith, filled, ids, instant, isDistinct, listQuery, text, weekday} from './fields.js';

const event = z.object({
    type: z.enum(EVENT_TYPES),
    title: filled(),
    start: instant(),
    end: instant(),
    instructorIds: ids(LIMITS.assigneesPerSave).optional(),
    room: clearable(text(LIMITS.name)),
});

export const eventInput = event.extend({
    repeatUntil: clearable(date()),
    weekdays: z.array(weekday()).max(7).refine(isDistinct, failWith('repeated')).optional(),
});
export const eventPatchInput = event.partial();
export const eventScopeQuery = z.object({scope: z.enum(['one', 'following']).default('one')});

export const eventListQuery = listQuery({from: date().optional(), to: date().optional()}).refine(
    ({from, to}) => !from || !to || from <= to,
    failWith('end_before_start', {}, ['to']),
);
