import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {filled, text} from './fields.js';

export const postingInput = z.object({
    title: filled(),
    subject: text(LIMITS.title).optional(),
    hours: text(LIMITS.title).optional(),
    pay: text(LIMITS.title).optional(),
    body: text().optional(),
});

export const postingPatchInput = postingInput.partial();

export const polishInput = z.object({text: filled(LIMITS.text)});
