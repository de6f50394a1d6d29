/** The task status flow. Each step returns the fields that change, or throws a Refusal. */
import {Refusal, refusalAt} from './errors/index.js';
import {toMillis} from './time.js';

export const TASK_STATUSES = ['todo', 'done', 'submitted', 'redo', 'accepted'];
/** The assignee still has something to do. */
export const OPEN_STATUSES = ['todo', 'done', 'redo'];
/** Open, and never reported. */
export const UNREPORTED_STATUSES = ['todo', 'done'];
/** Counted as done in a day's progress. */
export const PROGRESS_STATUSES = ['done', 'submitted', 'accepted'];

export const isOpen = (task) => OPEN_STATUSES.includes(task.status);
export const isOverdue = (task, now) => isOpen(task) && toMillis(now) > toMillis(task.dueAt);

const requireOpen = (task) => {
    if (!isOpen(task)) throw new Refusal(task.status === 'accepted' ? 'task_accepted' : 'task_submitted');
};

export const checkSubItem = (task, subItemId, checked) => {
    requireOpen(task);
    const target = task.subItems.find((item) => item.id === subItemId);
    if (!target) throw new Refusal('not_found');

    const subItems = task.subItems.map((item) => (item === target ? {...item, checked} : item));
    if (task.status === 'todo' && subItems.every((item) => item.checked)) return {subItems, status: 'done'};
    if (task.status === 'done' && target.checked && !checked) return {subItems, status: 'todo'};
    return {subItems};
};

export const complete = (task) => {
    requireOpen(task);
    if (task.status === 'redo') throw new Refusal('task_in_redo');
    return {status: 'done'};
};

export const submit = (task) => {
    requireOpen(task);
    if (task.status === 'todo') throw new Refusal('task_not_done');
    return {status: 'submitted', redoComment: null, reportCount: task.reportCount + 1};
};

export const decide = (task, {result, comment, dueAt}) => {
    if (task.status !== 'submitted') throw new Refusal('already_reviewed');
    return result === 'accepted'
        ? {status: 'accepted'}
        : {status: 'redo', redoComment: comment, dueAt: dueAt ?? task.dueAt};
};

export const requireDeletable = (task) => {
    if (task.status === 'accepted') throw new Refusal('task_accepted');
};

export const freshSubItems = (taskId, texts, newId) =>
    texts.map((text, order) => ({id: newId(), taskId, text, checked: false, order}));

const mergeSubItems = (task, wanted, newId) =>
    wanted.map(({id, text}, order) => {
        const kept = task.subItems.find((item) => item.id === id);
        if (id && !kept) throw refusalAt(`subItems.${order}.text`, 'unknown_sub_item');
        return {id: id ?? newId(), taskId: task.id, text, checked: kept?.checked ?? false, order};
    });

/** Sub-items that stay keep their ids and checks. A new sub-item or assignee reopens a done task. */
export const edit = (task, {subItems, ...fields}, newId) => {
    requireOpen(task);
    const isReassigned = fields.assigneeId !== undefined && fields.assigneeId !== task.assigneeId;
    const hasNewWork = isReassigned || subItems?.some((item) => !item.id);
    return {
        ...fields,
        ...(subItems && {subItems: mergeSubItems(task, subItems, newId)}),
        ...(isReassigned && {needsReassignment: false}),
        ...(task.status === 'done' && hasNewWork && {status: 'todo'}),
    };
};

/** The history, with each submission's `report` and each decision's `comment`. */
export const timelineOf = ({history, reports}) => {
    let round = -1;
    return history.map((entry) => {
        if (entry.status === 'submitted') return {...entry, report: reports[++round]};
        return UNREPORTED_STATUSES.includes(entry.status) ? entry : {...entry, comment: reports[round]?.reviewComment};
    });
};
