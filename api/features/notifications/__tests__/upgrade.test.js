import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {DAY} from '../../../../domain/time.js';
import {startBackend} from '../../../../testing/backend.js';
import {createClient} from '../../../../testing/client.js';
import {storedSamples} from '../../../../testing/storedSamples.js';
import {SQLITE_FILE} from '../../../db/index.js';

test('should count no alert of 0.1.0 whose task is accepted, read the rest by their task, and keep its tokens', async (t) => {
    const sample = storedSamples().find(({version}) => version === '0.1.0');
    const storage = sample.unpack();
    new Database(path.join(storage.env.DATA_DIR, SQLITE_FILE)).exec('update notifications set readAt = null').close();
    const backend = await startBackend({time: sample.time, storage});
    t.after(() => backend.close().then(storage.remove));
    backend.setTime(backend.services.clock() + 80 * DAY);
    await backend.jobs.runNow('idle tokens');

    const director = createClient(backend.url, sample.accounts.director);
    const alerts = await director.all('/notifications');
    const accepted = (await director.all('/tasks?status=accepted')).map(({id}) => id);
    const unread = alerts.filter(({readAt}) => !readAt);
    assert.ok(unread.length > 0 && unread.length < alerts.length);
    assert.deepEqual(
        unread,
        alerts.filter(({taskId}) => !accepted.includes(taskId)),
    );

    for (const {taskId} of unread) await director.post('/notifications/read', {subjectId: taskId});
    assert.deepEqual(await director.get('/notifications/unread'), {count: 0});
});
