/** Keeps the topics that are marked `isKept` on the device, so that they open at once and without a connection. */
import {dehydrate, hydrate} from '@tanstack/react-query';
import {create} from 'zustand';
import {DAY} from '@/domain/time';
import {TOPICS} from '@/domain/topics';
import {loadIfReadable, remove, save} from '@/services/storage';
import {queryClient} from './queries';

const KEY = 'cache';
// Raise it when a kept reply changes its shape.
const VERSION = 2;
const LIFETIME_MS = 14 * DAY;
const SAVE_AFTER_MS = 300;
// Browsers allow about 5 MB and Android 2 MB a value; the queue must always find room.
const MOST = {entries: 100, characters: 500_000, confirmedCharacters: 100_000};

for (const [topic, {isKept}] of Object.entries(TOPICS))
    if (isKept) queryClient.setQueryDefaults([topic], {gcTime: LIFETIME_MS});

/** Tasks by id, as the server last returned them to a write. Screens lay them over any older copy. */
export const useConfirmed = create(() => ({}));

const fitting = (entries, room) =>
    entries.slice(0, MOST.entries).filter((entry) => {
        const size = JSON.stringify(entry).length;
        return size <= room && (room -= size) >= 0;
    });

const isYoung = ({state}) => Date.now() - state.dataUpdatedAt < LIFETIME_MS;
const isEssential = ({queryKey: [topic, part]}) => topic === 'members' || part === 'home';

/** Home and the roster go in first, and then the newest of the rest. What only failed to refresh is kept too. */
const snapshot = () =>
    dehydrate(queryClient, {
        shouldDehydrateQuery: ({queryKey: [topic], state}) =>
            TOPICS[topic]?.isKept && state.data && !state.error?.status,
        serializeData: (data) => (data.pages ? {pages: data.pages.slice(0, 1), pageParams: [null]} : data),
    })
        .queries.sort((a, b) => isEssential(b) - isEssential(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .map((query) => ({
            ...query,
            state: {...query.state, status: 'success', error: null, fetchFailureReason: null},
        }));

let membershipId = null;
let timer = null;

const write = async () => {
    timer = clearTimeout(timer);
    if (!membershipId) return;
    const cache = {version: VERSION, membershipId, confirmed: useConfirmed.getState()};
    // A cache that cannot be written must not leave an older one behind.
    await save(KEY, {...cache, queries: fitting(snapshot(), MOST.characters)}).catch(() => remove(KEY));
};

// A fetch that brings nothing new gives the same object again.
const known = new WeakSet();

queryClient.getQueryCache().subscribe(({action, query}) => {
    if (action?.type !== 'success' || !TOPICS[query.queryKey[0]]?.isKept || known.has(action.data)) return;
    known.add(Object(action.data));
    timer ??= setTimeout(write, SAVE_AFTER_MS);
});

/** Resolves once the task is stored, so that a restart without a connection shows it as it now is. */
export const confirmTask = (task) => {
    const {[task.id]: earlier, ...others} = useConfirmed.getState();
    const newest = earlier?.version > task.version ? earlier : task;
    useConfirmed.setState(
        Object.fromEntries(fitting([[task.id, newest], ...Object.entries(others)], MOST.confirmedCharacters)),
        true,
    );
    return write();
};

/** Drops every copy of a task, and fetches those on screen again. */
export const forgetTasks = () => {
    useConfirmed.setState({}, true);
    queryClient.resetQueries({queryKey: ['tasks']});
};

export const openCache = async (id) => {
    const stored = await loadIfReadable(KEY);
    membershipId = id;
    if (stored?.membershipId !== id || stored.version !== VERSION) return;
    hydrate(queryClient, {queries: stored.queries.filter(isYoung)});
    useConfirmed.setState(stored.confirmed, true);
};

export const closeCache = () => {
    membershipId = null;
    timer = clearTimeout(timer);
    useConfirmed.setState({}, true);
    queryClient.clear();
};

export const clearCache = () => remove(KEY);
