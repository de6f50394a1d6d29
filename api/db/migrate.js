import {readdir} from 'node:fs/promises';
import {schemaTools} from './schemaTools.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/** The names of this version's migrations, in their order. */
export const knownMigrations = async () =>
    (await readdir(FOLDER))
        .filter((file) => file.endsWith('.js'))
        .map((file) => file.slice(0, -3))
        .sort();

export const appliedMigrations = async (db) =>
    (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map((row) => row.name);

/** Throws when `what`, which has the migrations `names`, comes from a later version than this one. */
export const refuseNewer = async (what, names) => {
    const known = await knownMigrations();
    const unknown = names.find((name) => !known.includes(name));
    if (unknown) throw new Error(`${what} was written by a newer version (migration ${unknown}). Upgrade the server.`);
};

/** Runs those of the migrations `names` that the database lacks, inside the caller's transaction. */
export const applyMigrations = async (db, kind, names) => {
    await db.schema
        .createTable('migrations')
        .ifNotExists()
        .addColumn('name', 'text', (column) => column.primaryKey())
        .execute();
    const applied = await appliedMigrations(db);
    await refuseNewer('This database', applied);

    for (const name of names.filter((wanted) => !applied.includes(wanted))) {
        const {up} = await import(new URL(`${name}.js`, FOLDER));
        await up(schemaTools(db, kind), db);
        await db.insertInto('migrations').values({name}).execute();
    }
};

/**
 * Brings the database up to date, in one transaction.
 * Kysely's own migrator uses none on SQLite, where a crash would leave half a schema.
 */
export const migrate = async (database) => {
    const names = await knownMigrations();
    await database.write(['migrations'], (db) => applyMigrations(db, database.kind, names));
};
