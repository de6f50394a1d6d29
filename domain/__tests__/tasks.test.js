import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {
    checkSubItem,
    complete,
    deadlineForRedo,
    decide,
    edit,
    freshSubItems,
    isOverdue,
    madeAtOf,
    reopen,
    submit,
} from '../tasks.js';
import {timelineOf, wasDelayed} from '../taskTimeline.js';
import {HOUR, toIso} from '../time.js';

const SEEDED = {seed: 7, numRuns: 300};
const DUE = '2027-03-01T13:00:00.000Z';
const TOOLS = {newId: randomUUID, now: DUE};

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
    reopen,
    submit,
    accept: (task) => decide(task, {result: 'accepted'}),
    redo: (task) => decide(task, {result: 'redo', comment: 'Again'}),
    rename: (task) => edit(task, {title: 'Changed'}, TOOLS),
    addItem: (task) => edit(task, {subItems: [...task.subItems, {text: 'New'}]}, TOOLS),
    dropUnchecked: (task) => edit(task, {subItems: task.subItems.filter((item, i) => item.checked || !i)}, TOOLS),
    reassign: (task) => edit(task, {assigneeId: randomUUID()}, TOOLS),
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
        reopen: 'todo todo - - -',
        submit: '- submitted submitted - -',
        accept: '- - - accepted -',
        redo: '- - - redo -',
        rename: 'todo done redo - -',
        addItem: 'todo todo redo - -',
        dropUnchecked: 'done done redo - -',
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
                {...task, ...edit(task, {subItems: wanted}, TOOLS)}.subItems,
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
            const history = [{version: 1, status: 'todo'}];
            const expected = [{version: 1, kind: 'created'}];
            const [reports, comments] = [[], []];
            for (const step of steps) {
                const {status} = task;
                const version = expected.length + 1;
                task = take(task, step) ?? task;
                const entry = {version, kind: task.status === status ? 'comment' : task.status};
                if (entry.kind === 'comment') comments.push((entry.comment = {version}));
                else history.push({version, status: task.status});
                if (entry.kind === 'submitted') reports.push((entry.report = {memo: `Round ${reports.length}`}));
                if (entry.kind === 'redo') entry.text = reports.at(-1).reviewComment = `Comment ${reports.length}`;
                expected.push(entry);
            }
            assert.deepEqual(timelineOf({history, reports, comments}), expected);
        }),
        SEEDED,
    );
});

test('should call only an unreported or redone task overdue, and only after its deadline', () => {
    const overdueAt = (now) =>
        ['todo', 'done', 'submitted', 'redo', 'accepted'].filter((status) => isOverdue(taskIn(status), now));
    assert.deepEqual(overdueAt(DUE), []);
    assert.deepEqual(overdueAt(toIso(Date.parse(DUE) + 1)), ['todo', 'done', 'redo']);
});

test('should keep a device’s time between the task’s arrival or last redo, and now', () => {
    const instant = fc.nat(1000).map(toIso);
    fc.assert(
        fc.property(instant, fc.option(instant), instant, instant, (assignedAt, redoAt, claimed, now) => {
            const earliest = Math.max(Date.parse(assignedAt), Date.parse(redoAt ?? assignedAt));
            const wanted = Math.min(Math.max(Date.parse(claimed), earliest), Date.parse(now));
            assert.equal(madeAtOf({assignedAt, redoAt}, claimed, now), toIso(wanted));
            assert.equal(madeAtOf({assignedAt, redoAt}, undefined, now), now);
        }),
        SEEDED,
    );
});

test('should show both times only beyond five minutes', () => {
    const madeBefore = (ms) => wasDelayed(toIso(Date.parse(DUE) - ms), DUE);
    assert.deepEqual([madeBefore(300_000), madeBefore(300_001), wasDelayed(undefined, DUE)], [false, true, false]);
});

test('should propose the end of the next day for a redo within three hours of the deadline, or after it', () => {
    const proposedAt = (hours) => deadlineForRedo({dueAt: DUE}, Date.parse(DUE) + hours * HOUR);
    assert.deepEqual([-3, -2.9, 1, 2].map(proposedAt), [
        null,
        '2027-03-02T14:59:59.999Z',
        '2027-03-02T14:59:59.999Z',
        '2027-03-03T14:59:59.999Z',
    ]);
});
