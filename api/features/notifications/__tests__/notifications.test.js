import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask, reportTask, seoulIso, setRule, START} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';
import {listen} from '../../../../testing/socket.js';

const fieldOfAlerts = async (person, field) =>
    (await person.all('/notifications?limit=1')).map((alert) => alert[field]);

test('should alert each side of the review loop, newest first', async (t) => {
    const {director, instructor, colleague, task} = await sceneFor(t);
    for (const result of ['redo', 'accepted'])
        await director.post(`/reports/${(await reportTask(instructor, task)).id}/review`, {result, comment: 'Noted'});

    assert.deepEqual(await fieldOfAlerts(instructor, 'type'), ['task:accepted', 'task:redo', 'task:assigned']);
    assert.deepEqual(await fieldOfAlerts(director, 'type'), ['task:reported', 'task:reported']);
    assert.deepEqual(await fieldOfAlerts(director, 'taskId'), [task.id, task.id]);
    assert.deepEqual(await colleague.all('/notifications'), []);
});

test('should answer a ping on the socket, and ignore any other message', async (t) => {
    const socket = await listen((await sceneFor(t)).instructor);
    for (const message of ['not JSON', 'null', '{"type":"other"}', '{"type":"ping"}']) socket.send(message);
    await socket.flush();
    assert.deepEqual(socket.messages, [{type: 'ready'}, {type: 'pong'}]);
});

test('should push what it stores, and nothing for a refused write', async (t) => {
    const {director, colleague} = await sceneFor(t);
    const socket = await listen(colleague);
    const task = await assignTask(director, colleague);
    const stored = await colleague.all('/notifications');
    await assert.rejects(reportTask(colleague, task, {attachmentIds: ['unknown']}), /attachment_unknown/);

    await socket.flush();
    const pushed = socket.messages.filter(({type}) => type === 'push').map(({notification}) => notification);
    assert.equal(pushed.length, 1);
    assert.deepEqual(stored, pushed);
});

test('should mark the named alerts or all as read, once, and only one’s own', async (t) => {
    const {backend, director, instructor, colleague} = await sceneFor(t);
    await assignTask(director, instructor);
    await assignTask(director, colleague);
    const [newer, older] = await fieldOfAlerts(instructor, 'id');

    await colleague.post('/notifications/read', {ids: [newer]});
    await instructor.post('/notifications/read', {ids: []});
    await instructor.post('/notifications/read', {ids: [older]});
    backend.setTime('2027-03-01 09:00');
    await instructor.post('/notifications/read');
    assert.deepEqual(await fieldOfAlerts(instructor, 'readAt'), ['2027-03-01 09:00', '2027-03-01 08:00'].map(seoulIso));
    assert.deepEqual(await fieldOfAlerts(colleague, 'readAt'), [null]);
});

const unreadOf = async (person) => (await person.get('/notifications/unread')).count;

test('should name who did it, and nobody for a recurring task', async (t) => {
    const {backend, director, instructor, task} = await sceneFor(t);
    const rule = await setRule(director, instructor);
    await backend.advance('2027-03-01 09:00');
    await reportTask(instructor, task, {memo: `Line one\n${'가'.repeat(200)}`});

    assert.deepEqual(await fieldOfAlerts(instructor, 'actorName'), [null, 'Director Kim']);
    assert.deepEqual((await fieldOfAlerts(instructor, 'details'))[0], {slotId: `${rule.id} 2027-03-01`});
    const [{actorName, details}] = await director.all('/notifications');
    assert.deepEqual([actorName, details.text], ['Teacher Lee', `Line one ${'가'.repeat(130)}…`]);
});

test('should count past one page, and tell every device when a subject is read', async (t) => {
    const {director, instructor, colleague, task} = await sceneFor(t);
    await Promise.all(Array.from({length: 110}, () => assignTask(director, instructor)));
    const otherDevice = await listen(instructor);
    await colleague.post('/notifications/read', {subjectId: task.id});
    assert.equal(await unreadOf(instructor), 111);

    await instructor.post('/notifications/read', {subjectId: task.id});
    await instructor.post('/notifications/read', {subjectId: task.id});
    await otherDevice.flush();
    assert.equal(await unreadOf(instructor), 110);
    assert.equal(otherDevice.messages.filter(({topic}) => topic === 'notifications').length, 1);
});

test('should leave no bell ringing once a report is made and reviewed', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const report = await reportTask(instructor, task);
    assert.deepEqual([await unreadOf(director), await unreadOf(instructor)], [1, 0]);
    await director.post(`/reports/${report.id}/review`, {result: 'accepted'});
    assert.deepEqual([await unreadOf(director), await unreadOf(instructor)], [0, 0]);
});

test('should drop alerts after 90 days, but not for a clock that jumps', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    backend.jumpClock('2030-03-01 08:00');
    await backend.jobs.runNow('old alerts');
    backend.jumpClock(START);
    await backend.jobs.runNow('old alerts');
    assert.equal(await unreadOf(instructor), 1);

    backend.setTime('2027-03-03 08:00');
    await assignTask(director, instructor, {title: 'Younger'});
    backend.setTime('2027-05-31 08:00');
    await backend.jobs.runNow('old alerts');
    assert.deepEqual(await fieldOfAlerts(instructor, 'title'), ['Younger']);
});

test('should put new alerts first again after a clock that was years ahead', async (t) => {
    const {backend, director, instructor, task} = await sceneFor(t);
    await setRule(director, instructor);
    const jumpTo = async (time) => {
        backend.jumpClock(time);
        for (const job of ['generator', 'early alerts']) await backend.jobs.runNow(job);
    };
    await jumpTo('2030-03-01 10:00');
    await assignTask(director, instructor, {title: 'Meanwhile'});
    assert.ok((await fieldOfAlerts(instructor, 'type')).includes('task:summary'));

    await jumpTo('2027-03-01 08:30');
    backend.setTime('2027-03-01 08:40');
    await assignTask(director, instructor, {title: 'Afterwards'});
    assert.deepEqual(await fieldOfAlerts(instructor, 'title'), ['Afterwards', 'Meanwhile', task.title]);

    await jumpTo('1970-01-02 09:00');
    assert.deepEqual(
        await fieldOfAlerts(instructor, 'createdAt'),
        ['08:40', '08:30', '08:00'].map((time) => seoulIso(`2027-03-01 ${time}`)),
    );
});
