import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask, reportTask, seoulIso} from '../../../../testing/academy.js';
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

test('should push what it stores, and nothing for an edit or a refused write', async (t) => {
    const {director, colleague} = await sceneFor(t);
    const socket = await listen(colleague);
    const task = await assignTask(director, colleague);
    await director.patch(`/tasks/${task.id}`, {title: 'Changed', assigneeId: colleague.id});
    await assert.rejects(reportTask(colleague, task, {attachmentIds: ['unknown']}), /attachment_unknown/);

    await socket.flush();
    const pushed = socket.messages.filter(({type}) => type === 'push').map(({notification}) => notification);
    assert.equal(pushed.length, 1);
    assert.deepEqual(await colleague.all('/notifications'), pushed);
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
