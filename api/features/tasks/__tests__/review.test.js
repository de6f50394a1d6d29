import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask, reportTask, seoulIso} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';
import {listen} from '../../../../testing/socket.js';

const review = (director, report, body) => director.post(`/reports/${report.id}/review`, body);

test('should keep both rounds and list the task once after a redo', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    await review(director, await reportTask(instructor, task, {memo: 'First'}), {
        result: 'redo',
        comment: 'Add scores',
    });
    assert.equal((await instructor.get('/home')).redo[0].redoComment, 'Add scores');
    const second = await reportTask(instructor, task, {memo: 'Second'});

    assert.deepEqual(
        (await director.get('/home')).toReview.map(({report}) => report.id),
        [second.id],
    );
    await review(director, second, {result: 'accepted'});
    const {reports, history, status} = await director.get(`/tasks/${task.id}`);
    assert.equal(status, 'accepted');
    assert.deepEqual(
        reports.map((report) => [report.memo, report.reviewResult]),
        [
            ['First', 'redo'],
            ['Second', 'accepted'],
        ],
    );
    assert.deepEqual(
        history.map((entry) => entry.status),
        ['todo', 'done', 'submitted', 'redo', 'submitted', 'accepted'],
    );
});

test('should refuse a report on a todo task, an empty report, and a redo without a comment', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    assert.equal(await instructor.refusal('POST', '/reports', {taskId: task.id, memo: 'x'}), '409 task_not_done');
    assert.equal(
        await instructor.refusal('POST', '/reports', {taskId: task.id, memo: ' \n\u3164'}),
        '400 report_empty',
    );
    const report = await reportTask(instructor, task);
    assert.equal(
        await director.refusal('POST', `/reports/${report.id}/review`, {result: 'redo', comment: '  '}),
        '400 comment_required',
    );
    assert.equal((await director.get(`/tasks/${task.id}`)).status, 'submitted');
});

test('should let the first of two decisions win, and never apply an old one to a new round', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const report = await reportTask(instructor, task);
    const decide = (body) => director.send('POST', `/reports/${report.id}/review`, body);
    const replies = await Promise.all(['One', 'Two'].map((comment) => decide({result: 'redo', comment})));
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);

    await reportTask(instructor, task);
    assert.equal((await decide({result: 'accepted'})).status, 409);
});

test('should flag a redo after the deadline as overdue, unless it sets a new one', async (t) => {
    const {backend, director, instructor, task} = await sceneFor(t);
    const first = await reportTask(instructor, task);
    backend.setTime('2027-03-02 10:00');
    await review(director, first, {result: 'redo', comment: 'Again'});
    const home = await instructor.get('/home');
    assert.deepEqual([home.redo[0].overdue, home.overdue], [true, []]);

    const second = await reportTask(instructor, task);
    await review(director, second, {result: 'redo', comment: 'Again', dueAt: seoulIso('2027-03-03 18:00')});
    const after = await instructor.get(`/tasks/${task.id}`);
    assert.equal(after.overdue, false);
    assert.deepEqual(
        after.reports.map((report) => report.late),
        [false, true],
    );
});

test('should order To review by when each pending report came', async (t) => {
    const {backend, director, instructor, colleague, task} = await sceneFor(t);
    const other = await assignTask(director, colleague);
    const first = await reportTask(instructor, task);
    backend.setTime('2027-03-01 09:00');
    await reportTask(colleague, other);
    await review(director, first, {result: 'redo', comment: 'Again'});
    backend.setTime('2027-03-01 10:00');
    await reportTask(instructor, task);
    assert.deepEqual(
        (await director.get('/home')).toReview.map((entry) => entry.task.id),
        [other.id, task.id],
    );
});

test('should store one report when a lost reply is retried, even at the same moment', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    await instructor.patch(`/tasks/${task.id}`, {status: 'done'});
    const send = () => instructor.post('/reports', {taskId: task.id, memo: 'Once'}, {'Idempotency-Key': 'k1'});
    const [first, ...repeats] = await Promise.all([send(), send(), send()]);
    assert.deepEqual(repeats, [first, first]);
    assert.equal((await director.get(`/tasks/${task.id}`)).reports.length, 1);
    assert.equal((await director.all('/notifications')).length, 1);
    assert.equal(
        await instructor.refusal('POST', '/notifications/read', {}, {'Idempotency-Key': 'k1'}),
        '409 key_reused',
    );
});

test('should send live events only to those who may see the task', async (t) => {
    const {director, instructor, colleague, task} = await sceneFor(t);
    const [toDirector, toInstructor, toColleague] = await Promise.all([director, instructor, colleague].map(listen));
    await review(director, await reportTask(instructor, task), {result: 'redo', comment: 'Again'});

    assert.equal((await toDirector.next('task:changed')).taskId, task.id);
    assert.equal((await toDirector.next('push')).notification.type, 'task:reported');
    assert.equal((await toInstructor.next('push')).notification.type, 'task:redo');
    await toColleague.flush();
    assert.deepEqual(toColleague.messages, [{type: 'ready'}]);
});

const reportSeveral = async ({director, instructor}, count) => {
    const reports = [];
    while (reports.length < count) reports.push(await reportTask(instructor, await assignTask(director, instructor)));
    return reports;
};

test('should accept a selection, and leave what is decided, deleted or a newer round as it is', async (t) => {
    const scene = await sceneFor(t);
    const {director, instructor} = scene;
    const reports = await reportSeveral(scene, 5);
    const [first, second, redone, unselected, deleted] = reports;
    await review(director, redone, {result: 'redo', comment: 'Again'});
    await reportTask(instructor, redone.task);
    await director.delete(`/tasks/${deleted.taskId}`);
    const ids = [first, second, redone, deleted].map(({id}) => id);

    assert.equal(await director.refusal('POST', '/reports/accept', {ids: [...ids, 'none']}), '404 not_found');
    assert.deepEqual(await director.post('/reports/accept', {ids}), {accepted: 2});
    assert.deepEqual(await director.post('/reports/accept', {ids}), {accepted: 0});
    const tasks = await Promise.all(
        [first, second, redone, unselected].map(({taskId}) => director.get(`/tasks/${taskId}`)),
    );
    assert.deepEqual(
        tasks.map(({status, reports: rounds}) => `${status} ${rounds.map(({reviewResult}) => reviewResult)}`),
        ['accepted accepted', 'accepted accepted', 'submitted redo,pending', 'submitted pending'],
    );
});

test('should tell the director a report’s neighbours in the queue, and what follows a decision', async (t) => {
    const scene = await sceneFor(t);
    const {director, instructor} = scene;
    const [first, deleted, second, third] = await reportSeveral(scene, 4);
    await director.delete(`/tasks/${deleted.taskId}`);
    const placeOf = async ({taskId}, reader = director) => (await reader.get(`/tasks/${taskId}`)).reviewQueue;

    assert.deepEqual(await Promise.all([first, second, third].map((report) => placeOf(report))), [
        {position: 1, count: 3, previousTaskId: null, nextTaskId: second.taskId},
        {position: 2, count: 3, previousTaskId: first.taskId, nextTaskId: third.taskId},
        {position: 3, count: 3, previousTaskId: second.taskId, nextTaskId: null},
    ]);
    assert.equal(await placeOf(first, instructor), null);

    const following = [];
    for (const report of [second, third, first])
        following.push((await review(director, report, {result: 'accepted'})).nextTaskId);
    assert.deepEqual(following, [third.taskId, first.taskId, null]);
});
