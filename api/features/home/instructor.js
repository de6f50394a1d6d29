import {sql} from 'kysely';
import {groupHome} from '../../../domain/home.js';
import {LIMITS} from '../../../domain/limits.js';
import {UNREPORTED_STATUSES} from '../../../domain/tasks.js';
import {dateOf, endOfDay, startOfDay} from '../../../domain/time.js';
import {prepared} from '../../db/queries.js';
import {presentTask} from '../tasks/present.js';
import {selectTasks, toTask} from '../tasks/store.js';

const ISO_LENGTH = 24;
const notFolded = sql`0`.as('missedCount');

/** One statement, each part an index range, so that the time does not grow with the history. */
const selectHome = prepared((db, $) => {
    const own = selectTasks(db, $.academyId).where('assigneeId', '=', $.userId);
    const unreported = own.where('status', 'in', UNREPORTED_STATUSES.map(sql.lit));

    const redo = own.selectAll().select(notFolded).where('status', '=', sql.lit('redo'));
    const today = own
        .selectAll()
        .select(notFolded)
        .where('dueAt', '>=', $.start)
        .where('dueAt', '<=', $.end)
        .where('status', '!=', sql.lit('redo'));
    const upcoming = unreported
        .selectAll()
        .select(notFolded)
        .where('dueAt', '>', $.end)
        .orderBy('dueAt')
        .orderBy('id')
        .limit(sql.lit(LIMITS.upcomingTasks));
    const misses = unreported
        .select([sql`max("dueAt" || id)`.as('newest'), sql`count(*)`.as('missedCount')])
        .where('dueAt', '<', $.start)
        .groupBy(sql`coalesce("recurringRuleId", id)`);
    const overdue = db
        .selectFrom(misses.as('misses'))
        .innerJoin('tasks', (join) => join.on('tasks.id', '=', sql`substr(newest, ${sql.lit(ISO_LENGTH + 1)})`))
        .selectAll('tasks')
        .select('missedCount');

    return redo
        .unionAll(today)
        .unionAll(overdue)
        .unionAll(db.selectFrom(upcoming.as('upcoming')).selectAll());
});

export const instructorHome = async ({db, now, caller}) => {
    const date = dateOf(now);
    const rows = await selectHome(db, {
        academyId: caller.academyId,
        userId: caller.userId,
        start: startOfDay(date),
        end: endOfDay(date),
    });
    const tasks = rows.map((row) => {
        const task = presentTask(toTask(row), now);
        if (row.missedCount) task.missedCount = row.missedCount;
        return task;
    });
    return groupHome(tasks, now);
};
