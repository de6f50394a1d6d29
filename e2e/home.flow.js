import {assignTask, reportTask, seoulIso, setRule} from '../testing/academy.js';
import {createBusyAcademy} from '../testing/busyAcademy.js';
import {
    button,
    checkbox,
    doubleTap,
    expect,
    expectAccessible,
    field,
    group,
    heading,
    pickFiles,
    region,
    tab,
    test,
    text,
} from './support/fixtures.js';

// What the status bar and the home bar take from a phone of this size; a browser's page has neither.
const SYSTEM_BARS = 47 + 30;

const expectInFirstView = async (page, things, count) => {
    await expect(things).toHaveCount(count);
    const floor = (await page.getByRole('tablist').boundingBox()).y - SYSTEM_BARS;
    for (const thing of await things.all()) {
        const {y, height} = await thing.boundingBox();
        expect(y + height).toBeLessThanOrEqual(floor);
    }
};

test('should show the director three reports, the count of the rest and eight bars at once', async ({
    backend,
    open,
}) => {
    const {director} = await createBusyAcademy(backend);
    const page = await open(director);
    const reports = region(page, 'To review').getByRole('group');
    await expectInFirstView(page, reports, 3);
    await expectInFirstView(page, button(page, '22 more'), 1);
    await expectInFirstView(page, region(page, 'Today’s progress').getByRole('progressbar'), 8);
    await expect(reports).toHaveText([/김민지/, /이서준.*Late/, /박하은.*0\/1/]);
    await expectAccessible(page);

    await page.setViewportSize({width: 320, height: 640});
    await expectAccessible(page);

    await page.setViewportSize({width: 1280, height: 800});
    const topOf = async (name) => (await heading(page, name).boundingBox()).y;
    await expect.poll(async () => (await topOf('Today’s progress')) - (await topOf('To review'))).toBe(0);
});

test('should accept one report on its card, and the routine ones in three taps', async ({backend, open}) => {
    const {director, instructors} = await createBusyAcademy(backend);
    const page = await open(director, {fakeTime: Date.now()});
    await doubleTap(button(page, /^Accept .*김민지/), 350);
    await expect(tab(page, 'Home, 24')).toBeVisible();

    await button(page, '21 more').tap();
    await checkbox(page, 'Select 22 routine').tap();
    await expectAccessible(page);
    await reportTask(instructors[0], await assignTask(director, instructors[0], {title: 'Unseen', subItems: []}));
    await expect(checkbox(page, 'Select 23 routine')).not.toBeChecked();
    await button(page, 'Accept 22').tap();

    await expect(group(page, /./)).toHaveText([/Late/, /0\/1/, /Unseen/]);
    expect((await director.get('/home')).toReviewCount).toBe(3);
});

test('should open the tasks behind a progress card’s counts and a figure of the month', async ({backend, open}) => {
    const {director} = await createBusyAcademy(backend);
    const page = await open(director);
    await button(group(page, '윤채원'), /3\/4.*1 later/).click();
    await expect(button(page, /숙제 검사/)).toHaveCount(1);
    await expect(region(page, 'Later today')).toContainText('22:00문단속');
    await button(page, 'Back').click();
    await button(group(page, '윤채원'), '1 overdue from earlier days').click();
    await expect(button(page, /Overdue/)).toHaveText([/상담 일지 작성/]);
    await button(page, 'Back').click();

    await button(page, 'By month').click();
    await expect(button(group(page, '이서준'), 'On time: 2')).toBeVisible();
    await button(page, 'Previous').click();
    await expect(group(page, '이서준').getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
    await expectAccessible(page);
    await button(group(page, '이서준'), 'Late: 1').click();
    await expect(text(page, '이서준 · February 2027')).toBeVisible();
    await expect(button(page, /Submitted/)).toHaveText([/단어 시험/]);
});

test('should fit five to-dos in the first view, count down, and fold the finished ones', async ({academy, open}) => {
    const {director, instructor} = academy;
    for (const title of ['One', 'Two', 'Three', 'Four', 'Five'])
        await assignTask(director, instructor, {title, subItems: [], needs: title === 'One' ? 'report' : 'check'});
    const page = await open(instructor, {fakeTime: Date.now()});
    const today = region(page, 'Today');
    await expectInFirstView(page, today.getByRole('group'), 5);
    await expect(text(today, '5')).toBeVisible();
    await expect(text(today, 'To do')).toHaveCount(0);

    const last = await checkbox(page, 'Complete Five').boundingBox();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    for (const title of ['One', 'Two', 'Three']) {
        await checkbox(page, `Complete ${title}`).tap();
        await page.clock.runFor(700);
    }
    await expect(text(today, '2')).toBeVisible();
    expect(await checkbox(page, 'Complete Five').boundingBox()).toEqual(last);

    await page.clock.resume();
    await expect(today.getByRole('group')).toHaveText([/^One/, /^Four/, /^Five/]);
    await button(today, '2 finished').tap();
    await expectAccessible(page);
    await checkbox(page, 'Complete Three').tap();
    await expect(text(today, '3')).toBeVisible();
    await expect(button(today, '1 finished')).toBeVisible();
});

test('should say what comes later, name an earlier day, and tell of a closed academy', async ({
    backend,
    academy,
    open,
}) => {
    const {director, instructor} = academy;
    await setRule(director, instructor, {
        template: {title: 'Lock up'},
        timeOfDay: '22:00',
        dueInDays: 2,
        dueTime: '01:00',
    });
    const [page, directors] = [await open(instructor), await open(director)];
    await expect(region(page, 'Later today')).toContainText('22:00Lock up');
    await expect(text(page, /^Nothing to do today/)).toHaveCount(0);
    await expect(group(directors, 'Teacher Lee')).toContainText('1 later');

    await backend.advance('2027-03-02 22:00');
    await expect(group(region(page, 'Today'), 'Lock up')).toHaveText([
        /^Lock upYesterdayDue Tomorrow 01:00/,
        /^Lock upDue Thu 4 Mar 01:00/,
    ]);
    for (const task of (await instructor.get('/home')).today) await reportTask(instructor, task);
    await expect(group(directors, 'Lock up · Yesterday · Teacher Lee')).toBeVisible();
    await expect(group(directors, 'Lock up · Teacher Lee')).toBeVisible();

    await director.post('/closures', {from: '2027-03-02', to: '2027-03-02'});
    for (const home of [page, directors]) await expect(text(home, 'The academy is closed today.')).toBeVisible();
});

test('should count every upcoming task', async ({academy: {director, instructor}, open}) => {
    const dueAt = seoulIso('2027-03-05 18:00');
    await Promise.all(Array.from({length: 23}, () => assignTask(director, instructor, {dueAt})));
    const page = await open(instructor);
    await expect(text(region(page, 'Upcoming'), '23')).toBeVisible();
    await button(page, 'See all').click();
    await expect(heading(page, 'Fri 5 Mar')).toBeVisible();
});

test('should retry a failed upload from its card', async ({academy: {director, instructor}, open}) => {
    const task = await assignTask(director, instructor, {subItems: []});
    const page = await open(instructor, {fakeTime: Date.now(), expectedErrors: /status of 500/});
    await page.route('**/attachments', (route) => route.fulfill({status: 500, json: {error: {code: 'internal'}}}));
    await button(page, 'Report completion').click();
    await field(page, 'Memo').fill('With a file');
    await pickFiles(page, 'Files', [{name: 'list.txt', mimeType: 'text/plain', buffer: Buffer.from('names')}]);
    await expect(text(page, 'list.txt')).toBeVisible();
    await button(page, 'Submit report').click();

    const retry = button(group(page, task.title), 'Upload failed — retry');
    await expect(async () => {
        await page.clock.fastForward(5000);
        expect(await retry.count()).toBe(1);
    }).toPass({intervals: [100], timeout: 20_000});
    await page.unroute('**/attachments');
    await retry.click();
    await expect.poll(async () => (await director.get('/home')).toReviewCount).toBe(1);
});
