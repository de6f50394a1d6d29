import {isIP} from 'node:net';
import path from 'node:path';
import * as z from 'zod';

const MOST_PROXIES = 5;
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
// The widest private ranges are 10.0.0.0/8 and fc00::/7. An IPv6 range from zero can hold all of IPv4.
const isNarrow = (address, bits) =>
    isIP(address) === 4 ? bits >= 8 && bits <= 32 : bits >= (/^0*:/.test(address) ? 104 : 7) && bits <= 128;

const isProxyAddress = (entry) => {
    const [, address, bits] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? [];
    return NAMED_RANGES.includes(entry) || (isIP(address) > 0 && (!bits || isNarrow(address, Number(bits))));
};

/** Express's `trust proxy`. Trusting everyone would let any caller choose the address that limits count by. */
const trustProxy = z
    .string()
    .trim()
    .toLowerCase()
    .transform((value) => {
        if (['', 'false'].includes(value)) return 0;
        return /^\d+$/.test(value)
            ? Number(value)
            : (value.replace(/\blocalhost\b/, 'loopback').match(/[^\s,]+/g) ?? []);
    })
    .refine(
        (value) => (Array.isArray(value) ? value.every(isProxyAddress) : value <= MOST_PROXIES),
        `must name your own proxies only: loopback, their addresses (10.0.0.5, 10.0.0.0/24) or their number (1 to ${MOST_PROXIES})`,
    );

const isOrigin = (url) =>
    /^https?:$/.test(url.protocol) && [`${url.origin}/`, `${url.origin}/app/`, `${url.origin}/app`].includes(url.href);

const publicUrl = z
    .string()
    .trim()
    .refine(
        (value) => URL.canParse(value) && isOrigin(new URL(value)),
        'must be like https://staff.example.com, with no path',
    )
    .transform((value) => new URL(value).origin);

const amount = z.coerce.number('must be a whole number, 0 or more').int().min(0);

const schema = z.object({
    PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
        .optional(),
    PUBLIC_URL: publicUrl.optional(),
    NEW_ACADEMIES: z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.enum(['open', 'closed']))
        .default('open'),
    UPLOAD_MB_PER_DAY: amount.default(1024),
    RULES_PER_ACADEMY: amount.default(5000),
    POLISH_PER_DAY: amount.default(200),
    DISK_RESERVE_MB: amount.optional(),
    TRUST_PROXY: trustProxy.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Reads settings from the environment, where an empty one counts as unset. */
export const parseEnvironment = (shape, env) => {
    const result = shape.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
    if (!result.success)
        throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
    return result.data;
};

export const readSettings = (env) => {
    const values = parseEnvironment(schema, env);
    return {
        port: values.PORT,
        host: values.HOST,
        dataDir: path.resolve(values.DATA_DIR),
        databaseUrl: values.DATABASE_URL,
        publicUrl: values.PUBLIC_URL,
        allowsNewAcademies: values.NEW_ACADEMIES === 'open',
        uploadMbPerDay: values.UPLOAD_MB_PER_DAY,
        rulesPerAcademy: values.RULES_PER_ACADEMY,
        polishPerDay: values.POLISH_PER_DAY,
        diskReserveMb: values.DISK_RESERVE_MB,
        trustProxy: values.TRUST_PROXY,
        logLevel: values.LOG_LEVEL,
        env,
    };
};
