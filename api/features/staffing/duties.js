/** What becomes of a member's tasks and rules when they leave or return. */
import {staffed} from '../../../domain/recurrenceChanges.js';
import {dateOf} from '../../../domain/time.js';
import {prepareAcademy} from '../rules/changes.js';
import {involving, loadRules, saveRule, selectRules} from '../rules/store.js';
import {isUnfinished} from '../tasks/store.js';

const flagTasks = ({db, now}, {academyId, userId}, needsReassignment) =>
    db
        .updateTable('tasks')
        .set((eb) => ({needsReassignment, updatedAt: now, version: eb('version', '+', 1)}))
        .where((eb) => eb.and({academyId, assigneeId: userId, deletedAt: null}))
        .where(isUnfinished)
        .execute();

const changeRules = async (tx, {academyId, userId}, change) => {
    await prepareAcademy(tx, academyId);
    for (const rule of await loadRules(tx.db, academyId, involving(userId))) await saveRule(tx.db, change(rule));
};

const endCovering = async ({db, now}, {academyId, userId}) => {
    await db
        .updateTable('absences')
        .set({substituteId: null})
        .where((eb) => eb.and({academyId, substituteId: userId}))
        .where('to', '>=', dateOf(now))
        .execute();
    await db
        .deleteFrom('rule_skips')
        .where('substituteId', '=', userId)
        .where('ruleId', 'in', selectRules(db, academyId).select('id'))
        .execute();
};

export const suspendDuties = async (tx, member) => {
    await changeRules(tx, member, (rule) => {
        const others = rule.turnIds.filter((userId) => userId !== member.userId);
        return others.length ? staffed(rule, others, true) : {...rule, needsReassignment: true};
    });
    await endCovering(tx, member);
    await flagTasks(tx, member, 1);
};

export const restoreDuties = async (tx, member) => {
    await changeRules(tx, member, (rule) => ({...rule, needsReassignment: false, active: false, resumeOn: null}));
    await flagTasks(tx, member, 0);
};
