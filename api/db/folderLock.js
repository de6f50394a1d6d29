import path from 'node:path';
import Database from 'better-sqlite3';

// Time for a server that was just killed to be gone.
const WAIT_MS = 2000;

/**
 * Claims a data folder for this process, and gives a function that frees it. The claim is SQLite's
 * lock on an empty file, which the system lifts however the process ends.
 */
export const lockFolder = (dataDir) => {
    const lock = new Database(path.join(dataDir, 'server.lock'), {timeout: WAIT_MS});
    try {
        lock.exec('pragma journal_mode = memory; begin exclusive');
    } catch (error) {
        lock.close();
        if (error.code !== 'SQLITE_BUSY') throw error;
        throw new Error(
            `Another server is already using ${dataDir}. Stop it, or set DATA_DIR to another folder. Several processes need PostgreSQL.`,
        );
    }
    return () => lock.close();
};
