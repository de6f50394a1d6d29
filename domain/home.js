import {isLateReport} from './taskResult.js';
import {isUnfinished} from './tasks.js';
import {dateOf, endOfDay, startOfDay} from './time.js';

/** How many waiting reports the director's Home holds. */
export const REVIEWS_ON_HOME = 20;

/** The Seoul day of an instant, with its first and last millisecond. */
export const dayOf = (now) => {
    const date = dateOf(now);
    return {date, start: startOfDay(date), end: endOfDay(date)};
};

/**
 * Whether a task is among a day's to-dos. An occurrence is, from its date until the day on which it is finished
 * or falls due. Any other task is on the day of its deadline.
 */
export const isTodoOn = (task, {date, start, end}) =>
    task.dueAt >= start &&
    (task.occurrenceDate && task.occurrenceDate <= date
        ? isUnfinished(task) || task.finishedAt >= start
        : task.dueAt <= end);

const byDeadline = (a, b) => (a.dueAt === b.dueAt ? (a.id < b.id ? -1 : 1) : a.dueAt < b.dueAt ? -1 : 1);

/** Keeps the newest miss of each rule, which counts the others. `tasks` are oldest first. */
const foldMisses = (tasks) => {
    const rows = new Map();
    for (const task of tasks) {
        const key = task.recurringRuleId ?? task.id;
        rows.set(key, {...task, missedCount: (rows.get(key)?.missedCount ?? 0) + (task.missedCount ?? 1)});
    }
    return [...rows.values()].sort(byDeadline);
};

/**
 * Sorts an instructor's tasks into the sections of Home on a `dayOf`. The app runs it again on its cached
 * copy, so that the day rolls over without a connection.
 */
export const groupHome = (tasks, day) => {
    const home = {redo: [], today: [], overdue: [], upcoming: []};
    for (const task of [...tasks].sort(byDeadline)) {
        if (task.status === 'redo') home.redo.push(task);
        else if (isTodoOn(task, day)) home.today.push(task);
        else if (isUnfinished(task)) (task.dueAt < day.start ? home.overdue : home.upcoming).push(task);
    }
    return {...home, overdue: foldMisses(home.overdue)};
};

/** Every task on an instructor's Home. */
export const tasksOn = ({redo, today, overdue, upcoming}) => [...redo, ...today, ...overdue, ...upcoming];

export const checksOf = ({subItems}) => ({
    done: subItems.filter((item) => item.checked).length,
    total: subItems.length,
});

/** Why a waiting report deserves a closer look. One with no concerns is routine. */
export const concernsOf = ({task, report, checks}) =>
    [
        isLateReport(task, report) && 'late',
        checks.done < checks.total && 'unchecked',
        task.reportCount > 1 && 'redone',
    ].filter(Boolean);
