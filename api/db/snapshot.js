import {sql} from 'kysely';
import {appliedMigrations} from './migrate.js';
import {listTables} from './tables.js';

const ROWS_PER_FETCH = 1000;

const onSqlite = async ({handle, read}, use) => {
    handle.exec('begin');
    try {
        return await use(read, (table) => handle.prepare(read.selectFrom(table).selectAll().compile().sql).iterate());
    } finally {
        if (handle.inTransaction) handle.exec('rollback');
    }
};

async function* fetchRows(db, table) {
    await sql`declare table_rows no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    for (;;) {
        const {rows} = await sql`fetch ${sql.lit(ROWS_PER_FETCH)} from table_rows`.execute(db);
        if (!rows.length) break;
        yield* rows;
    }
    await sql`close table_rows`.execute(db);
}

const onPostgres = ({write}, use) =>
    write([], async (db) => {
        await sql`set transaction isolation level repeatable read, read only`.execute(db);
        await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
        return use(db, (table) => fetchRows(db, table));
    });

/**
 * Calls `use({migrations, tables, rowsOf})` with the database as it is at one moment. Other
 * processes write on meanwhile. This process must not use `database` for anything else.
 */
export const withSnapshot = (database, use) =>
    (database.kind === 'postgres' ? onPostgres : onSqlite)(database, async (db, rowsOf) =>
        use({
            migrations: await appliedMigrations(db),
            tables: (await listTables(db, database.kind)).map(({name}) => name).filter((name) => name !== 'migrations'),
            rowsOf,
        }),
    );
