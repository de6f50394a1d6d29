import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assignTask, joinWithCode, reportTask, seoul, seoulIso, signUpDirector} from '../../../../testing/academy.js';
import {readTables, sceneFor} from '../../../../testing/scene.js';

const setUp = async (t) => {
    const scene = await sceneFor(t);
    const {director, instructor, task} = scene;
    const path = `/tasks/${task.id}`;
    const itemPath = (index) => `${path}/sub-items/${task.subItems[index].id}`;
    return {
        ...scene,
        path,
        itemPath,
        check: (index, checked = true) => instructor.patch(itemPath(index), {checked}),
        complete: () => instructor.patch(path, {status: 'done'}),
        decide: (report, result) => director.post(`/reports/${report.id}/review`, {result, comment: 'Noted'}),
    };
};

const checksOf = (task) => task.subItems.map((item) => item.checked);

test('should assign only to active members', async (t) => {
    const {backend, director, colleague, task, path} = await setUp(t);
    await director.delete(`/members/${colleague.membership.id}`);
    const waiting = await joinWithCode(backend.url, director.academy.inviteCode);
    for (const {id: assigneeId} of [colleague, waiting, await signUpDirector(backend.url)]) {
        const body = {title: 'Tidy up', dueAt: task.dueAt, assigneeId};
        assert.equal(await director.refusal('POST', '/tasks', body), '400 assignee_inactive');
        assert.equal(await director.refusal('PATCH', path, {assigneeId}), '400 assignee_inactive');
    }
});

test('should finish a task with its last check, and reopen it with an uncheck', async (t) => {
    const {check} = await setUp(t);
    const statuses = [];
    for (const step of [[0], [1], [1], [2], [2], [1, false], [1]]) statuses.push((await check(...step)).status);
    assert.deepEqual(statuses, ['todo', 'todo', 'todo', 'done', 'done', 'todo', 'done']);
});

test('should lose none of many checks at the same moment', async (t) => {
    const {director, instructor} = await setUp(t);
    const subItems = Array.from({length: 30}, (_, index) => ({text: `Pupil ${index}`}));
    const task = await assignTask(director, instructor, {subItems});
    await Promise.all(
        task.subItems.map(({id}) => instructor.patch(`/tasks/${task.id}/sub-items/${id}`, {checked: true})),
    );
    const after = await director.get(`/tasks/${task.id}`);
    assert.deepEqual(checksOf(after), Array(30).fill(true));
    assert.deepEqual(
        after.history.map(({status}) => status),
        ['todo', 'done'],
    );
});

test('should not undo a later uncheck when an earlier check is repeated', async (t) => {
    const {instructor, path, itemPath, check} = await setUp(t);
    const send = () => instructor.patch(itemPath(0), {checked: true}, {'Idempotency-Key': 'k1'});
    await send();
    const unchecked = await check(0, false);
    assert.deepEqual(await send(), unchecked);
    assert.deepEqual(checksOf(await instructor.get(path)), [false, false, false]);
});

test('should complete a task whatever is checked, and one without sub-items only so', async (t) => {
    const {director, instructor, complete} = await setUp(t);
    const done = await complete();
    assert.deepEqual([done.status, checksOf(done)], ['done', [false, false, false]]);

    const bare = await assignTask(director, instructor, {subItems: []});
    assert.equal(bare.status, 'todo');
    assert.equal((await instructor.patch(`/tasks/${bare.id}`, {status: 'done'})).status, 'done');
});

test('should let the assignee send nothing but done or todo, and the director no status', async (t) => {
    const {director, instructor, path} = await setUp(t);
    for (const body of [{status: 'accepted'}, {status: 'redo'}, {title: 'Mine'}, {status: 'done', title: 'Mine'}])
        assert.equal(await instructor.refusal('PATCH', path, body), '403 forbidden');
    assert.equal(await director.refusal('PATCH', path, {status: 'done'}), '403 not_assignee');
});

test('should let checks change no status in redo', async (t) => {
    const {instructor, task, check, decide} = await setUp(t);
    await decide(await reportTask(instructor, task), 'redo');
    for (const step of [[0], [1], [2], [2, false]]) assert.equal((await check(...step)).status, 'redo');
});

test('should freeze a submitted task, and an accepted one against deleting too', async (t) => {
    const {director, instructor, colleague, task, path, itemPath, decide} = await setUp(t);
    const tryAll = () =>
        Promise.all([
            instructor.refusal('PATCH', itemPath(0), {checked: true}),
            instructor.refusal('PATCH', path, {status: 'done'}),
            instructor.refusal('POST', '/reports', {taskId: task.id, memo: 'More'}),
            director.refusal('PATCH', path, {title: 'Changed'}),
            director.refusal('PATCH', path, {assigneeId: colleague.id}),
        ]);
    const report = await reportTask(instructor, task);
    assert.deepEqual(await tryAll(), Array(5).fill('409 task_submitted'));
    await decide(report, 'accepted');
    assert.deepEqual(await tryAll(), Array(5).fill('409 task_accepted'));
    assert.equal(await director.refusal('DELETE', path), '409 task_accepted');
});

test('should keep the ids and checks of sub-items that stay, and reopen a done task for a new one', async (t) => {
    const {director, instructor, task, path, itemPath, check, complete} = await setUp(t);
    const [first, , third] = task.subItems;
    await check(0);
    await complete();
    const staying = [third, {id: first.id, text: 'Collect all'}];
    const edited = await director.patch(path, {title: 'Mark again', description: 'Both classes', subItems: staying});
    assert.equal(edited.status, 'done');
    assert.deepEqual(edited.subItems, [
        {...third, order: 0},
        {...first, text: 'Collect all', checked: true, order: 1},
    ]);
    assert.equal(await instructor.refusal('PATCH', itemPath(1), {checked: true}), '404 not_found');

    const extended = await director.patch(path, {description: '', subItems: [...staying, {text: 'Hand back'}]});
    assert.deepEqual([extended.status, extended.description, checksOf(extended)], ['todo', '', [false, true, false]]);
    assert.equal(await director.refusal('PATCH', path, {subItems: [task.subItems[1]]}), '400 unknown_sub_item');
    assert.equal(await director.refusal('PATCH', path, {subItems: [first, first]}), '400 repeated');
});

test('should reopen a done task for its new assignee, with its checks', async (t) => {
    const {director, instructor, colleague, task, path, check, complete} = await setUp(t);
    await check(0);
    await complete();
    assert.equal((await director.patch(path, {assigneeId: instructor.id})).status, 'done');
    await director.patch(path, {assigneeId: colleague.id});

    const moved = await colleague.get(path);
    assert.deepEqual([moved.status, checksOf(moved)], ['todo', [true, false, false]]);
    assert.deepEqual(
        moved.history.map(({status, actorId}) => [status, actorId]),
        [
            ['todo', director.id],
            ['done', instructor.id],
            ['todo', director.id],
        ],
    );
    assert.equal(await instructor.refusal('GET', path), '403 not_assignee');
    assert.equal((await colleague.all('/notifications'))[0].taskId, task.id);
});

test('should keep earlier reports when a redo goes to someone else', async (t) => {
    const {director, instructor, colleague, task, path, decide} = await setUp(t);
    await decide(await reportTask(instructor, task), 'redo');
    assert.equal((await director.patch(path, {assigneeId: colleague.id})).status, 'redo');
    await reportTask(colleague, task);
    assert.deepEqual(
        (await colleague.get(path)).reports.map(({authorId}) => authorId),
        [instructor.id, colleague.id],
    );
});

test('should hide a deleted task everywhere and keep its rows', async (t) => {
    const {backend, director, instructor, task, path} = await setUp(t);
    const report = await reportTask(instructor, task);
    await director.delete(path);

    assert.equal(await instructor.refusal('GET', path), '404 not_found');
    assert.equal(await director.refusal('POST', `/reports/${report.id}/review`, {result: 'accepted'}), '404 not_found');
    assert.deepEqual(await director.all('/tasks'), []);
    assert.deepEqual([(await director.get('/home')).toReview, (await instructor.get('/home')).today], [[], []]);
    const {tasks, reports} = await readTables(backend);
    assert.deepEqual([tasks.length, reports.length], [1, 1]);
});

test('should call a task overdue after its deadline until it is reported', async (t) => {
    const {backend, instructor, task, path, complete} = await setUp(t);
    backend.setTime('2027-03-01 22:00');
    assert.equal((await instructor.get(path)).overdue, false);
    backend.setTime(seoul('2027-03-01 22:00') + 1);
    assert.equal((await complete()).overdue, true);
    assert.equal((await reportTask(instructor, task)).task.overdue, false);
});

test('should count done, submitted and accepted tasks in today’s progress', async (t) => {
    const {director, instructor, complete, decide} = await setUp(t);
    const report = async () => reportTask(instructor, await assignTask(director, instructor));
    await complete();
    await report();
    await decide(await report(), 'accepted');
    await decide(await report(), 'redo');
    await assignTask(director, instructor);
    await assignTask(director, instructor, {dueAt: '2027-03-02T00:00:00+09:00'});
    await assignTask(director, instructor, {dueAt: '2027-02-28T23:59:59.999+09:00'});

    const {done, total, overdue} = (await director.get('/home')).progress.find(({userId}) => userId === instructor.id);
    assert.deepEqual({done, total, overdue}, {done: 3, total: 5, overdue: 1});
});

test('should take Complete back and keep the checks, until the task is reported', async (t) => {
    const {instructor, task, path, check, complete, decide} = await setUp(t);
    await check(0);
    await complete();
    const unticked = await instructor.patch(path, {status: 'todo'});
    assert.deepEqual([unticked.status, checksOf(unticked)], ['todo', [true, false, false]]);

    const report = await reportTask(instructor, task);
    assert.equal(await instructor.refusal('PATCH', path, {status: 'todo'}), '409 task_submitted');
    await decide(report, 'redo');
    assert.equal(await instructor.refusal('PATCH', path, {status: 'todo'}), '409 task_in_redo');
});

test('should complete a task whose last unchecked sub-item is removed, only where checked ones remain', async (t) => {
    const {director, instructor, task, path, check} = await setUp(t);
    const [first, second] = task.subItems;
    await check(0);
    assert.equal((await director.patch(path, {subItems: [first, second]})).status, 'todo');
    assert.equal((await director.patch(path, {subItems: [first]})).status, 'done');

    await instructor.patch(path, {status: 'todo'});
    assert.equal((await director.patch(path, {subItems: [{...first, text: 'Renamed'}]})).status, 'todo');
    assert.equal((await director.patch(path, {subItems: []})).status, 'todo');
});

test('should record each reassignment and each moved deadline', async (t) => {
    const {director, instructor, colleague, task, path} = await setUp(t);
    const dueAt = seoulIso('2027-03-02 18:00');
    await director.patch(path, {title: 'Renamed', dueAt: task.dueAt});
    await director.patch(path, {dueAt});
    await director.patch(path, {assigneeId: colleague.id});
    assert.deepEqual(
        (await director.get(path)).history
            .slice(1)
            .map(({actorId, assignee, deadline}) => [actorId, assignee, deadline]),
        [
            [director.id, undefined, {from: task.dueAt, to: dueAt}],
            [director.id, {from: instructor.id, to: colleague.id}, undefined],
        ],
    );
});

test('should give one task to several instructors, each their own, or to none', async (t) => {
    const {director, instructor, colleague, task} = await setUp(t);
    const body = {title: 'Hand in plans', dueAt: task.dueAt, subItems: [{text: 'March'}]};
    const assigneeIds = [instructor.id, colleague.id];
    const withStranger = {...body, assigneeIds: [...assigneeIds, 'nobody']};
    assert.equal(await director.refusal('POST', '/tasks/batch', withStranger), '400 assignee_inactive');
    assert.deepEqual([await colleague.all('/tasks'), await colleague.all('/notifications')], [[], []]);

    const {items} = await director.post('/tasks/batch', {...body, assigneeIds});
    assert.deepEqual(
        items.map(({assigneeId}) => assigneeId),
        assigneeIds,
    );
    await instructor.patch(`/tasks/${items[0].id}/sub-items/${items[0].subItems[0].id}`, {checked: true});
    assert.deepEqual(checksOf(await colleague.get(`/tasks/${items[1].id}`)), [false]);
    assert.equal((await colleague.all('/notifications'))[0].taskId, items[1].id);
});
