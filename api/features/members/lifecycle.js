import {OPEN_STATUSES} from '../../../domain/tasks.js';
import {DAY, toIso, toMillis} from '../../../domain/time.js';
import {newId, updateRow} from '../../db/queries.js';
import {changed, disconnect, toDirectorsAnd} from '../../gateways/events.js';
import {newCode} from '../accounts/codes.js';
import {notify} from '../notifications/notify.js';
import {catchUp} from '../rules/settle.js';
import {editTask, toTask} from '../tasks/store.js';
import {movePay} from './pay.js';

const INVITE_DAYS = 14;
const NO_CODE = {inviteCode: null, inviteExpiresAt: null};

export const freshInviteCode = async ({db, now}) => ({
    inviteCode: await newCode(db),
    inviteExpiresAt: toIso(toMillis(now) + INVITE_DAYS * DAY),
});

const heldBy =
    ({academyId, userId}) =>
    (eb) =>
        eb.and({academyId, assigneeId: userId, deletedAt: null});

const announceWork = ({emit}, academyId, userIds) =>
    ['tasks', 'rules'].forEach((topic) => emit(toDirectorsAnd(academyId, userIds, changed(topic))));

const flagTasks = ({db, now}, member, needsReassignment) =>
    db
        .updateTable('tasks')
        .set((eb) => ({needsReassignment, updatedAt: now, version: eb('version', '+', 1)}))
        .where(heldBy(member))
        .where('status', 'in', OPEN_STATUSES)
        .execute();

const changeRules = async (tx, member, changes) => {
    await catchUp(tx, heldBy(member));
    await tx.db.updateTable('rules').set(changes).where(heldBy(member)).execute();
};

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
    if (!earlier) {
        await activate(tx, invite, {userId});
        return invite.id;
    }
    await movePay(tx, invite.id, earlier.id);
    await tx.db.deleteFrom('memberships').where('id', '=', invite.id).execute();
    await activate(tx, earlier, {
        phone: invite.phone ?? earlier.phone,
        bankMasked: invite.bankMasked ?? earlier.bankMasked,
    });
    await flagTasks(tx, earlier, 0);
    await changeRules(tx, earlier, {needsReassignment: 0, active: 0, resumeOn: null});
    announceWork(tx, earlier.academyId, []);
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
    await changeRules(tx, member, {needsReassignment: 1});
    await flagTasks(tx, member, 1);
    announceWork(tx, member.academyId, []);
};

/** Gives a member's open tasks and rules to another. Rules that the removal paused run again. */
export const handOver = async (tx, member, assigneeId) => {
    if (!member.userId) return {tasks: 0, rules: 0};
    const rules = await tx.db.selectFrom('rules').select('id').where(heldBy(member)).execute();
    await changeRules(tx, member, {assigneeId, needsReassignment: 0});

    const rows = await tx.db
        .selectFrom('tasks')
        .selectAll()
        .where(heldBy(member))
        .where('status', 'in', OPEN_STATUSES)
        .execute();
    for (const row of rows) await editTask(tx, toTask(row), {assigneeId});
    if (rows.length)
        await notify(tx, [
            {academyId: member.academyId, userId: assigneeId, type: 'task:handover', count: rows.length},
        ]);
    announceWork(tx, member.academyId, [member.userId, assigneeId]);
    return {tasks: rows.length, rules: rules.length};
};
