/** Run by `npm run test:mail`, which makes the certificate. */
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {startDovecot} from '../../../../testing/channels/dovecot.js';
import {composeMail, startMailServers} from '../../../../testing/channels/mailServers.js';
import {PARENT, writeTo} from '../../../../testing/parents.js';
import {openImap} from '../../../gateways/messaging/imap.js';
import {setUp} from './setUp.js';

const tls = {cert: readFileSync(process.env.NODE_EXTRA_CA_CERTS), key: readFileSync(process.env.TEST_TLS_KEY)};

const setUpDovecot = async (t) => {
    const world = await setUp(t);
    const smtp = await startMailServers({tls});
    t.after(smtp.close);
    const auth = {user: smtp.env.MAIL_USER, pass: smtp.env.MAIL_PASSWORD};
    const dovecot = await startDovecot({auth, tls});
    t.after(dovecot.close);
    const env = {SMTP_URL: smtp.env.SMTP_URL, IMAP_URL: `imaps://127.0.0.1:${dovecot.ports.tls}`};
    world.connect(env);

    const receive = async (fields) => {
        const raw = await composeMail({from: PARENT.email, ...fields});
        await dovecot.withInbox((client) => client.append('INBOX', raw, [], new Date(world.backend.services.clock())));
    };
    // Dovecot takes no date from the future.
    world.backend.jumpClock(Date.now());
    return {...world, sent: smtp.sent, dovecot, auth, env, receive};
};

test('should send over TLS, read each reply and bounce once, and leave the mail unread', async (t) => {
    const {director, parent, sent, dovecot, receive, exchange, states, replies} = await setUpDovecot(t);
    for (const body of ['내일 보강합니다.', '시간표입니다.']) await writeTo(director, parent, 'email', body);
    await exchange();
    const [first, second] = sent;
    assert.match(first.text, /내일 보강합니다/);

    const attachments = ['사진.jpg', '진단서.pdf'].map((filename) => ({filename, content: Buffer.alloc(1024 * 1024)}));
    await receive({
        subject: `Re: ${first.subject}`,
        inReplyTo: first.messageId,
        html: '<p>결석합니다</p>',
        attachments,
    });
    await receive({from: 'MAILER-DAEMON@example.com', text: `Message-ID: ${second.messageId}`});
    await exchange();
    await exchange();

    assert.deepEqual(await states(), ['sent', 'send_bounced', 'received']);
    assert.deepEqual(await replies(), ['결석합니다\n[사진.jpg]\n[진단서.pdf]']);
    assert.deepEqual(await dovecot.withInbox((client) => client.search({seen: false})), [1, 2]);
});

test('should neither lose nor double a reply when mail is deleted and the mailbox renumbered', async (t) => {
    const {dovecot, receive, exchange, replies, rowsOf} = await setUpDovecot(t);
    for (const text of ['1', '2']) await receive({text});
    await exchange();
    await dovecot.withInbox((client) => client.messageDelete('1'));
    await receive({text: '3'});
    dovecot.renumber();
    await exchange();
    assert.deepEqual(await replies(), ['1', '2', '3']);
    assert.match((await rowsOf('inbox_positions')).find(({channel}) => channel === 'email').cursor, / 7"/);
});

test('should refuse a certificate for another name, over TLS and STARTTLS, and name a wrong password', async (t) => {
    const {director, dovecot, auth, env, connect} = await setUpDovecot(t);
    const statesWith = async (changes) => {
        connect({...env, ...changes});
        const {emailOut, emailIn} = await director.get('/channels');
        return [emailOut, emailIn].map(({status, failure}) => failure ?? status);
    };
    const [SMTP_URL, IMAP_URL] = [env.SMTP_URL, env.IMAP_URL].map((url) => url.replace('127.0.0.1', 'localhost'));
    const startTls = (host) =>
        openImap({host, port: dovecot.ports.starttls, encryption: 'starttls', auth, timeoutMs: 10_000}).check();

    assert.deepEqual(await statesWith({}), ['working', 'working']);
    assert.deepEqual(await statesWith({SMTP_URL, IMAP_URL}), ['channel_insecure', 'channel_insecure']);
    await startTls('127.0.0.1');
    await assert.rejects(startTls('localhost'), {code: 'channel_insecure'});
    assert.deepEqual(await statesWith({MAIL_PASSWORD: 'wrong'}), ['channel_login', 'channel_login']);
});
