import assert from 'node:assert/strict';
import {randomBytes, randomInt, randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {addDays, datesFrom} from '../../domain/time.js';
import {createAcademy, seoul, seoulIso, setRule, START} from '../../testing/academy.js';
import {inDatabase} from '../../testing/backups.js';
import {fileForm} from '../../testing/client.js';
import {at, deploymentFor} from '../../testing/deployment.js';
import {eventually} from '../../testing/eventually.js';
import {drawWorksheet} from '../../testing/pictures.js';
import {clockFrom} from '../../testing/serverProcess.js';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 4);
const WORKERS = 8;
const RULES = 300;
const DAYS_PER_ROUND = 2;
// Kills can keep the generator from finishing, and it makes up only the last 62 days.
const ROUNDS_PER_CATCH_UP = 9;
const FIRST_DATE = START.slice(0, 10);
const TARGETS = ['generation', 'upload', 'report', 'decision'];

/** Phones that send each write, under one key, until some server acknowledges it. */
const createPhones = () => {
    const events = new EventEmitter().setMaxListeners(0);
    const cutOff = {};
    let server = null;
    const write = async (kind, account, method, path, body) => {
        const headers = {'idempotency-key': randomUUID()};
        for (;;) {
            while (!server) await once(events, 'server');
            events.emit(kind);
            const reply = await at(server, account)
                .send(method, path, body, headers)
                .catch(() => null);
            if (reply) {
                assert.ok(reply.status < 300, `${method} ${path} gave ${JSON.stringify(reply.body)}`);
                return reply.body;
            }
            cutOff[kind] = (cutOff[kind] ?? 0) + 1;
        }
    };
    const use = (next) => {
        server = next;
        events.emit('server');
    };
    return {write, use, cutOff, nextOf: (kind) => once(events, kind)};
};

const doOneJob = async ({write}, {director, instructor}, picture) => {
    const task = await write('task', director, 'POST', '/tasks', {
        title: 'Mark',
        assigneeId: instructor.id,
        dueAt: seoulIso(START),
    });
    await write('task', instructor, 'PATCH', `/tasks/${task.id}`, {status: 'done'});
    const bytes = Buffer.concat([Buffer.from('sample '), randomBytes(randomInt(100_000))]);
    const uploads = [];
    for (const [result, form] of [
        ['redo', fileForm('marks.bin', bytes)],
        ['accepted', fileForm('sheet.jpg', picture)],
    ]) {
        uploads.push(await write('upload', instructor, 'POST', '/attachments', form));
        const report = await write('report', instructor, 'POST', '/reports', {
            taskId: task.id,
            attachmentIds: [uploads.at(-1).id],
        });
        await write('decision', director, 'POST', `/reports/${report.id}/review`, {result, comment: 'Noted'});
    }
    return {task, bytes, uploads};
};

const expectWhole = async (director, {task, bytes, uploads: [file, photo]}) => {
    const {status, history, reports} = await director.get(`/tasks/${task.id}`);
    assert.equal(status, 'accepted');
    assert.deepEqual(
        history.map((entry) => entry.status),
        ['todo', 'done', 'submitted', 'redo', 'submitted', 'accepted'],
    );
    assert.deepEqual(
        reports.map((report) => [report.reviewResult, report.attachments]),
        [
            ['redo', [file]],
            ['accepted', [photo]],
        ],
    );
    assert.ok(bytes.equals(await director.get(file.blobUrl)));
    assert.equal((await director.get(photo.blobUrl)).length, photo.sizeBytes);
    assert.ok((await director.get(photo.thumbnailUrl)).length);
};

const count = async (rows) => (await rows.select((eb) => eb.fn.countAll().as('n')).executeTakeFirst()).n;
const occurrences = (db) => db.selectFrom('tasks').where('recurringRuleId', 'is not', null);

it(`should lose no acknowledged write, and leave none half done, over ${ROUNDS} kills`, async (t) => {
    const {env, serve} = await deploymentFor(t);
    const inspect = (use) => inDatabase(env, ({read}) => use(read));
    const serveAfter = (days) => serve({nodeArgs: clockFrom(seoul(`${addDays(FIRST_DATE, days)} 08:00`))});

    const first = await serveAfter(0);
    const staff = await createAcademy(first.url);
    for (let i = 0; i < RULES; i += 1) await setRule(staff.director, staff.colleague);
    await first.stop();

    const phones = createPhones();
    const picture = await drawWorksheet(0, {width: 300, height: 400});
    const jobs = [];
    let isOver = false;
    const working = Promise.all(
        Array.from({length: WORKERS}, async () => {
            while (!isOver) jobs.push(await doOneJob(phones, staff, picture));
        }),
    );

    for (let round = 1; round <= ROUNDS; round += 1) {
        const target = TARGETS[round % TARGETS.length];
        const server = await serveAfter(round * DAYS_PER_ROUND);
        const due = round * DAYS_PER_ROUND * RULES;
        if (round % ROUNDS_PER_CATCH_UP === 0)
            await inspect((db) => eventually(async () => assert.equal(await count(occurrences(db)), due)));
        phones.use(server);
        if (target !== 'generation')
            for (let n = randomInt(1, 12); n; n -= 1) await Promise.race([phones.nextOf(target), working]);
        await sleep(randomInt(target === 'generation' ? 150 : 10));
        phones.use(null);
        await server.stop('SIGKILL');
        if (target === 'generation' && (await inspect((db) => count(occurrences(db)))) < due)
            phones.cutOff.generation = (phones.cutOff.generation ?? 0) + 1;
    }

    const dates = datesFrom(FIRST_DATE, ROUNDS * DAYS_PER_ROUND);
    const last = await serveAfter(dates.length);
    isOver = true;
    phones.use(last);
    await working;
    for (const job of jobs) await expectWhole(at(last, staff.director), job);

    await inspect(async (db) => {
        await eventually(async () => assert.equal(await count(occurrences(db)), dates.length * RULES));
        await eventually(async () => assert.equal(await count(db.selectFrom('held_alerts')), 0));
        for (const date of dates) assert.equal(await count(occurrences(db).where('occurrenceDate', '=', date)), RULES);
        assert.equal(await count(db.selectFrom('rule_dates')), dates.length * RULES);
        assert.equal(await count(db.selectFrom('tasks')), dates.length * RULES + jobs.length);
        assert.equal(await count(db.selectFrom('attachments')), 2 * jobs.length);

        const alerts = await db.selectFrom('notifications').select(['type', 'count']).execute();
        const announced = (type) =>
            alerts.reduce((sum, alert) => sum + (alert.type === type ? (alert.count ?? 1) : 0), 0);
        assert.deepEqual(
            ['task:assigned', 'task:reported', 'task:redo', 'task:accepted', 'task:summary'].map(announced),
            [jobs.length, 2 * jobs.length, jobs.length, jobs.length, dates.length * RULES],
        );
    });
    t.diagnostic(
        `${jobs.length} tasks reviewed, ${dates.length * RULES} generated; cut off: ${JSON.stringify(phones.cutOff)}`,
    );
});
