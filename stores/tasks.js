import {useMemo} from 'react';
import * as tasks from '@/services/tasks';
import {deleting, queryClient, useRead, writing} from './queries';

const detailKey = (id) => ['tasks', 'detail', id];

export const prefetchTask = (id) =>
    queryClient.prefetchQuery({queryKey: detailKey(id), queryFn: () => tasks.fetchTask(id)});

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
