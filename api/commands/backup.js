import {createWriteStream, existsSync} from 'node:fs';
import {copyFile, mkdir, mkdtemp, readdir, rename, rm, rmdir} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {toIso} from '../../domain/time.js';
import {withExistingDatabase} from '../db/index.js';
import {withSnapshot} from '../db/snapshot.js';
import {FILES_FOLDER, openFiles, syncFile, syncFolder} from '../gateways/files.js';
import {createLog} from '../log.js';
import {checksumOf, fileIn, tableIn, writeManifest} from './backupFolder.js';

const CHUNK_LENGTH = 256 * 1024;

async function* linesOf(rows) {
    let chunk = '';
    for await (const row of rows) {
        chunk += `${JSON.stringify(row)}\n`;
        if (chunk.length < CHUNK_LENGTH) continue;
        yield chunk;
        chunk = '';
    }
    yield chunk;
}

const seal = async (file) => {
    await syncFile(file);
    return checksumOf(file);
};

const copyNewFiles = async (files, folder, checksums) => {
    for await (const key of files.keys()) {
        if (checksums[key]) continue;
        try {
            await copyFile(files.pathOf(key), fileIn(folder, key));
            checksums[key] = await seal(fileIn(folder, key));
        } catch (error) {
            if (existsSync(files.pathOf(key))) throw error;
        }
    }
};

/**
 * A file is stored before its row and removed after it. So a pass just before the snapshot has the
 * files that are removed later, and a pass just after it has those that came meanwhile.
 */
const writeBackup = async (database, files, folder) => {
    const parts = [tableIn, fileIn].map((pathIn) => path.dirname(pathIn(folder, 'any')));
    for (const part of parts) await mkdir(part);
    const manifest = {tables: {}, files: {}};

    await copyNewFiles(files, folder, manifest.files);
    // The first pass can take long, so a short one follows it.
    await copyNewFiles(files, folder, manifest.files);
    await withSnapshot(database, async ({migrations, tables, rowsOf}) => {
        Object.assign(manifest, {createdAt: toIso(Date.now()), migrations});
        await copyNewFiles(files, folder, manifest.files);
        for (const table of tables) {
            await pipeline(linesOf(rowsOf(table)), createGzip(), createWriteStream(tableIn(folder, table)));
            manifest.tables[table] = await seal(tableIn(folder, table));
        }
    });
    await writeManifest(folder, manifest);
    for (const part of [...parts, folder]) await syncFolder(part);
    return manifest;
};

const isTaken = async (folder) => existsSync(folder) && (await readdir(folder).catch(() => ['a file'])).length > 0;

export default {
    name: 'backup',
    operand: 'folder',
    summary: 'Copies the database and the files into a new folder',
    help: `Copies the database and the files into a new folder, as they are at one moment.
The server may be running. The folder gets its name only once the backup is whole.`,
    async run(settings, given) {
        const target = path.resolve(given);
        if (await isTaken(target)) throw new Error(`${target} exists already. Name a new folder.`);

        await withExistingDatabase(settings, createLog('silent'), async (database) => {
            if (!existsSync(path.join(settings.dataDir, FILES_FOLDER)))
                throw new Error(`There is no files folder in ${settings.dataDir}. Set DATA_DIR as the server has it.`);

            await mkdir(path.dirname(target), {recursive: true});
            const unfinished = await mkdtemp(`${target}.unfinished-`);
            try {
                const {files} = await writeBackup(database, await openFiles(settings.dataDir), unfinished);
                if (existsSync(target)) await rmdir(target);
                await rename(unfinished, target);
                await syncFolder(path.dirname(target));
                console.log(`Backed up the database and the files (${Object.keys(files).length}) to ${target}`);
            } finally {
                await rm(unfinished, {recursive: true, force: true});
            }
        });
    },
};
