import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {describe, it} from 'node:test';
import {createAcademy, PASSWORD, signUpDirector} from '../../../testing/academy.js';
import {newPathFor} from '../../../testing/backups.js';
import {deploymentFor} from '../../../testing/deployment.js';
import {freePort} from '../../../testing/postgres.js';
import {runCli} from '../../../testing/serverProcess.js';
import {listen} from '../../../testing/socket.js';

const expectFailure = async (running, code, message) => {
    const result = await running;
    assert.match(result.stderr, message);
    assert.doesNotMatch(result.stderr, /\n {4}at /);
    assert.equal(result.code, code);
};

describe('the command line', () => {
    it('should explain itself', async () => {
        assert.match(
            (await runCli(['--help'])).stdout,
            /serve.*backup <folder>.*restore <folder>.*reset-password <email>/s,
        );
        assert.match((await runCli(['reset-password', '--help'])).stdout, /--password-stdin/);
        await expectFailure(runCli(['bakup']), 2, /There is no command "bakup"/);
        await expectFailure(runCli(['backup']), 2, /Usage: academy-staff backup <folder>/);
        await expectFailure(runCli(['serve', '--port=1']), 2, /Unknown option '--port'/);
    });

    it('should say why the server cannot start', async (t) => {
        const {env, serve} = await deploymentFor(t);
        const {port} = new URL((await serve()).url);
        await expectFailure(runCli(['serve'], {DATA_DIR: await newPathFor(t), PORT: port}), 1, /is in use/);
        await expectFailure(runCli(['serve'], {...env, PORT: 'http'}), 1, /^PORT: must be a number/);
        const DATABASE_URL = `postgres://me:secret@127.0.0.1:${await freePort()}/academy`;
        await expectFailure(
            runCli(['serve'], {...env, DATABASE_URL}),
            1,
            /^The database cannot be reached(?!.*secret)/,
        );
    });

    it('should create nothing where no server has been', async (t) => {
        const {env} = await deploymentFor(t);
        const mistyped = path.join(env.DATA_DIR, 'dta');
        for (const args of [
            ['backup', path.join(env.DATA_DIR, 'backup')],
            ['reset-password', 'kim@example.com'],
        ])
            await expectFailure(
                runCli(args, {...env, DATA_DIR: mistyped}),
                1,
                /no database in|holds no Academy Staff data/,
            );
        assert.equal(existsSync(mistyped), false);
        assert.deepEqual(await readdir(env.DATA_DIR), []);
    });
});

describe('reset-password', {timeout: 120_000}, () => {
    it('should print a new password and end that user’s sessions on a running server', async (t) => {
        const {env, serve} = await deploymentFor(t);
        const {director, instructor} = await createAcademy((await serve()).url);
        const {email} = instructor.user;
        const [ended, other] = await Promise.all([instructor, director].map(listen));

        const {stdout} = await runCli(['reset-password', ` ${email.toUpperCase()}`], env);
        assert.equal(await instructor.refusal('GET', '/home'), '401 signed_out');
        assert.equal(await ended.closed, 4401);
        assert.equal(
            await director.refusal('POST', '/auth/login', {email, password: PASSWORD}),
            '401 wrong_credentials',
        );
        const {user} = await director.post('/auth/login', {email, password: stdout.trim().split('\n').pop()});
        assert.equal(user.id, instructor.id);
        await director.patch('/academy', {name: 'Still here'});
        assert.equal((await other.next('changed')).topic, 'me');
    });

    it('should take a password from standard input only, by the rules of sign-up', async (t) => {
        const {env, serve} = await deploymentFor(t);
        const director = await signUpDirector((await serve()).url);
        const {email} = director.user;
        const reset = (address, input) => runCli(['reset-password', address, '--password-stdin'], env, input);

        await expectFailure(runCli(['reset-password', email, 'my-new-password'], env), 2, /Usage/);
        await expectFailure(reset(email, 'short\n'), 1, /password: .*8/);
        await expectFailure(reset('nobody@example.com', 'long enough\n'), 1, /No account has/);
        await director.get('/home');

        const password = '새 비밀번호 입니다';
        assert.equal((await reset(email, `${password.normalize('NFD')}\r\n`)).code, 0);
        assert.equal((await director.post('/auth/login', {email, password})).user.id, director.id);
    });
});
