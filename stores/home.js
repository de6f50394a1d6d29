import {useEffect, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {dayOf, groupHome, tasksOn} from '@/domain/home';
import {isUnfinished} from '@/domain/tasks';
import {startOfDay} from '@/domain/time';
import {fetchHome, fetchLaterToday, fetchReviews} from '@/services/home';
import * as reports from '@/services/tasks';
import {forgetTasks, useConfirmed} from './cache';
import {useToday} from './clock';
import {rescueDrafts} from './drafts';
import {overlay} from './outbox';
import {queuedFor, useOutbox} from './outboxStore';
import {queryClient, usePages, useRead, writing} from './queries';
import {prefetchTask} from './tasks';

export const HOME = ['tasks', 'home'];
const REVIEWS = ['tasks', 'reviews'];

/** A task that is older than the server had confirmed it shows that a backup was restored, and the server is right. */
export const loadHome = async () => {
    const confirmed = useConfirmed.getState();
    const home = await fetchHome();
    const tasks = home.toReview?.map(({task}) => task) ?? tasksOn(home);
    if (tasks.some(({id, version}) => confirmed[id]?.version > version)) forgetTasks();
    return home;
};

export const useHome = (options) => useRead(HOME, loadHome, options);
export const useReviews = () => usePages(REVIEWS, fetchReviews);
export const useLaterToday = (userId) => useRead(['tasks', 'later', userId], () => fetchLaterToday(userId));

const asConfirmed = (task) => overlay(task, useConfirmed.getState()[task.id]);

const todosOn = (today, home) => {
    const sections = groupHome(tasksOn(home).map(asConfirmed), dayOf(startOfDay(today)));
    const isOfToday = home.date === today;
    return {
        ...sections,
        upcomingCount: home.upcomingCount - home.upcoming.length + sections.upcoming.length,
        later: isOfToday ? home.later : [],
        isClosed: isOfToday && home.isClosed,
    };
};

/** An instructor's Home for today, also from yesterday's cache. */
export const useTodos = () => {
    const query = useHome();
    const {data: home, error, refetch} = query;
    const today = useToday();
    const data = useMemo(() => home && todosOn(today, home), [home, today]);
    useEffect(() => {
        if (home) rescueDrafts(tasksOn(home));
    }, [home]);
    // A redo starts from the last report, which must be at hand offline too.
    useEffect(() => home?.redo.forEach((task) => prefetchTask(task.id)), [home?.redo]);
    // Whoever reads `isFetching` is drawn again at each start and end of a fetch.
    return {data, error, isFetching: Boolean(error) && query.isFetching, refetch};
};

const stageOf = (task) => {
    if (task.status === 'todo') return 'todo';
    return isUnfinished(task) || task.isPending || task.queuedReport || task.failedUpload ? 'ticked' : 'finished';
};

/** How far each task is on this device: 'todo', 'ticked' while a report or sending remains, or 'finished'. */
export const useStages = (tasks) => {
    const confirmed = useConfirmed();
    return useOutbox(
        useShallow(({items}) =>
            tasks.map((task) => stageOf(overlay(task, confirmed[task.id], queuedFor(task.id, items)))),
        ),
    );
};

/** Takes decided reports off Home and the full list at once, ahead of the next fetch. */
const dropReviews = (isDecided) => {
    const others = (entries) => entries.filter((entry) => !isDecided(entry));
    const [home, list] = [HOME, REVIEWS].map((key) => queryClient.getQueryData(key));
    if (home?.toReview?.some(isDecided)) {
        const toReview = others(home.toReview);
        const toReviewCount = home.toReviewCount - home.toReview.length + toReview.length;
        queryClient.setQueryData(HOME, {...home, toReview, toReviewCount});
    }
    if (list?.pages.some((page) => page.items.some(isDecided)))
        queryClient.setQueryData(REVIEWS, {
            ...list,
            pages: list.pages.map((page) => ({...page, items: others(page.items)})),
        });
};

useConfirmed.subscribe((confirmed) =>
    dropReviews(({task}) => confirmed[task.id]?.version > task.version && confirmed[task.id].status !== 'submitted'),
);

/** Gives how many were accepted; the others were no longer waiting. */
export const acceptReports = writing('tasks', async (ids, submission) => {
    const {accepted} = await reports.acceptReports(ids, submission);
    dropReviews(({report}) => ids.includes(report.id));
    rescueDrafts([]);
    return accepted;
});
