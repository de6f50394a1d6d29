import {UNREPORTED_STATUSES} from './tasks.js';
import {dateOf, endOfDay, startOfDay} from './time.js';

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
 * Sorts an instructor's tasks into the sections of Home. The app runs it again on its cached
 * copy, so that the day rolls over without a connection.
 */
export const groupHome = (tasks, now) => {
    const date = dateOf(now);
    const [start, end] = [startOfDay(date), endOfDay(date)];
    const home = {redo: [], today: [], overdue: [], upcoming: []};
    for (const task of [...tasks].sort(byDeadline)) {
        if (task.status === 'redo') home.redo.push(task);
        else if (task.dueAt >= start && task.dueAt <= end) home.today.push(task);
        else if (UNREPORTED_STATUSES.includes(task.status))
            (task.dueAt < start ? home.overdue : home.upcoming).push(task);
    }
    return {...home, overdue: foldMisses(home.overdue)};
};
