import {assignTask, hire, seoulIso} from '../testing/academy.js';
import {
    button,
    checkbox,
    expect,
    field,
    fillIn,
    GONE,
    group,
    pickFiles,
    radio,
    region,
    swipe,
    tab,
    test,
    text,
} from './support/fixtures.js';

test('should assign a one-off task whose sub-items were added, reordered and deleted', async ({
    academy: {director, instructor},
    open,
}) => {
    const home = await open(instructor);
    const page = await open(director, {timezoneId: 'America/Los_Angeles'});
    await tab(page, 'Tasks').click();
    await expect(text(page, 'No tasks yet — create one')).toBeVisible();
    await button(page, 'Create task').last().click();

    await button(page, 'Save').click();
    await expect(text(page, 'This is required.')).toBeVisible();
    await fillIn(page, {Title: 'Print worksheets', 'Deadline time': '19:30'});
    await checkbox(page, 'Teacher Lee').click();
    await button(page, 'Add sub-item').click();
    for (const [index, item] of ['A', 'B', 'C', 'D'].entries()) {
        await field(page, `Sub-item ${index + 1}`).fill(item);
        await field(page, `Sub-item ${index + 1}`).press('Enter');
    }
    await button(page, 'Remove Sub-item 2').click();
    await button(page, 'Move Sub-item 3').click();
    await button(page, 'Move up').click();
    await expect(field(page, 'Sub-item 2')).toHaveValue('D');

    await button(page, 'Add sub-item').scrollIntoViewIfNeeded();
    const [from, to] = await Promise.all([1, 3].map((number) => button(page, `Move Sub-item ${number}`).boundingBox()));
    await swipe(page, [from.x + 20, from.y + 20], to.y - from.y + 15, {holdMs: 1000});
    await expect(field(page, 'Sub-item 3')).toHaveValue('A');
    await button(page, 'Save').click();

    await expect(region(page, 'Sub-items').locator('label')).toHaveText([/D/, /C/, /A/]);
    await expect(text(page, 'Teacher Lee · Due Today 19:30')).toBeVisible();
    expect((await director.all('/tasks'))[0].dueAt).toBe(seoulIso('2027-03-01 19:30'));

    for (const item of ['D', 'C', 'A']) await checkbox(group(home, 'Print worksheets'), item).click();
    await expect(text(page, 'Done')).toBeVisible();
});

test('should keep checks through an edit, ask before dropping one, and delete', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor);
    await instructor.patch(`/tasks/${task.id}/sub-items/${task.subItems[1].id}`, {checked: true});
    const page = await open(director, {path: `tasks/${task.id}`, ...GONE});

    await button(page, 'Edit').click();
    await field(page, 'Sub-item 2').fill('Mark in red');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(checkbox(page, 'Mark in red')).toBeChecked();

    await button(page, 'Delete').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expect(region(page, 'To review')).toBeVisible();
    expect(await director.all('/tasks')).toEqual([]);
});

test('should filter the list by status, assignee and date', async ({
    academy: {director, instructor, colleague},
    open,
}) => {
    const done = await assignTask(director, instructor, {title: 'Lee, done'});
    await instructor.patch(`/tasks/${done.id}`, {status: 'done'});
    await assignTask(director, instructor, {title: 'Lee, later', dueAt: seoulIso('2027-03-09 00:10')});
    await assignTask(director, colleague, {title: 'Park, today'});
    const page = await open(director, {path: 'tasks'});
    const rows = text(page, /^(Lee|Park), /);
    await expect(rows).toHaveCount(3);

    await button(page, 'Assignee').click();
    await radio(page, 'Teacher Lee').click();
    await expect(rows).toHaveText(['Lee, later', 'Lee, done']);
    await button(page, 'Date').click();
    await field(page, 'Another date').fill('2027-03-09');
    await button(page, 'Show that day').click();
    await expect(rows).toHaveText(['Lee, later']);
    await button(page, 'Status').click();
    await radio(page, 'Done').click();
    await button(page, 'Clear filters').click();
    await expect(rows).toHaveCount(3);
});

test('should assign a task to seven instructors in three taps from Home', async ({academy: {director}, open}) => {
    for (const name of ['Choi', 'Jung', 'Kang', 'Han', 'Seo']) await hire(director, name);
    const page = await open(director);
    await button(page, 'New task').click();
    await field(page, 'Title').fill('Hand in the term plan');
    for (const control of [checkbox(page, 'Everyone'), button(page, 'Save')]) await control.click();

    await expect(text(page, 'Assigned to 7 instructors')).toBeVisible();
    expect(new Set((await director.all('/tasks')).map((task) => task.assigneeId)).size).toBe(7);
});

test('should take a pasted list and a file, ask about a past deadline, and duplicate the task', async ({
    academy,
    open,
}) => {
    const {director, instructor, colleague} = academy;
    const page = await open(director, {
        path: `task-editor?assigneeId=${instructor.id}`,
        permissions: ['clipboard-write', 'clipboard-read'],
    });
    await fillIn(page, {Title: 'Lock up', 'Deadline time': '07:00'});
    await button(page, 'Add sub-item').click();
    await page.evaluate(() => navigator.clipboard.writeText('1. Windows\n2. Lights\n3. Alarm\n'));
    await field(page, 'Sub-item 1').press('ControlOrMeta+V');
    await expect(field(page, 'Sub-item 3')).toHaveValue('Alarm');
    await button(page, 'More options').click();
    await radio(page, 'Photo report').click();
    await pickFiles(page, 'Files', [{name: '점검표.txt', mimeType: 'text/plain', buffer: Buffer.from('Room 2')}]);
    await expect(text(page, '점검표.txt')).toBeVisible();
    for (const name of ['Save', 'Save anyway', 'Duplicate']) await button(page, name).click();

    for (const name of ['Teacher Lee', 'Teacher Park']) await checkbox(page, name).click();
    await button(page, 'Save').click();
    await expect(button(page, 'Duplicate')).toBeVisible();
    const [{id}] = await colleague.all('/tasks');
    expect(await colleague.get(`/tasks/${id}`)).toMatchObject({
        title: 'Lock up',
        needs: 'photo',
        dueAt: seoulIso('2027-03-01 22:00'),
        subItems: [{text: 'Windows'}, {text: 'Lights'}, {text: 'Alarm'}],
        attachments: [{name: '점검표.txt'}],
    });
});

test('should take today from the server when it is opened by its address', async ({academy: {director}, open}) => {
    const page = await open(director, {path: 'task-editor', fakeTime: '2026-06-15T03:00:00Z'});
    await expect(field(page, 'Deadline date')).toHaveValue('2027-03-01');
});

test('should scroll the editor by touch', async ({academy: {director}, open}) => {
    const page = await open(director, {path: 'task-editor', viewport: {width: 390, height: 500}});
    await expect(field(page, 'Title')).toBeInViewport();
    await swipe(page, [10, 400], -300);
    await expect(field(page, 'Title')).not.toBeInViewport();
});

test('should draw only the rows near the screen, wherever a long list is scrolled to', async ({
    academy: {director, instructor},
    open,
}) => {
    await Promise.all(Array.from({length: 100}, () => assignTask(director, instructor)));
    const page = await open(director, {path: 'tasks'});
    await expect(text(page, 'Mark the vocabulary test').first()).toBeVisible();
    const mostRows = await page.evaluate(async () => {
        const list = document.querySelector('[data-list]');
        let most = 0;
        for (let step = 0; step < 60; step += 1) {
            list.scrollTop += 103;
            await new Promise((resolve) => setTimeout(resolve, 100));
            most = Math.max(most, list.querySelectorAll('button').length);
        }
        return most;
    });
    expect(mostRows).toBeLessThan(60);
});
