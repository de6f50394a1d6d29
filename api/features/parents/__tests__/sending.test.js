import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '../../../../domain/time.js';
import {signUpDirector} from '../../../../testing/academy.js';
import {smtpError} from '../../../../testing/channels/mailServers.js';
import {addParent, PARENT, threadOf, writeTo} from '../../../../testing/parents.js';
import {listen} from '../../../../testing/socket.js';
import {createLog} from '../../../log.js';
import {setUp, stall} from './setUp.js';

const IMPATIENT = {channelTimeoutMs: 700};
const refuse = (code) => () => Promise.reject(smtpError(code));

test('should send under the sender’s own label, in their language, and say so live', async (t) => {
    const {director, instructor, colleague, parent, phone, mail, exchange, states} = await setUp(t);
    const socket = await listen(colleague);
    const text = await writeTo(instructor, parent, 'sms', '숙제를 잘해 왔어요 😀', {
        language: 'ko',
        senderLabel: 'Forged',
    });
    assert.deepEqual(
        [text.senderLabel, text.senderUserId, text.status],
        ['Teacher Lee 선생님', instructor.id, 'queued'],
    );
    assert.deepEqual((await socket.next('message:new')).message, text);
    assert.equal((await socket.next('message:status')).message.status, 'queued');
    await writeTo(director, parent, 'email', '<b>안내</b>\n.\n끝');
    await socket.next('message:status');
    await exchange();

    assert.deepEqual((await socket.next('message:status')).message, {...text, status: 'sent'});
    assert.deepEqual(await states(), ['sent', 'sent']);
    assert.deepEqual(
        phone.sent.map(({to, text}) => [to, text]),
        [['+821012345678', '[Sample Academy] Teacher Lee 선생님\n숙제를 잘해 왔어요 😀']],
    );
    const [{recipients, subject, from, html, text: body}] = mail.sent;
    assert.deepEqual(
        [recipients, subject, from.value, html, body.trim()],
        [
            [PARENT.email],
            '[Sample Academy] About 한도윤',
            [{name: 'Sample Academy Director Kim director', address: 'academy@example.com'}],
            false,
            '[Sample Academy] Director Kim director\n<b>안내</b>\n.\n끝',
        ],
    );
    const korean = await director.post(
        `/parents/${parent.id}/messages`,
        {body: '네', channel: 'sms'},
        {'accept-language': 'ko-KR,en;q=0.8'},
    );
    assert.equal(korean.senderLabel, 'Director Kim 원장');
    await director.patch('/me', {displayName: '김원장'});
    assert.equal((await writeTo(director, parent, 'sms', '네', {language: 'ko'})).senderLabel, '김원장');
});

test('should keep line breaks in names out of the mail’s headers', async (t) => {
    const {director, mail, exchange} = await setUp(t);
    const name = 'A\nBcc: other@example.com';
    await director.patch('/me', {displayName: name});
    await writeTo(director, await addParent(director, {studentName: name}), 'email');
    await exchange();
    assert.deepEqual([mail.sent[0].recipients, mail.sent[0].headers.has('bcc')], [[PARENT.email], false]);
});

test('should refuse a message that has no text or nowhere to go', async (t) => {
    const {director, thread} = await setUp(t);
    const bare = await addParent(director, {phone: undefined, email: undefined});
    const refusal = (body, channel) => director.refusal('POST', `/parents/${bare.id}/messages`, {body, channel});
    assert.equal(await refusal('Hello', 'sms'), '400 parent_has_no_phone');
    assert.equal(await refusal('Hello', 'email'), '400 parent_has_no_email');
    assert.equal(await refusal(' ', 'sms'), '400 required');
    assert.equal(await refusal('가'.repeat(5001), 'sms'), '400 too_long');
    assert.equal(await refusal('Hello', 'fax'), '400 invalid');
    await director.patch(`/parents/${bare.id}`, {phone: '02-555-0123'});
    assert.equal(await refusal('Hello', 'sms'), '400 parent_has_landline');
    assert.deepEqual(await thread(bare), []);
});

test('should give another academy neither the channels nor their replies', async (t) => {
    const {backend, phone, mail, exchange, replies} = await setUp(t);
    const stranger = await signUpDirector(backend.url);
    const socket = await listen(stranger);
    const theirs = await addParent(stranger);
    for (const channel of ['sms', 'email']) await writeTo(stranger, theirs, channel);
    await stranger.post('/invites', {name: 'Lee', phone: PARENT.phone, email: PARENT.email});
    phone.receive('01012345678', '네');
    await exchange();

    assert.deepEqual(
        (await threadOf(stranger, theirs)).map(({status, failure}) => `${status} ${failure}`),
        ['failed sms_not_set_up', 'failed email_not_set_up'],
    );
    assert.deepEqual([phone.sent, mail.sent, await replies()], [[], [], ['네']]);
    assert.deepEqual(
        Object.values(await stranger.get('/channels')).map(({status}) => status),
        ['off', 'off', 'off'],
    );
    await socket.flush();
    assert.deepEqual(
        socket.messages.filter(({message}) => message?.direction === 'in'),
        [],
    );
});

const FAILURES = [
    ['sms', 'an error of the gateway', ({phone}) => (phone.behaviour.status = 500), 'channel_error'],
    ['sms', 'a wrong password', ({connect}) => connect({SMS_GATEWAY_PASSWORD: 'wrong'}), 'channel_login'],
    ['sms', 'a phone that is off', ({phone}) => phone.close(), 'channel_unreachable'],
    ['sms', 'a carrier’s refusal', ({phone}) => (phone.behaviour.state = 'Failed'), 'send_refused'],
    ['sms', 'a dropped connection', ({phone}) => (phone.behaviour.hangsUp = 'after'), 'send_unconfirmed'],
    ['sms', 'settings that were taken away', ({connect}) => connect({SMS_GATEWAY_URL: ''}), 'sms_not_set_up'],
    ['email', 'an unknown recipient', ({mail}) => (mail.hooks.onRecipient = refuse(550)), 'send_refused'],
    ['email', 'a busy server', ({mail}) => (mail.hooks.onMail = refuse(451)), 'channel_error'],
    ['email', 'a wrong password', ({connect}) => connect({MAIL_PASSWORD: 'wrong'}), 'channel_login'],
    ['email', 'a server that is off', ({mail}) => mail.close(), 'channel_unreachable'],
    [
        'email',
        'silence',
        ({mail, connect}) => connect({}, IMPATIENT) && (mail.hooks.onMail = stall),
        'send_unconfirmed',
    ],
];

for (const [channel, title, arrange, failure] of FAILURES) {
    test(`should fail an ${channel} on ${title}, and log nothing private`, async (t) => {
        const lines = [];
        const world = await setUp(t, {services: {log: createLog('debug', {write: (line) => lines.push(line)})}});
        await writeTo(world.director, world.parent, channel, 'Private words');
        await arrange(world);
        await world.exchange();
        const [message] = await world.thread();
        assert.deepEqual([message.status, message.failure], ['failed', failure]);
        assert.doesNotMatch(lines.join(), /Private|1012345678|parent@|wrong|sample/);
    });
}

test('should resend a failed message once, under a new id, to the corrected number', async (t) => {
    const {director, instructor, parent, phone, exchange, states} = await setUp(t);
    phone.behaviour.state = 'Failed';
    const {id} = await writeTo(instructor, parent, 'sms');
    await exchange();
    phone.behaviour.state = 'Delivered';
    await director.patch(`/parents/${parent.id}`, {phone: '010-2222-3333'});

    const answers = await Promise.all(
        [director, instructor].map((staff) => staff.send('POST', `/messages/${id}/resend`)),
    );
    assert.deepEqual(answers.map(({body}) => body.status ?? body.error.code).sort(), ['message_not_failed', 'queued']);
    await exchange();
    assert.deepEqual(await states(), ['sent']);
    assert.deepEqual(
        phone.sent.map(({to}) => to),
        ['+821012345678', '+821022223333'],
    );
    assert.equal(phone.sent[1].text, phone.sent[0].text);
});

test('should not call a text sent until the phone does, nor wait for ever', async (t) => {
    const {director, parent, phone, exchange, states, pass} = await setUp(t);
    phone.behaviour.state = 'Processed';
    await writeTo(director, parent, 'sms');
    await exchange();
    pass(3 * MINUTE);
    await writeTo(director, parent, 'sms');
    await exchange();
    assert.deepEqual(await states(), ['queued', 'queued']);

    phone.behaviour.status = 503;
    pass(3 * MINUTE);
    await exchange();
    assert.deepEqual(await states(), ['send_unconfirmed', 'queued']);

    Object.assign(phone.behaviour, {status: null, state: 'Sent'});
    pass(60 * MINUTE);
    await exchange();
    assert.deepEqual([await states(), phone.sent.length], [['sent', 'sent'], 2]);
});

test('should send a text once when the phone’s first answer is lost', async (t) => {
    const {director, parent, phone, connect, exchange, states} = await setUp(t);
    connect({}, {channelTimeoutMs: 2000});
    phone.behaviour.onMessage = (_message, isRepeat) => isRepeat || stall();
    await writeTo(director, parent, 'sms');
    await exchange();
    assert.deepEqual([await states(), phone.sent.length], [['sent'], 1]);
});

test('should call a text sent that a slow phone did take', async (t) => {
    const {director, parent, phone, connect, exchange, states} = await setUp(t);
    connect({}, IMPATIENT);
    phone.behaviour.onMessage = stall;
    await writeTo(director, parent, 'sms');
    await exchange();
    connect();
    await exchange();
    assert.deepEqual([await states(), phone.sent.length], [['sent'], 1]);
});

test('should tell the director which channels work', async (t) => {
    const {director, instructor, connect, mail} = await setUp(t);
    const states = async () =>
        Object.values(await director.get('/channels')).map(({status, failure}) => failure ?? status);
    assert.deepEqual(await states(), ['working', 'working', 'working']);
    connect({MAIL_PASSWORD: 'wrong', SMS_GATEWAY_URL: ''});
    assert.deepEqual(await states(), ['off', 'channel_login', 'channel_login']);
    connect();
    await mail.close();
    assert.deepEqual(await states(), ['working', 'channel_unreachable', 'channel_unreachable']);
    assert.equal(await instructor.refusal('GET', '/channels'), '403 forbidden');
});
