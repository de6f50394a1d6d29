import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {DAY, HOUR} from '../../domain/time.js';
import {seoul, seoulIso, signUpDirector, START} from '../../testing/academy.js';
import {backendFor, createStorage, recordLog, startBackend} from '../../testing/backend.js';
import {at} from '../../testing/deployment.js';
import {storedSamples} from '../../testing/storedSamples.js';
import {JOBS} from '../features/index.js';
import {watchClock} from '../gateways/clockWatch.js';

const AHEAD = '2030-03-01 08:00';
const KEY = {'idempotency-key': 'once'};

const runPurges = async ({jobs}) => {
    for (const {name} of JOBS.filter((job) => job.everyMs >= HOUR)) await jobs.runNow(name);
};

/** Gives `bootAt(time)`, which stops the last backend on this storage and starts the next. */
const rebootable = (t, storage, services) => {
    let backend;
    t.after(() => backend.close().then(storage.remove));
    return async (time) => {
        await backend?.close();
        backend = await startBackend({storage, time, services});
        await runPurges(backend);
        return backend;
    };
};

/** A token, a key and a waiting upload, and a check that all three are still there. */
const leaveWork = async ({url}) => {
    const director = await signUpDirector(url);
    const upload = await director.upload('notes.txt', 'Waiting', KEY);
    return async (backend) => {
        assert.deepEqual(await at(backend, director).upload('notes.txt', 'Waiting', KEY), upload);
        assert.equal(String(await at(backend, director).get(upload.blobUrl)), 'Waiting');
    };
};

const jumpsIn = (entries) => entries.filter(({msg}) => /clock jumped/.test(msg)).map(({from, to}) => [from, to]);

test('should purge nothing by a clock that boots three years ahead and ticks on for days', async (t) => {
    const {log, entries} = recordLog();
    const bootAt = rebootable(t, await createStorage(), {log});
    const assertKept = await leaveWork(await bootAt(START));

    const wrong = await bootAt(AHEAD);
    for (let days = 1; days <= 6; days += 1) {
        wrong.setTime(seoul(AHEAD) + days * DAY);
        await runPurges(wrong);
    }
    await assertKept(await bootAt('2027-03-07 09:00'));
    assert.deepEqual(jumpsIn(entries), [
        [seoulIso(START), seoulIso(AHEAD)],
        [seoulIso('2030-03-07 08:00'), seoulIso('2027-03-07 09:00')],
    ]);
});

test('should log each jump of a running clock once, and purge nothing by it', async (t) => {
    const {log, entries} = recordLog();
    const backend = await backendFor(t, {services: {log}});
    const assertKept = await leaveWork(backend);
    for (const time of [AHEAD, AHEAD, START]) {
        backend.jumpClock(time);
        await runPurges(backend);
        await backend.jobs.runNow('clock');
    }
    backend.setTime('2027-03-02 08:00');
    await backend.jobs.runNow('clock');

    await assertKept(backend);
    assert.deepEqual(jumpsIn(entries), [
        [seoulIso(START), seoulIso(AHEAD)],
        [seoulIso(AHEAD), seoulIso(START)],
    ]);
});

test('should doubt a clock that is wrong at the upgrade from 0.1.0', async (t) => {
    const {unpack} = storedSamples().find(({version}) => version === '0.1.0');
    const {services} = await rebootable(t, unpack())(AHEAD);
    assert.equal(new Date(await services.clockWatch.trustedTime()).getUTCFullYear(), 2027);
});

test('should count a long stop after a week of running, also over restarts', async (t) => {
    const bootAt = rebootable(t, await createStorage());
    await leaveWork(await bootAt(START));
    const uploadsAfterFourDays = async (time) => {
        const backend = await bootAt(time);
        backend.setTime(seoul(time) + 4 * DAY);
        await runPurges(backend);
        await runPurges(backend);
        return (await backend.services.database.read.selectFrom('attachments').select('id').execute()).length;
    };
    assert.equal(await uploadsAfterFourDays('2027-06-01 08:00'), 1);
    assert.equal(await uploadsAfterFourDays('2027-06-06 08:00'), 0);
});

test('should never trust a time later than the true one, whatever the clock does for under a week', async (t) => {
    const {database, log} = (await backendFor(t)).services;
    const step = fc.record({
        hours: fc.integer({min: 1, max: 16}),
        wrongByDays: fc.oneof(fc.constant(0), fc.integer({min: -20_000, max: 20_000})),
        isRestart: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(step, {maxLength: 10}), async (steps) => {
        await database.write([], (db) => db.deleteFrom('clock_readings').execute());
        let [truth, error] = [seoul(START), 0];
        const start = (since) => watchClock({database, log, clock: () => truth + error, uptime: () => truth - since});
        let watch = start(truth);
        assert.equal(await watch.trustedTime(), truth);
        for (const {hours, wrongByDays, isRestart} of steps) {
            [truth, error] = [truth + hours * HOUR, wrongByDays * DAY];
            if (isRestart) watch = start(truth);
            assert.ok((await watch.trustedTime()) <= Math.min(truth, truth + error));
        }
    });
    await fc.assert(property, {seed: 16, numRuns: 50});
});
