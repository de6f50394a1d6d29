import assert from 'node:assert/strict';
import {test} from 'node:test';
import {reportTask, seoulIso, setRule, signUpDirector} from '../../../../testing/academy.js';
import {academyWithRule, alertsOf, daysOf, march, tasksOf} from '../../../../testing/rules.js';

test('should start a Wed/Sat rule made on a Friday on Saturday, as its next dates said', async (t) => {
    const schedule = {frequency: 'weekly', weekdays: [6, 3, 3]};
    const {backend, director, rule} = await academyWithRule(t, schedule, {time: '2027-03-05 08:00'});
    assert.deepEqual(rule.nextDates, march(6, 10, 13, 17, 20));

    await backend.advance('2027-03-20 09:00');
    assert.deepEqual(await daysOf(director, rule), [6, 10, 13, 17, 20]);
});

test('should start tomorrow once today’s time has passed, unless today’s is asked for', async (t) => {
    const {backend, director, instructor, rule} = await academyWithRule(t, {}, {time: '2027-03-01 15:00'});
    const withToday = await setRule(director, instructor, {startToday: true});
    assert.deepEqual(await alertsOf(instructor), ['task:assigned']);

    await backend.advance('2027-03-02 09:00');
    assert.deepEqual([await daysOf(director, rule), await daysOf(director, withToday)], [[2], [1, 2]]);
});

test('should make one rule for each instructor, or none', async (t) => {
    const {director, instructor, colleague, rule} = await academyWithRule(t);
    const batch = {...rule, assigneeIds: [instructor.id, colleague.id], timeOfDay: '07:00', startToday: true};
    const {items} = await director.post('/rules/batch', batch);
    assert.deepEqual(
        items.map((item) => item.assigneeId),
        batch.assigneeIds,
    );

    await director.delete(`/members/${colleague.membership.id}`);
    assert.equal(await director.refusal('POST', '/rules/batch', batch), '400 assignee_inactive');
    assert.deepEqual([(await director.all('/rules')).length, (await director.all('/tasks')).length], [3, 2]);
});

test('should change future occurrences only, also when the generator is behind', async (t) => {
    const {backend, director, instructor, colleague, rule, path} = await academyWithRule(t);
    backend.setTime('2027-03-02 10:00');
    await director.patch(path, {template: {title: 'Renamed'}, assigneeId: colleague.id});
    await backend.advance('2027-03-03 09:00');

    assert.deepEqual(
        (await tasksOf(director, rule)).map((task) => [task.title, task.assigneeId, task.subItems.length]),
        [
            ['Take attendance', instructor.id, 3],
            ['Take attendance', instructor.id, 3],
            ['Renamed', colleague.id, 3],
        ],
    );
});

test('should create today’s at once when its time is moved into the past', async (t) => {
    const {director, instructor, rule, path} = await academyWithRule(t);
    await director.patch(path, {timeOfDay: '07:00'});
    assert.deepEqual([await daysOf(director, rule), await alertsOf(instructor)], [[1], ['task:assigned']]);
});

test('should not create today’s again when its time is moved later', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t);
    await backend.advance('2027-03-01 09:00');
    assert.equal((await director.patch(path, {timeOfDay: '15:00'})).nextDates[0], '2027-03-02');
    await backend.advance('2027-03-02 15:00');
    assert.deepEqual(await daysOf(director, rule), [1, 2]);
});

test('should give Thursday to the usual instructor after Wednesday went to a substitute', async (t) => {
    const {backend, director, instructor, colleague, rule} = await academyWithRule(t, {}, {time: '2027-03-03 08:00'});
    await backend.advance('2027-03-03 09:00');
    const [wednesday] = await tasksOf(director, rule);
    await director.patch(`/tasks/${wednesday.id}`, {assigneeId: colleague.id, title: 'Cover', subItems: []});
    await backend.advance('2027-03-04 09:00');

    assert.deepEqual(
        (await tasksOf(director, rule)).map((task) => [task.assigneeId, task.title, task.subItems.length]),
        [
            [colleague.id, 'Cover', 0],
            [instructor.id, 'Take attendance', 3],
        ],
    );
});

test('should never bring a deleted occurrence back', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t);
    await backend.advance('2027-03-01 09:00');
    await director.delete(`/tasks/${(await tasksOf(director, rule))[0].id}`);
    await director.patch(path, {timeOfDay: '11:00'});
    for (const time of ['01 11:00', '01 08:00', '01 11:00', '02 11:00']) await backend.advance(`2027-03-${time}`);
    assert.deepEqual(await daysOf(director, rule), [2]);
});

test('should keep a deleted rule’s tasks, the one that was just due included', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t);
    backend.setTime('2027-03-02 09:00');
    await director.delete(path);
    await backend.advance('2027-03-09 09:00');

    assert.deepEqual(await daysOf(director, rule), [1, 2]);
    assert.deepEqual(await director.all('/rules'), []);
    assert.equal(await director.refusal('PATCH', path, {active: true}), '404 not_found');
});

test('should create nothing for ten paused days', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t);
    assert.deepEqual((await director.patch(path, {active: false})).nextDates, []);
    backend.setTime('2027-03-10 10:00');
    await director.patch(path, {active: true, timeOfDay: '11:00'});
    await backend.advance('2027-03-11 11:00');
    assert.deepEqual(await daysOf(director, rule), [11]);
});

test('should resume by itself on the chosen date, also across an outage', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t);
    const paused = await director.patch(path, {resumeOn: '2027-03-08'});
    assert.deepEqual([paused.active, paused.nextDates], [false, march(8, 9, 10, 11, 12)]);

    await backend.advance('2027-03-09 09:00');
    const {active, resumeOn} = await director.get(path);
    assert.deepEqual([active, resumeOn, await daysOf(director, rule)], [true, null, [8, 9]]);
});

test('should list skips, and undo one only before its time', async (t) => {
    const {backend, director, rule, path} = await academyWithRule(t);
    for (const date of march(1, 2, 3, 3)) await director.post(`${path}/skips`, {date});
    const {skips, nextDates} = await director.delete(`${path}/skips/2027-03-02`);
    assert.deepEqual([skips, nextDates], [march(1, 3), march(2, 4, 5, 6, 7)]);

    backend.setTime('2027-03-01 09:01');
    assert.deepEqual((await director.delete(`${path}/skips/2027-03-01`)).skips, march(3));
    await backend.advance('2027-03-04 09:00');
    assert.deepEqual(await daysOf(director, rule), [2, 4]);
});

test('should still list a skip while its weekday is taken off the rule', async (t) => {
    const {director, path} = await academyWithRule(t);
    await director.post(`${path}/skips`, {date: '2027-03-02'});
    assert.deepEqual((await director.patch(path, {frequency: 'weekly', weekdays: [5]})).skips, march(2));
});

test('should close one academy from the first date to the last, and undo only what is to come', async (t) => {
    const {backend, director, instructor, rule} = await academyWithRule(t);
    const neighbour = await signUpDirector(backend.url);
    const theirs = await setRule(neighbour, neighbour);
    const closures = [
        await director.post('/closures', {from: '2027-03-02', to: '2027-03-03'}),
        await director.post('/closures', {from: '2027-03-05', to: '2027-03-08'}),
    ];
    assert.deepEqual([await instructor.all('/closures'), await neighbour.all('/closures')], [closures, []]);

    backend.setTime('2027-03-06 10:00');
    await director.delete(`/closures/${closures[1].id}`);
    await backend.advance('2027-03-08 09:00');
    assert.deepEqual(await daysOf(director, rule), [1, 4, 7, 8]);
    assert.equal((await daysOf(neighbour, theirs)).length, 8);
});

test('should not let a new closure take back a day whose time has come', async (t) => {
    const {backend, director, rule} = await academyWithRule(t);
    backend.setTime('2027-03-02 09:00');
    await director.post('/closures', {from: '2027-03-01', to: '2027-03-03'});
    await backend.advance('2027-03-04 09:00');
    assert.deepEqual(await daysOf(director, rule), [1, 2, 4]);
});

test('should tell how each recent day went, and clear only unreported earlier days', async (t) => {
    const {backend, director, instructor, rule, path} = await academyWithRule(t);
    await director.post(`${path}/skips`, {date: '2027-03-04'});
    await backend.advance('2027-03-01 09:00');
    await reportTask(instructor, (await tasksOf(director, rule))[0]);
    for (const date of march(2, 3, 4, 5, 6)) await backend.advance(`${date} 09:00`);
    await reportTask(instructor, (await tasksOf(director, rule))[1]);
    const recent = async () => {
        const {days, missedCount} = await director.get(path);
        return [missedCount, days.map(({result, taskId}) => `${result}${taskId ? '' : ', no task'}`)];
    };
    assert.deepEqual(await recent(), [2, ['on_time', 'late', 'missed', 'skipped, no task', 'missed', 'open']]);

    assert.deepEqual(await director.post(`${path}/clear-missed`), {cleared: 2});
    assert.deepEqual(await recent(), [
        0,
        ['on_time', 'late', 'missed, no task', 'skipped, no task', 'missed, no task', 'open'],
    ]);
    assert.deepEqual((await instructor.get('/home')).overdue, []);

    await backend.advance('2027-03-29 09:00');
    assert.equal((await director.get(path)).days[0].date, '2027-03-08');
});

test('should list the caller’s next 60 slots in order, without skipped, closed or paused ones', async (t) => {
    const {director, instructor, colleague, path} = await academyWithRule(t);
    await setRule(director, instructor, {frequency: 'weekly', weekdays: [2], timeOfDay: '07:30'});
    await director.patch(`/rules/${(await setRule(director, instructor)).id}`, {active: false});
    await director.post(`${path}/skips`, {date: '2027-03-02'});
    await director.post('/closures', {from: '2027-03-03', to: '2027-03-04'});

    const slots = await instructor.all('/me/slots');
    assert.deepEqual(
        slots.slice(0, 3).map((slot) => slot.at),
        ['2027-03-01 09:00', '2027-03-02 07:30', '2027-03-05 09:00'].map(seoulIso),
    );
    assert.deepEqual([slots.length, await colleague.all('/me/slots')], [60, []]);
});

test('should refuse what cannot be, each with its reason', async (t) => {
    const {backend, director, instructor, rule, path} = await academyWithRule(t, {frequency: 'weekly', weekdays: [1]});
    await backend.advance('2027-03-01 09:00');
    for (const [expected, ...request] of [
        ['400 choose_one', 'POST', '/rules', {...rule, weekdays: []}],
        ['400 choose_one', 'PATCH', path, {weekdays: []}],
        ['400 monthly_needs_day', 'PATCH', path, {frequency: 'monthly'}],
        ['400 monthly_needs_day', 'POST', '/rules', {...rule, frequency: 'monthly', monthDay: 1, monthWeek: 1}],
        ['400 one_weekday', 'PATCH', path, {frequency: 'monthly', monthWeek: 1, weekdays: [1, 2]}],
        ['400 daily_has_no_interval', 'PATCH', path, {frequency: 'daily', interval: 2}],
        ['400 due_before_arrival', 'PATCH', path, {dueTime: '09:00'}],
        ['400 end_before_start', 'PATCH', path, {startDate: '2027-04-02', endDate: '2027-04-01'}],
        ['400 date_passed', 'POST', '/rules', {...rule, endDate: '2027-02-28'}],
        ['400 own_substitute', 'POST', `${path}/substitutes`, {date: '2027-03-08', substituteId: instructor.id}],
        ['409 already_sent_today', 'POST', `${path}/send-today`],
        ['400 bad_time', 'PATCH', path, {timeOfDay: '24:00'}],
        ['400 resume_too_early', 'PATCH', path, {resumeOn: '2027-03-01'}],
        ['400 date_passed', 'POST', `${path}/skips`, {date: '2027-02-22'}],
        ['400 not_a_rule_date', 'POST', `${path}/skips`, {date: '2027-03-02'}],
        ['409 date_settled', 'POST', `${path}/skips`, {date: '2027-03-01'}],
        ['400 bad_date', 'DELETE', `${path}/skips/2027-02-30`],
        ['400 end_before_start', 'POST', '/closures', {from: '2027-03-05', to: '2027-03-04'}],
        ['400 closure_too_long', 'POST', '/closures', {from: '2027-03-05', to: '2028-03-05'}],
    ])
        assert.equal(await director.refusal(...request), expected, request.slice(0, 2).join(' '));

    assert.equal(await instructor.refusal('PATCH', path, {active: false}), '403 forbidden');
    assert.equal(await (await signUpDirector(backend.url)).refusal('DELETE', path), '404 not_found');
});
