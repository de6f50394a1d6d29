/** Generators of changes to a valid request. Many keep a field's kind, so that they get past validation. */
import * as fc from 'fast-check';
import {withValue} from './requests.js';

const TEXTS = [
    '',
    ' ',
    '\0',
    '\uD800',
    '\r\nX: y',
    "'; --",
    '%_\\!',
    '<b>&',
    '$&{max}',
    '😀\u202E',
    '__proto__',
    'constructor',
];
const LONG_TEXTS = [100, 200, 5000, 20_000].map((length) => '가'.repeat(length));
const NUMBERS = [0, -1, 1, 6, 7, 0.5, 1e-7, 1440, 1e9, 2 ** 31, 2 ** 53, 1e308];
const OTHERS = [undefined, null, true, false, [], {}, [null], [[]], {length: 1}, {toString: 1}, [{}]];
const DATES = [
    '2000-01-01',
    '2027-02-28',
    '2027-03-01',
    '2028-02-29',
    '2099-12-31',
    '2027-02-30',
    '0000-00-00',
    '9999-12-31',
];
const INSTANTS = DATES.flatMap((date) => [`${date}T00:00:00+14:00`, `${date}T23:59:59.999999-14:00`]);
const MONTHS = DATES.map((date) => date.slice(0, 7));
const TIMES = ['00:00', '08:00', '14:00', '19:00', '23:59', '24:00'];
const PATH_PARTS = [
    'unknown',
    '%00',
    '%',
    '%E0%A4%A',
    '%2F',
    '가',
    'a'.repeat(64),
    'a'.repeat(3000),
    '__proto__',
    '2027-02-30',
    '2099-12-31',
];

const HEADERS = {
    'idempotency-key': ['', 'é\xFF', "'", 'k'.repeat(255), 'k'.repeat(256)],
    authorization: ['Bearer', 'Bearer \xFF', 'Basic YTpi', `Bearer ${'a'.repeat(8000)}`],
    'content-type': [
        'text/plain',
        ';',
        'application/json; charset=euc-kr',
        'application/json; charset=utf-16',
        'multipart/form-data',
    ],
    'content-encoding': ['gzip', 'br', 'deflate', 'unknown'],
    'accept-language': ['', '*', ';q=', 'xx-\xFF;q=9,,'],
    range: ['bytes=0-0', 'bytes=9999999-', 'bytes=x'],
    'if-match': ['"other"'],
};

const one = (values) => fc.constantFrom(...values);
const anyText = fc.oneof(one(TEXTS), one(LONG_TEXTS), fc.string({unit: 'binary'}));
const anyValue = fc.oneof(anyText, one(NUMBERS), one(OTHERS), fc.jsonValue({maxDepth: 2}));

/** An id is looked up at the time of sending, since each success needs a new academy. */
const anyId = one([
    () => 'unknown',
    ({director}) => director.id,
    ({director}) => director.membership.id,
    ({owner}) => owner.id,
    ({owner}) => owner.membership.id,
    ({request}) => request.params.id,
]);

const alike = (value) => {
    if (typeof value === 'number') return one(NUMBERS);
    if (typeof value === 'boolean') return fc.boolean();
    if (Array.isArray(value)) return one([[], [...value, ...value], Array(101).fill(value[0])]);
    if (typeof value !== 'string') return one(OTHERS);
    const kinds = [
        [/^\d{4}-\d\d$/, MONTHS],
        [/^\d{4}-\d\d-\d\d$/, DATES],
        [/^\d{4}.*Z$/, INSTANTS],
        [/^\d\d:\d\d$/, TIMES],
    ];
    const values = kinds.find(([pattern]) => pattern.test(value))?.[1];
    if (values) return one(values);
    return /^[\da-f-]{36}$/.test(value) ? anyId : anyText;
};

/** `[keys, value]` for everything inside `value`, however deep. */
const placesIn = (value, keys) =>
    Object.entries(value).flatMap(([key, inner]) => [
        [[...keys, key], inner],
        ...(inner instanceof Object ? placesIn(inner, [...keys, key]) : []),
    ]);

const change = (keys, values) => values.map((value) => ({keys, value}));

/** One generator for each field that is sent or that the route's schema knows. */
const fieldChanges = (part, sent, schema) => {
    const unsent = Object.fromEntries(Object.keys(schema?.shape ?? {}).map((key) => [key, undefined]));
    return placesIn({...unsent, ...sent}, [part]).map(([keys, value]) =>
        change(
            keys,
            part === 'query'
                ? fc.oneof(alike(value ?? ''), one(TEXTS), one(NUMBERS))
                : fc.oneof(alike(value), anyValue),
        ),
    );
};

const cursors = fc
    .array(one([...TEXTS, ...INSTANTS]), {minLength: 1, maxLength: 2})
    .map((values) => Buffer.from([...values, '.'].join('\0')).toString('base64url'));

const cutShort = (bytes) => fc.nat(bytes.length).map((length) => bytes.subarray(0, length));
const withByteChanged = (bytes) =>
    fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)).map(([at, byte]) => Buffer.from(bytes).fill(byte, at, at + 1));
const damaged = (bytes) => fc.oneof(cutShort(bytes), withByteChanged(bytes));

const brokenJson = (body) =>
    fc.oneof(
        damaged(Buffer.from(JSON.stringify(body ?? {}))),
        one(['null', '[]', '"text"', '{}', '{"__proto__":{"status":"done"}}', '['.repeat(50_000) + ']'.repeat(50_000)]),
    );

const MULTIPART = {keys: ['headers', 'content-type'], value: 'multipart/form-data; boundary=b'};

const fileChanges = ({name, bytes}) => {
    const part = (disposition) => `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
    const form = (field, content = '%PDF-1.7') =>
        Buffer.from(`${part(`name="${field}"`)}1\r\n${part(`name="file"; filename="${name}"`)}${content}\r\n--b--\r\n`);
    const forms = fc.oneof(
        damaged(form('name')),
        one(['name[]', 'name[a]', 'version', 'file', ...TEXTS]).map((field) => form(field)),
    );
    return [
        change(['file', 'name'], anyText).map((spoiled) => [spoiled]),
        change(['file', 'bytes'], damaged(bytes)).map((spoiled) => [spoiled]),
        change(['raw'], forms).map((spoiled) => [MULTIPART, spoiled]),
    ].flatMap((generator) => Array(6).fill(generator));
};

/** Generators that between them spoil each part of a request. Each gives a list of `{keys, value}`. */
export const spoilersOf = ({method, params, query, body, file}, route) => {
    const fields = [...fieldChanges('body', body, route.body), ...fieldChanges('query', query, route.query)];
    const single = [
        ...fields,
        ...fields,
        ...Object.keys(params).map((name) => change(['params', name], fc.oneof(one(PATH_PARTS), anyId))),
        fc.oneof(...Object.entries(HEADERS).map(([name, values]) => change(['headers', name], one(values)))),
        ...(route.query ? Array(2).fill(change(['query', 'cursor'], cursors)) : []),
        ...(method === 'GET' ? [] : [change(['raw'], brokenJson(body))]),
    ];
    return [
        ...single.map((generator) => generator.map((spoiled) => [spoiled])),
        ...(fields.length ? [fc.array(fc.oneof(...fields), {minLength: 2, maxLength: 3})] : []),
        ...(file ? fileChanges(file) : []),
    ];
};

export const spoil = (scene, changes) =>
    changes.reduce(
        (request, {keys, value}) => withValue(request, keys, typeof value === 'function' ? value(scene) : value),
        scene.request,
    );
