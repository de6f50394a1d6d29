import assert from 'node:assert/strict';
import {test} from 'node:test';
import {hire, reportTask, setRule, signUpDirector} from '../../testing/academy.js';
import {OK} from '../../testing/routes/outcomes.js';
import {deliver, stage, unlimitedBackendFor} from '../../testing/routes/requests.js';
import {CASES} from '../../testing/routes/table.js';
import {readTables, sceneFor} from '../../testing/scene.js';
import {worked} from '../../testing/work.js';

const expecting = (request, expected) => ({...request, body: {...request.body, expected}});
const errorOf = ({status, text}) => ({status, ...JSON.parse(text).error});

test('should refuse a stale `expected` on every PATCH, with the present value, which then passes', async (t) => {
    const backend = await unlimitedBackendFor(t);
    for (const entry of CASES.filter(({method}) => method === 'PATCH')) {
        await t.test(entry.name, async () => {
            const {director, sender, request} = await stage(backend, entry);
            const others = {colleague: await hire(director), stranger: await signUpDirector(backend.url)};
            const [field] = Object.keys(request.body);
            const stale = expecting(request, {[field]: 'never its value'});
            const before = await readTables(backend);

            const {status, code, details} = errorOf(await deliver(sender, stale));
            assert.deepEqual([status, code, Object.keys(details)], [409, 'changed', [field]]);
            for (const [name, other] of Object.entries(others).filter(([role]) => entry.outcomes[role] !== OK))
                assert.equal((await deliver(other, stale)).status, entry.outcomes[name], `${name} learns nothing`);
            assert.deepEqual(await readTables(backend), before);

            assert.ok((await deliver(sender, expecting(request, details))).status < 300);
        });
    }
});

test('should hold a decision to the figures that it names', async (t) => {
    const backend = await unlimitedBackendFor(t);
    const STALE = {
        'POST /payroll-runs/:id/finalize': {lines: [{gross: 1}]},
        'POST /contracts/:id/send': {version: 99},
        'POST /contracts/:id/agree': {version: 99},
    };
    for (const [name, expected] of Object.entries(STALE)) {
        const {sender, request} = await stage(
            backend,
            CASES.find((entry) => entry.name === name),
        );
        const {code, details} = errorOf(await deliver(sender, expecting(request, expected)));
        assert.equal(code, 'changed', name);
        assert.equal((await deliver(sender, expecting(request, details))).status, 200, name);
    }
});

test('should approve none of the ticked records when one has other figures', async (t) => {
    const {director, instructor} = await sceneFor(t);
    const records = [];
    for (const date of ['2027-02-01', '2027-02-02'])
        records.push(await instructor.post('/work-records', worked(date, '10:00', '11:00')));
    await instructor.patch(`/work-records/${records[1].id}`, worked('2027-02-02', '10:00', '19:00'));

    const expected = Object.fromEntries(records.map(({id, clockOut}) => [id, {clockOut}]));
    assert.equal(
        await director.refusal('POST', '/work-records/approve', {ids: Object.keys(expected), expected}),
        '409 changed',
    );
    assert.deepEqual(await director.all('/work-records?approved=true'), []);
});

test('should count neither a check, nor a zone, nor another field as a change', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    await instructor.patch(`/tasks/${task.id}/sub-items/${task.subItems[0].id}`, {checked: true});
    await director.patch(`/tasks/${task.id}`, {title: 'Renamed'});

    const expected = {subItems: task.subItems, dueAt: '2027-03-01T22:00+09:00', description: null};
    const edited = await director.patch(`/tasks/${task.id}`, {subItems: task.subItems.slice(0, 2), expected});
    assert.deepEqual([edited.title, ...edited.subItems.map(({checked}) => checked)], ['Renamed', true, false]);
});

test('should compare only the named parts of a template', async (t) => {
    const {director, instructor} = await sceneFor(t);
    const {id, template} = await setRule(director, instructor);
    await director.patch(`/rules/${id}`, {template: {description: 'Both classes'}});

    const rename = [
        'PATCH',
        `/rules/${id}`,
        {template: {title: 'Roll call'}, expected: {template: {title: template.title}}},
    ];
    assert.deepEqual((await director.send(...rename)).body.template, {
        ...template,
        title: 'Roll call',
        description: 'Both classes',
    });
    assert.equal(await director.refusal(...rename), '409 changed');
});

test('should refuse an `expected` that it cannot check', async (t) => {
    const {director, task} = await sceneFor(t);
    const refusalOf = (expected) => director.refusal('PATCH', `/tasks/${task.id}`, {title: 'New', expected});
    assert.equal(await refusalOf({titel: 'Old'}), '400 unknown_field');
    assert.equal(await refusalOf({toString: 1}), '400 unknown_field');
    assert.equal(await refusalOf(['title']), '400 invalid');
});

test('should let a report answer only the round that its author saw', async (t) => {
    const {director, instructor, task} = await sceneFor(t);
    const first = await reportTask(instructor, task);
    await director.post(`/reports/${first.id}/review`, {result: 'redo', comment: 'Again'});

    const reportOf = (reportCount) => ['POST', '/reports', {taskId: task.id, memo: 'Done', expected: {reportCount}}];
    assert.equal(await instructor.refusal(...reportOf(0)), '409 changed');
    assert.equal((await instructor.send(...reportOf(1))).body.task.reportCount, 2);
});
