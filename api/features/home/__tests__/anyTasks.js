import * as fc from 'fast-check';
import {NEEDS} from '../../../../domain/taskFields.js';
import {TASK_STATUSES} from '../../../../domain/tasks.js';
import {addDays, DAY, startOfDay, toIso, toMillis} from '../../../../domain/time.js';
import {createAcademy, setRule, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {newId, updateRow} from '../../../db/queries.js';
import {presentTask} from '../../tasks/present.js';
import {createTask} from '../../tasks/store.js';

/** The first of a month, so that deadlines fall on both sides of its edge. */
export const TODAY = '2027-03-01';

/** Few distinct instants, so that they tie and fall on the edges of Seoul's days. */
const instants = (min, max) =>
    fc
        .tuple(fc.integer({min, max}), fc.constantFrom(0, 1, DAY / 2, DAY - 1))
        .map(([day, offset]) => toIso(toMillis(startOfDay(TODAY)) + day * DAY + offset));

const plans = fc.record({
    dueAt: instants(-2, 4),
    assignedAt: instants(-4, -2),
    actedAt: instants(-2, 0),
    status: fc.constantFrom(...TASK_STATUSES, 'todo', 'todo', 'todo', 'done', 'submitted'),
    needs: fc.constantFrom(...NEEDS),
    wasSentBack: fc.boolean(),
    assignee: fc.constantFrom(...Array(6).fill('instructor'), 'colleague', 'director'),
    rule: fc.constantFrom(0, 1, 2, 3, 4),
    place: fc.constantFrom(...Array(12).fill('shown'), 'deleted', 'elsewhere'),
});

const storePlan = async (tx, {staff, ruleIds, otherAcademyId}, plan, earlier) => {
    const {status, needs, actedAt, dueAt, place} = plan;
    const ruleId = place === 'elsewhere' ? undefined : ruleIds[plan.rule];
    const isReported = ['submitted', 'redo', 'accepted'].includes(status);
    const created = await createTask(tx, {
        academyId: place === 'elsewhere' ? otherAcademyId : staff.director.academy.id,
        assigneeId: staff[plan.assignee].id,
        creatorId: staff.director.id,
        title: `Task ${earlier.length}`,
        subItems: ['확인 "하기"'],
        dueAt,
        status,
        needs,
        recurringRuleId: ruleId,
        // A rule's first is dated tomorrow, as after the clock was set back.
        occurrenceDate:
            ruleId && addDays(TODAY, 1 - earlier.filter(({task}) => task.recurringRuleId === ruleId).length),
    });
    const past = {
        assignedAt: plan.assignedAt,
        reportCount: Number(isReported),
        finishedAt: isReported || (status === 'done' && needs === 'check') ? actedAt : null,
        redoAt: status === 'redo' || (isReported && plan.wasSentBack) ? actedAt : null,
        deletedAt: place === 'deleted' ? actedAt : null,
    };
    await updateRow(tx.db, 'tasks', created.id, past);
    const task = {...created, ...past};
    const report = {
        id: newId(),
        academyId: task.academyId,
        taskId: task.id,
        authorId: task.assigneeId,
        memo: `Memo ${earlier.length}`,
        attachments: '[]',
        submittedAt: actedAt,
        deadline: dueAt,
        reviewResult: status === 'submitted' ? 'pending' : status,
    };
    if (isReported) await tx.db.insertInto('reports').values(report).execute();
    return {task, report, place};
};

/**
 * Calls `check({...staff, shown, stored, now})` on generated academies. `shown` are the `{task, report}` that lists may
 * draw on, and `stored` the academy's task rows, deleted ones too. The instructor has two rules, which are paused.
 */
export const forAnyTasks = async (t, check, numRuns = 30) => {
    const backend = await backendFor(t);
    const staff = await createAcademy(backend.url);
    const ruleIds = [];
    while (ruleIds.length < 2) {
        const {id} = await setRule(staff.director, staff.instructor);
        ruleIds.push((await staff.director.patch(`/rules/${id}`, {active: false})).id);
    }
    const scene = {staff, ruleIds, otherAcademyId: (await signUpDirector(backend.url)).academy.id};

    const academies = fc.array(plans, {maxLength: 180, size: 'max'});
    const property = fc.asyncProperty(academies, instants(0, 0), async (generated, now) => {
        backend.setTime(toMillis(now));
        const entries = await backend.services.transact([], async (tx) => {
            for (const table of ['reports', 'tasks']) await tx.db.deleteFrom(table).execute();
            const made = [];
            for (const plan of generated) made.push(await storePlan(tx, scene, plan, made));
            return made;
        });
        const shown = entries
            .filter(({place}) => place === 'shown')
            .map(({task, report}) => ({task: presentTask(task, now), report}));
        const stored = entries.filter(({place}) => place !== 'elsewhere').map(({task}) => task);
        await check({...staff, shown, stored, now});
    });
    await fc.assert(property, {seed: 20270301, numRuns, endOnFailure: true});
};
