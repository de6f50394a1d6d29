/** Passes on what a member still has to do. What they missed stays theirs. */
import {isInTurns, peopleOf} from '../../../domain/recurrence.js';
import {ended, isSameDuty, staffed} from '../../../domain/recurrenceChanges.js';
import {isOverdue} from '../../../domain/tasks.js';
import {notify, settleAlerts} from '../notifications/store.js';
import {prepareAcademy} from '../rules/changes.js';
import {clearTasks, selectMissed} from '../rules/results.js';
import {involving, loadRules, saveRule, toGroups} from '../rules/store.js';
import {countComingEvents, passEventsOn} from '../schedule/store.js';
import {deleteTask} from '../tasks/changes.js';
import {editTask, isUnfinished, selectTasks, toTask} from '../tasks/store.js';

const missedBy = (ctx, {academyId, userId}) => selectMissed(ctx, academyId).where('assigneeId', '=', userId);

const loadWork = async (ctx, member) => {
    const {academyId, userId} = member;
    const tasks = await selectTasks(ctx.db, academyId)
        .selectAll()
        .where('assigneeId', '=', userId)
        .where(isUnfinished)
        .where('id', 'not in', missedBy(ctx, member).select('id'))
        .orderBy('dueAt')
        .execute();
    return {tasks: tasks.map(toTask), rules: await loadRules(ctx.db, academyId, involving(userId))};
};

/** What a handover would move. A rule's `sharedWith` names those who have that recurring task already. */
export const previewHandover = async (ctx, member) => {
    const {tasks, rules} = await loadWork(ctx, member);
    const all = await loadRules(ctx.db, member.academyId, (eb) => eb('needsReassignment', '=', 0));
    return {
        tasks: tasks.map((task) => ({
            id: task.id,
            title: task.title,
            dueAt: task.dueAt,
            overdue: isOverdue(task, ctx.now),
        })),
        rules: rules.map((rule) => ({
            id: rule.id,
            title: rule.template.title,
            sharedWith: all.filter((other) => isSameDuty(rule, other)).flatMap(peopleOf),
        })),
        missed: (await missedBy(ctx, member).select('id').execute()).length,
        events: await countComingEvents(ctx, member),
    };
};

const passRuleOn = (rule, {from, to, theirs, now}) => {
    if (!isInTurns(rule) && theirs.some((own) => isSameDuty(rule, own))) return ended(rule, now);
    const people = new Set(peopleOf(rule).map((userId) => (userId === from ? to : userId)));
    return staffed(rule, [...people], isInTurns(rule));
};

/** Those of `tasks` that the successor has too, for the same date and by whatever way. A redo is work of its own. */
const twinsAmong = async (db, tasks, academyId, assigneeId) => {
    const occurrences = tasks.filter((task) => task.recurringRuleId && !task.reportCount);
    if (!occurrences.length) return [];
    const rows = await db.selectFrom('rules').selectAll().where('academyId', '=', academyId).execute();
    const rules = toGroups(rows).flat();
    const ruleOf = (task) => rules.find(({id}) => id === task.recurringRuleId);
    const dates = occurrences.map((task) => task.occurrenceDate);
    const theirs = await selectTasks(db, academyId)
        .select(['recurringRuleId', 'occurrenceDate'])
        .where('assigneeId', '=', assigneeId)
        .where('occurrenceDate', 'in', dates)
        .execute();
    return occurrences.filter((task) =>
        theirs.some((own) => own.occurrenceDate === task.occurrenceDate && isSameDuty(ruleOf(task), ruleOf(own))),
    );
};

/** What `exceptIds` names stays for another handover. Overdue tasks get the deadline `dueAt`, where one is given. */
export const handOver = async (tx, member, {assigneeId, exceptIds = [], dueAt, withEvents = true}) => {
    const {db, now} = tx;
    const {academyId} = member;
    await prepareAcademy(tx, academyId);
    const work = await loadWork(tx, member);
    const theirs = await loadRules(db, academyId, involving(assigneeId));
    const parties = {from: member.userId, to: assigneeId, theirs, now};
    const [tasks, rules] = [work.tasks, work.rules].map((items) => items.filter(({id}) => !exceptIds.includes(id)));
    const twins = await twinsAmong(db, tasks, academyId, assigneeId);

    const {cleared} = await clearTasks(tx, missedBy(tx, member));
    const moved = {tasks: 0, rules: 0};
    for (const rule of rules.map((own) => passRuleOn(own, parties))) {
        await saveRule(db, rule);
        if (!rule.deletedAt) moved.rules += 1;
    }
    for (const task of tasks) {
        if (twins.includes(task)) {
            await deleteTask(tx, task, {isQuiet: true});
            continue;
        }
        await settleAlerts(tx, {taskId: task.id});
        await editTask(tx, task, {assigneeId, ...(dueAt && isOverdue(task, now) && {dueAt})});
        moved.tasks += 1;
    }

    const count = moved.tasks + moved.rules;
    if (count) await notify(tx, [{academyId, userId: assigneeId, type: 'task:handover', count}]);
    return {...moved, cleared, events: withEvents ? await passEventsOn(tx, member, assigneeId) : 0};
};
