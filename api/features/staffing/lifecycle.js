import {DAY, toIso, toMillis} from '../../../domain/time.js';
import {newId, updateRow} from '../../db/queries.js';
import {disconnect} from '../../gateways/events.js';
import {newCode} from '../members/codes.js';
import {movePay} from '../members/pay.js';
import {ownerOf} from '../members/store.js';
import {notify, settleAlerts} from '../notifications/store.js';
import {endWork} from '../work/leaving.js';
import {restoreDuties, suspendDuties} from './duties.js';

const INVITE_DAYS = 14;
const NO_CODE = {inviteCode: null, inviteExpiresAt: null};

export const freshInviteCode = async ({db, now}) => ({
    inviteCode: await newCode(db),
    inviteExpiresAt: toIso(toMillis(now) + INVITE_DAYS * DAY),
});

/** Someone with the academy's own code waits for the director. Gives their membership's id. */
export const askToJoin = async (tx, academyId, userId) => {
    const member = {id: newId(), academyId, userId, role: 'instructor', status: 'invited'};
    await tx.db.insertInto('memberships').values(member).execute();
    const alert = {academyId, userId: await ownerOf(tx.db, academyId), type: 'member:waiting', subjectId: member.id};
    await notify({...tx, caller: member}, [alert]);
    return member.id;
};

export const activate = async (tx, member, changes) => {
    const {db, now} = tx;
    await settleAlerts(tx, {subjectId: member.id});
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
    await settleAlerts(tx, {subjectId: member.id});
    if (member.status !== 'active') return;
    await tx.db
        .updateTable('active_periods')
        .set({endedAt: tx.now})
        .where('membershipId', '=', member.id)
        .where('endedAt', 'is', null)
        .execute();
    tx.emit(disconnect(member.academyId, {membershipId: member.id}));
    await suspendDuties(tx, member);
    await endWork(tx, member);
};
