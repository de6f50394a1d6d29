import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {unseenComments} from '@/domain/taskTimeline';
import {whenInSight} from '@/services/sight';
import * as tasks from '@/services/tasks';
import {confirmTask} from './cache';
import {useIsOnline} from './connection';
import {deleting, newSubmission, queryClient, useRead, writing} from './queries';

export {linkTo} from '@/services/tasks';

const detailKey = (id) => ['tasks', 'detail', id];
const useDetail = (id) => useRead(detailKey(id), () => tasks.fetchTask(id));

export const prefetchTask = (id) =>
    queryClient.prefetchQuery({queryKey: detailKey(id), queryFn: () => tasks.fetchTask(id)});

/** Whatever a page of a list or a section of Home holds: tasks, or `{task, report}`. */
const entriesIn = (data = {}) => data.pages?.flatMap((page) => page.items) ?? Object.values(data).flat();

const newestListed = (id) =>
    queryClient
        .getQueriesData({queryKey: ['tasks']})
        .flatMap(([, data]) => entriesIn(data))
        .map((entry) => (entry?.task ? entry : {task: entry}))
        .filter(({task, isPartial}) => task?.id === id && !isPartial)
        .sort((a, b) => b.task.version - a.task.version || Boolean(b.report) - Boolean(a.report))[0];

const withListed = (detail, {task, report}) => ({
    ...detail,
    ...task,
    ...(report && {reports: [...(detail?.reports ?? []).filter(({id}) => id !== report.id), report]}),
});

/** A task. Until its detail is fetched, or without a connection, a list's newer copy is laid over what is known. */
export const useTask = (id) => {
    const query = useDetail(id);
    const {data: detail, error, refetch} = query;
    const listed = useMemo(() => newestListed(id), [id]);
    const data = useMemo(
        () => (listed && !(detail?.version >= listed.task.version) ? withListed(detail, listed) : detail),
        [detail, listed],
    );
    // Whoever reads `isFetching` is drawn again at each start and end of a fetch.
    return {data, error, isFetching: Boolean(error) && query.isFetching, refetch};
};

/** Tells the server that this person has the task before their eyes. It counts only for the version that they see. */
export const useMarkSeen = (id, userId) => {
    const {data: task} = useDetail(id);
    const isOnline = useIsOnline();
    const hasNews = task && ((task.assigneeId === userId && !task.seenAt) || unseenComments(task, userId).length > 0);
    const version = useIsFocused() && isOnline && hasNews && task.version;
    useEffect(() => {
        if (!version) return undefined;
        // When this fails the task stays unseen, until it changes or is opened again.
        return whenInSight(() => tasks.markSeen({id, version}, newSubmission()).catch(() => {}));
    }, [id, version]);
};

/** Puts a comment that was just saved into its task, so that it does not vanish until the next fetch. */
export const showComment = (comment) =>
    queryClient.setQueryData(detailKey(comment.taskId), (task) =>
        !task || task.comments.some(({id}) => id === comment.id)
            ? task
            : {...task, comments: [...task.comments, comment]},
    );

/** Decides on a report, and gives the id of the next task that waits for review. */
export const decideOn = writing('tasks', async (report, decision, submission) => {
    const {task, nextTaskId} = await tasks.review(report.id, decision, submission);
    if (task) confirmTask(task);
    return nextTaskId;
});

export const createTask = writing('tasks', tasks.create);
export const createTasks = writing('tasks', tasks.createSeveral);
export const updateTask = writing('tasks', tasks.update, detailKey);
export const deleteTask = deleting('tasks', tasks.remove, detailKey);
