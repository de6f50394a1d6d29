import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {utimes, writeFile} from 'node:fs/promises';
import {describe, it} from 'node:test';
import {DAY} from '../../../../domain/time.js';
import {signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {drawWorksheet} from '../../../../testing/pictures.js';
import {newId} from '../../../db/queries.js';
import {schemaTools} from '../../../db/schemaTools.js';

const store = async (files, key) => {
    const scratch = files.scratchPath();
    await writeFile(scratch, 'left behind');
    await files.keep(scratch, key);
    return key;
};

const ageAll = async (files) => {
    const earlier = new Date(Date.now() - 2 * DAY);
    for await (const key of files.keys()) await utimes(files.pathOf(key), earlier, earlier);
};

describe('files without a row', () => {
    it('should go after a day, while those that any table names stay', async (t) => {
        const {url, jobs, services} = await backendFor(t);
        const {files, database} = services;
        const photo = await (await signUpDirector(url)).upload('sheet.jpg', await drawWorksheet());
        const scanId = await store(files, newId());
        await database.write([], async (db) => {
            await schemaTools(db, database.kind).table('scans', {id: 'text', scanId: 'text', pageId: 'int'});
            await db.insertInto('scans').values({id: 'one', scanId, pageId: 1}).execute();
        });
        const orphans = [await store(files, newId()), await store(files, `${newId()}.thumbnail`)];
        await ageAll(files);
        const young = await store(files, newId());

        await jobs.runNow('orphan files');
        const isStored = (key) => existsSync(files.pathOf(key));
        assert.deepEqual(orphans.map(isStored), [false, false]);
        assert.deepEqual([photo.id, `${photo.id}.thumbnail`, scanId, young].map(isStored), [true, true, true, true]);
    });

    it('should stay when the server is given a new database by mistake', async (t) => {
        const {url, jobs, services} = await backendFor(t);
        const key = await store(services.files, newId());
        await ageAll(services.files);

        await jobs.runNow('orphan files');
        await signUpDirector(url);
        await jobs.runNow('orphan files');
        assert.ok(existsSync(services.files.pathOf(key)));
    });
});
