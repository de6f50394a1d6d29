import {sql} from 'kysely';
import {dayOf, groupHome} from '../../../domain/home.js';
import {LIMITS} from '../../../domain/limits.js';
import {pick, prepared} from '../../db/queries.js';
import {loadLaterToday} from '../rules/laterToday.js';
import {presentTask} from '../tasks/present.js';
import {selectTasks, toTask} from '../tasks/store.js';
import {countDueBefore, isRedo, isTodoOn, isUnreported} from './store.js';

const selectOwn = (db, $) => selectTasks(db, $.academyId).where('assigneeId', '=', $.userId);

const selectUpcoming = (db, $) =>
    selectOwn(db, $)
        .where(isUnreported)
        .where('dueAt', '>', $.end)
        .where((eb) => eb('occurrenceDate', 'is', null).or('occurrenceDate', '>', $.date));

const unfolded = (tasks) => tasks.selectAll().select(sql`0`.as('missedCount'));

/** One statement, each part an index range. A rule's misses are counted in the index, and only its newest is read. */
const selectHome = prepared((db, $) => {
    const own = selectOwn(db, $);
    const unreported = own.where(isUnreported);
    const missed = unreported.where('dueAt', '<', $.start);

    const counts = unreported
        .select(['recurringRuleId as ruleId', countDueBefore($.start).as('missedCount')])
        .groupBy('recurringRuleId');
    const newest = missed
        .select('id')
        .whereRef('recurringRuleId', '=', 'counts.ruleId')
        .orderBy('dueAt', 'desc')
        .orderBy('id', 'desc')
        .limit(sql.lit(1));
    const upcoming = unfolded(selectUpcoming(db, $))
        .orderBy('dueAt')
        .orderBy('id')
        .limit(sql.lit(LIMITS.upcomingTasks));

    return db
        .selectFrom(counts.as('counts'))
        .crossJoin('tasks as newest')
        .where('newest.id', '=', newest)
        .selectAll('newest')
        .select('missedCount')
        .unionAll(unfolded(missed.where('recurringRuleId', 'is', null)))
        .unionAll(unfolded(own.where(isRedo)))
        .unionAll(unfolded(own.where(isTodoOn($)).where(sql`not ${isRedo}`)))
        .unionAll(db.selectFrom(upcoming.as('upcoming')).selectAll());
});

const countUpcoming = prepared((db, $) => selectUpcoming(db, $).select(sql`count(*)`.as('count')));

export const presentLater = pick('ruleId', 'title', 'at');

export const instructorHome = async (ctx) => {
    const {db, now, caller} = ctx;
    const day = dayOf(now);
    const values = {academyId: caller.academyId, userId: caller.userId, ...day};
    const tasks = (await selectHome(db, values)).map((row) => {
        const task = presentTask(toTask(row), now);
        return row.missedCount ? {missedCount: row.missedCount, ...task} : task;
    });
    const sections = groupHome(tasks, day);
    const isCut = sections.upcoming.length === LIMITS.upcomingTasks;
    const {isClosed, items} = await loadLaterToday(ctx, caller.userId);
    const upcomingCount = isCut ? (await countUpcoming(db, values))[0].count : sections.upcoming.length;
    return {date: day.date, isClosed, ...sections, upcomingCount, later: items.map(presentLater)};
};
