import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {CHANNELS, LANGUAGES} from '../messages.js';
import {clearable, email, filled, listQuery, text} from './fields.js';
import {phone} from './phone.js';

export const contactInput = z.object({
    name: filled(LIMITS.name),
    studentName: filled(LIMITS.name),
    phone: clearable(phone()),
    email: clearable(email()),
});
export const contactChanges = contactInput.partial();
export const contactQuery = listQuery({search: text(LIMITS.name).optional()});

/** The language of the sender's app. Without it, the request's Accept-Language decides. */
export const languageInput = z.object({language: z.enum(LANGUAGES).optional()});
export const messageInput = languageInput.extend({body: filled(LIMITS.text), channel: z.enum(CHANNELS)});
