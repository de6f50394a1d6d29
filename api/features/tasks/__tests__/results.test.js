import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NEEDS} from '../../../../domain/taskFields.js';
import {isLateReport, resultOf} from '../../../../domain/taskResult.js';
import * as flow from '../../../../domain/tasks.js';
import {assignTask, reportTask, seoulIso} from '../../../../testing/academy.js';
import {drawWorksheet} from '../../../../testing/pictures.js';
import {sceneFor} from '../../../../testing/scene.js';
import {isUnfinished} from '../store.js';

const EVENING = seoulIso('2027-03-01 21:50');
const MORNING = '2027-03-02 08:00';

const setUp = async (t) => {
    const scene = await sceneFor(t);
    const {database, clock} = scene.backend.services;
    const rows = database.read.selectFrom('tasks').selectAll().orderBy('id');
    return {
        ...scene,
        rows,
        assign: (fields) => assignTask(scene.director, scene.instructor, fields),
        results: async () => (await rows.execute()).map((row) => resultOf(row, clock())),
    };
};

test('should judge a report by when it was made, and keep when it arrived', async (t) => {
    const {backend, instructor, task, assign, results} = await setUp(t);
    const [unclaimed, ahead] = [await assign(), await assign()];
    backend.setTime(MORNING);
    const reports = [
        await reportTask(instructor, task, {madeAt: EVENING}),
        await reportTask(instructor, unclaimed),
        await reportTask(instructor, ahead, {madeAt: seoulIso('2230-01-01 00:00')}),
    ];
    const now = seoulIso(MORNING);
    assert.deepEqual(
        reports.map(({madeAt, submittedAt, late}) => [madeAt, submittedAt, late]),
        [
            [EVENING, now, false],
            [now, now, true],
            [now, now, true],
        ],
    );
    assert.deepEqual(await results(), ['on_time', 'late', 'late']);
});

test('should date a step from a clock that was reset to 1970 at the task’s arrival', async (t) => {
    const {backend, instructor, task} = await setUp(t);
    backend.setTime(MORNING);
    assert.equal((await reportTask(instructor, task, {madeAt: '1970-01-01T00:00:00Z'})).madeAt, task.createdAt);
});

test('should go by the first report, whatever a redo does to the deadline', async (t) => {
    const {backend, director, instructor, task, assign, results} = await setUp(t);
    const second = await assign();
    const punctual = await reportTask(instructor, task);
    backend.setTime(MORNING);
    const late = await reportTask(instructor, second);
    await director.post(`/reports/${punctual.id}/review`, {result: 'redo', comment: 'Again'});
    await director.post(`/reports/${late.id}/review`, {
        result: 'redo',
        comment: 'Again',
        dueAt: seoulIso('2027-03-05 22:00'),
    });

    assert.equal((await reportTask(instructor, task, {madeAt: EVENING})).madeAt, seoulIso(MORNING));
    await reportTask(instructor, second);
    assert.deepEqual(await results(), ['on_time', 'late']);
});

test('should count a cleared miss, and no task that was deleted before its deadline', async (t) => {
    const {backend, director, task, assign, results} = await setUp(t);
    const cleared = await assign();
    await assign({dueAt: seoulIso(MORNING)});
    await director.delete(`/tasks/${task.id}`);
    backend.setTime(MORNING);
    await director.delete(`/tasks/${cleared.id}`);
    assert.deepEqual(await results(), [null, 'missed', 'open']);
});

test('should charge nobody with a deadline or a redo from before the task was theirs', async (t) => {
    const {backend, director, instructor, colleague, task, assign, results} = await setUp(t);
    const redone = await reportTask(instructor, await assign());
    await director.post(`/reports/${redone.id}/review`, {result: 'redo', comment: 'Again'});
    backend.setTime(MORNING);
    await director.patch(`/tasks/${task.id}`, {assigneeId: colleague.id});
    await director.patch(`/tasks/${redone.taskId}`, {assigneeId: colleague.id, dueAt: seoulIso('2027-03-03 22:00')});

    const report = await reportTask(colleague, task, {madeAt: EVENING});
    assert.deepEqual([report.madeAt, isLateReport(report.task, report)], [seoulIso(MORNING), false]);
    assert.deepEqual(await results(), [null, 'open']);
    assert.equal((await colleague.all('/summary'))[0].redone, 0);
});

test('should finish a check-only task at done, and still take a report for it', async (t) => {
    const {backend, director, instructor, assign, results} = await setUp(t);
    const [task, unticked] = [
        await assign({needs: 'check', subItems: [{text: 'One'}]}),
        await assign({needs: 'check'}),
    ];
    await instructor.patch(`/tasks/${unticked.id}`, {status: 'done'});
    backend.setTime(MORNING);
    const done = await instructor.patch(`/tasks/${task.id}/sub-items/${task.subItems[0].id}`, {
        checked: true,
        madeAt: EVENING,
    });
    assert.deepEqual([done.status, done.overdue, (await director.get('/home')).toReview], ['done', false, []]);
    assert.equal((await instructor.patch(`/tasks/${unticked.id}`, {status: 'todo'})).overdue, true);

    const report = await reportTask(instructor, task);
    assert.deepEqual([report.task.status, isLateReport(report.task, report)], ['submitted', false]);
    assert.deepEqual((await results()).slice(1), ['on_time', 'missed']);
});

test('should follow a change of what a done task needs, from when it was done', async (t) => {
    const {backend, director, instructor, task, results} = await setUp(t);
    const path = `/tasks/${task.id}`;
    backend.setTime(MORNING);
    await instructor.patch(path, {status: 'done', madeAt: EVENING});
    await director.patch(path, {dueAt: seoulIso('2027-03-01 23:00')});
    assert.equal((await director.patch(path, {needs: 'check'})).finishedAt, EVENING);
    assert.deepEqual(await results(), ['on_time']);
    await director.patch(path, {needs: 'photo'});
    assert.deepEqual(await results(), ['missed']);
});

test('should refuse a report without a photo where one is needed, by the file’s content', async (t) => {
    const {instructor, assign} = await setUp(t);
    const {id: taskId} = await assign({needs: 'photo'});
    await instructor.patch(`/tasks/${taskId}`, {status: 'done'});
    const fake = await instructor.upload('photo.jpg', Buffer.from('Not a picture'));
    for (const body of [{memo: 'Done'}, {attachmentIds: [fake.id]}])
        assert.equal(await instructor.refusal('POST', '/reports', {taskId, ...body}), '400 photo_required');

    const photo = await instructor.upload('scan', await drawWorksheet(0, {width: 30, height: 40}));
    assert.equal((await instructor.post('/reports', {taskId, attachmentIds: [photo.id]})).task.reportCount, 1);
});

test('should find the same tasks unfinished in SQL as in the app', async (t) => {
    const {backend, assign, rows} = await setUp(t);
    for (const needs of NEEDS) {
        for (const status of flow.TASK_STATUSES) {
            const {id} = await assign({needs});
            await backend.services.transact([], ({db}) =>
                db.updateTable('tasks').set({status}).where('id', '=', id).execute(),
            );
        }
    }
    const found = await rows.where(isUnfinished).execute();
    assert.equal(found.length, 9);
    assert.deepEqual(found, (await rows.execute()).filter(flow.isUnfinished));
});
