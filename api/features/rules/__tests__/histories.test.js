import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {createAcademy, seoul} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {dateOfDay, FIRST_DATE, RecurrenceModel} from '../../../../testing/recurrenceModel.js';
import {tasksOf} from '../../../../testing/rules.js';

const HISTORIES = 500;
const FIRST_HOUR = 8;

const between = (min, max) => fc.integer({min, max});
const fields = {
    title: fc.constantFrom('Attendance', 'Marking', 'Closing'),
    assignee: between(0, 1),
    hour: fc.constantFrom(0, 7, 9, 14, 23),
    weekdays: fc.option(fc.uniqueArray(between(0, 6), {minLength: 1}), {freq: 2}),
};
const newRule = fc.record({...fields, startToday: fc.boolean()});
const hours = fc.oneof(between(1, 12), between(1, 24 * 9));

const step = (weight, type, shape) => ({
    weight,
    arbitrary: fc.record({type: fc.constant(type), pick: fc.nat(9), ...shape}),
});
const steps = fc.oneof(
    step(5, 'wait', {hours}),
    step(4, 'outage', {hours}),
    step(2, 'jumpBack', {hours}),
    step(1, 'create', {rule: newRule}),
    step(4, 'edit', {changes: fc.record(fields, {requiredKeys: []})}),
    step(2, 'pause', {days: fc.option(between(1, 6), {freq: 2})}),
    step(2, 'resume'),
    step(2, 'skip', {days: between(0, 3)}),
    step(1, 'unskip'),
    step(2, 'close', {start: between(-1, 3), days: between(0, 4)}),
    step(1, 'reopen'),
    step(2, 'deleteTask'),
    step(1, 'deleteRule'),
);

/** Plays one history on the backend and on the model, and compares their tasks. Gives how many there were. */
const play = async ({backend, director, staff}, history) => {
    const model = new RecurrenceModel(FIRST_HOUR);
    let latest = FIRST_HOUR;
    const moveTo = (hour) => {
        latest = Math.max(latest, hour);
        model.moveTo(hour);
        backend.setTime(seoul(`${FIRST_DATE} 00:00`) + hour * 3_600_000);
    };
    const tick = () => backend.jobs.runNow('generator');
    const bodyOf = ({title, assignee, hour, weekdays}) => ({
        template: {title},
        assigneeId: staff[assignee].id,
        timeOfDay: `${hour}:00`,
        ...(weekdays ? {frequency: 'weekly', weekdays} : {frequency: 'daily'}),
    });
    const patch = (rule, changes, body) => {
        model.edit(rule, changes);
        return director.patch(`/rules/${rule.id}`, body ?? bodyOf(rule));
    };

    const actions = {
        wait: ({hours: count}) => (moveTo(model.now + count), tick()),
        // The generator does not run, so the next change meets a rule that is behind. A clock that was
        // set back is always read: the backend cannot know of wrong readings that it never saw.
        outage: ({hours: count}) => (model.now < latest ? actions.wait({hours: count}) : moveTo(model.now + count)),
        async jumpBack({hours: count}) {
            await tick();
            moveTo(model.now - count);
            await tick();
        },
        async create({rule}) {
            const {id} = await director.post('/rules', {...bodyOf(rule), startToday: rule.startToday});
            model.create({...rule, id});
        },
        async close({start, days}) {
            const [from, to] = [model.today + start, model.today + start + days];
            const {id} = await director.post('/closures', {from: dateOfDay(from), to: dateOfDay(to)});
            model.closures.push({id, from, to});
        },
        async reopen({pick}) {
            for (const {id} of model.closures.splice(pick % model.closures.length, 1))
                await director.delete(`/closures/${id}`);
        },
    };
    const ruleActions = {
        edit: (rule, {changes}) => patch(rule, changes),
        pause: (rule, {days}) =>
            days
                ? patch(rule, {pausedUntil: model.today + days}, {resumeOn: dateOfDay(model.today + days)})
                : patch(rule, {pausedUntil: Infinity}, {active: false}),
        resume: (rule) => patch(rule, {pausedUntil: -Infinity}, {active: true}),
        async skip(rule, {days}) {
            const day = model.today + days;
            const {status} = await director.send('POST', `/rules/${rule.id}/skips`, {date: dateOfDay(day)});
            assert.equal(status === 200, model.skip(rule, day));
        },
        async unskip(rule) {
            const day = [...rule.skips].pop();
            if (rule.skips.delete(day)) await director.delete(`/rules/${rule.id}/skips/${dateOfDay(day)}`);
        },
        async deleteTask(rule) {
            const task = (await tasksOf(director, rule)).pop();
            if (!task) return;
            await director.delete(`/tasks/${task.id}`);
            [...rule.tasks].find(([day]) => dateOfDay(day) === task.occurrenceDate)[1].isDeleted = true;
        },
        async deleteRule(rule) {
            rule.isDeleted = true;
            await director.delete(`/rules/${rule.id}`);
        },
    };

    const standing = () => model.rules.filter((rule) => !rule.isDeleted);
    moveTo(FIRST_HOUR);
    try {
        for (const entry of history) {
            const rule = standing()[entry.pick % standing().length];
            if (actions[entry.type]) await actions[entry.type](entry);
            else if (rule) await ruleActions[entry.type](rule, entry);
        }
        await actions.wait({hours: 24 * 8});

        let count = 0;
        for (const rule of model.rules) {
            const expected = [...rule.tasks]
                .filter(([, task]) => !task.isDeleted)
                .sort(([a], [b]) => a - b)
                .map(([day, task]) => [dateOfDay(day), task.title, staff[task.assignee].id]);
            const actual = (await tasksOf(director, rule)).map((task) => [
                task.occurrenceDate,
                task.title,
                task.assigneeId,
            ]);
            assert.deepEqual(actual, expected);
            count += actual.length;
        }
        return count;
    } finally {
        for (const rule of standing()) await ruleActions.deleteRule(rule);
        while (model.closures.length) await actions.reopen({pick: 0});
    }
};

test(`should have no missing and no extra task in ${HISTORIES} random histories`, async (t) => {
    const backend = await backendFor(t);
    const {director, instructor, colleague} = await createAcademy(backend.url);
    const world = {backend, director, staff: [instructor, colleague]};
    let compared = 0;

    await fc.assert(
        fc.asyncProperty(newRule, fc.array(steps, {minLength: 6, maxLength: 16}), async (rule, history) => {
            compared += await play(world, [{type: 'create', rule}, ...history]);
        }),
        {seed: 20270301, numRuns: HISTORIES},
    );
    assert.ok(compared > 5 * HISTORIES, `Only ${compared} tasks were compared`);
});
