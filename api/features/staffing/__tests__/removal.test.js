import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {test} from 'node:test';
import {assignTask, joinWithCode, reportTask, setRule} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';
import {listen} from '../../../../testing/socket.js';

const pathOf = (person) => `/members/${person.membership.id}`;

/** One task of the instructor's in each status, titled by it. */
const assignEachStatus = async ({director, instructor, task}) => {
    await director.patch(`/tasks/${task.id}`, {title: 'todo'});
    const done = await assignTask(director, instructor, {title: 'done'});
    await instructor.patch(`/tasks/${done.id}`, {status: 'done'});
    const reports = {};
    for (const title of ['submitted', 'redo', 'accepted'])
        reports[title] = await reportTask(instructor, await assignTask(director, instructor, {title}));
    for (const result of ['redo', 'accepted'])
        await director.post(`/reports/${reports[result].id}/review`, {result, comment: 'Noted'});
    return reports;
};

const titlesWhere = async (director, isWanted) =>
    (await director.all('/tasks'))
        .filter(isWanted)
        .map(({title}) => title)
        .sort();
const flagged = (director) => titlesWhere(director, (task) => task.needsReassignment);

test('should shut a removed instructor out at once, on open sockets too', async (t) => {
    const {director, instructor, colleague} = await sceneFor(t);
    const [own, other] = await Promise.all([instructor, colleague].map(listen));
    assert.equal((await director.delete(pathOf(instructor))).status, 'inactive');

    assert.equal(await own.closed, 4403);
    assert.deepEqual(own.messages, [{type: 'ready'}]);
    assert.deepEqual([(await other.next('changed')).topic, (await other.next('changed')).topic], ['rules', 'members']);
    assert.equal(await instructor.refusal('GET', '/home'), '403 removed');
    assert.equal(await (await listen(instructor)).closed, 4403);
    assert.equal((await director.delete(pathOf(instructor))).status, 'inactive');
});

test('should never remove the owner', async (t) => {
    const {director} = await sceneFor(t);
    assert.equal(await director.refusal('DELETE', pathOf(director)), '409 owner_stays');
});

test('should flag open tasks, and keep a submitted report reviewable', async (t) => {
    const scene = await sceneFor(t);
    const {director, instructor, colleague, task} = scene;
    const {submitted} = await assignEachStatus(scene);
    await assignTask(director, colleague, {title: 'A colleague’s'});
    await director.delete(pathOf(instructor));
    assert.deepEqual(await flagged(director), ['done', 'redo', 'todo']);

    assert.equal((await director.get('/home')).toReview[0].report.id, submitted.id);
    await director.post(`/reports/${submitted.id}/review`, {result: 'redo', comment: 'Again'});
    await director.patch(`/tasks/${task.id}`, {assigneeId: colleague.id});
    assert.deepEqual(await flagged(director), ['done', 'redo', 'submitted']);
});

test('should pause a removed instructor’s rules, and leave them paused on return', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    const rule = await setRule(director, instructor);
    await director.delete(pathOf(instructor));
    assert.equal((await director.get(`/rules/${rule.id}`)).active, false);

    backend.setTime('2027-03-03 08:00');
    const {code} = await director.post('/invites', {name: 'Lee'});
    await joinWithCode(backend.url, code, {email: instructor.user.email});
    await backend.advance('2027-03-03 10:00');
    await director.patch(`/rules/${rule.id}`, {active: true});
    await backend.advance('2027-03-04 10:00');
    assert.deepEqual(
        (await director.all(`/tasks?ruleId=${rule.id}`)).map((task) => task.occurrenceDate),
        ['2027-03-04'],
    );
});

test('should hand open tasks and rules over to a colleague, with one alert', async (t) => {
    const scene = await sceneFor(t);
    const {backend, director, instructor, colleague} = scene;
    await assignEachStatus(scene);
    const rule = await setRule(director, instructor);
    await director.delete(pathOf(instructor));

    const moved = await director.post(`${pathOf(instructor)}/handover`, {assigneeId: colleague.id});
    assert.deepEqual(moved, {tasks: 3, rules: 1, cleared: 0, events: 0});
    assert.deepEqual(await titlesWhere(director, (task) => task.assigneeId === colleague.id), ['done', 'redo', 'todo']);
    assert.deepEqual(await flagged(director), []);
    assert.deepEqual(
        (await colleague.all('/notifications')).map(({type, count}) => [type, count]),
        [['task:handover', 4]],
    );
    await backend.advance('2027-03-01 09:00');
    assert.equal((await colleague.all(`/tasks?ruleId=${rule.id}`)).length, 1);
});

test('should revive a membership only by a personal invite, with its history and the invite’s pay', async (t) => {
    const {backend, director, instructor, task} = await sceneFor(t);
    const asBefore = {email: instructor.user.email};
    await director.patch(pathOf(instructor), {payType: 'hourly', payAmount: 15000, bankAccount: '110-123-456789'});
    await director.delete(pathOf(instructor));
    await assert.rejects(joinWithCode(backend.url, director.academy.inviteCode, asBefore), /personal_invite_needed/);
    assert.equal(await director.refusal('POST', `${pathOf(instructor)}/admit`), '409 not_waiting');

    backend.setTime('2027-06-10 10:00');
    const invite = await director.post('/invites', {name: 'Lee'});
    await director.patch(pathOf(invite), {payType: 'hourly', payAmount: 18000});
    const back = await joinWithCode(backend.url, invite.code, asBefore);

    const {id, status, joinedAt, bankMasked, payRates} = back.membership;
    assert.deepEqual(
        [id, status, joinedAt, bankMasked],
        [instructor.membership.id, 'active', instructor.membership.joinedAt, '***-***-**6789'],
    );
    assert.deepEqual(
        payRates.map((rate) => [rate.fromMonth, rate.payAmount]),
        [
            ['0000-01', 15000],
            ['2027-06', 18000],
        ],
    );
    assert.equal((await back.get(`/tasks/${task.id}`)).needsReassignment, false);
    assert.equal((await director.all('/members')).length, 3);
});

test('should give a removed instructor’s history to nobody else who takes the invite', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    await director.delete(pathOf(instructor));
    const {code} = await director.post('/invites', {name: 'Teacher Lee', email: instructor.user.email});
    const namesake = await joinWithCode(backend.url, code);
    assert.deepEqual(await namesake.all('/tasks'), []);
    assert.equal(await instructor.refusal('GET', '/home'), '403 removed');
});

test('should refuse a write whose body was still arriving at the removal', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const write = request(`${instructor.url}/tasks/${task.id}`, {
        method: 'PATCH',
        headers: {
            authorization: `Bearer ${instructor.token}`,
            'content-type': 'application/json',
            expect: '100-continue',
        },
    });
    await once(write, 'continue');
    await director.delete(pathOf(instructor));

    const [reply] = await once(write.end('{"status": "done"}'), 'response');
    assert.equal(reply.resume().statusCode, 403);
    assert.equal((await director.get(`/tasks/${task.id}`)).status, 'todo');
});
