/** Field rules that forms and routes share. Each accepts what people type and gives it back clean. */
import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {toIso} from '../time.js';

const YEARS = {first: LIMITS.firstYear, last: LIMITS.lastYear};
// NUL and unpaired surrogates, which PostgreSQL and UTF-8 cannot hold.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// Direction and joining marks, which come along when a number or an address is copied.
const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const MOST_TYPED = 1000;
const MOST_UNITS_PER_CHARACTER = 4;
const BLANK = /^[\s\u200B-\u200D\u2060\u3164]*$/;

/** Options for `refine` that report an error of the catalogue, at `path` when given. */
export const failWith = (code, params, path) => ({params: {code, ...params}, path, abort: true});

/** Normalizing a long run of accents takes seconds, so text that cannot fit in `max` is left to be refused. */
export const normalized = (value, max, form = 'NFC') =>
    value.length > max * MOST_UNITS_PER_CHARACTER ? value : value.normalize(form);

const cleanText = (value, max) => (BLANK.test(value) ? '' : normalized(value.replace(/\r\n?/g, '\n').trim(), max));
const plain = (value) => normalized(value.replace(INVISIBLE, ''), MOST_TYPED, 'NFKC').trim();
const isInYears = (value) => parseInt(value, 10) >= YEARS.first && parseInt(value, 10) <= YEARS.last;

/** A string with full-width letters and digits, as Korean keyboards can type them, made plain. */
export const typed = () => z.string().overwrite(plain).max(MOST_TYPED, {abort: true});

/** Text that may be empty. */
export const text = (max = LIMITS.text) =>
    z
        .string()
        .overwrite((value) => cleanText(value, max))
        .refine((value) => !UNSTORABLE.test(value), failWith('bad_character'))
        .refine((value) => value.length <= max || [...value].length <= max, failWith('too_long', {max}))
        .meta({maxLength: max});

/** Text that must be there. */
export const filled = (max = LIMITS.title) => text(max).min(1);

/** Lets a field be left out, or cleared with null or blank text, which both give null. */
export const clearable = (schema) =>
    z
        .preprocess((value) => (typeof value === 'string' && BLANK.test(value) ? null : value), schema.nullable())
        .optional();

export const id = () =>
    z
        .string()
        .min(1)
        .regex(/^[\w-]{1,64}$/);

export const isDistinct = (values) => new Set(values).size === values.length;
export const ids = (max) => z.array(id()).max(max).refine(isDistinct, failWith('repeated'));

export const email = () =>
    typed()
        .overwrite((value) =>
            value
                .split(/([@.])/)
                .map((part) => part.trim())
                .join(''),
        )
        .toLowerCase()
        .min(1)
        .refine(
            (value) => value.length <= 254 && z.regexes.html5Email.test(value) && /@.+\../.test(value),
            failWith('bad_email'),
        );

export const date = () =>
    z
        .string()
        .trim()
        .min(1)
        .refine((value) => z.regexes.date.test(value) && isInYears(value), failWith('bad_date', YEARS))
        .meta({format: 'date'});

export const month = () =>
    z
        .string()
        .trim()
        .refine((value) => /^\d{4}-(0[1-9]|1[0-2])$/.test(value) && isInYears(value), failWith('bad_month'));

export const timeOfDay = () =>
    typed()
        .overwrite((value) => value.replace(/^\d:/, '0$&'))
        .refine((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value), failWith('bad_time'));

const ISO_INSTANT = /^(.{10})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const isInstant = (value) => z.regexes.date.test(ISO_INSTANT.exec(value)?.[1] ?? '');

/** An ISO 8601 instant with its zone, given back in UTC. */
export const instant = ({isOfAnyYear = false} = {}) =>
    z
        .string()
        .trim()
        .min(1)
        .refine((value) => isInstant(value) && (isOfAnyYear || isInYears(value)), failWith('bad_instant', YEARS))
        .meta({format: 'date-time'})
        .transform(toIso);

const WON = /^₩?\s*(-?(?:\d+|\d{1,3}(?:,\d{3})+))\s*(?:원|won)?$/i;

/** Whole won, as a number or as typed: `15,000` or `15,000원`. */
export const won = () =>
    z
        .union([z.number(), typed()])
        .refine((value) => value !== '', failWith('required'))
        .refine((value) => WON.test(String(value)), failWith('bad_amount'))
        .transform((value) => Number(WON.exec(String(value))[1].replaceAll(',', '')))
        .pipe(z.number().min(0).max(LIMITS.won));

const asNumber = (value) => (typeof value === 'string' && /^-?\d+$/.test(plain(value)) ? Number(plain(value)) : value);

/** A whole number, as a number or as typed. */
export const wholeNumber = (min, max) => z.preprocess(asNumber, z.number().int().min(min).max(max));

export const weekday = () => z.number().int().min(0).max(6);

const unlessEmpty = (filter) =>
    filter instanceof z.ZodOptional ? z.preprocess((value) => value || undefined, filter).optional() : filter;

/** The query of a list, with its own filters. An optional one that is sent empty, as in `?status=`, is off. */
export const listQuery = (filters = {}) =>
    z.object({
        limit: wholeNumber(1, LIMITS.pageSize).default(LIMITS.pageSize),
        cursor: z.string().max(2000).optional(),
        ...Object.fromEntries(Object.entries(filters).map(([name, filter]) => [name, unlessEmpty(filter)])),
    });
