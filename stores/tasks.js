import {useEffect, useMemo} from 'react';
import {groupHome} from '@/domain/home';
import {MINUTE, startOfDay} from '@/domain/time';
import * as tasks from '@/services/tasks';
import {confirmTask, useConfirmed} from './cache';
import {useClock, useToday} from './clock';
import {useIsOnline} from './connection';
import {rescueDrafts} from './drafts';
import {overlay} from './outbox';
import {deleting, pagesOf, queryClient, usePages, useRead, writing} from './queries';
import {useAccount} from './session';

const HOME = ['tasks', 'home'];
const KEEP_LIST_EVERY_MS = 5 * MINUTE;
const detailKey = (id) => ['tasks', 'detail', id];

export const useHome = (options) => useRead(HOME, tasks.fetchHome, options);

const prefetchTask = (id) => queryClient.prefetchQuery({queryKey: detailKey(id), queryFn: () => tasks.fetchTask(id)});

const asConfirmed = (task) => overlay(task, useConfirmed.getState()[task.id]);

/** The sections of an instructor's Home for today, also from yesterday's cache. */
export const useTodos = () => {
    const {data: home, error, isFetching, refetch} = useHome();
    const today = useToday();
    const data = useMemo(
        () => home && groupHome(Object.values(home).flat().map(asConfirmed), startOfDay(today)),
        [home, today],
    );
    useEffect(() => {
        if (home) rescueDrafts(Object.values(home).flat());
    }, [home]);
    // A redo starts from the last report, which must be at hand offline too.
    useEffect(() => home?.redo.forEach((task) => prefetchTask(task.id)), [home?.redo]);
    return {data, error, isFetching, refetch};
};

const listOf = (filters) => [['tasks', 'list', filters], (page) => tasks.fetchTasks({...filters, ...page})];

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

const tasksIn = (data) => {
    if (data?.pages) return data.pages.flatMap((page) => page.items);
    if (data?.toReview) return data.toReview.map(({task, report}) => ({...task, reports: [report]}));
    return data?.today ? Object.values(data).flat() : [];
};

const newestListed = (id) =>
    queryClient
        .getQueriesData({queryKey: ['tasks']})
        .flatMap(([, data]) => tasksIn(data))
        .filter((task) => task.id === id)
        .sort((a, b) => b.version - a.version)[0];

/** A task. Until its detail is fetched, or without a connection, a list's copy stands in, with no history. */
export const useTask = (id) => {
    const {data: detail, error, isFetching, refetch} = useRead(detailKey(id), () => tasks.fetchTask(id));
    const listed = useMemo(() => newestListed(id), [id]);
    const data = useMemo(
        () => (listed && !(detail?.version >= listed.version) ? {reports: detail?.reports, ...listed} : detail),
        [detail, listed],
    );
    return {data, error, isFetching, refetch};
};

export const createTask = writing('tasks', tasks.create);
export const updateTask = writing('tasks', tasks.update, detailKey);
export const deleteTask = deleting('tasks', tasks.remove, detailKey);

/** Decides on a report, and gives the id of the next task that waits for review. */
export const reviewReport = writing('tasks', async (report, decision, submission) => {
    const {task} = await tasks.review(report.id, decision, submission);
    if (task) confirmTask(task);
    const queue = queryClient.getQueryData(HOME)?.toReview ?? [];
    const place = Math.max(
        0,
        queue.findIndex((entry) => entry.report.id === report.id),
    );
    const toReview = queue.filter((entry) => entry.report.id !== report.id);
    queryClient.setQueryData(HOME, (home) => home && {...home, toReview});
    return (toReview[place] ?? toReview[0])?.task.id;
});
