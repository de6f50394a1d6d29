import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';

const upload = (person, name) => person.upload(name, Buffer.from(name));
const statusFor = async (person, {blobUrl}) => (await person.send('GET', blobUrl)).status;

test('should let a file be read through every task that carries it, and no longer', async (t) => {
    const {director, instructor, colleague} = await sceneFor(t);
    const [list, key] = [await upload(director, 'list.txt'), await upload(director, 'key.txt')];
    const task = await assignTask(director, instructor, {attachmentIds: [key.id, list.id]});
    const access = () =>
        Promise.all([instructor, colleague].flatMap((person) => [list, key].map((file) => statusFor(person, file))));
    assert.deepEqual((await instructor.get(`/tasks/${task.id}`)).attachments, [key, list]);

    const copy = await assignTask(director, colleague, {attachmentIds: [list.id]});
    assert.deepEqual(await access(), [200, 200, 200, 403]);
    await director.patch(`/tasks/${task.id}`, {attachmentIds: [key.id]});
    assert.deepEqual(await access(), [403, 200, 200, 403]);
    await director.patch(`/tasks/${task.id}`, {assigneeId: colleague.id});
    await director.delete(`/tasks/${copy.id}`);
    assert.deepEqual(await access(), [403, 403, 403, 200]);
});

test('should attach only one’s own uploads, to a task or a comment', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const path = `/tasks/${task.id}`;
    const attachmentIds = [(await upload(instructor, 'private.txt')).id];
    const body = {
        title: 'Look',
        dueAt: task.dueAt,
        assigneeId: instructor.id,
        assigneeIds: [instructor.id],
        attachmentIds,
    };
    for (const route of [
        ['POST', '/tasks'],
        ['POST', '/tasks/batch'],
        ['PATCH', path],
        ['POST', `${path}/comments`],
    ]) {
        assert.equal(await director.refusal(...route, body), '403 attachment_not_yours');
        assert.equal(await director.refusal(...route, {...body, attachmentIds: ['none']}), '400 attachment_unknown');
    }
});

test('should keep the files of tasks and comments when unused uploads go', async (t) => {
    const {backend, director, task} = await sceneFor(t);
    const files = await Promise.all(['given', 'said', 'unused'].map((name) => upload(director, name)));
    await director.patch(`/tasks/${task.id}`, {attachmentIds: [files[0].id]});
    await director.post(`/tasks/${task.id}/comments`, {attachmentIds: [files[1].id]});
    backend.setTime('2027-04-01 08:00');
    await backend.jobs.runNow('unused uploads');
    assert.deepEqual(await Promise.all(files.map((file) => statusFor(director, file))), [200, 200, 404]);
});
