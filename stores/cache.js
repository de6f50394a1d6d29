/** Keeps the topics that are marked `isKept` on the device, a record a query, to open at once and without a connection. */
import {create} from 'zustand';
import {DAY} from '@/domain/time';
import {TOPICS} from '@/domain/topics';
import {isRefusal} from '@/services/failure';
import {loadAll, remove, removeAll, save} from '@/services/storage';
import {queryClient} from './queries';

const ROOT = 'cache';
// Raise it when a kept reply changes its shape.
const VERSION = 3;
const LIFETIME_MS = 14 * DAY;
// Browsers allow about 5 MB and Android 2 MB a value; the queue must always find room.
const MOST = {entries: 100, characters: 500_000, confirmedCharacters: 100_000};

for (const [topic, {isKept}] of Object.entries(TOPICS))
    if (isKept) queryClient.setQueryDefaults([topic], {gcTime: LIFETIME_MS});

/** Tasks by id, as the server last returned them to a write. Screens lay them over any older copy. */
export const useConfirmed = create(() => ({}));

let prefix = null;
/** What is stored, newest first: `{name, data, size, updatedAt}`, with a `queryKey` unless it is a confirmed task. */
let kept = [];

const isQuery = ({queryKey}) => Boolean(queryKey);
const isTask = ({queryKey}) => !queryKey;
const isEssential = ({queryKey: [topic, part]}) => topic === 'members' || part === 'home';
const fitting = (records, room) =>
    records.filter(({size}) => size <= room && (room -= size) >= 0).slice(0, MOST.entries);

/** Home and the roster get room first, and confirmed tasks have their own. */
const keepOnly = (records) => {
    const queries = records.filter(isQuery).sort((a, b) => isEssential(b) - isEssential(a));
    const next = [...fitting(queries, MOST.characters), ...fitting(records.filter(isTask), MOST.confirmedCharacters)];
    const names = new Set(next.map(({name}) => name));
    for (const {name} of kept) if (!names.has(name)) remove(prefix + name).catch(() => {});
    kept = next;
};

/** Without `data` the record goes. Where one cannot be written all go, since others may hold older copies of it. */
const store = async (name, data, queryKey) => {
    if (!prefix) return;
    const record = data && {name, queryKey, data, size: JSON.stringify(data).length, updatedAt: Date.now()};
    keepOnly([record, ...kept.filter((other) => other.name !== name)].filter(Boolean));
    if (kept.includes(record)) await save(prefix + name, record).catch(() => keepOnly([]));
};

const firstPageOf = (data) => (data.pages ? {pages: data.pages.slice(0, 1), pageParams: [null]} : data);

// What only failed to refresh stays, and what the server now refuses goes.
queryClient.getQueryCache().subscribe(({type, action, query: {queryKey, queryHash, state}}) => {
    if (!TOPICS[queryKey[0]]?.isKept) return;
    if (type === 'removed' || isRefusal(action?.error ?? {}) || (action && !state.data)) store(queryHash);
    else if (action?.type === 'success') store(queryHash, firstPageOf(state.data), queryKey);
});

/** Resolves once the task is stored, so that a restart without a connection shows it as it now is. */
export const confirmTask = async (task) => {
    const {[task.id]: earlier, ...others} = useConfirmed.getState();
    if (earlier?.version > task.version) return;
    const newest = [[task.id, task], ...Object.entries(others)].slice(0, MOST.entries);
    useConfirmed.setState(Object.fromEntries(newest), true);
    await store(task.id, task);
};

/** Drops every copy of a task, and fetches those on screen again. */
export const forgetTasks = () => {
    useConfirmed.setState({}, true);
    keepOnly(kept.filter(isQuery));
    queryClient.resetQueries({queryKey: ['tasks']});
};

/** Whatever another version or another person left is removed. */
export const openCache = async (membershipId) => {
    const own = `${ROOT}/${VERSION}/${membershipId}/`;
    removeAll(ROOT, {except: own}).catch(() => {});
    const stored = (await loadAll(own).catch(() => [])).sort((a, b) => b.updatedAt - a.updatedAt);
    const young = stored.filter(({updatedAt}) => Date.now() - updatedAt < LIFETIME_MS);
    for (const {queryKey, data, updatedAt} of young.filter(isQuery))
        queryClient.setQueryData(queryKey, data, {updatedAt});
    useConfirmed.setState(Object.fromEntries(young.filter(isTask).map(({name, data}) => [name, data])), true);
    [prefix, kept] = [own, stored];
    keepOnly(young);
};

export const closeCache = () => {
    [prefix, kept] = [null, []];
    useConfirmed.setState({}, true);
    queryClient.clear();
};

export const clearCache = () => removeAll(ROOT);
