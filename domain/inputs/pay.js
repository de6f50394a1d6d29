import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {hasAccountNumber, PAY_TYPES} from '../members.js';
import {clearable, failWith, id, month, text, won} from './fields.js';

export const rateInput = z.object({
    membershipId: id(),
    payType: z.enum(PAY_TYPES),
    payAmount: won(),
    fromMonth: month().optional(),
});

export const ratePatchInput = rateInput.omit({membershipId: true}).partial();

/** The pay and bank fields of a member's edit. */
export const memberPayInput = z.object({
    payType: z.enum(PAY_TYPES).optional(),
    payAmount: won().optional(),
    payFrom: month().optional(),
    bankAccount: clearable(text(LIMITS.name).refine(hasAccountNumber, failWith('bad_account'))),
});
