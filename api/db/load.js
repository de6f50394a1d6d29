import {sql} from 'kysely';
import {applyMigrations, knownMigrations} from './migrate.js';
import {insertRows} from './queries.js';
import {listTables} from './tables.js';

const ROWS_PER_BATCH = 1000;

/** Rows come in no useful order, so each of these runs `fill` unchecked and checks every reference afterwards. */
const CHECKING_AFTER = {
    async sqlite(db, fill) {
        await fill();
        const {rows} = await sql`select "table" from pragma_foreign_key_check limit 1`.execute(db);
        if (rows.length) throw new Error(`A row of ${rows[0].table} refers to a row that is missing.`);
    },
    async postgres(db, fill) {
        const {rows: keys} =
            await sql`select t.relname as "table", k.conname as name, pg_get_constraintdef(k.oid) as rule
            from pg_constraint k join pg_class t on t.oid = k.conrelid
            join pg_namespace n on n.oid = t.relnamespace and n.nspname = current_schema()
            where k.contype = 'f'`.execute(db);
        for (const {table, name} of keys) await db.schema.alterTable(table).dropConstraint(name).execute();
        await fill();
        for (const {table, name, rule} of keys)
            await sql`alter table ${sql.table(table)} add constraint ${sql.id(name)} ${sql.raw(rule)}`.execute(db);
    },
};

const replaceRows = async (db, table, rows) => {
    await db.deleteFrom(table).execute();
    const batch = [];
    for await (const row of rows) if (batch.push(row) === ROWS_PER_BATCH) await insertRows(db, table, batch.splice(0));
    await insertRows(db, table, batch);
};

export const refuseUnlessEmpty = async (db, kind) => {
    if ((await listTables(db, kind)).length)
        throw new Error('This database has tables already, and restoring overwrites nothing. Name an empty one.');
};

/**
 * Fills an empty database in one transaction: the schema as it was at `migrations`, each table's
 * `rowsOf(table)`, and then the later migrations. Nothing else may be using an embedded `database`.
 */
export const loadDatabase = (database, {migrations, rowsOf}) => {
    const {kind} = database;
    database.handle?.pragma('foreign_keys = OFF');
    return database.write(['migrations'], async (db) => {
        await refuseUnlessEmpty(db, kind);
        await applyMigrations(db, kind, migrations);
        await CHECKING_AFTER[kind](db, async () => {
            for (const {name} of await listTables(db, kind))
                if (name !== 'migrations') await replaceRows(db, name, rowsOf(name));
        });
        await applyMigrations(db, kind, await knownMigrations());
    });
};
