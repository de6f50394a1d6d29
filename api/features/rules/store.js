import {slotFrom} from '../../../domain/recurrence.js';
import {dateOf} from '../../../domain/time.js';
import {found, groupBy} from '../../db/queries.js';

export const toRule = (row) => ({...row, template: JSON.parse(row.template), weekdays: JSON.parse(row.weekdays)});

export const selectRules = (db, academyId) =>
    db.selectFrom('rules').selectAll().where('academyId', '=', academyId).where('deletedAt', 'is', null);

export const loadRule = async ({db, caller}, id) =>
    toRule(found(await selectRules(db, caller.academyId).where('id', '=', id).executeTakeFirst()));

export const nextSlotOf = (rule) => slotFrom(rule, dateOf(rule.nextRunAt));

/** Returns `calendarOf(rule)`: the skips, settled dates and closures from today, or from a slot still due. */
export const loadCalendars = async ({db, now}, rules) => {
    if (!rules.length) return null;
    const since = dateOf([now, ...rules.map((rule) => rule.nextRunAt)].sort()[0]);
    const datesIn = async (table) =>
        groupBy(
            await db
                .selectFrom(table)
                .select(['ruleId', 'date'])
                .where(
                    'ruleId',
                    'in',
                    rules.map((rule) => rule.id),
                )
                .where('date', '>=', since)
                .orderBy('date')
                .execute(),
            'ruleId',
        );
    const skips = await datesIn('rule_skips');
    const settled = await datesIn('rule_dates');
    const academyIds = [...new Set(rules.map((rule) => rule.academyId))];
    const closures = groupBy(
        await db
            .selectFrom('closures')
            .selectAll()
            .where('academyId', 'in', academyIds)
            .where('to', '>=', since)
            .execute(),
        'academyId',
    );

    const dates = (groups, rule) => groups.get(rule.id)?.map((row) => row.date) ?? [];
    return (rule) => ({
        skips: dates(skips, rule),
        settled: dates(settled, rule),
        closures: closures.get(rule.academyId) ?? [],
    });
};
