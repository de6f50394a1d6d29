import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {startBackend} from '../../../../testing/backend.js';
import {createClient} from '../../../../testing/client.js';
import {storedSamples} from '../../../../testing/storedSamples.js';
import {SQLITE_FILE} from '../../../db/index.js';

/** Opens 0.1.0's sample, after the SQL `statements` have run on it, and gives its director. */
const upgrade = async (t, statements) => {
    const sample = storedSamples().find(({version}) => version === '0.1.0');
    const storage = sample.unpack();
    new Database(path.join(storage.env.DATA_DIR, SQLITE_FILE)).exec(statements).close();
    const backend = await startBackend({storage});
    t.after(() => backend.close().then(storage.remove));
    await backend.advance(sample.time);
    return createClient(backend.url, sample.accounts.director);
};

test('should group identical copies, with nobody twice in a group, and merge closures that overlap', async (t) => {
    const director = await upgrade(
        t,
        `create temp table twin as select * from rules order by id limit 1;
        update twin set id = 'twin';
        insert into rules select * from twin;
        delete from closures;
        insert into closures select column1, (select "academyId" from twin), column2, column3 from (values
            ('a', '2030-01-01', '2030-01-09'), ('b', '2030-01-02', '2030-01-03'),
            ('c', '2030-01-09', '2030-01-12'), ('d', '2030-01-20', '2030-01-20'))`,
    );
    assert.deepEqual(
        (await director.all('/rule-groups')).map(({rules}) => rules.length),
        [3, 1, 1, 1, 1],
    );
    assert.deepEqual(await director.all('/closures'), [
        {id: 'a', from: '2030-01-01', to: '2030-01-12'},
        {id: 'd', from: '2030-01-20', to: '2030-01-20'},
    ]);
});

for (const [pause, resumeOn, sizes] of [
    ['until a date', "'2027-01-01'", [3, 1, 1, 1]],
    ['without end', 'null', [1, 2, 1, 1, 1]],
])
    test(`should group a copy only if it runs again by itself: paused ${pause}`, async (t) => {
        const director = await upgrade(
            t,
            `update rules set active = 0, "resumeOn" = ${resumeOn} where id = (select min(id) from rules)`,
        );
        assert.deepEqual(
            (await director.all('/rule-groups')).map(({rules}) => rules.length),
            sizes,
        );
    });

test('should take back the early dates that a wrong clock left under 0.1.0', async (t) => {
    const director = await upgrade(
        t,
        `update tasks set "occurrenceDate" = '2030-01-01', "dueAt" = '2030-01-01T14:59:59.999Z' where id =
            (select id from tasks where version = 1 and "recurringRuleId" is not null);
        update rules set "rewoundFrom" = '2030-01-01T03:00:00.000Z'`,
    );
    assert.deepEqual(await director.all('/tasks?date=2030-01-01'), []);
});
