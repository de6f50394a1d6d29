/**
 * The task status flow. Each step returns the fields that change, or throws a Refusal.
 * `at` is when the assignee took the step, as `madeAtOf` gives it.
 */
import {agrees} from './changes.js';
import {Refusal, refusalAt} from './errors/index.js';
import {addDays, dateOf, endOfDay, HOUR, toMillis} from './time.js';

export const TASK_STATUSES = ['todo', 'done', 'submitted', 'redo', 'accepted'];
/** The task can be checked, edited and reported. */
const OPEN_STATUSES = ['todo', 'done', 'redo'];
/** Counted as done in a day's progress. */
export const PROGRESS_STATUSES = ['done', 'submitted', 'accepted'];

export const isOpen = (task) => OPEN_STATUSES.includes(task.status);

const isCheckedOff = ({status, needs}) => status === 'done' && needs === 'check';

/** The assignee still has something to do. A check-only task is finished at done. */
export const isUnfinished = (task) => isOpen(task) && !isCheckedOff(task);
/** `now` is an ISO instant, as is `dueAt`. */
export const isOverdue = (task, now) => isUnfinished(task) && now > task.dueAt;

export const uncheckedOf = (task) => task.subItems.filter((item) => !item.checked);

/** Nothing is checked or written, so moving or withdrawing it loses nobody's work. */
export const isUntouched = (task) =>
    task.status === 'todo' && !task.commentCount && !task.subItems.some((item) => item.checked);

/** The device's time for a step, kept between the task's arrival or last redo, and now. All are ISO instants. */
export const madeAtOf = ({assignedAt, redoAt}, claimed, now) => {
    const latest = [claimed ?? now, assignedAt, redoAt].filter(Boolean).sort().at(-1);
    return latest < now ? latest : now;
};

export const requireUnaccepted = (task) => {
    if (task.status === 'accepted') throw new Refusal('task_accepted');
};

const requireOpen = (task) => {
    requireUnaccepted(task);
    if (!isOpen(task)) throw new Refusal('task_submitted');
};

const requireUnreported = (task) => {
    requireOpen(task);
    if (task.status === 'redo') throw new Refusal('task_in_redo');
};

const BACK_TO_DO = {status: 'todo', finishedAt: null};
const doneAt = (needs, at) => ({status: 'done', finishedAt: needs === 'check' ? at : null});
const areAllChecked = (subItems) => subItems.length > 0 && subItems.every((item) => item.checked);

export const checkSubItem = (task, subItemId, checked, at) => {
    requireOpen(task);
    const target = task.subItems.find((item) => item.id === subItemId);
    if (!target) throw new Refusal('not_found');

    const subItems = task.subItems.map((item) => (item === target ? {...item, checked} : item));
    if (task.status === 'todo' && areAllChecked(subItems)) return {subItems, ...doneAt(task.needs, at)};
    if (task.status === 'done' && target.checked && !checked) return {subItems, ...BACK_TO_DO};
    return {subItems};
};

export const complete = (task, at) => {
    requireUnreported(task);
    return task.status === 'done' ? {} : doneAt(task.needs, at);
};

/** Takes Complete back. The checks stay. */
export const reopen = (task) => {
    requireUnreported(task);
    return BACK_TO_DO;
};

export const submit = (task, at) => {
    requireOpen(task);
    if (task.status === 'todo') throw new Refusal('task_not_done');
    return {
        status: 'submitted',
        redoComment: null,
        reportCount: task.reportCount + 1,
        finishedAt: task.finishedAt ?? at,
        firstDueAt: task.firstDueAt ?? task.dueAt,
    };
};

export const requireEvidence = (task, attachments) => {
    if (task.needs === 'photo' && !attachments.some((file) => file.kind === 'image'))
        throw refusalAt('attachmentIds', 'photo_required');
};

export const decide = (task, {result, comment, dueAt}, now) => {
    if (task.status !== 'submitted') throw new Refusal('already_reviewed');
    return result === 'accepted'
        ? {status: 'accepted'}
        : {status: 'redo', redoComment: comment, dueAt: dueAt ?? task.dueAt, redoAt: now, seenAt: null};
};

const TOO_NEAR_FOR_REDO = 3 * HOUR;

/** What to propose with a redo: the end of the next day where the deadline is near or past, and else null. */
export const deadlineForRedo = (task, now) =>
    toMillis(task.dueAt) - toMillis(now) < TOO_NEAR_FOR_REDO ? endOfDay(addDays(dateOf(now), 1)) : null;

export const freshSubItems = (taskId, texts, newId) =>
    texts.map((text, order) => ({id: newId(), taskId, text, checked: false, order}));

const mergeSubItems = (task, wanted, newId) =>
    wanted.map(({id, text}, order) => {
        const kept = task.subItems.find((item) => item.id === id);
        if (id && !kept) throw refusalAt(`subItems.${order}.text`, 'unknown_sub_item');
        return {id: id ?? newId(), taskId: task.id, text, checked: kept?.checked ?? false, order};
    });

const lastDoneAt = (history) => {
    const {at, madeAt} = history.findLast(({status}, i) => status === 'done' && history[i - 1].status !== 'done');
    return madeAt ?? at;
};

/** Where an edit leaves a task that was never reported. */
const statusAfterEdit = (task, {needs, subItems}, hasNewWork, now) => {
    if (hasNewWork) return BACK_TO_DO;
    if (task.status === 'done') return needs === task.needs ? {} : doneAt(needs, lastDoneAt(task.history));
    return areAllChecked(subItems) && !areAllChecked(task.subItems) ? doneAt(needs, now) : {};
};

const UNJUDGED = {finishedAt: null, firstDueAt: null, redoAt: null};

/**
 * Sub-items that stay keep their ids and checks. A new sub-item or assignee reopens a done task, and removing
 * the last unchecked sub-item completes it. A new assignee is judged by their own work. A done task comes
 * with its `history`.
 */
export const edit = (task, {subItems, ...fields}, {newId, now}) => {
    requireOpen(task);
    const isReassigned = fields.assigneeId !== undefined && fields.assigneeId !== task.assigneeId;
    const hasNewWork = isReassigned || subItems?.some((item) => !item.id);
    const changes = {
        ...fields,
        ...(subItems && {subItems: mergeSubItems(task, subItems, newId)}),
        ...(isReassigned && {...UNJUDGED, needsReassignment: false, assignedAt: now}),
    };
    if (agrees(changes, task)) return {};
    const status = task.status !== 'redo' && statusAfterEdit(task, {...task, ...changes}, hasNewWork, now);
    return {...changes, ...status, seenAt: null};
};
