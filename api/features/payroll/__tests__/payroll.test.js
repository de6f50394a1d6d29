import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSheet} from 'read-excel-file/node';
import {createAcademy, hire, seoulIso, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {sendContract} from '../../../../testing/contracts.js';
import {addApproved, payHourly, worked, workFebruary} from '../../../../testing/work.js';

/** The staff joined in March, so February's run lists only those with records. */
const setUp = async (t) => {
    const backend = await backendFor(t);
    const academy = await createAcademy(backend.url);
    const records = await workFebruary(academy);
    const run = await academy.director.post('/payroll-runs', {month: '2027-02'});
    const path = `/payroll-runs/${run.id}`;
    return {
        backend,
        ...academy,
        records,
        run,
        path,
        linePath: `/pay-lines/${run.lines[0].id}`,
        act: (action, body) => academy.director.post(`${path}/${action}`, body),
    };
};

const money = ({gross, deductions, net}) => [gross, deductions, net];
const lineOf = (run, client) => run.lines.find((line) => line.membershipId === client.membership.id);

test('should pay 10 approved hours at 15,000 won and count the excluded record', async (t) => {
    const {director, run} = await setUp(t);
    assert.deepEqual(run.lines.map(money), [[150_000, 4950, 145_050]]);
    assert.deepEqual(money(run.totals), [150_000, 4950, 145_050]);
    assert.deepEqual([run.lines[0].hours, run.excludedRecords, run.status], [10, 1, 'draft']);
    assert.deepEqual(await director.get(`/payroll-runs/${run.id}`), run);
});

test('should pay 32,500 won for 130 minutes at 15,000', async (t) => {
    const {director, instructor} = await setUp(t);
    await addApproved(director, instructor, worked('2027-01-05', '14:00', '16:10'));
    const {lines} = await director.post('/payroll-runs', {month: '2027-01'});
    assert.deepEqual(lines.map(money), [[32_500, 1070, 31_430]]);
});

test('should make one run a month, also when asked at once', async (t) => {
    const {director} = await setUp(t);
    const replies = await Promise.all([1, 2, 3].map(() => director.send('POST', '/payroll-runs', {month: '2027-03'})));
    assert.deepEqual(replies.map(({status}) => status).sort(), [201, 409, 409]);
    assert.equal(await director.refusal('POST', '/payroll-runs', {month: '2027-13'}), '400 bad_month');
    const monthsAt = async (path) => (await director.all(path)).map((run) => run.month);
    assert.deepEqual(await monthsAt('/payroll-runs?limit=1'), ['2027-03', '2027-02']);
    assert.deepEqual(await monthsAt('/payroll-runs?month=2027-02'), ['2027-02']);
});

test('should list who was active in the month, at that month’s pay', async (t) => {
    const {backend, director, instructor, colleague} = await setUp(t);
    await director.post('/invites', {name: 'Never joined'});
    await director.patch(`/members/${colleague.membership.id}`, {payType: 'monthly', payAmount: '2,500,000원'});
    backend.setTime('2027-03-31 23:59');
    await director.delete(`/members/${colleague.membership.id}`);
    backend.setTime('2027-04-01 00:00');
    await hire(director, 'Teacher Choi');
    backend.setTime('2027-04-01 02:00');
    await addApproved(director, instructor, {
        clockIn: seoulIso('2027-03-31 23:00'),
        clockOut: seoulIso('2027-04-01 01:00'),
    });
    await addApproved(director, instructor, worked('2027-04-01', '01:00', '02:00'));
    await payHourly(director, instructor, 20_000);

    const grossIn = async (month) =>
        (await director.post('/payroll-runs', {month})).lines.map((line) => [line.displayName, line.gross]);
    assert.deepEqual(await grossIn('2027-03'), [
        ['Teacher Lee', 30_000],
        ['Teacher Park', 2_500_000],
    ]);
    assert.deepEqual(await grossIn('2027-04'), [
        ['Teacher Choi', 0],
        ['Teacher Lee', 20_000],
    ]);
});

test('should keep an adjustment through recalculation, and deductions only when typed', async (t) => {
    const {director, records, run, linePath, act} = await setUp(t);
    assert.deepEqual(
        money(await director.patch(linePath, {gross: '200,000', note: 'Bonus'})),
        [200_000, 6600, 193_400],
    );
    await director.patch(`/work-records/${records.unapproved.id}`, {approved: true});
    const {lines, excludedRecords} = await act('recalculate');
    assert.deepEqual(money(lines[0]), [230_000, 7590, 222_410]);
    assert.deepEqual([lines[0].id, lines[0].note, excludedRecords], [run.lines[0].id, 'Bonus', 0]);

    await director.patch(linePath, {deductions: 0});
    await director.patch(linePath, {gross: 240_000});
    assert.deepEqual(money((await act('recalculate')).lines[0]), [240_000, 0, 240_000]);
    assert.deepEqual(money(await director.patch(linePath, {deductions: null})), [240_000, 7920, 232_080]);
});

test('should never finalize or accept a negative amount', async (t) => {
    const {director, records, path, linePath, act} = await setUp(t);
    await director.patch(linePath, {deductions: 100_000});
    for (const [body, refusal] of [
        [{gross: -1}, '400 too_small'],
        [{gross: 10.5}, '400 bad_amount'],
        [{gross: 99_999}, '400 deductions_over_gross'],
        [{deductions: 150_001}, '400 deductions_over_gross'],
    ])
        assert.equal(await director.refusal('PATCH', linePath, body), refusal);

    await director.delete(`/work-records/${records.approved.id}`);
    await act('recalculate');
    assert.equal(await director.refusal('POST', `${path}/finalize`), '409 net_negative');
});

test('should refuse to finalize, with the cause, until a change is recalculated', async (t) => {
    const {backend, director, instructor, colleague, records, path, act} = await setUp(t);
    const changes = [
        ['records_changed', () => director.patch(`/work-records/${records.approved.id}`, {breakMinutes: 10})],
        ['records_changed', () => instructor.post('/work-records', worked('2027-02-20', '14:00', '15:00'))],
        ['records_changed', () => instructor.delete(`/work-records/${records.unapproved.id}`)],
        ['pay_changed', () => payHourly(director, instructor, 16_000, {payFrom: '2027-02'})],
        ['staff_changed', () => backend.setTime('2027-02-28 12:00') && hire(director, 'Teacher Choi')],
        ['records_changed', () => addApproved(director, colleague, worked('2027-02-20', '14:00', '15:00'))],
    ];
    for (const [cause, change] of changes) {
        await change();
        assert.equal((await director.get(path)).outdatedBy, cause);
        assert.equal(await director.refusal('POST', `${path}/finalize`), `409 ${cause}`);
        await act('recalculate');
    }
    const {body} = await director.send('POST', `${path}/finalize`);
    assert.deepEqual([body.error.code, body.error.details.name], ['pay_missing', 'Teacher Park']);

    backend.setTime('2027-03-01 08:00');
    await payHourly(director, colleague, 20_000);
    await act('recalculate');
    await payHourly(director, instructor, 30_000, {payFrom: '2027-03'});
    await instructor.post('/work-records', worked('2027-03-01', '00:00', '01:00'));
    assert.equal(lineOf(await act('finalize'), colleague).gross, 20_000);
});

test('should lock a finalized run and the records it paid, and show later ones and a raise as unpaid', async (t) => {
    const {director, instructor, records, path, linePath, act} = await setUp(t);
    const finalized = await act('finalize');
    assert.deepEqual([finalized.finalizedAt, finalized.unpaidRecords], [seoulIso('2027-03-01 08:00'), 1]);
    for (const [refusal, ...request] of [
        ['409 run_finalized', 'PATCH', linePath, {note: 'x'}],
        ['409 run_finalized', 'POST', `${path}/recalculate`],
        ['409 run_finalized', 'POST', `${path}/finalize`],
        ['409 record_paid', 'PATCH', `/work-records/${records.approved.id}`, {approved: false}],
        ['409 record_paid', 'DELETE', `/work-records/${records.approved.id}`],
    ])
        assert.equal(await director.refusal(...request), refusal);

    await addApproved(director, instructor, worked('2027-02-20', '14:00', '15:00'));
    await payHourly(director, instructor, 18_000, {payFrom: '2027-01'});
    const laterPay = {payType: 'hourly', payAmount: 18_000, difference: 30_000};
    assert.deepEqual(await director.get(path), {
        ...finalized,
        unpaidRecords: 2,
        lines: [{...finalized.lines[0], laterPay}],
    });
});

test('should re-open only with a reason, keep each one, and free the records', async (t) => {
    const {director, instructor, records, path, act} = await setUp(t);
    assert.equal(await director.refusal('POST', `${path}/reopen`, {reason: 'x'}), '409 run_not_finalized');
    await act('finalize');
    assert.equal(await director.refusal('POST', `${path}/reopen`, {reason: ' '}), '400 required');
    await act('reopen', {reason: 'First'});
    await act('finalize');
    const {status, finalizedAt, reopenings} = await act('reopen', {reason: 'Second'});

    assert.deepEqual([status, finalizedAt, reopenings.map(({reason}) => reason)], ['draft', null, ['First', 'Second']]);
    assert.deepEqual(await instructor.all('/pay-lines'), []);
    assert.equal((await director.patch(`/work-records/${records.approved.id}`, {breakMinutes: 10})).paid, false);
});

test('should show an instructor only their own finalized line, also after removal', async (t) => {
    const {director, instructor, colleague, run, act} = await setUp(t);
    assert.deepEqual(await instructor.all('/pay-lines'), []);
    await act('finalize');
    await director.delete(`/members/${instructor.membership.id}`);

    assert.deepEqual(await colleague.all(`/pay-lines?membershipId=${instructor.membership.id}`), []);
    assert.deepEqual(await instructor.all('/pay-lines'), [
        {
            id: run.lines[0].id,
            runId: run.id,
            membershipId: instructor.membership.id,
            month: '2027-02',
            finalizedAt: seoulIso('2027-03-01 08:00'),
            payType: 'hourly',
            payAmount: 15_000,
            minutes: 600,
            hours: 10,
            excludedRecords: 1,
            calculatedGross: 150_000,
            adjustment: 0,
            gross: 150_000,
            deductions: 4950,
            deductionsTyped: false,
            net: 145_050,
            note: '',
        },
    ]);
});

test('should keep runs from instructors and from other academies', async (t) => {
    const {backend, instructor, path, linePath} = await setUp(t);
    const stranger = await signUpDirector(backend.url);
    for (const request of [
        ['GET', path],
        ['POST', `${path}/recalculate`],
        ['POST', `${path}/finalize`],
        ['POST', `${path}/reopen`, {reason: 'x'}],
        ['PATCH', linePath, {gross: 1}],
    ]) {
        assert.equal(await instructor.refusal(...request), '403 forbidden');
        assert.equal(await stranger.refusal(...request), '404 not_found');
    }
    assert.equal(await instructor.refusal('GET', '/payroll-runs'), '403 forbidden');
    assert.equal(await instructor.refusal('POST', '/payroll-runs', {month: '2027-03'}), '403 forbidden');

    const {id, lines} = await stranger.post('/payroll-runs', {month: '2027-02'});
    await stranger.post(`/payroll-runs/${id}/finalize`);
    assert.deepEqual([lines, (await stranger.all('/payroll-runs')).length], [[], 1]);
    assert.ok((await instructor.all('/work-records')).every((record) => !record.paid));
});

test('should take no gross without a pay, so that setting the pay cannot double it', async (t) => {
    const {director, colleague, act} = await setUp(t);
    await addApproved(director, colleague, worked('2027-02-20', '09:00', '19:00'));
    const linePath = `/pay-lines/${lineOf(await act('recalculate'), colleague).id}`;
    assert.equal(await director.refusal('PATCH', linePath, {gross: 150_000}), '409 gross_needs_pay');

    await payHourly(director, colleague, 15_000);
    await act('recalculate');
    await act('finalize');
    assert.equal((await colleague.all('/pay-lines'))[0].gross, 150_000);
});

test('should drop an adjustment when the pay changes under it, and say so until gross is edited', async (t) => {
    const {director, instructor, path, linePath, act} = await setUp(t);
    const stateOf = ({lines: [line]}) => [line.gross, line.droppedAdjustment];
    await director.patch(linePath, {gross: 180_000});
    await payHourly(director, instructor, 18_000, {payFrom: '2027-02'});
    assert.deepEqual(stateOf(await act('recalculate')), [180_000, 30_000]);
    assert.deepEqual(stateOf(await act('recalculate')), [180_000, 30_000]);
    await director.patch(linePath, {gross: 190_000});
    assert.deepEqual(stateOf(await director.get(path)), [190_000, 0]);
});

test('should finalize a month only once it has begun in Seoul', async (t) => {
    const {backend, director} = await setUp(t);
    const finalize = `/payroll-runs/${(await director.post('/payroll-runs', {month: '2027-04'})).id}/finalize`;
    backend.setTime('2027-03-31 23:59');
    assert.equal(await director.refusal('POST', finalize), '409 month_not_begun');
    backend.setTime('2027-04-01 00:00');
    assert.equal((await director.post(finalize)).status, 'finalized');
});

test('should recount a draft whose minutes were counted with seconds, and leave a finalized run', async (t) => {
    const {backend, director, path, act} = await setUp(t);
    const countShort = () =>
        backend.services.transact([], ({db}) => db.updateTable('pay_lines').set({minutes: 599}).execute());
    await countShort();
    assert.equal(await director.refusal('POST', `${path}/finalize`), '409 records_changed');
    await act('recalculate');
    await act('finalize');
    await countShort();
    const [{gross, laterPay}] = (await director.get(path)).lines;
    assert.deepEqual([gross, laterPay], [149_750, null]);
});

test('should say who joined, left or began a contract in mid-month', async (t) => {
    const {backend, director, instructor, colleague} = await setUp(t);
    for (const startDate of ['2027-04-01', '2027-04-16'])
        await instructor.post(`/contracts/${(await sendContract(director, instructor, {startDate})).id}/agree`);
    await sendContract(director, instructor, {startDate: '2027-04-20'});
    backend.setTime('2027-04-02 00:00');
    const newcomer = await hire(director, 'Teacher Choi');
    backend.setTime('2027-04-29 23:59');
    await director.delete(`/members/${newcomer.membership.id}`);
    backend.setTime('2027-04-30 00:00');
    await director.delete(`/members/${colleague.membership.id}`);

    const run = await director.post('/payroll-runs', {month: '2027-04'});
    assert.deepEqual(
        [newcomer, instructor, colleague].map((each) =>
            lineOf(run, each).midMonth.map(({type, date}) => `${type} ${date}`),
        ),
        [['joined 2027-04-02', 'left 2027-04-29'], ['contract 2027-04-16'], []],
    );
});

test('should tell each instructor of their statement, until the run is re-opened', async (t) => {
    const {instructor, colleague, run, act} = await setUp(t);
    await act('finalize');
    const [{type, subjectId, details, readAt}] = await instructor.all('/notifications');
    assert.deepEqual([type, subjectId, details, readAt], ['statement:ready', run.id, {month: '2027-02'}, null]);
    assert.deepEqual(await colleague.all('/notifications'), []);
    await act('reopen', {reason: 'A record was missing'});
    assert.ok((await instructor.all('/notifications'))[0].readAt);
});

test('should export a run with amounts as numbers and users’ text as text', async (t) => {
    const {director, instructor, path, linePath, act} = await setUp(t);
    await instructor.patch('/me', {displayName: '=1+1'});
    await director.patch(`/members/${instructor.membership.id}`, {bankAccount: '신한 110-987-654321 (2월부터)'});
    const download = async (query = '') => {
        const {headers, body} = await director.send('GET', `${path}/export${query}`);
        return {name: decodeURIComponent(headers.get('content-disposition')), rows: await readSheet(body)};
    };
    for (const note of ['3-1', '01012345678', '@SUM(A1)', '<b>주휴수당</b> & "식대",\n포함 😀']) {
        await director.patch(linePath, {gross: 200_000, note});
        assert.deepEqual((await download()).rows.slice(1), [
            [
                '=1+1',
                '시급',
                15_000,
                10,
                150_000,
                50_000,
                200_000,
                6600,
                193_400,
                '신한 ***-***-**4321 (2월부터)',
                note,
            ],
            ['합계', null, null, null, 150_000, 50_000, 200_000, 6600, 193_400, null, null],
        ]);
    }
    assert.match((await download()).name, /2027-02 급여대장 \(확정 전\)\.xlsx/);
    await act('finalize');
    const {name, rows} = await download('?language=en');
    assert.deepEqual([name, rows[0][0]], ['attachment; filename="2027-02 Payroll.xlsx"', 'Name']);
});
