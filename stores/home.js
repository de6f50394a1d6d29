import {useEffect, useMemo} from 'react';
import {groupHome} from '@/domain/home';
import {startOfDay} from '@/domain/time';
import {fetchHome} from '@/services/home';
import {review} from '@/services/tasks';
import {confirmTask, useConfirmed} from './cache';
import {useToday} from './clock';
import {rescueDrafts} from './drafts';
import {overlay} from './outbox';
import {queryClient, useRead, writing} from './queries';
import {prefetchTask} from './tasks';

const HOME = ['tasks', 'home'];

export const useHome = (options) => useRead(HOME, fetchHome, options);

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

/** Decides on a report, and gives the id of the next task that waits for review. */
export const reviewReport = writing('tasks', async (report, decision, submission) => {
    const {task} = await review(report.id, decision, submission);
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
