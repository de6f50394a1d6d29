import {assignTask, hire, reportTask, setRule} from '../testing/academy.js';
import {daysOf, march, setGroup, tasksOf} from '../testing/rules.js';
import {
    button,
    checkbox,
    dialog,
    expect,
    expectAccessible,
    field,
    fillIn,
    GONE,
    heading,
    radio,
    region,
    tab,
    test,
    text,
} from './support/fixtures.js';

const previewed = (page) => page.getByRole('list', {name: 'Next dates'}).getByRole('listitem');

const liveThrough = async (backend, ...days) => {
    for (const date of march(...days)) await backend.advance(`${date} 09:00`);
};

test('should create, edit, pause, resume and delete rules from the Recurring tab', async ({academy, open}) => {
    const page = await open(academy.director, {path: 'tasks', expectedErrors: /status of 40[04]/});
    await radio(page, 'Recurring').click();
    await button(page, 'Create recurring task').click();

    await test.step('the editor previews, and makes one recurring task for both instructors', async () => {
        await field(page, 'Title').fill('Check homework');
        await radio(page, 'Weekly').click();
        for (const name of ['Teacher Lee', 'Teacher Park', 'Mon', 'Wed']) await checkbox(page, name).click();
        expect((await checkbox(page, 'Sun').boundingBox()).y).toBe((await checkbox(page, 'Mon').boundingBox()).y);
        await field(page, 'Time of day').fill('07:00');
        await expect(previewed(page).first()).toHaveText('Wed 3 MarTeacher Lee, Teacher Park');
        await checkbox(page, 'Also create today’s').click();
        await expect(previewed(page).first()).toContainText('Today');
        await expectAccessible(page);
        await button(page, 'Save').click();

        await expect(button(page, 'Skip Wed 3 Mar')).toBeVisible();
        expect(await academy.director.all('/tasks')).toHaveLength(2);
        await button(page, 'Back').click();
        await expect(button(page, /Mon, Wed at 07:00/)).toContainText('Next: Wed 3 Mar');
        await expectAccessible(page);
    });

    await test.step('an edit shows on the detail', async () => {
        await button(page, /Teacher Lee/).click();
        await button(page, 'Edit').click();
        await checkbox(page, 'Tue').click();
        await button(page, 'Save').click();
        await expect(button(page, 'Skip Tomorrow')).toBeVisible();
    });

    await test.step('a pause can have an end, and be lifted', async () => {
        await button(page, 'Pause').click();
        await button(dialog(page), 'Pause').click();
        await expect(text(page, 'Paused')).toBeVisible();
        await expect(region(page, 'Next dates')).toBeHidden();

        await button(page, 'Edit pause').click();
        await expect(radio(page, 'Until I resume')).toBeChecked();
        await radio(page, 'Until a date').click();
        await field(page, 'Runs again from').fill('2027-03-01');
        await button(page, 'Save').click();
        await expect(text(page, 'Choose a date after today.')).toBeVisible();
        await expectAccessible(page);
        await field(page, 'Runs again from').fill('2027-03-10');
        await button(page, 'Save').click();
        await expect(text(page, 'Paused · resumes Wed 10 Mar')).toBeVisible();
        await button(page, 'Resume').click();
        await expect(button(page, 'Skip Tomorrow')).toBeVisible();
    });

    await test.step('a deleted rule leaves the list, and its task stays', async () => {
        await button(page, 'Delete').click();
        await button(dialog(page), 'Delete').click();
        await expect(button(page, 'Create recurring task')).toBeVisible();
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
    await expect(text(page, 'Every day at 09:00')).toBeVisible();
    await expect(button(page, 'Skip Today')).toBeVisible();

    for (const name of ['Skip Tomorrow', 'Skip Wed 3 Mar', 'Undo Wed 3 Mar', 'Another date'])
        await button(page, name).click();
    await field(page, 'Date').fill('2027-03-17');
    await button(page, 'Skip').click();
    await expect(button(page, 'Undo Wed 17 Mar')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Back').click();
    await tab(page, 'Tasks').click();
    await radio(page, 'Recurring').click();
    await button(page, 'Closed days').click();
    await expect(text(page, 'March 2027')).toBeVisible();
    expect((await checkbox(page, 'Mon 1 Mar: March 1st Day').boundingBox()).x).toBeLessThan(40);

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

test('should show how a month went, open a day and clear missed ones', async ({backend, academy, open}) => {
    const {director, instructor} = academy;
    const rule = await setRule(director, instructor);
    await director.post('/closures', {from: '2027-03-04', to: '2027-03-04'});
    await liveThrough(backend, 1, 2);
    for (const task of await tasksOf(director, rule)) await reportTask(instructor, task);
    await liveThrough(backend, 3, 4, 5, 6);

    const page = await open(director, {path: `rules/${rule.id}`, viewport: {width: 320, height: 640}});
    for (const name of ['Mon 1 Mar: March 1st Day: Late', 'Tue 2 Mar: On time', 'Wed 3 Mar: Missed', 'Sat 6 Mar: Open'])
        await expect(button(page, name)).toBeVisible();
    await expect(page.getByRole('img', {name: 'Thu 4 Mar: Academy closed'})).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Wed 3 Mar: Missed').click();
    await expect(text(page, /^Teacher Lee · .*Wed 3 Mar/)).toBeVisible();
    await button(page, 'Back').click();

    await button(page, 'Clear missed days').click();
    await expect(heading(page, 'Clear the missed days?')).toBeVisible();
    await button(page, 'Clear').click();
    await expect(page.getByRole('img', {name: 'Wed 3 Mar: Missed'})).toBeVisible();

    await button(page, 'Previous').click();
    await expect(text(page, 'Nothing was sent in this month.')).toBeVisible();
});

test('should ask whether to delete this day or stop repeating', async ({backend, academy, open}) => {
    const {director, instructor} = academy;
    const rule = await setRule(director, instructor);
    await backend.advance('2027-03-02 09:00');
    const page = await open(director, {path: 'tasks', ...GONE});
    const deleteNewest = async (choices, left) => {
        await button(page, /Take attendance/)
            .first()
            .click();
        await button(page, 'Delete').click();
        for (const choice of choices) await button(page, choice).click();
        await expect(radio(page, 'All tasks')).toBeVisible();
        await expect(button(page, /Take attendance/)).toHaveCount(left);
    };

    await deleteNewest(['This day only'], 1);
    await backend.advance('2027-03-03 09:00');
    await expect(button(page, /Take attendance/)).toHaveCount(2);

    await deleteNewest(['Stop repeating', 'Delete, and clear 1 missed day'], 0);
    await backend.advance('2027-03-05 09:00');
    expect(await daysOf(director, rule)).toEqual([]);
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
    await button(detail, 'Save').click();
    await expect(text(detail, 'Check the marked fields.')).toBeVisible();
    await checkbox(detail, 'Teacher Park').click();
    await expect(previewed(detail).first()).toHaveText('TodayTeacher Park');

    await button(page, 'Hand over Teacher Lee’s work').click();
    await expectAccessible(page);
    await button(page, 'Hand over').click();
    await expect(text(page, 'Teacher Lee left work behind')).toBeHidden();
    await expect(region(successor, 'Today')).toContainText('Mark the vocabulary test');
    expect(await director.get(`/rules/${rule.id}`)).toMatchObject({assigneeId: colleague.id, active: true});
});

test('should set a weekday duty for everyone in five taps from Home', async ({academy: {director}, open}) => {
    await hire(director, 'Teacher Choi');
    const page = await open(director);
    await button(page, 'New task').click();
    await field(page, 'Title').fill('Check homework');
    for (const control of [
        checkbox(page, 'Everyone'),
        radio(page, 'Weekly'),
        button(page, 'Weekdays'),
        button(page, 'Save'),
    ])
        await control.click();

    await expect(region(page, 'Next dates')).toContainText('Everyone');
    const [{rules, weekdays}] = await director.all('/rule-groups');
    expect([rules.length, weekdays]).toEqual([3, [1, 2, 3, 4, 5]]);
});

test('should say what a closing duty in turns will do, and make it monthly', async ({academy: {director}, open}) => {
    const page = await open(director, {path: 'task-editor?repeat=weekly', viewport: {width: 320, height: 640}});
    for (const control of [checkbox(page, 'Everyone'), button(page, 'Weekdays'), button(page, 'More options')])
        await control.click();
    await page.getByRole('switch', {name: 'In turns'}).click();
    await fillIn(page, {Title: 'Lock up', 'Time of day': '22:00', 'Due time': '01:00'});
    await expect(text(page, 'Weekdays at 22:00, in turns, due 01:00 next day')).toBeVisible();
    await expect(previewed(page)).toContainText(['Lee', 'Park', 'Lee', 'Park', 'Lee']);
    await expectAccessible(page);
    await button(page, 'Save').click();

    await button(page, 'Edit').click();
    for (const name of ['Monthly', 'On a weekday', 'Last', 'Fri']) await radio(page, name).click();
    await button(page, 'Interval: more').click();
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(button(page, 'Skip Fri 28 May')).toBeVisible();
    await expect(text(page, 'Every 2 months on the last Fri at 22:00, in turns, due 01:00 next day')).toBeVisible();
});

test('should enter an absence with a substitute in five taps from the instructor’s page', async ({academy, open}) => {
    const {director, instructor} = academy;
    await setGroup(director, [instructor]);
    const page = await open(director, {path: `roster/${instructor.membership.id}`});
    for (const control of [
        button(page, 'Add absence'),
        checkbox(page, 'Tue 2 Mar'),
        checkbox(page, 'Thu 4 Mar'),
        radio(page, 'Teacher Park'),
    ])
        await control.click();
    await expectAccessible(page);
    await button(page, 'Save').click();

    await button(page, /^Lock up/).click();
    await expect(text(page, 'Teacher Park for Teacher Lee')).toHaveCount(3);
    await button(page, 'Substitute for Fri 5 Mar').click();
    await radio(page, 'Teacher Park').click();
    await button(page, 'Save').click();
    await expect(text(page, 'Teacher Park for Teacher Lee')).toHaveCount(4);
});

test('should close on a holiday, and send today’s after reopening it', async ({backend, academy, open}) => {
    const {director, instructor, colleague} = academy;
    await setGroup(director, [instructor, colleague]);
    const page = await open(director, {path: 'closed-days'});
    await button(page, 'Close Today').click();
    await expect(button(page, 'Close Today')).toBeHidden();
    await backend.advance('2027-03-01 10:00');

    await button(page, 'Undo Today').click();
    await button(page, 'Send today’s now').click();
    await expect(text(page, '2 tasks sent')).toBeVisible();
    await expect(button(page, 'Send today’s now')).toBeHidden();
});
