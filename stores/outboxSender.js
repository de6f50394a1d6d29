/** Sends the queue: in order within a task, and each task apart from the others. */
import {isRefusal, isUnreachable} from '@/services/failure';
import {isServerReachable} from '@/services/http';
import {check, comment, complete, report, uploadFile} from '@/services/tasks';
import {confirmTask} from './cache';
import {useConnection} from './connection';
import {showFailure} from './feedback';
import {
    dropItem,
    findItem,
    isQueued,
    isStored,
    putItem,
    setHold,
    setProgress,
    useOutbox,
    whenStored,
} from './outboxStore';
import {refreshSoon} from './queries';
import {showComment} from './tasks';

const SENDERS = {check, complete, report, comment};
const UPLOAD_RETRIES = 3;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;

/** By task id: `{sending, timer, failures, failedUploads}`. */
let lanes = new Map();

const headOf = (taskId) => useOutbox.getState().items.find((item) => item.taskId === taskId && isQueued(item));

const uploadNext = async (item, file, isWaiting) => {
    try {
        const attachment = await uploadFile(file, (fraction) => isWaiting() && setProgress(file.id, fraction));
        if (isWaiting())
            await putItem({
                ...item,
                files: item.files.map((other) => (other === file ? {...file, attachment} : other)),
            });
    } finally {
        setProgress(file.id, undefined);
    }
};

const deliver = async (item, isWaiting) => {
    const reply = await SENDERS[item.type](item);
    if (!isWaiting()) return;
    const saved = reply.task ?? reply;
    // The repeat of a write gives only an id once its task is gone.
    if (saved.version) await (item.type === 'comment' ? showComment : confirmTask)(saved);
    refreshSoon('tasks');
    if (isWaiting()) await dropItem(item);
};

const refuse = (item, failure, file) => {
    const error = failure.code === 'changed' ? {code: 'report_outdated'} : failure;
    showFailure(error, item.title);
    refreshSoon('tasks');
    return item.files
        ? putItem({
              ...item,
              state: 'refused',
              error: {code: error.code, details: {...error.details, fileName: file?.name}},
          })
        : dropItem(item);
};

/** Takes the item one step on. Returns false when the lane should wait before the next try. */
const advance = async (item, lane, isWaiting) => {
    const file = item.files?.find((candidate) => !candidate.attachment);
    try {
        await (file ? uploadNext(item, file, isWaiting) : deliver(item, isWaiting));
        Object.assign(lane, {failures: 0, failedUploads: 0});
        setHold(item.taskId, undefined);
        return true;
    } catch (error) {
        const isFailedUpload = file && isWaiting() && (!isUnreachable(error) || (await isServerReachable()));
        const wasSentElsewhere = error.code === 'file_lost' && isWaiting() && !(await isStored(item));
        if (!isWaiting()) return true;
        const reason = error.status && !isRefusal(error) && !isUnreachable(error) ? error.code : undefined;
        setHold(item.taskId, reason);
        if (wasSentElsewhere) await dropItem(item);
        else if (isRefusal(error) || error.code === 'file_lost') await refuse(item, error, file);
        else if (isFailedUpload && (lane.failedUploads += 1) > UPLOAD_RETRIES)
            await putItem({...item, state: 'upload_failed', error: reason && {code: reason}});
        else return false;
        return true;
    }
};

const drain = async (taskId, lane) => {
    const {owner} = useOutbox.getState();
    const isOpen = () => useOutbox.getState().owner === owner;
    for (;;) {
        await whenStored();
        const item = headOf(taskId);
        if (!isOpen() || item?.state !== 'waiting' || !useConnection.getState().isOnline) return true;
        // Another browser tab may finish the item while this one's request is under way.
        const isWaiting = () => isOpen() && findItem(item.id)?.state === 'waiting';
        if (!(await advance(item, lane, isWaiting))) return false;
    }
};

const runLane = async (taskId, lane) => {
    const own = lanes;
    const isDrained = await drain(taskId, lane).catch((error) => showFailure(error));
    lane.sending = null;
    if (own !== lanes) return;
    if (!isDrained)
        lane.timer = setTimeout(sendLane, Math.min(FIRST_WAIT_MS * 2 ** lane.failures++, LONGEST_WAIT_MS), taskId);
    else if (headOf(taskId)?.state !== 'waiting') own.delete(taskId);
    else if (useConnection.getState().isOnline) await sendLane(taskId);
};

const sendLane = (taskId) => {
    if (!lanes.has(taskId)) lanes.set(taskId, {failures: 0, failedUploads: 0});
    const lane = lanes.get(taskId);
    clearTimeout(lane.timer);
    return (lane.sending ??= runLane(taskId, lane));
};

/** Sends what is waiting now, without sitting out any backoff. Resolves when no more can be sent. */
export const sendQueued = (taskId) => {
    const taskIds = taskId
        ? [taskId]
        : new Set(
              useOutbox
                  .getState()
                  .items.filter(isQueued)
                  .map((item) => item.taskId),
          );
    return Promise.all([...taskIds].map(sendLane));
};

export const stopSending = () => {
    lanes.forEach((lane) => clearTimeout(lane.timer));
    lanes = new Map();
};
