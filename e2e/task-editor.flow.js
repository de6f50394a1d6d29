import {assignTask, seoulIso} from '../testing/academy.js';
import {
    button,
    checkbox,
    expect,
    field,
    fillIn,
    GONE,
    group,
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
    await expect(text(page, 'This is required.')).toHaveCount(2);
    await fillIn(page, {Title: 'Print worksheets', 'Deadline time': '19:30'});
    await radio(page, 'Teacher Lee').click();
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
    expect(mostRows).toBeLessThan(40);
});
