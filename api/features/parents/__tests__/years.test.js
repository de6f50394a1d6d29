import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY} from '../../../../domain/time.js';
import {addParent, writeTo} from '../../../../testing/parents.js';
import {setUp} from './setUp.js';

const YEAR = 365 * DAY;

for (const [title, error] of [
    ['three years ahead', 3 * YEAR],
    ['in 1970', -57 * YEAR],
]) {
    test(`should read each reply once while the clock is ${title}, and after`, async (t) => {
        const {parent, phone, mail, exchange, replies, pass, misset} = await setUp(t);
        phone.receive(parent.phone, 'history');
        for (const [text, ms] of [
            ['before', 0],
            ['during', error],
            ['after', 0],
        ]) {
            pass(10 * DAY);
            misset(ms);
            phone.receive(parent.phone, text);
            await mail.receive({from: parent.email, text});
            await exchange();
            await exchange();
            assert.equal((await replies()).filter((body) => body === text).length, 2);
        }
        assert.equal((await replies()).length, 6);
    });
}

test('should bury no later reply under one that came while the clock was ahead', async (t) => {
    const {parent, phone, exchange, replies, pass, misset} = await setUp(t);
    for (const [text, ms] of Object.entries({during: 3 * YEAR, after: 0})) {
        misset(ms);
        phone.receive(parent.phone, text);
        await exchange();
        pass(DAY);
    }
    assert.deepEqual(await replies(), ['during', 'after']);
});

test('should read and send again once a clock that was ahead from the start is corrected', async (t) => {
    const {director, parent, phone, mail, connect, exchange, replies, states, misset} = await setUp(t);
    misset(3 * YEAR);
    connect({MAIL_PASSWORD: 'wrong'});
    phone.behaviour.state = 'Pending';
    for (let count = 0; count < 3; count += 1) await writeTo(director, parent, 'sms', '가'.repeat(620));
    await exchange();

    misset(0);
    connect();
    await writeTo(director, parent, 'sms');
    phone.receive(parent.phone, '문자');
    await mail.receive({from: parent.email, text: '메일'});
    await exchange();
    assert.deepEqual([await replies(), phone.sent.length], [['문자', '메일'], 4]);
    assert.equal((await states()).filter((state) => state === 'queued').length, 1);
});

test('should take over a claim that a process with a clock ahead died on', async (t) => {
    const {backend, director, parent, exchange, states} = await setUp(t);
    for (const channel of ['sms', 'email']) await writeTo(director, parent, channel);
    await backend.services.transact([], ({db}) =>
        db.updateTable('deliveries').set({claimedAt: '2030-03-01T00:00:00.000Z'}).execute(),
    );
    await exchange();
    assert.deepEqual(await states(), ['sent', 'send_unconfirmed']);
});

test('should forget old deliveries and digests, and still double and misplace no reply', async (t) => {
    const {backend, director, parent, phone, mail, exchange, replies, pass, rowsOf} = await setUp(t);
    const sibling = await addParent(director, {studentName: '한유나'});
    for (const contact of [parent, sibling]) await writeTo(director, contact, 'email');
    for (const text of ['1', '2']) phone.receive(parent.phone, text);
    const old = [`From: ${parent.email}\r\n\r\n3`, backend.services.clock()];
    mail.deliver(...old);
    await exchange();

    pass(60 * DAY);
    assert.deepEqual(await replies(sibling), ['1', '2', '3']);
    pass(60 * DAY);
    await backend.jobs.runNow('old deliveries');
    await exchange();
    phone.receive(parent.phone, '4');
    await mail.receive({from: parent.email, text: '5', inReplyTo: mail.sent[0].messageId});
    await exchange();
    // Someone moves it back from the archive.
    mail.deliver(...old);
    await exchange();

    assert.deepEqual([await replies(sibling), await replies()], [['1', '2', '3', '4'], ['5']]);
    assert.deepEqual([(await rowsOf('deliveries')).length, (await rowsOf('inbox_seen')).length], [0, 2]);
});
