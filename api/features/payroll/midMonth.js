import {addDays, addMonths, dateOf} from '../../../domain/time.js';
import {groupBy} from '../../db/queries.js';

/**
 * What makes a run's month a part month, which the formula pays like a whole one: by membership id, each
 * `{type: 'joined' | 'left' | 'contract', date}` in order.
 */
export const loadMidMonth = async (db, {academyId, month}) => {
    const periods = await db
        .selectFrom('memberships as m')
        .innerJoin('active_periods as p', 'p.membershipId', 'm.id')
        .select(['p.membershipId', 'p.startedAt', 'p.endedAt'])
        .where('m.academyId', '=', academyId)
        .orderBy('p.startedAt')
        .execute();
    const contracts = await db
        .selectFrom('contracts')
        .select(['membershipId', 'startDate'])
        .distinct()
        .where((eb) => eb.and({academyId, status: 'signed'}))
        .execute();

    const [firstDay, lastDay] = [`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1)];
    const changes = [
        ...periods.flatMap(({membershipId, startedAt, endedAt}) => [
            {membershipId, type: 'joined', date: dateOf(startedAt)},
            {membershipId, type: 'left', date: endedAt && dateOf(endedAt)},
        ]),
        ...contracts.map(({membershipId, startDate}) => ({membershipId, type: 'contract', date: startDate})),
    ].filter(({type, date}) => date?.startsWith(month) && date !== (type === 'left' ? lastDay : firstDay));
    return groupBy(
        changes.sort((one, other) => one.date.localeCompare(other.date)),
        'membershipId',
    );
};
