/** A report or a comment, by its `type`, from its first letter until it is queued. A draft is an outbox item that is not sent. */
import {useShallow} from 'zustand/react/shallow';
import {checkInput} from '@/domain/inputs/check';
import {commentInput, reportInput} from '@/domain/inputs/tasks';
import {LIMITS} from '@/domain/limits';
import {isOpen, isUnfinished, requireEvidence} from '@/domain/tasks';
import {isRefusal} from '@/services/failure';
import {newId} from '@/services/ids';
import {pick, takeStranded} from '@/services/picker';
import {fetchTask} from '@/services/tasks';
import {keepEach} from './attachments';
import {showFailure} from './feedback';
import {newItem, queueComplete} from './outbox';
import {sendQueued} from './outboxSender';
import {discardFiles, dropItem, findItem, nextSeq, putItem, replaceItem, useOutbox} from './outboxStore';

const isDraft = (item) => item.state === 'draft';

const storedDraft = ({items}, taskId, type) =>
    items.findLast((item) => isDraft(item) && item.taskId === taskId && item.type === type);

/** After a redo, the author's last report is the starting point of the next. */
const startingPoint = (task, type) => {
    const last = task.reports?.at(-1);
    if (type !== 'report' || task.status !== 'redo' || last?.authorId !== task.assigneeId) return {memo: '', files: []};
    return {memo: last.memo, files: last.attachments.map((attachment) => ({...attachment, attachment}))};
};

const draftOf = (task, type) =>
    storedDraft(useOutbox.getState(), task.id, type) ??
    newItem(task, {type, state: 'draft', ...startingPoint(task, type)});

export const useDraft = (task, type) =>
    useOutbox((state) => storedDraft(state, task.id, type)) ?? startingPoint(task, type);

export const isBlank = ({memo, files}) => !memo.trim() && !files.length;

export const setMemo = (task, type, memo) => putItem({...draftOf(task, type), memo}).catch(showFailure);

export const clearDraft = (task, type) => dropItem(draftOf(task, type)).catch(showFailure);

export const removeFile = async (task, type, file) => {
    const draft = draftOf(task, type);
    await putItem({...draft, files: draft.files.filter(({id}) => id !== file.id)});
    await discardFiles([file]);
};

const roomIn = (task, type) => LIMITS.attachments - draftOf(task, type).files.length;

const attach = async (task, type, picking) => {
    const {owner} = useOutbox.getState();
    await keepEach(await picking, roomIn(task, type), (file) => {
        if (useOutbox.getState().owner !== owner) return discardFiles([file]);
        const draft = draftOf(task, type);
        return putItem({...draft, files: [...draft.files, file]});
    });
};

export const attachFrom = (task, type, source) => {
    // It becomes the newest draft, which is the one that `resumeAttaching` takes.
    putItem({...draftOf(task, type), seq: nextSeq()}).catch(showFailure);
    return attach(task, type, pick(source, roomIn(task, type)));
};

/**
 * Android may close the app to make room for the camera. This attaches the photo after the restart,
 * and calls `onFound(taskId, type)`.
 */
export const resumeAttaching = async (onFound) => {
    const draft = useOutbox.getState().items.findLast(isDraft);
    const assets = await takeStranded();
    if (!assets.length || !draft) return;
    const {taskId, title, type} = draft;
    await attach({id: taskId, title}, type, assets).finally(() => onFound(taskId, type));
};

/** A photo that this device cannot draw is kept as a file, and becomes a photo on the server. */
const asUploaded = (file) =>
    file.isLocal && /\.(hei[cf]|avif|gif|tiff?)$/i.test(file.name) ? {...file, kind: 'image'} : file;

/** Throws what the server would say against the draft. */
export const checkDraft = (task, type) => {
    const {memo, files} = draftOf(task, type);
    const attachmentIds = files.map((file) => file.id);
    if (type === 'comment') return checkInput(commentInput, {text: memo, attachmentIds});
    requireEvidence(task, files.map(asUploaded));
    return checkInput(reportInput, {taskId: task.id, memo, attachmentIds});
};

/** A change to the queue holds in memory even when the device cannot store it, so sending goes on either way. */
const andSend = (storing, taskId) => storing.finally(() => void sendQueued(taskId));

/** `task` has the queue laid over it. A report completes a todo task first, and answers only this round. */
export const submitDraft = async (task, type) => {
    checkDraft(task, type);
    const draft = draftOf(task, type);
    if (type === 'report' && task.status === 'todo') queueComplete(task);
    // Its id is its Idempotency-Key. A copy of the draft may have been sent before, and the server would ignore a repeat.
    const item = newItem(task, {
        type,
        memo: draft.memo,
        files: draft.files,
        ...(type === 'report' && {expected: {reportCount: task.reportCount}}),
    });
    await andSend(replaceItem(draft, item), task.id);
};

export const retryUpload = ({id, taskId}) =>
    andSend(putItem({...findItem(id), state: 'waiting', error: undefined}), taskId);

export const discardUnsent = (item) => andSend(dropItem(item), item.taskId);

const takes = (task, type) => (type === 'comment' ? task.status !== 'accepted' : isOpen(task));

// A finished check-only task takes drafts for good, so these are not asked about at every refresh.
const leftAlone = new WeakSet();

/** The acceptance carried it, though its reply never came. */
const wentWithAcceptance = ({memo, files}, {status, reports}) =>
    status === 'accepted' && !files.length && reports.at(-1).reviewComment === memo.trim();

const reasonToGiveUp = async (draft) => {
    try {
        const task = await fetchTask(draft.taskId);
        if (isOpen(task) && !isUnfinished(task)) leftAlone.add(draft);
        if (wentWithAcceptance(draft, task)) await dropItem(draft);
        return takes(task, draft.type) ? null : {code: `task_${task.status}`};
    } catch (error) {
        return isRefusal(error) ? {code: error.code} : null;
    }
};

const moveToUnsent = (draft, error) =>
    (isBlank(draft) ? dropItem(draft) : putItem({...draft, state: 'refused', error})).catch(showFailure);

/** The drafts of a task that was deleted, given away or accepted have no form to show in, so they move to Unsent. */
export const rescueDraftsOf = (taskId, code) => {
    for (const item of useOutbox.getState().items)
        if (isDraft(item) && item.taskId === taskId) moveToUnsent(item, {code});
};

/** The same for every draft whose task is not among these, and turns out not to take it. */
export const rescueDrafts = async (shownTasks) => {
    const isOutOfSight = (item) =>
        isDraft(item) &&
        !leftAlone.has(item) &&
        !shownTasks.some((task) => task.id === item.taskId && takes(task, item.type));
    for (const draft of useOutbox.getState().items.filter(isOutOfSight)) {
        const error = await reasonToGiveUp(draft);
        if (error && findItem(draft.id) === draft) await moveToUnsent(draft, error);
    }
};

const refusedOf = ({items}, taskId) => items.filter((item) => item.state === 'refused' && item.taskId === taskId);

export const useRefused = (taskId) => useOutbox(useShallow((state) => refusedOf(state, taskId)));

/**
 * Makes an unsent item its task's draft again, joined with any draft begun since. Its files
 * upload anew, because the server drops uploads that nothing took.
 */
export const reopenAsDraft = async (item) => {
    const since = storedDraft(useOutbox.getState(), item.taskId, item.type);
    const files = [...item.files, ...(since?.files ?? []).filter(({id}) => !item.files.some((file) => file.id === id))];
    const draft = {
        ...item,
        state: 'draft',
        error: undefined,
        seq: nextSeq(),
        memo: [item.memo, since?.memo].filter(Boolean).join('\n'),
        files: files.map((file) => (file.isLocal ? {...file, attachment: undefined, uploadKey: newId()} : file)),
    };
    await andSend(putItem(draft), item.taskId);
    if (since) await dropItem({...since, files: []});
};

/** For a report form as it opens: the report that Unsent kept for its task is the draft again. */
export const resumeDraft = (taskId) => {
    const kept = refusedOf(useOutbox.getState(), taskId).findLast((item) => item.type === 'report');
    return kept && reopenAsDraft(kept).catch(showFailure);
};
