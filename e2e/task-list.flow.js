import {assignTask, reportTask, seoulIso} from '../testing/academy.js';
import {drawWorksheet} from '../testing/pictures.js';
import {button, expect, expectAccessible, field, heading, radio, test, text} from './support/fixtures.js';

test('should load the next page, and show the change, when the end is reached during a refresh', async ({
    academy: {director, instructor},
    open,
}) => {
    const assign = (title, day) => assignTask(director, instructor, {title, dueAt: seoulIso(`2027-02-${day} 18:00`)});
    await assign('On the second page', 10);
    await Promise.all(Array.from({length: 50}, () => assign('In between', 11)));
    const top = await assign('At the top', 12);
    const page = await open(director, {path: 'tasks'});
    await page.waitForLoadState('networkidle');
    const scrollTo = (title, pixels) =>
        expect(async () => {
            await page.locator('[data-list]').evaluate((list, by) => (list.scrollTop += by), pixels);
            expect(await text(page, title).count()).toBe(1);
        }).toPass({intervals: [50], timeout: 30_000});

    const refreshing = new Promise((resolve) => page.route('**/tasks?*soFar*', resolve, {times: 1}));
    await director.patch(`/tasks/${top.id}`, {title: 'Renamed'});
    await refreshing;
    await scrollTo('On the second page', 400);
    await scrollTo('Renamed', -400);
});

test('should open at today, under headings, and start anew when a filter changes', async ({
    academy: {director, instructor},
    open,
}) => {
    for (const day of ['02-27', '03-01', '03-04']) {
        const dueAt = seoulIso(`2027-${day} 23:59:59.999`);
        await Promise.all(Array.from({length: 16}, () => assignTask(director, instructor, {dueAt})));
    }
    const page = await open(director, {path: 'tasks'});
    const list = page.locator('[data-list]');
    await expect(heading(page, 'Today · Mon 1 Mar')).toBeInViewport();
    await expect(heading(page, 'Thu 4 Mar')).not.toBeInViewport();
    await expect(text(page, /23:59|To do/)).toHaveCount(0);
    await expectAccessible(page);

    await button(page, 'All upcoming tasks').click();
    await expect(heading(page, 'Thu 4 Mar')).toBeInViewport();
    await expect.poll(() => list.evaluate((box) => ((box.scrollTop = 300), box.scrollTop))).toBe(300);
    await button(page, 'Status').click();
    await radio(page, 'To do').click();
    await expect(button(page, 'Status: To do')).toBeVisible();
    await expect(heading(page, 'Thu 4 Mar')).toBeInViewport();
});

test('should find an old report by its memo, and show the line and the photo', async ({
    academy: {director, instructor},
    open,
}) => {
    await assignTask(director, instructor, {title: 'Something else'});
    const task = await assignTask(director, instructor, {title: 'Tidy up', dueAt: seoulIso('2027-02-08 22:00')});
    const photo = await instructor.upload('room.jpg', await drawWorksheet());
    await reportTask(instructor, task, {memo: '정리 완료\n에어컨(3층) 고장', attachmentIds: [photo.id]});
    const page = await open(director, {path: 'tasks'});

    await button(page, 'Search').click();
    await field(page, 'Search').fill('난로');
    await expect(text(page, /^No title, memo or comment/)).toBeVisible();
    await field(page, 'Search').fill('에어컨(3');
    const row = button(page, /^Tidy up/);
    await expect(row).toContainText('에어컨(3층) 고장');
    await expect(row.locator('img')).toBeAttached();
    await expect(text(page, 'Something else')).toHaveCount(0);
    await expectAccessible(page);

    await row.click();
    await button(page, 'Back').click();
    await expect(field(page, 'Search')).toHaveValue('에어컨(3');
    await button(page, 'Close search').click();
    await expect(text(page, 'Something else')).toBeVisible();
});
