import {sql} from 'kysely';
import {groupBy, updateRow} from '../queries.js';

const NEW_CONTENT = ',"needs":"report","attachmentIds":[]}';

/** A save for several instructors made identical copies. Each person's first copy joins the first group, and so on. */
const groupCopies = async (db) => {
    const rules = await db.selectFrom('rules').selectAll().where('deletedAt', 'is', null).orderBy('id').execute();
    const kinds = new Map();
    for (const rule of rules) {
        const {academyId, template, frequency, weekdays, timeOfDay, active, resumeOn} = rule;
        // A pause until a date was how one person was away, and it stays stored after that date.
        const isStopped = !active && !resumeOn;
        const kind = JSON.stringify([academyId, template, frequency, weekdays, timeOfDay, isStopped]);
        if (!kinds.has(kind)) kinds.set(kind, []);
        const group = kinds.get(kind).find(({people}) => !people.has(rule.assigneeId));
        if (group) {
            group.people.add(rule.assigneeId);
            await updateRow(db, 'rules', rule.id, {groupId: group.id});
        } else kinds.get(kind).push({id: rule.id, people: new Set([rule.assigneeId])});
    }
};

const mergeClosures = async (db) => {
    const closures = await db.selectFrom('closures').selectAll().orderBy('from').execute();
    for (const [first, ...others] of groupBy(closures, 'academyId').values()) {
        let kept = first;
        for (const closure of others) {
            if (closure.from > kept.to) {
                kept = closure;
                continue;
            }
            if (closure.to > kept.to) kept.to = closure.to;
            await updateRow(db, 'closures', kept.id, {to: kept.to});
            await db.deleteFrom('closures').where('id', '=', closure.id).execute();
        }
    }
};

export const up = async ({table, index, addColumn}, db) => {
    await addColumn('rules', 'groupId', 'text', '');
    await addColumn('rules', 'turnIds', 'text', '[]');
    await addColumn('rules', 'lastTurns', 'text', '{}');
    for (const column of ['monthDay', 'monthWeek']) await addColumn('rules', column, 'int?');
    for (const column of ['anchorDate', 'startDate', 'endDate', 'dueTime', 'leapedFrom'])
        await addColumn('rules', column, 'text?');
    await addColumn('rules', 'interval', 'int', 1);
    for (const column of ['dueInDays', 'workDaysOnly']) await addColumn('rules', column, 'int', 0);
    await sql`update rules set "groupId" = id,
        template = substr(template, 1, length(template) - 1) || ${sql.lit(NEW_CONTENT)}`.execute(db);
    // A rule that a wrong clock left with early dates is settled again, which takes them back.
    await sql`update rules set "settledAt" = "rewoundFrom" where "rewoundFrom" > "settledAt"`.execute(db);
    await groupCopies(db);
    await index('rules', ['groupId']);
    await index('rules', ['academyId', 'nextRunAt']);
    await db.schema.dropIndex('rules_nextRunAt').execute();
    await index('rules', ['nextRunAt', 'academyId']);

    await addColumn('rule_dates', 'ownerId', 'text?');
    await addColumn('rule_dates', 'isTurn', 'int', 0);
    await addColumn('rule_skips', 'substituteId', 'users?');
    await mergeClosures(db);

    await table('absences', {
        id: 'text',
        academyId: 'academies',
        userId: 'users',
        from: 'text',
        to: 'text',
        substituteId: 'users?',
    });
    await index('absences', ['academyId', 'to']);
};
