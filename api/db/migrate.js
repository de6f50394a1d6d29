import {readdir} from 'node:fs/promises';
import {schemaTools} from './schemaTools.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/**
 * Runs the migrations that the database lacks, in file-name order and in one transaction.
 * Kysely's own migrator uses none on SQLite, where a crash would leave half a schema.
 */
export const migrate = async (database) => {
    const names = (await readdir(FOLDER))
        .filter((file) => file.endsWith('.js'))
        .map((file) => file.slice(0, -3))
        .sort();
    const migrations = await Promise.all(
        names.map(async (name) => ({name, ...(await import(new URL(`${name}.js`, FOLDER)))})),
    );

    await database.write(['migrations'], async (db) => {
        await db.schema
            .createTable('migrations')
            .ifNotExists()
            .addColumn('name', 'text', (column) => column.primaryKey())
            .execute();
        const applied = (await db.selectFrom('migrations').select('name').execute()).map((row) => row.name);
        const unknown = applied.find((name) => !names.includes(name));
        if (unknown)
            throw new Error(`This database was written by a newer version (migration ${unknown}). Upgrade the server.`);

        for (const {name, up} of migrations.filter((migration) => !applied.includes(migration.name))) {
            await up(schemaTools(db, database.kind), db);
            await db.insertInto('migrations').values({name}).execute();
        }
    });
};
