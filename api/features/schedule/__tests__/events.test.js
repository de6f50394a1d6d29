import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dateOf, timeOf} from '../../../../domain/time.js';
import {createAcademy, seoulIso, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {addEvent, between, eventBody} from '../../../../testing/schedule.js';
import {listen} from '../../../../testing/socket.js';

const setUp = async (t) => createAcademy((await backendFor(t)).url);
const titles = async (client, query = '') => (await client.all(`/events${query}`)).map((event) => event.title);

test('should create, edit and delete an event, and tell the staff each time', async (t) => {
    const {director, instructor} = await setUp(t);
    const socket = await listen(instructor);
    const {id} = await addEvent(director, {
        title: ' 중2 수학 '.normalize('NFD'),
        room: '201',
        instructorIds: [instructor.id],
    });
    await director.patch(`/events/${id}`, {type: 'exam', room: ' '});
    assert.deepEqual(await instructor.get(`/events/${id}`), {
        ...eventBody({type: 'exam', title: '중2 수학', room: null, instructorIds: [instructor.id]}),
        id,
        academyId: director.academy.id,
        seriesId: null,
        following: 0,
    });

    await director.delete(`/events/${id}`);
    assert.equal(await director.refusal('GET', `/events/${id}`), '404 not_found');
    await socket.flush();
    assert.equal(socket.messages.filter(({topic}) => topic === 'events').length, 3);
});

test('should list what touches the Seoul dates, across pages', async (t) => {
    const {director} = await setUp(t);
    for (const [title, start, end] of [
        ['Ends as it begins', '2027-02-28 22:00', '2027-03-01 00:00'],
        ['Overnight', '2027-02-28 23:00', '2027-03-01 01:00'],
        ['Longest', '2027-01-29 00:01', '2027-03-01 00:01'],
        ['Last minute', '2027-03-07 23:59', '2027-03-08 01:00'],
        ['Next week', '2027-03-08 00:00', '2027-03-08 01:00'],
    ])
        await addEvent(director, {title, ...between(start, end)});

    for (const limit of [1, 100])
        assert.deepEqual(await titles(director, `?from=2027-03-01&to=2027-03-07&limit=${limit}`), [
            'Longest',
            'Overnight',
            'Last minute',
        ]);
    assert.equal(await director.refusal('GET', '/events?from=2027-03-02&to=2027-03-01'), '400 end_before_start');
});

test('should show an instructor their own and the whole academy’s events, and let only the director write', async (t) => {
    const {director, instructor, colleague} = await setUp(t);
    await addEvent(director, {title: 'Shared', instructorIds: [colleague.id, instructor.id]});
    await addEvent(director, {title: 'Everyone'});
    const {id} = await addEvent(director, {title: 'Theirs', instructorIds: [colleague.id]});

    assert.deepEqual(await titles(instructor), ['Shared', 'Everyone']);
    assert.equal(await instructor.refusal('GET', `/events/${id}`), '403 forbidden');
    assert.equal(await colleague.refusal('POST', '/events', eventBody()), '403 forbidden');

    const stranger = await signUpDirector(director.url);
    assert.deepEqual(await titles(stranger), []);
    for (const method of ['PATCH', 'DELETE']) {
        assert.equal(await colleague.refusal(method, `/events/${id}`, {title: 'Mine'}), '403 forbidden');
        assert.equal(await stranger.refusal(method, `/events/${id}`, {title: 'Mine'}), '404 not_found');
    }
});

test('should make weekly copies up to and including the date, each on its own', async (t) => {
    const {director} = await setUp(t);
    const first = await addEvent(director, {
        ...between('2027-03-01 08:00', '2027-03-01 09:00'),
        repeatUntil: '2027-03-22',
    });
    assert.equal(first.copies, 3);
    const [, second, third] = await director.all('/events');
    await director.patch(`/events/${second.id}`, {title: 'Revision'});
    await director.delete(`/events/${third.id}`);

    assert.deepEqual(
        (await director.all('/events')).map(({title, start, end}) => ({title, start, end})),
        [
            {title: 'Algebra', ...between('2027-03-01 08:00', '2027-03-01 09:00')},
            {title: 'Revision', ...between('2027-03-08 08:00', '2027-03-08 09:00')},
            {title: 'Algebra', ...between('2027-03-22 08:00', '2027-03-22 09:00')},
        ],
    );
});

const outline = async (client) =>
    (await client.all('/events')).map(({title, start, end, room}) =>
        [dateOf(start).slice(8), timeOf(start), timeOf(end), title, room].join(' ').trim(),
    );

test('should repeat on several weekdays, and change only the named fields of this and the following', async (t) => {
    const {director} = await setUp(t);
    await addEvent(director, {weekdays: [4, 2], repeatUntil: '2027-03-16'});
    await addEvent(director, {
        title: 'Other',
        ...between('2027-03-12 16:00', '2027-03-12 17:00'),
        repeatUntil: '2027-03-19',
    });
    const [, second, third, fourth] = await director.all('/events');
    assert.equal((await director.get(`/events/${second.id}`)).following, 3);

    await director.patch(`/events/${third.id}`, {
        title: 'Revision',
        ...between('2027-03-09 10:00', '2027-03-09 11:00'),
    });
    await director.patch(`/events/${second.id}?scope=following`, {room: '301', start: seoulIso('2027-03-04 17:00')});
    assert.deepEqual(await outline(director), [
        '02 16:00 17:30 Algebra',
        '04 17:00 17:30 Algebra 301',
        '09 17:00 17:30 Revision 301',
        '11 17:00 17:30 Algebra 301',
        '12 16:00 17:00 Other',
        '16 17:00 17:30 Algebra 301',
        '19 16:00 17:00 Other',
    ]);
    await director.delete(`/events/${fourth.id}?scope=following`);
    assert.deepEqual(await titles(director), ['Algebra', 'Algebra', 'Revision', 'Other', 'Other']);
});

test('should move only that weekday when the date of this and the following changes', async (t) => {
    const {director} = await setUp(t);
    const {id} = await addEvent(director, {weekdays: [1, 3], repeatUntil: '2027-03-10'});
    await director.patch(`/events/${id}?scope=following`, between('2027-03-05 16:00', '2027-03-05 17:30'));
    assert.deepEqual(
        await outline(director),
        ['03', '05', '10', '12'].map((day) => `${day} 16:00 17:30 Algebra`),
    );
});

test('should take no other single event for one that follows', async (t) => {
    const {director} = await setUp(t);
    const {id} = await addEvent(director);
    await addEvent(director, between('2027-03-08 16:00', '2027-03-08 17:30'));
    await director.delete(`/events/${id}?scope=following`);
    assert.deepEqual(await outline(director), ['08 16:00 17:30 Algebra']);
});

test('should save a year of copies once when the request is repeated', async (t) => {
    const {director} = await setUp(t);
    const send = () => director.post('/events', eventBody({repeatUntil: '2028-03-05'}), {'idempotency-key': 'term'});
    assert.deepEqual(await send(), await send());
    assert.equal((await titles(director)).length, 53);
});

test('should refuse bad input at its field and save nothing', async (t) => {
    const {director} = await setUp(t);
    const stranger = await signUpDirector(director.url);
    for (const [fields, field, code] of [
        [{title: ' '}, 'title', 'required'],
        [{type: 'party'}, 'type', 'invalid'],
        [{start: '2027-03-01T16:00'}, 'start', 'bad_instant'],
        [{end: seoulIso('2027-03-01 16:00')}, 'end', 'end_before_start'],
        [{end: seoulIso('2027-04-01 16:01')}, 'end', 'event_too_long'],
        [{repeatUntil: '2027-03-07'}, 'repeatUntil', 'repeat_too_early'],
        [{repeatUntil: '2027-02-01'}, 'repeatUntil', 'repeat_too_early'],
        [{weekdays: [1, 3]}, 'repeatUntil', 'repeat_needs_end'],
        [{repeatUntil: '2028-03-06'}, 'repeatUntil', 'repeat_too_long'],
        [{repeatUntil: '2027-06-01', instructorIds: [stranger.id]}, 'instructorIds', 'assignee_inactive'],
    ]) {
        const {status, body} = await director.send('POST', '/events', eventBody(fields));
        assert.deepEqual([status, body.error.details.fields[field].code], [400, code]);
    }
    assert.deepEqual(await titles(director), []);

    const {id} = await addEvent(director);
    assert.equal(
        await director.refusal('PATCH', `/events/${id}`, {start: seoulIso('2027-03-01 18:00')}),
        '400 end_before_start',
    );
});

test('should keep a removed instructor on an event, but add them to no other', async (t) => {
    const {director, instructor, colleague} = await setUp(t);
    const [theirs, other] = [await addEvent(director, {instructorIds: [instructor.id]}), await addEvent(director)];
    await director.delete(`/members/${instructor.membership.id}`);

    const both = {instructorIds: [instructor.id, colleague.id]};
    assert.deepEqual((await director.patch(`/events/${theirs.id}`, both)).instructorIds, both.instructorIds);
    assert.equal(await director.refusal('PATCH', `/events/${other.id}`, both), '400 assignee_inactive');
    assert.equal(await instructor.refusal('GET', '/events'), '403 removed');
});
