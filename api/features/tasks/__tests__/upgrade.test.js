import assert from 'node:assert/strict';
import {test} from 'node:test';
import {resultOf} from '../../../../domain/taskResult.js';
import {startBackend} from '../../../../testing/backend.js';
import {createClient} from '../../../../testing/client.js';
import {storedSamples} from '../../../../testing/storedSamples.js';

test('should judge the tasks of 0.1.0 by the reports that they had', async (t) => {
    const {time, accounts, unpack} = storedSamples().find(({version}) => version === '0.1.0');
    const storage = unpack();
    const backend = await startBackend({time, storage});
    t.after(() => backend.close().then(storage.remove));
    const director = createClient(backend.url, accounts.director);

    const met = new Set();
    for (const {id} of await director.all('/tasks')) {
        const task = await director.get(`/tasks/${id}`);
        const [first] = task.reports;
        const expected = first ? (first.late ? 'late' : 'on_time') : task.overdue ? 'missed' : 'open';
        const redo = task.reports.findLast(({reviewResult}) => reviewResult === 'redo');
        assert.equal(resultOf(task, backend.services.clock()), task.createdAt > task.dueAt ? null : expected);
        assert.equal(task.redoAt, redo?.reviewedAt ?? null);
        met.add(redo ? 'redo' : expected);
    }
    assert.deepEqual(
        ['on_time', 'missed', 'open', 'redo'].filter((kind) => !met.has(kind)),
        [],
    );
});
