import {addEvent, between} from '../testing/schedule.js';
import {
    button,
    checkbox,
    dialog,
    expect,
    expectAccessible,
    field,
    fillIn,
    group,
    radio,
    region,
    test,
    text,
} from './support/fixtures.js';

test('should let a director type a term once, and edit and delete single weeks', async ({academy, open}) => {
    const director = await open(academy.director, {timezoneId: 'America/Los_Angeles', expectedErrors: /400/});
    const mine = region(await open(academy.instructor), 'My schedule');

    await button(director, 'New event').click();
    await fillIn(director, {Title: 'Algebra', 'End time': '15:00', Room: '201', 'Repeat weekly until': '2027-03-15'});
    await checkbox(director, 'Teacher Lee').click();
    await button(director, 'Save').click();
    await expect(text(director, 'The end must come after the start.')).toBeVisible();
    await expectAccessible(director);
    await field(director, 'End time').fill('17:30');
    await button(director, 'Save').click();
    await expect(mine).toContainText(/16:0017:30Algebra201 · Teacher Lee/);

    const schedule = region(director, 'Schedule');
    await button(schedule, 'Next').click();
    await button(schedule, /Algebra/).click();
    await expectAccessible(director);
    await button(director, 'Edit').click();
    await expect(field(director, 'Start date')).toHaveValue('2027-03-08');
    await field(director, 'Title').fill('Revision');
    await button(director, 'Save').click();
    await expect(button(schedule, /Revision/)).toBeVisible();

    await button(schedule, 'Today').click();
    await button(schedule, /Algebra/).click();
    await button(director, 'Edit').click();
    await button(director, 'Delete').click();
    await button(dialog(director, 'Delete this event?'), 'Delete').click();
    await expect(text(schedule, 'No classes on this day.')).toBeVisible();
    await expect(text(mine, 'No classes on this day.')).toBeVisible();
    expect((await academy.director.all('/events')).map(({title}) => title)).toEqual(['Revision', 'Algebra']);
});

test('should put overlapping events side by side, readable at 320 px', async ({academy: {director}, open}) => {
    await addEvent(director);
    await addEvent(director, {title: 'Grammar', ...between('2027-03-01 17:00', '2027-03-01 18:00')});
    await addEvent(director, {title: 'Essay', ...between('2027-03-07 16:00', '2027-03-07 16:20')});
    const page = await open(director, {viewport: {width: 320, height: 640}});
    await radio(page, 'Timetable').click();
    await expect(button(page, /^Grammar/)).toBeVisible();
    await expectAccessible(page);
    await radio(page, 'Week').click();

    await expect(button(page, /^Essay/)).toBeVisible();
    const boxOf = (title) => button(page, new RegExp(`^${title}`)).boundingBox();
    const [first, second, short] = [await boxOf('Algebra'), await boxOf('Grammar'), await boxOf('Essay')];
    expect(second.x).toBeGreaterThanOrEqual(first.x + first.width - 1);
    expect((second.y - first.y) / first.height).toBeCloseTo(60 / 90);
    for (const {width, height} of [first, second, short]) {
        expect(width).toBeGreaterThan(60);
        expect(height).toBeGreaterThanOrEqual(44);
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

    await button(page, /^Essay/).click();
    await expect(dialog(page, 'Essay')).toContainText('Sun 7 Mar 16:00 – 16:20');
    await page.setViewportSize({width: 640, height: 800});
    await page.reload();
    await expect(group(page, 'Sun 7 Mar')).toContainText('Essay');
    await expectAccessible(page);
});

test('should open any day of an instructor’s cached week without the server', async ({academy, open}) => {
    await addEvent(academy.director, {
        title: 'Mock exam',
        type: 'exam',
        ...between('2027-03-04 10:00', '2027-03-04 12:00'),
    });
    const page = await open(academy.instructor, {expectedErrors: /ERR_INTERNET_DISCONNECTED|WebSocket/});
    await page.waitForFunction(() => localStorage.getItem('cache')?.includes('Mock exam'));
    await page.route(
        (url) => !url.pathname.startsWith('/app'),
        (route) => route.abort('internetdisconnected'),
    );
    await page.reload();

    await expect(text(page, /^Offline/)).toBeVisible();
    await radio(page, 'Thu 4 Mar').click();
    await expect(text(page, '1 hidden')).toBeVisible();
    await checkbox(page, 'Show non-class events').click();
    await expect(button(page, /Mock exam/)).toBeVisible();
    await expectAccessible(page);
});
