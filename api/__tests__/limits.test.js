// The limits on files, photos and guesses are tried with the attachments and the accounts.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {deliver, stage, unlimitedBackendFor, withValue} from '../../testing/routes/requests.js';
import {CASES} from '../../testing/routes/table.js';

const RULE_ROUTES = ['POST /rules', 'POST /rules/batch', 'PATCH /rules/:id'];
const TASK_ROUTES = ['POST /tasks', 'PATCH /tasks/:id'];

const hangul = (count) => '가'.normalize('NFD').repeat(count);
const listOf = (item) => (count) => Array(count).fill(item);
const uploads = (count, {owner}) =>
    Promise.all(Array.from({length: count}, async () => (await owner.upload('notes.txt', 'Sample')).id));

/** `[routes, place in the request, limit, a value of that size]` */
const LIMITS = [
    [
        [...TASK_ROUTES, 'POST /events', 'PATCH /events/:id', 'POST /postings', 'PATCH /postings/:id'],
        'body.title',
        200,
        hangul,
    ],
    [TASK_ROUTES, 'body.subItems.0.text', 200, hangul],
    [TASK_ROUTES, 'body.description', 5000, hangul],
    [TASK_ROUTES, 'body.subItems', 100, listOf({text: 'Item'})],
    [RULE_ROUTES, 'body.template.title', 200, hangul],
    [RULE_ROUTES, 'body.template.subItems.0', 200, hangul],
    [RULE_ROUTES, 'body.template.description', 5000, hangul],
    [RULE_ROUTES, 'body.template.subItems', 100, listOf('Item')],
    [['POST /reports'], 'body.memo', 5000, hangul],
    [['POST /reports'], 'body.attachmentIds', 10, uploads],
    [['POST /reports/:id/review'], 'body.comment', 5000, hangul],
    [['POST /parents/:id/messages'], 'body.body', 5000, hangul],
    [['GET /tasks', 'GET /members', 'GET /parents'], 'query.limit', 100, String],
];

const stageFor = (backend, name) =>
    stage(
        backend,
        CASES.find((entry) => entry.name === name),
    );

test('should take each value at its limit, and name the limit one past it', async (t) => {
    const backend = await unlimitedBackendFor(t);
    for (const [names, place, limit, make] of LIMITS) {
        for (const name of names) {
            const scene = await stageFor(backend, name);
            const send = async (size) =>
                deliver(scene.sender, withValue(scene.request, place.split('.'), await make(size, scene)));
            const {status, text} = await send(limit + 1);
            assert.equal(status, 400, `${name} ${place}`);
            assert.match(
                JSON.parse(text).error.message,
                new RegExp(`at most ${limit.toLocaleString('en-US')}\\b`, 'i'),
            );
            assert.ok((await send(limit)).status < 300, `${name} ${place}`);
        }
    }
});

test('should take a password of 8 characters, and name the limit at 7', async (t) => {
    const backend = await unlimitedBackendFor(t);
    for (const [name, field] of [
        ['POST /auth/signup', 'password'],
        ['POST /auth/join', 'password'],
        ['POST /me/password', 'newPassword'],
    ]) {
        const {sender, request} = await stageFor(backend, name);
        const send = (length) => deliver(sender, withValue(request, ['body', field], hangul(length)));
        assert.match((await send(7)).text, /at least 8 characters/, name);
        assert.ok((await send(8)).status < 300, name);
    }
});

test('should take a JSON body of 256 KB, and name the limit at one byte more', async (t) => {
    const {sender, request} = await stageFor(await unlimitedBackendFor(t), 'POST /tasks');
    const send = (bytes) => deliver(sender, {...request, raw: JSON.stringify(request.body).padEnd(bytes)});
    const {status, text} = await send(256 * 1024 + 1);
    assert.deepEqual([status, JSON.parse(text).error.message], [413, 'The request is over 256 KB.']);
    assert.equal((await send(256 * 1024)).status, 201);
});
