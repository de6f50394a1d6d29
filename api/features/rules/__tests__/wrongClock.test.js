import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASSWORD, reportTask, seoul, setRule} from '../../../../testing/academy.js';
import {createClient} from '../../../../testing/client.js';
import {academyOfThree, academyWithRule, alertsOf, daysOf, setGroup, tasksOf} from '../../../../testing/rules.js';

const misread = async (backend, time) => {
    backend.jumpClock(time);
    await backend.jobs.runNow('generator');
};

test('should make up 62 days for a clock three years ahead, and take them back once it is corrected', async (t) => {
    const {backend, director, instructor, rule, path} = await academyWithRule(t);
    await misread(backend, '2030-03-01 10:00');
    assert.equal((await tasksOf(director, rule)).length, 62);

    await misread(backend, '2027-03-01 10:00');
    assert.deepEqual([await daysOf(director, rule), await alertsOf(instructor)], [[1], ['task:assigned']]);

    await director.patch(path, {template: {title: 'Renamed'}});
    await director.post('/closures', {from: '2027-03-02', to: '2027-03-02'});
    for (const day of [2, 3]) await backend.advance(`2027-03-0${day} 09:00`);
    assert.deepEqual(
        (await tasksOf(director, rule)).map(({title}) => title),
        ['Take attendance', 'Renamed'],
    );
    assert.deepEqual(
        [(await director.get(path)).lastGeneratedDate, (await alertsOf(instructor)).length],
        ['2027-03-03', 2],
    );
});

test('should bring dates that were taken back on their real days, in turn, and keep a task that was begun', async (t) => {
    const {backend, director, lee, park, choi, holders} = await academyOfThree(t);
    await setGroup(director, [lee, park, choi], {inTurns: true});
    await backend.advance('2027-03-01 09:00');
    await misread(backend, '2027-03-21 09:00');
    const [begun] = await choi.all('/tasks?date=2027-03-21');
    await choi.patch(`/tasks/${begun.id}/sub-items/${begun.subItems[0].id}`, {checked: true});

    await misread(backend, '2027-03-01 09:30');
    assert.deepEqual(await holders(), ['03-01 Lee', '03-21 Choi']);
    await backend.advance('2027-03-03 09:00');
    assert.deepEqual(await holders(), ['03-01 Lee', '03-02 Park', '03-03 Choi', '03-21 Choi']);
    await backend.advance('2027-03-25 09:00');
    assert.equal((await holders()).length, 25);
});

test('should take back a weekly task that was made less than a week ahead of the corrected clock', async (t) => {
    const {backend, director, colleague, rule} = await academyWithRule(t, {frequency: 'weekly', weekdays: [6]});
    await setRule(director, colleague);
    for (const day of ['06', '11']) await backend.advance(`2027-03-${day} 09:00`);
    await misread(backend, '2027-03-01 10:00');
    assert.deepEqual(await daysOf(director, rule), []);
    await backend.advance('2027-03-06 09:00');
    assert.deepEqual(await daysOf(director, rule), [6]);
});

test('should count today’s task, though a clock that was ahead made it after its deadline', async (t) => {
    const {backend, director, instructor, rule} = await academyWithRule(t);
    for (const time of ['2027-03-21 10:00', '2027-03-01 10:00']) await misread(backend, time);
    await reportTask(instructor, (await tasksOf(director, rule))[0]);
    assert.equal((await instructor.all('/summary?month=2027-03'))[0].onTime, 1);
});

test('should take back the early days of a rule that was deleted meanwhile', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t);
    await misread(backend, '2027-03-21 09:00');
    await director.delete(path);
    await misread(backend, '2027-03-01 09:30');
    await backend.advance('2027-03-03 09:00');
    assert.deepEqual(await daysOf(director, rule), [1]);
});

test('should take nothing back for a clock that reads 1970', async (t) => {
    const {backend, director, rule} = await academyWithRule(t);
    await backend.advance('2027-03-02 09:00');
    const before = await tasksOf(director, rule);
    for (const time of [0, seoul('2027-03-02 09:05')]) await misread(backend, time);
    assert.deepEqual(await tasksOf(director, rule), before);
});

test('should give a rule that was made in 1970 the last 62 days, none of them a miss', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t, {}, {time: '1970-01-01 10:00'});
    await misread(backend, '2027-03-01 10:00');
    const account = await backend.anonymous.post('/auth/login', {email: director.user.email, password: PASSWORD});
    const signedInAgain = createClient(backend.url, account);
    assert.deepEqual(
        [(await tasksOf(signedInAgain, rule)).length, (await signedInAgain.get(path)).missedCount],
        [62, 0],
    );
});
