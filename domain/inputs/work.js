import * as z from 'zod';
import {LONGEST_RECORD_HOURS} from '../work.js';
import {failWith, id, ids, instant, isDistinct, listQuery, month, timeOfDay, weekday, wholeNumber} from './fields.js';

const APPROVALS_PER_SAVE = 2000;

/** As many records as fit into one request's body with their `expected` figures. */
export const MOST_SELECTED = 1000;

export const recordInput = z.object({
    membershipId: id().optional(),
    clockIn: instant(),
    clockOut: instant(),
    breakMinutes: wholeNumber(0, LONGEST_RECORD_HOURS * 60).optional(),
});

export const recordPatchInput = recordInput.extend({approved: z.boolean()}).partial();

export const approvalInput = z.object({ids: ids(APPROVALS_PER_SAVE).min(1)});

export const recordListQuery = listQuery({
    membershipId: id().optional(),
    month: month().optional(),
    approved: z.stringbool().optional(),
    open: z.stringbool().optional(),
});

export const shiftInput = z.object({membershipId: id(), weekday: weekday(), start: timeOfDay(), end: timeOfDay()});

export const shiftBatchInput = shiftInput
    .omit({weekday: true})
    .extend({weekdays: z.array(weekday()).min(1).max(7).refine(isDistinct, failWith('repeated'))});

export const shiftPatchInput = shiftInput.omit({membershipId: true}).partial();
