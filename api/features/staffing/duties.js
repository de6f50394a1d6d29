/** What becomes of a member's tasks and rules when they leave, return or hand over. */
import {OPEN_STATUSES} from '../../../domain/tasks.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {notify} from '../notifications/store.js';
import {catchUp} from '../rules/settle.js';
import {editTask, toTask} from '../tasks/store.js';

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

export const suspendDuties = async (tx, member) => {
    await changeRules(tx, member, {needsReassignment: 1});
    await flagTasks(tx, member, 1);
    announceWork(tx, member.academyId, []);
};

export const restoreDuties = async (tx, member) => {
    await flagTasks(tx, member, 0);
    await changeRules(tx, member, {needsReassignment: 0, active: 0, resumeOn: null});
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
