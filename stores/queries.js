/**
 * Server data. The first part of a query's key is its topic: a write or a live event names topics,
 * and their queries are fetched again.
 */
import {useIsFocused} from '@react-navigation/native';
import {QueryClient, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

const PAGE_SIZE = 50;

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: 'always',
            retry: false,
            gcTime: Infinity,
            staleTime: 0,
            refetchOnWindowFocus: false,
            refetchOnReconnect: false,
        },
    },
});

export const useRead = (queryKey, fetch, options) => useQuery({queryKey, queryFn: () => fetch(), ...options});

export const pagesOf = (queryKey, fetchPage) => ({
    queryKey,
    // Only when the signal is taken does a dropped refresh stop asking for its remaining pages.
    queryFn: ({pageParam, signal: _signal}) => fetchPage({limit: PAGE_SIZE, cursor: pageParam ?? undefined}),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
});

/** A list asks once as its end nears, and refreshes may never pause, so the next page goes first and a refresh starts over. */
const loadNextPage = async (queryKey, fetchNextPage) => {
    const query = queryClient.getQueryCache().find({queryKey});
    const isFetching = query?.state.fetchStatus === 'fetching';
    if (isFetching && query.state.fetchMeta?.fetchMore) return;
    await fetchNextPage();
    if (isFetching) await invalidateAfterFetch(query);
};

/** A paged list. `fetchPage({limit, cursor})` gives `{items, nextCursor}`; `data` is the items so far. */
export const usePages = (queryKey, fetchPage, options) => {
    // Refetching a long list takes a request a page, so a list that is out of sight waits.
    const subscribed = useIsFocused();
    const {
        data: paged,
        error,
        isFetching,
        refetch,
        hasNextPage,
        fetchNextPage,
    } = useInfiniteQuery({...pagesOf(queryKey, fetchPage), subscribed, ...options});
    const data = useMemo(() => paged?.pages.flatMap((page) => page.items), [paged]);
    return {
        data,
        error,
        isFetching,
        refetch,
        hasMore: hasNextPage,
        loadMore: () => hasNextPage && loadNextPage(queryKey, fetchNextPage),
    };
};

const queriesOf = (topics) =>
    queryClient.getQueryCache().findAll({predicate: ({queryKey}) => !topics.length || topics.includes(queryKey[0])});

const beingDeleted = new Set();

const invalidate = (query, cancelRefetch) =>
    queryClient.invalidateQueries({predicate: (other) => other === query && !beingDeleted.has(query)}, {cancelRefetch});

const outdated = new Set();

const invalidateAfterFetch = async (query) => {
    if (outdated.has(query)) return;
    outdated.add(query);
    await query.promise?.catch(() => {});
    outdated.delete(query);
    await invalidate(query, false);
};

/** Fetches these topics, or all, again. A fetch under way may predate the change, so it is dropped, unless it is the first. */
export const refresh = (...topics) =>
    Promise.all(
        queriesOf(topics).map((query) =>
            query.state.data === undefined ? invalidateAfterFetch(query) : invalidate(query, true),
        ),
    );

/** For events, which come in bursts: each query finishes its fetch, and then one more covers them all. */
export const refreshSoon = (topic) => queriesOf([topic]).forEach(invalidateAfterFetch);

/** Wraps a write so that its topics are fetched again, also after a refusal, which often means stale data. */
export const writing =
    (topics, action) =>
    async (...args) => {
        try {
            return await action(...args);
        } finally {
            refresh(...topics);
        }
    };

/**
 * Wraps the deletion of what a screen shows; `onDeleted` closes that screen. The live event can arrive
 * before the reply, so the queries under `keyOf(id)` rest meanwhile, or the screen would show an error.
 */
export const deleting = (topics, keyOf, remove) =>
    writing(topics, async (id, onDeleted) => {
        const filter = {queryKey: keyOf(id)};
        const queries = queryClient.getQueryCache().findAll(filter);
        queries.forEach((query) => beingDeleted.add(query));
        try {
            await queryClient.cancelQueries(filter);
            await remove(id);
            onDeleted();
            queryClient.removeQueries(filter);
        } finally {
            queries.forEach((query) => beingDeleted.delete(query));
        }
    });
