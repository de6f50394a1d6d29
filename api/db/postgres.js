import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';

const {INT8, NUMERIC} = pg.types.builtins;
const types = {
    getTypeParser: (oid, format) => (oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format)),
};

/**
 * PostgreSQL. A write first takes the locks that it names, in a fixed order, so the writes of one
 * academy run one after another, as they do in SQLite.
 */
export const openPostgres = (connectionString, log) => {
    const pool = new pg.Pool({connectionString, types, connectionTimeoutMillis: 5000});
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

    return {kind: 'postgres', pool, read, write, close: () => pool.end()};
};
