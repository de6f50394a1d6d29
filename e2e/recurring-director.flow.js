import {assignTask, reportTask, setRule} from '../testing/academy.js';
import {daysOf, tasksOf} from '../testing/rules.js';
import {
    button,
    checkbox,
    dialog,
    expect,
    expectAccessible,
    field,
    GONE,
    heading,
    radio,
    region,
    tab,
    test,
    text,
} from './support/fixtures.js';

test('should create, edit, pause, resume and delete rules from the Recurring tab', async ({academy, open}) => {
    const page = await open(academy.director, {path: 'tasks', expectedErrors: /status of 40[04]/});
    await radio(page, 'Recurring').click();
    await button(page, 'Create recurring task').click();

    await test.step('the editor previews, and makes one rule for each instructor', async () => {
        await field(page, 'Title').fill('Check homework');
        await radio(page, 'Weekly').click();
        for (const name of ['Teacher Lee', 'Teacher Park', 'Mon', 'Wed']) await checkbox(page, name).click();
        expect((await checkbox(page, 'Sun').boundingBox()).y).toBe((await checkbox(page, 'Mon').boundingBox()).y);
        await field(page, 'Time of day').fill('07:00');
        await expect(text(page, /^Wed 3 Mar · Mon 8 Mar/)).toBeVisible();
        await checkbox(page, 'Also create today’s').click();
        await expect(text(page, /^Today · Wed 3 Mar/)).toBeVisible();
        await expectAccessible(page);
        await button(page, 'Save').click();

        await expect(text(page, '2 recurring tasks were created')).toBeVisible();
        expect(await academy.director.all('/tasks')).toHaveLength(2);
        await button(page, 'See them all').click();
        await expect(button(page, /Mon, Wed 07:00 · Teacher Lee/)).toContainText('Next: Wed 3 Mar');
        await expectAccessible(page);
    });

    await test.step('an edit shows on the detail', async () => {
        await button(page, /Teacher Lee/).click();
        await expect(text(page, '2 recurring tasks were created')).toBeHidden();
        await button(page, 'Edit').click();
        await checkbox(page, 'Tue').click();
        await button(page, 'Save').click();
        await expect(text(page, 'Next: Tomorrow')).toBeVisible();
    });

    await test.step('a pause can have an end, and be lifted', async () => {
        await button(page, 'Pause').click();
        await button(dialog(page), 'Pause').click();
        await expect(text(page, 'Paused')).toBeVisible();
        await expect(region(page, 'Next dates')).toBeHidden();

        await button(page, 'Edit pause').click();
        await field(page, 'Runs again from').fill('2027-03-01');
        await button(page, 'Save').click();
        await expect(text(page, 'Choose a date after today.')).toBeVisible();
        await expectAccessible(page);
        await field(page, 'Runs again from').fill('2027-03-10');
        await button(page, 'Save').click();
        await expect(text(page, 'Paused · resumes Wed 10 Mar')).toBeVisible();
        await button(page, 'Resume').click();
        await expect(text(page, 'Next: Tomorrow')).toBeVisible();
    });

    await test.step('a deleted rule leaves the list, and its task stays', async () => {
        await button(page, 'Delete').click();
        await button(dialog(page), 'Delete').click();
        await expect(button(page, /Teacher Park/)).toBeVisible();
        await expect(button(page, /Teacher Lee/)).toBeHidden();
        await radio(page, 'All tasks').click();
        await button(page, /Teacher Lee/).click();
        await button(page, 'Open the recurring task').click();
        await expect(text(page, /^This recurring task was deleted/)).toBeVisible();
    });
});

test('should skip and close Seoul’s dates from a device in Los Angeles', async ({backend, academy, open}) => {
    const {director, instructor} = academy;
    const rule = await setRule(director, instructor);
    const page = await open(director, {path: `rules/${rule.id}`, timezoneId: 'America/Los_Angeles'});
    await expect(text(page, 'Every day 09:00 · Teacher Lee')).toBeVisible();
    await expect(text(page, 'Next: Today')).toBeVisible();

    for (const name of ['Skip Tomorrow', 'Skip Wed 3 Mar', 'Undo Wed 3 Mar', 'Skip another date'])
        await button(page, name).click();
    await field(page, 'Date to skip').fill('2027-03-17');
    await button(page, 'Skip').click();
    await expect(button(page, 'Undo Wed 17 Mar')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Back').click();
    await tab(page, 'Tasks').click();
    await radio(page, 'Recurring').click();
    await button(page, 'Closed days').click();
    await expect(text(page, 'March 2027')).toBeVisible();
    expect((await checkbox(page, 'Mon 1 Mar').boundingBox()).x).toBeLessThan(40);

    // Clocks in Los Angeles go forward on 14 March.
    for (const name of ['Mon 15 Mar', 'Fri 5 Mar']) await checkbox(page, name).click();
    await expect(checkbox(page, 'Sun 14 Mar')).toBeChecked();
    await expectAccessible(page);
    await button(page, 'Close for 11 days').click();
    await expect(checkbox(page, 'Sun 14 Mar: Closed')).not.toBeChecked();

    await checkbox(page, 'Thu 4 Mar').click();
    await button(page, 'Close for 1 day').click();
    await button(page, 'Undo Thu 4 Mar').click();
    await expect(checkbox(page, 'Thu 4 Mar')).toBeVisible();

    await backend.advance('2027-03-18 09:00');
    expect(await daysOf(director, rule)).toEqual([1, 3, 4, 16, 18]);
});

test('should show how the last weeks went, open a day and clear missed ones', async ({backend, academy, open}) => {
    const {director, instructor} = academy;
    const rule = await setRule(director, instructor);
    await director.post('/closures', {from: '2027-03-04', to: '2027-03-04'});
    await backend.advance('2027-03-02 09:00');
    for (const task of await tasksOf(director, rule)) await reportTask(instructor, task);
    await backend.advance('2027-03-06 09:00');
    await assignTask(director, instructor, {dueAt: '2027-03-20T00:00:00Z'});

    const page = await open(director, {path: `rules/${rule.id}`, viewport: {width: 320, height: 640}});
    for (const name of ['Mon 1 Mar: Late', 'Tue 2 Mar: On time', 'Wed 3 Mar: Missed', 'Sat 6 Mar: Open'])
        await expect(button(page, name)).toBeVisible();
    await expect(page.getByRole('img', {name: 'Thu 4 Mar: Academy closed'})).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Wed 3 Mar: Missed').click();
    await expect(text(page, 'Teacher Lee · Due Wed 3 Mar 23:59')).toBeVisible();
    await button(page, 'Back').click();

    await button(page, 'Clear missed days').click();
    await expect(heading(page, 'Clear 2 missed days?')).toBeVisible();
    await button(page, 'Clear').click();
    await expect(page.getByRole('img', {name: 'Wed 3 Mar: Missed'})).toBeVisible();

    await button(page, 'All its tasks').click();
    await expect(button(page, /Take attendance.*Teacher Lee/)).toHaveCount(3);
    await expect(button(page, /Mark the vocabulary test/)).toBeHidden();
});

test('should ask whether to delete this day or stop repeating', async ({backend, academy, open}) => {
    const {director, instructor} = academy;
    const rule = await setRule(director, instructor);
    await backend.advance('2027-03-02 09:00');
    const page = await open(director, {path: 'tasks', ...GONE});
    const deleteNewest = async (choice, left) => {
        await button(page, /Take attendance/)
            .first()
            .click();
        await button(page, 'Delete').click();
        await button(page, choice).click();
        await expect(button(page, /Take attendance/)).toHaveCount(left);
    };

    await deleteNewest('This day only', 1);
    await backend.advance('2027-03-03 09:00');
    await expect(button(page, /Take attendance/)).toHaveCount(2);

    await deleteNewest('Stop repeating', 1);
    await backend.advance('2027-03-05 09:00');
    expect(await daysOf(director, rule)).toEqual([1]);
});

test('should flag a removed instructor’s work on Home until it is handed over', async ({academy, open}) => {
    const {director, instructor, colleague} = academy;
    const rule = await setRule(director, instructor);
    await assignTask(director, instructor);
    const [page, successor] = [await open(director), await open(colleague)];
    await director.delete(`/members/${instructor.membership.id}`);
    await expect(text(page, 'Teacher Lee left work behind')).toBeVisible();

    const detail = await open(director, {path: `rules/${rule.id}`});
    await button(detail, 'Choose an instructor').click();
    await radio(detail, 'Teacher Park').click();
    await expect(text(detail, /^Today · Tomorrow/)).toBeVisible();

    await button(page, 'Hand over Teacher Lee’s work').click();
    await expectAccessible(page);
    await button(page, 'Hand over').click();
    await expect(text(page, 'Teacher Lee left work behind')).toBeHidden();
    await expect(region(successor, 'Today')).toContainText('Mark the vocabulary test');
    expect(await director.get(`/rules/${rule.id}`)).toMatchObject({assigneeId: colleague.id, active: true});
});
