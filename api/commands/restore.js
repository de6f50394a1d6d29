import {createReadStream, existsSync} from 'node:fs';
import {copyFile, mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {SQLITE_FILE} from '../db/index.js';
import {loadDatabase, refuseUnlessEmpty} from '../db/load.js';
import {refuseNewer} from '../db/migrate.js';
import {openPostgres} from '../db/postgres.js';
import {openSqlite} from '../db/sqlite.js';
import {openFiles, syncFolder} from '../gateways/files.js';
import {createLog} from '../log.js';
import {checksumOf, damaged, fileIn, tableIn, verifyBackup} from './backupFolder.js';

const contentOf = (folder, {migrations, tables}) => ({
    migrations,
    async *rowsOf(table) {
        if (!tables[table]) throw damaged(`it lacks the table ${table}`);
        const input = pipeline(createReadStream(tableIn(folder, table)), createGunzip(), () => {}).setEncoding('utf8');
        let rest = '';
        for await (const chunk of input) {
            const lines = (rest + chunk).split('\n');
            rest = lines.pop();
            for (const line of lines) yield JSON.parse(line);
        }
    },
});

const inUse = (dataDir) =>
    new Error(`${dataDir} holds data already, and restoring overwrites nothing. Set DATA_DIR to a new folder.`);

/** Files that are there already must be the backup's own, as an interrupted restore leaves them. */
const missingKeys = async (files, checksums, dataDir) => {
    const missing = new Set(Object.keys(checksums));
    for await (const key of files.keys()) {
        if (!missing.delete(key) || (await checksumOf(files.pathOf(key))) !== checksums[key]) throw inUse(dataDir);
    }
    return missing;
};

/** Puts the files in place and then calls `load`, so that no row lacks its file. A failure takes them out again. */
const restoreFilesThen = async (dataDir, folder, manifest, load) => {
    const created = await mkdir(dataDir, {recursive: true, mode: 0o700});
    const files = await openFiles(dataDir);
    const keys = await missingKeys(files, manifest.files, dataDir);
    const scratch = files.scratchPath();
    try {
        for (const key of keys) {
            await copyFile(fileIn(folder, key), scratch);
            await files.keep(scratch, key);
        }
        await load(contentOf(folder, manifest));
    } catch (error) {
        await rm(scratch, {force: true});
        for (const key of keys) await files.remove(key);
        if (created) await rm(dataDir, {recursive: true});
        throw error;
    }
};

/** The database is built beside its place, and moved there once it is whole. */
const intoSqlite = async ({dataDir}, restoreWith) => {
    const file = path.join(dataDir, SQLITE_FILE);
    const refuseIfTaken = () => {
        if (existsSync(file) || existsSync(`${file}-wal`)) throw inUse(dataDir);
    };
    refuseIfTaken();
    await restoreWith(async (content) => {
        const unfinished = await mkdtemp(path.join(dataDir, 'unfinished-'));
        try {
            const database = openSqlite(path.join(unfinished, SQLITE_FILE));
            try {
                await loadDatabase(database, content);
                // Closing does this too, but says nothing when the disk fills.
                database.handle.pragma('wal_checkpoint(TRUNCATE)');
            } finally {
                await database.close();
            }
            refuseIfTaken();
            await rename(path.join(unfinished, SQLITE_FILE), file);
        } finally {
            await rm(unfinished, {recursive: true, force: true});
        }
    });
    await syncFolder(dataDir);
};

const intoPostgres = async ({databaseUrl}, restoreWith) => {
    const database = openPostgres(databaseUrl, createLog('silent'));
    try {
        await refuseUnlessEmpty(database.read, database.kind);
        await restoreWith((content) => loadDatabase(database, content));
    } finally {
        await database.close();
    }
};

export default {
    name: 'restore',
    operand: 'folder',
    summary: 'Fills a new DATA_DIR, or an empty database, from a backup',
    help: `Fills a new DATA_DIR from a backup, and with DATABASE_URL an empty PostgreSQL database.
It overwrites nothing. A backup from either database, and from any earlier version, fits both.
Start the server afterwards.`,
    async run(settings, given) {
        const folder = path.resolve(given);
        const manifest = await verifyBackup(folder);
        await refuseNewer('This backup', manifest.migrations);
        await (settings.databaseUrl ? intoPostgres : intoSqlite)(settings, (load) =>
            restoreFilesThen(settings.dataDir, folder, manifest, load),
        );
        console.log(
            `Restored the backup of ${manifest.createdAt} to ${settings.databaseUrl ? 'PostgreSQL and ' : ''}${settings.dataDir}`,
        );
    },
};
