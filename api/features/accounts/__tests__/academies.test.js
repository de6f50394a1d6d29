import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASSWORD, signUpDirector} from '../../../../testing/academy.js';
import {createClient} from '../../../../testing/client.js';
import {sceneFor} from '../../../../testing/scene.js';

const setUp = async (t) => {
    const scene = await sceneFor(t);
    const other = await signUpDirector(scene.backend.url, {academyName: 'Second Academy'});
    const switchOver = () => scene.instructor.send('POST', '/auth/switch', {academyId: other.academy.id});
    return {...scene, other, switchOver};
};

test('should join a second academy with a code alone, and give a token that shows only that one', async (t) => {
    const {backend, instructor, other, switchOver} = await setUp(t);
    assert.equal((await switchOver()).status, 404);
    const {code} = await other.post('/invites', {name: 'Another name'});
    const joined = await instructor.post('/me/academies', {code});
    assert.deepEqual(await instructor.post('/me/academies', {code}), joined);

    const there = createClient(backend.url, (await switchOver()).body);
    assert.deepEqual([there.membership.displayName, await there.all('/tasks')], ['Teacher Lee', []]);
    assert.deepEqual(
        (await there.all('/me/academies')).map(({name, status, unread}) => `${name} ${status} ${unread}`),
        ['Second Academy active 0', 'Sample Academy active 1'],
    );
});

test('should leave someone with the academy’s own code waiting, and let no code undo a removal', async (t) => {
    const {backend, director, instructor, other, switchOver} = await setUp(t);
    const joinWith = ({academy}) => instructor.refusal('POST', '/me/academies', {code: academy.inviteCode});
    assert.equal(await joinWith(director), '409 already_member');
    await joinWith(other);
    assert.equal(
        await createClient(backend.url, (await switchOver()).body).refusal('GET', '/home'),
        '403 not_admitted',
    );
    await director.delete(`/members/${instructor.membership.id}`);
    assert.equal(await joinWith(director), '403 personal_invite_needed');
});

test('should leave no token from a switch that raced with a change of password', async (t) => {
    const {backend, instructor, other, switchOver} = await setUp(t);
    await instructor.post('/me/academies', {code: other.academy.inviteCode});
    const owner = createClient(
        backend.url,
        await backend.anonymous.post('/auth/login', {email: instructor.user.email, password: PASSWORD}),
    );
    const tokens = [(await switchOver()).body.token];
    const keepSwitching = async () => {
        for (let reply = await switchOver(); reply.status === 200; reply = await switchOver())
            tokens.push(reply.body.token);
    };
    const change = owner.post('/me/password', {currentPassword: PASSWORD, newPassword: 'another-password'});
    await Promise.all([change, keepSwitching(), keepSwitching(), keepSwitching()]);
    for (const token of tokens)
        assert.equal(await createClient(backend.url, {token}).refusal('GET', '/me'), '401 signed_out');
});
