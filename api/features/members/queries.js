import {refusalAt} from '../../../domain/errors/index.js';
import {rateIn} from '../../../domain/members.js';
import {monthOf} from '../../../domain/time.js';
import {found, groupBy, pick} from '../../db/queries.js';
import {isDirector} from '../../http/access.js';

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

const forColleagues = pick('id', 'academyId', 'userId', 'role', 'status', 'joinedAt', 'displayName');
const personalDetails = pick('email', 'phone', 'bankMasked', 'inviteCode', 'inviteExpiresAt');
const presentRate = pick('fromMonth', 'payType', 'payAmount');

/** Pay, bank and contact details go only to the director and to the member. */
export const presentMembers = async ({db, caller, now}, members) => {
    const isTrusted = (member) => isDirector(caller) || member.id === caller.membershipId;
    const rates = await loadRates(
        db,
        members.filter(isTrusted).map((member) => member.id),
    );
    return members.map((member) => {
        if (!isTrusted(member)) return forColleagues(member);
        const payRates = rates.get(member.id) ?? [];
        const {payType = null, payAmount = null} = rateIn(payRates, monthOf(now)) ?? {};
        return {
            ...forColleagues(member),
            ...personalDetails(member),
            payType,
            payAmount,
            payRates: payRates.map(presentRate),
        };
    });
};
