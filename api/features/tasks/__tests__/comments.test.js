import assert from 'node:assert/strict';
import {test} from 'node:test';
import {timelineOf} from '../../../../domain/taskTimeline.js';
import {reportTask, seoulIso} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';
import {listen} from '../../../../testing/socket.js';

const setUp = async (t) => {
    const scene = await sceneFor(t);
    const path = `/tasks/${scene.task.id}`;
    return {
        ...scene,
        path,
        say: (author, text, fields) => author.post(`${path}/comments`, {text, ...fields}),
        check: (madeAt) =>
            scene.instructor.patch(`${path}/sub-items/${scene.task.subItems[0].id}`, {checked: true, madeAt}),
    };
};

test('should keep comments of both sides in one timeline, until the task is accepted', async (t) => {
    const {director, instructor, task, path, say} = await setUp(t);
    await say(instructor, ' Which class? ');
    await say(director, 'Class 2');
    const report = await reportTask(instructor, task);
    const file = await instructor.upload('scores.txt', Buffer.from('90'));
    assert.deepEqual((await say(instructor, undefined, {attachmentIds: [file.id]})).attachments, [file]);
    assert.equal(await instructor.refusal('POST', `${path}/comments`, {text: ' \u3164\n'}), '400 comment_empty');
    await director.post(`/reports/${report.id}/review`, {result: 'accepted', comment: 'Thanks'});

    const stored = await instructor.get(path);
    assert.deepEqual(
        timelineOf(stored).map(({kind, comment}) => (comment ? [comment.authorId, comment.text] : kind)),
        [
            'created',
            [instructor.id, 'Which class?'],
            [director.id, 'Class 2'],
            'done',
            'submitted',
            [instructor.id, ''],
            'accepted',
        ],
    );
    assert.deepEqual([stored.commentCount, stored.reports[0].reviewComment], [3, 'Thanks']);
    for (const author of [director, instructor])
        assert.equal(await author.refusal('POST', `${path}/comments`, {text: 'More'}), '409 task_accepted');
});

test('should bring a comment live to the other side alone', async (t) => {
    const {director, instructor, colleague, task, say} = await setUp(t);
    const [toInstructor, toColleague] = await Promise.all([instructor, colleague].map(listen));
    await say(director, 'By six, please');
    assert.equal((await toInstructor.next('task:changed')).taskId, task.id);
    assert.equal((await toInstructor.next('push')).notification.details.text, 'By six, please');
    await toColleague.flush();
    assert.deepEqual([toColleague.messages, await director.all('/notifications')], [[{type: 'ready'}], []]);
});

test('should count a task as seen from the assignee’s first look or step, until it changes', async (t) => {
    const {backend, director, instructor, task, path, check} = await setUp(t);
    const seenAt = async () => (await director.get(path)).seenAt;
    await Promise.all([instructor.get(path), director.post(`${path}/seen`)]);
    assert.equal(await seenAt(), null);

    await instructor.post(`${path}/seen`);
    backend.setTime('2027-03-01 09:00');
    await instructor.post(`${path}/seen`);
    await director.patch(path, {title: task.title});
    assert.equal(await seenAt(), seoulIso('2027-03-01 08:00'));

    assert.equal((await director.patch(path, {title: 'Changed'})).seenAt, null);
    assert.equal((await check()).seenAt, seoulIso('2027-03-01 09:00'));

    await director.post(`/reports/${(await reportTask(instructor, task)).id}/review`, {
        result: 'redo',
        comment: 'Again',
    });
    assert.equal(await seenAt(), null);
});

test('should not take what was queued before a change as having seen it', async (t) => {
    const {backend, director, instructor, path, say, check} = await setUp(t);
    const madeAt = seoulIso('2027-03-01 08:30');
    backend.setTime('2027-03-01 09:00');
    await director.patch(path, {title: 'Changed'});
    await say(director, 'Use the new list');
    await check(madeAt);
    await say(instructor, 'Starting now', {madeAt});

    const {seenAt, comments} = await director.get(path);
    assert.deepEqual([seenAt, comments[0].seenAt, comments[1].madeAt], [null, null, madeAt]);
    assert.deepEqual(
        (await instructor.all('/notifications')).map(({readAt}) => readAt),
        [null, null, null],
    );
});

test('should count a comment as seen when the other side looks at it or answers, and no later one', async (t) => {
    const {director, instructor, colleague, path, say} = await setUp(t);
    const seen = async () => (await director.get(path)).comments.map(({seenAt}) => Boolean(seenAt));
    const {version} = await say(director, 'One');
    await say(director, 'Two');
    await instructor.post(`${path}/seen`, {version});
    assert.deepEqual(await seen(), [false, false]);

    await say(instructor, 'Three');
    await director.patch(path, {assigneeId: colleague.id});
    await colleague.post(`${path}/seen`);
    assert.deepEqual(await seen(), [true, true, false]);
    await director.post(`${path}/seen`);
    assert.deepEqual(await seen(), [true, true, true]);
});
