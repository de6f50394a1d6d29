/** Task List's filters, written so that one index suits each combination best, whatever the statistics say. */
import {sql} from 'kysely';
import {dayOf} from '../../../domain/home.js';
import {endOfDay, startOfDay, toIso, toMillis} from '../../../domain/time.js';
import {isDirector} from '../../http/access.js';
import {isUnfinished} from '../tasks/store.js';
import {isTodoOn} from './store.js';

/** Ranges of deadlines, `{from?, to?}`, with both ends included. */
export const dueBefore = (instant) => ({to: toIso(toMillis(instant) - 1)});
export const dueAfter = (instant) => ({from: toIso(toMillis(instant) + 1)});

const rangesOf = ({date, overdue, when}, now) => {
    const {start, end} = dayOf(now);
    return [
        date && {from: startOfDay(date), to: endOfDay(date)},
        overdue && dueBefore(now),
        {soFar: {to: end}, upcoming: dueAfter(end), today: {from: start}, behind: dueBefore(start)}[when],
    ];
};

/** Only the tightest bounds are named, since a planner seeks to any one of several. */
const dueInAll = (tasks, ranges) => {
    const sorted = (end) => ranges.flatMap((range) => range?.[end] ?? []).sort();
    const [from, to] = [sorted('from').at(-1), sorted('to')[0]];
    return tasks
        .$if(Boolean(from), (some) => some.where('dueAt', '>=', from))
        .$if(Boolean(to), (some) => some.where('dueAt', '<=', to));
};

/** Those of `tasks` that the caller may see and the query asks for, in `range` if one is given. */
export const filtered = (tasks, {now, caller, query}, range) => {
    const {status, assigneeId, ruleId, overdue, when} = query;
    const onlyUnfinished = Boolean(overdue) || when === 'behind';
    const values = [
        ['academyId', caller.academyId],
        ['assigneeId', !isDirector(caller) && caller.userId],
        ['assigneeId', assigneeId],
        ['recurringRuleId', ruleId],
        ['status', status],
    ].filter(([, value]) => value);

    // One rule's tasks and the unfinished ones are few, and have an index each. Inside `coalesce`, no other
    // condition can lead the planner to a wider one, which it would read to its end for a rare value.
    const leading = ruleId ? 'recurringRuleId' : onlyUnfinished && 'academyId';
    const equals = ([column, value]) => {
        const condition = sql`${sql.ref(column)} = ${value}`;
        return leading && column !== leading ? sql`coalesce(${condition}, false)` : condition;
    };

    return dueInAll(tasks, [range, ...rangesOf(query, now)])
        .where((eb) => eb.and(values.map(equals)))
        .$if(onlyUnfinished, (some) => some.where(isUnfinished))
        .$if(when === 'today', (some) => some.where(isTodoOn(dayOf(now))));
};

/** Whether the filters pick among each day's tasks, and not only among the days. Most tasks end accepted. */
export const takesFewOfADay = ({caller, query: {status, assigneeId, ruleId, overdue, when}}) =>
    Boolean(
        !isDirector(caller) ||
        (status && status !== 'accepted') ||
        assigneeId ||
        ruleId ||
        overdue ||
        when === 'behind',
    );
