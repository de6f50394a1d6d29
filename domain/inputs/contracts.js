import * as z from 'zod';
import {CONTRACT_LANGUAGES} from '../contracts.js';
import {PAY_TYPES} from '../members.js';
import {clearable, date, failWith, id, listQuery, text, typed, wholeNumber, won} from './fields.js';

const HOURS_IN_A_WEEK = 168;
const HOURS = /^(\d+(?:\.\d+)?)\s*(?:시간|h|hours?)?$/i;

const weeklyHours = () =>
    z
        .union([z.number(), typed()])
        .refine((value) => value !== '', failWith('required'))
        .transform((value) => Number(HOURS.exec(String(value))?.[1]))
        .refine(
            (hours) => hours > 0 && hours <= HOURS_IN_A_WEEK,
            failWith('contract_bad_hours', {max: HOURS_IN_A_WEEK}),
        );

const fields = z.object({
    membershipId: id(),
    startDate: date(),
    endDate: clearable(date()),
    payType: z.enum(PAY_TYPES),
    payAmount: won().refine((amount) => amount > 0, failWith('too_small', {min: 1})),
    weeklyHours: weeklyHours(),
    duties: clearable(text()),
    terms: clearable(text()),
    language: z.enum(CONTRACT_LANGUAGES).optional(),
});

export const hasDatesInOrder = ({startDate, endDate}) => !endDate || startDate <= endDate;

export const contractInput = fields.refine(hasDatesInOrder, failWith('end_before_start', {}, ['endDate']));
export const contractPatchInput = fields.partial();
export const contractListQuery = listQuery({membershipId: id().optional()});

/** `version` is that of the draft which the uploaded file was printed from. */
export const contractUploadInput = z.object({version: wholeNumber(1, Number.MAX_SAFE_INTEGER).optional()});
