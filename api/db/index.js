import path from 'node:path';
import {migrate} from './migrate.js';
import {openPostgres} from './postgres.js';
import {openSqlite} from './sqlite.js';

export const SQLITE_FILE = 'academy.sqlite';

/**
 * Opens and migrates the database. `read` is a Kysely instance. `write(locks, work)` runs `work`
 * in a transaction; it must await nothing but its own queries.
 */
export const openDatabase = async ({databaseUrl, dataDir, inMemory}, log) => {
    const database = databaseUrl
        ? openPostgres(databaseUrl, log)
        : openSqlite(inMemory ? ':memory:' : path.join(dataDir, SQLITE_FILE));
    try {
        await migrate(database);
    } catch (error) {
        await database.close();
        throw error;
    }
    return database;
};
