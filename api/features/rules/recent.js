import {dayResult, recentSince} from '../../../domain/recurrence.js';
import {UNREPORTED_STATUSES} from '../../../domain/tasks.js';
import {dateOf, startOfDay} from '../../../domain/time.js';
import {selectTasks} from '../tasks/store.js';

/** A rule's tasks from earlier days that were never reported. */
export const selectMissed = ({db, now}, rule) =>
    selectTasks(db, rule.academyId)
        .where('recurringRuleId', '=', rule.id)
        .where('status', 'in', UNREPORTED_STATUSES)
        .where('dueAt', '<', startOfDay(dateOf(now)));

/** How each of the rule's dates went, in this week and the three before it. */
export const loadRecentDays = async ({db, now}, rule) => {
    const rows = await db
        .selectFrom('rule_dates as d')
        .leftJoin('tasks as t', (join) =>
            join.onRef('t.recurringRuleId', '=', 'd.ruleId').onRef('t.occurrenceDate', '=', 'd.date'),
        )
        .select(['d.date', 'd.outcome', 't.id', 't.status', 't.dueAt', 't.deletedAt'])
        .select((eb) =>
            eb
                .selectFrom('reports')
                .select((report) =>
                    report
                        .case()
                        .when('submittedAt', '>', report.ref('deadline'))
                        .then('late')
                        .else('on_time')
                        .end()
                        .as('timing'),
                )
                .whereRef('taskId', '=', 't.id')
                .orderBy('submittedAt')
                .limit(1)
                .as('firstReport'),
        )
        .where('d.ruleId', '=', rule.id)
        .where('d.date', '>=', recentSince(dateOf(now)))
        .orderBy('d.date')
        .execute();
    return rows.map((row) => ({
        date: row.date,
        outcome: row.outcome,
        result: dayResult(row.id && row, row.firstReport, now),
        taskId: row.deletedAt ? null : row.id,
    }));
};
