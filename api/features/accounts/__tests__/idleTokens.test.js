import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY, HOUR, MINUTE} from '../../../../domain/time.js';
import {seoul, START} from '../../../../testing/academy.js';
import {readTables, sceneFor} from '../../../../testing/scene.js';
import {listen} from '../../../../testing/socket.js';

const AS_SHIPPED = {settings: {tokenIdleMs: undefined}};
const statusOf = async (person) => (await person.send('GET', '/home')).status;

test('should end a token, and its push token, after 90 days without use', async (t) => {
    const {backend, director, instructor, colleague} = await sceneFor(t, AS_SHIPPED);
    const pass = async (ms) => {
        backend.setTime(seoul(START) + ms);
        await backend.jobs.runNow('idle tokens');
    };
    await instructor.post('/me/push-tokens', {token: 'idle'});
    await colleague.post('/me/push-tokens', {token: 'in use'});
    await pass(59 * MINUTE);
    await director.get('/home');
    await pass(89 * DAY);
    await colleague.get('/home');
    await pass(90 * DAY + 58 * MINUTE);
    assert.equal(await statusOf(director), 200);

    await pass(90 * DAY + 2 * HOUR);
    assert.deepEqual([await statusOf(instructor), await statusOf(colleague)], [401, 200]);
    assert.match((await readTables(backend)).push_tokens.join('\n'), /^in use\|[^\n]+$/);
});

test('should refuse a token after 90 days in which the server was off, and its socket too', async (t) => {
    const {backend, instructor} = await sceneFor(t, AS_SHIPPED);
    backend.jumpClock('2027-05-31 08:00');
    assert.deepEqual([await statusOf(instructor), await statusOf(instructor)], [401, 401]);
    assert.equal(await (await listen(instructor)).closed, 4401);
});

test('should write a token’s use down once an hour at most', async (t) => {
    const {backend, instructor} = await sceneFor(t, AS_SHIPPED);
    const write = t.mock.method(backend.services.database, 'write');
    for (const time of ['08:30', '09:00', '09:01', '09:59']) {
        backend.setTime(`2027-03-01 ${time}`);
        await instructor.get('/home');
    }
    assert.equal(write.mock.callCount(), 1);
});

for (const wrongTime of ['2030-03-01 08:00', '1970-01-02 09:00']) {
    test(`should have every token work again after a clock that read ${wrongTime} for a day`, async (t) => {
        const {backend, instructor, colleague} = await sceneFor(t, AS_SHIPPED);
        for (const time of [wrongTime, START]) {
            backend.jumpClock(time);
            await backend.jobs.runNow('idle tokens');
            assert.equal(await statusOf(instructor), time > START ? 401 : 200);
            backend.setTime(seoul(time) + (time === START ? 30 : 1) * DAY);
            await backend.jobs.runNow('idle tokens');
        }
        await backend.jobs.runNow('idle tokens');
        assert.deepEqual([await statusOf(instructor), await statusOf(colleague)], [200, 200]);
    });
}
