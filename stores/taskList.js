import {useEffect} from 'react';
import {MINUTE} from '@/domain/time';
import {fetchSummary, fetchTasks} from '@/services/home';
import {useClock} from './clock';
import {useIsOnline} from './connection';
import {pagesOf, queryClient, usePages} from './queries';
import {useAccount} from './session';

const KEEP_LIST_EVERY_MS = 5 * MINUTE;

/** Task List is these two: the days up to today, and above them the nearest tasks of the coming days. */
export const SO_FAR = {when: 'soFar'};
export const NEAREST = {when: 'upcoming', limit: 15};

const listOf = (filters) => [['tasks', 'list', filters], (page) => fetchTasks({...page, ...filters})];

/** Searches are soon forgotten, or each half-typed one would take the place of something worth keeping offline. */
export const useTaskList = (filters) => usePages(...listOf(filters), filters.search ? {gcTime: 10 * MINUTE} : {});

export const useSummary = (month) => usePages(['tasks', 'summary', month], (page) => fetchSummary({...page, month}));

/** Keeps the first page of Task List in the cache, so that it opens offline even if it was never visited. */
export const useTaskListKept = () => {
    const isOnline = useIsOnline();
    const isActive = useAccount()?.membership.status === 'active';
    const period = useClock(({now}) => Math.floor(now / KEEP_LIST_EVERY_MS));
    useEffect(() => {
        for (const filters of [SO_FAR, NEAREST]) {
            const list = pagesOf(...listOf(filters));
            const isLong = queryClient.getQueryData(list.queryKey)?.pages.length > 1;
            if (isActive && isOnline && !isLong) queryClient.prefetchInfiniteQuery(list);
        }
    }, [isActive, isOnline, period]);
};
