import {BlockList, isIP} from 'node:net';
import * as z from 'zod';
import {email} from '../../../domain/inputs/fields.js';
import {parseEnvironment} from '../../settings.js';

const PORTS = {'smtp:': 587, 'smtps:': 465, 'imap:': 143, 'imaps:': 993};

const hostTest = (names, subnets) => {
    const list = new BlockList();
    for (const [address, bits] of subnets.map((subnet) => subnet.split('/')))
        list.addSubnet(address, Number(bits), `ipv${isIP(address)}`);
    return (host) => (isIP(host) ? list.check(host, `ipv${isIP(host)}`) : names.test(host));
};

const LOOPBACK = ['127.0.0.0/8', '::1/128'];
const PRIVATE = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '100.64.0.0/10', 'fc00::/7'];
const isLoopback = hostTest(/^localhost$/, LOOPBACK);
const isPrivate = hostTest(/^[^.]+$|\.(local|lan|internal|home\.arpa)$/, [...LOOPBACK, ...PRIVATE]);

const hostOf = (url) => url.hostname.replace(/^\[|\]$/g, '').toLowerCase();

const address = (scheme, example) =>
    z
        .string()
        .trim()
        .refine(
            (value) => new RegExp(`^${scheme}s?://[^/]`, 'i').test(value) && URL.canParse(value),
            `must be an address like ${example}`,
        )
        .transform((value) => new URL(value))
        .refine(
            (url) => !url.username && !url.password,
            'must hold no user or password; those have their own settings',
        );

const setting = () => z.string().optional();

/** A setting, and those that it cannot do without. */
const NEEDS = {
    SMTP_URL: ['CHANNEL_ACADEMY_ID', 'MAIL_FROM'],
    IMAP_URL: ['CHANNEL_ACADEMY_ID', 'MAIL_USER'],
    MAIL_USER: ['MAIL_PASSWORD'],
    MAIL_PASSWORD: ['MAIL_USER'],
    SMS_GATEWAY_URL: ['CHANNEL_ACADEMY_ID', 'SMS_GATEWAY_USER', 'SMS_GATEWAY_PASSWORD'],
};

const schema = z
    .object({
        CHANNEL_ACADEMY_ID: z
            .string()
            .trim()
            .toLowerCase()
            .pipe(z.uuid('must be the ID that Academy settings shows'))
            .optional(),
        SMTP_URL: address('smtp', 'smtps://smtp.example.com').optional(),
        IMAP_URL: address('imap', 'imaps://imap.example.com').optional(),
        MAIL_FROM: z
            .string()
            .refine((value) => email().safeParse(value).success, 'must be an e-mail address')
            .trim()
            .optional(),
        MAIL_USER: setting(),
        MAIL_PASSWORD: setting(),
        SMS_GATEWAY_URL: address('http', 'http://192.168.0.20:8080')
            .refine(
                (url) => url.protocol === 'https:' || isPrivate(hostOf(url)),
                'must use https:// unless the phone is on a private network',
            )
            .optional(),
        SMS_GATEWAY_USER: setting(),
        SMS_GATEWAY_PASSWORD: setting(),
    })
    .superRefine((values, context) => {
        for (const [name, needed] of Object.entries(NEEDS).filter(([given]) => values[given])) {
            for (const missing of needed.filter((other) => !values[other]))
                context.addIssue({code: 'custom', path: [missing], message: `is needed with ${name}`});
        }
    });

/** Only a server on this machine is spoken to without TLS. */
const mailServer = (url, {MAIL_USER: user, MAIL_PASSWORD: pass}) => {
    const host = hostOf(url);
    return {
        host,
        port: Number(url.port) || PORTS[url.protocol],
        encryption: url.protocol.endsWith('s:') ? 'tls' : isLoopback(host) ? 'none' : 'starttls',
        auth: user && {user, pass},
    };
};

export const readChannelSettings = (env) => {
    const values = parseEnvironment(schema, env);
    return {
        academyId: values.CHANNEL_ACADEMY_ID,
        smtp: values.SMTP_URL && {...mailServer(values.SMTP_URL, values), from: values.MAIL_FROM},
        imap: values.IMAP_URL && mailServer(values.IMAP_URL, values),
        sms: values.SMS_GATEWAY_URL && {
            url: values.SMS_GATEWAY_URL.href.replace(/\/$/, ''),
            user: values.SMS_GATEWAY_USER,
            password: values.SMS_GATEWAY_PASSWORD,
        },
    };
};
