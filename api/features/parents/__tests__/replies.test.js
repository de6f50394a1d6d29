import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, MINUTE} from '../../../../domain/time.js';
import {addParent, PARENT, writeTo} from '../../../../testing/parents.js';
import {listen} from '../../../../testing/socket.js';
import {setUp} from './setUp.js';

const from = PARENT.email;
const lines = (...parts) => parts.join('\r\n');

const report = (messageId, action, type = 'text/rfc822-headers') =>
    lines(
        'From: MAILER-DAEMON@example.com',
        'Auto-Submitted: auto-replied',
        'Content-Type: multipart/report; report-type=delivery-status; boundary=b',
        '',
        ...['--b', 'Content-Type: text/plain', '', 'About your mail.'],
        ...[
            '--b',
            'Content-Type: message/delivery-status',
            '',
            `Final-Recipient: rfc822; ${from}`,
            `Action: ${action}`,
        ],
        ...['--b', `Content-Type: ${type}`, '', 'Subject: Hello', `Message-ID: ${messageId}`, '', '--b--', ''],
    );

test('should put a mail in the thread that it answers, once, whichever sibling was written to last', async (t) => {
    const {director, instructor, parent, mail, exchange, replies} = await setUp(t);
    const sibling = await addParent(director, {studentName: '한유나'});
    await writeTo(director, parent, 'email');
    await writeTo(director, sibling, 'email');
    await exchange();
    const [first, second] = mail.sent.map(({messageId}) => messageId);
    const socket = await listen(instructor);

    await mail.receive({from, text: '도윤이는 갑니다.', inReplyTo: first, references: [second, first]});
    await mail.receive({from: 'Mom <PARENT@Example.com>', text: '유나는 쉽니다.'});
    await exchange();
    await exchange();

    assert.deepEqual([await replies(), await replies(sibling)], [['도윤이는 갑니다.'], ['유나는 쉽니다.']]);
    const {message} = await socket.next('message:new');
    assert.deepEqual(
        [message.contactId, message.direction, message.status, message.senderLabel, message.channel],
        [parent.id, 'in', 'received', '한지우', 'email'],
    );
    assert.deepEqual(
        mail.inbox.messages.flatMap(({flags}) => flags),
        [],
    );
});

test('should name the address of someone else who answers our mail', async (t) => {
    const {director, parent, mail, exchange, thread} = await setUp(t);
    await writeTo(director, parent, 'email');
    await exchange();
    await mail.receive({from: '한지우 <dad@example.com>', text: '아빠입니다.', inReplyTo: mail.sent[0].messageId});
    await exchange();
    assert.equal((await thread())[1].senderLabel, 'dad@example.com');
});

test('should give a text to the sibling last reached, however the number is written', async (t) => {
    const {director, parent, phone, exchange, replies} = await setUp(t);
    const sibling = await addParent(director, {studentName: '한유나'});
    phone.receive('+821012345678', '처음 연락드려요');
    await exchange();
    await writeTo(director, sibling, 'sms');
    await exchange();
    phone.behaviour.state = 'Failed';
    await writeTo(director, parent, 'sms');
    await exchange();

    phone.receive('01012345678', '네');
    phone.receive('01012345678', '네');
    phone.receive('01012345678', 'MMS notification', {type: 'MMS'});
    phone.receive('821012345678', '긴 문자'.normalize('NFD'), {type: 'MMS_DOWNLOADED'});
    await exchange();
    await exchange();
    assert.deepEqual([await replies(), await replies(sibling)], [['처음 연락드려요'], ['네', '네', '긴 문자']]);

    await director.delete(`/parents/${sibling.id}`);
    await exchange();
    assert.deepEqual(await replies(), ['처음 연락드려요']);
});

test('should store nothing from strangers or machines, also once a stranger is a contact', async (t) => {
    const {backend, director, phone, mail, exchange} = await setUp(t);
    phone.receive('01077778888', 'Wrong number');
    phone.receive('BANK', 'Your code is 1234');
    await mail.receive({from: 'shop@example.com', text: 'Sale'});
    await mail.receive({from, text: '부재중입니다', headers: {'Auto-Submitted': 'auto-replied'}});
    mail.deliver('Not a mail at all');
    await exchange();
    await addParent(director, {phone: '01077778888'});
    await exchange();
    assert.deepEqual(await backend.services.database.read.selectFrom('messages').selectAll().execute(), []);
});

test('should read EUC-KR, HTML, attachments and characters that a database cannot hold', async (t) => {
    const {mail, exchange, replies} = await setUp(t);
    const eucKr = Buffer.from('b0a8bbe7c7d5b4cfb4d9208c63', 'hex').toString('base64');
    mail.deliver(
        lines(
            `From: ${from}`,
            'Content-Type: text/plain; charset=ks_c_5601-1987',
            'Content-Transfer-Encoding: base64',
            '',
            eucKr,
        ),
    );
    await mail.receive({
        from,
        html: '<p>알겠습니다 &amp; 감사</p><script>alert(1)</script>',
        headers: {'Auto-Submitted': 'no'},
    });
    await mail.receive({
        from,
        text: '보냅니다',
        attachments: [{filename: '진단서.pdf', content: Buffer.alloc(2 * 1024 * 1024)}],
    });
    await mail.receive({from, text: 'a\0b', textEncoding: 'base64'});
    await mail.receive({from, subject: '제목만'});
    await exchange();
    assert.deepEqual(await replies(), ['감사합니다 똠', '알겠습니다 & 감사', '보냅니다\n[진단서.pdf]', 'ab', '제목만']);
});

test('should show every word that a parent wrote, and name every file', async (t) => {
    const {director, parent, mail, phone, exchange, replies} = await setUp(t);
    await writeTo(director, parent, 'email', undefined, {language: 'ko'});
    await exchange();
    const [{subject, messageId: inReplyTo}] = mail.sent;
    const photo = {filename: '사진.jpg', content: 'photo', cid: 'photo'};
    const cp949 = Buffer.from('b0a8bbe7', 'hex').toString('base64');
    const cases = [
        [
            {html: '<p>내일 결석합니다</p>', attachments: [{filename: 'note.pdf', content: 'pdf'}]},
            '내일 결석합니다\n[note.pdf]',
        ],
        [{subject: '내일 결석합니다', text: '나의 iPhone에서 보냄'}, '내일 결석합니다\n나의 iPhone에서 보냄'],
        [{subject: `RE: 답장: ${subject}`, inReplyTo, text: '네'}, '네'],
        [{subject: `Re: ${subject} - 결석`, inReplyTo, text: '네'}, `${subject} - 결석\n네`],
        [{text: '숙제', html: '숙제<img src="cid:photo">', attachments: [photo]}, '숙제\n[사진.jpg]'],
        [
            {html: '<h1>Note</h1><table><tr><td>월<td>수</table><img src="data:image/png;base64,AAAA">'},
            'Note\n월\n수\n\n[image]',
        ],
        [
            lines(
                ...[`From: ${from}`, 'Content-Type: multipart/mixed; boundary=b', ''],
                ...['--b', 'Content-Type: text/html', '', '<html><body>Before</body></html>'],
                ...['--b', 'Content-Type: image/jpeg; name=big.jpg', '', `${'A'.repeat(76)}\r\n`.repeat(15_000)],
                ...['--b', 'Content-Type: text/plain', '', 'After'],
                ...['--b', 'Content-Type: application/pdf; name=last.pdf', '', 'pdf', '--b--'],
            ),
            'Before\n\nAfter\n[big.jpg]\n[last.pdf]',
        ],
        [
            lines(
                ...[`From: ${from}`, `Subject: =?uhc?B?${cp949}?= 1`, 'Content-Transfer-Encoding: base64'],
                ...['Content-Type: text/plain; charset="x-windows-949"', '', cp949],
            ),
            '감사 1\n감사',
        ],
    ];
    phone.receive('01012345678', 'MMS content', {type: 'MMS_DOWNLOADED', files: ['IMG_1.jpg']});
    phone.receive('01012345678', 'MMS content', {type: 'MMS_DOWNLOADED'});
    phone.receive('01012345678', '진단서예요', {type: 'MMS_DOWNLOADED', files: ['IMG_2.jpg']});
    for (const [sent] of cases) await (typeof sent === 'string' ? mail.deliver(sent) : mail.receive({from, ...sent}));
    await exchange();
    assert.deepEqual(await replies(), [
        '[IMG_1.jpg]',
        '[image]',
        '진단서예요\n[IMG_2.jpg]',
        ...cases.map(([, body]) => body),
    ]);
});

test('should tell a plain bounce from a delay and from an automatic reply, and store none as the parent’s', async (t) => {
    const {director, parent, mail, exchange, states} = await setUp(t);
    const daemon = 'Mail Delivery System <Mailer-Daemon@example.net>';
    const cases = [
        [{from: daemon, quotes: true}, 'send_bounced'],
        [{from: 'postmaster@example.net'}, 'send_bounced'],
        [{from: 'noreply@example.net', headers: {'Return-Path': '<>'}, quotes: true}, 'send_bounced'],
        [{headers: {'X-Failed-Recipients': from}}, 'send_bounced'],
        [{from: daemon, subject: 'Warning: message delayed 24 hours', quotes: true}, 'sent'],
        [{headers: {'Return-Path': '<>'}}, 'sent'],
        [{headers: {'X-Autoreply': 'yes'}}, 'sent'],
        [{headers: {Precedence: 'auto_reply'}}, 'sent'],
        [{headers: {'X-Auto-Response-Suppress': 'All'}}, 'sent'],
        [{subject: '[자동응답] 휴가 중입니다'}, 'sent'],
    ];
    for (const [{quotes, ...fields}] of cases) {
        await writeTo(director, parent, 'email');
        await exchange();
        const {messageId} = mail.sent.at(-1);
        await mail.receive({
            from,
            ...(quotes ? {text: `Message-ID: ${messageId}`} : {text: 'Sorry', inReplyTo: messageId}),
            ...fields,
        });
    }
    await exchange();
    assert.deepEqual(
        await states(),
        cases.map(([, state]) => state),
    );
});

test('should fail a message that bounces, but not for a delay or an earlier try’s bounce', async (t) => {
    const {director, parent, mail, exchange, states} = await setUp(t);
    const {id} = await writeTo(director, parent, 'email');
    await exchange();
    const after = async (raw) => {
        mail.deliver(raw);
        await exchange();
        return states();
    };
    const [{messageId}] = mail.sent;
    assert.deepEqual(await after(report(messageId, 'delayed')), ['sent']);
    assert.deepEqual(await after(report(messageId, 'failed')), ['send_bounced']);
    await director.post(`/messages/${id}/resend`);
    assert.deepEqual(await after(report(messageId, 'failed', 'message/rfc822')), ['sent']);
    assert.deepEqual(await after(report(mail.sent[1].messageId, 'failed', 'message/rfc822')), ['send_bounced']);
});

test('should neither lose nor double a mail when the mailbox is renumbered', async (t) => {
    const {mail, exchange, replies} = await setUp(t);
    for (const text of ['1', '2', '3']) await mail.receive({from, text});
    await exchange();
    mail.inbox.messages.splice(0, 2);
    mail.renumber();
    await mail.receive({from, text: '4'});
    await exchange();
    assert.deepEqual(await replies(), ['1', '2', '3', '4']);
});

test('should leave old history alone, and catch up on all that came while a channel failed', async (t) => {
    const {phone, mail, connect, exchange, replies, pass} = await setUp(t);
    const both = async (text) => {
        phone.receive('01012345678', `sms ${text}`);
        await mail.receive({from, text: `mail ${text}`});
    };
    await both('old');
    pass(10 * DAY);
    connect({MAIL_PASSWORD: 'wrong', SMS_GATEWAY_PASSWORD: 'wrong'});
    await exchange();
    await both('new');
    for (let count = 0; count < 500; count += 1) phone.receive('BANK', 'Advertisement');
    connect();
    await exchange();
    assert.deepEqual(await replies(), [], 'it pauses after a refused password');

    pass(10 * DAY);
    await exchange();
    assert.deepEqual(await replies(), ['sms new', 'mail new']);
});

test('should take a text that the carrier held back', async (t) => {
    const {backend, phone, exchange, replies, pass} = await setUp(t);
    const at = backend.services.clock() + MINUTE;
    pass(DAY);
    phone.receive('01012345678', 'Second');
    await exchange();
    phone.receive('01012345678', 'First', {at});
    await exchange();
    assert.deepEqual(await replies(), ['Second', 'First']);
});
