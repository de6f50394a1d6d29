import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask, reportTask, setRule} from '../../../../testing/academy.js';
import {PUBLIC_URL, reachableAcademyFor} from '../../../../testing/reachable.js';
import {createFallback} from '../../staffing/fallback.js';

const PHONE = '+821055556666';

const setUp = async (t, env) => {
    const scene = await reachableAcademyFor(t, env);
    const {backend, director, instructor, send} = scene;
    await director.patch(`/members/${instructor.membership.id}`, {phone: PHONE});
    await director.patch('/academy', {fallbackLanguage: 'en'});
    const sentAt = async (time) => {
        await backend.advance(`2027-03-${time}`);
        await backend.jobs.runNow('alert fallback');
        return send();
    };
    return {...scene, sentAt};
};

test('should send a task that is unread after 10 minutes once, by SMS, or by e-mail without a number', async (t) => {
    const {director, instructor, colleague, sentAt} = await setUp(t);
    const first = await assignTask(director, instructor, {title: 'Lock up'});
    const second = await assignTask(director, colleague, {title: 'Lock up'});
    const textOf = ({id}) => `[Sample Academy] 1 unread alert\nNew task: Lock up\n${PUBLIC_URL}/app/tasks/${id}`;

    assert.deepEqual(await sentAt('01 08:09:59'), []);
    assert.deepEqual(await sentAt('01 08:10'), [
        [PHONE, textOf(first)],
        [colleague.user.email, textOf(second)],
    ]);
    assert.deepEqual(await sentAt('01 09:00'), []);
});

test('should bundle a person’s alerts, and hold them from 23:00 to 08:00', async (t) => {
    const {backend, director, instructor, sentAt} = await setUp(t);
    await director.patch('/academy', {fallbackLanguage: 'ko'});
    const task = await assignTask(director, instructor, {title: '단어 시험 채점'});
    const report = await reportTask(instructor, task);
    backend.setTime('2027-03-01 22:50');
    await director.post(`/reports/${report.id}/review`, {result: 'redo', comment: '도윤이 점수가 빠졌어요'});
    await director.post(`/tasks/${task.id}/comments`, {text: '내일까지 부탁해요'});
    await assignTask(director, instructor, {title: '교재 주문'});

    assert.deepEqual([await sentAt('01 23:00'), await sentAt('02 07:59')], [[], []]);
    const lines = [
        '보완 요청: 단어 시험 채점',
        '댓글: 단어 시험 채점',
        '새 업무: 교재 주문',
        `${PUBLIC_URL}/app/alerts`,
    ];
    assert.deepEqual(await sentAt('02 08:00'), [[PHONE, `[Sample Academy] 읽지 않은 알림 3건\n${lines.join('\n')}`]]);
});

test('should send nothing that was read, deleted, foreseen, or is for someone who has left', async (t) => {
    const {director, instructor, colleague, sentAt} = await setUp(t);
    await instructor.post('/notifications/read', {subjectId: (await assignTask(director, instructor)).id});
    await director.delete(`/tasks/${(await assignTask(director, instructor)).id}`);
    await setRule(director, instructor);
    await assignTask(director, colleague);
    await director.delete(`/members/${colleague.membership.id}`);
    assert.deepEqual([await sentAt('01 09:00'), await sentAt('01 09:30')], [[], []]);
    assert.equal((await instructor.get('/notifications/unread')).count, 2);
});

test('should be off until the director switches it on, and then leave older alerts alone', async (t) => {
    const {director, instructor, sentAt} = await setUp(t);
    assert.equal(director.academy.fallbackLanguage, null);
    await director.patch('/academy', {fallbackLanguage: null});
    await assignTask(director, instructor);
    assert.deepEqual(await sentAt('01 08:30'), []);
    await director.patch('/academy', {fallbackLanguage: 'en'});
    assert.deepEqual(await sentAt('01 09:00'), []);
});

test('should send one message when two servers look at once, and no link without a public address', async (t) => {
    const {backend, director, instructor, send} = await setUp(t, {});
    await assignTask(director, instructor, {title: 'Lock up'});
    backend.setTime('2027-03-01 08:10');
    await Promise.all([1, 2].map(() => createFallback(backend.services)(new AbortController().signal)));
    assert.deepEqual(await send(), [
        [PHONE, '[Sample Academy] 1 unread alert\nNew task: Lock up\nOpen Academy Staff to read on.'],
    ]);
});
