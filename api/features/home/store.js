/** Which tasks Home, the lists and the month table mean. A day is a `dayOf` from domain/home.js, or its parameters. */
import {sql} from 'kysely';
import {RESULT_FIELDS} from '../../../domain/taskResult.js';
import {addMonths, startOfDay} from '../../../domain/time.js';
import {isUnfinished} from '../tasks/store.js';

/** The twin of `isTodoOn` in domain/home.js. */
export const isTodoOn = ({date, start, end}) => sql`("dueAt" >= ${start} and case when "occurrenceDate" <= ${date}
    then ${isUnfinished} or "finishedAt" >= ${start} else "dueAt" <= ${end} end)`;

/** Unfinished and not in redo. An index has this very condition, and no other index can serve it. */
export const isUnreported = sql`("reportCount" = 0 and (status <> 'done' or needs <> 'check'))`;

export const isRedo = sql`status = 'redo'`;

/** As a `where`, the deadline could lead the planner to an index of all earlier tasks. */
export const countDueBefore = (instant) => sql`count(*) filter (where "dueAt" < ${instant})`;

/** The academy's tasks that `countedMonthOf` puts in a month, deleted ones too, with what `figuresOf` reads. */
export const selectMonth = (db, academyId, month) => {
    const [first, next] = [`${month}-01`, `${addMonths(month, 1)}-01`];
    const occurrences = db
        .selectFrom('rules')
        .crossJoin('tasks')
        .selectAll('tasks')
        .where('rules.academyId', '=', academyId)
        .whereRef('recurringRuleId', '=', 'rules.id')
        .where('occurrenceDate', '>=', first)
        .where('occurrenceDate', '<', next);
    const others = db
        .selectFrom('tasks')
        .selectAll()
        .where('academyId', '=', academyId)
        .where('recurringRuleId', 'is', null)
        .where('dueAt', '>=', startOfDay(first))
        .where('dueAt', '<', startOfDay(next));
    return db.selectFrom(occurrences.unionAll(others).as('tasks')).select(['assigneeId', 'redoAt', ...RESULT_FIELDS]);
};
