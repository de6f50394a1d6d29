import assert from 'node:assert/strict';
import {test} from 'node:test';
import {FIGURES, figuresOf, onTimeShare} from '../../../../domain/summary.js';
import {countedMonthOf} from '../../../../domain/taskResult.js';
import {assignTask, reportTask, seoulIso} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';
import {forAnyTasks} from './anyTasks.js';

const NOTHING = {onTime: 0, late: 0, missed: 0, open: 0, redone: 0};

test('should judge by the first report, and keep a cleared miss and a leaver', async (t) => {
    const {backend, director, instructor, colleague, task: sentBack} = await sceneFor(t);
    const assign = (fields) => assignTask(director, instructor, fields);
    const [late, offline, cleared, withdrawn] = [await assign(), await assign(), await assign(), await assign()];
    await assign({dueAt: seoulIso('2027-03-31 23:59')});
    await assign({dueAt: seoulIso('2027-04-01 00:00')});
    await director.delete(`/tasks/${withdrawn.id}`);
    const first = await reportTask(instructor, sentBack);

    backend.setTime('2027-03-02 08:00');
    await director.post(`/reports/${first.id}/review`, {result: 'redo', comment: 'Add scores'});
    await reportTask(instructor, sentBack);
    await reportTask(instructor, late);
    await reportTask(instructor, offline, {madeAt: seoulIso('2027-03-01 21:50')});
    await director.delete(`/tasks/${cleared.id}`);

    const row = {userId: instructor.id, onTime: 2, late: 1, missed: 1, open: 1, redone: 1};
    assert.deepEqual(await director.all('/summary?month=2027-03'), [row, {userId: colleague.id, ...NOTHING}]);
    assert.deepEqual(await instructor.all('/summary'), [row]);
    assert.deepEqual([onTimeShare(row), onTimeShare(NOTHING)], [0.5, null]);
    const [missed] = await instructor.all('/tasks?month=2027-03&figure=missed');
    assert.deepEqual([missed.id, missed.isDeleted], [cleared.id, true]);

    await director.delete(`/members/${instructor.membership.id}`);
    const peopleIn = async (month) => (await director.all(`/summary?month=${month}&limit=1`)).map(({userId}) => userId);
    assert.deepEqual(await peopleIn('2027-03'), [instructor.id, colleague.id]);
    assert.deepEqual(await peopleIn('2027-05'), [colleague.id]);
});

test('should count each task in its month, and open exactly the tasks of a figure', async (t) => {
    const seen = new Set();
    const check = async ({director, instructor, stored, now}) => {
        for (const month of ['2027-02', '2027-03']) {
            const row = (await director.all(`/summary?month=${month}`)).find(({userId}) => userId === instructor.id);
            const own = stored.filter((task) => task.assigneeId === instructor.id && countedMonthOf(task) === month);
            for (const figure of FIGURES) {
                const expected = own.filter((task) => figuresOf(task, now).includes(figure)).map(({id}) => id);
                const listed = await instructor.all(`/tasks?month=${month}&figure=${figure}&limit=9`);
                assert.deepEqual([row[figure], listed.map(({id}) => id).sort()], [expected.length, expected.sort()]);
                if (expected.length) seen.add(`${month} ${figure}`);
            }
        }
    };
    await forAnyTasks(t, check, 12);
    assert.equal(seen.size, 2 * FIGURES.length);
});
