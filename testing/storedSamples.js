/** What released versions stored, in testing/stored/<version>. `npm run stored-sample` adds one. */
import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';

export const STORED_FOLDER = path.resolve('testing/stored');

/** Each has the `time` it was made at, `accounts`, the `replies` they got, and a `phone`. */
export const storedSamples = () =>
    readdirSync(STORED_FOLDER).map((version) => {
        const folder = path.join(STORED_FOLDER, version);
        const read = (name) => gunzipSync(readFileSync(path.join(folder, `${name}.gz`)));
        return {
            ...JSON.parse(read('sample.json')),
            version,
            backup: path.join(folder, 'backup'),
            /** A copy of its data folder, as a `storage` for `startBackend`. */
            unpack() {
                const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'academy-stored-'));
                cpSync(path.join(folder, 'files'), path.join(DATA_DIR, 'files'), {recursive: true});
                writeFileSync(path.join(DATA_DIR, 'academy.sqlite'), read('academy.sqlite'));
                return {env: {DATA_DIR}, remove: () => rmSync(DATA_DIR, {recursive: true})};
            },
        };
    });
