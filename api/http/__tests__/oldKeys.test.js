import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, toIso} from '../../../domain/time.js';
import {backendFor} from '../../../testing/backend.js';
import {insertRows} from '../../db/queries.js';

test('should forget every key older than 90 days, however many, and no other', async (t) => {
    const {services, jobs} = await backendFor(t);
    const keyOf = (membershipId, key, days) => ({
        membershipId,
        key,
        route: 'POST /reports',
        reply: 'null',
        createdAt: toIso(services.clock() - days * DAY),
    });
    const old = Array.from({length: 1234}, (_, i) => keyOf('one', String(i), 91));
    const recent = [keyOf('one', 'recent', 89), keyOf('other', '1', 89)];
    await services.transact([], ({db}) => insertRows(db, 'idempotency_keys', [...old, ...recent]));

    await jobs.runNow('old keys');

    const kept = services.database.read.selectFrom('idempotency_keys').selectAll().orderBy('membershipId');
    assert.deepEqual(await kept.execute(), recent);
});
