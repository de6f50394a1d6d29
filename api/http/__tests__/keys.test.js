import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {sql} from 'kysely';
import {DAY, toIso} from '../../../domain/time.js';
import {assignTask} from '../../../testing/academy.js';
import {backendFor, startBackend} from '../../../testing/backend.js';
import {createClient} from '../../../testing/client.js';
import {PARENT} from '../../../testing/parents.js';
import {readTables, sceneFor} from '../../../testing/scene.js';
import {storedSamples} from '../../../testing/storedSamples.js';
import {insertRows} from '../../db/queries.js';

const keyed = (key, more) => ({'idempotency-key': key, ...more});

const SIZE = {
    sqlite: sql`select sum(pgsize) as bytes from dbstat where name like 'write_keys%'`,
    postgres: sql`select pg_total_relation_size('write_keys') as bytes`,
};

test('should spend under 500 bytes on a key, with its indexes, however long the key and the reply', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    const subItems = Array.from({length: 100}, (_, i) => ({text: `세부 항목 ${i}`}));
    const task = await assignTask(director, instructor, {subItems});
    for (const round of 'abcde') {
        const check = ({id}) =>
            instructor.patch(`/tasks/${task.id}/sub-items/${id}`, {checked: true}, keyed(id.padEnd(255, round)));
        await Promise.all(task.subItems.map(check));
    }

    const {read, kind} = backend.services.database;
    const [{bytes}] = (await SIZE[kind].execute(read)).rows;
    assert.equal((await readTables(backend)).write_keys.length, 500);
    assert.ok(bytes / 500 < 500, `${bytes / 500} bytes a key`);
});

test('should leave nothing of an erased parent, and not bring them back for a late repeat', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    const {id, phone} = await instructor.post('/parents', PARENT, keyed('add'));
    await instructor.post(`/parents/${id}/messages`, {body: '결석 안내', channel: 'sms'}, keyed('write'));
    await instructor.delete(`/parents/${id}`, undefined, keyed('erase'));

    assert.deepEqual(await instructor.post('/parents', PARENT, keyed('add')), {id});
    const stored = JSON.stringify(await readTables(backend));
    for (const text of [PARENT.name, PARENT.studentName, PARENT.email, phone, '결석 안내'])
        assert.ok(!stored.includes(text), text);
});

test('should answer a repeat with the record as it is now, and name the try that was saved', async (t) => {
    const {director} = await sceneFor(t);
    const {id} = await director.post('/postings', {title: 'Second'}, keyed('k', {'idempotency-try': '2'}));
    await director.patch(`/postings/${id}`, {pay: '20,000원'});

    const {body, headers} = await director.send(
        'POST',
        '/postings',
        {title: 'Third'},
        keyed('k', {'idempotency-try': '3'}),
    );
    assert.deepEqual([body.id, body.title, body.pay], [id, 'Second', '20,000원']);
    assert.equal(headers.get('idempotency-saved-try'), '2');
});

test('should show a repeat nothing of a task that was given away since', async (t) => {
    const {director, instructor, colleague, task} = await sceneFor(t);
    const complete = () => instructor.patch(`/tasks/${task.id}`, {status: 'done'}, keyed('k'));
    await complete();
    await director.patch(`/tasks/${task.id}`, {assigneeId: colleague.id, title: 'Private'});
    assert.deepEqual(await complete(), {id: task.id});
});

test('should stop the repeat of a key that 0.1.0 stored, and drop the reply that it held', async (t) => {
    const {time, accounts, unpack} = storedSamples().find(({version}) => version === '0.1.0');
    const storage = unpack();
    const old = new Database(path.join(storage.env.DATA_DIR, 'academy.sqlite'));
    old.pragma('synchronous = OFF');
    const posting = old.prepare('select * from postings').get();
    const membershipId = old
        .prepare('select id from memberships where userId = ?')
        .pluck()
        .get(accounts.director.user.id);
    const reply = JSON.stringify({...posting, title: 'As it once was'});
    const insert = old.prepare('insert into idempotency_keys values (?, ?, ?, ?, ?)');
    for (let i = 0; i < 1100; i += 1) insert.run(membershipId, `old-${i}`, 'POST /postings', reply, posting.updatedAt);
    old.close();

    const backend = await startBackend({time, storage});
    t.after(() => backend.close().then(storage.remove));
    const before = await readTables(backend);
    for (const key of ['old-0', 'old-999'])
        assert.deepEqual(
            await createClient(backend.url, accounts.director).post('/postings', {title: 'Again'}, keyed(key)),
            posting,
        );
    assert.deepEqual(await readTables(backend), before);
    assert.ok(!JSON.stringify(before).includes('As it once was'));
});

test('should forget every key older than 90 days, however many, and no other', async (t) => {
    const {services, jobs} = await backendFor(t);
    const keyOf = (id, days) => ({id, route: 'route', receipt: '{}', createdAt: toIso(services.clock() - days * DAY)});
    const old = Array.from({length: 1234}, (_, i) => keyOf(String(i), 91));
    const recent = keyOf('recent', 89);
    await services.transact([], ({db}) => insertRows(db, 'write_keys', [...old, recent]));

    await jobs.runNow('old keys');

    assert.deepEqual(await services.database.read.selectFrom('write_keys').selectAll().execute(), [recent]);
});
