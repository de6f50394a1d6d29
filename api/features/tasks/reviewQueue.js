/** The reports that wait for review, oldest first, and a report's place among them. */
import {sql} from 'kysely';

export const selectWaiting = (db, academyId) =>
    db
        .selectFrom('reports')
        .where('academyId', '=', academyId)
        .where('reviewResult', '=', sql.lit('pending'))
        .where(db.selectFrom('tasks').select('deletedAt').whereRef('tasks.id', '=', 'reports.taskId'), 'is', null);

const selectAround = (db, {id, academyId, submittedAt}) =>
    ['<', '>'].map((side) =>
        selectWaiting(db, academyId).where((eb) =>
            eb(eb.refTuple('submittedAt', 'id'), side, eb.tuple(submittedAt, id)),
        ),
    );

const firstOf = async (reports, direction) => {
    const ordered = reports.select('taskId').orderBy('submittedAt', direction).orderBy('id', direction);
    return (await ordered.limit(1).executeTakeFirst())?.taskId ?? null;
};

const countOf = async (reports) => (await reports.select((eb) => eb.fn.countAll().as('n')).executeTakeFirst()).n;

/** After the newest comes the oldest again. Null where no other report waits. */
export const loadNextToReview = async (db, report) => {
    const [older, newer] = selectAround(db, report);
    return (await firstOf(newer, 'asc')) ?? firstOf(older, 'asc');
};

export const loadPlaceInQueue = async (db, report) => {
    const [older, newer] = selectAround(db, report);
    const position = (await countOf(older)) + 1;
    return {
        position,
        count: position + (await countOf(newer)),
        previousTaskId: await firstOf(older, 'desc'),
        nextTaskId: await firstOf(newer, 'asc'),
    };
};
