import {useEffect} from 'react';
import {MINUTE} from '@/domain/time';
import {fetchTasks} from '@/services/home';
import {useClock} from './clock';
import {useIsOnline} from './connection';
import {pagesOf, queryClient, usePages} from './queries';
import {useAccount} from './session';

const KEEP_LIST_EVERY_MS = 5 * MINUTE;

const listOf = (filters) => [['tasks', 'list', filters], (page) => fetchTasks({...filters, ...page})];

export const useTaskList = (filters) => usePages(...listOf(filters));

/** Keeps the first page of Task List in the cache, so that it opens offline even if it was never visited. */
export const useTaskListKept = () => {
    const isOnline = useIsOnline();
    const isActive = useAccount()?.membership.status === 'active';
    const period = useClock(({now}) => Math.floor(now / KEEP_LIST_EVERY_MS));
    useEffect(() => {
        const list = pagesOf(...listOf({}));
        const isLong = queryClient.getQueryData(list.queryKey)?.pages.length > 1;
        if (isActive && isOnline && !isLong) queryClient.prefetchInfiniteQuery(list);
    }, [isActive, isOnline, period]);
};
