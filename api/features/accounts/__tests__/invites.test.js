import assert from 'node:assert/strict';
import {test} from 'node:test';
import {joinWithCode, signUpDirector} from '../../../../testing/academy.js';
import {smtpError} from '../../../../testing/channels/mailServers.js';
import {PUBLIC_URL, reachableAcademyFor} from '../../../../testing/reachable.js';
import {sceneFor} from '../../../../testing/scene.js';
import {addEvent} from '../../../../testing/schedule.js';

const YUNA = {name: '최유나', phone: '010-5555-6666', email: 'yuna@example.com'};

const resultsOf = async (director, {membership}) =>
    (await director.all(`/members/${membership.id}/invite-deliveries`)).map(
        ({channel, status, failure}) => `${channel} ${failure ?? status}`,
    );

test('should send a code by both channels, and a renewed one to the corrected number in the same language', async (t) => {
    const {backend, director, mail, send} = await reachableAcademyFor(t);
    const invite = await director.post('/invites', {...YUNA, language: 'ko'});
    mail.hooks.onRecipient = () => Promise.reject(smtpError(550));
    await send();
    assert.deepEqual(await resultsOf(director, invite), ['sms sent', 'email send_refused']);

    mail.hooks.onRecipient = null;
    await director.patch(`/members/${invite.id}`, {phone: '010 5555 7777'});
    const {code} = await director.post(`/members/${invite.id}/invite-code`);
    const [[number, text], mailed] = await send();
    assert.deepEqual([number, mailed], ['+821055557777', [YUNA.email, text]]);
    assert.match(text, new RegExp(`최유나 선생님.*${code}.*${PUBLIC_URL}/app/$`, 's'));
    assert.equal((await joinWithCode(backend.url, code)).membership.status, 'active');
});

test('should try no channel that is not set up, and send no link that cannot work', async (t) => {
    const {backend, director, connect, send} = await reachableAcademyFor(t, {});
    connect({SMS_GATEWAY_URL: ''});
    const {channels, link} = (await director.get('/me')).academy;
    assert.deepEqual([channels, link], [['email'], null]);
    const invite = await director.post('/invites', YUNA);
    const [[, text]] = await send();
    assert.deepEqual([text.includes(invite.code), text.includes('http')], [true, false]);
    assert.deepEqual(await resultsOf(director, invite), ['email sent']);

    const stranger = await signUpDirector(backend.url);
    assert.deepEqual(stranger.academy.channels, []);
    assert.deepEqual(await resultsOf(stranger, await stranger.post('/invites', YUNA)), []);
});

test('should admit someone as the person of an open invite, with its pay and phone, in one row', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    const invite = await director.post('/invites', YUNA);
    await director.patch(`/members/${invite.id}`, {payType: 'hourly', payAmount: 18000});
    const {membership} = await joinWithCode(backend.url, director.academy.inviteCode, {displayName: YUNA.name});
    const path = `/members/${membership.id}/admit`;
    for (const inviteId of [instructor.membership.id, membership.id])
        assert.equal(await director.refusal('POST', path, {inviteId}), '409 invite_used');

    await director.post(path, {inviteId: invite.id});
    const rows = (await director.all('/members')).filter(({displayName}) => displayName === YUNA.name);
    assert.deepEqual(
        rows.map(({id, status, phone, payAmount}) => [id, status, phone, payAmount]),
        [[membership.id, 'active', '+821055556666', 18000]],
    );
    await assert.rejects(joinWithCode(backend.url, invite.code), /unknown_code/);
});

test('should alert the director once to each person who waits, until they are admitted or declined', async (t) => {
    const {backend, director} = await sceneFor(t);
    const ask = (fields) => joinWithCode(backend.url, director.academy.inviteCode, fields);
    const [first, second] = [await ask({displayName: 'Choi'}), await ask({displayName: 'Jung'})];
    await ask({email: first.user.email});
    const unread = async () =>
        (await director.all('/notifications'))
            .filter((one) => !one.readAt)
            .map((one) => `${one.type} ${one.actorName}`);

    assert.deepEqual(await unread(), ['member:waiting Jung', 'member:waiting Choi']);
    await director.post(`/members/${first.membership.id}/admit`);
    assert.deepEqual(await unread(), ['member:waiting Jung']);
    await director.delete(`/members/${second.membership.id}`);
    assert.deepEqual(await unread(), []);
});

test('should count what a removal touches, and then end the shifts and the running clock', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    const {id} = instructor.membership;
    await addEvent(director, {instructorIds: [instructor.id]});
    await director.post('/shifts', {membershipId: id, weekday: 1, start: '14:00', end: '19:00'});
    await instructor.post('/work-records/clock-in');
    assert.deepEqual(await director.get(`/members/${id}/commitments`), {events: 1, shifts: 1, isClockedIn: true});

    backend.setTime('2027-03-01 10:00');
    await director.delete(`/members/${id}`);
    assert.deepEqual(await director.get(`/members/${id}/commitments`), {events: 1, shifts: 0, isClockedIn: false});
});

test('should let an instructor correct their own phone, and nothing with it', async (t) => {
    const {instructor} = await sceneFor(t);
    const path = `/members/${instructor.membership.id}`;
    const pay = {payType: 'hourly', payAmount: 99000};
    assert.equal(await instructor.refusal('PATCH', path, {phone: YUNA.phone, ...pay}), '403 forbidden');
    assert.equal((await instructor.patch(path, {phone: YUNA.phone})).phone, '+821055556666');
    assert.equal((await instructor.patch(path, {phone: ' '})).phone, null);
});
