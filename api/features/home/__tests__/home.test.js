import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayOf, groupHome, isTodoOn, REVIEWS_ON_HOME} from '../../../../domain/home.js';
import {LIMITS} from '../../../../domain/limits.js';
import {isUnfinished, PROGRESS_STATUSES} from '../../../../domain/tasks.js';
import {dateOf, toMillis} from '../../../../domain/time.js';
import {assignTask, createAcademy, reportTask, seoulIso, setRule} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {forAnyTasks, TODAY} from './anyTasks.js';

const academyFor = async (t) => {
    const backend = await backendFor(t);
    const staff = await createAcademy(backend.url);
    const progress = async () => {
        const {userId: _userId, ...counts} = (await staff.director.get('/home')).progress[0];
        return counts;
    };
    const datesIn = async (section) =>
        (await staff.instructor.get('/home'))[section].map((task) => task.occurrenceDate);
    return {backend, ...staff, progress, datesIn};
};

test('should give an instructor what the domain makes of all their tasks', async (t) => {
    const seen = {hasCut: false, hasFolded: false};
    await forAnyTasks(t, async ({instructor, shown, now}) => {
        const own = shown.map((entry) => entry.task).filter((task) => task.assigneeId === instructor.id);
        const model = groupHome(own, dayOf(now));
        const upcoming = model.upcoming.slice(0, LIMITS.upcomingTasks);
        const rest = {upcomingCount: model.upcoming.length, later: [], date: TODAY, isClosed: false};
        assert.deepEqual(await instructor.get('/home'), {...model, upcoming, ...rest});
        seen.hasCut ||= upcoming.length < model.upcoming.length;
        seen.hasFolded ||= model.overdue.some((task) => task.missedCount > 1);
    });
    assert.deepEqual(seen, {hasCut: true, hasFolded: true});
});

test('should give the director the pending reports, oldest first, and counts that open their tasks', async (t) => {
    let mostWaiting = 0;
    await forAnyTasks(t, async ({director, instructor, colleague, shown, now}) => {
        const home = await director.get('/home');

        const brief = ({task, report}) => [task, report.id, report.memo];
        const pending = shown
            .filter(({task}) => task.status === 'submitted')
            .sort((a, b) => toMillis(a.report.submittedAt) - toMillis(b.report.submittedAt))
            .map(brief);
        assert.deepEqual(home.toReview.map(brief), pending.slice(0, REVIEWS_ON_HOME));
        assert.equal(home.toReviewCount, pending.length);
        assert.deepEqual((await director.all('/reviews?limit=7')).map(brief), pending);
        mostWaiting = Math.max(mostWaiting, pending.length);

        const progress = [director, instructor, colleague].map(({id: userId}) => {
            const own = shown.map((entry) => entry.task).filter((task) => task.assigneeId === userId);
            const today = own.filter((task) => isTodoOn(task, dayOf(now)));
            return {
                userId,
                done: today.filter((task) => PROGRESS_STATUSES.includes(task.status)).length,
                total: today.length,
                overdue: own.filter((task) => isUnfinished(task) && dateOf(task.dueAt) < TODAY).length,
                later: 0,
            };
        });
        assert.deepEqual(
            home.progress,
            progress.filter(({userId, total, overdue}) => userId !== director.id || total || overdue),
        );
        const count = async (when) => (await director.all(`/tasks?assigneeId=${instructor.id}&when=${when}`)).length;
        assert.deepEqual([await count('today'), await count('behind')], [progress[1].total, progress[1].overdue]);
    });
    assert.ok(mostWaiting > REVIEWS_ON_HOME);
});

test('should show what is still to arrive today, and a closed day', async (t) => {
    const {backend, director, instructor, colleague, progress} = await academyFor(t);
    const evening = await setRule(director, instructor, {timeOfDay: '22:00', template: {title: 'Lock up'}});
    await setRule(director, instructor, {timeOfDay: '14:00'});
    const timesFor = async (person) => (await person.get('/home')).later.map(({at}) => at);

    assert.deepEqual(await timesFor(instructor), [seoulIso(`${TODAY} 14:00`), seoulIso(`${TODAY} 22:00`)]);
    assert.deepEqual(await timesFor(colleague), []);
    assert.deepEqual(await progress(), {done: 0, total: 0, overdue: 0, later: 2});

    await backend.advance(`${TODAY} 14:00`);
    const later = [{ruleId: evening.id, title: 'Lock up', at: seoulIso(`${TODAY} 22:00`)}];
    assert.deepEqual((await instructor.get('/home')).later, later);
    assert.deepEqual(await director.all(`/later-today?assigneeId=${instructor.id}`), later);
    assert.deepEqual(await progress(), {done: 0, total: 1, overdue: 0, later: 1});

    await director.post('/closures', {from: TODAY, to: TODAY});
    assert.deepEqual(await timesFor(instructor), []);
    for (const person of [director, instructor, colleague]) assert.equal((await person.get('/home')).isClosed, true);
});

test('should keep an occurrence among the to-dos until the day on which it is finished or falls due', async (t) => {
    const {backend, director, instructor, progress, datesIn} = await academyFor(t);
    await setRule(director, instructor, {frequency: 'weekly', weekdays: [1, 2], dueInDays: 3, dueTime: '18:00'});
    await backend.advance('2027-03-02 09:00');
    assert.deepEqual([await datesIn('today'), await datesIn('upcoming')], [['2027-03-01', '2027-03-02'], []]);

    await reportTask(instructor, (await instructor.get('/home')).today[0]);
    assert.deepEqual(await progress(), {done: 1, total: 2, overdue: 0, later: 0});

    for (const time of ['2027-03-03 00:00', '2027-03-04 12:00', '2027-03-05 23:59']) {
        await backend.advance(time);
        assert.deepEqual(await datesIn('today'), ['2027-03-02'], time);
    }
    await backend.advance('2027-03-06 00:00');
    assert.deepEqual([await datesIn('today'), await datesIn('overdue')], [[], ['2027-03-02']]);
});

test('should count a ticked task as missed only if it needs a report', async (t) => {
    const {backend, director, instructor, progress} = await academyFor(t);
    for (const needs of ['check', 'report']) {
        const task = await assignTask(director, instructor, {needs});
        await instructor.patch(`/tasks/${task.id}`, {status: 'done'});
    }
    backend.setTime('2027-03-02 08:00');
    const {overdue} = await instructor.get('/home');
    assert.deepEqual([overdue.map((task) => task.needs), (await progress()).overdue], [['report'], 1]);
});

test('should keep the director’s Home under 50 KB, however large its reports are', async (t) => {
    const {director, instructor} = await academyFor(t);
    // JSON spells this character in six bytes.
    const longest = (length) => '\u0001'.repeat(length);
    const small = await reportTask(instructor, await assignTask(director, instructor));
    for (let count = 0; count < REVIEWS_ON_HOME; count += 1) {
        const task = await assignTask(director, instructor, {
            title: longest(LIMITS.title),
            description: longest(LIMITS.text),
            subItems: Array(LIMITS.subItems).fill({text: longest(LIMITS.title)}),
        });
        const files = await Promise.all([1, 2].map(() => instructor.upload('📎'.repeat(60), Buffer.from('text'))));
        await reportTask(instructor, task, {memo: longest(LIMITS.text), attachmentIds: files.map(({id}) => id)});
    }

    const home = await director.get('/home');
    const bytes = Buffer.byteLength(JSON.stringify(home));
    assert.ok(bytes < 50_000, `${bytes} bytes`);
    const [whole, cut] = home.toReview;
    assert.deepEqual([home.toReview.length, home.toReviewCount], [20, 21]);
    assert.deepEqual([whole.report.id, whole.task.subItems.length, whole.isPartial], [small.id, 3, undefined]);
    assert.deepEqual([cut.isPartial, cut.checks, cut.attachmentCount], [true, {done: 0, total: 100}, 2]);
});
