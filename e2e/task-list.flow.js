import {assignTask, seoulIso} from '../testing/academy.js';
import {expect, test, text} from './support/fixtures.js';

test('should load the next page, and show the change, when the end is reached during a refresh', async ({
    academy: {director, instructor},
    open,
}) => {
    const assign = (title, day) => assignTask(director, instructor, {title, dueAt: seoulIso(`2027-03-${day} 18:00`)});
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

    const refreshing = new Promise((resolve) => page.route('**/tasks?*', resolve, {times: 1}));
    await director.patch(`/tasks/${top.id}`, {title: 'Renamed'});
    await refreshing;
    await scrollTo('On the second page', 400);
    await scrollTo('Renamed', -400);
});
