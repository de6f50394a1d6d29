/**
 * A stand-in for expo-file-system, over a temporary folder. It has only what the app uses, and refuses what the
 * module refuses on Android: an address that java.net.URI cannot parse, and in Expo Go a file outside the app's folders.
 */
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PathUtilities} from '../../node_modules/expo-file-system/src/pathUtilities';

const root = fs.mkdtempSync(path.join(tmpdir(), 'academy-phone-'));
afterAll(() => fs.rmSync(root, {recursive: true, force: true}));

const OUTSIDE = `file://${root}/outside`;
const REFUSED_BY_JAVA = /[\s"<>[\\\]^`{|}]|%(?![\da-f]{2})/i;

export const pathOf = (place) => decodeURIComponent((place.uri ?? place).replace(/^\w+:\/\/[^/]*/, ''));

class Entry {
    constructor(...parts) {
        this.uri = PathUtilities.join(...parts);
    }

    get path() {
        if (REFUSED_BY_JAVA.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
        if (this.uri.startsWith(OUTSIDE)) throw new Error(`Missing permission: ${this.uri}`);
        return pathOf(this);
    }

    get exists() {
        return !this.uri.startsWith(OUTSIDE) && fs.existsSync(this.path);
    }

    delete() {
        fs.rmSync(this.path, {recursive: true});
    }
}

export class Directory extends Entry {
    create({intermediates, idempotent} = {}) {
        if (!(idempotent && this.exists)) fs.mkdirSync(this.path, {recursive: Boolean(intermediates)});
    }
}

/** Called with the address of each file that the system's viewer opens. It takes PDFs, pictures and sheets. */
export const systemViewer = jest.fn();

export class File extends Entry {
    static async downloadFileAsync(url, file, {headers}) {
        const response = await fetch(url, {headers});
        if (!response.ok) throw new Error(`UnableToDownload: ${response.status}`);
        fs.writeFileSync(file.path, new Uint8Array(await response.arrayBuffer()));
        return file;
    }

    get size() {
        return fs.statSync(this.path).size;
    }

    async copy(target) {
        fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
    }

    async canPreview() {
        return this.exists && /\.(pdf|jpg|png|csv|xlsx)$/.test(this.uri);
    }

    async preview() {
        if (!(await this.canPreview())) throw new Error(`No app can preview ${this.uri}`);
        systemViewer(this.uri);
    }
}

export const Paths = {
    document: new Directory(`file://${root}`, 'document'),
    cache: new Directory(`file://${root}`, 'cache'),
};
[...Object.values(Paths), OUTSIDE].forEach((folder) => fs.mkdirSync(pathOf(folder)));

const plantIn = (folder) => (bytes) => {
    const {uri} = new File(folder, `planted-${fs.readdirSync(pathOf(folder)).length}`);
    fs.writeFileSync(pathOf(uri), bytes);
    return uri;
};

/** Each writes a file and gives its address: in the app's cache, in Expo Go's own, or with another app. */
export const plantFile = plantIn(Paths.cache);
export const plantOutside = plantIn(OUTSIDE);
export const plantDocument = plantIn(OUTSIDE.replace('file://', 'content://documents'));
