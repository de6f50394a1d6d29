// Installs the last commit outside the checkout, in both ways, and uses what was installed.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {describe, it} from 'node:test';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {createAcademy, reportTask, seoul, setRule, START} from '../testing/academy.js';
import {eventually} from '../testing/eventually.js';
import {drawWorksheet} from '../testing/pictures.js';
import {clockFrom, spawnServer} from '../testing/serverProcess.js';
import {ROOT} from './lib/run.js';

const run = async (cwd, command, ...args) =>
    (await promisify(execFile)(command, args, {cwd, maxBuffer: Infinity})).stdout.trim();
const npm = (cwd, ...args) => run(cwd, process.execPath, process.env.npm_execpath, ...args);

/** Each turns a fresh clone into what `npm install` is given. */
const WAYS = {
    'npm pack': async (clone) => path.join(clone, (await npm(clone, 'pack')).split('\n').pop()),
    'a git URL': (clone) => `git+${pathToFileURL(clone)}`,
};

const expectWebApp = async (url) => {
    assert.match(await (await fetch(url)).text(), /<script src="\/app\//);
    const worker = await (await fetch(`${url}/app/service-worker.js`)).text();
    for (const file of JSON.parse(/const FILES = (.*);/.exec(worker)[1]))
        assert.equal((await fetch(url + file, {method: 'HEAD'})).status, 200, file);
};

const expectMainJob = async (url) => {
    const {director, instructor} = await createAcademy(url);
    await setRule(director, instructor, {timeOfDay: '07:00', startToday: true});
    const task = await eventually(async () => (await instructor.get('/home')).today[0] ?? assert.fail('No to-do'));
    const photo = await instructor.upload('sheet.jpg', await drawWorksheet());
    const report = await reportTask(instructor, task, {attachmentIds: [photo.id]});
    assert.equal((await director.send('GET', photo.thumbnailUrl)).status, 200);
    await director.post(`/reports/${report.id}/review`, {result: 'accepted'});
    assert.equal((await instructor.get(`/tasks/${task.id}`)).status, 'accepted');
};

describe('the installed package', {concurrency: true}, () => {
    for (const [way, packageOf] of Object.entries(WAYS)) {
        it(`should serve the app and run the main job when it comes from ${way}`, async (t) => {
            const home = await mkdtemp(path.join(tmpdir(), 'academy-install-'));
            t.after(() => rm(home, {recursive: true, force: true}));
            await run(home, 'git', 'clone', '--quiet', ROOT, 'clone');
            await writeFile(path.join(home, 'package.json'), '{}');
            const source = await packageOf(path.join(home, 'clone'));
            await npm(home, 'install', '--no-audit', '--no-fund', source);
            await rm(path.join(home, 'clone'), {recursive: true});

            const shipped = await readdir(path.join(home, 'node_modules/academy-staff'), {recursive: true});
            assert.deepEqual(
                shipped.filter((file) => file.includes('__tests__')),
                [],
            );
            const server = await spawnServer(
                {DATA_DIR: path.join(home, 'data')},
                {cli: path.join(home, 'node_modules/.bin/academy-staff'), nodeArgs: clockFrom(seoul(START))},
            );
            try {
                await expectWebApp(server.url);
                await expectMainJob(server.url);
            } finally {
                await server.stop();
            }
        });
    }
});
