import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {createStorage, startBackend} from '../../../testing/backend.js';
import {schemaTools} from '../schemaTools.js';

test('should teach the planner which index is the narrow one, while writes go on', async (t) => {
    const storage = await createStorage();
    const {jobs, services, close} = await startBackend({storage});
    t.after(() => close().then(storage.remove));
    const {kind, read, write} = services.database;
    await write([], async (db) => {
        const {table, index} = schemaTools(db, kind);
        await table('notes', {id: 'int', rare: 'int', usual: 'int', common: 'int'});
        await sql`with recursive n(i) as (select 1 union all select i + 1 from n where i < 30000)
            insert into notes select i, i / 2, 1, 1 from n`.execute(db);
        await index('notes', ['rare']);
        await index('notes', ['usual', 'common']);
    });

    let isGathered = false;
    const gathering = jobs.runNow('statistics').finally(() => (isGathered = true));
    for (let id = 0; !isGathered; id -= 1)
        await write([], (db) => db.insertInto('notes').values({id, rare: id, usual: 1, common: 1}).execute());
    await gathering;

    const explain = sql.raw(kind === 'sqlite' ? 'explain query plan' : 'explain');
    const {rows} = await sql`${explain} select * from notes where rare = 7 and usual = 1 and common = 1`.execute(read);
    assert.deepEqual(JSON.stringify(rows).match(/notes_\w+/g), ['notes_rare']);
});
