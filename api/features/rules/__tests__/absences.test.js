import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seoulIso} from '../../../../testing/academy.js';
import {academyOfThree, alertsOf, march, setGroup} from '../../../../testing/rules.js';

const away = (director, person, [first, last], substitute) => {
    const [from, to] = march(first, last);
    return director.post('/absences', {userId: person.id, from, to, substituteId: substitute?.id});
};

test('should give an absent instructor’s tasks to the substitute, but nobody one task twice', async (t) => {
    const {director, lee, park, choi, holders, liveThrough} = await academyOfThree(t);
    await setGroup(director, [lee, park]);
    await away(director, lee, [1, 1], park);
    await away(director, lee, [2, 3], choi);
    await away(director, park, [3, 3], choi);
    await away(director, park, [4, 4]);
    await liveThrough(1, 2, 3, 4);
    assert.deepEqual(await holders(), ['03-01 Park', '03-02 Choi', '03-02 Park', '03-03 Choi', '03-04 Lee']);
});

test('should move what has arrived and is untouched, and leave what was begun', async (t) => {
    const {director, lee, choi, holders, liveThrough} = await academyOfThree(t);
    await setGroup(director, [lee]);
    await setGroup(director, [lee]);
    await liveThrough(1);
    const [begun] = await lee.all('/tasks');
    await lee.patch(`/tasks/${begun.id}/sub-items/${begun.subItems[0].id}`, {checked: true});
    await away(director, lee, [1, 1], choi);

    assert.deepEqual(await holders(), ['03-01 Choi', '03-01 Lee']);
    assert.deepEqual([(await lee.all('/tasks'))[0].id, await alertsOf(choi)], [begun.id, ['task:assigned']]);
});

test('should count no miss for sick days that are entered afterwards', async (t) => {
    const {director, lee, liveThrough} = await academyOfThree(t);
    const {path} = await setGroup(director, [lee]);
    await liveThrough(1, 2, 3);
    await away(director, lee, [1, 2]);

    const days = await director.all(`${path}/days?month=2027-03`);
    assert.deepEqual(
        days.map(({outcome}) => outcome),
        ['away', 'away', 'created'],
    );
    assert.equal((await lee.all('/summary?month=2027-03'))[0].missed, 0);
    assert.deepEqual(await alertsOf(lee), ['task:assigned']);
});

test('should pass over someone who is away in turns, also for today’s, and have them next on their return', async (t) => {
    const {director, lee, park, choi, holders, liveThrough} = await academyOfThree(t);
    await setGroup(director, [lee, park, choi], {inTurns: true});
    await liveThrough(1);
    await away(director, lee, [1, 2]);
    await liveThrough(2, 3, 4);
    assert.deepEqual(await holders(), ['03-01 Park', '03-02 Choi', '03-03 Lee', '03-04 Park']);
});

test('should give one coming date to a substitute, and the next to the usual instructor', async (t) => {
    const {director, lee, choi, holders, liveThrough} = await academyOfThree(t);
    const {id} = await setGroup(director, [lee]);
    const cover = {date: '2027-03-01', substituteId: choi.id};
    assert.deepEqual((await director.post(`/rules/${id}/substitutes`, cover)).substitutes, [cover]);
    assert.deepEqual([(await choi.get('/home')).later.length, (await lee.get('/home')).later.length], [1, 0]);

    await liveThrough(1, 2);
    assert.deepEqual(await holders(), ['03-01 Choi', '03-02 Lee']);
});

test('should send a monthly task on a closed day, and move its deadline past closures and absences', async (t) => {
    const {director, lee, liveThrough} = await academyOfThree(t);
    const deadlines = async () => (await lee.all('/tasks')).map(({dueAt}) => dueAt);
    await setGroup(director, [lee], {frequency: 'monthly', monthDay: 1, dueTime: '18:00'});
    await director.post('/closures', {from: '2027-03-01', to: '2027-03-02'});
    await away(director, lee, [3, 3]);
    await liveThrough(1);
    assert.deepEqual(await deadlines(), [seoulIso('2027-03-04 18:00')]);

    await away(director, lee, [1, 5]);
    assert.deepEqual(await deadlines(), [seoulIso('2027-03-06 18:00')]);
});

test('should give nothing to a substitute who has left', async (t) => {
    const {director, lee, choi, holders, liveThrough} = await academyOfThree(t);
    const {id} = await setGroup(director, [lee]);
    await away(director, lee, [1, 1], choi);
    await director.post(`/rules/${id}/substitutes`, {date: '2027-03-02', substituteId: choi.id});
    await director.delete(`/members/${choi.membership.id}`);
    await liveThrough(1, 2);
    assert.deepEqual(await holders(), ['03-02 Lee']);
    await assert.rejects(away(director, lee, [3, 3], choi), /assignee_inactive/);
});
