import {sql} from 'kysely';
import {BLANK_CALENDAR} from '../../../domain/recurrence.js';
import {stillToArrive} from '../../../domain/recurrenceAhead.js';
import {dateOf, endOfDay, startOfDay} from '../../../domain/time.js';
import {prepared} from '../../db/queries.js';
import {firstOpenDateOf, loadDaysOff, loadMarks} from './calendar.js';
import {toGroups} from './store.js';

/**
 * The rules that may still bring this person something today, each with what else has to be read for it. Home asks
 * at every read, so an ordinary day takes this one statement. Without any rule, one row still says `isClosed`.
 */
const selectDueToday = prepared((db, $) => {
    const coversToday = (table) =>
        sql`(select count(*) from ${sql.table(table)}
            where "academyId" = ${$.academyId} and "to" >= ${$.today} and "from" <= ${$.today})`;
    const hasException = sql`exists (select 1 from rule_skips s where s."ruleId" = r.id and s.date = ${$.today})`;
    const isBegun = sql`exists (select 1 from rules g join rule_dates d on d."ruleId" = g.id
        where g."groupId" = r."groupId" and d.date = ${$.today})`;
    return db
        .selectFrom(sql`(select ${coversToday('closures')} as closed, ${coversToday('absences')} as away)`.as('day'))
        .leftJoin('rules as r', (join) =>
            join
                .on('r.academyId', '=', $.academyId)
                // With the value in sight, PostgreSQL would plan the statement anew at each call.
                .on('r.nextRunAt', '<=', sql`(select ${$.end})`)
                // SQLite would plan the statement anew for each bound pattern.
                .on(
                    sql`(r."assigneeId" || r."turnIds" like '%' || ${$.person} || '%' or day.away > 0 or ${hasException})`,
                ),
        )
        .selectAll('r')
        .select(['day.closed', 'day.away'])
        .select(sql`case when r."nextRunAt" < ${$.start} or ${hasException} or ${isBegun} then 1 end`.as('hasMarks'))
        .orderBy('r.id');
});

/** `{isClosed, items}`: whether the academy is closed today, and what is still to arrive, for `userId` or for all. */
export const loadLaterToday = async ({db, now, caller: {academyId}}, userId) => {
    const today = dateOf(now);
    const person = userId ?? '';
    const rows = await selectDueToday(db, {academyId, person, today, start: startOfDay(today), end: endOfDay(today)});
    const [{id, closed, away}] = rows;
    const items = [];
    if (!id) return {isClosed: closed > 0, items};

    const since = firstOpenDateOf(rows, now);
    const isOrdinary = !closed && !away && !rows.some((row) => row.workDaysOnly || row.hasMarks);
    const daysOff = isOrdinary ? {} : await loadDaysOff(db, academyId, since);
    for (const rules of toGroups(rows)) {
        const marks = rules.some((rule) => rule.hasMarks) && (await loadMarks(db, rules[0].groupId, since));
        for (const slot of stillToArrive(rules, {...BLANK_CALENDAR, ...daysOff, ...marks}, today))
            if (!userId || slot.userId === userId)
                items.push({ruleId: slot.ruleId, title: slot.rule.template.title, at: slot.at, userId: slot.userId});
    }
    return {isClosed: closed > 0, items: items.sort((a, b) => Date.parse(a.at) - Date.parse(b.at))};
};
