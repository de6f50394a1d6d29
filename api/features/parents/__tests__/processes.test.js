import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '../../../../domain/time.js';
import {signUpDirector} from '../../../../testing/academy.js';
import {createStorage, startBackend} from '../../../../testing/backend.js';
import {exchangeMessages, startLocalChannels} from '../../../../testing/channels/index.js';
import {createClient} from '../../../../testing/client.js';
import {eventually} from '../../../../testing/eventually.js';
import {addParent, PARENT, threadOf, writeTo} from '../../../../testing/parents.js';
import {spawnServer} from '../../../../testing/serverProcess.js';
import {stall} from './setUp.js';

/** As an operator does it: start, sign up, and start again with the academy's id in the settings. */
const setUp = async (t) => {
    const storage = await createStorage();
    const stops = [];
    t.after(async () => {
        for (const stop of stops) await stop();
        await storage.remove();
    });
    const start = async (env) => {
        const backend = await startBackend({storage, env});
        backend.setTime(Date.now());
        let closing;
        const close = () => (closing ??= backend.close());
        stops.unshift(close);
        return {...backend, close};
    };

    const first = await start();
    const account = await signUpDirector(first.url);
    const parent = await addParent(account);
    await first.close();
    const local = await startLocalChannels(account.academy.id);
    stops.push(local.close);

    const withDirector = (server) => ({...server, director: createClient(server.url, account)});
    return {
        ...local,
        parent,
        start: async () => withDirector(await start(local.env)),
        async spawn() {
            const server = await spawnServer({...storage.env, ...local.env});
            stops.unshift(server.stop);
            return withDirector(server);
        },
    };
};

const statesOf = async ({director}, parent) =>
    (await threadOf(director, parent)).map(({status, failure}) => failure ?? status);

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
