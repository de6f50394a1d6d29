import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {assignTask, createAcademy} from '../../../testing/academy.js';
import {backendFor} from '../../../testing/backend.js';

test('should serve other academies while 300 writes of one wait for its lock, and run those in order', async (t) => {
    const {url, services} = await backendFor(t);
    const {director, instructor} = await createAcademy(url);
    const gate = new EventEmitter();
    const opened = once(gate, 'open');
    const places = [...Array(300).keys()];
    const order = [];
    const writes = places.map((place) =>
        services.transact(['busy academy'], () => opened.then(() => order.push(place))),
    );

    try {
        const task = await assignTask(director, instructor);
        assert.equal((await instructor.get('/home')).today[0].id, task.id);
    } finally {
        gate.emit('open');
    }
    await Promise.all(writes);
    assert.deepEqual(order, places);
});
