import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {groupHome} from '../../../../domain/home.js';
import {LIMITS} from '../../../../domain/limits.js';
import {isOpen, PROGRESS_STATUSES, TASK_STATUSES} from '../../../../domain/tasks.js';
import {addDays, DAY, dateOf, startOfDay, toIso, toMillis} from '../../../../domain/time.js';
import {createAcademy, setRule, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {newId, updateRow} from '../../../db/queries.js';
import {presentTask} from '../../tasks/present.js';
import {createTask} from '../../tasks/store.js';

const TODAY = '2027-03-01';

/** Few distinct instants, so that they tie and fall on the edges of Seoul's days. */
const instants = (days) =>
    fc
        .tuple(days, fc.constantFrom(0, 1, DAY / 2, DAY - 1))
        .map(([day, offset]) => toMillis(startOfDay(TODAY)) + day * DAY + offset);

const plans = fc.record({
    dueAt: instants(fc.integer({min: -2, max: 4})).map(toIso),
    submittedAt: instants(fc.constant(-3)).map(toIso),
    status: fc.constantFrom(...TASK_STATUSES, 'todo', 'todo', 'done'),
    assignee: fc.constantFrom('instructor', 'instructor', 'instructor', 'instructor', 'colleague', 'director'),
    rule: fc.constantFrom(0, 1, 2),
    place: fc.constantFrom(...Array(8).fill('shown'), 'deleted', 'elsewhere'),
});

const storePlan = async (tx, {staff, ruleIds, otherAcademyId}, plan, index) => {
    const task = await createTask(tx, {
        academyId: plan.place === 'elsewhere' ? otherAcademyId : staff.director.academy.id,
        assigneeId: staff[plan.assignee].id,
        creatorId: staff.director.id,
        title: `Task ${index}`,
        subItems: ['확인 "하기"'],
        dueAt: plan.dueAt,
        status: plan.status,
        recurringRuleId: ruleIds[plan.rule] ?? null,
        occurrenceDate: ruleIds[plan.rule] ? addDays(TODAY, -index) : null,
    });
    if (plan.place === 'deleted') await updateRow(tx.db, 'tasks', task.id, {deletedAt: tx.now});
    const report = {
        id: newId(),
        academyId: task.academyId,
        taskId: task.id,
        authorId: task.assigneeId,
        memo: `Memo ${index}`,
        attachments: '[]',
        submittedAt: plan.submittedAt,
        deadline: task.dueAt,
        reviewResult: task.status === 'submitted' ? 'pending' : task.status,
    };
    if (['submitted', 'redo', 'accepted'].includes(task.status))
        await tx.db.insertInto('reports').values(report).execute();
    return {task, report, isShown: plan.place === 'shown'};
};

/** Calls `check(staff, shown, now)` on generated academies. `shown` are the `{task, report}` that Home may draw on. */
const forAnyTasks = async (t, check) => {
    const backend = await backendFor(t);
    const staff = await createAcademy(backend.url);
    const rules = [await setRule(staff.director, staff.instructor), await setRule(staff.director, staff.instructor)];
    const otherAcademyId = (await signUpDirector(backend.url)).academy.id;
    const scene = {staff, ruleIds: rules.map((rule) => rule.id), otherAcademyId};

    const property = fc.asyncProperty(
        fc.array(plans, {maxLength: 140, size: 'max'}),
        instants(fc.constant(0)),
        async (generated, time) => {
            backend.setTime(time);
            const stored = await backend.services.transact([], async (tx) => {
                for (const table of ['reports', 'tasks']) await tx.db.deleteFrom(table).execute();
                const entries = [];
                for (const plan of generated) entries.push(await storePlan(tx, scene, plan, entries.length));
                return entries;
            });
            const now = toIso(time);
            const shown = stored.filter((entry) => entry.isShown);
            await check(
                staff,
                shown.map(({task, report}) => ({task: presentTask(task, now), report})),
                now,
            );
        },
    );
    await fc.assert(property, {seed: 20270301, numRuns: 40});
};

test('should give an instructor what the domain makes of all their tasks', async (t) => {
    const seen = {hasCut: false, hasFolded: false};
    await forAnyTasks(t, async ({instructor}, shown, now) => {
        const own = shown.map((entry) => entry.task).filter((task) => task.assigneeId === instructor.id);
        const model = groupHome(own, now);
        const upcoming = model.upcoming.slice(0, LIMITS.upcomingTasks);
        assert.deepEqual(await instructor.get('/home'), {...model, upcoming});
        seen.hasCut ||= upcoming.length < model.upcoming.length;
        seen.hasFolded ||= model.overdue.some((task) => task.missedCount > 1);
    });
    assert.deepEqual(seen, {hasCut: true, hasFolded: true});
});

test('should give the director the pending reports, oldest first, and today’s progress', (t) =>
    forAnyTasks(t, async ({director, instructor, colleague}, shown) => {
        const home = await director.get('/home');

        const pending = shown
            .filter(({task}) => task.status === 'submitted')
            .sort((a, b) => toMillis(a.report.submittedAt) - toMillis(b.report.submittedAt));
        const brief = ({task, report}) => [task, report.id, report.memo];
        assert.deepEqual(home.toReview.map(brief), pending.map(brief));

        const progress = [director, instructor, colleague].map(({id: userId}) => {
            const own = shown.map((entry) => entry.task).filter((task) => task.assigneeId === userId);
            const today = own.filter((task) => dateOf(task.dueAt) === TODAY);
            return {
                userId,
                done: today.filter((task) => PROGRESS_STATUSES.includes(task.status)).length,
                total: today.length,
                overdue: own.filter((task) => isOpen(task) && dateOf(task.dueAt) < TODAY).length,
            };
        });
        assert.deepEqual(
            home.progress,
            progress.filter(({userId, total, overdue}) => userId !== director.id || total || overdue),
        );
    }));
