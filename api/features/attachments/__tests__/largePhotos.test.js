import assert from 'node:assert/strict';
import {readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {signUpDirector} from '../../../../testing/academy.js';
import {backendFor, recordLog} from '../../../../testing/backend.js';
import {fileForm} from '../../../../testing/client.js';
import {deploymentFor} from '../../../../testing/deployment.js';
import {eventually} from '../../../../testing/eventually.js';
import {drawWorksheet} from '../../../../testing/pictures.js';

const LARGE = await readFile(new URL('./fixtures/large.heic', import.meta.url));

test('should store a small photo while large ones wait, and keep nothing of those once they are given up', async (t) => {
    const {log, entries} = recordLog('info');
    const {url, services} = await backendFor(t, {services: {log}});
    const director = await signUpDirector(url);
    const small = await drawWorksheet();
    await director.upload('first.jpg', small);
    const {scratchDir} = services.files;
    const waitingSizes = async () =>
        Promise.all((await readdir(scratchDir)).map(async (name) => (await stat(path.join(scratchDir, name))).size));

    const givenUp = new AbortController();
    const request = {method: 'POST', headers: {authorization: `Bearer ${director.token}`}, signal: givenUp.signal};
    const large = Promise.allSettled(
        Array.from({length: 10}, () => fetch(`${url}/attachments`, {...request, body: fileForm('large.heic', LARGE)})),
    );
    await eventually(async () => assert.ok((await waitingSizes()).filter((size) => size === LARGE.length).length > 7));
    await director.upload('small.jpg', small);
    givenUp.abort();
    await large;

    await eventually(async () => assert.deepEqual(await waitingSizes(), []));
    const stored = await services.database.read.selectFrom('attachments').select('name').execute();
    assert.ok(stored.filter(({name}) => name === 'large.jpg').length < 5);
    assert.ok(entries.filter(({code}) => code === 'abandoned').length > 5);
});

// Only Linux holds mapped memory to this limit.
if (process.platform === 'linux') {
    test('should say and log that memory is short, rather than call a good photo damaged', async (t) => {
        const {serve} = await deploymentFor(t);
        const server = await serve({launcher: ['sh', '-c', 'ulimit -d 450000 && exec "$@"', 'sh']});
        const director = await signUpDirector(server.url);

        const form = fileForm('large.heic', LARGE);
        assert.equal(await director.refusal('POST', '/attachments', form), '503 short_of_memory');
        await eventually(() => assert.match(server.output.join(), /"reason".*The server is short of memory/));
        assert.equal((await director.upload('small.jpg', await drawWorksheet())).kind, 'image');
    });
}
