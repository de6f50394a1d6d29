import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {openSqlite} from '../sqlite.js';

const open = async (t) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'academy-'));
    const file = path.join(folder, 'test.sqlite');
    const database = openSqlite(file);
    // A missing parent is noticed only at the commit.
    database.handle.exec(
        'create table notes (id text primary key, body text, parent text references notes deferrable initially deferred)',
    );
    const outsider = new Database(file);
    t.after(async () => {
        outsider.close();
        await database.close();
        await rm(folder, {recursive: true});
    });
    return {
        database,
        /** Writes a note, and then runs `after` in the same transaction. */
        add: (note, after) =>
            database.write([], async (db) => {
                await db.insertInto('notes').values(note).execute();
                await after?.();
                return note.id;
            }),
        read: async () => (await database.read.selectFrom('notes').select('id').execute()).map((note) => note.id),
        committed: () => outsider.prepare('select id from notes order by id').pluck().all(),
    };
};

const refuse = () => Promise.reject(Object.assign(new Error(), {code: 'refused'}));
const outcomes = async (writes) => (await Promise.allSettled(writes)).map(({value, reason}) => value ?? reason.code);

test('should sync its log at each commit', async (t) => {
    const {handle} = (await open(t)).database;
    const FULL = 2;
    assert.equal(handle.pragma('journal_mode', {simple: true}), 'wal');
    assert.equal(handle.pragma('synchronous', {simple: true}), FULL);
});

test('should commit the writes of one turn together, and answer none before that', async (t) => {
    const {add, committed} = await open(t);
    let beforeCommit;
    const [atFirstAnswer] = await Promise.all([
        add({id: 'a'}).then(committed),
        add({id: 'b'}, () => (beforeCommit = committed())),
    ]);
    assert.deepEqual(beforeCommit, []);
    assert.deepEqual(atFirstAnswer, ['a', 'b']);
});

test('should read a column that was added since the same statement last ran', async (t) => {
    const {database, add} = await open(t);
    const selectAll = () => database.read.selectFrom('notes').selectAll().execute();
    await add({id: 'a'});
    await selectAll();
    await database.write([], (db) => db.schema.alterTable('notes').addColumn('title', 'text').execute());
    assert.deepEqual(await selectAll(), [{id: 'a', body: null, parent: null, title: null}]);
});

test('should undo a failing write and keep its neighbours', async (t) => {
    const {add, committed} = await open(t);
    const writes = [add({id: 'a'}), add({id: 'b'}, refuse), add({id: 'a'}), add({id: 'c'})];
    assert.deepEqual(await outcomes(writes), ['a', 'refused', 'SQLITE_CONSTRAINT_PRIMARYKEY', 'c']);
    assert.deepEqual(committed(), ['a', 'c']);
});

test('should undo a failing write that is on its own', async (t) => {
    const {add, committed} = await open(t);
    assert.deepEqual(await outcomes([add({id: 'a'}, refuse)]), ['refused']);
    await add({id: 'b'});
    assert.deepEqual(committed(), ['b']);
});

test('should never let a read see an uncommitted row', async (t) => {
    const {add, read} = await open(t);
    const reads = [];
    const readMeanwhile = () => {
        reads.push(read());
        return nextTurn();
    };
    await outcomes([add({id: 'kept'}, readMeanwhile), add({id: 'undone'}, () => readMeanwhile().then(refuse))]);
    assert.deepEqual(await Promise.all(reads), [['kept'], ['kept']]);
});

test('should fail every write of a commit that fails, and go on', async (t) => {
    const {add, read, committed} = await open(t);
    const writes = [add({id: 'a'}), add({id: 'b', parent: 'missing'}), add({id: 'c'})];
    assert.deepEqual(await outcomes(writes), Array(3).fill('SQLITE_CONSTRAINT_FOREIGNKEY'));
    assert.deepEqual(await read(), []);
    await add({id: 'd'});
    assert.deepEqual(committed(), ['d']);
});

test('should acknowledge only what it kept when the disk fills up, and recover', async (t) => {
    const {database, add, committed} = await open(t);
    const long = {id: 'b', body: 'x'.repeat(100_000)};
    database.handle.pragma('max_page_count = 10');
    const answers = await outcomes([add({id: 'a'}), add(long), add({id: 'c'})]);
    assert.equal(answers[1], 'SQLITE_FULL');
    assert.deepEqual(
        committed(),
        answers.filter((answer) => answer !== 'SQLITE_FULL'),
    );

    database.handle.pragma('max_page_count = 1000');
    assert.equal(await add(long), 'b');
});

test('should finish more writes than one commit takes before it closes', async (t) => {
    const {database, add, committed} = await open(t);
    const ids = Array.from({length: 450}, (_, i) => String(1000 + i));
    const writes = Promise.all(ids.map((id) => add({id})));
    await database.close();
    assert.deepEqual(committed(), ids);
    assert.deepEqual(await writes, ids);
});
