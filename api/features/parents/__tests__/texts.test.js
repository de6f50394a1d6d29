import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '../../../../domain/time.js';
import {writeTo} from '../../../../testing/parents.js';
import {setUp} from './setUp.js';

/** The phone hangs up on each try, after taking the text or before. */
const setUpDoubt = async (t, hangsUp) => {
    const world = await setUp(t);
    const {id} = await writeTo(world.instructor, world.parent, 'sms');
    world.phone.behaviour.hangsUp = hangsUp;
    await world.exchange();
    assert.deepEqual(await world.states(), ['send_unconfirmed']);
    const resend = async () => {
        await world.instructor.post(`/messages/${id}/resend`);
        await world.exchange();
    };
    return {...world, resend};
};

test('should turn an unconfirmed text to Sent once the phone answers, and settle its alert', async (t) => {
    const {instructor, phone, exchange, states} = await setUpDoubt(t, 'after');
    phone.behaviour.hangsUp = null;
    await exchange();
    assert.deepEqual([await states(), phone.sent.length], [['sent'], 1]);
    assert.deepEqual(
        (await instructor.all('/notifications')).map(({type, readAt}) => [type, Boolean(readAt)]),
        [['message:failed', true]],
    );
});

for (const hangsUp of ['after', 'before']) {
    test(`should send a text once, however often it is resent, when the phone hung up ${hangsUp} taking it`, async (t) => {
        const {phone, resend, states} = await setUpDoubt(t, hangsUp);
        await resend();
        assert.deepEqual(await states(), ['send_unconfirmed']);
        phone.behaviour.hangsUp = null;
        await resend();
        assert.deepEqual([await states(), phone.sent.length], [['sent'], 1]);
    });
}

test('should wait for a first try that the phone still holds', async (t) => {
    const {phone, resend, exchange, states} = await setUpDoubt(t, 'after');
    Object.assign(phone.behaviour, {hangsUp: null, state: 'Pending'});
    await resend();
    assert.deepEqual(await states(), ['queued']);
    phone.behaviour.state = 'Sent';
    await exchange();
    assert.deepEqual([await states(), phone.sent.length], [['sent'], 1]);
});

test('should send anew when the phone says that the first try failed', async (t) => {
    const {phone, resend} = await setUpDoubt(t, 'after');
    Object.assign(phone.behaviour, {hangsUp: null, state: 'Failed'});
    await resend();
    assert.equal(new Set(phone.sent.map(({id}) => id)).size, 2);
});

test('should stop doubting a text that the phone never got', async (t) => {
    const {phone, exchange, states, pass} = await setUpDoubt(t, 'before');
    phone.behaviour.hangsUp = null;
    pass(6 * MINUTE);
    await exchange();
    assert.deepEqual(await states(), ['channel_timeout']);
});

test('should cap a text at ten parts, and hand the phone at most thirty a minute', async (t) => {
    const {director, parent, phone, mail, exchange, pass} = await setUp(t);
    const longest = '가'.repeat(670 - '[Sample Academy] Director Kim director\n'.length);
    const tooLong = {body: `${longest}가`, channel: 'sms'};
    assert.equal(await director.refusal('POST', `/parents/${parent.id}/messages`, tooLong), '400 sms_too_long');
    for (const body of [longest, longest, longest, '네']) await writeTo(director, parent, 'sms', body);
    await writeTo(director, parent, 'email', '가'.repeat(5000));

    await exchange();
    pass(MINUTE);
    await exchange();
    assert.deepEqual([phone.sent.length, mail.sent.length], [3, 1]);
    pass(10_000);
    await exchange();
    assert.equal(phone.sent.length, 4);
});
