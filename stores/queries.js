/** Server data. A query's key starts with its topic, of domain/topics.js. Only the screen in view fetches. */
import {useIsFocused} from '@react-navigation/native';
import {QueryClient, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {knownTopic, TOPICS, withAffected} from '@/domain/topics';

export {newSubmission, savedBefore} from '@/services/submission';

const PAGE_SIZE = 50;

export const queryClient = new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false}},
});

export const useRead = (queryKey, fetch, options) => {
    knownTopic(queryKey[0]);
    return useQuery({queryKey, queryFn: () => fetch(), subscribed: useIsFocused(), ...options});
};

export const pagesOf = ([topic, ...rest], fetchPage) => ({
    queryKey: [knownTopic(topic), ...rest],
    // Only when the signal is taken does a dropped refresh stop asking for its remaining pages.
    queryFn: ({pageParam, signal: _signal}) => fetchPage({limit: PAGE_SIZE, cursor: pageParam ?? undefined}),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
});

/** A paged list. `fetchPage({limit, cursor})` gives `{items, nextCursor}`; `data` is the items so far. */
export const usePages = (queryKey, fetchPage, options) => {
    const list = useInfiniteQuery({...pagesOf(queryKey, fetchPage), subscribed: useIsFocused(), ...options});
    const {error, isFetching, isRefetching, isFetchingNextPage, hasNextPage, refetch} = list;
    const data = useMemo(() => list.data?.pages.flatMap((page) => page.items), [list.data]);
    // A list asks once as its end nears, and refreshes may never pause, so the next page goes first and a refresh starts over.
    const loadMore = async () => {
        if (!hasNextPage || isFetchingNextPage) return;
        await list.fetchNextPage();
        if (isRefetching) fetchAgain(queryKey[0]);
    };
    return {data, error, isFetching, refetch, hasMore: hasNextPage, loadMore};
};

const outdated = new Set();
const deletions = new Set();

/** A fetch under way may predate the change, so it ends first. One more then covers all that changed meanwhile. */
const fetchAgain = async (topic) => {
    if (outdated.has(topic)) return;
    outdated.add(topic);
    const underWay = {queryKey: [topic], type: 'active', fetchStatus: 'fetching'};
    while (deletions.size || queryClient.isFetching(underWay))
        await Promise.allSettled([...deletions, queryClient.refetchQueries(underWay, {cancelRefetch: false})]);
    outdated.delete(topic);
    await queryClient.invalidateQueries({queryKey: [topic]});
};

const fetchAgainNow = async (topic) => {
    await queryClient.cancelQueries({queryKey: [topic], predicate: ({state}) => state.data !== undefined});
    await fetchAgain(topic);
};

/** For live events, which come in bursts. */
export const refreshSoon = (topic) => withAffected(topic).forEach(fetchAgain);

/** Fetches a topic again, or all of them, without waiting for a slow fetch. */
export const refresh = (topic) => Promise.all((topic ? withAffected(topic) : Object.keys(TOPICS)).map(fetchAgainNow));

/**
 * Wraps a write so that its topic is fetched again, also after a refusal, which often means stale data.
 * With `keyOf(id)`, the reply shows in that query at once.
 */
export const writing =
    (topic, action, keyOf) =>
    async (...args) => {
        try {
            const reply = await action(...args);
            if (keyOf) queryClient.setQueryData(keyOf(reply.id), (shown) => shown && {...shown, ...reply});
            return reply;
        } finally {
            refresh(topic);
        }
    };

/** What is already gone counts as deleted. */
export const unlessGone = (error) => (error.status === 404 ? undefined : Promise.reject(error));

/**
 * Wraps a deletion as `(id, onDeleted, submission)`; `onDeleted` closes what showed the record. The live event can
 * arrive before the reply, so nothing is fetched meanwhile, or that screen would say that its record is gone.
 */
export const deleting = (topic, remove, keyOf) =>
    writing(topic, (id, onDeleted, submission) => {
        const removeAndClose = async () => {
            if (keyOf) await queryClient.cancelQueries({queryKey: keyOf(id)});
            await remove(id, submission).catch(unlessGone);
            onDeleted();
            if (keyOf) queryClient.removeQueries({queryKey: keyOf(id)});
        };
        const deletion = removeAndClose().finally(() => deletions.delete(deletion));
        deletions.add(deletion);
        return deletion;
    });
