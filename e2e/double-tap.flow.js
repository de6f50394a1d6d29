/** Every kind of control that acts, tapped twice. ESLint lets no screen make one without `Tap`. */
import {assignTask, joinWithCode, reportTask, seoul, setRule, START} from '../testing/academy.js';
import {button, checkbox, doubleTap, expect, field, tab, test, text} from './support/fixtures.js';

for (const gapMs of [100, 350]) {
    const twice = (control) => doubleTap(control, gapMs);
    const options = (path) => ({path, fakeTime: seoul(START)});

    test(`should act once for an instructor’s taps ${gapMs} ms apart`, async ({
        academy: {director, instructor},
        backend,
        open,
    }) => {
        const task = await assignTask(director, instructor);
        const stored = () => director.get(`/tasks/${task.id}`);
        const page = await open(instructor, options(''));

        await test.step('a checkbox', async () => {
            await twice(checkbox(page, 'Collect'));
            await expect.poll(stored).toMatchObject({subItems: [{checked: true}, {checked: false}, {checked: false}]});
        });
        await test.step('a chip, and a button that closes its screen', async () => {
            await page.goto(`tasks/${task.id}/report`);
            await twice(button(page, 'See the photos.'));
            await twice(button(page, 'Submit report'));
            await twice(button(page, 'Report anyway'));
            await expect.poll(stored).toMatchObject({reports: [{memo: 'See the photos.'}]});
            await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
        });
        await test.step('a button that turns into its opposite', async () => {
            await twice(tab(page, 'Work'));
            await twice(button(page, 'Clock in'));
            await expect.poll(() => director.all('/work-records')).toMatchObject([{clockOut: null}]);
            backend.setTime('2027-03-01 09:00');
            await twice(button(page, 'Clock out'));
            await expect.poll(() => director.all('/work-records')).toMatchObject([{minutes: 60}]);
        });
        await test.step('a stepper, which counts both', async () => {
            await twice(button(page, 'Previous'));
            await expect(text(page, 'January 2027')).toBeVisible();
        });
        await test.step('a switch', async () => {
            await tab(page, 'More').tap();
            await twice(page.getByRole('switch').first());
            await expect(page.getByRole('switch').first()).toBeChecked();
        });
    });

    test(`should act once for the director’s taps ${gapMs} ms apart`, async ({
        academy: {director, instructor},
        open,
    }) => {
        for (const displayName of ['Choi', 'Jung'])
            await joinWithCode(director.url, director.academy.inviteCode, {displayName});
        for (const date of ['2027-03-15', '2027-03-22']) await director.post('/closures', {from: date, to: date});
        const rule = await setRule(director, instructor);
        const reports = [];
        for (const title of ['First', 'Second'])
            reports.push(await reportTask(instructor, await assignTask(director, instructor, {title})));
        const page = await open(director, options('roster'));
        const countOf = (address, status) =>
            expect.poll(async () => (await director.all(address)).filter((item) => item.status === status).length);

        await test.step('a row’s button, where the next row moves up', async () => {
            await twice(button(page, 'Admit Choi'));
            await countOf('/members', 'invited').toBe(1);
            await page.goto('closed-days');
            await twice(button(page, /^Undo/).first());
            await countOf('/closures').toBe(1);
        });
        await test.step('a row’s button that turns into Undo', async () => {
            await page.goto(`rules/${rule.id}`);
            await twice(button(page, 'Skip Tomorrow'));
            await expect.poll(() => director.get(`/rules/${rule.id}`)).toMatchObject({skips: ['2027-03-02']});
        });
        await test.step('a decision, where the next report opens', async () => {
            await page.goto(`tasks/${reports[0].taskId}`);
            await expect(text(page, 'To review: 1 of 2')).toBeVisible();
            await twice(button(page, 'Accept'));
            await countOf('/tasks', 'submitted').toBe(1);
        });
        await test.step('an icon button, a form’s Save, a card and a dialog’s answer', async () => {
            await page.goto('posting-editor');
            await field(page, 'Title').fill('Teacher');
            await twice(button(page, 'Save'));
            await countOf('/postings').toBe(1);
            await twice(button(page, /Teacher/));
            await twice(button(page, 'Delete'));
            await twice(button(page.getByRole('dialog'), 'Delete'));
            await countOf('/postings').toBe(0);
            await expect(page).toHaveURL(/postings$/);
        });
    });
}
