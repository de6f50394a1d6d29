import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {createPasswords} from '../api/gateways/passwords.js';
import {createLog} from '../api/log.js';
import {startServer} from '../api/server.js';
import {readSettings} from '../api/settings.js';
import {seoul, START} from './academy.js';
import {createClient} from './client.js';

export const quickPasswords = createPasswords({N: 16, r: 1, p: 1});

const administer = async (statement) => {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
};

/** An empty data folder, and with TEST_DATABASE_URL an empty PostgreSQL database, as settings. */
export const createStorage = async () => {
    const env = {DATA_DIR: await mkdtemp(path.join(tmpdir(), 'academy-'))};
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    if (process.env.TEST_DATABASE_URL) {
        await administer(`create database ${name}`);
        env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), {pathname: name}).href;
    }
    const remove = async () => {
        if (env.DATABASE_URL) await administer(`drop database ${name} with (force)`);
        await rm(env.DATA_DIR, {recursive: true, force: true});
    };
    return {env, remove};
};

/**
 * The real backend on loopback, with a clock that stands still until it is set, and jobs that run
 * only when asked. It is in memory unless it is given a `storage`, which then outlives it.
 */
export const startBackend = async ({time = START, env, storage, settings, services} = {}) => {
    const used = storage ?? (await createStorage());
    let now = seoul(time);
    let uptime = 0;
    const server = await startServer(
        {
            ...readSettings({PORT: '0', LOG_LEVEL: 'error', ...used.env, ...env}),
            inMemory: !storage,
            sharesFolder: true,
            manualJobs: true,
            // A test may skip months without anyone signing in again.
            tokenIdleMs: Infinity,
            ...settings,
        },
        {clock: () => now, uptime: () => uptime, passwords: quickPasswords, ...services},
    );
    const jumpClock = (next) => (now = typeof next === 'string' ? seoul(next) : next);
    const setTime = (next) => {
        const before = now;
        uptime += Math.max(0, jumpClock(next) - before);
        return now;
    };
    return {
        ...server,
        anonymous: createClient(server.url),
        /** Lets the time pass until then. */
        setTime,
        /** Sets the clock while no time passes, as a wrong one is set. */
        jumpClock,
        /** Moves the clock and lets the generator run. */
        async advance(next) {
            setTime(next);
            await server.jobs.runNow('generator');
        },
        async close() {
            await server.close();
            if (!storage) await used.remove();
        },
    };
};

/** `startBackend` for one node:test test, closed when that ends. */
export const backendFor = async (t, options) => {
    const backend = await startBackend(options);
    t.after(backend.close);
    return backend;
};

/** A `log` to give a backend, and the entries that it has written, from `level` up. */
export const recordLog = (level = 'warn') => {
    const entries = [];
    return {entries, log: createLog(level, {write: (line) => entries.push(JSON.parse(line))})};
};
