import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newEmail, PASSWORD} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {sceneFor} from '../../../../testing/scene.js';

const BEHIND_PROXY = {env: {TRUST_PROXY: 'loopback'}};
const ELSEWHERE = {'X-Forwarded-For': '192.0.2.7'};

/** Sends `count` requests at once, and counts the replies by status. */
const burst = async (count, send) => {
    const counts = {};
    for (const {status} of await Promise.all(Array.from({length: count}, (_, index) => send(index))))
        counts[status] = (counts[status] ?? 0) + 1;
    return counts;
};

const logIn = ({user, send}, password, headers) => send('POST', '/auth/login', {email: user.email, password}, headers);

const newAccount = (fields) => ({email: newEmail(), password: PASSWORD, displayName: 'Kim', ...fields});

test('should stop an address after 10 wrong passwords for one account, and say for how long', async (t) => {
    const {director, instructor} = await sceneFor(t, BEHIND_PROXY);
    assert.deepEqual(await burst(12, () => logIn(director, 'wrong')), {401: 10, 429: 2});

    const {status, headers, body} = await logIn(director, PASSWORD);
    assert.deepEqual([status, headers.get('retry-after')], [429, '900']);
    assert.match(body.error.message, /15 min/);
    assert.equal((await logIn(instructor, PASSWORD)).status, 200);
    assert.equal((await logIn(director, PASSWORD, ELSEWHERE)).status, 200);
});

test('should never count a right password', async (t) => {
    const {director} = await sceneFor(t);
    assert.deepEqual(await burst(9, () => logIn(director, 'wrong')), {401: 9});
    assert.deepEqual(await burst(15, () => logIn(director, PASSWORD)), {200: 15});
});

test('should count wrong passwords at joining and at a change of password too', async (t) => {
    const {director, instructor} = await sceneFor(t);
    const wrong = 'not-the-password';
    const body = newAccount({email: instructor.user.email, password: wrong, code: director.academy.inviteCode});
    await burst(5, () => instructor.send('POST', '/auth/join', body));
    await burst(5, () => instructor.send('POST', '/me/password', {currentPassword: wrong, newPassword: wrong}));
    assert.equal((await logIn(instructor, PASSWORD)).status, 429);
});

test('should not believe a forwarded address unless a proxy is trusted', async (t) => {
    const {director} = await sceneFor(t);
    const counts = await burst(11, (index) => logIn(director, 'wrong', {'X-Forwarded-For': `192.0.2.${index}`}));
    assert.deepEqual(counts, {401: 10, 429: 1});
});

test('should stop an address after 30 wrong codes', async (t) => {
    const {backend, director} = await sceneFor(t, BEHIND_PROXY);
    const join = (code, headers) => backend.anonymous.send('POST', '/auth/join', newAccount({code}), headers);
    assert.deepEqual(await burst(31, () => join('OOOOOO')), {400: 30, 429: 1});
    assert.equal((await join(director.academy.inviteCode)).status, 429);
    assert.equal((await join(director.academy.inviteCode, ELSEWHERE)).status, 201);
});

test('should stop an address after 100 sign-ups', async (t) => {
    const {anonymous} = await backendFor(t, BEHIND_PROXY);
    const signUp = (headers) => anonymous.send('POST', '/auth/signup', newAccount({academyName: 'Sample'}), headers);
    assert.deepEqual(await burst(101, () => signUp()), {201: 100, 429: 1});
    assert.equal((await signUp()).headers.get('retry-after'), '3600');
    assert.equal((await signUp(ELSEWHERE)).status, 201);
});
