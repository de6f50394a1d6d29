import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {Writable} from 'node:stream';
import {test} from 'node:test';
import {recordLog} from '../../../testing/backend.js';
import {newPathFor} from '../../../testing/backups.js';
import {eventually} from '../../../testing/eventually.js';
import {inSideProcess} from '../sideProcess.js';

const WORK = new URL('./sampleWork.js', import.meta.url);

const requestOf = (academyId, log) => ({caller: {academyId}, res: new Writable(), services: {log}});

test('should let academies take turns, however much one has queued', async () => {
    const run = inSideProcess(WORK);
    let order = '';
    await Promise.all([...'aaaabbc'].map((id) => run(requestOf(id), ['pid']).then(() => (order += id))));
    assert.equal(order, 'abcabaa');
});

test('should keep one process for the next call, unless it is to give its memory back', async () => {
    for (const [options, count] of [
        [{}, 1],
        [{idleMs: 0}, 2],
    ]) {
        const run = inSideProcess(WORK, options);
        const pids = new Set(await Promise.all(['a', 'b'].map((id) => run(requestOf(id), ['pid']))));
        assert.deepEqual([pids.size, pids.has(process.pid)], [count, false]);
    }
});

test('should end the work of a request that is given up, and never start a waiting one’s', async (t) => {
    const run = inSideProcess(WORK);
    const requests = [requestOf('a'), requestOf('a')];
    const pidFiles = [await newPathFor(t), await newPathFor(t)];
    const calls = requests.map((ctx, i) => assert.rejects(run(ctx, ['block', pidFiles[i]]), {code: 'abandoned'}));
    await eventually(() => assert.ok(readFileSync(pidFiles[0]).length));

    requests.forEach(({res}) => res.destroy());
    await Promise.all(calls);
    assert.throws(() => process.kill(Number(readFileSync(pidFiles[0])), 0), {code: 'ESRCH'});
    assert.equal(existsSync(pidFiles[1]), false);
    assert.ok(await run(requestOf('a'), ['pid']));
});

test('should tell a lack of memory from other failures, log it, and go on', async () => {
    const {log, entries} = recordLog();
    const run = inSideProcess(WORK);
    for (const [way, expected] of [
        ['beKilled', {status: 503, code: 'short_of_memory'}],
        ['exhaust', {status: 503, code: 'short_of_memory'}],
        ['refuse', {status: 413, message: 'A photo can be at most 120 megapixels.'}],
        ['fail', {message: 'A fault', stack: /sampleWork/}],
    ])
        await assert.rejects(run(requestOf('a', log), [way]), expected);
    assert.deepEqual(
        entries.map(({msg}) => msg),
        Array(2).fill('The server is short of memory'),
    );
    assert.ok(await run(requestOf('a'), ['pid']));
});
