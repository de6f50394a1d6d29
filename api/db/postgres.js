import {Socket} from 'node:net';
import {sql} from 'kysely';
import pg from 'pg';
import {DAY} from '../../domain/time.js';
import {createTurns} from '../turns.js';
import {kyselyOver} from './kysely.js';
import {sharedReads} from './sharedReads.js';

const {INT8, NUMERIC} = pg.types.builtins;
const types = {
    getTypeParser: (oid, format) => (oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format)),
};

// A machine that vanishes in the middle of a write must not keep its academy's lock.
const ABANDONED_TRANSACTION_MS = 60_000;
// A table that is known to be tiny gets plans that scan it, which outlast its growth.
const LEAST_ANALYZED_BYTES = 1024 * 1024;

// pg works through every column's description at each reply, which is slow and fills V8's old heap.
const asOneValue = (select) => `select coalesce(json_agg(result), '[]') as rows from (${select}) as result`;

/** Kysely over a client or the pool. A statement with a name is parsed and planned once for each connection. */
const kyselyOf = (client) =>
    kyselyOver('postgres', async ({sql: text, name}, values) => {
        if (name && text.startsWith('select'))
            return (await client.query({name, text: asOneValue(text)}, values)).rows[0];
        const {rows, rowCount} = await client.query({name, text}, values);
        return {rows, numAffectedRows: BigInt(rowCount ?? 0)};
    });

const takeLock = (name) => `select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(name)}, 0))`;

const transact = async (pool, locks, work) => {
    const client = await pool.connect();
    let isBroken = false;
    try {
        await client.query(['begin', ...locks.map(takeLock)].join('; '));
        const result = await work(kyselyOf(client));
        const {command} = await client.query('commit');
        if (command !== 'COMMIT') throw new Error('A failed statement undid the transaction');
        return result;
    } catch (error) {
        await client.query('rollback').catch(() => (isBroken = true));
        throw error;
    } finally {
        client.release(isBroken);
    }
};

/** Autovacuum does the same, but not for a migration's new columns, and not at once after a restore. */
const gatherStatistics = async (db, signal) => {
    const {rows} = await sql`select relname from pg_stat_user_tables
        where schemaname = current_schema() and pg_relation_size(relid) > ${LEAST_ANALYZED_BYTES}`.execute(db);
    for (const {relname} of rows)
        if (!signal?.aborted) await sql`analyze (skip_locked) ${sql.table(relname)}`.execute(db);
};

/**
 * PostgreSQL. A write first takes the locks that it names, in a fixed order, so the writes of one
 * academy run one after another, as they do in SQLite. They wait for their turn without a connection,
 * which leaves the pool to the other academies.
 */
export const openPostgres = (connectionString, log) => {
    const config = {
        connectionString,
        types,
        connectionTimeoutMillis: 5000,
        idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    };
    const sockets = new Set();
    let silenceMs = 0;
    const newSocket = () => {
        const socket = new Socket().setTimeout(silenceMs);
        sockets.add(socket);
        return socket.on('timeout', () => socket.destroy()).on('close', () => sockets.delete(socket));
    };
    const pool = new pg.Pool({...config, stream: newSocket, pipeline: true});
    // A broken connection also fails its query; an unheard `error` event would end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    pool.on('error', ({code}) => log.warn({code}, 'An idle database connection was lost'));
    const readShared = sharedReads(pool);
    // Prepared statements are the short ones. Any other has a connection to itself, and holds up nobody.
    const read = kyselyOf({
        query: (config, values) => (config.name ? readShared(config, values) : pool.query(config, values)),
    });

    const inTurn = createTurns();
    const write = (names, work) => {
        const locks = [...new Set(names)].sort();
        const whenFree = ([lock, ...others]) =>
            lock ? inTurn(lock, () => whenFree(others)) : transact(pool, locks, work);
        return whenFree(locks);
    };

    return {
        kind: 'postgres',
        pool,
        read,
        write,
        statisticsEveryMs: DAY,
        gatherStatistics: (signal) => gatherStatistics(read, signal),
        /** A client outside the pool, not yet connected. */
        newClient: (options) => new pg.Client({...config, ...options}),
        /**
         * From now on, drops a connection that says nothing for `ms`. A cut network reports no error
         * for many minutes, and pg's own query timeout would hand the stuck connection out again.
         */
        dropSilentConnections(ms) {
            silenceMs = ms;
            sockets.forEach((socket) => socket.setTimeout(ms));
        },
        close: () => pool.end(),
    };
};
