/** Loads the calendar that domain/recurrence.js decides by: one statement for an academy, one for a recurring task. */
import {sql} from 'kysely';
import {dateOf} from '../../../domain/time.js';
import {prepared} from '../../db/queries.js';

const asQuery = (db, statement) => ({compile: () => statement.compile(db)});

const selectDaysOff = prepared((db, $) =>
    asQuery(
        db,
        sql`select 'closure' as kind, id, "from", "to", null as "userId", null as "substituteId", 0 as weekday
                from closures where "academyId" = ${$.academyId} and "to" >= ${$.since}
            union all select 'absence', id, "from", "to", "userId", "substituteId", 0
                from absences where "academyId" = ${$.academyId} and "to" >= ${$.since}
            union all select 'shift', s.id, null, null, m."userId", null, s.weekday
                from shifts s join memberships m on m.id = s."membershipId" where s."academyId" = ${$.academyId}
            order by 2`,
    ),
);

const selectMarks = prepared((db, $) =>
    asQuery(
        db,
        sql`select 'exception' as kind, s."ruleId", s.date, s."substituteId" as "userId"
                from rules r join rule_skips s on s."ruleId" = r.id
                where r."groupId" = ${$.groupId} and r."deletedAt" is null and s.date >= ${$.since}
            union all select 'decided', d."ruleId", d.date, t."assigneeId"
                from rules r join rule_dates d on d."ruleId" = r.id
                left join tasks t on t."recurringRuleId" = d."ruleId" and t."occurrenceDate" = d.date
                where r."groupId" = ${$.groupId} and d.date >= ${$.since}`,
    ),
);

/** An academy's `{closures, absences, workdays}`, from the date `since` on. */
export const loadDaysOff = async (db, academyId, since) => {
    const daysOff = {closures: [], absences: [], workdays: {}};
    for (const {kind, from, to, userId, substituteId, weekday} of await selectDaysOff(db, {academyId, since})) {
        if (kind === 'closure') daysOff.closures.push({from, to});
        else if (kind === 'absence') daysOff.absences.push({from, to, userId, substituteId});
        else (daysOff.workdays[userId] ??= []).push(weekday);
    }
    return daysOff;
};

/** A recurring task's `{exceptions, decided}`, from the date `since` on. */
export const loadMarks = async (db, groupId, since) => {
    const marks = {exceptions: [], decided: []};
    for (const {kind, ruleId, date, userId} of await selectMarks(db, {groupId, since})) {
        if (kind === 'exception') marks.exceptions.push({ruleId, date, substituteId: userId});
        else marks.decided.push({ruleId, date, userId});
    }
    return marks;
};

/** Today, or the date of an earlier slot that is still due. */
export const firstOpenDateOf = (rules, now) =>
    dateOf(rules.reduce((first, {nextRunAt}) => (nextRunAt && nextRunAt < first ? nextRunAt : first), now));

/** Each recurring task as `{rules, calendar}`. */
export const withCalendars = async ({db, now}, groups, since = firstOpenDateOf(groups.flat(), now)) => {
    const daysOff = new Map();
    const duties = [];
    for (const rules of groups) {
        const [{academyId, groupId}] = rules;
        if (!daysOff.has(academyId)) daysOff.set(academyId, await loadDaysOff(db, academyId, since));
        duties.push({rules, calendar: {...daysOff.get(academyId), ...(await loadMarks(db, groupId, since))}});
    }
    return duties;
};

export const loadCalendar = async (ctx, rules, since) => (await withCalendars(ctx, [rules], since))[0].calendar;
