import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {withExistingDatabase} from '../api/db/index.js';
import {listTables} from '../api/db/tables.js';
import {openFiles} from '../api/gateways/files.js';
import {createLog} from '../api/log.js';
import {readSettings} from '../api/settings.js';
import {assignTask, createAcademy, reportTask, setRule} from './academy.js';
import {startBackend} from './backend.js';
import {drawWorksheet} from './pictures.js';
import {runCli} from './serverProcess.js';

/** A path that does not exist yet, and is removed after the test. */
export const newPathFor = async (t) => {
    const parent = await mkdtemp(path.join(tmpdir(), 'academy-backup-'));
    t.after(() => rm(parent, {recursive: true, force: true}));
    return path.join(parent, '백업 1');
};

export const expectSuccess = async (args, env) => {
    const {code, stderr} = await runCli(args, env);
    assert.equal(code, 0, stderr);
};

export const inDatabase = (env, use) => withExistingDatabase(readSettings(env), createLog('silent'), use);

/** Every row and every file, in a form that compares across databases. */
export const contentsOf = async (env) => {
    const contents = {};
    await inDatabase(env, async ({read, kind}) => {
        for (const {name} of await listTables(read, kind))
            contents[name] = (await read.selectFrom(name).selectAll().execute())
                .map((row) => JSON.stringify(row))
                .sort();
    });
    const files = await openFiles(env.DATA_DIR);
    for await (const key of files.keys()) contents[key] = await readFile(files.pathOf(key), 'base64');
    return contents;
};

/** Fills the storage with an academy, its tasks and a report with files, and gives its staff. */
export const fillWithSample = async (env) => {
    const backend = await startBackend({storage: {env}});
    try {
        const {director, instructor} = await createAcademy(backend.url);
        await setRule(director, instructor);
        // More rows than one batch holds.
        await backend.advance('2030-03-01 09:00');
        const task = await assignTask(director, instructor, {description: `"줄\n바꿈\u2028\\ '😀`.repeat(300)});
        const uploads = [
            await instructor.upload('시험지.jpg', await drawWorksheet()),
            await instructor.upload('점수.txt', '100'),
        ];
        await reportTask(instructor, task, {attachmentIds: uploads.map(({id}) => id)});
        return {director, instructor};
    } finally {
        await backend.close();
    }
};
