import {refusalAt} from '../../../domain/errors/index.js';
import {found, groupBy} from '../../db/queries.js';

/** An academy's memberships as `m`, each with `displayName` and `email`. */
export const selectMembers = (db, academyId) =>
    db
        .selectFrom('memberships as m')
        .leftJoin('users as u', 'u.id', 'm.userId')
        .selectAll('m')
        .select((eb) => [
            eb.fn.coalesce('u.displayName', 'm.inviteName').as('displayName'),
            eb.fn.coalesce('u.email', 'm.inviteEmail').as('email'),
        ])
        .where('m.academyId', '=', academyId);

export const loadMember = async ({db, caller}, id) =>
    found(await selectMembers(db, caller.academyId).where('m.id', '=', id).executeTakeFirst());

/** The user id of an academy's director. */
export const ownerOf = async (db, academyId) =>
    (await db.selectFrom('academies').select('ownerId').where('id', '=', academyId).executeTakeFirstOrThrow()).ownerId;

export const requireAssignable = async ({db, caller}, userId, field = 'assigneeId') => {
    const member = await db
        .selectFrom('memberships')
        .select('status')
        .where('academyId', '=', caller.academyId)
        .where('userId', '=', userId)
        .executeTakeFirst();
    if (member?.status !== 'active') throw refusalAt(field, 'assignee_inactive');
};

/** Each membership's pay rates, oldest first, by membership id. */
export const loadRates = async (db, membershipIds) =>
    groupBy(
        membershipIds.length
            ? await db
                  .selectFrom('pay_rates')
                  .selectAll()
                  .where('membershipId', 'in', membershipIds)
                  .orderBy('fromMonth')
                  .execute()
            : [],
        'membershipId',
    );
