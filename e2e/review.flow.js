import {readFile} from 'node:fs/promises';
import {assignTask, reportTask, seoulIso} from '../testing/academy.js';
import {drawWorksheet} from '../testing/pictures.js';
import {
    button,
    checkbox,
    expect,
    field,
    fillIn,
    heading,
    pickFiles,
    region,
    tab,
    test,
    text,
} from './support/fixtures.js';

test('should clear a queue with one tap a report, and survive a double tap', async ({
    backend,
    academy: {director, instructor, colleague},
    open,
}) => {
    const tasks = [];
    for (const [title, person] of [
        ['First', instructor],
        ['Second', colleague],
        ['Third', instructor],
    ]) {
        tasks.push(await assignTask(director, person, {title}));
        if (title === 'Third') backend.setTime('2027-03-01 22:30');
        await reportTask(person, tasks.at(-1));
    }
    const page = await open(director);
    const queue = region(page, 'To review').getByRole('group');
    await expect(queue).toHaveText([/First.*Teacher Lee · Today 08:00/, /Second.*Teacher Park/, /Third.*Late/]);
    await expect(tab(page, 'Home, 3')).toBeVisible();

    await text(queue, 'First').click();
    await button(page, 'Accept').dblclick({delay: 60});
    await expect(text(page, 'Second')).toBeVisible();
    await button(page, 'Request redo').click();
    await field(page, 'What needs redoing').fill('Once more');
    await expect(checkbox(page, 'Set a new deadline')).toBeChecked();
    await fillIn(page, {'Deadline date': '2027-03-04', 'Deadline time': '15:30'});
    await button(page, 'Send request').click();
    await expect(text(page, 'Third')).toBeVisible();
    await button(page, 'Accept').click();
    await expect(text(page, 'No reports are waiting.')).toBeVisible();

    const stored = await Promise.all(tasks.map(({id}) => director.get(`/tasks/${id}`)));
    expect(stored.map(({status}) => status)).toEqual(['accepted', 'redo', 'accepted']);
    expect(stored[1].dueAt).toBe(seoulIso('2027-03-04 15:30'));
});

test('should swipe and zoom photos full screen', async ({academy: {director, instructor}, open}) => {
    const task = await assignTask(director, instructor);
    const photos = [
        await instructor.upload('one.jpg', await drawWorksheet(0)),
        await instructor.upload('two.jpg', await drawWorksheet(1)),
    ];
    await reportTask(instructor, task, {attachmentIds: photos.map(({id}) => id)});
    const page = await open(director, {path: `tasks/${task.id}`});
    await button(page, 'one.jpg').click();
    await expect(page.getByRole('dialog').getByLabel('one.jpg')).toBeVisible();

    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.mouse.move(80, 400, {steps: 8});
    await page.mouse.up();
    await expect(text(page, '2 / 2')).toBeVisible();

    const photo = page.getByRole('dialog').getByLabel('two.jpg');
    await expect(photo).toBeVisible();
    await page.mouse.dblclick(195, 400, {delay: 30});
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(900);
});

test('should show a photo from the file picker in the draft', async ({academy: {director, instructor}, open}) => {
    const task = await assignTask(director, instructor);
    const page = await open(instructor, {path: `tasks/${task.id}/report`});
    await pickFiles(page, 'Files', [{name: 'sheet.jpg', mimeType: 'image/jpeg', buffer: await drawWorksheet()}]);
    await expect(button(page, 'sheet.jpg').locator('img')).toHaveJSProperty('naturalWidth', 900);

    await button(page, 'sheet.jpg').click();
    await expect(page.getByRole('dialog').getByLabel('sheet.jpg')).toBeVisible();
});

test('should keep a Korean file name on screen and on download, and refuse a file one byte too large', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor);
    const page = await open(instructor, {path: `tasks/${task.id}/report`});
    const name = '중2 출석부.xlsx';
    await field(page, 'Memo').fill('Kept');
    await pickFiles(page, 'Files', [
        {name: name.normalize('NFD'), mimeType: 'application/octet-stream', buffer: Buffer.from('cells')},
        {name: 'large.zip', mimeType: 'application/zip', buffer: Buffer.alloc(20 * 1024 * 1024 + 1)},
    ]);
    await expect(text(page, 'A file can be at most 20 MB.')).toBeVisible();
    await expect(field(page, 'Memo')).toHaveValue('Kept');
    await button(page, 'Submit report').click();
    await button(page, 'Report anyway').click();
    await expect(text(page, 'Submitted')).toBeVisible();

    const reviewer = await open(director, {path: `tasks/${task.id}`});
    const [download] = await Promise.all([reviewer.waitForEvent('download'), button(reviewer, name).click()]);
    expect(download.suggestedFilename()).toBe(name);
    expect(await readFile(await download.path(), 'utf8')).toBe('cells');
});

test('should show markup in a title and a memo as text', async ({academy: {director, instructor}, open}) => {
    const markup = '<img src=x onerror=alert(1)> {{count}} $t(common.save)';
    await reportTask(instructor, await assignTask(director, instructor, {title: markup}), {memo: markup});
    const page = await open(director);
    await expect(text(page, markup)).toHaveCount(2);
    await expect(heading(page, 'To review')).toBeVisible();
});
