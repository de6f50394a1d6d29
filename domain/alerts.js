import {addDays, dateOf, HOUR, instantAt, MINUTE, timeOf, toMillis} from './time.js';

export const ALERT_DAYS = 90;
export const FALLBACK_MINUTES = 10;
/** No deadline rings and no fallback goes out between these times. */
export const NIGHT = {from: '23:00', to: '08:00'};

const EXCERPT_CHARACTERS = 140;

/** The start of a comment or a message, on one line. */
export const excerptOf = (text, most = EXCERPT_CHARACTERS) => {
    const characters = [...text.replace(/\s+/g, ' ')];
    return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : characters.join('');
};

/** What nobody can foresee, and so may go out by SMS or e-mail when it stays unread. */
export const isPressing = (type, task) =>
    type === 'task:redo' || type === 'task:comment' || (type === 'task:assigned' && !task.occurrenceDate);

/** Names an occurrence before it exists, so that its reminder and its alert are known as one. */
export const slotIdOf = (ruleId, date) => `${ruleId} ${date}`;

export const isNight = (instant) => timeOf(instant) >= NIGHT.from || timeOf(instant) < NIGHT.to;

const morningAfter = (night) => toMillis(instantAt(addDays(dateOf(night), timeOf(night) < NIGHT.to ? 0 : 1), NIGHT.to));

/** When a deadline rings, in milliseconds: an hour before it, or as the night ends. Null when that is too late. */
export const warningTimeOf = (dueAt) => {
    const hourBefore = Math.floor((toMillis(dueAt) - HOUR) / MINUTE) * MINUTE;
    const time = isNight(hourBefore) ? morningAfter(hourBefore) : hourBefore;
    return time < toMillis(dueAt) ? time : null;
};

// iOS keeps 64.
const MOST_REMINDERS = 60;

/** Tasks with one deadline ring once, under the first one's title. */
const warningsOf = (due) =>
    [...new Set(due.map(({dueAt}) => dueAt))].map((dueAt) => {
        const [{id, title, isArrival}, ...rest] = due.filter((one) => one.dueAt === dueAt);
        const taskId = isArrival || rest.length ? undefined : id;
        return {id: `due ${id}`, title, at: warningTimeOf(dueAt), dueAt, others: rest.length, taskId};
    });

/**
 * What a phone is to ring for, soonest first: the arrival of each recurring task in `slots`, and the deadlines of
 * those and of the unfinished `tasks`. Each is `{id, title, at, dueAt, isArrival?, others?, taskId?}`.
 */
export const planReminders = ({slots, tasks}, now) => {
    const arrived = new Set(tasks.map((task) => slotIdOf(task.recurringRuleId, task.occurrenceDate)));
    const arrivals = slots
        .map(({ruleId, date, title, at, dueAt}) => ({
            id: slotIdOf(ruleId, date),
            title,
            at: toMillis(at),
            dueAt,
            isArrival: true,
        }))
        .filter(({id}) => !arrived.has(id));
    const warnings = warningsOf([...tasks, ...arrivals.filter(({at, dueAt}) => warningTimeOf(dueAt) > at)]);
    return [...arrivals, ...warnings]
        .filter(({at}) => at > now)
        .sort((a, b) => a.at - b.at)
        .slice(0, MOST_REMINDERS);
};
