import assert from 'node:assert/strict';
import {test} from 'node:test';
import {joinWithCode, newEmail, PASSWORD, seoul} from '../../../../testing/academy.js';
import {readTables, sceneFor} from '../../../../testing/scene.js';
import {listen} from '../../../../testing/socket.js';

const joining = (code, fields) => [
    'POST',
    '/auth/join',
    {email: newEmail(), password: PASSWORD, displayName: 'Teacher Choi', code, ...fields},
];

test('should make an invited person active at once, with the code as they type it', async (t) => {
    const {backend, director} = await sceneFor(t);
    const {code, membership} = await director.post('/invites', {name: '최선생', phone: '010 1234 5678'});
    assert.deepEqual(
        [membership.status, membership.displayName, membership.phone],
        ['invited', '최선생', '+821012345678'],
    );

    const joined = await joinWithCode(backend.url, ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
    assert.deepEqual([joined.membership.id, joined.academy.inviteCode], [membership.id, null]);
    const listed = (await director.all('/members')).find(({id}) => id === membership.id);
    assert.deepEqual([listed.status, listed.userId, listed.inviteCode], ['active', joined.id, null]);
    assert.equal(await backend.anonymous.refusal(...joining(code)), '400 unknown_code');
    assert.equal(await director.refusal('POST', `/members/${membership.id}/invite-code`), '409 invite_used');
});

test('should let one of several people redeem a code at the same moment, and keep no account for the rest', async (t) => {
    const {backend, director} = await sceneFor(t);
    const {code} = await director.post('/invites', {name: 'Choi'});
    const replies = await Promise.all([1, 2, 3, 4].map(() => backend.anonymous.send(...joining(code))));
    assert.deepEqual(replies.map(({status}) => status).sort(), [201, 400, 400, 400]);
    assert.equal((await readTables(backend)).users.length, 4);
});

test('should keep an invite good for 14 days, and a renewed one for 14 more', async (t) => {
    const {backend, director} = await sceneFor(t);
    const [early, late] = await Promise.all(['Choi', 'Jung'].map((name) => director.post('/invites', {name})));
    backend.setTime(seoul('2027-03-15 08:00') - 1);
    assert.equal((await joinWithCode(backend.url, early.code)).membership.status, 'active');
    backend.setTime('2027-03-15 08:00');
    assert.equal(await backend.anonymous.refusal(...joining(late.code)), '400 unknown_code');

    const renewed = await director.post(`/members/${late.membership.id}/invite-code`);
    backend.setTime('2027-03-29 07:59');
    assert.equal((await joinWithCode(backend.url, renewed.code)).membership.id, late.membership.id);
});

test('should end a code that is withdrawn or replaced', async (t) => {
    const {backend, director} = await sceneFor(t);
    const [withdrawn, replaced] = await Promise.all(['Choi', 'Jung'].map((name) => director.post('/invites', {name})));
    await director.delete(`/members/${withdrawn.membership.id}`);
    await director.post(`/members/${replaced.membership.id}/invite-code`);
    const {inviteCode} = await director.post('/academy/invite-code');

    for (const code of [withdrawn.code, replaced.code, director.academy.inviteCode])
        assert.equal(await backend.anonymous.refusal(...joining(code)), '400 unknown_code');
    assert.equal((await joinWithCode(backend.url, inviteCode)).academy.id, director.academy.id);
});

test('should make codes without look-alike characters', async (t) => {
    const {director} = await sceneFor(t);
    const invites = await Promise.all(Array.from({length: 40}, () => director.post('/invites', {name: 'Choi'})));
    for (const {code} of invites) assert.match(code, /^[2-9A-HJKMNP-Z]{6}$/);
});

test('should keep whoever joins with the academy’s code waiting until the director admits them', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    const waiting = await joinWithCode(backend.url, director.academy.inviteCode);
    const {id, status} = waiting.membership;
    assert.deepEqual([status, waiting.academy.inviteCode], ['invited', null]);
    assert.equal(await waiting.refusal('GET', '/home'), '403 not_admitted');
    assert.equal(await (await listen(waiting)).closed, 4403);
    assert.ok((await instructor.all('/members')).every((member) => member.id !== id));

    const again = await joinWithCode(backend.url, director.academy.inviteCode, {email: waiting.user.email});
    assert.deepEqual(again.membership, waiting.membership);

    assert.equal((await director.post(`/members/${id}/admit`)).status, 'active');
    assert.deepEqual((await waiting.get('/home')).today, []);
    assert.equal(await director.refusal('POST', `/members/${id}/admit`), '409 not_waiting');
});

test('should admit a waiting person who redeems a personal invite, and list them once', async (t) => {
    const {backend, director} = await sceneFor(t);
    const waiting = await joinWithCode(backend.url, director.academy.inviteCode);
    const {code, membership} = await director.post('/invites', {name: 'Choi'});
    assert.equal(await director.refusal('POST', `/members/${membership.id}/admit`), '409 not_waiting');

    const joined = await joinWithCode(backend.url, code, {email: waiting.user.email});
    assert.deepEqual([joined.membership.id, joined.membership.status], [waiting.membership.id, 'active']);
    assert.equal((await director.all('/members')).length, 4);
});

test('should not use up an invite on a wrong password or on someone who already belongs', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    const {code} = await director.post('/invites', {name: 'Choi'});
    const refusalOf = (fields) => backend.anonymous.refusal(...joining(code, fields));
    const {email} = instructor.user;
    assert.equal(await refusalOf({email, password: 'not-the-password'}), '401 wrong_account_password');
    assert.equal(await refusalOf({email}), '409 already_member');
    assert.equal(await refusalOf({email: director.user.email}), '409 already_member');
    assert.equal((await joinWithCode(backend.url, code)).membership.status, 'active');
});
