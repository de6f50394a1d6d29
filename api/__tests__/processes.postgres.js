import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import pg from 'pg';
import {
    assignTask,
    createAcademy,
    PASSWORD,
    reportTask,
    seoul,
    setRule,
    signUpDirector,
    START,
} from '../../testing/academy.js';
import {backendFor, createStorage, startBackend} from '../../testing/backend.js';
import {at, deploymentFor} from '../../testing/deployment.js';
import {eventually} from '../../testing/eventually.js';
import {clockFrom} from '../../testing/serverProcess.js';
import {listen} from '../../testing/socket.js';
import {toStaff} from '../gateways/events.js';

const twoProcesses = async (t) => {
    const {serve} = await deploymentFor(t);
    // Started together, they also race to create the schema.
    const [one, two] = await Promise.all([serve(), serve()]);
    return {one, two, ...(await createAcademy(one.url))};
};

describe('two processes', {timeout: 300_000}, () => {
    it('should show on one a report that the other took, with its file', async (t) => {
        const {two, director, instructor, colleague} = await twoProcesses(t);
        const [here, there, unconcerned] = await Promise.all(
            [director, at(two, director), at(two, colleague)].map(listen),
        );
        const task = await assignTask(director, instructor);
        const file = await instructor.upload('marks.txt', 'all marked');
        const report = await reportTask(instructor, task, {attachmentIds: [file.id]});

        assert.equal((await there.next('push')).notification.taskId, task.id);
        assert.equal((await at(two, director).get('/home')).toReview[0].report.id, report.id);
        assert.equal(String(await at(two, director).get(file.blobUrl)), 'all marked');

        await at(two, director).post(`/reports/${report.id}/review`, {result: 'accepted'});
        // Assigned, done, reported and accepted, each once.
        for (const socket of [here, there])
            await eventually(() => assert.equal(socket.messages.filter(({type}) => type === 'task:changed').length, 4));
        await unconcerned.flush();
        assert.deepEqual(
            unconcerned.messages.filter(({type}) => type === 'task:changed'),
            [],
        );
    });

    it('should count wrong passwords together', async (t) => {
        const {one, two, director} = await twoProcesses(t);
        const logIn = (server, password) =>
            at(server, {}).send('POST', '/auth/login', {email: director.user.email, password});
        const replies = await Promise.all(
            Array.from({length: 16}, (_, i) => logIn(i % 2 ? one : two, 'a wrong guess')),
        );

        assert.deepEqual(replies.map(({status}) => status).sort(), [...Array(10).fill(401), ...Array(6).fill(429)]);
        for (const server of [one, two]) assert.equal((await logIn(server, PASSWORD)).status, 429);
    });

    it('should create exactly one task when one is killed while creating it', async (t) => {
        const {env, serve} = await deploymentFor(t);
        const earlier = await serve({nodeArgs: clockFrom(seoul(START))});
        const {director, instructor} = await createAcademy(earlier.url);
        await setRule(director, instructor, {timeOfDay: '09:00'});
        await earlier.stop();

        // The alert is written after the task, so this lock stops a generator in the middle of its transaction.
        const blocker = new pg.Client(env.DATABASE_URL).on('error', () => {});
        await blocker.connect();
        await blocker.query(`select pg_advisory_lock(1);
            create function hold() returns trigger language plpgsql as 'begin perform pg_advisory_xact_lock(1); return new; end';
            create trigger hold before insert on notifications for each row execute function hold()`);
        const untilWaiting = (count) =>
            eventually(async () => {
                const waiting =
                    'select from pg_locks where not granted and database = (select oid from pg_database where datname = current_database())';
                assert.equal((await blocker.query(waiting)).rowCount, count);
            });
        const atRuleTime = {nodeArgs: clockFrom(seoul('2027-03-01 09:00'))};
        const victim = await serve(atRuleTime);
        await untilWaiting(1);
        const survivor = await serve(atRuleTime);
        await untilWaiting(2);
        await victim.stop('SIGKILL');
        await blocker.end();

        await eventually(async () => assert.ok((await at(survivor, instructor).get('/home')).today.length));
        const replacement = await serve(atRuleTime);
        assert.equal((await at(replacement, instructor).all('/tasks')).length, 1);
        assert.equal((await at(replacement, instructor).all('/notifications')).length, 1);
    });
});

// In this process, where no job runs and an event can be published by hand.
const twoBackends = async (t) => {
    const storage = await createStorage();
    const backends = [await startBackend({storage}), await startBackend({storage})];
    t.after(() => Promise.all(backends.map((backend) => backend.close())).then(storage.remove));
    return backends;
};

describe('live events between backends', {timeout: 120_000}, () => {
    it('should arrive whole and in order, far past the size of one notification', async (t) => {
        const [one, two] = await twoBackends(t);
        const director = await signUpDirector(one.url);
        const socket = await listen(at(two, director));
        const bodies = ['가'.repeat(5000), '😀'.repeat(5000), 'short', 'a'.repeat(40_000)];

        for (const body of bodies)
            one.services.bus.publish([toStaff(director.academy.id, {type: 'message:new', message: {body}})]);
        for (const body of bodies) assert.equal((await socket.next('message:new')).message.body, body);
    });

    it('should close the sockets of a removed instructor and of an ended session', async (t) => {
        const [one, two] = await twoBackends(t);
        const {director, instructor, colleague} = await createAcademy(one.url);
        const sockets = await Promise.all([instructor, colleague].map((client) => listen(at(two, client))));

        await director.delete(`/members/${instructor.membership.id}`);
        await colleague.post('/auth/logout');
        assert.deepEqual(await Promise.all(sockets.map((socket) => socket.closed)), [4403, 4401]);
    });
});

it('should store no address with its counts', async (t) => {
    const backend = await backendFor(t);
    await backend.anonymous.send('POST', '/auth/login', {email: 'someone@example.com', password: PASSWORD});
    const rows = await backend.services.database.read.selectFrom('rate_limits').selectAll().execute();
    assert.equal(rows.length, 1);
    assert.doesNotMatch(rows[0].key, /someone|127\.0/);
});
