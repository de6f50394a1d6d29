/** Picked files, kept in IndexedDB until their report is sent. */
import {del, get, set} from 'idb-keyval';
import {Failure} from './failure';

const blobOf = async (id) => {
    const content = await get(id);
    if (!content) throw new Failure('file_lost');
    return new Blob([content]);
};

/** Gives the size of what it kept. */
export const keep = async (id, uri) => {
    // A browser that runs short of space clears sites that did not ask. It can be asked on HTTPS and on localhost.
    navigator.storage?.persist();
    // Bytes, because a picked file's blob dies when the original is moved, and Safari's private tabs store no blobs.
    const bytes = await (await fetch(uri)).arrayBuffer();
    URL.revokeObjectURL(uri);
    await set(id, bytes);
    return bytes.byteLength;
};

/** Its user releases it. */
export const uriOf = async (id) => URL.createObjectURL(await blobOf(id));

export const formWith = async ({id}) => {
    const form = new FormData();
    form.append('file', await blobOf(id), id);
    return form;
};

export const discard = (id) => del(id);
