import {existsSync} from 'node:fs';
import path from 'node:path';
import {isDiskFull} from './faults.js';
import {migrate} from './migrate.js';
import {openPostgres} from './postgres.js';
import {openSqlite} from './sqlite.js';
import {listTables} from './tables.js';

export const SQLITE_FILE = 'academy.sqlite';

const connect = ({databaseUrl, dataDir, inMemory}, log, options) =>
    databaseUrl
        ? openPostgres(databaseUrl, log)
        : openSqlite(inMemory ? ':memory:' : path.join(dataDir, SQLITE_FILE), options);

/**
 * SQLite's connections share an index file, which the first one writes. Where a full disk refuses it,
 * no server is running, and a connection that shuts others out needs none.
 */
const connectEvenIfFull = (settings, log) => {
    try {
        return connect(settings, log);
    } catch (error) {
        if (!isDiskFull(error)) throw error;
        return connect(settings, log, {isExclusive: true});
    }
};

/**
 * Opens and migrates the database. `read` is a Kysely instance. `write(locks, work)` runs `work`
 * in a transaction; it must await nothing but its own queries.
 */
export const openDatabase = async (settings, log) => {
    const database = connect(settings, log);
    try {
        await migrate(database);
    } catch (error) {
        await database.close();
        throw error;
    }
    return database;
};

/** Calls `use` with a database that a server has made, which is neither created nor migrated here. */
export const withExistingDatabase = async (settings, log, use) => {
    const {databaseUrl, dataDir} = settings;
    const missing = new Error(
        databaseUrl
            ? 'The database that DATABASE_URL names holds no Academy Staff data.'
            : `There is no database in ${dataDir}. Set DATA_DIR, or DATABASE_URL, as the server has it.`,
    );
    if (!databaseUrl && !existsSync(path.join(dataDir, SQLITE_FILE))) throw missing;

    const database = connectEvenIfFull(settings, log);
    try {
        const tables = (await listTables(database.read, database.kind)).map((table) => table.name);
        if (!tables.includes('migrations') || !tables.includes('academies')) throw missing;
        return await use(database);
    } finally {
        await database.close();
    }
};
