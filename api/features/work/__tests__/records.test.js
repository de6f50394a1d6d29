import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAcademy, seoul, seoulIso, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {addApproved, worked} from '../../../../testing/work.js';

const DAY = '2027-02-10';

const setUp = async (t) => {
    const backend = await backendFor(t);
    return {backend, ...(await createAcademy(backend.url))};
};

const idsAt = async (client, path) => (await client.all(path)).map((item) => item.id);

test('should clock in and out at the server’s time, once each', async (t) => {
    const {backend, director, instructor} = await setUp(t);
    assert.equal(await instructor.refusal('POST', '/work-records/clock-out'), '409 not_clocked_in');
    assert.equal(await director.refusal('POST', '/work-records/clock-in'), '403 forbidden');

    const taps = await Promise.all([1, 2, 3].map(() => instructor.send('POST', '/work-records/clock-in')));
    assert.deepEqual(taps.map(({status}) => status).sort(), [201, 409, 409]);
    const [open] = await instructor.all('/work-records?open=true');
    assert.equal(await director.refusal('PATCH', `/work-records/${open.id}`, {approved: true}), '409 record_open');

    backend.setTime(seoul('2027-03-01 10:10') + 59_000);
    assert.deepEqual(await instructor.post('/work-records/clock-out'), {
        id: open.id,
        membershipId: instructor.membership.id,
        date: '2027-03-01',
        clockIn: seoulIso('2027-03-01 08:00'),
        clockOut: seoulIso('2027-03-01 10:10:59'),
        breakMinutes: 0,
        approved: false,
        paid: false,
        minutes: 130,
    });
});

test('should ask for the real time when a clock-out was forgotten for days', async (t) => {
    const {backend, instructor} = await setUp(t);
    const {id} = await instructor.post('/work-records/clock-in');
    backend.setTime('2027-03-04 14:00');
    const later = worked('2027-03-03', '14:00', '16:00');
    assert.equal(await instructor.refusal('POST', '/work-records/clock-out'), '400 record_too_long');
    assert.equal(await instructor.refusal('POST', '/work-records/clock-in'), '409 already_clocked_in');
    assert.equal(await instructor.refusal('POST', '/work-records', later), '409 overlaps_open_record');

    await instructor.patch(`/work-records/${id}`, {clockOut: seoulIso('2027-03-01 12:00')});
    assert.equal((await instructor.post('/work-records', later)).minutes, 120);
});

test('should refuse an overlap by any route, and take back-to-back records and a colleague’s', async (t) => {
    const {director, instructor, colleague} = await setUp(t);
    await instructor.post('/work-records', worked(DAY, '14:00', '16:00'));
    const next = await instructor.post('/work-records', worked(DAY, '16:00', '18:00'));
    const other = await colleague.post('/work-records', worked(DAY, '14:00', '16:00'));

    const {body} = await instructor.send('POST', '/work-records', worked(DAY, '13:00', '14:01'));
    assert.deepEqual(body.error.details.fields, {
        clockOut: {code: 'record_overlaps', from: `${DAY} 14:00`, to: '16:00'},
    });
    for (const [record, changes] of [
        [next, {clockIn: seoulIso(`${DAY} 15:59`)}],
        [other, {membershipId: instructor.membership.id}],
    ])
        assert.equal(await director.refusal('PATCH', `/work-records/${record.id}`, changes), '409 record_overlaps');
});

test('should count clocked times as they are shown, and take a record that starts as one ends', async (t) => {
    const {backend, instructor} = await setUp(t);
    backend.setTime('2027-03-01 14:00:40');
    await instructor.post('/work-records/clock-in');
    backend.setTime('2027-03-01 16:00:25');
    await instructor.post('/work-records/clock-out');
    backend.setTime('2027-03-01 18:00:05');
    await instructor.post('/work-records/clock-in');
    await instructor.post('/work-records', worked('2027-03-01', '16:00', '18:00'));
    assert.deepEqual(
        (await instructor.all('/work-records')).map(({minutes}) => minutes),
        [0, 120, 120],
    );
});

test('should take no time that has not come, and let a running record’s clock-in be corrected', async (t) => {
    const {instructor} = await setUp(t);
    const {body} = await instructor.send('POST', '/work-records', worked('2027-03-01', '07:00', '08:01'));
    assert.deepEqual(body.error.details.fields, {clockOut: {code: 'record_in_future'}});

    const path = `/work-records/${(await instructor.post('/work-records/clock-in')).id}`;
    const at = (time) => seoulIso(`2027-03-01 ${time}`);
    for (const changes of [{clockIn: at('08:01')}, {clockOut: at('08:01')}])
        assert.equal(await instructor.refusal('PATCH', path, changes), '400 record_in_future');
    assert.equal((await instructor.patch(path, {clockIn: at('07:30')})).clockOut, null);
    assert.equal((await instructor.post('/work-records/clock-out')).minutes, 30);
});

test('should keep one of several equal records sent at once', async (t) => {
    const {instructor} = await setUp(t);
    await Promise.all([1, 2, 3, 4].map(() => instructor.send('POST', '/work-records', worked(DAY, '14:00', '16:00'))));
    assert.equal((await instructor.all('/work-records')).length, 1);
});

test('should refuse times and breaks that cannot be, also when an edit sends one field', async (t) => {
    const {instructor} = await setUp(t);
    const {id} = await instructor.post('/work-records', worked(DAY, '14:00', '16:00', {breakMinutes: ' ６０'}));
    for (const [changes, refusal] of [
        [{clockOut: seoulIso(`${DAY} 14:00`)}, '400 clock_out_too_early'],
        [{clockIn: seoulIso(`${DAY} 17:00`)}, '400 clock_out_too_early'],
        [{clockOut: seoulIso(`${DAY} 15:00`)}, '400 break_too_long'],
        [{breakMinutes: 120}, '400 break_too_long'],
        [{breakMinutes: -1}, '400 too_small'],
        [{clockOut: seoulIso('2027-02-11 14:01')}, '400 record_too_long'],
        [{clockOut: `${DAY}T16:00`}, '400 bad_instant'],
    ])
        assert.equal(await instructor.refusal('PATCH', `/work-records/${id}`, changes), refusal);
    assert.equal((await instructor.all('/work-records'))[0].minutes, 60);
});

test('should date a record by its clock-in in Seoul, also after an edit', async (t) => {
    const {instructor} = await setUp(t);
    const record = await instructor.post('/work-records', {
        clockIn: '2027-01-31T14:59:00Z',
        clockOut: '2027-01-31T17:00:00Z',
    });
    assert.equal(record.date, '2027-01-31');
    assert.deepEqual(await idsAt(instructor, '/work-records?month=2027-02'), []);
    const moved = await instructor.patch(`/work-records/${record.id}`, {clockIn: '2027-01-31T15:00:00Z'});
    assert.equal(moved.date, '2027-02-01');
    assert.deepEqual(await idsAt(instructor, '/work-records?month=2027-02'), [record.id]);
    assert.deepEqual(await idsAt(instructor, '/work-records?month=2027-01'), []);
});

test('should leave approval, and approved records, to the director', async (t) => {
    const {director, instructor} = await setUp(t);
    const record = await instructor.post('/work-records', worked(DAY, '14:00', '16:00', {approved: true}));
    const path = `/work-records/${record.id}`;
    assert.equal(record.approved, false);
    assert.equal(await instructor.refusal('PATCH', path, {approved: true}), '403 forbidden');
    assert.equal(await instructor.refusal('POST', '/work-records/approve', {ids: [record.id]}), '403 forbidden');

    await director.patch(path, {approved: true});
    assert.equal(await instructor.refusal('PATCH', path, {breakMinutes: 5}), '409 record_approved');
    assert.equal(await instructor.refusal('DELETE', path), '409 record_approved');
    const {approved, minutes} = await director.patch(path, {breakMinutes: 5});
    assert.deepEqual([approved, minutes], [true, 115]);

    await director.patch(path, {approved: false});
    await instructor.delete(path);
    assert.deepEqual(await idsAt(director, '/work-records'), []);
});

test('should approve several records, all or none', async (t) => {
    const {director, instructor, colleague} = await setUp(t);
    const ids = [];
    for (const client of [instructor, colleague])
        ids.push((await client.post('/work-records', worked(DAY, '14:00', '16:00'))).id);
    const open = await instructor.post('/work-records/clock-in');

    assert.equal(await director.refusal('POST', '/work-records/approve', {ids: [...ids, open.id]}), '409 record_open');
    assert.equal(await director.refusal('POST', '/work-records/approve', {ids: [...ids, 'gone']}), '404 not_found');
    assert.deepEqual(await idsAt(director, '/work-records?approved=true'), []);
    await director.post('/work-records/approve', {ids});
    assert.deepEqual(await idsAt(director, '/work-records?approved=false'), [open.id]);
});

test('should keep records from colleagues and other academies', async (t) => {
    const {backend, instructor, colleague} = await setUp(t);
    const stranger = await signUpDirector(backend.url);
    const membershipId = instructor.membership.id;
    const {id} = await instructor.post('/work-records', worked(DAY, '14:00', '16:00'));
    const own = await colleague.post('/work-records', worked(DAY, '10:00', '11:00'));

    for (const [client, refusal] of [
        [colleague, '403 forbidden'],
        [stranger, '404 not_found'],
    ]) {
        assert.deepEqual(await idsAt(client, `/work-records?membershipId=${membershipId}`), []);
        for (const request of [
            ['PATCH', `/work-records/${id}`, {breakMinutes: 1}],
            ['PATCH', `/work-records/${own.id}`, {membershipId}],
            ['DELETE', `/work-records/${id}`],
            ['POST', '/work-records/approve', {ids: [id]}],
            ['POST', '/work-records', worked(DAY, '18:00', '19:00', {membershipId})],
        ])
            assert.equal(await client.refusal(...request), refusal);
    }
});

test('should take a director’s entry only for an instructor who has joined', async (t) => {
    const {director} = await setUp(t);
    const {membership: invited} = await director.post('/invites', {name: 'Not yet'});
    for (const [membershipId, refusal] of [
        [undefined, '400 required'],
        [invited.id, '400 not_an_instructor'],
        [director.membership.id, '400 not_an_instructor'],
    ])
        assert.equal(
            await director.refusal('POST', '/work-records', worked(DAY, '14:00', '16:00', {membershipId})),
            refusal,
        );
});

test('should let a removed instructor read their records and write none', async (t) => {
    const {director, instructor} = await setUp(t);
    await director.delete(`/members/${instructor.membership.id}`);
    const {id} = await addApproved(director, instructor, worked(DAY, '14:00', '16:00'));

    assert.deepEqual(await idsAt(instructor, '/work-records'), [id]);
    for (const request of [
        ['POST', '/work-records', worked(DAY, '18:00', '19:00')],
        ['POST', '/work-records/clock-in'],
        ['POST', '/work-records/clock-out'],
        ['PATCH', `/work-records/${id}`, {breakMinutes: 1}],
        ['DELETE', `/work-records/${id}`],
        ['GET', '/shifts'],
    ])
        assert.equal(await instructor.refusal(...request), '403 removed');
});

test('should let the director plan shifts that do not overlap, and show each instructor their own', async (t) => {
    const {backend, director, instructor, colleague} = await setUp(t);
    const stranger = await signUpDirector(backend.url);
    const body = {membershipId: instructor.membership.id, weekday: 0, start: '9:00', end: '12:00'};
    const shift = await director.post('/shifts', body);
    const path = `/shifts/${shift.id}`;
    const monday = await director.post('/shifts', {...body, weekday: 1, start: '11:00'});
    assert.deepEqual(await instructor.all('/shifts'), [{...body, id: shift.id, start: '09:00'}, monday]);
    assert.deepEqual([await colleague.all('/shifts'), await stranger.all('/shifts')], [[], []]);

    assert.equal(await director.refusal('POST', '/shifts', {...body, start: '11:59'}), '409 shift_overlaps');
    assert.equal(await director.refusal('PATCH', path, {weekday: 1}), '409 shift_overlaps');
    assert.equal(await director.refusal('PATCH', path, {start: '12:00'}), '400 end_before_start');
    assert.equal(await instructor.refusal('PATCH', path, {end: '13:00'}), '403 forbidden');
    assert.equal(await stranger.refusal('DELETE', path), '404 not_found');

    assert.equal((await director.patch(path, {weekday: 1, end: '11:00'})).weekday, 1);
    await director.delete(path);
    assert.deepEqual(await idsAt(director, '/shifts'), [monday.id]);
});

test('should plan a shift on several weekdays, all or none, and let it end at midnight', async (t) => {
    const {director, instructor} = await setUp(t);
    const body = {membershipId: instructor.membership.id, weekdays: [1, 3, 5], start: '18:00', end: '00:00'};
    const {items} = await director.post('/shifts/batch', body);
    assert.deepEqual(
        items.map(({weekday, start, end}) => `${weekday} ${start}-${end}`),
        ['1 18:00-00:00', '3 18:00-00:00', '5 18:00-00:00'],
    );
    const late = await director.send('POST', '/shifts/batch', {
        ...body,
        weekdays: [2, 3],
        start: '23:00',
        end: '23:30',
    });
    assert.equal(late.body.error.message, 'This overlaps the shift 18:00–00:00.');
    assert.deepEqual(await director.all('/shifts'), items);

    const moved = await director.patch(`/shifts/${items[0].id}`, {start: '19:00', expected: {end: '00:00'}});
    assert.deepEqual([moved.start, moved.end], ['19:00', '00:00']);
});

test('should end the shifts and the running record of a removed instructor, and only theirs', async (t) => {
    const {backend, director, instructor, colleague} = await setUp(t);
    for (const each of [instructor, colleague]) {
        await director.post('/shifts', {membershipId: each.membership.id, weekday: 1, start: '08:00', end: '12:00'});
        await each.post('/work-records/clock-in');
    }
    backend.setTime('2027-03-01 09:30');
    await director.delete(`/members/${instructor.membership.id}`);

    const [{minutes, approved}] = await instructor.all('/work-records');
    assert.deepEqual([minutes, approved], [90, false]);
    for (const path of ['/shifts', '/work-records?open=true'])
        assert.deepEqual(
            (await director.all(path)).map(({membershipId}) => membershipId),
            [colleague.membership.id],
        );
});
