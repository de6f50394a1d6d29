import {assignTask, seoul, START} from '../testing/academy.js';
import {drawWorksheet} from '../testing/pictures.js';
import {
    button,
    cachedText,
    checkbox,
    expect,
    field,
    group,
    NETWORK_ERRORS,
    openTab,
    pickFiles,
    queueKeys,
    region,
    tab,
    test,
    text,
} from './support/fixtures.js';

const OFFLINE = /^Offline/;

const keptForOffline = async (page, content) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect.poll(() => cachedText(page)).toContain(content);
};

const restart = async (page) => {
    await page.close();
    return openTab(page);
};

test('check 11: should mark an offline check as pending, and sync it after reconnecting', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor);
    const page = await open(instructor, {expectedErrors: NETWORK_ERRORS});
    await expect(checkbox(page, 'Collect')).toBeVisible();

    await page.context().setOffline(true);
    await checkbox(page, 'Collect').click();
    await expect(checkbox(page, 'Collect')).toBeChecked();
    await expect(page.getByLabel('Pending')).toBeVisible();
    await expect(text(page, OFFLINE)).toBeVisible();
    expect((await director.get(`/tasks/${task.id}`)).subItems[0].checked).toBe(false);

    await page.context().setOffline(false);
    await expect(page.getByLabel('Pending')).toBeHidden();
    await expect(text(page, OFFLINE)).toBeHidden();
    expect((await director.get(`/tasks/${task.id}`)).subItems[0].checked).toBe(true);
});

test('should keep a report with two photos through a kill and a cold start offline', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor, {subItems: []});
    let page = await open(instructor, {serviceWorkers: 'allow', expectedErrors: NETWORK_ERRORS});
    await keptForOffline(page, task.id);

    await page.context().setOffline(true);
    await button(page, 'Report completion').click();
    await field(page, 'Memo').fill('From the basement');
    await page.evaluate(() => void (navigator.storage.persist = async () => (window.hasAskedToPersist = true)));
    const large = {width: 3000, height: 2000};
    await pickFiles(
        page,
        'Photos',
        await Promise.all(
            [0, 1].map(async (n) => ({
                name: `${n}.jpg`,
                mimeType: 'image/jpeg',
                buffer: await drawWorksheet(n, large),
            })),
        ),
    );
    await expect(text(page, '2/10')).toBeVisible();
    expect(await page.evaluate(() => window.hasAskedToPersist)).toBe(true);
    await button(page, 'Submit report').click();
    await expect(text(page, 'Waiting to send')).toBeVisible();

    page = await restart(page);
    await expect(text(page, OFFLINE)).toBeVisible();
    await expect(text(group(page, task.title), 'Waiting to send')).toBeVisible();
    await expect(text(page, 'Submitted')).toBeHidden();
    await button(page, task.title).click();
    await expect(group(page, /^Unsent report/).locator('img')).toHaveCount(2);

    await page.context().setOffline(false);
    await expect(text(page, 'Submitted')).toBeVisible();
    const {reports} = await director.get(`/tasks/${task.id}`);
    expect(reports.map(({memo, attachments}) => [memo, attachments.map(({name}) => name)])).toEqual([
        ['From the basement', ['0.jpg', '1.jpg']],
    ]);
});

test('should open the director’s tasks and roster offline, and say that a decision needs a connection', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor);
    await instructor.patch(`/tasks/${task.id}`, {status: 'done'});
    await instructor.post('/reports', {taskId: task.id, memo: 'Please look'});
    let page = await open(director, {serviceWorkers: 'allow', expectedErrors: NETWORK_ERRORS});
    await keptForOffline(page, 'Please look');
    await keptForOffline(page, 'Teacher Park');
    await keptForOffline(page, 'pages');

    await page.context().setOffline(true);
    page = await restart(page);
    await text(region(page, 'To review'), 'Please look').click();
    await expect(text(page, 'A decision needs a connection.')).toBeVisible();
    await expect(button(page, 'Accept')).toBeDisabled();
    await button(page, 'Back').click();
    await tab(page, 'Roster').click();
    await expect(text(page, 'Teacher Park').last()).toBeVisible();
    await tab(page, 'Tasks').click();
    await expect(text(page, 'Submitted')).toBeVisible();
});

test('should send one report when its reply is lost, and go on with the queue', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor, {subItems: []});
    const page = await open(instructor, {expectedErrors: NETWORK_ERRORS});
    await page.route('**/reports', (route) => route.fetch().then(() => route.abort()), {times: 1});

    // Three taps from Home.
    for (const name of ['Report completion', 'All done.', 'Submit report']) await button(page, name).click();
    await expect(text(page, 'Submitted')).toBeVisible();
    await expect.poll(() => queueKeys(page)).toEqual([]);
    expect((await director.get(`/tasks/${task.id}`)).reports).toHaveLength(1);
});

test('should catch up on what happened while its socket was down', async ({
    backend,
    academy: {director, instructor},
    open,
}) => {
    const page = await open(instructor);
    await expect.poll(async () => (await instructor.get('/me')).user.pushTokens).toHaveLength(1);
    backend.sockets.dropAll();
    await assignTask(director, instructor, {title: 'While away'});

    await expect(group(page, 'While away')).toBeVisible();
    await expect(button(page, 'Alerts, 1')).toBeVisible();
});

test('should keep a quiet socket, and replace one that died without closing', async ({
    academy: {director, instructor},
    open,
}) => {
    const page = await open(instructor, {fakeTime: seoul(START)});
    const lines = [];
    await page.routeWebSocket('**/ws', (socket) => {
        const line = {isCut: false, heard: []};
        lines.push(line);
        socket.connectToServer().onMessage((message) => {
            if (!line.isCut) socket.send(message);
            line.heard.push(JSON.parse(message).type);
        });
    });
    await page.reload();
    await expect.poll(() => lines[0]?.heard).toContain('ready');
    await page.waitForLoadState('networkidle');
    await page.clock.fastForward(20_000);
    await expect.poll(() => lines[0].heard).toContain('pong');
    await page.clock.fastForward(15_000);
    await assignTask(director, instructor, {title: 'While quiet'});
    await expect(group(page, 'While quiet')).toBeVisible();
    expect(lines).toHaveLength(1);

    lines[0].isCut = true;
    await assignTask(director, instructor, {title: 'While cut off'});
    await page.clock.runFor(35_000);
    await expect(group(page, 'While cut off')).toBeVisible();
    expect(lines).toHaveLength(2);
});
