/** Who kept up: the one judgement of a task, for every screen. */
import {monthOf, toMillis} from './time.js';

/** All that `resultOf` and `countedMonthOf` read. */
export const RESULT_FIELDS = ['dueAt', 'firstDueAt', 'assignedAt', 'finishedAt', 'deletedAt', 'occurrenceDate'];

const wasTheirs = (task, deadline) => task.assignedAt <= deadline;

/**
 * 'on_time', 'late', 'missed' or 'open', by the first report, or by done for a check-only task. Null where the
 * task does not count: it was deleted before its deadline, or that passed before the task was this assignee's.
 */
export const resultOf = (task, now) => {
    const deadline = task.firstDueAt ?? task.dueAt;
    if (!wasTheirs(task, deadline) || (task.deletedAt && task.deletedAt <= deadline)) return null;
    if (task.finishedAt) return task.finishedAt > deadline ? 'late' : 'on_time';
    return toMillis(now) > toMillis(deadline) ? 'missed' : 'open';
};

/** An occurrence counts in the month of its date, and any other task in that of its deadline. */
export const countedMonthOf = (task) => task.occurrenceDate?.slice(0, 7) ?? monthOf(task.dueAt);

/** Whether a screen calls this report late. A task's only report is as late as the task's result says. */
export const isLateReport = (task, report) =>
    task.reportCount === 1 && task.finishedAt ? resultOf(task) === 'late' : report.late;
