import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {utimes, writeFile} from 'node:fs/promises';
import {describe, it} from 'node:test';
import {DAY} from '../../../../domain/time.js';
import {createAcademy, signUpDirector} from '../../../../testing/academy.js';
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
        const {director, instructor} = await createAcademy(url);
        const contract = await director.post('/contracts', {
            membershipId: instructor.membership.id,
            startDate: '2027-03-01',
            payType: 'hourly',
            payAmount: 15_000,
            weeklyHours: 20,
            duties: 'Teach',
        });
        const {pdfUrl} = await director.post(`/contracts/${contract.id}/pdf`);
        const photo = await director.upload('sheet.jpg', await drawWorksheet());
        const scanId = await store(files, newId());
        await database.write([], async (db) => {
            await schemaTools(db, database.kind).table('scans', {id: 'text', scanId: 'text', pageId: 'int'});
            await db.insertInto('scans').values({id: 'one', scanId, pageId: 1}).execute();
        });
        const orphans = [await store(files, newId()), await store(files, `${newId()}.thumbnail`)];
        await ageAll(files);
        const young = await store(files, newId());
        await director.upload('later.txt', 'later');

        await jobs.runNow('orphan files');
        const isStored = (key) => existsSync(files.pathOf(key));
        assert.deepEqual(orphans.map(isStored), [false, false]);
        assert.deepEqual([photo.id, `${photo.id}.thumbnail`, scanId, young].map(isStored), [true, true, true, true]);
        assert.equal((await director.send('GET', pdfUrl)).status, 200);
    });

    it('should stay while they are arriving, on a machine whose clock is ahead of the disk’s', async (t) => {
        const {url, jobs, services} = await backendFor(t);
        const {files} = services;
        const director = await signUpDirector(url);
        const awaitingRow = await store(files, newId());
        const arriving = files.scratchPath();
        await writeFile(arriving, 'the first half');
        await director.upload('later.txt', 'later');

        const ahead = Date.now() + 2 * DAY;
        t.mock.method(Date, 'now', () => ahead);
        await jobs.runNow('orphan files');
        await jobs.runNow('scratch files');
        assert.deepEqual([files.pathOf(awaitingRow), arriving].map(existsSync), [true, true]);
    });

    it('should stay when the server is given a new or an outdated database by mistake', async (t) => {
        const {url, jobs, services} = await backendFor(t);
        const before = await store(services.files, newId());
        await ageAll(services.files);
        await jobs.runNow('orphan files');

        await (await signUpDirector(url)).upload('only.txt', 'only');
        const after = await store(services.files, newId());
        await ageAll(services.files);
        await jobs.runNow('orphan files');
        for (const key of [before, after]) assert.ok(existsSync(services.files.pathOf(key)));
    });
});
