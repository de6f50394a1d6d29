import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {checkSubItem, complete, decide, edit, freshSubItems, isOverdue, submit, timelineOf} from '../tasks.js';

const SEEDED = {seed: 7, numRuns: 300};
const DUE = '2027-03-01T13:00:00.000Z';

const taskIn = (status, checks = [true, false]) => ({
    id: 'task',
    status,
    assigneeId: 'lee',
    dueAt: DUE,
    subItems: freshSubItems('task', checks.map(String), randomUUID).map((item, i) => ({...item, checked: checks[i]})),
});

const STEPS = {
    checkLast: (task) => checkSubItem(task, task.subItems.at(-1).id, true),
    uncheckFirst: (task) => checkSubItem(task, task.subItems[0].id, false),
    complete,
    submit,
    accept: (task) => decide(task, {result: 'accepted'}),
    redo: (task) => decide(task, {result: 'redo', comment: 'Again'}),
    rename: (task) => edit(task, {title: 'Changed'}, randomUUID),
    addItem: (task) => edit(task, {subItems: [...task.subItems, {text: 'New'}]}, randomUUID),
    reassign: (task) => edit(task, {assigneeId: randomUUID()}, randomUUID),
};

const take = (task, step) => {
    try {
        return {...task, ...STEPS[step](task)};
    } catch (error) {
        assert.equal(error.status, 409);
        return null;
    }
};

test('should move each status as the flow says, and refuse the rest', () => {
    const statuses = ['todo', 'done', 'redo', 'submitted', 'accepted'];
    const outcomes = Object.keys(STEPS).map((step) => [
        step,
        statuses.map((status) => take(taskIn(status), step)?.status ?? '-').join(' '),
    ]);
    assert.deepEqual(Object.fromEntries(outcomes), {
        checkLast: 'done done redo - -',
        uncheckFirst: 'todo todo redo - -',
        complete: 'done done - - -',
        submit: '- submitted submitted - -',
        accept: '- - - accepted -',
        redo: '- - - redo -',
        rename: 'todo done redo - -',
        addItem: 'todo todo redo - -',
        reassign: 'todo todo redo - -',
    });
});

test('should give the same task when a check is sent twice', () => {
    const checks = fc.array(fc.boolean(), {minLength: 1});
    fc.assert(
        fc.property(
            fc.constantFrom('todo', 'done', 'redo'),
            checks,
            fc.nat(),
            fc.boolean(),
            (status, marks, n, value) => {
                const index = n % marks.length;
                const check = (task) => ({...task, ...checkSubItem(task, task.subItems[index].id, value)});
                const once = check(taskIn(status, marks));
                assert.deepEqual(
                    once.subItems.map((item) => item.checked),
                    marks.with(index, value),
                );
                assert.deepEqual(check(once), once);
            },
        ),
        SEEDED,
    );
});

test('should keep each sub-item’s id and check through any reordering and removal', () => {
    const edits = fc
        .array(fc.boolean())
        .chain((marks) => fc.tuple(fc.constant(marks), fc.shuffledSubarray([...marks.keys()])));
    fc.assert(
        fc.property(edits, ([marks, staying]) => {
            const task = taskIn('todo', marks);
            const wanted = staying.map((index) => ({id: task.subItems[index].id, text: 'Edited'}));
            assert.deepEqual(
                edit(task, {subItems: wanted}, randomUUID).subItems,
                staying.map((index, order) => ({...task.subItems[index], text: 'Edited', order})),
            );
        }),
        SEEDED,
    );
});

test('should put each round’s report and comment on its own entry, whatever happened between', () => {
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...Object.keys(STEPS)), {maxLength: 80, size: 'max'}), (steps) => {
            let task = taskIn('todo');
            const expected = [{status: 'todo'}];
            const reports = [];
            for (const step of steps) {
                const {status} = task;
                task = take(task, step) ?? task;
                if (task.status === status) continue;
                const entry = {status: task.status};
                if (step === 'submit') reports.push((entry.report = {memo: `Round ${reports.length}`}));
                if (status === 'submitted') entry.comment = reports.at(-1).reviewComment = `Comment ${reports.length}`;
                expected.push(entry);
            }
            assert.deepEqual(timelineOf({history: expected.map(({status}) => ({status})), reports}), expected);
        }),
        SEEDED,
    );
});

test('should call only an unreported or redone task overdue, and only after its deadline', () => {
    const overdueAt = (now) =>
        ['todo', 'done', 'submitted', 'redo', 'accepted'].filter((status) => isOverdue(taskIn(status), now));
    assert.deepEqual(overdueAt(DUE), []);
    assert.deepEqual(overdueAt(Date.parse(DUE) + 1), ['todo', 'done', 'redo']);
});
