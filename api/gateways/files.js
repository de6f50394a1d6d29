import {mkdir, open, opendir, readdir, rename, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {v4 as randomName} from 'uuid';

export const FILES_FOLDER = 'files';

const sync = async (file, flags) => {
    const handle = await open(file, flags);
    try {
        await handle.sync();
    } finally {
        await handle.close();
    }
};

export const syncFile = (file) => sync(file, 'r+');

// Windows cannot open a folder, and commits a rename without being asked.
export const syncFolder = (folder) => (process.platform === 'win32' ? undefined : sync(folder, 'r'));

/** Stored files, by key. A file is whole and on disk before `keep` returns, so write its row afterwards. */
export const openFiles = async (dataDir) => {
    const root = path.join(dataDir, FILES_FOLDER);
    const scratchDir = path.join(root, 'incoming');
    await mkdir(scratchDir, {recursive: true, mode: 0o700});

    // A key starts with a time-ordered uuid, whose first digits change about every 50 days.
    const pathOf = (key) => path.join(root, key.slice(0, 4), key);
    const scratchPath = () => path.join(scratchDir, randomName());

    // Ages go by the disk's clock. By a machine's that runs ahead of it, an upload under way would look abandoned.
    const olderThan = async (ms, candidates) => {
        if (!candidates.length) return [];
        const probe = scratchPath();
        await writeFile(probe, '');
        const {mtimeMs: now} = await stat(probe).finally(() => rm(probe, {force: true}));
        const old = [];
        for (const file of candidates) {
            const info = await stat(file).catch(() => null);
            if (info && now - info.mtimeMs > ms) old.push(file);
        }
        return old;
    };

    /** Moves a scratch file into the store. */
    const keep = async (scratchFile, key) => {
        const folder = path.dirname(pathOf(key));
        if (await mkdir(folder, {recursive: true})) await syncFolder(root);
        await syncFile(scratchFile);
        await rename(scratchFile, pathOf(key));
        await syncFolder(folder);
    };

    return {
        root,
        scratchDir,
        pathOf,
        scratchPath,
        keep,
        async put(key, bytes) {
            const scratchFile = scratchPath();
            try {
                await writeFile(scratchFile, bytes);
                await keep(scratchFile, key);
            } finally {
                await rm(scratchFile, {force: true});
            }
        },
        remove: (key) => rm(pathOf(key), {force: true}),
        /** The key of every stored file. */
        async *keys() {
            for (const folder of await readdir(root)) {
                if (!/^[\da-f]{4}$/.test(folder)) continue;
                for await (const {name} of await opendir(path.join(root, folder)))
                    if (name.startsWith(folder)) yield name;
            }
        },
        /** Removes what interrupted uploads left behind. */
        async clearScratch(olderThanMs) {
            const scratch = (await readdir(scratchDir)).map((name) => path.join(scratchDir, name));
            for (const file of await olderThan(olderThanMs, scratch)) await rm(file, {force: true});
        },
        keysOlderThan: async (ms, keys) => (await olderThan(ms, keys.map(pathOf))).map((file) => path.basename(file)),
    };
};
