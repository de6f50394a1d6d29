import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAcademy, seoul, seoulIso, setRule} from '../../../../testing/academy.js';
import {createStorage, startBackend} from '../../../../testing/backend.js';
import {createClient} from '../../../../testing/client.js';
import {academyWithRule, alertsOf, daysOf, tasksOf} from '../../../../testing/rules.js';
import {listen} from '../../../../testing/socket.js';
import {updateRow} from '../../../db/queries.js';

/** `start(time)` starts a backend on the same database each time. */
const sharedDatabase = async (t) => {
    const storage = await createStorage();
    const running = new Set();
    t.after(async () => {
        for (const backend of running) await backend.close();
        await storage.remove();
    });
    return async (time) => {
        const backend = await startBackend({storage, time});
        running.add(backend);
        return {...backend, stop: () => running.delete(backend) && backend.close()};
    };
};

const QUIET = {env: {LOG_LEVEL: 'silent'}};

test('should create exactly one task when the clock reaches Wednesday 09:00 twice', async (t) => {
    const {backend, director, rule} = await academyWithRule(t, {frequency: 'weekly', weekdays: [1, 3]});
    await backend.advance('2027-03-03 09:00');
    await backend.advance('2027-03-03 09:00');

    assert.equal((await director.all('/tasks?date=2027-03-03')).length, 1);
    assert.deepEqual(await daysOf(director, rule), [1, 3]);
});

test('should create the task at its time and no sooner, and tell the open app', async (t) => {
    const {backend, director, instructor, rule, path} = await academyWithRule(t);
    const socket = await listen(instructor);
    await backend.advance(seoul('2027-03-01 09:00') - 1);
    assert.deepEqual(await daysOf(director, rule), []);

    await backend.advance('2027-03-01 09:00');
    const [task] = (await instructor.get('/home')).today;
    assert.equal((await socket.next('task:changed')).taskId, task.id);
    assert.equal((await socket.next('push')).notification.taskId, task.id);
    assert.equal((await director.get(path)).lastGeneratedDate, '2027-03-01');
});

test('should create the task on its own tick, with no request to prompt it', async (t) => {
    const {backend, instructor} = await academyWithRule(t, {}, {settings: {manualJobs: false}});
    const socket = await listen(instructor);
    backend.setTime('2027-03-01 09:00');
    assert.equal((await socket.next('push')).notification.title, 'Take attendance');
});

for (const zone of ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
    test(`should date a Monday 08:00 task Monday, due at its end, on a server in ${zone}`, async (t) => {
        const TZ = process.env.TZ;
        t.after(() => (TZ === undefined ? delete process.env.TZ : (process.env.TZ = TZ)));
        process.env.TZ = zone;
        const schedule = {frequency: 'weekly', weekdays: [1], timeOfDay: '08:00'};
        const {backend, director, rule} = await academyWithRule(t, schedule, {time: '2027-02-28 12:00'});
        await backend.advance(Date.parse('2027-02-28T23:00:00Z'));

        assert.deepEqual(
            (await tasksOf(director, rule)).map((task) => [task.occurrenceDate, task.dueAt]),
            [['2027-03-01', '2027-03-01T14:59:59.999Z']],
        );
    });
}

test('should keep the first and the last minute of a day on that day', async (t) => {
    const {backend, director, instructor, rule} = await academyWithRule(t, {timeOfDay: '00:00'});
    const last = await setRule(director, instructor, {timeOfDay: '23:59'});
    await backend.advance('2027-03-02 00:00');
    assert.deepEqual([await daysOf(director, rule), await daysOf(director, last)], [[2], [1]]);
});

test('should give each day fresh sub-items, and leave the last day’s checked', async (t) => {
    const {backend, director, instructor, rule} = await academyWithRule(t);
    await backend.advance('2027-03-01 09:00');
    const [monday] = await tasksOf(director, rule);
    for (const {id} of monday.subItems) await instructor.patch(`/tasks/${monday.id}/sub-items/${id}`, {checked: true});
    await backend.advance('2027-03-02 09:00');

    const tasks = await tasksOf(director, rule);
    assert.deepEqual(
        tasks.map((task) => task.subItems.map((item) => item.checked)),
        [
            [true, true, true],
            [false, false, false],
        ],
    );
    assert.equal(new Set(tasks.flatMap((task) => task.subItems.map((item) => item.id))).size, 6);
});

test('should show today’s and one row for five ignored days', async (t) => {
    const {backend, director, instructor} = await academyWithRule(t);
    for (const day of [1, 2, 3, 4, 5, 6]) await backend.advance(`2027-03-0${day} 09:00`);

    const {today, overdue} = await instructor.get('/home');
    assert.deepEqual(
        [...today, ...overdue].map((task) => [task.occurrenceDate, task.missedCount]),
        [
            ['2027-03-06', undefined],
            ['2027-03-05', 5],
        ],
    );
    assert.deepEqual((await director.get('/home')).progress[0], {
        userId: instructor.id,
        done: 0,
        total: 1,
        overdue: 5,
        later: 0,
    });
});

test('should create each missed date once after a restart, with one summary alert', async (t) => {
    const start = await sharedDatabase(t);
    const before = await start('2027-03-01 08:00');
    const academy = await createAcademy(before.url);
    const rule = await setRule(academy.director, academy.instructor);
    await setRule(academy.director, academy.instructor, {timeOfDay: '15:00'});
    await before.stop();

    for (const time of ['2027-03-02 10:00', '2027-03-02 10:05']) {
        const after = await start(time);
        await after.advance(time);
        const [director, instructor, colleague] = Object.values(academy).map((who) => createClient(after.url, who));
        assert.deepEqual(
            (await tasksOf(director, rule)).map((task) => [task.dueAt, task.overdue]),
            [
                [seoulIso('2027-03-01 23:59:59.999'), true],
                [seoulIso('2027-03-02 23:59:59.999'), false],
            ],
        );
        assert.deepEqual([await alertsOf(instructor), await alertsOf(colleague)], [['task:summary 3'], []]);
        await after.stop();
    }
});

test('should finish a long outage’s backlog that a restart cut short', async (t) => {
    const start = await sharedDatabase(t);
    const first = await start();
    const {director, instructor} = await createAcademy(first.url);
    for (let count = 0; count < 12; count += 1) await setRule(director, instructor);
    const firstBatch = new Promise((resolve) => first.services.bus.subscribe(resolve));
    const cutShort = first.advance('2027-05-20 09:01');
    await firstBatch;
    await Promise.all([first.stop(), cutShort]);

    const second = await start('2027-05-20 09:02');
    const listed = () => createClient(second.url, director).all('/tasks');
    assert.ok((await listed()).length < 744);
    await second.advance('2027-05-20 09:02');

    const dates = (await listed()).map((task) => task.recurringRuleId + task.occurrenceDate);
    assert.deepEqual([dates.length, new Set(dates).size], [744, 744]);
    assert.deepEqual(await alertsOf(createClient(second.url, instructor)), ['task:summary 744']);
});

test('should give one task and one alert when several generators run at the same moment', async (t) => {
    const start = await sharedDatabase(t);
    const backends = [await start(), await start(), await start()];
    const {director, instructor, colleague} = await createAcademy(backends[0].url);
    const rules = [await setRule(director, instructor), await setRule(director, colleague)];

    for (const time of ['2027-03-01 09:00', '2027-03-04 10:00'])
        await Promise.all(backends.map((backend) => backend.advance(time)));

    for (const rule of rules) assert.deepEqual(await daysOf(director, rule), [1, 2, 3, 4]);
    for (const who of [instructor, colleague])
        assert.deepEqual(await alertsOf(who), ['task:assigned', 'task:summary 3']);
});

test('should double nothing when the clock goes back and passes the same times again', async (t) => {
    const {backend, director, instructor, rule} = await academyWithRule(t);
    for (const time of ['01 09:00', '02 09:00', '01 08:30', '01 09:00', '02 09:00', '03 09:00'])
        await backend.advance(`2027-03-${time}`);

    assert.deepEqual(await daysOf(director, rule), [1, 2, 3]);
    assert.equal((await alertsOf(instructor)).length, 3);
});

test('should run a rule that was set while the clock was a year ahead', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t, {}, {time: '2028-03-01 08:00'});
    await backend.advance('2027-03-01 08:00');
    assert.equal((await director.get(path)).nextDates[0], '2027-03-01');

    await backend.advance('2027-03-03 09:00');
    assert.deepEqual(await daysOf(director, rule), [1, 2, 3]);
});

test('should leave no backlog after the clock briefly read the year 2000', async (t) => {
    const {backend, director, rule} = await academyWithRule(t);
    await backend.advance('2000-01-01 00:00');
    await backend.advance('2027-03-02 09:00');
    assert.deepEqual(await daysOf(director, rule), [1, 2]);
});

test('should serve the other rules while one fails, and catch that one up once it can run', async (t) => {
    const {backend, director, colleague, rule} = await academyWithRule(t, {}, QUIET);
    const other = await setRule(director, colleague);
    const store = (template) => backend.services.transact([], ({db}) => updateRow(db, 'rules', rule.id, {template}));

    await store('{damaged');
    await backend.advance('2027-03-01 09:00');
    await backend.advance('2027-03-02 09:00');
    assert.deepEqual([await daysOf(director, rule), await daysOf(director, other)], [[], [1, 2]]);

    await store(JSON.stringify(rule.template));
    await backend.advance('2027-03-02 09:00:02');
    assert.deepEqual(await daysOf(director, rule), [1, 2]);
});
