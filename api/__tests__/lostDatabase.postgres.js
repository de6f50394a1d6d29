import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {assignTask, createAcademy, PASSWORD, setRule} from '../../testing/academy.js';
import {createStorage, startBackend} from '../../testing/backend.js';
import {cableTo} from '../../testing/cable.js';
import {at} from '../../testing/deployment.js';
import {eventually} from '../../testing/eventually.js';
import {listen} from '../../testing/socket.js';
import {changed, toStaff} from '../gateways/events.js';

/** Two backends on one database. `far` reaches it through `cable`, and the staff talk to `far`. */
const setUp = async (t, settings) => {
    const storage = await createStorage();
    const cable = await cableTo(storage.env.DATABASE_URL);
    const near = await startBackend({storage});
    const far = await startBackend({storage, settings, env: {DATABASE_URL: cable.url, LOG_LEVEL: 'silent'}});
    t.after(async () => {
        await Promise.all([near.close(), far.close()]);
        cable.close();
        await storage.remove();
    });
    return {near, far, cable, ...(await createAcademy(far.url))};
};

const expectEventsToCross = (from, to, {director, instructor}) =>
    eventually(async () => {
        const socket = await listen(at(to, instructor));
        const task = await assignTask(at(from, director), instructor);
        assert.equal((await Promise.race([socket.next('task:changed'), socket.closed])).taskId, task.id);
    });

describe('a lost database connection', {timeout: 180_000}, () => {
    it('should answer 503 meanwhile, and then serve and generate again', async (t) => {
        const {far, cable, director, instructor} = await setUp(t);
        await setRule(director, instructor);
        far.jobs.start();

        cable.cut();
        far.setTime('2027-03-01 09:00');
        const login = {email: director.user.email, password: PASSWORD};
        for (const request of [
            ['GET', '/health'],
            ['GET', '/home'],
            ['PATCH', '/me', {}],
            ['POST', '/auth/login', login],
        ])
            assert.equal(await director.refusal(...request), '503 database_unavailable');

        cable.mend();
        await eventually(async () => assert.equal((await instructor.get('/home')).today.length, 1));
        await director.post('/auth/login', login);
    });

    it('should save nothing of a write that it cuts', async (t) => {
        const {far, cable, director} = await setUp(t);
        await assert.rejects(
            far.services.transact([], async ({db}) => {
                await db.updateTable('academies').set({name: 'Half'}).execute();
                cable.cut();
            }),
        );
        cable.mend();
        assert.equal((await eventually(() => director.get('/me'))).academy.name, 'Sample Academy');
    });

    it('should make the apps that missed events refetch, on both sides', async (t) => {
        const {near, far, cable, ...staff} = await setUp(t);
        const sockets = await Promise.all([near, far].map((backend) => listen(at(backend, staff.instructor))));

        cable.cut();
        await assignTask(at(near, staff.director), staff.instructor);
        far.services.bus.publish([toStaff(staff.director.academy.id, changed('members'))]);
        cable.mend();

        await Promise.all(sockets.map((socket) => socket.closed));
        await expectEventsToCross(near, far, staff);
        await expectEventsToCross(far, near, staff);
    });

    it('should give up on connections that fall silent without an error', async (t) => {
        const {near, far, cable, ...staff} = await setUp(t, {databaseSilenceMs: 3000});
        const socket = await listen(staff.instructor);

        cable.freeze();
        assert.equal(await staff.director.refusal('GET', '/home'), '503 database_unavailable');
        await socket.closed;
        await eventually(() => staff.director.get('/home'));
        await expectEventsToCross(near, far, staff);
    });
});
