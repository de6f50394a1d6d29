import {readFile} from 'node:fs/promises';
import {button, dialog, expect, expectAccessible, field, fillIn, group, tab, test, text} from './support/fixtures.js';

const TYPED = '강사 구함 ,시급 15000원';
const TIDY = '강사 구함, 시급 15,000원';

const polishSwitch = (page) => page.getByRole('switch', {name: 'Text polishing'});

test('check 9: should make no request at all when polishing is declined', async ({academy: {director}, open}) => {
    const posting = await director.post('/postings', {title: 'Maths teacher', body: TYPED});
    const page = await open(director, {path: `posting-editor?postingId=${posting.id}`});
    const traffic = [];
    page.on('request', (request) => traffic.push(`${request.method()} ${request.url()}`));
    page.on('websocket', (socket) => socket.on('framesent', ({payload}) => traffic.push(payload)));
    await page.reload();
    await expect(field(page, 'Body')).toHaveValue(TYPED);
    // Registering the device ends the start-up, and both listeners have heard it.
    await expect.poll(() => traffic.join()).toMatch(/"type":"auth".*push-tokens/);
    await page.waitForLoadState('networkidle');
    await expectAccessible(page);
    traffic.length = 0;

    await button(page, 'Polish text').click();
    await expect(dialog(page, 'Send the text for polishing?')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Decline').click();
    await expect(text(page, /^Polish text is hidden/)).toBeVisible();
    await expect(button(page, 'Polish text')).toHaveCount(0);
    await expect(field(page, 'Body')).toHaveValue(TYPED);

    // Whatever the refusal had started would be listed before this.
    await page.evaluate(() => fetch('/health'));
    expect(traffic).toEqual([`GET ${director.url}/health`]);
    expect(await director.get(`/postings/${posting.id}`)).toEqual(posting);

    await test.step('the refusal outlasts a reload, until it is switched on in More', async () => {
        await page.reload();
        await expect(button(page, 'Copy')).toBeVisible();
        await expect(button(page, 'Polish text')).toHaveCount(0);
        await button(page, 'Back').click();
        await tab(page, 'More').click();
        await expect(polishSwitch(page)).not.toBeChecked();
        await polishSwitch(page).click();
        await button(page, 'Job postings').click();
        await button(page, /Maths teacher/).click();
        await button(page, 'Polish text').click();
        await expect(button(page, 'Agree')).toBeVisible();
    });
});

test('should write, polish, copy, export and delete a posting', async ({academy: {director}, open}) => {
    const page = await open(director, {
        path: 'more',
        viewport: {width: 320, height: 640},
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    await button(page, 'Job postings').click();
    await button(page, 'Write a posting').click();
    await fillIn(page, {Title: 'Maths teacher', Subject: '수학', Hours: '주3회', Body: TYPED});
    await button(page, 'Polish text').click();
    await button(page, 'Agree').click();

    const [original, suggestion] = [group(page, 'Original'), group(page, 'Suggestion')];
    await expect(original).toContainText(TYPED);
    await expect(suggestion).toContainText(TIDY);
    const left = await original.boundingBox();
    expect((await suggestion.boundingBox()).x).toBeGreaterThan(left.x + left.width);
    await expectAccessible(page);
    await button(page, 'Accept').click();

    const exported = `Maths teacher\n\nSubject: 수학\nHours: 주3회\n\n${TIDY}`;
    await button(page, 'Copy').click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(exported);
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
    expect(download.suggestedFilename()).toBe('Maths teacher.txt');
    expect(await readFile(await download.path(), 'utf8')).toBe(exported);

    await button(page, 'Save').click();
    await expect(button(page, /Maths teacher/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /Maths teacher/).click();
    await expect(field(page, 'Body')).toHaveValue(TIDY);
    await field(page, 'Pay').fill('협의');
    await button(page, 'Delete').click();
    await button(dialog(page, 'Delete this posting?'), 'Delete').click();
    await expect(text(page, 'No job postings yet.')).toBeVisible();

    await button(page, 'Back').click();
    await polishSwitch(page).click();
    await expect(polishSwitch(page)).not.toBeChecked();
    expect((await director.get('/me')).user.polishConsentAt).toBeNull();
});

test('should offer an instructor neither postings nor polishing', async ({academy, open}) => {
    const page = await open(academy.instructor, {path: 'more'});
    await expect(button(page, 'Profile')).toBeVisible();
    await expect(button(page, 'Job postings')).toHaveCount(0);
    await expect(polishSwitch(page)).toHaveCount(0);
});
