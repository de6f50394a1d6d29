import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBackend} from '../../../../testing/backend.js';
import {createClient} from '../../../../testing/client.js';
import {readTables, sceneFor} from '../../../../testing/scene.js';
import {storedSamples} from '../../../../testing/storedSamples.js';

const setUp = async (t) => {
    const scene = await sceneFor(t);
    const path = `/members/${scene.instructor.membership.id}`;
    return {...scene, path, change: (body, headers) => scene.director.patch(path, body, headers)};
};

const ratesOf = ({payRates}) => payRates.map((rate) => `${rate.fromMonth} ${rate.payType} ${rate.payAmount}`);

test('should hold the first pay from the start, and a change from its month', async (t) => {
    const {backend, director, path, change} = await setUp(t);
    assert.equal((await change({payType: 'hourly', payAmount: '15,000원', payFrom: '2027-08'})).payAmount, 15000);
    await change({payAmount: 16000});
    const member = await change({payType: 'monthly', payAmount: 2500000, payFrom: '2027-05'});
    assert.deepEqual(ratesOf(member), ['0000-01 hourly 15000', '2027-03 hourly 16000', '2027-05 monthly 2500000']);

    backend.setTime('2027-04-30 23:59');
    assert.equal((await director.get(path)).payAmount, 16000);
    backend.setTime('2027-05-01 00:00');
    assert.equal((await director.get(path)).payAmount, 2500000);
});

test('should let a change replace that of its own month, and keep a scheduled one', async (t) => {
    const {change} = await setUp(t);
    await change({payType: 'hourly', payAmount: 15000});
    await change({payAmount: 18000, payFrom: '2027-05'});
    await change({payAmount: 170000, payFrom: '2027-04'});
    assert.deepEqual(ratesOf(await change({payAmount: 17000, payFrom: '2027-04'})), [
        '0000-01 hourly 15000',
        '2027-04 hourly 17000',
        '2027-05 hourly 18000',
    ]);
});

test('should refuse half a first pay, and a month without a pay', async (t) => {
    const {director, path, change} = await setUp(t);
    assert.equal(await director.refusal('PATCH', path, {payAmount: 15000}), '400 required');
    await change({payType: 'hourly', payAmount: 15000});
    await change({payAmount: 16000});
    assert.equal(await director.refusal('PATCH', path, {payFrom: '2027-01'}), '400 required');
    assert.equal((await director.get(path)).payAmount, 16000);
});

test('should store only the masked bank account', async (t) => {
    const {backend, change} = await setUp(t);
    const member = await change({bankAccount: '국민 987654-32-109876'}, {'Idempotency-Key': 'k1'});
    assert.equal(member.bankMasked, '국민 ******-**-**9876');
    assert.doesNotMatch(JSON.stringify(await readTables(backend)), /987654-32|98765432/);
    assert.equal((await change({payType: 'hourly', payAmount: 15000})).bankMasked, member.bankMasked);
    assert.equal((await change({bankAccount: ''})).bankMasked, null);
});

test('should show pay, bank and contact details to the member, and to no colleague', async (t) => {
    const {instructor, colleague, change} = await setUp(t);
    const member = await change({payType: 'hourly', payAmount: 15000, bankAccount: '110-123-456789'});
    const seenBy = async (person) => (await person.all('/members')).find(({id}) => id === member.id);
    const {id, academyId, userId, role, status, joinedAt, displayName} = member;
    assert.deepEqual(await seenBy(instructor), member);
    assert.deepEqual(await seenBy(colleague), {id, academyId, userId, role, status, joinedAt, displayName});
});

test('should add, correct and remove each entry, and leave the others', async (t) => {
    const {director, instructor, path} = await setUp(t);
    const entry = {membershipId: instructor.membership.id, payType: 'hourly', fromMonth: '2027-03'};
    const first = await director.post('/pay-rates', {...entry, payAmount: '2,500,000원'});
    const raise = await director.post('/pay-rates', {...entry, payType: 'monthly', payAmount: 2700000});
    const slip = await director.post('/pay-rates', {...entry, payAmount: 1, fromMonth: '2027-09'});
    assert.equal(await director.refusal('POST', '/pay-rates', {...entry, payAmount: 5}), '409 pay_month_taken');
    assert.equal(await director.refusal('PATCH', `/pay-rates/${slip.id}`, entry), '409 pay_month_taken');

    await director.patch(`/pay-rates/${first.id}`, {payType: 'monthly'});
    await director.patch(`/pay-rates/${raise.id}`, {fromMonth: '2027-06'});
    await director.delete(`/pay-rates/${slip.id}`);
    assert.deepEqual(ratesOf(await director.get(path)), ['0000-01 monthly 2500000', '2027-06 monthly 2700000']);

    await director.delete(`/pay-rates/${first.id}`);
    const member = await director.get(path);
    assert.deepEqual([member.payAmount, ratesOf(member)], [null, ['2027-06 monthly 2700000']]);
});

test('should correct an entry that 0.1.0 stored without an id', async (t) => {
    const sample = storedSamples().find(({version}) => version === '0.1.0');
    const storage = sample.unpack();
    const backend = await startBackend({time: sample.time, storage});
    t.after(() => backend.close().then(storage.remove));
    const director = createClient(backend.url, sample.accounts.director);

    const {id, payRates} = (await director.all('/members')).find((member) => member.payAmount);
    await director.patch(`/pay-rates/${payRates[0].id}`, {payAmount: 12345});
    assert.equal((await director.get(`/members/${id}`)).payAmount, 12345);
});
