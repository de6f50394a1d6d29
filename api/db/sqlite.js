import Database from 'better-sqlite3';
import {MINUTE} from '../../domain/time.js';
import {createTurns} from '../turns.js';
import {kyselyOver} from './kysely.js';
import {gatherStatistics} from './sqliteStatistics.js';

const CACHED_STATEMENTS = 500;
// Reads wait for a commit's writes.
const WRITES_PER_COMMIT = 40;
// 16 MB of log. A page that is written many times in between goes to the main file only once.
const PAGES_PER_CHECKPOINT = 4000;

/** The driver's own row objects are hash tables, several times slower to make and to read than copies of one blank. */
const runnerOf = (statement) => {
    if (!statement.reader)
        return (parameters) => ({rows: [], numAffectedRows: BigInt(statement.run(parameters).changes)});
    const names = statement
        .raw()
        .columns()
        .map(({name}) => name);
    const blank = Object.fromEntries(names.map((name) => [name, null]));
    const toRow = (values) => {
        const row = Object.assign({}, blank);
        for (let i = 0; i < names.length; i += 1) row[names[i]] = values[i];
        return row;
    };
    return (parameters) => ({rows: statement.all(parameters).map(toRow)});
};

const connect = (file, lockingMode) => {
    const handle = new Database(file);
    try {
        return handle.exec(`pragma locking_mode = ${lockingMode}; pragma journal_mode = WAL`);
    } catch (error) {
        handle.close();
        throw error;
    }
};

/**
 * The embedded database. The writes of one event-loop turn share a commit, each under its own
 * savepoint, and none is answered before that commit is on disk. Reads wait for an open commit.
 * `isExclusive` shuts other connections out.
 */
export const openSqlite = (file, {isExclusive = false} = {}) => {
    const handle = connect(file, isExclusive ? 'EXCLUSIVE' : 'NORMAL');
    handle.pragma('synchronous = FULL');
    handle.pragma('fullfsync = ON');
    handle.pragma('foreign_keys = ON');
    // What is erased does not linger in the file's free pages.
    handle.pragma('secure_delete = ON');
    // A savepoint copies each page that it changes, by default to a temporary file.
    handle.pragma('temp_store = MEMORY');
    handle.pragma(`wal_autocheckpoint = ${PAGES_PER_CHECKPOINT}`);

    const statements = new Map();
    const run = (sql, parameters = []) => {
        if (!statements.has(sql)) {
            if (statements.size >= CACHED_STATEMENTS) statements.delete(statements.keys().next().value);
            statements.set(sql, runnerOf(handle.prepare(sql)));
        }
        const result = statements.get(sql)(parameters);
        // `select *` may mean other columns from now on.
        if (/^\s*(alter|drop)\b/i.test(sql)) statements.clear();
        return result;
    };

    const waiting = [];
    let openCommit = null;
    const trx = kyselyOver('sqlite', ({sql}, values) => run(sql, values));
    const read = kyselyOver('sqlite', async ({sql}, values) => {
        while (openCommit) await openCommit;
        return run(sql, values);
    });

    /** Gives the job's answer, to be called after the commit. */
    const runJob = async (job) => {
        const value = await job.work(trx);
        return () => job.resolve(value);
    };

    const runUnderSavepoint = async (job) => {
        run('savepoint job');
        try {
            const answer = await runJob(job);
            run('release job');
            return answer;
        } catch (error) {
            // SQLite ends the whole transaction on a full disk or an I/O error.
            if (!handle.inTransaction) throw error;
            run('rollback to job');
            run('release job');
            return () => job.reject(error);
        }
    };

    const commit = async (jobs) => {
        try {
            run('begin immediate');
            const answers = [];
            // A job on its own has no neighbour to spare, and a savepoint slows a long one.
            for (const job of jobs) answers.push(await (jobs.length === 1 ? runJob : runUnderSavepoint)(job));
            run('commit');
            answers.forEach((answer) => answer());
        } catch (error) {
            if (handle.inTransaction) run('rollback');
            jobs.forEach((job) => job.reject(error));
        }
    };

    const inTurn = createTurns();
    const betweenWrites = (work) => inTurn(file, work);

    const commitWaiting = () =>
        betweenWrites(async () => {
            openCommit = commit(waiting.splice(0, WRITES_PER_COMMIT));
            await openCommit;
            openCommit = null;
            if (waiting.length) setImmediate(commitWaiting);
        });

    const write = (_locks, work) =>
        new Promise((resolve, reject) => {
            if (waiting.push({work, resolve, reject}) === 1 && !openCommit) setImmediate(commitWaiting);
        });

    return {
        kind: 'sqlite',
        handle,
        read,
        write,
        statisticsEveryMs: MINUTE,
        gatherStatistics: (signal) => gatherStatistics({handle, write, betweenWrites}, signal),
        async close() {
            while (openCommit || waiting.length) await new Promise(setImmediate);
            handle.close();
        },
    };
};
