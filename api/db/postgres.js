import {Socket} from 'node:net';
import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';

const {INT8, NUMERIC} = pg.types.builtins;
const types = {
    getTypeParser: (oid, format) => (oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format)),
};

// A machine that vanishes in the middle of a write must not keep its academy's lock.
const ABANDONED_TRANSACTION_MS = 60_000;

/**
 * PostgreSQL. A write first takes the locks that it names, in a fixed order, so the writes of one
 * academy run one after another, as they do in SQLite.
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
    const pool = new pg.Pool({...config, stream: newSocket});
    // A broken connection also fails its query; an unheard `error` event would end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    pool.on('error', ({code}) => log.warn({code}, 'An idle database connection was lost'));
    const read = new Kysely({dialect: new PostgresDialect({pool})});

    const write = (locks, work) =>
        read.transaction().execute(async (trx) => {
            await sql`select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest(${[...new Set(locks)].sort()}::text[]) as name`.execute(
                trx,
            );
            return work(trx);
        });

    return {
        kind: 'postgres',
        pool,
        read,
        write,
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
