import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../../../testing/eventually.js';
import {PARENT, writeTo} from '../../../../testing/parents.js';
import {setUp, statesOf} from './setUpProcesses.js';

test('should double nothing when three processes share the queue', {timeout: 120_000}, async (t) => {
    const {start, spawn, parent, mail, phone} = await setUp(t);
    const idle = await start();
    let posts = 0;
    phone.behaviour.onMessage = () => (posts += 1);
    for (let count = 0; count < 15; count += 1) {
        for (const channel of ['sms', 'email']) await writeTo(idle.director, parent, channel, `No. ${count}`);
        phone.receive('01012345678', `Text ${count}`);
        await mail.receive({from: PARENT.email, text: `Mail ${count}`});
    }
    const servers = await Promise.all([spawn(), spawn(), spawn()]);
    await eventually(async () =>
        assert.ok((await statesOf(idle, parent)).filter((state) => state !== 'queued').length >= 60),
    );
    await Promise.all(servers.map((server) => server.stop()));

    assert.deepEqual((await statesOf(idle, parent)).sort(), [...Array(30).fill('received'), ...Array(30).fill('sent')]);
    assert.deepEqual([posts, mail.sent.length], [15, 15]);
});
