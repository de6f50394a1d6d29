import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask, reportTask, seoulIso} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';

const unread = async (person) =>
    (await person.all('/notifications')).flatMap(({type, readAt}) => (readAt ? [] : type.replace('task:', '')));

test('should tell the assignee of an edit, with the new deadline, and of none that changed nothing', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const path = `/tasks/${task.id}`;
    await instructor.post(`${path}/seen`);
    await director.patch(path, {title: task.title, assigneeId: instructor.id, subItems: task.subItems});
    assert.deepEqual(await unread(instructor), []);

    const dueAt = seoulIso('2027-03-01 18:00');
    await director.patch(path, {dueAt});
    const [{type, actorName, details}] = await instructor.all('/notifications');
    assert.deepEqual([type, actorName, details], ['task:changed', 'Director Kim', {dueAt}]);

    await instructor.patch(path, {status: 'done'});
    assert.deepEqual(await unread(instructor), []);
});

test('should replace a person’s alerts with one when their task is given away or deleted', async (t) => {
    const {director, instructor, colleague, task} = await sceneFor(t);
    const path = `/tasks/${task.id}`;
    await director.post(`${path}/comments`, {text: 'Soon, please'});
    await director.patch(path, {assigneeId: colleague.id, title: 'Only for Park'});
    assert.deepEqual([await unread(instructor), await unread(colleague)], [['given_away'], ['assigned']]);
    assert.equal((await instructor.all('/notifications'))[0].title, task.title);

    await reportTask(colleague, task);
    await director.delete(path);
    assert.deepEqual([await unread(director), await unread(colleague)], [[], ['deleted']]);
});

test('should settle a report’s alert with any decision, and ring for an acceptance only with a comment', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const report = async () => reportTask(instructor, await assignTask(director, instructor));
    const [plain, praised, redone, selected] = [
        await reportTask(instructor, task),
        await report(),
        await report(),
        await report(),
    ];
    assert.deepEqual([await unread(director), await unread(instructor)], [Array(4).fill('reported'), []]);

    await director.post(`/reports/${plain.id}/review`, {result: 'accepted', comment: ' '});
    await director.post('/reports/accept', {ids: [selected.id]});
    assert.deepEqual(await unread(instructor), []);
    await director.post(`/reports/${praised.id}/review`, {result: 'accepted', comment: 'Well done'});
    await director.post(`/reports/${redone.id}/review`, {result: 'redo', comment: 'Again'});
    assert.deepEqual([await unread(director), await unread(instructor)], [[], ['redo', 'accepted']]);

    await reportTask(instructor, redone.task);
    assert.deepEqual(await unread(instructor), ['accepted']);
});

test('should keep a comment’s alert through a check, until the task is looked at', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const path = `/tasks/${task.id}`;
    await director.post(`${path}/comments`, {text: 'Soon, please'});
    await instructor.patch(path, {status: 'done'});
    assert.deepEqual(await unread(instructor), ['comment']);
    await instructor.post(`${path}/seen`);
    assert.deepEqual(await unread(instructor), []);
});
