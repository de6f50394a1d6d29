/** A report from its first letter until it is queued. A draft is an outbox item that is not sent. */
import {Refusal} from '@/domain/errors';
import {checkInput} from '@/domain/inputs/check';
import {reportInput} from '@/domain/inputs/tasks';
import {LIMITS} from '@/domain/limits';
import {isOpen} from '@/domain/tasks';
import {isRefusal} from '@/services/failure';
import {newId} from '@/services/ids';
import {keepPicked, pick, takeStranded} from '@/services/picker';
import {fetchTask} from '@/services/tasks';
import {showFailure} from './feedback';
import {newItem, queueComplete} from './outbox';
import {sendQueued} from './outboxSender';
import {discardFiles, dropItem, findItem, nextSeq, putItem, replaceItem, useOutbox} from './outboxStore';

export {openDeviceSettings} from '@/services/device';
export {dropItem as discardReport};

const storedDraft = ({items}, taskId) => items.findLast((item) => item.state === 'draft' && item.taskId === taskId);

/** After a redo, the author's last report is the starting point. */
const startingPoint = (task) => {
    const last = task.reports?.at(-1);
    if (task.status !== 'redo' || last?.authorId !== task.assigneeId) return {memo: '', files: []};
    return {memo: last.memo, files: last.attachments.map((attachment) => ({...attachment, attachment}))};
};

const draftOf = (task) =>
    storedDraft(useOutbox.getState(), task.id) ??
    newItem(task, {type: 'report', state: 'draft', ...startingPoint(task)});

export const useDraft = (task) => useOutbox((state) => storedDraft(state, task.id)) ?? startingPoint(task);

export const setMemo = (task, memo) => putItem({...draftOf(task), memo}).catch(showFailure);

export const removeFile = async (task, file) => {
    const draft = draftOf(task);
    await putItem({...draft, files: draft.files.filter(({id}) => id !== file.id)});
    await discardFiles([file]);
};

const roomIn = (task) => LIMITS.attachments - draftOf(task).files.length;

/** Keeps every file of the promised `picked` that it can, and then throws why the first of the others failed. */
const attach = async (task, picked) => {
    const {owner} = useOutbox.getState();
    const failures = [];
    for (const asset of await picked) {
        try {
            if (roomIn(task) <= 0) throw new Refusal('too_many_files', {max: LIMITS.attachments});
            const file = await keepPicked(asset);
            if (useOutbox.getState().owner !== owner) return discardFiles([file]);
            const draft = draftOf(task);
            await putItem({...draft, files: [...draft.files, file]});
        } catch (error) {
            failures.push(error);
        }
    }
    if (failures.length) throw failures[0];
};

export const attachFrom = (task, source) => {
    // It becomes the newest draft, which is the one that `resumeAttaching` takes.
    putItem({...draftOf(task), seq: nextSeq()}).catch(showFailure);
    return attach(task, pick(source, roomIn(task)));
};

/** Android may close the app to make room for the camera. This attaches the photo after the restart, and calls `onFound(taskId)`. */
export const resumeAttaching = async (onFound) => {
    const draft = useOutbox.getState().items.findLast((item) => item.state === 'draft');
    const assets = await takeStranded();
    if (!assets.length || !draft) return;
    await attach({id: draft.taskId, title: draft.title}, assets).finally(() => onFound(draft.taskId));
};

/** `task` has the queue laid over it. A todo task is completed first. The report answers only this round. */
export const submitDraft = async (task) => {
    const draft = draftOf(task);
    checkInput(reportInput, {taskId: task.id, memo: draft.memo, attachmentIds: draft.files.map((file) => file.id)});
    if (task.status === 'todo') queueComplete(task);
    // Its id is its Idempotency-Key. A copy of the draft may have been sent before, and the server would ignore a repeat.
    const report = newItem(task, {
        type: 'report',
        memo: draft.memo,
        files: draft.files,
        expected: {reportCount: task.reportCount},
    });
    // The report is queued in memory even when the device cannot store it.
    await replaceItem(draft, report).finally(() => void sendQueued(task.id));
};

export const retryUpload = async ({id}) => {
    const item = findItem(id);
    await putItem({...item, state: 'waiting'}).finally(() => void sendQueued(item.taskId));
};

const reasonToGiveUp = async (taskId) => {
    try {
        const task = await fetchTask(taskId);
        return isOpen(task) ? null : {code: `task_${task.status}`};
    } catch (error) {
        return isRefusal(error) ? {code: error.code} : null;
    }
};

const moveToUnsent = (draft, error) =>
    (draft.memo.trim() || draft.files.length ? putItem({...draft, state: 'refused', error}) : dropItem(draft)).catch(
        showFailure,
    );

/** A draft whose task was deleted or given away has no form to show in, so it moves to Unsent. */
export const rescueDraft = (taskId, code) => {
    const draft = storedDraft(useOutbox.getState(), taskId);
    if (draft) moveToUnsent(draft, {code});
};

/** The same for every draft whose task is not among these, and turns out to take no report. */
export const rescueDrafts = async (shownTasks) => {
    const isOutOfSight = (item) =>
        item.state === 'draft' && !shownTasks.some((task) => task.id === item.taskId && isOpen(task));
    for (const draft of useOutbox.getState().items.filter(isOutOfSight)) {
        const error = await reasonToGiveUp(draft.taskId);
        if (error && findItem(draft.id) === draft) await moveToUnsent(draft, error);
    }
};

const refusedReports = ({items}, taskId) => items.filter((item) => item.state === 'refused' && item.taskId === taskId);

export const useHasUnsentReport = (taskId) => useOutbox((state) => refusedReports(state, taskId).length > 0);

/**
 * Makes an unsent report its task's draft again, joined with any draft begun since. Its files
 * upload anew, because the server drops uploads that no report took.
 */
export const reopenAsDraft = async (item) => {
    const since = storedDraft(useOutbox.getState(), item.taskId);
    const files = [...item.files, ...(since?.files ?? []).filter(({id}) => !item.files.some((file) => file.id === id))];
    await putItem({
        ...item,
        state: 'draft',
        error: undefined,
        seq: nextSeq(),
        memo: [item.memo, since?.memo].filter(Boolean).join('\n'),
        files: files.map((file) => (file.isLocal ? {...file, attachment: undefined, uploadKey: newId()} : file)),
    });
    if (since) await dropItem({...since, files: []});
};

/** For a report form as it opens: what Unsent kept for its task is the draft again. */
export const resumeDraft = (taskId) =>
    Promise.all(refusedReports(useOutbox.getState(), taskId).slice(-1).map(reopenAsDraft)).catch(showFailure);
