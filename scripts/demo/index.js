import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startServer} from '../../api/server.js';
import {readSettings} from '../../api/settings.js';
import {addDays, dateOf, instantAt} from '../../domain/time.js';
import {addContracts} from './contracts.js';
import {addParents} from './parents.js';
import {addPayroll} from './payroll.js';
import {addPostings} from './postings.js';
import {addSchedule} from './schedule.js';
import {createStaff} from './staff.js';
import {addTasks} from './tasks.js';
import {addWork} from './work.js';

/** Each adds one area's sample data, and may return lines to print. `onClose` takes what stops its own servers. */
const AREAS = [addSchedule, addContracts, addWork, addPayroll, addPostings, addParents, addTasks];

/**
 * The real backend in memory, filled with sample data through its API. While that is entered,
 * `travel(daysAgo, time)` sets the backend's clock, never past the present; `clock` gives the present.
 */
export const startDemo = async ({port, clock = Date.now}) => {
    const dataDir = await mkdtemp(path.join(tmpdir(), 'academy-demo-'));
    const settings = {
        ...readSettings({PORT: port, HOST: process.env.HOST, DATA_DIR: dataDir, LOG_LEVEL: 'warn'}),
        inMemory: true,
        manualJobs: true,
    };
    let past = null;
    const server = await startServer(settings, {clock: () => past ?? clock()});

    const today = dateOf(clock());
    const travel = async (daysAgo, time) => {
        past = Math.min(Date.parse(instantAt(addDays(today, -daysAgo), time)), clock());
        await server.jobs.runNow('generator');
    };

    await travel(75, '10:00');
    const staff = await createStaff(server.url);
    const notes = [];
    const closers = [];
    const onClose = (close) => closers.push(close);
    for (const addArea of AREAS) notes.push(...((await addArea({...staff, server, today, travel, onClose})) ?? []));
    past = null;
    server.jobs.start();

    const close = async () => {
        await server.close();
        await Promise.all(closers.map((closeOne) => closeOne()));
        await rm(dataDir, {recursive: true, force: true});
    };
    return {...staff, url: server.url, server, notes, close};
};
