import {FIGURES, figuresOf} from '../../../domain/summary.js';
import {monthOf} from '../../../domain/time.js';
import {each, groupBy, paginate} from '../../db/queries.js';
import {isDirector} from '../../http/access.js';
import {selectMonth} from './store.js';

const countFigures = (tasks, now) => {
    const counts = Object.fromEntries(FIGURES.map((figure) => [figure, 0]));
    for (const task of tasks) for (const figure of figuresOf(task, now)) counts[figure] += 1;
    return counts;
};

/** A row for each active instructor, and for anyone else who had a task in that month. */
export const listSummary = async ({db, now, caller, query}) => {
    const ownId = isDirector(caller) ? undefined : caller.userId;
    const tasks = await selectMonth(db, caller.academyId, query.month ?? monthOf(now))
        .where((eb) => eb.and({assigneeId: ownId}))
        .execute();
    const byUser = groupBy(tasks, 'assigneeId');
    const members = db
        .selectFrom('memberships')
        .select(['id', 'userId'])
        .where((eb) => eb.and({academyId: caller.academyId, userId: ownId}))
        .where('joinedAt', 'is not', null)
        .where((eb) => {
            const isTeaching = eb.and({role: 'instructor', status: 'active'});
            return byUser.size ? isTeaching.or('userId', 'in', [...byUser.keys()]) : isTeaching;
        });
    return paginate(
        members,
        query,
        {by: ['id']},
        each(({userId}) => ({userId, ...countFigures(byUser.get(userId) ?? [], now)})),
    );
};
