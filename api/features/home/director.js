import {sql} from 'kysely';
import {dayOf} from '../../../domain/home.js';
import {PROGRESS_STATUSES} from '../../../domain/tasks.js';
import {groupBy, prepared} from '../../db/queries.js';
import {loadLaterToday} from '../rules/laterToday.js';
import {selectTasks} from '../tasks/store.js';
import {bytesOf, fitInto, loadOldestReviews} from './reviews.js';
import {countDueBefore, isRedo, isTodoOn, isUnreported} from './store.js';

// Each check in the academy makes the director's phone fetch this again.
const HOME_BYTES = 49_000;

const COUNT = sql`count(*)`;

const selectCounts = prepared((db, $) => {
    const countOf = (rows, count = COUNT) => rows.select(count.as('count')).whereRef('assigneeId', '=', 'm.userId');
    const tasks = selectTasks(db, $.academyId);
    const today = tasks.where(isTodoOn($));
    const unfinished = (count) =>
        sql`${countOf(tasks.where(isUnreported), count)} + ${countOf(tasks.where(isRedo), count)}`;
    const when = (status, count) => sql`case when m.status = ${sql.lit(status)} then ${count} else 0 end`;
    const rules = db.selectFrom('rules').where('academyId', '=', $.academyId).where('deletedAt', 'is', null);
    return db
        .selectFrom('memberships as m')
        .select([
            'm.id as membershipId',
            'm.userId',
            'm.role',
            'm.status as memberStatus',
            countOf(today).as('total'),
            countOf(today.where('status', 'in', PROGRESS_STATUSES.map(sql.lit))).as('done'),
            when('active', unfinished(countDueBefore($.start))).as('overdue'),
            when('inactive', unfinished()).as('tasks'),
            when('inactive', countOf(rules)).as('rules'),
        ])
        .where('m.academyId', '=', $.academyId)
        .where('m.joinedAt', 'is not', null)
        .orderBy('m.id');
});

const countSubmitted = prepared((db, $) =>
    selectTasks(db, $.academyId).select(COUNT.as('count')).where('status', '=', sql.lit('submitted')),
);

export const directorHome = async (ctx) => {
    const day = dayOf(ctx.now);
    const values = {academyId: ctx.caller.academyId, ...day};
    const members = await selectCounts(ctx.db, values);
    const {isClosed, items} = await loadLaterToday(ctx);
    const coming = groupBy(items, 'userId');
    const hasCard = ({memberStatus, role, userId, total, overdue}) =>
        memberStatus === 'active' && (role === 'instructor' || total || overdue || coming.has(userId));
    const home = {
        toReviewCount: (await countSubmitted(ctx.db, values))[0].count,
        progress: members.filter(hasCard).map(({userId, done, total, overdue}) => ({
            userId,
            done,
            total,
            overdue,
            later: coming.get(userId)?.length ?? 0,
        })),
        handovers: members
            .filter((member) => member.tasks || member.rules)
            .map(({membershipId, userId, tasks, rules}) => ({membershipId, userId, tasks, rules})),
        date: day.date,
        isClosed,
    };
    return {toReview: fitInto(HOME_BYTES - bytesOf(home), await loadOldestReviews(ctx)), ...home};
};
