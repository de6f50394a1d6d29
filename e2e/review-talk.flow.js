import {assignTask, PASSWORD, reportTask, seoulIso} from '../testing/academy.js';
import {drawWorksheet} from '../testing/pictures.js';
import {
    button,
    checkbox,
    dialog,
    doubleTap,
    expect,
    expectAccessible,
    field,
    fillIn,
    group,
    NETWORK_ERRORS,
    pickFiles,
    region,
    test,
    text,
} from './support/fixtures.js';

const photo = async () => ({name: 'sheet.jpg', mimeType: 'image/jpeg', buffer: await drawWorksheet()});

const say = async (page, comment) => {
    await field(page, 'Comment').fill(comment);
    await button(page, 'Send comment').click();
};

test('should hold a conversation on a task, live and through a dead spot, and show what was seen', async ({
    academy: {director, instructor},
    open,
}) => {
    const subItems = Array.from({length: 15}, (_, index) => ({text: `Pupil ${index}`}));
    const task = await assignTask(director, instructor, {subItems});
    const desk = await open(director, {path: `tasks/${task.id}`});
    await expect(text(desk, 'Not seen yet')).toBeVisible();
    await say(desk, 'The key is at https://example.com/key, not javascript:alert(1)');
    const nudge = group(desk, 'Comment by Director Kim');
    await expect(nudge).toContainText('Not seen yet');
    await expect(nudge).toBeInViewport({ratio: 1});

    const phone = await open(instructor, {path: `tasks/${task.id}`, expectedErrors: NETWORK_ERRORS});
    await expect(text(desk, 'Seen Today 08:00')).toBeVisible();
    await expect(nudge).toContainText('· Seen');
    await button(phone, '1 new comment').click();
    await expect(phone.getByRole('link')).toHaveAttribute('href', 'https://example.com/key');
    await expect(phone.getByRole('link')).toBeInViewport();

    await phone.context().setOffline(true);
    await button(phone, 'Attach to the comment').click();
    await pickFiles(phone, 'Photos', [await photo()]);
    await say(phone, 'This one?');
    await expect(group(phone, 'Comment by Teacher Lee')).toContainText('Waiting to send');
    await phone.context().setOffline(false);

    const answer = group(desk, 'Comment by Teacher Lee');
    await expect(answer).toContainText('This one?');
    await expect(answer.locator('img')).toBeInViewport();
    await expect(group(phone, 'Comment by Teacher Lee')).toContainText('· Seen');
    await expectAccessible(desk);
});

test('should lead from a shared link to the task after sign-in, with its files', async ({
    academy: {director, instructor},
    open,
}) => {
    const file = await director.upload('answers.txt', Buffer.from('A'));
    const task = await assignTask(director, instructor, {attachmentIds: [file.id]});
    const desk = await open(director, {path: `tasks/${task.id}`});
    await desk.evaluate(() => void (navigator.share = async ({text: shared}) => (window.shared = shared)));
    await button(desk, 'Share').click();
    const [title, due, link] = (await desk.evaluate(() => window.shared)).split('\n');
    expect([title, due]).toEqual([task.title, 'Due Mon 1 Mar 22:00']);

    const phone = await open(undefined, {path: link});
    await fillIn(phone, {'E-mail': instructor.user.email, Password: PASSWORD});
    await button(phone, 'Sign in').click();
    const [download] = await Promise.all([phone.waitForEvent('download'), button(phone, 'answers.txt').click()]);
    expect(download.suggestedFilename()).toBe('answers.txt');
});

test('should take Complete back, but not with the second half of a double tap', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor, {needs: 'check'});
    const page = await open(instructor, {path: `tasks/${task.id}`, fakeTime: Date.parse(task.createdAt)});
    const history = region(page, 'History and comments').getByRole('listitem');
    await doubleTap(button(page, 'Complete'), 200);
    await expect(history).toHaveText([/Assigned/, /Completed/]);
    await button(page, 'Undo Complete').click();
    await expect(history).toHaveText([/Assigned/, /Completed/, /Reopened/]);
});

test('should want the photo, ask about the unchecked alarm, and show the reviewer when the report was made', async ({
    backend,
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor, {
        needs: 'photo',
        subItems: [{text: 'Windows'}, {text: 'Alarm'}],
    });
    backend.setTime('2027-03-01 21:50');
    const phone = await open(instructor, {path: `tasks/${task.id}`, expectedErrors: NETWORK_ERRORS});
    await checkbox(phone, 'Windows').click();
    await button(phone, 'Report completion').click();
    await phone.context().setOffline(true);
    await button(phone, 'All done.').click();
    await button(phone, 'Submit report').click();
    await expect(text(phone, 'This task needs a photo with its report.')).toBeVisible();
    await pickFiles(phone, 'Photos', [await photo()]);
    await button(phone, 'Submit report').click();
    await expect(dialog(phone, '1 sub-item is not checked')).toContainText('Alarm');
    await button(phone, 'Report anyway').click();
    await expect(text(phone, 'Waiting to send')).toBeVisible();

    backend.setTime('2027-03-02 08:00');
    await phone.context().setOffline(false);
    const desk = await open(director, {path: `tasks/${task.id}`});
    const report = region(desk, 'Report');
    await expect(report).toContainText(/Made Yesterday 21:50 · arrived Today 08:00.*1 sub-item is not checkedAlarm/);
    await expect(report).not.toContainText('Late');

    await button(desk, 'Delete').click();
    await expect(dialog(desk, 'Delete this task?')).toContainText('Teacher Lee’s report is waiting for review');
    await button(desk, 'Cancel').click();
    await field(desk, 'Comment').fill('Set the alarm');
    await button(desk, 'Request redo').click();
    await button(desk, 'Send request').click();
    await expect
        .poll(() => director.get(`/tasks/${task.id}`))
        .toMatchObject({redoComment: 'Set the alarm', dueAt: seoulIso('2027-03-03 23:59')});
});

test('should step through more reports than Home lists, and accept one with a comment', async ({
    academy: {director, instructor},
    open,
}) => {
    const reports = [];
    for (let number = 1; number <= 22; number += 1)
        reports.push(await reportTask(instructor, await assignTask(director, instructor, {title: `Class ${number}`})));
    const page = await open(director, {path: `tasks/${reports[19].taskId}`});
    await button(page, 'Next report').click();
    await expect(text(page, 'To review: 21 of 22')).toBeVisible();
    await field(page, 'Comment').fill('Well done');
    await button(page, 'Accept with comment').click();
    await expect(text(page, 'Class 22')).toBeVisible();
    await expect(text(page, 'To review: 21 of 21')).toBeVisible();
    await button(page, 'Previous report').click();
    await expect(text(page, 'Class 20')).toBeVisible();

    const phone = await open(instructor, {path: `tasks/${reports[20].taskId}`});
    await expect(region(phone, 'Report')).toContainText(/All done.*Well done/);
    await expect(field(phone, 'Comment')).toBeHidden();
});
