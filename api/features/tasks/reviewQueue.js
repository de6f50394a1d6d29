/** A report's place among those that wait for review, oldest first. */
import {sql} from 'kysely';

const selectWaiting = (db, {id, academyId, submittedAt}, side) =>
    db
        .selectFrom('reports as r')
        .crossJoin('tasks as t')
        .whereRef('t.id', '=', 'r.taskId')
        .where('t.deletedAt', 'is', null)
        .where('r.academyId', '=', academyId)
        .where('reviewResult', '=', sql.lit('pending'))
        .where((eb) => eb(eb.refTuple('submittedAt', 'r.id'), side, eb.tuple(submittedAt, id)));

const firstOf = async (reports, direction) =>
    (
        await reports
            .select('taskId')
            .orderBy('submittedAt', direction)
            .orderBy('r.id', direction)
            .limit(1)
            .executeTakeFirst()
    )?.taskId ?? null;

const countOf = async (reports) => (await reports.select((eb) => eb.fn.countAll().as('n')).executeTakeFirst()).n;

/** After the newest comes the oldest again. Null where no other report waits. */
export const loadNextToReview = async (db, report) =>
    (await firstOf(selectWaiting(db, report, '>'), 'asc')) ?? firstOf(selectWaiting(db, report, '<'), 'asc');

export const loadPlaceInQueue = async (db, report) => {
    const [older, newer] = ['<', '>'].map((side) => selectWaiting(db, report, side));
    const position = (await countOf(older)) + 1;
    return {
        position,
        count: position + (await countOf(newer)),
        previousTaskId: await firstOf(older, 'desc'),
        nextTaskId: await firstOf(newer, 'asc'),
    };
};
