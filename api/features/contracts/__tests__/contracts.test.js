import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAcademy, joinWithCode, seoulIso, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {draftContract, sendContract} from '../../../../testing/contracts.js';
import {listen} from '../../../../testing/socket.js';
import {payHourly} from '../../../../testing/work.js';

const setUp = async (t) => {
    const backend = await backendFor(t);
    const academy = await createAcademy(backend.url);
    const draft = await draftContract(academy.director, academy.instructor);
    return {backend, ...academy, draft, path: `/contracts/${draft.id}`};
};

const idsOf = async (client, query = '') => (await client.all(`/contracts${query}`)).map(({id}) => id);

test('should go from draft to sent to signed, by the instructor alone and once', async (t) => {
    const {backend, director, instructor, colleague, draft, path} = await setUp(t);
    assert.deepEqual([draft.status, draft.pdfUrl, draft.signedAt, draft.weeklyHours], ['draft', null, null, 17.5]);
    assert.deepEqual(await director.get(path), draft);
    assert.equal(await instructor.refusal('POST', `${path}/agree`), '403 contract_withdrawn');

    assert.equal((await director.post(`${path}/send`)).status, 'sent');
    for (const other of [director, colleague])
        assert.equal(await other.refusal('POST', `${path}/agree`), '403 forbidden');

    backend.setTime('2027-03-01 12:30');
    const signed = await instructor.post(`${path}/agree`);
    assert.deepEqual([signed.status, signed.signedAt], ['signed', seoulIso('2027-03-01 12:30')]);
    assert.deepEqual(await director.get(path), signed);
    assert.equal(await instructor.refusal('POST', `${path}/agree`), '409 contract_signed');
});

test('should take amounts, hours and Hangul as people type them', async (t) => {
    const {director, instructor, draft} = await setUp(t);
    const typed = await draftContract(director, instructor, {
        payAmount: '15,000원',
        weeklyHours: ' １７.５시간',
        duties: ` ${draft.duties.normalize('NFD')}\r\n`,
    });
    assert.deepEqual({...typed, id: draft.id}, draft);
});

test('should refuse bad fields, in a new contract and in an edit', async (t) => {
    const {director, draft, path} = await setUp(t);
    const cases = [
        [{endDate: '2027-03-01'}, '400 end_before_start'],
        [{startDate: '2028-03-01'}, '400 end_before_start'],
        [{startDate: '2027-02-30'}, '400 bad_date'],
        [{payAmount: -1}, '400 too_small'],
        [{payAmount: '0원'}, '400 too_small'],
        [{payType: 'daily'}, '400 invalid'],
        [{weeklyHours: ''}, '400 required'],
        ...[0, -3, 169, 'many'].map((weeklyHours) => [{weeklyHours}, '400 contract_bad_hours']),
        [{terms: '가'.repeat(5001)}, '400 too_long'],
        [{language: 'fr'}, '400 invalid'],
    ];
    for (const [fields, refusal] of cases) {
        assert.equal(await director.refusal('POST', '/contracts', {...draft, ...fields}), refusal);
        assert.equal(await director.refusal('PATCH', path, fields), refusal);
    }
    assert.deepEqual(await director.all('/contracts'), [draft]);
});

test('should change only the fields that an edit names, and never the status', async (t) => {
    const {director, draft, path} = await setUp(t);
    await director.patch(path, {endDate: null, payAmount: 16000, status: 'signed'});
    assert.deepEqual(await director.get(path), {...draft, endDate: null, payAmount: 16000, version: 2});
});

test('should write contracts only for this academy’s instructors who have joined', async (t) => {
    const {backend, director, draft} = await setUp(t);
    const invite = await director.post('/invites', {name: 'Not yet'});
    const waiting = await joinWithCode(backend.url, director.academy.inviteCode);
    const refusalFor = ({membership}) =>
        director.refusal('POST', '/contracts', {...draft, membershipId: membership.id});

    for (const other of [invite, waiting, director])
        assert.equal(await refusalFor(other), '400 contract_needs_instructor');
    assert.equal(await refusalFor((await createAcademy(backend.url)).instructor), '404 not_found');
    assert.equal(await waiting.refusal('GET', '/contracts'), '403 not_admitted');
});

test('should show a contract and its PDF only to the director and, once sent, to its instructor', async (t) => {
    const {backend, director, instructor, colleague, draft, path} = await setUp(t);
    const {pdfUrl} = await director.post(`${path}/pdf`);
    for (const address of [path, pdfUrl])
        assert.equal(await instructor.refusal('GET', address), '403 contract_withdrawn');
    assert.deepEqual(await idsOf(instructor), []);

    await director.post(`${path}/send`);
    const stranger = await signUpDirector(backend.url);
    for (const address of [path, pdfUrl]) {
        assert.equal((await instructor.send('GET', address)).status, 200);
        assert.equal(await colleague.refusal('GET', address), '403 forbidden');
        assert.equal(await stranger.refusal('GET', address), '404 not_found');
        assert.equal(await backend.anonymous.refusal('GET', address), '401 signed_out');
    }
    const filter = `?membershipId=${draft.membershipId}`;
    assert.deepEqual(await idsOf(instructor), [draft.id]);
    assert.deepEqual([await idsOf(colleague, filter), await idsOf(stranger, filter)], [[], []]);
});

test('should list newest first, in pages and by instructor', async (t) => {
    const {director, colleague, draft} = await setUp(t);
    const second = await draftContract(director, colleague);
    assert.deepEqual(await idsOf(director, '?limit=1'), [second.id, draft.id]);
    assert.deepEqual(await idsOf(director, `?membershipId=${draft.membershipId}`), [draft.id]);
});

test('should freeze a sent contract, names included, while a draft takes new names when saved', async (t) => {
    const {director, instructor, path} = await setUp(t);
    const sent = await sendContract(director, instructor);
    await director.post(`${path}/pdf`);
    await instructor.patch('/me', {displayName: '이서연'});
    await director.patch('/me', {displayName: '김은정'});

    for (const [method, end] of [
        ['PATCH', ''],
        ['DELETE', ''],
        ['POST', '/pdf'],
        ['POST', '/send'],
    ]) {
        assert.equal(await director.refusal(method, `/contracts/${sent.id}${end}`, {}), '409 contract_frozen');
        assert.equal(await instructor.refusal(method, `/contracts/${sent.id}${end}`, {}), '403 forbidden');
    }
    assert.deepEqual(await instructor.get(`/contracts/${sent.id}`), sent);

    const saved = await director.patch(path, {});
    assert.deepEqual([saved.instructorName, saved.directorName, saved.pdfUrl], ['이서연', '김은정', null]);
});

test('should let a removed instructor read their own, but not agree or be sent more', async (t) => {
    const {director, instructor, path} = await setUp(t);
    const sent = await sendContract(director, instructor);
    await director.delete(`/members/${instructor.membership.id}`);

    assert.deepEqual(await instructor.all('/contracts'), [sent]);
    assert.equal((await instructor.send('GET', sent.pdfUrl)).status, 200);
    assert.equal(await instructor.refusal('POST', `/contracts/${sent.id}/agree`), '403 removed');
    assert.equal(await director.refusal('POST', `${path}/send`), '409 contract_instructor_removed');
});

test('should tell the instructor of a sent contract once, and nobody of a draft', async (t) => {
    const {director, instructor, colleague, path} = await setUp(t);
    const [own, other] = await Promise.all([listen(instructor), listen(colleague)]);
    await director.patch(path, {duties: 'Grammar'});
    await own.flush();
    assert.deepEqual(own.messages, [{type: 'ready'}]);

    const send = () => director.post(`${path}/send`, undefined, {'idempotency-key': 'send-once'});
    assert.deepEqual(await send(), await send());
    assert.equal((await own.next('changed')).topic, 'contracts');
    assert.deepEqual(
        (await instructor.all('/notifications')).map(({type}) => type),
        ['contract:sent'],
    );
    await other.flush();
    assert.deepEqual(other.messages, [{type: 'ready'}]);
});

const alertsOf = async (client) =>
    (await client.all('/notifications')).map(({type, readAt}) => `${type} ${readAt ? 'read' : 'unread'}`);

test('should withdraw an unsigned contract, and take no agreement to what it said before', async (t) => {
    const {director, instructor, path} = await setUp(t);
    assert.equal(await director.refusal('POST', `${path}/withdraw`), '409 contract_not_sent');
    const {version, pdfUrl} = await director.post(`${path}/send`);
    const withdrawn = await director.post(`${path}/withdraw`);
    assert.deepEqual([withdrawn.status, withdrawn.sentAt], ['draft', null]);
    assert.deepEqual(await alertsOf(instructor), ['contract:withdrawn unread', 'contract:sent read']);
    assert.deepEqual(await idsOf(instructor), []);
    assert.equal(await instructor.refusal('GET', pdfUrl), '403 contract_withdrawn');
    assert.equal(await instructor.refusal('POST', `${path}/agree`), '403 contract_withdrawn');

    const resent = await director.post(`${path}/send`);
    assert.equal(await instructor.refusal('POST', `${path}/agree`, {expected: {version}}), '409 changed');
    await instructor.post(`${path}/agree`, {expected: {version: resent.version}});
    assert.deepEqual(await alertsOf(instructor), [
        'contract:sent read',
        'contract:withdrawn read',
        'contract:sent read',
    ]);
    assert.equal(await director.refusal('POST', `${path}/withdraw`), '409 contract_signed');
});

test('should let only one of a withdrawal and an agreement win', async (t) => {
    const {director, instructor, path} = await setUp(t);
    await director.post(`${path}/send`);
    const replies = await Promise.all([
        director.send('POST', `${path}/withdraw`),
        instructor.send('POST', `${path}/agree`),
    ]);
    const winners = replies.filter(({status}) => status === 200);
    assert.deepEqual(
        winners.map(({body}) => body),
        [await director.get(path)],
    );
});

test('should pay a signed contract from its start month, keep a later raise, and tell the director', async (t) => {
    const {director, instructor} = await setUp(t);
    await payHourly(director, instructor, 15000);
    await payHourly(director, instructor, 20000, {payFrom: '2027-09'});
    const {id} = await sendContract(director, instructor, {startDate: '2027-04-15', payAmount: 18000});
    await instructor.post(`/contracts/${id}/agree`);

    const rates = [];
    for (const month of ['2027-03', '2027-04', '2027-09'])
        rates.push((await director.post('/payroll-runs', {month})).lines[0].payAmount);
    assert.deepEqual(rates, [15000, 18000, 20000]);
    const [{type, subjectId, details}] = await director.all('/notifications');
    assert.deepEqual(
        [type, subjectId, details],
        ['contract:agreed', id, {payType: 'hourly', payAmount: 18000, payFrom: '2027-04'}],
    );
});

test('should pay no salary for the months before a first contract starts', async (t) => {
    const {director, instructor} = await setUp(t);
    const terms = {startDate: '2027-04-01', payType: 'monthly', payAmount: 2_500_000};
    await instructor.post(`/contracts/${(await sendContract(director, instructor, terms)).id}/agree`);
    assert.equal((await director.post('/payroll-runs', {month: '2027-03'})).totals.gross, 0);
    assert.equal((await director.post('/payroll-runs', {month: '2027-04'})).totals.gross, 2_500_000);
});
