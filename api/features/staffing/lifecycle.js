import {DAY, toIso, toMillis} from '../../../domain/time.js';
import {newId, updateRow} from '../../db/queries.js';
import {disconnect} from '../../gateways/events.js';
import {newCode} from '../members/codes.js';
import {movePay} from '../members/pay.js';
import {restoreDuties, suspendDuties} from './duties.js';

const INVITE_DAYS = 14;
const NO_CODE = {inviteCode: null, inviteExpiresAt: null};

export const freshInviteCode = async ({db, now}) => ({
    inviteCode: await newCode(db),
    inviteExpiresAt: toIso(toMillis(now) + INVITE_DAYS * DAY),
});

export const activate = async ({db, now}, member, changes) => {
    await updateRow(db, 'memberships', member.id, {
        ...changes,
        ...NO_CODE,
        status: 'active',
        joinedAt: member.joinedAt ?? now,
    });
    await db.insertInto('active_periods').values({id: newId(), membershipId: member.id, startedAt: now}).execute();
};

/** Returns the id of the membership that is now active: the invite's, or the user's earlier one. */
export const redeemInvite = async (tx, invite, userId, earlier) => {
    const redeemedCode = invite.inviteCode;
    if (!earlier) {
        await activate(tx, invite, {userId, redeemedCode});
        return invite.id;
    }
    await movePay(tx, invite.id, earlier.id);
    await tx.db.deleteFrom('memberships').where('id', '=', invite.id).execute();
    await activate(tx, earlier, {
        redeemedCode,
        phone: invite.phone ?? earlier.phone,
        bankMasked: invite.bankMasked ?? earlier.bankMasked,
    });
    await restoreDuties(tx, earlier);
    return earlier.id;
};

export const deactivate = async (tx, member) => {
    await updateRow(tx.db, 'memberships', member.id, {...NO_CODE, status: 'inactive'});
    if (member.status !== 'active') return;
    await tx.db
        .updateTable('active_periods')
        .set({endedAt: tx.now})
        .where('membershipId', '=', member.id)
        .where('endedAt', 'is', null)
        .execute();
    tx.emit(disconnect(member.academyId, {membershipId: member.id}));
    await suspendDuties(tx, member);
};
