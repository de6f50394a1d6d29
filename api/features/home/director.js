import {sql} from 'kysely';
import {OPEN_STATUSES, PROGRESS_STATUSES} from '../../../domain/tasks.js';
import {dateOf, endOfDay, startOfDay} from '../../../domain/time.js';
import {prepared} from '../../db/queries.js';
import {presentReport, presentTask} from '../tasks/present.js';
import {selectTasks, toTask} from '../tasks/store.js';

const isIn = (statuses) => sql`status in (${sql.join(statuses.map(sql.lit))})`;

const selectPending = prepared((db, $) =>
    db
        .selectFrom('reports as r')
        .crossJoin('tasks as t')
        .whereRef('t.id', '=', 'r.taskId')
        .selectAll('t')
        .select([
            'r.id as reportId',
            'taskId',
            'authorId',
            'memo',
            'attachments',
            'submittedAt',
            'deadline',
            'reviewResult',
            'reviewComment',
            'reviewedAt',
        ])
        .where('r.academyId', '=', $.academyId)
        .where('reviewResult', '=', sql.lit('pending'))
        .where('t.deletedAt', 'is', null)
        .orderBy('submittedAt')
        .orderBy('r.id'),
);

const selectCounts = prepared((db, $) => {
    const countOf = (tasks) => tasks.select(sql`count(*)`.as('count')).whereRef('assigneeId', '=', 'm.userId');
    const tasks = selectTasks(db, $.academyId);
    const today = tasks.where('dueAt', '>=', $.start).where('dueAt', '<=', $.end);
    const open = tasks.where(isIn(OPEN_STATUSES));
    const whenRemoved = (count) => sql`case when m.status = 'inactive' then ${count} else 0 end`;
    return db
        .selectFrom('memberships as m')
        .select([
            'm.id as membershipId',
            'm.userId',
            'm.role',
            'm.status as memberStatus',
            countOf(today).as('total'),
            countOf(today.where(isIn(PROGRESS_STATUSES))).as('done'),
            countOf(open.where('dueAt', '<', $.start)).as('overdue'),
            whenRemoved(countOf(open)).as('tasks'),
            whenRemoved(
                countOf(db.selectFrom('rules').where('academyId', '=', $.academyId).where('deletedAt', 'is', null)),
            ).as('rules'),
        ])
        .where('m.academyId', '=', $.academyId)
        .where('m.joinedAt', 'is not', null)
        .orderBy('m.id');
});

export const directorHome = async ({db, now, caller: {academyId}}) => {
    const date = dateOf(now);
    const pending = await selectPending(db, {academyId});
    const members = await selectCounts(db, {academyId, start: startOfDay(date), end: endOfDay(date)});
    return {
        toReview: pending.map((row) => ({
            task: presentTask(toTask(row), now),
            report: presentReport({...row, id: row.reportId}),
        })),
        progress: members
            .filter(
                (member) =>
                    member.memberStatus === 'active' &&
                    (member.role === 'instructor' || member.total || member.overdue),
            )
            .map(({userId, done, total, overdue}) => ({userId, done, total, overdue})),
        handovers: members
            .filter((member) => member.tasks || member.rules)
            .map(({membershipId, userId, tasks, rules}) => ({membershipId, userId, tasks, rules})),
    };
};
