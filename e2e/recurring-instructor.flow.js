import {seoul, setRule} from '../testing/academy.js';
import {button, expect, expectAccessible, group, heading, region, tab, test, text} from './support/fixtures.js';

const TITLE = 'Take attendance';

test('check 6: should show one task when Wednesday 09:00 comes twice', async ({backend, academy, open}) => {
    const {director, instructor} = academy;
    backend.setTime('2027-03-02 12:00');
    await setRule(director, instructor, {frequency: 'weekly', weekdays: [1, 3]});
    const page = await open(instructor);
    await expect(text(page, /^Nothing to do today/)).toBeVisible();

    await backend.advance('2027-03-03 09:00');
    await expect(group(page, TITLE)).toHaveCount(1);
    await backend.advance('2027-03-03 08:00');
    await backend.advance('2027-03-03 09:00');
    await page.reload();
    await expect(group(page, TITLE)).toHaveCount(1);
    expect(await director.all('/tasks')).toMatchObject([{occurrenceDate: '2027-03-03'}]);
});

test('should roll over at Seoul’s midnight and show the 09:00 to-do, in Los Angeles', async ({
    backend,
    academy,
    open,
}) => {
    await setRule(academy.director, academy.instructor);
    await backend.advance('2027-03-01 23:50');
    const page = await open(academy.instructor, {
        timezoneId: 'America/Los_Angeles',
        fakeTime: seoul('2027-03-01 23:50'),
    });
    await page.waitForLoadState('networkidle');
    await expect(heading(page, 'Mon 1 Mar 2027')).toBeVisible();
    await expect(group(region(page, 'Today'), TITLE)).toBeVisible();

    // The server has nothing to say at midnight, so only the time that passes on the device can turn the day.
    await backend.advance('2027-03-02 00:01');
    await page.clock.fastForward('11:00');
    await expect(heading(page, 'Tue 2 Mar 2027')).toBeVisible();
    await expect(region(page, 'Overdue')).toContainText(TITLE);
    await expect(region(page, 'Later today')).toContainText(`09:00${TITLE}`);

    await page.clock.fastForward('08:59:00');
    await backend.advance('2027-03-02 09:00');
    await expect(group(region(page, 'Today'), TITLE)).toContainText('Due today');
    await expect(button(page, /New task/)).toBeVisible();
});

test('should fold five ignored days into one row under today’s', async ({backend, academy, open}) => {
    const {director, instructor} = academy;
    await setRule(director, instructor);
    const page = await open(instructor);
    await expect(region(page, 'Today')).toBeVisible();
    await backend.advance('2027-03-06 09:00');

    await expect(group(region(page, 'Today'), TITLE)).toHaveCount(1);
    await expect(region(page, 'Overdue').getByRole('button')).toHaveText([/Missed 5 days/]);
    await expectAccessible(page);
    await expect(button(await open(director), '5 overdue from earlier days')).toBeVisible();
});

test('should list the next times, and say what a browser cannot do', async ({academy, open}) => {
    const {director, instructor} = academy;
    const page = await open(instructor);
    await tab(page, 'More').click();
    await button(page, 'Reminders').click();
    await expect(text(page, /^A browser alerts you only/)).toBeVisible();
    await expect(text(page, 'No recurring task or deadline is coming up.')).toBeVisible();

    await setRule(director, instructor, {frequency: 'weekly', weekdays: [4], timeOfDay: '16:30'});
    await expect(region(page, 'Coming up')).toContainText(`16:304 Mar${TITLE}`);
    await expectAccessible(page);
});
