import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {LANGUAGES} from '../messages.js';
import {clearable, email, failWith, filled, id, normalized, typed} from './fields.js';
import {memberPayInput} from './pay.js';
import {phone} from './phone.js';

export const CODE_LENGTH = 6;
export const RESET_CODE_MINUTES = 15;
export const TOKEN_IDLE_DAYS = 90;

const password = (min) =>
    z
        .string()
        .overwrite((value) => normalized(value, LIMITS.passwordMax))
        .min(min)
        .max(LIMITS.passwordMax);
const newPassword = () => password(LIMITS.passwordMin);
const name = () => filled(LIMITS.name);
const code = () =>
    typed()
        .overwrite((value) => value.replace(/[\s\-‐–—]/g, '').toUpperCase())
        .refine((value) => value.length === CODE_LENGTH && /^[A-Z\d]+$/.test(value), failWith('bad_code'));

const newAccount = {email: email(), password: newPassword(), displayName: name()};

export const signupInput = z.object({...newAccount, academyName: name()});
export const joinInput = z.object({...newAccount, code: code()});
export const loginInput = z.object({email: email(), password: password(1), academyId: id().optional()});
export const codeInput = z.object({code: code()});
export const switchInput = z.object({academyId: id()});
export const resetRequestInput = z.object({email: email(), language: z.enum(LANGUAGES).optional()});
export const resetInput = z.object({email: email(), code: code(), password: newPassword()});
export const profileInput = z.object({displayName: name().optional(), polishConsent: z.boolean().optional()});
export const passwordInput = z.object({currentPassword: password(1), newPassword: newPassword()});
export const pushTokenInput = z.object({token: filled(500)});
/** Unread alerts go out by SMS or e-mail in `fallbackLanguage`, and with null not at all. */
export const academyInput = z.object({name: name().optional(), fallbackLanguage: z.enum(LANGUAGES).nullish()});
export const inviteInput = z.object({name: name(), phone: clearable(phone()), email: clearable(email())});
export const admitInput = z.object({inviteId: id().optional()});
export const phoneInput = z.object({phone: clearable(phone())});
export const memberInput = memberPayInput.extend(phoneInput.shape);

const ADDRESS = /^(?:(https?):\/\/)?([\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#].*)?$/i;
const LAST_PORT = 65535;
const LOCAL_HOST = /^(localhost|\[::1\]|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/i;

/** A server's address as typed or pasted. Without a scheme it is HTTPS, except on a local network. */
export const serverAddress = () =>
    typed()
        .min(1)
        .refine((value) => ADDRESS.test(value) && (ADDRESS.exec(value)[3] ?? 0) <= LAST_PORT, failWith('bad_address'))
        .transform((value) => {
            const [, scheme, host, port] = ADDRESS.exec(value);
            return `${scheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port ? `:${port}` : ''}`.toLowerCase();
        });

export const isLoopback = (address) => /^(localhost|\[::1\]|127(\.\d+){3})$/i.test(ADDRESS.exec(address)?.[2]);
