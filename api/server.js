import {once} from 'node:events';
import {mkdir} from 'node:fs/promises';
import {createServer} from 'node:http';
import {createApp, messageClassesOf} from './app.js';
import {lockFolder} from './db/folderLock.js';
import {openDatabase} from './db/index.js';
import {JOBS} from './features/index.js';
import {openBus} from './gateways/bus.js';
import {openChannels} from './gateways/channels.js';
import {watchClock} from './gateways/clockWatch.js';
import {openFiles} from './gateways/files.js';
import {openLimiter} from './gateways/limiter.js';
import {createPasswords} from './gateways/passwords.js';
import {openPolisher} from './gateways/polisher.js';
import {serveSockets} from './gateways/sockets.js';
import {createUploadRoom} from './gateways/uploadRoom.js';
import {drainable} from './http/drain.js';
import {createJobs} from './jobs.js';
import {createLog} from './log.js';
import {createTransact} from './transact.js';

// A slow upload may take as long as it needs, but not stand still.
const STALL_MS = 2 * 60_000;
const KEEP_ALIVE_MS = 65_000;
const DATABASE_SILENCE_MS = 30_000;
const SESSION_CHECK_MS = 5000;
const CLOCK_CHECK_MS = 1000;

/** Opens the database and the gateways. `given` replaces any of them, the clock included. */
const openServices = async (settings, given = {}) => {
    await mkdir(settings.dataDir, {recursive: true, mode: 0o700});
    // Only PostgreSQL carries live events from one process to another.
    const unlock = settings.databaseUrl || settings.sharesFolder ? null : lockFolder(settings.dataDir);
    const log = given.log ?? createLog(settings.logLevel);
    const channels = openChannels(settings);
    const polisher = openPolisher(settings);
    const files = await openFiles(settings.dataDir);
    const database = await openDatabase(settings, log);
    const silenceMs = settings.databaseSilenceMs ?? DATABASE_SILENCE_MS;
    database.dropSilentConnections?.(silenceMs);
    const bus = await openBus(database, log, {silenceMs}).catch(async (error) => {
        await database.close();
        throw error;
    });
    const limiter = openLimiter(database, settings);
    const services = {
        settings,
        log,
        database,
        channels,
        polisher,
        clock: () => Date.now(),
        uptime: () => performance.now(),
        passwords: createPasswords(),
        bus,
        files,
        limiter,
        withUploadRoom: createUploadRoom({settings, files, limiter}),
        ...given,
    };
    const close = async () => {
        await bus.close();
        await database.close();
        unlock?.();
    };
    return {...services, transact: createTransact(services), clockWatch: watchClock(services), close};
};

/** Starts the backend. With `settings.manualJobs`, background jobs run only through `jobs.runNow`. */
export const startServer = async (settings, given) => {
    const services = await openServices(settings, given);
    const app = createApp(services);
    const server = createServer(
        {...messageClassesOf(app), requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: KEEP_ALIVE_MS},
        app,
    );
    server.setTimeout(STALL_MS);
    const drain = drainable(server);
    const sockets = serveSockets({...services, server});
    const {clockWatch, database} = services;
    const upkeep = [
        {name: 'ended sessions', everyMs: SESSION_CHECK_MS, create: () => sockets.closeEnded},
        {name: 'clock', everyMs: CLOCK_CHECK_MS, create: () => clockWatch.logJump},
        {name: 'statistics', everyMs: database.statisticsEveryMs, create: () => database.gatherStatistics},
    ];
    const jobs = createJobs([...JOBS, ...upkeep], services);

    const close = async () => {
        sockets.close();
        await Promise.all([drain(), jobs.stop()]);
        await services.close();
    };

    try {
        await clockWatch.logGap();
        await once(server.listen(settings.port, settings.host), 'listening');
    } catch (error) {
        await close();
        throw error.code === 'EADDRINUSE' ? new Error(`Port ${settings.port} is in use. Set PORT to another.`) : error;
    }
    if (!settings.manualJobs) jobs.start();

    const {port} = server.address();
    const host = {'0.0.0.0': '127.0.0.1', '::': '127.0.0.1'}[settings.host] ?? settings.host;
    return {url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`, port, services, jobs, sockets, close};
};
