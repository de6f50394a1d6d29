import assert from 'node:assert/strict';
import {test} from 'node:test';
import {deliver, stage, unlimitedBackendFor} from '../../testing/routes/requests.js';
import {CASES} from '../../testing/routes/table.js';
import {readTables} from '../../testing/scene.js';

// Those under /auth have no token before, or none after.
const WRITES = CASES.filter(({method, path}) => method !== 'GET' && !path.startsWith('/auth/'));
const IDS_AND_COUNTS = /^{("\w+":("[\da-f-]{36}"|\d+),?)*}$/;

test('should answer the repeat of any signed-in write with the same record, change nothing, and keep no text', async (t) => {
    const backend = await unlimitedBackendFor(t);
    for (const entry of WRITES) {
        await t.test(entry.name, async () => {
            const {sender, request} = await stage(backend, entry);
            const send = () => deliver(sender, {...request, headers: {'idempotency-key': 'k1'}});
            const [first, simultaneous] = await Promise.all([send(), send()]);
            const after = await readTables(backend);
            assert.ok(first.status < 300);
            assert.deepEqual([simultaneous, await send()], [first, first]);
            assert.deepEqual(await readTables(backend), after);
            for (const row of after.write_keys) assert.match(row.split('|')[2], IDS_AND_COUNTS);
        });
    }
});
