import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '../../../../domain/time.js';
import {exchangeMessages} from '../../../../testing/channels/index.js';
import {eventually} from '../../../../testing/eventually.js';
import {PARENT, writeTo} from '../../../../testing/parents.js';
import {stall} from './setUp.js';
import {setUp, statesOf} from './setUpProcesses.js';

test('should send what was queued, and read each reply once, across restarts', async (t) => {
    const {start, parent, mail, phone} = await setUp(t);
    const before = await start();
    for (const channel of ['sms', 'email']) await writeTo(before.director, parent, channel);
    await before.close();

    for (const round of ['하나', '둘']) {
        phone.receive('01012345678', round);
        await mail.receive({from: PARENT.email, text: round});
        const server = await start();
        await exchangeMessages(server);
        await server.close();
    }
    assert.deepEqual(await statesOf(await start(), parent), ['sent', 'sent', ...Array(4).fill('received')]);
    assert.deepEqual([phone.sent.length, mail.sent.length], [1, 1]);
});

test(
    'should finish a text, and call a mail unconfirmed, after a crash in the middle of sending',
    {timeout: 120_000},
    async (t) => {
        const {start, spawn, parent, mail, phone} = await setUp(t);
        mail.hooks.onMail = stall;
        phone.behaviour.onMessage = stall;
        const doomed = await spawn();
        for (const channel of ['sms', 'email']) await writeTo(doomed.director, parent, channel);
        await eventually(() => assert.ok(mail.sent.length && phone.sent.length));
        await doomed.stop('SIGKILL');
        mail.hooks.onMail = null;
        phone.behaviour.onMessage = null;

        const next = await start();
        await exchangeMessages(next);
        assert.deepEqual(await statesOf(next, parent), ['queued', 'queued']);
        next.setTime(Date.now() + 2 * MINUTE);
        await exchangeMessages(next);
        assert.deepEqual(await statesOf(next, parent), ['sent', 'send_unconfirmed']);
        assert.deepEqual([phone.sent.length, mail.sent.length], [1, 1]);
    },
);
