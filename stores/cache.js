/** Keeps tasks, schedule and roster on the device, so that they open at once and without a connection. */
import {dehydrate, hydrate} from '@tanstack/react-query';
import {load, remove, save} from '@/services/storage';
import {queryClient} from './queries';

const KEY = 'cache';
const TOPICS = ['tasks', 'rules', 'events', 'members'];
const SAVE_AFTER_MS = 300;
// Browsers allow about 5 MB and Android 2 MB a value; the queue must always find room.
const MOST_CHARACTERS = 600_000;

const firstPageOnly = (data) => (data.pages ? {pages: data.pages.slice(0, 1), pageParams: [null]} : data);

const isEssential = ({queryKey: [topic, part]}) => topic === 'members' || part === 'home';

/** Home and the roster go in first, and then the newest of the rest for as long as there is room. */
const snapshot = () => {
    const {queries} = dehydrate(queryClient, {
        shouldDehydrateQuery: ({queryKey, state}) =>
            TOPICS.includes(queryKey[0]) && state.data !== undefined && !state.error?.status,
        serializeData: firstPageOnly,
    });
    let room = MOST_CHARACTERS;
    return queries
        .sort((a, b) => isEssential(b) - isEssential(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .map(({queryKey, queryHash, queryType, state}) => ({
            queryKey,
            queryHash,
            queryType,
            state: {...state, status: 'success', error: null, fetchFailureReason: null},
        }))
        .filter((query) => {
            const size = JSON.stringify(query).length;
            if (size > room) return false;
            room -= size;
            return true;
        });
};

let stopSaving = () => {};

export const openCache = async (membershipId) => {
    const stored = await load(KEY);
    if (stored?.membershipId === membershipId) hydrate(queryClient, {queries: stored.queries});

    let timer = null;
    const write = () => {
        timer = null;
        // A cache that cannot be written must not leave an older one behind.
        save(KEY, {membershipId, queries: snapshot()}).catch(() => remove(KEY));
    };
    const unsubscribe = queryClient.getQueryCache().subscribe(({action, query}) => {
        if (action?.type === 'success' && TOPICS.includes(query.queryKey[0]))
            timer ??= setTimeout(write, SAVE_AFTER_MS);
    });
    stopSaving = () => {
        unsubscribe();
        clearTimeout(timer);
    };
};

export const closeCache = () => {
    stopSaving();
    queryClient.clear();
};

export const clearCache = () => {
    closeCache();
    return remove(KEY);
};
