/**
 * A backup is a folder: `tables/<table>.jsonl.gz` with one row a line, `files/<key>`, and a manifest
 * with the migrations and the SHA-256 of each of those. It is the same from either database.
 */
import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';

const FORMAT = 1;
const MANIFEST = 'manifest.json';

const checksums = z.record(z.string().regex(/^\w[\w.-]*$/), z.hash('sha256'));
const manifestShape = z.object({
    format: z.literal(FORMAT),
    createdAt: z.iso.datetime(),
    migrations: z.array(z.string()).min(1),
    tables: checksums,
    files: checksums,
});

export const tableIn = (folder, name) => path.join(folder, 'tables', `${name}.jsonl.gz`);
export const fileIn = (folder, key) => path.join(folder, 'files', key);

export const checksumOf = async (file) => {
    const hash = createHash('sha256');
    for await (const chunk of createReadStream(file)) hash.update(chunk);
    return hash.digest('hex');
};

export const damaged = (reason) => new Error(`This backup is damaged or incomplete: ${reason}. Nothing was restored.`);

export const writeManifest = (folder, manifest) =>
    writeFile(path.join(folder, MANIFEST), JSON.stringify({format: FORMAT, ...manifest}, null, 1), {flush: true});

const readManifest = async (folder) => {
    const file = path.join(folder, MANIFEST);
    if (!existsSync(file)) throw new Error(`${folder} is not a finished backup: it has no ${MANIFEST}.`);
    const json = await readFile(file, 'utf8');
    try {
        return manifestShape.parse(JSON.parse(json));
    } catch {
        throw damaged(`${MANIFEST} cannot be read by this version`);
    }
};

/** Gives a backup's manifest, once everything that it lists is there and unchanged. */
export const verifyBackup = async (folder) => {
    const manifest = await readManifest(folder);
    for (const [listed, pathIn] of [
        [manifest.tables, tableIn],
        [manifest.files, fileIn],
    ]) {
        for (const [name, checksum] of Object.entries(listed)) {
            const file = pathIn(folder, name);
            if (!existsSync(file)) throw damaged(`${path.relative(folder, file)} is missing`);
            if ((await checksumOf(file)) !== checksum) throw damaged(`${path.relative(folder, file)} has changed`);
        }
    }
    return manifest;
};
