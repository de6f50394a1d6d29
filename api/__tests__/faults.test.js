import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir, readFile} from 'node:fs/promises';
import {request} from 'node:http';
import {connect} from 'node:net';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import {describe, it} from 'node:test';
import {assignTask, createAcademy, seoulIso, setRule, signUpDirector, START} from '../../testing/academy.js';
import {backendFor, recordLog} from '../../testing/backend.js';
import {fileForm} from '../../testing/client.js';
import {at, deploymentFor} from '../../testing/deployment.js';
import {eventually} from '../../testing/eventually.js';
import {runCli, withFileLimit} from '../../testing/serverProcess.js';
import {listen} from '../../testing/socket.js';
import {createJobs} from '../jobs.js';

describe('a full disk', () => {
    it('should refuse writes clearly, keep reading, and carry on once there is room', async (t) => {
        const backend = await backendFor(t, {env: {DATABASE_URL: '', LOG_LEVEL: 'silent'}});
        const {director, instructor} = await createAcademy(backend.url);
        const large = '가'.repeat(5000);
        await setRule(director, instructor, {template: {title: 'Take attendance', description: large}});
        const saved = await assignTask(director, instructor);
        const {handle} = backend.services.database;
        handle.pragma(`max_page_count = ${handle.pragma('page_count', {simple: true})}`);

        const task = {title: 'Long', description: large, assigneeId: instructor.id, dueAt: seoulIso(START)};
        const key = {'idempotency-key': 'once'};
        assert.equal(await director.refusal('POST', '/tasks', task, key), '507 disk_full');
        await backend.advance('2027-03-01 09:00');
        assert.deepEqual(
            (await instructor.all('/tasks')).map(({id}) => id),
            [saved.id],
        );

        handle.pragma('max_page_count = 1000000');
        await director.post('/tasks', task, key);
        await backend.advance('2027-03-01 09:01');
        assert.deepEqual(
            (await instructor.all('/tasks')).map(({title}) => title),
            ['Take attendance', saved.title, 'Long'],
        );
    });

    it('should refuse an upload that does not fit, and keep no part of it', async (t) => {
        const {env, serve} = await deploymentFor(t);
        const server = await serve({launcher: withFileLimit(8192)});
        const director = await signUpDirector(server.url);

        const tooMuch = fileForm('large.bin', Buffer.alloc(9 * 1024 * 1024, 'x'));
        assert.equal(await director.refusal('POST', '/attachments', tooMuch), '507 disk_full');
        await eventually(async () =>
            assert.deepEqual(await readdir(path.join(env.DATA_DIR, 'files'), {recursive: true}), ['incoming']),
        );
        const {blobUrl} = await director.upload('small.txt', 'fits');
        assert.equal(String(await director.get(blobUrl)), 'fits');
    });
});

describe('a second server on one SQLite folder', () => {
    it('should be refused while the first runs, and start at once when that is killed', async (t) => {
        const deployment = await deploymentFor(t);
        const env = {...deployment.env, DATABASE_URL: '', PORT: '0'};
        const first = await deployment.serve({}, env);
        const director = await signUpDirector(first.url);

        const {code, stderr} = await runCli(['serve'], env);
        assert.match(stderr, /^Another server is already using/);
        assert.equal(code, 1);
        await director.patch('/me', {displayName: 'Still served'});

        first.stop('SIGKILL');
        const {user} = await at(await deployment.serve({}, env), director).get('/me');
        assert.equal(user.displayName, 'Still served');
    });
});

describe('a request that is given up before its body is read', () => {
    it('should leave its key to the retry', async (t) => {
        const {log, entries} = recordLog('info');
        const {url, services} = await backendFor(t, {env: {DATABASE_URL: ''}, services: {log}});
        const director = await signUpDirector(url);
        const [body, key] = [{displayName: 'Renamed'}, {'idempotency-key': 'once'}];

        // The embedded database looks no token up while a write is open.
        await services.transact([], () => {
            const headers = {...key, authorization: `Bearer ${director.token}`, 'content-type': 'application/json'};
            const first = request(`${url}/me`, {method: 'PATCH', headers}).on('error', () => {});
            first.end(JSON.stringify(body), () => first.destroy());
            return eventually(() => assert.equal(entries.at(-1).code, 'abandoned'));
        });
        assert.equal((await director.patch('/me', body, key)).displayName, 'Renamed');
    });
});

describe('SIGTERM', () => {
    it('should finish an upload that is under way, and wait for no idle connection', {timeout: 50_000}, async (t) => {
        const {env, serve} = await deploymentFor(t);
        const server = await serve();
        const director = await signUpDirector(server.url);
        const socket = await listen(director);
        const unused = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
        await once(unused, 'connect');

        const upload = request(`${server.url}/attachments`, {
            method: 'POST',
            headers: {authorization: `Bearer ${director.token}`, 'content-type': 'multipart/form-data; boundary=b'},
        });
        const answered = once(upload, 'response');
        upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="notes.txt"\r\n\r\nbefore, ');
        await eventually(async () =>
            assert.equal((await readdir(path.join(env.DATA_DIR, 'files/incoming'))).length, 1),
        );

        const exited = server.stop('SIGTERM');
        await socket.closed;
        await assert.rejects(fetch(`${server.url}/health`));
        server.stop('SIGTERM');
        upload.end('and after\r\n--b--\r\n');
        const {blobUrl} = await json((await answered)[0]);
        assert.deepEqual(await exited, [0, null]);
        assert.equal(String(await at(await serve(), director).get(blobUrl)), 'before, and after');
    });

    it('should also stop a server whose `npm start` it ends', async (t) => {
        const {serve} = await deploymentFor(t);
        const {scripts} = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
        const shell = await serve({launcher: ['sh', '-c', '"$@"; true', 'sh']}, {npm_lifecycle_script: scripts.start});
        await shell.stop('SIGTERM');
        await eventually(() => assert.rejects(fetch(`${shell.url}/health`)));
    });
});

describe('a failing job', () => {
    it('should be logged once, and run until it works again', async (t) => {
        const lines = [];
        const log = {error: (_, line) => lines.push(line), info: (_, line) => lines.push(line)};
        let runs = 0;
        const jobs = createJobs([{name: 'flaky', everyMs: 1, create: () => () => assert.ok(++runs > 5, 'Away')}], {
            log,
        });
        t.after(jobs.stop);
        jobs.start();
        await eventually(() => assert.ok(runs > 8));
        assert.deepEqual(lines, ['A background job failed', 'A background job works again']);
    });
});
