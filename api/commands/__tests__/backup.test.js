import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, rm, stat, truncate, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {describe, it} from 'node:test';
import {gzipSync} from 'node:zlib';
import {assignTask, createAcademy, reportTask, signUpDirector} from '../../../testing/academy.js';
import {startBackend} from '../../../testing/backend.js';
import {contentsOf, expectSuccess, fillWithSample, inDatabase, newPathFor} from '../../../testing/backups.js';
import {at, deploymentFor} from '../../../testing/deployment.js';
import {runCli, withFileLimit} from '../../../testing/serverProcess.js';
import {SQLITE_FILE} from '../../db/index.js';
import {appliedMigrations, applyMigrations, knownMigrations} from '../../db/migrate.js';
import {openSqlite} from '../../db/sqlite.js';
import {openFiles} from '../../gateways/files.js';
import {checksumOf, fileIn, tableIn} from '../backupFolder.js';

const backUpSample = async (t) => {
    const source = await deploymentFor(t);
    const staff = await fillWithSample(source.env);
    const folder = await newPathFor(t);
    await expectSuccess(['backup', folder], source.env);
    return {source, folder, ...staff};
};

const expectRefusal = async (args, env, message) => {
    const {code, stderr} = await runCli(args, env);
    assert.match(stderr, message);
    assert.equal(code, 1);
};

describe('backup and restore', () => {
    it('should bring back every row and file, and serve them to the same sessions', async (t) => {
        const {source, folder, director} = await backUpSample(t);
        assert.equal((await stat(folder)).mode & 0o077, 0);
        const target = await deploymentFor(t);
        await expectSuccess(['restore', folder], target.env);

        assert.deepEqual(await contentsOf(target.env), await contentsOf(source.env));
        const restored = at(await target.serve(), director);
        const [{report}] = (await restored.get('/home')).toReview;
        assert.equal(String(await restored.get(report.attachments[1].blobUrl)), '100');
    });

    it('should catch one moment of a server that is being written to', async (t) => {
        const source = await deploymentFor(t);
        const {director, instructor} = await createAcademy((await source.serve()).url);
        const reportOne = async () => {
            const task = await assignTask(director, instructor);
            const file = await instructor.upload('id.txt', task.id);
            return reportTask(instructor, task, {attachmentIds: [file.id]});
        };
        const before = await reportOne();
        let isBackedUp = false;
        const writers = Array.from({length: 3}, async () => {
            while (!isBackedUp) await reportOne();
        });
        const folder = await newPathFor(t);
        await Promise.all([
            expectSuccess(['backup', folder], source.env).finally(() => (isBackedUp = true)),
            ...writers,
        ]);

        const target = await deploymentFor(t);
        await expectSuccess(['restore', folder], target.env);
        const contents = await contentsOf(target.env);
        const column = (table, name, isWanted = () => true) =>
            contents[table]
                .map((row) => JSON.parse(row))
                .filter(isWanted)
                .map((row) => row[name])
                .sort();
        const reported = column('reports', 'taskId');
        assert.ok(reported.includes(before.taskId));
        assert.deepEqual(
            column('tasks', 'id', (task) => task.status === 'submitted'),
            reported,
        );
        assert.deepEqual(
            column('attachments', 'taskId', (file) => file.taskId),
            reported,
        );
        for (const id of column('attachments', 'id')) assert.ok(contents[id], `The file ${id} is missing`);
    });

    it('should back up a stopped server whose disk takes nothing more', async (t) => {
        const source = {DATA_DIR: await newPathFor(t)};
        const backend = await startBackend({storage: {env: source}});
        await (await signUpDirector(backend.url)).upload('점수.txt', '100');
        await backend.close();

        // The backup's own files are smaller than the 32 KB that SQLite wants beside a database.
        const folder = await newPathFor(t);
        const {code, stderr} = await runCli(['backup', folder], source, '', withFileLimit(24));
        assert.equal(code, 0, stderr);
        const target = await deploymentFor(t);
        await expectSuccess(['restore', folder], target.env);
        assert.deepEqual(await contentsOf(target.env), await contentsOf(source));
    });

    it('should overwrite no data and no backup', async (t) => {
        const {source, folder} = await backUpSample(t);
        const before = await contentsOf(source.env);
        await expectRefusal(['restore', folder], source.env, /restoring overwrites nothing/);
        await expectRefusal(['backup', folder], source.env, /exists already/);
        assert.deepEqual(await contentsOf(source.env), before);

        const target = await deploymentFor(t);
        const files = await openFiles(target.env.DATA_DIR);
        const [key] = await readdir(path.join(folder, 'files'));
        await mkdir(path.dirname(files.pathOf(key)));
        await writeFile(files.pathOf(key), 'other content');
        await expectRefusal(['restore', folder], target.env, /restoring overwrites nothing/);

        // What an interrupted restore left is no obstacle.
        await writeFile(files.pathOf(key), await readFile(fileIn(folder, key)));
        await expectSuccess(['restore', folder], target.env);
    });

    it('should refuse a damaged backup and leave nothing behind', async (t) => {
        const {folder} = await backUpSample(t);
        const manifestFile = path.join(folder, 'manifest.json');
        const manifest = JSON.parse(await readFile(manifestFile));
        const stored = fileIn(folder, Object.keys(manifest.files)[0]);
        const users = tableIn(folder, 'users');
        const claim = (changes) => writeFile(manifestFile, JSON.stringify({...manifest, ...changes}));
        const loseUsers = async () => {
            await writeFile(users, gzipSync(''));
            await claim({tables: {...manifest.tables, users: await checksumOf(users)}});
        };
        const originals = await Promise.all(
            [manifestFile, stored, users].map(async (file) => [file, await readFile(file)]),
        );
        const env = {...(await deploymentFor(t)).env, DATA_DIR: await newPathFor(t)};

        for (const [damage, message] of [
            [() => rm(manifestFile), /not a finished backup/],
            [() => truncate(manifestFile, 100), /damaged.*manifest.json cannot be read/],
            [() => rm(stored), /damaged.*is missing/],
            [() => truncate(users, 50), /damaged.*users.jsonl.gz has changed/],
            [() => claim({files: {'../manifest.json': manifest.tables.users}}), /damaged/],
            [() => claim({tables: {...manifest.tables, tasks: undefined}}), /damaged.*lacks the table tasks/],
            [() => claim({migrations: [...manifest.migrations, '999-later']}), /newer version/],
            [loseUsers, /refers to a row that is missing|violates foreign key/],
        ]) {
            await damage();
            await expectRefusal(['restore', folder], env, message);
            assert.equal(existsSync(env.DATA_DIR), false);
            for (const [file, bytes] of originals) await writeFile(file, bytes);
        }
        await expectSuccess(['restore', folder], env);
    });

    it('should back up an earlier version without upgrading it, and upgrade it on restoring', async (t) => {
        const known = await knownMigrations();
        const earlier = {DATA_DIR: await newPathFor(t)};
        await openFiles(earlier.DATA_DIR);
        const user = {id: 'kim', email: 'kim@example.com', passwordHash: '-', displayName: '김', createdAt: '2027'};
        const database = openSqlite(path.join(earlier.DATA_DIR, SQLITE_FILE));
        await database.write([], async (db) => {
            await applyMigrations(db, 'sqlite', known.slice(0, 1));
            await db.insertInto('users').values(user).execute();
        });
        await database.close();

        const folder = await newPathFor(t);
        await expectSuccess(['backup', folder], earlier);
        assert.deepEqual(await inDatabase(earlier, ({read}) => appliedMigrations(read)), known.slice(0, 1));

        const {env} = await deploymentFor(t);
        await expectSuccess(['restore', folder], env);
        await inDatabase(env, async ({read}) => {
            assert.deepEqual(await appliedMigrations(read), known);
            assert.deepEqual(await read.selectFrom('users').select(Object.keys(user)).execute(), [user]);
        });
    });
});
