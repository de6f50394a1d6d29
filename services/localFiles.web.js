/** Picked files, kept in IndexedDB until their report is sent. */
import {del, get, set} from 'idb-keyval';
import {Failure} from './failure';

const objectUrls = new Map();

const blobAt = async (uri) => (await fetch(uri)).blob();

const blobOf = async (id) => (await get(id)) ?? Promise.reject(new Failure('file_lost'));

export const sizeOf = async (uri) => (await blobAt(uri)).size;

export const keep = async (id, uri) => {
    // A browser that runs short of space clears sites that did not ask. It can be asked on HTTPS and on localhost.
    navigator.storage?.persist();
    // The bytes are copied, because a picked file's own blob dies when the original is moved.
    await set(id, new Blob([await (await blobAt(uri)).arrayBuffer()]));
};

export const uriOf = async (id) => {
    if (!objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(await blobOf(id)));
    return objectUrls.get(id);
};

export const formWith = async ({id}) => {
    const form = new FormData();
    form.append('file', await blobOf(id), id);
    return form;
};

export const discard = (id) => {
    URL.revokeObjectURL(objectUrls.get(id));
    objectUrls.delete(id);
    return del(id);
};
