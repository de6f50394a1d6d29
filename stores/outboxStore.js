/**
 * Unsent work, one stored record per item, under its membership:
 * `{id, seq, type, state, taskId, title, madeAt}` and
 * - type `check`: `subItemId, checked`
 * - type `complete`: `checked`, which is false to take Complete back
 * - type `report` or `comment`: `memo, files, expected?, error?`; a file is
 *   `{id, name, kind, sizeBytes, isLocal, uploadKey, attachment?}`
 * `state` is `waiting`, and for a report or a comment also `draft`, `upload_failed` or `refused`.
 * Version 0.1.0 stored no `madeAt`, and no `checked` with Complete.
 */
import {create} from 'zustand';
import {discard} from '@/services/localFiles';
import {load, loadAll, remove, save} from '@/services/storage';

/** `progress` is per file. `holds` has, per task, the code with which the server is putting its items off. */
const EMPTY = {owner: null, items: [], progress: {}, holds: {}};

export const useOutbox = create(() => EMPTY);

export const isQueued = (item) => item.state === 'waiting' || item.state === 'upload_failed';

export const queuedFor = (taskId, items) => items.filter((item) => item.taskId === taskId && isQueued(item));

export const findItem = (id) => useOutbox.getState().items.find((item) => item.id === id);

const prefixOf = (membershipId) => `outbox/${membershipId}/`;
const keyOf = (item) => prefixOf(useOutbox.getState().owner.membershipId) + item.id;
const inOrder = (items) => items.sort((a, b) => a.seq - b.seq);
const others = (item) => useOutbox.getState().items.filter(({id}) => id !== item.id);

let lastWrite = Promise.resolve();

const inTurn = (write) => {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => {});
    return result;
};

/** Resolves once storage has caught up with the store. */
export const whenStored = () => lastWrite;

export const loadItems = async (membershipId) => {
    const items = await inTurn(() => loadAll(prefixOf(membershipId)));
    useOutbox.setState({...EMPTY, owner: {membershipId}, items: inOrder(items)});
};

/** Takes over what another browser tab stored or removed under this key. Gives the item, if it is one of this person's. */
export const reloadItem = async (key) => {
    const {owner} = useOutbox.getState();
    const id = key.split('/').at(-1);
    if (!owner || key !== keyOf({id})) return null;
    const item = await inTurn(() => load(key));
    if (useOutbox.getState().owner !== owner) return null;
    useOutbox.setState({items: inOrder(others({id}).concat(item ?? []))});
    return item;
};

/** False once another browser tab has sent the item, also when this one slept through that. */
export const isStored = async (item) => Boolean(await load(keyOf(item)));

export const unloadItems = () => useOutbox.setState(EMPTY);

/** After every other item, even when the device's clock has gone back. */
export const nextSeq = () => Math.max(Date.now(), ...useOutbox.getState().items.map((item) => item.seq + 1));

/** Shows the item at once, and resolves when it is stored. */
export const putItem = (item) => {
    const key = keyOf(item);
    useOutbox.setState({items: inOrder([...others(item), item])});
    return inTurn(() => save(key, item));
};

/** Gives an item's place and files to another. The old record goes only once the new one is stored. */
export const replaceItem = (old, item) => {
    const [oldKey, key] = [old, item].map(keyOf);
    useOutbox.setState({items: inOrder([...others(old), item])});
    return inTurn(() => save(key, item).then(() => remove(oldKey)));
};

export const discardFiles = (files) =>
    Promise.all(files.filter((file) => file.isLocal).map((file) => discard(file.id)));

export const dropItem = async (item) => {
    const key = keyOf(item);
    useOutbox.setState({items: others(item)});
    await inTurn(() => remove(key));
    await discardFiles(item.files ?? []);
};

export const setProgress = (fileId, fraction) =>
    useOutbox.setState(({progress}) => ({progress: {...progress, [fileId]: fraction}}));

export const setHold = (taskId, code) =>
    useOutbox.setState((state) => (state.holds[taskId] === code ? state : {holds: {...state.holds, [taskId]: code}}));
