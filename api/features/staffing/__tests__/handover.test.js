import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask, seoulIso} from '../../../../testing/academy.js';
import {academyOfThree, alertsOf, setGroup} from '../../../../testing/rules.js';

const pathOf = (person) => `/members/${person.membership.id}`;
const handOver = (director, from, to, fields) =>
    director.post(`${pathOf(from)}/handover`, {assigneeId: to.id, ...fields});

test('should leave missed days with the leaver, and pass on today’s and the rule', async (t) => {
    const {director, lee, park, holders, liveThrough} = await academyOfThree(t);
    const {path} = await setGroup(director, [lee]);
    await liveThrough(1, 2, 3);
    await director.delete(pathOf(lee));
    assert.equal(await director.refusal('PATCH', path, {active: true}), '409 rule_needs_assignee');
    assert.deepEqual(await handOver(director, lee, park), {tasks: 1, rules: 1, cleared: 2, events: 0});
    await liveThrough(4);

    assert.deepEqual([await holders(), (await director.get('/home')).handovers], [['03-03 Park', '03-04 Park'], []]);
    const [first] = await director.all(`${path}/days?month=2027-03`);
    assert.deepEqual([first.userId, first.result], [lee.id, 'missed']);
});

for (const [name, crews] of Object.entries({'as one': [['lee', 'park']], 'as two copies': [['lee'], ['park']]}))
    test(`should not double a recurring task that both have, set ${name}`, async (t) => {
        const academy = await academyOfThree(t);
        const {director, lee, park, holders, liveThrough} = academy;
        for (const crew of crews)
            await setGroup(
                director,
                crew.map((person) => academy[person]),
            );
        await liveThrough(1);
        await director.delete(pathOf(lee));
        assert.deepEqual((await director.get(`${pathOf(lee)}/handover`)).rules[0].sharedWith, [park.id]);
        await handOver(director, lee, park);
        await liveThrough(2);
        assert.deepEqual([await holders(), (await director.all('/rules')).length], [['03-01 Park', '03-02 Park'], 1]);
    });

for (const standIn of ['lee', 'park'])
    test(`should not double a day that the ${standIn === 'lee' ? 'leaver' : 'successor'} has as a substitute`, async (t) => {
        const academy = await academyOfThree(t);
        const {director, lee, park, choi, holders, liveThrough} = academy;
        await setGroup(director, [choi, standIn === 'lee' ? park : lee]);
        const today = {from: '2027-03-01', to: '2027-03-01'};
        await director.post('/absences', {...today, userId: choi.id, substituteId: academy[standIn].id});
        await liveThrough(1);
        await director.delete(pathOf(lee));
        await handOver(director, lee, park);
        assert.deepEqual(await holders(), ['03-01 Park']);
    });

test('should not double a day of a recurring task that the leaver was taken off', async (t) => {
    const {director, lee, park, holders, liveThrough} = await academyOfThree(t);
    const {path} = await setGroup(director, [lee, park]);
    await liveThrough(1);
    await director.patch(path, {assigneeIds: [park.id]});
    await director.delete(pathOf(lee));
    await handOver(director, lee, park);
    assert.deepEqual(await holders(), ['03-01 Park']);
});

test('should pass on a recurring task that has only its title and time in common with the successor’s', async (t) => {
    const {director, lee, park, holders, liveThrough} = await academyOfThree(t);
    await setGroup(director, [lee], {template: {title: 'Attendance', description: 'Class 3A'}});
    await setGroup(director, [park], {template: {title: 'Attendance', description: 'Class 2B'}});
    await liveThrough(1);
    await director.delete(pathOf(lee));
    await handOver(director, lee, park);
    await liveThrough(2);
    assert.deepEqual(await holders(), ['03-01 Park', '03-01 Park', '03-02 Park', '03-02 Park']);
});

test('should keep what is left out for another, and give overdue tasks the new deadline', async (t) => {
    const {backend, director, lee, park, choi} = await academyOfThree(t);
    const [dueAt, later] = ['2027-03-03 22:00', '2027-03-09 22:00'].map(seoulIso);
    await assignTask(director, lee);
    await assignTask(director, lee, {dueAt: later});
    const {id} = await setGroup(director, [lee], {startDate: '2027-03-05'});
    await director.post('/events', {
        type: 'class',
        title: 'Maths',
        start: dueAt,
        end: seoulIso('2027-03-03 23:00'),
        instructorIds: [lee.id],
    });
    await backend.advance('2027-03-02 10:00');
    await director.delete(pathOf(lee));

    await assert.rejects(handOver(director, lee, park, {dueAt: seoulIso('2027-03-02 09:00')}), /deadline_passed/);
    await handOver(director, lee, park, {exceptIds: [id], dueAt, withEvents: false});
    assert.deepEqual(
        (await park.all('/tasks')).map((task) => task.dueAt),
        [later, dueAt],
    );
    assert.deepEqual(await handOver(director, lee, choi), {tasks: 0, rules: 1, cleared: 0, events: 1});
    assert.deepEqual(await alertsOf(choi), ['task:handover 1']);
});

test('should keep a paused rule paused', async (t) => {
    const {director, lee, park, holders, liveThrough} = await academyOfThree(t);
    await director.patch((await setGroup(director, [lee])).path, {active: false});
    await director.delete(pathOf(lee));
    assert.equal((await handOver(director, lee, park)).rules, 1);
    await liveThrough(1);
    assert.deepEqual(await holders(), []);
});

test('should take a leaver out of turns, and stop when the last has left', async (t) => {
    const {director, lee, park, choi, holders, liveThrough} = await academyOfThree(t);
    const {path} = await setGroup(director, [lee, park], {inTurns: true});
    await director.delete(pathOf(lee));
    await liveThrough(1, 2);
    await director.delete(pathOf(park));
    await liveThrough(3);
    await director.patch(path, {assigneeIds: [choi.id]});
    await liveThrough(4);
    assert.deepEqual(await holders(), ['03-01 Park', '03-02 Park', '03-04 Choi']);
});
