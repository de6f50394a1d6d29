/** Checks, Complete, reports and comments. Each shows at once, and is sent when it can be. */
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {checkSubItem, complete, isOpen, reopen} from '@/domain/tasks';
import {toIso} from '@/domain/time';
import {newId} from '@/services/ids';
import {onStoredByOtherTab} from '@/services/otherTabs';
import {useConfirmed} from './cache';
import {serverNow} from './clock';
import {showFailure} from './feedback';
import {sendQueued, stopSending} from './outboxSender';
import {loadItems, nextSeq, putItem, queuedFor, reloadItem, unloadItems, useOutbox} from './outboxStore';

const TAKE_OVER_MS = 30_000;

onStoredByOtherTab(async (key) => {
    const item = await reloadItem(key);
    // That tab sends it, unless it is closed first.
    if (item?.state === 'waiting') setTimeout(sendQueued, TAKE_OVER_MS, item.taskId);
});

export const openOutbox = async (membershipId) => {
    await loadItems(membershipId);
    sendQueued();
};

export const closeOutbox = () => {
    stopSending();
    unloadItems();
};

export const newItem = (task, fields) => ({
    id: newId(),
    seq: nextSeq(),
    state: 'waiting',
    taskId: task.id,
    title: task.title,
    madeAt: toIso(serverNow()),
    ...fields,
});

const enqueue = (task, fields) => {
    // A browser reports a tap one frame late, and the session may have ended in that frame.
    if (!useOutbox.getState().owner) return;
    putItem(newItem(task, fields)).catch((error) => showFailure(error, task.title));
    // The mark is drawn before any work goes into the request.
    requestAnimationFrame(() => setTimeout(sendQueued, 0, task.id));
};

export const queueCheck = (task, subItemId, checked) => enqueue(task, {type: 'check', subItemId, checked});

export const queueComplete = (task, checked = true) => enqueue(task, {type: 'complete', checked});

const changesBy = (task, {type, subItemId, checked = true, madeAt}) => {
    if (type === 'complete') return task.status !== 'redo' && (checked ? complete : reopen)(task, madeAt);
    return task.subItems.some(({id}) => id === subItemId) && checkSubItem(task, subItemId, checked, madeAt);
};

const applyItem = (shown, item) => {
    const task = item.state === 'upload_failed' ? {...shown, failedUpload: item} : shown;
    if (item.type === 'comment') return {...task, queuedComments: [...(task.queuedComments ?? []), item]};
    if (!isOpen(task)) return task;
    if (item.type === 'report') return {...task, queuedReport: item};
    const changes = changesBy(task, item);
    return changes ? {...task, ...changes, isPending: true} : task;
};

/**
 * The server's newest copy of a task with its queued items laid over it, so that no refresh undoes
 * a check. It gains `isPending`, `queuedReport`, `queuedComments`, and `failedUpload`, the item that is stuck.
 */
export const overlay = (task, confirmed, items = []) =>
    items.reduce(applyItem, confirmed?.version > task.version ? {...task, ...confirmed} : task);

export const useLiveTask = (task) => {
    const confirmed = useConfirmed((tasks) => tasks[task.id]);
    const items = useOutbox(useShallow((state) => queuedFor(task.id, state.items)));
    return useMemo(() => overlay(task, confirmed, items), [task, confirmed, items]);
};

/** The value that is queued for a sub-item, or with no `subItemId` for Complete; otherwise undefined. */
export const useQueuedMark = (taskId, subItemId) =>
    useOutbox(({items}) => {
        const mark = items.findLast((item) => item.taskId === taskId && !item.files && item.subItemId === subItemId);
        return mark && (mark.checked ?? true);
    });

export const useUploadProgress = (fileId) => useOutbox((state) => state.progress[fileId]);

/** The code with which the server, though it can be reached, is putting off a task's items. */
export const useHold = (taskId) => useOutbox((state) => state.holds[taskId]);

/** Reports and comments that the server refused, or whose upload gave up. */
export const useUnsent = () =>
    useOutbox(useShallow((state) => state.items.filter((item) => ['refused', 'upload_failed'].includes(item.state))));

export const countUnsent = () => useOutbox.getState().items.filter((item) => item.state !== 'draft').length;
