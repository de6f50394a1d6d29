import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {sql} from 'kysely';
import {assignTask, createAcademy} from '../../../testing/academy.js';
import {backendFor} from '../../../testing/backend.js';
import {prepared} from '../queries.js';

test('should serve other academies while 300 writes of one wait for its lock, and run those in order', async (t) => {
    const {url, services} = await backendFor(t);
    const {director, instructor} = await createAcademy(url);
    const gate = new EventEmitter();
    const opened = once(gate, 'open');
    const places = [...Array(300).keys()];
    const order = [];
    const writes = places.map((place) =>
        services.transact(['busy academy'], () => opened.then(() => order.push(place))),
    );

    try {
        const task = await assignTask(director, instructor);
        assert.equal((await instructor.get('/home')).today[0].id, task.id);
    } finally {
        gate.emit('open');
    }
    await Promise.all(writes);
    assert.deepEqual(order, places);
});

const selectShare = prepared((db, $) =>
    db.selectNoFrom([sql`720 / ${$.parts}::int`.as('share'), sql`pg_backend_pid()`.as('connection')]),
);

test('should give each of the reads that share connections its own rows, and fail only the bad one', async (t) => {
    const {read, pool} = (await backendFor(t)).services.database;
    const divisors = [1, 2, 3, 4, 5, 6, 8, 9, 10, 0, 12, 15];
    const outcomes = await Promise.allSettled(divisors.map((parts) => selectShare(read, {parts})));

    assert.deepEqual(
        outcomes.map(({value, reason}) => value?.[0].share ?? reason.message),
        divisors.map((parts) => (parts ? 720 / parts : 'division by zero')),
    );
    assert.equal(new Set(outcomes.flatMap(({value}) => value?.[0].connection ?? [])).size, 2);
    while (pool.idleCount < pool.totalCount) await once(pool, 'release');
});

test('should keep short reads off the connection of a long one', async (t) => {
    const {read, write} = (await backendFor(t)).services.database;
    const lock = sql`select pg_advisory_xact_lock(hashtext(current_schema()))`;
    let long;
    const [{share}] = await write([], async (db) => {
        await lock.execute(db);
        long = read.run(lock.compile(read), []);
        return selectShare(read, {parts: 2});
    });
    await long;
    assert.equal(share, 360);
});
