import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {assignTask, reportTask} from '../testing/academy.js';
import {button, expect, field, fillIn, heading, NETWORK_ERRORS, tab, test, text} from './support/fixtures.js';

test('should show one banner at a time, over no control, and move none', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor);
    const page = await open(instructor, {path: `tasks/${task.id}`, viewport: {width: 320, height: 568}});
    const controls = [button(page, 'Back'), button(page, 'Report completion')];
    const places = () => Promise.all(controls.map((control) => control.boundingBox()));
    await expect(controls[1]).toBeVisible();
    const before = await places();

    // An alert that comes before the page has its socket raises no banner.
    await expect(async () => {
        await assignTask(director, instructor, {title: 'First'});
        await expect(page.getByRole('alert')).toContainText('First', {timeout: 2000});
    }).toPass();
    await assignTask(director, instructor, {title: 'Second'});
    await expect(page.getByRole('alert')).toHaveText([/Second/]);

    expect(await places()).toEqual(before);
    const {y, height} = await page.getByRole('alert').boundingBox();
    expect(y).toBeGreaterThan(before[0].y + before[0].height);
    expect(y + height).toBeLessThan(before[1].y);
});

test('should scroll to a field’s error', async ({backend, open}) => {
    const page = await open(backend.anonymous, {viewport: {width: 320, height: 420}});
    await button(page, 'Create academy').click();
    await fillIn(page, {'Academy name': 'Hanbit', 'Your name': 'Kim', 'E-mail': 'kim@example.com', Password: 'short'});
    await field(page, 'Academy name').scrollIntoViewIfNeeded();
    await button(page, 'Create academy').last().click();
    await expect(text(page, 'Use at least 8 characters.')).toBeInViewport({ratio: 1});

    await fillIn(page, {'Academy name': '', Password: 'tiny'});
    await button(page, 'Create academy').last().click();
    await expect(field(page, 'Academy name')).toBeInViewport({ratio: 1});
});

test('should start an editor on the server’s today, in the app’s language, whatever the browser’s clock and language', async ({
    academy: {director},
    open,
}) => {
    const page = await open(director, {
        path: 'task-editor',
        locale: 'en-US',
        preferences: {language: 'ko'},
        fakeTime: Date.parse('2031-07-04T00:00Z'),
    });
    await expect(text(page, '3월 1일 (월)')).toBeVisible();
    await page.locator('input[type="time"]').fill('22:00');
    await expect(text(page, '22:00')).toBeVisible();
    await expect(page.locator('input[type="time"]')).toHaveCSS('opacity', '0');

    await page.locator('input[type="date"]').press('ArrowUp');
    await expect(page.locator('input[type="date"]')).toHaveCSS('opacity', '1');
    await expect(page.locator('input[type="date"]')).not.toHaveValue('2027-03-01');
});

test('should lead from KakaoTalk’s browser, which saves no files, to the real one', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor);
    await reportTask(instructor, task, {attachmentIds: [(await instructor.upload('list.hwp', 'names')).id]});
    const page = await open(director, {
        path: `tasks/${task.id}`,
        userAgent: 'Mozilla/5.0 (Linux; Android 14; wv) KAKAOTALK/25.1.0 (INAPP)',
    });
    await button(page, 'list.hwp').click();
    await expect(page.getByRole('alert')).toContainText('To save this file, tap Open in browser');

    await page.evaluate(() => void (window.open = (address) => (window.opened = address)));
    await button(page, 'Open in browser').click();
    expect(await page.evaluate(() => window.opened)).toBe(
        `kakaotalk://web/openExternal?url=${encodeURIComponent(page.url())}`,
    );
});

test('should have what a home screen needs, and a first load under 700 KB', async ({backend, open}) => {
    const page = await open(backend.anonymous);
    await expect(heading(page).first()).toBeVisible();
    const fetchBytes = async (address) => (await page.request.get(address)).body();

    const {errors, data} = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
    const manifest = JSON.parse(data);
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({start_url: '/app/', display: 'standalone'});
    for (const {src, sizes} of manifest.icons) {
        const {width, height} = await sharp(await fetchBytes(src)).metadata();
        expect(`${width}x${height}`).toBe(sizes);
    }

    const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({name}) => name));
    const scripts = await Promise.all(loaded.filter((name) => name.endsWith('.js')).map(fetchBytes));
    expect(scripts.length).toBeGreaterThan(0);
    expect(scripts.reduce((sum, script) => sum + gzipSync(script, {level: 9}).length, 0)).toBeLessThan(700_000);
});

test('should offer Retry for a screen whose code could not be loaded', async ({academy: {director}, open}) => {
    const page = await open(director, {expectedErrors: NETWORK_ERRORS});
    await page.route('**/onDemandScreens-*', (route) => route.abort(), {times: 1});
    await tab(page, 'Parents').click();
    await button(page, 'Retry').click();
    await expect(heading(page, 'Parents')).toBeVisible();
});
