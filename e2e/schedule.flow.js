import {addEvent, between} from '../testing/schedule.js';
import {
    button,
    cachedText,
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

test('should let a director type a term once, and edit the rest of it and delete a single week', async ({
    academy,
    open,
}) => {
    const director = await open(academy.director, {timezoneId: 'America/Los_Angeles', expectedErrors: /400/});
    const mine = region(await open(academy.instructor), 'My schedule');

    await button(director, 'New event').click();
    await fillIn(director, {Title: 'Algebra', 'End time': '15:00', Room: '201', 'Repeat weekly until': '2027-03-15'});
    await checkbox(director, 'Fri').click();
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
    await button(director, 'This and following (3)').click();
    await expect(button(schedule, /Revision/)).toBeVisible();

    await button(schedule, 'Today').click();
    await button(schedule, /Algebra/).click();
    await button(director, 'Edit').click();
    await button(director, 'Delete').click();
    await button(dialog(director, 'Delete this event?'), 'Only this event').click();
    await expect(text(schedule, 'No classes on this day.')).toBeVisible();
    await expect(text(mine, 'No classes on this day.')).toBeVisible();
    expect((await academy.director.all('/events')).map(({title}) => title)).toEqual([
        'Algebra',
        ...Array(3).fill('Revision'),
    ]);
});

for (const width of [320, 390, 1280]) {
    test(`should show a busy week whole at ${width} px, under headings that stay, and open a day`, async ({
        academy,
        open,
    }) => {
        const {director, instructor, colleague} = academy;
        const everyDay = {weekdays: [0, 1, 2, 3, 4, 5, 6], repeatUntil: '2027-03-07'};
        for (const hour of [15, 17, 19])
            for (const [place, letter] of [...'ABCD'].entries())
                await addEvent(director, {
                    title: `중등 수학 심화 ${hour}시 ${letter}반`,
                    instructorIds: [[instructor, colleague][place % 2].id],
                    ...between(`2027-03-01 ${hour}:00`, `2027-03-01 ${hour + 1}:30`),
                    ...everyDay,
                });
        const page = await open(director, {viewport: {width, height: 700}});
        await radio(page, 'Timetable').click();
        await radio(page, 'Week').click();

        const [third, last] = ['C', 'D'].map((letter) =>
            button(page, new RegExp(`19시 ${letter}반, Class, Sun 7 Mar`)),
        );
        await last.scrollIntoViewIfNeeded();
        for (const shown of [
            text(third, 'C반'),
            text(last, 'D반'),
            button(page, /^Mon 1 Mar/),
            button(page, 'Sun 7 Mar'),
        ])
            await expect(shown).toBeInViewport({ratio: 0.98});
        const fillOf = (box) => box.evaluate((element) => getComputedStyle(element.firstChild).backgroundColor);
        expect(await fillOf(third)).not.toBe(await fillOf(last));
        await expectAccessible(page);

        await last.click();
        await expect(radio(page, 'Sun 7 Mar')).toBeChecked();
        const [left, right] = [await third.boundingBox(), await last.boundingBox()];
        expect([right.y, Math.round(right.x - left.x - left.width) || 0]).toEqual([left.y, 0]);
        const thursday = await radio(page, 'Thu 4 Mar').boundingBox();
        expect(thursday.x + thursday.width / 2).toBeCloseTo(width / 2, 0);
        await expectAccessible(page);
        await radio(page, 'Teacher Lee').click();
        await expect(last).toBeHidden();
        await third.click();
        await expect(dialog(page, /C반/)).toContainText('Sun 7 Mar 19:00–20:30');

        await page.reload();
        await expect(group(page, 'Mon 1 Mar')).toContainText('15:00');
        await expect(radio(page, 'Timetable')).toBeChecked();
    });
}

test('should open any day of an instructor’s cached week without the server', async ({academy, open}) => {
    await addEvent(academy.director, {
        title: 'Mock exam',
        type: 'exam',
        ...between('2027-03-04 10:00', '2027-03-04 12:00'),
    });
    const page = await open(academy.instructor, {expectedErrors: /ERR_INTERNET_DISCONNECTED|WebSocket/});
    await expect.poll(() => cachedText(page)).toContain('Mock exam');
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
