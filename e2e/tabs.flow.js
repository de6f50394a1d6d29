import {assignTask, PASSWORD, seoul, START} from '../testing/academy.js';
import {
    button,
    expect,
    field,
    fillIn,
    NETWORK_ERRORS,
    openTab,
    pickFiles,
    queueKeys,
    tab,
    test as base,
    text,
} from './support/fixtures.js';

// Both tabs may revoke a token after an offline sign-out, and the second is answered with a 401.
const expectedErrors = new RegExp(`${NETWORK_ERRORS.source}|status of 401`);

/** `first` is an instructor's tab with a draft for `task`, and `reports()` gives the memo and file names of each that the server has. */
const test = base.extend({
    fakeTime: [null, {option: true}],
    async begun({academy: {director, instructor}, open, fakeTime}, use) {
        const task = await assignTask(director, instructor, {subItems: []});
        const first = await open(instructor, {fakeTime, expectedErrors});
        await button(first, 'Report completion').click();
        await field(first, 'Memo').fill('Begun');
        const reports = async () =>
            (await director.get(`/tasks/${task.id}`)).reports.map(({memo, attachments}) => [
                memo,
                ...attachments.map(({name}) => name),
            ]);
        await use({task, first, reports});
    },
});

const attach = async (page, name) => {
    await pickFiles(page, 'Files', [{name, mimeType: 'text/plain', buffer: Buffer.from(name)}]);
    await expect(text(page, name)).toBeVisible();
};

test('should keep what each of two tabs adds to a draft', async ({begun: {first, reports}}) => {
    const second = await openTab(first);
    await expect(field(second, 'Memo')).toHaveValue('Begun');
    await attach(first, 'a.txt');
    await expect(text(second, 'a.txt')).toBeVisible();
    await field(second, 'Memo').fill('Finished');
    await expect(field(first, 'Memo')).toHaveValue('Finished');

    await button(first, 'Submit report').click();
    await expect.poll(reports).toEqual([['Finished', 'a.txt']]);
});

test('should send a new report from a tab that slept through the first round', async ({
    academy: {director},
    begun: {task, first, reports},
}) => {
    await first.context().addInitScript(() => addEventListener('storage', (event) => event.stopImmediatePropagation()));
    const asleep = await openTab(first);
    await expect(field(asleep, 'Memo')).toHaveValue('Begun');
    await asleep.route('**/home', (route) => route.abort());

    await button(first, 'Submit report').click();
    await expect.poll(reports).toEqual([['Begun']]);
    const [{id}] = (await director.get(`/tasks/${task.id}`)).reports;
    await director.post(`/reports/${id}/review`, {result: 'redo', comment: 'Once more'});

    await expect(text(asleep, 'Once more')).toBeVisible();
    await field(asleep, 'Memo').fill('Second round');
    await attach(asleep, 'b.txt');
    await button(asleep, 'Submit report').click();
    await expect.poll(reports).toEqual([['Begun'], ['Second round', 'b.txt']]);
});

test.describe(() => {
    test.use({fakeTime: seoul(START)});

    test('should send a report that waits from a tab that was closed', async ({begun: {first, reports}}) => {
        const second = await openTab(first, '');
        await second.waitForLoadState('networkidle');
        await attach(first, 'a.txt');
        await first.route('**/attachments', () => {});
        await button(first, 'Submit report').click();
        await expect(text(second, 'Waiting to send')).toBeVisible();

        await first.close();
        await second.clock.fastForward(30_000);
        await expect.poll(reports).toEqual([['Begun', 'a.txt']]);
    });
});

test('should leave nothing unsent when one tab overtakes another’s upload', async ({begun: {first, reports}}) => {
    await attach(first, 'a.txt');
    await attach(first, 'b.txt');
    const held = new Promise((resolve) => first.route('**/attachments', resolve, {times: 1}));
    await button(first, 'Submit report').click();
    const upload = await held;

    const second = await openTab(first, '');
    await expect(text(second, 'Submitted')).toBeVisible();
    await expect(text(first, 'Submitted')).toBeVisible();
    await Promise.all([first.waitForEvent('requestfinished', (sent) => sent === upload.request()), upload.continue()]);

    await tab(first, 'More').click();
    expect(await queueKeys(first)).toEqual([]);
    expect(await reports()).toEqual([['Begun', 'a.txt', 'b.txt']]);
});

test('should sign every tab out, also offline, and show the next person only their own', async ({
    academy: {colleague},
    begun: {task, first},
}) => {
    const second = await openTab(first, 'more');
    await expect(button(second, 'Sign out')).toBeVisible();
    await first.context().setOffline(true);
    await button(second, 'Sign out').click();
    await expect(button(first, 'Sign in')).toBeVisible();

    await first.context().setOffline(false);
    await fillIn(second, {'E-mail': colleague.user.email, Password: PASSWORD});
    await button(second, 'Sign in').click();
    await expect(text(first, /^Nothing to do today/)).toBeVisible();
    await expect(first.getByText(task.title)).toHaveCount(0);
    expect(await queueKeys(first)).toHaveLength(1);
});
