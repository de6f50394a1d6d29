import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {previewSave} from '../../../../domain/recurrencePreview.js';
import {hire, seoul, seoulIso, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {dateOfDay, FIRST_DATE, RecurrenceModel} from '../../../../testing/recurrenceModel.js';

const HISTORIES = Number(process.env.HISTORIES ?? 250);
const FIRST_HOUR = 8;
const STAFF = 4;
const LAST_DAYS = 33;

const between = (min, max) => fc.integer({min, max});
const often = (usual, other) => fc.oneof({arbitrary: fc.constant(usual), weight: 2}, {arbitrary: other, weight: 1});
const person = fc.nat(STAFF - 1);
const weekdays = (maxLength) => fc.uniqueArray(fc.nat(6), {minLength: 1, maxLength});
const repeating = (frequency, shape) =>
    fc.record({frequency: fc.constant(frequency), interval: often(1, between(2, 3)), ...shape});
const daily = fc.constant({frequency: 'daily', interval: 1});

const fields = {
    title: fc.constantFrom('Attendance', 'Marking', 'Closing'),
    people: fc.uniqueArray(person, {minLength: 1, maxLength: 3}),
    inTurns: fc.boolean(),
    hour: fc.constantFrom(0, 7, 9, 14, 23),
    pattern: fc.oneof(
        daily,
        daily,
        repeating('weekly', {weekdays: weekdays(7)}),
        repeating('monthly', {monthDay: fc.oneof(between(1, 12), between(28, 31))}),
        repeating('monthly', {monthWeek: fc.constantFrom(1, 2, 3, 4, -1), weekdays: weekdays(1)}),
    ),
    due: often({days: 0, hour: null}, fc.record({days: between(1, 5), hour: fc.constantFrom(null, 1, 22)})),
    workDaysOnly: fc.boolean(),
    term: often([null, null], fc.tuple(fc.option(between(-9, 6)), fc.option(between(6, 40)))),
};
const newDuty = fc.record({...fields, startToday: fc.boolean()});
const hours = fc.oneof(between(1, 12), between(1, 24 * 6));
const range = {start: between(-1, 3), days: between(0, 6)};

const step = (weight, type, shape) => ({
    weight,
    arbitrary: fc.record({type: fc.constant(type), pick: fc.nat(9), ...shape}),
});
const steps = fc.oneof(
    step(10, 'wait', {hours}),
    step(6, 'outage', {hours}),
    step(1, 'longOutage'),
    step(3, 'jumpBack', {hours}),
    step(2, 'leap'),
    step(2, 'create', {duty: newDuty}),
    step(8, 'edit', {changes: fc.record(fields, {requiredKeys: []})}),
    step(3, 'pause', {days: fc.option(between(1, 6), {freq: 3})}),
    step(4, 'resume'),
    step(5, 'except', {days: between(0, 3), substitute: fc.option(person, {freq: 2})}),
    step(2, 'undoException'),
    step(4, 'close', range),
    step(3, 'reopenDay'),
    step(8, 'absence', {...range, person, substitute: fc.option(person, {freq: 3})}),
    step(2, 'undoAbsence'),
    step(3, 'planShifts', {person, weekdays: weekdays(3)}),
    step(3, 'sendToday'),
    step(2, 'touchTask'),
    step(2, 'deleteTask'),
    step(1, 'deleteDuty'),
);

const time = (hour) => `${String(hour).padStart(2, '0')}:00`;
const dateOrNull = (day) => (day === null ? null : dateOfDay(day));
const choose = (items, pick) => items[pick % items.length];

/** One history, played on the backend and on the model at once. Its methods are the steps. */
class History {
    model = new RecurrenceModel(FIRST_HOUR);
    latest = FIRST_HOUR;
    isBehind = false;

    constructor(world) {
        Object.assign(this, world);
        this.moveTo(FIRST_HOUR);
    }

    get millis() {
        return seoul(`${FIRST_DATE} 00:00`) + this.model.now * 3_600_000;
    }

    get standing() {
        return this.model.duties.filter((duty) => duty.seats.some((seat) => !seat.isGone));
    }

    moveTo(hour) {
        this.latest = Math.max(this.latest, hour);
        this.model.moveTo(hour);
        this.backend.setTime(this.millis);
    }

    tick() {
        this.isBehind = false;
        return this.backend.jobs.runNow('generator');
    }

    wait({hours: count}) {
        this.moveTo(this.model.now + count);
        return this.tick();
    }

    // The generator does not run, so the next change meets a rule that is behind. A clock that was
    // set back is always read: the backend cannot know of wrong readings that it never saw.
    async outage({hours: count}) {
        if (this.model.now < this.latest) return this.wait({hours: count});
        this.moveTo(this.model.now + count);
        this.isBehind = true;
    }

    // Once only, and then everyone shows up: a session ends after 90 days without use.
    async longOutage() {
        if (this.model.today > 20) return;
        await this.tick();
        await this.wait({hours: 24 * 64});
        await Promise.all([this.director, ...this.staff].map((member) => member.get('/me')));
    }

    async jumpBack({hours: count}) {
        await this.tick();
        await this.wait({hours: Math.max(-count, this.latest - 24 * 7 - this.model.now)});
    }

    /** Three years ahead and back, which must leave no trace. */
    async leap() {
        if (this.model.now < this.latest) return;
        await this.tick();
        for (const days of [3 * 365, 0]) await this.backend.advance(this.millis + days * 86_400_000);
    }

    withTerm({term, ...values}) {
        const [start, end] = term?.map((days) => (days === null ? null : this.model.today + days)) ?? [];
        return {...values, ...(term && {start, end})};
    }

    bodyOf({title, people, inTurns, hour, pattern, due, workDaysOnly, start, end}) {
        return {
            template: {title},
            assigneeIds: people.map((index) => this.staff[index].id),
            inTurns,
            timeOfDay: time(hour),
            monthDay: null,
            monthWeek: null,
            ...pattern,
            weekdays: [...(pattern.weekdays ?? [])].sort(),
            dueInDays: due.days,
            dueTime: due.hour === null ? null : time(due.hour),
            workDaysOnly,
            startDate: dateOrNull(start),
            endDate: dateOrNull(end),
        };
    }

    /** Saves, and checks that the editor would have shown the dates after today as the page then does. */
    async previewed(input, group, save) {
        const daysOff = await this.director.get('/days-off');
        const preview = previewSave(input, {group, daysOff, now: new Date(this.millis).toISOString()});
        const saved = await save();
        const [shown, stored] = [preview, saved].map(({coming}) =>
            coming
                .filter(({date}) => date > dateOfDay(this.model.today))
                .map(({date, entries}) => [date, entries.flatMap(({userId}) => userId ?? [])])
                .filter(([, people]) => people.length)
                .slice(0, 4),
        );
        if (!this.isBehind) assert.deepEqual(shown, stored);
        return saved;
    }

    async create({duty: values}) {
        const duty = this.model.create(this.withTerm(values));
        const input = {...this.bodyOf(duty), startToday: values.startToday};
        const {id} = await this.previewed(input, undefined, async () => {
            const {items} = await this.director.post('/rules/batch', input);
            return this.director.get(`/rule-groups/${items[0].groupId}`);
        });
        duty.id = id;
    }

    async edit({changes}, duty) {
        const path = `/rule-groups/${duty.id}`;
        this.model.edit(duty, this.withTerm(changes));
        const input = this.bodyOf(duty);
        await this.previewed(input, await this.director.get(path), () => this.director.patch(path, input));
    }

    pause({days}, duty) {
        this.model.edit(duty, {pausedUntil: days ? this.model.today + days : Infinity});
        return this.director.patch(
            `/rule-groups/${duty.id}`,
            days ? {resumeOn: dateOfDay(duty.pausedUntil)} : {active: false},
        );
    }

    resume(_, duty) {
        this.model.edit(duty, {pausedUntil: -Infinity});
        return this.director.patch(`/rule-groups/${duty.id}`, {active: true});
    }

    async except({days, substitute}, duty) {
        const day = this.model.today + days;
        const {rules} = await this.director.get(`/rule-groups/${duty.id}`);
        const path = substitute === null ? `/rule-groups/${duty.id}/skips` : `/rules/${rules[0].id}/substitutes`;
        const {status} = await this.director.send('POST', path, {
            date: dateOfDay(day),
            substituteId: this.staff[substitute]?.id,
        });
        assert.equal(status === 200, this.model.except(duty, day, substitute));
    }

    async undoException({pick}, duty) {
        const day =
            choose(
                duty.seats.flatMap((seat) => [...seat.exceptions.keys()]),
                pick,
            ) ?? 0;
        for (const seat of duty.seats) seat.exceptions.delete(day);
        await this.director.delete(`/rule-groups/${duty.id}/skips/${dateOfDay(day)}`);
    }

    async sendToday(_, duty) {
        const {sent} = await this.director.post('/rule-groups/send-today', {ids: [duty.id]});
        assert.equal(sent, this.model.sendToday(duty));
    }

    deleteDuty(_, duty) {
        this.model.remove(duty);
        return this.director.delete(`/rule-groups/${duty.id}`);
    }

    daysOf({start, days}) {
        const [from, to] = [this.model.today + start, this.model.today + start + days];
        return [
            {from, to},
            {from: dateOfDay(from), to: dateOfDay(to)},
        ];
    }

    close(entry) {
        const [{from, to}, dates] = this.daysOf(entry);
        this.model.close(from, to);
        return this.director.post('/closures', dates);
    }

    async reopenDay({pick}) {
        const day = choose([...this.model.closedDays], pick);
        if (!this.model.closedDays.delete(day)) return;
        const date = dateOfDay(day);
        const {id} = (await this.director.all('/closures')).find(({from, to}) => from <= date && date <= to);
        await this.director.delete(`/closures/${id}/days/${date}`);
    }

    async absence({person: absent, substitute: named, ...entry}) {
        const [days, dates] = this.daysOf(entry);
        const substitute = named === absent ? null : named;
        const people = {userId: this.staff[absent].id, substituteId: this.staff[substitute]?.id};
        const {id} = await this.director.post('/absences', {...dates, ...people});
        this.model.addAbsence({id, ...days, person: absent, substitute});
    }

    async undoAbsence({pick}) {
        const {absences} = this.model;
        for (const {id} of absences.splice(pick % absences.length, 1)) await this.director.delete(`/absences/${id}`);
    }

    // Shifts have no history, so what an outage left is settled first.
    async planShifts({person: worker, weekdays: days}) {
        if (this.model.workdays.has(worker)) return;
        await this.tick();
        this.model.workdays.set(worker, days);
        const shift = {membershipId: this.staff[worker].membership.id, start: '14:00', end: '18:00'};
        for (const weekday of days) await this.director.post('/shifts', {...shift, weekday});
    }

    describe({day, task}) {
        const dueAt = seoulIso(
            `${dateOfDay(task.dueDay)} ${task.dueHour === null ? '23:59:59.999' : time(task.dueHour)}`,
        );
        return [dateOfDay(day), task.title, task.person, dueAt].join(' ');
    }

    async listTasks() {
        return (await this.director.all('/tasks')).map((task) => {
            const holder = this.staff.findIndex(({id}) => id === task.assigneeId);
            return {...task, text: [task.occurrenceDate, task.title, holder, task.dueAt].join(' ')};
        });
    }

    /** Acts on the newest task, unless another looks just like it. */
    async changeNewest(changes, act) {
        const newest = this.model.tasks.at(-1);
        if (!newest || this.isBehind) return;
        const alike = (await this.listTasks()).filter(({text}) => text === this.describe(newest));
        if (alike.length !== 1) return;
        Object.assign(newest.task, changes);
        await act(`/tasks/${alike[0].id}`);
    }

    touchTask() {
        return this.changeNewest({isTouched: true}, (path) => this.director.post(`${path}/comments`, {text: 'Room 2'}));
    }

    deleteTask() {
        return this.changeNewest({isDeleted: true}, (path) => this.director.delete(path));
    }

    /** Reads all that looks ahead, lets a month pass, and holds both that and the model against the tasks. */
    async finish() {
        const {director, staff, model} = this;
        await this.wait({hours: this.latest - model.now});
        const [today, lastDate] = [dateOfDay(model.today), dateOfDay(model.today + LAST_DAYS)];
        const groups = await Promise.all(this.standing.map(({id}) => director.get(`/rule-groups/${id}`)));
        const ahead = await Promise.all(
            staff.map((member) => Promise.all([member.all('/me/slots'), member.get('/home')])),
        );
        const {progress} = await director.get('/home');
        const earlier = new Set((await this.listTasks()).map(({id}) => id));

        await this.wait({hours: 24 * (model.today + LAST_DAYS) + 23 - model.now});
        const tasks = await this.listTasks();
        assert.deepEqual(tasks.map(({text}) => text).sort(), model.tasks.map((entry) => this.describe(entry)).sort());

        const came = tasks
            .filter(({id}) => !earlier.has(id))
            .map((task) => ({
                ruleId: task.recurringRuleId,
                date: task.occurrenceDate,
                userId: task.assigneeId,
                dueAt: task.dueAt,
            }));
        const agree = (foretold, isAmong, ...keys) => {
            const textsOf = (items) =>
                items
                    .filter(isAmong)
                    .map((item) => keys.map((key) => item[key]).join())
                    .sort();
            assert.deepEqual(textsOf(foretold.filter(({date}) => date <= lastDate)), textsOf(came));
        };
        ahead.forEach(([slots, {later}], index) => {
            const userId = staff[index].id;
            const cut = slots[59]?.date ?? '9999';
            agree(
                slots.map((slot) => ({...slot, userId})),
                (item) => item.userId === userId && item.date < cut,
                'ruleId',
                'date',
                'dueAt',
            );
            agree(
                later.map((row) => ({...row, userId, date: today})),
                (item) => item.userId === userId && item.date === today,
                'ruleId',
            );
            assert.equal(progress.find((card) => card.userId === userId).later, later.length);
        });
        for (const {rules, coming} of groups) {
            const entries = coming.flatMap((day) =>
                day.entries.filter(({userId}) => userId).map((entry) => ({...entry, date: day.date})),
            );
            const fifth = [...new Set(entries.map(({date}) => date))][4] ?? lastDate;
            agree(
                entries,
                (item) => rules.some(({id}) => id === item.ruleId) && item.date <= fifth,
                'ruleId',
                'date',
                'userId',
            );
            for (const {id: ruleId, nextDates} of rules)
                agree(
                    nextDates.map((date) => ({ruleId, date})),
                    (item) => item.ruleId === ruleId && item.date <= (nextDates[4] ?? lastDate),
                    'date',
                );
        }
        return tasks.length;
    }
}

const ABOUT_A_DUTY = ['edit', 'pause', 'resume', 'except', 'undoException', 'sendToday', 'deleteDuty'];

const startAfresh = ({services}) =>
    services.transact([], async ({db, now}) => {
        await db.updateTable('tasks').set({deletedAt: now}).where('deletedAt', 'is', null).execute();
        await db
            .updateTable('rules')
            .set({deletedAt: now, nextRunAt: null, settledAt: null})
            .where('settledAt', 'is not', null)
            .execute();
        for (const table of ['closures', 'absences', 'shifts']) await db.deleteFrom(table).execute();
    });

test(`should make just the model’s tasks, as all that looks ahead foretold, in ${HISTORIES} random histories`, async (t) => {
    const backend = await backendFor(t);
    const director = await signUpDirector(backend.url);
    const staff = [];
    while (staff.length < STAFF) staff.push(await hire(director, `Teacher ${staff.length}`));
    let compared = 0;

    await fc.assert(
        fc.asyncProperty(newDuty, fc.array(steps, {minLength: 8, maxLength: 18}), async (first, entries) => {
            await startAfresh(backend);
            const history = new History({backend, director, staff});
            await history.create({duty: first});
            for (const entry of entries) {
                const duty = choose(history.standing, entry.pick);
                if (duty || !ABOUT_A_DUTY.includes(entry.type)) await history[entry.type](entry, duty);
            }
            compared += await history.finish();
        }),
        {seed: 20270301, numRuns: HISTORIES, endOnFailure: true, includeErrorInReport: true},
    );
    assert.ok(compared > 10 * HISTORIES, `Only ${compared} tasks were compared`);
});
