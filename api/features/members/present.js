import {rateIn} from '../../../domain/members.js';
import {monthOf} from '../../../domain/time.js';
import {pick} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';
import {isDirector} from '../../http/access.js';
import {loadMember, loadRates} from './store.js';

const forColleagues = pick('id', 'academyId', 'userId', 'role', 'status', 'joinedAt', 'displayName');
const personalDetails = pick('email', 'phone', 'bankMasked', 'inviteCode', 'inviteExpiresAt');
export const presentRate = pick('id', 'fromMonth', 'payType', 'payAmount');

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

export const showMember = async (ctx, id) => (await presentMembers(ctx, [await loadMember(ctx, id)]))[0];

/** Tells the staff that a member changed, and gives the member. */
export const announceMember = (ctx, id) => {
    ctx.emit(toStaff(ctx.caller.academyId, changed('members')));
    return showMember(ctx, id);
};
