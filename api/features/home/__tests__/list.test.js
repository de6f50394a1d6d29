import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {assignTask, reportTask, setRule} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';
import {openDatabase} from '../../../db/index.js';
import {isUnfinished} from '../../tasks/store.js';
import {isUnreported} from '../store.js';

const idsOf = (tasks) => tasks.map(({id}) => id);

test('should filter by status, assignee, Seoul date, rule and lateness', async (t) => {
    const {backend, director, instructor, colleague, task} = await sceneFor(t);
    const assign = (person, time) => assignTask(director, person, {dueAt: `${time}+09:00`});
    const yesterday = await assign(instructor, '2027-02-28T23:59:59.999');
    const midnight = await assign(colleague, '2027-03-01T00:00');
    const tomorrow = await assign(colleague, '2027-03-02T00:00');
    const rule = await setRule(director, colleague);
    await backend.advance('2027-03-01 09:00');
    await reportTask(colleague, midnight);
    const [occurrence] = await director.all(`/tasks?ruleId=${rule.id}`);

    for (const [person, query, expected] of [
        [director, 'status=&assigneeId=&date=&cursor=', [tomorrow, occurrence, task, midnight, yesterday]],
        [director, 'status=submitted', [midnight]],
        [director, 'date=2027-03-01', [occurrence, task, midnight]],
        [director, `assigneeId=${instructor.id}`, [task, yesterday]],
        [director, `assigneeId=${colleague.id}&status=todo&date=2027-03-01`, [occurrence]],
        [director, 'overdue=true', [yesterday]],
        [director, 'when=soFar', [occurrence, task, midnight, yesterday]],
        [director, 'when=upcoming', [tomorrow]],
        [director, 'month=2027-03&status=todo', [tomorrow, occurrence, task]],
        [instructor, '', [task, yesterday]],
        [instructor, `assigneeId=${colleague.id}`, []],
        [instructor, `ruleId=${rule.id}`, []],
    ])
        assert.deepEqual(idsOf(await person.all(`/tasks?${query}`)), idsOf(expected), query);
});

test('should page through equal deadlines without a gap or a repeat, while tasks come and go', async (t) => {
    const {director, instructor} = await sceneFor(t);
    await Promise.all([1, 2, 3, 4, 5].map(() => assignTask(director, instructor)));
    const all = idsOf(await director.all('/tasks'));
    assert.deepEqual(idsOf(await director.all('/tasks?limit=1')), all);

    const first = await director.get('/tasks?limit=3');
    await director.delete(`/tasks/${first.items[2].id}`);
    await assignTask(director, instructor);
    const second = await director.get(`/tasks?limit=3&cursor=${first.nextCursor}`);
    assert.deepEqual([idsOf([...first.items, ...second.items]), second.nextCursor], [all, null]);
});

test('should refuse a filter or a cursor that means nothing', async (t) => {
    const {director} = await sceneFor(t);
    const {nextCursor} = await director.get('/members?limit=1');
    for (const [query, code] of [
        ['status=finished', 'invalid'],
        ['status=todo&status=done', 'invalid'],
        ['date=2027-02-29', 'bad_date'],
        ['figure=missed', 'required'],
        ['limit=0', 'too_small'],
        [`cursor=${nextCursor}`, 'bad_cursor'],
    ])
        assert.equal(await director.refusal('GET', `/tasks?${query}`), `400 ${code}`);
});

test('should word its conditions as the partial indexes do, or SQLite could not use those', async (t) => {
    const database = await openDatabase({inMemory: true});
    t.after(() => database.close());
    for (const [columns, condition] of [
        ['academyId_dueAt_id_assigneeId', isUnfinished],
        ['academyId_assigneeId_recurringRuleId_dueAt_id', isUnreported],
    ]) {
        const through = sql`select id from tasks indexed by ${sql.id(`tasks_${columns}`)} where "deletedAt" is null`;
        await assert.doesNotReject(sql`${through} and ${condition}`.execute(database.read));
        await assert.rejects(through.execute(database.read), /no query solution/);
    }
});
