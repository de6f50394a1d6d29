/** A stand-in for expo-file-system, over a temporary folder. It has only what the app uses. */
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const root = fs.mkdtempSync(path.join(tmpdir(), 'academy-phone-'));
afterAll(() => fs.rmSync(root, {recursive: true, force: true}));

export const pathOf = (place) => (place.uri ?? place).replace('file://', '');

class Entry {
    constructor(...parts) {
        this.uri = `file://${path.join(...parts.map(pathOf))}`;
    }

    get exists() {
        return fs.existsSync(pathOf(this));
    }

    delete() {
        fs.rmSync(pathOf(this), {recursive: true});
    }
}

export class Directory extends Entry {
    create({intermediates, idempotent} = {}) {
        if (!(idempotent && this.exists)) fs.mkdirSync(pathOf(this), {recursive: Boolean(intermediates)});
    }
}

export class File extends Entry {
    static async downloadFileAsync(url, file, {headers}) {
        const response = await fetch(url, {headers});
        if (!response.ok) throw new Error(`UnableToDownload: ${response.status}`);
        fs.writeFileSync(pathOf(file), new Uint8Array(await response.arrayBuffer()));
        return file;
    }

    get size() {
        return fs.statSync(pathOf(this)).size;
    }

    async copy(target) {
        fs.copyFileSync(pathOf(this), pathOf(target), fs.constants.COPYFILE_EXCL);
    }
}

export const Paths = {document: new Directory(root, 'document'), cache: new Directory(root, 'cache')};
Object.values(Paths).forEach((folder) => folder.create());

/** Puts a file where a picker would leave it, and gives its address. */
export const plantFile = (bytes) => {
    const {uri} = new File(Paths.cache, `picked-${fs.readdirSync(pathOf(Paths.cache)).length}`);
    fs.writeFileSync(pathOf(uri), bytes);
    return uri;
};
