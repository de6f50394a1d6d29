import sharp from 'sharp';
import {assignTask, reportTask} from '../testing/academy.js';
import {drawWorksheet} from '../testing/pictures.js';
import {button, expect, pickFiles, test, text} from './support/fixtures.js';

const png = async (name, width, height, shapes) => ({
    name,
    mimeType: 'image/png',
    buffer: await sharp(
        Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`),
    )
        .png()
        .toBuffer(),
});

/** Reports the file through one picker. Gives it as the director's viewer shows it, and as it is stored. */
const sendAndView = async ({director, instructor}, open, picker, file) => {
    const {id} = await assignTask(director, instructor, {subItems: []});
    const mine = await open(instructor);
    await button(mine, 'Report completion').click();
    await pickFiles(mine, picker, [file]);
    await expect(text(mine, '1/10')).toBeVisible();
    await button(mine, 'Submit report').click();
    await expect.poll(async () => (await director.get(`/tasks/${id}`)).status).toBe('submitted');

    const desk = await open(director, {path: `tasks/${id}`});
    const [attachment] = (await director.get(`/tasks/${id}`)).reports[0].attachments;
    await button(desk, attachment.name).click();
    const shown = desk.getByRole('dialog').getByLabel(attachment.name);
    await expect(shown.locator('img')).toHaveJSProperty('complete', true);
    return {shown, stored: await sharp(await director.get(attachment.blobUrl)).metadata()};
};

for (const picker of ['Photos', 'Files']) {
    for (const [name, mimeType] of Object.entries({'ink.png': 'image/png', 'ink.jpg': 'image/jpeg'}))
        test(`should show black ink of a transparent PNG named ${name} on white, through ${picker}`, async ({
            academy,
            open,
        }) => {
            const file = {...(await png(name, 400, 400, '<rect x="100" y="100" width="200" height="200"/>')), mimeType};
            const {shown} = await sendAndView(academy, open, picker, file);
            const greys = await sharp(await shown.screenshot())
                .resize(8, 8, {kernel: 'nearest'})
                .greyscale()
                .raw()
                .toBuffer();
            expect({corner: greys[0], middle: greys[4 * 8 + 4]}).toEqual({corner: 255, middle: 0});
        });

    test(`should show a scroll capture at the screen’s width, through ${picker}`, async ({academy, open}) => {
        const file = await png('chat.png', 1080, 14_000, '<rect width="1080" height="14000" fill="#ABC"/>');
        const {shown, stored} = await sendAndView(academy, open, picker, file);
        expect(stored.width).toBe(568);
        expect((await shown.boundingBox()).width).toBeCloseTo(390, 0);
    });

    test(`should take a photo that lacks its last bytes, through ${picker}`, async ({academy, open}) => {
        const buffer = (await drawWorksheet(0, {width: 3024, height: 4032})).subarray(0, -200);
        const {stored} = await sendAndView(academy, open, picker, {name: 'cut.jpg', mimeType: 'image/jpeg', buffer});
        expect(stored).toMatchObject({width: 1536, height: 2048});
    });
}

test('should let go of a photo once no screen draws it, and fetch it once while one does', async ({
    academy: {director, instructor},
    open,
}) => {
    const task = await assignTask(director, instructor);
    const photo = await instructor.upload('one.jpg', await drawWorksheet());
    await reportTask(instructor, task, {attachmentIds: [photo.id]});
    const page = await open(director, {path: `tasks/${task.id}`, fakeTime: Date.now()});
    await page.evaluate(() => {
        const revoke = URL.revokeObjectURL;
        window.released = [];
        URL.revokeObjectURL = (url) => revoke(url) ?? window.released.push(url);
    });
    let downloads = 0;
    page.on('request', (request) => request.url().endsWith(photo.blobUrl) && (downloads += 1));

    await button(page, 'one.jpg').click();
    const address = await page.getByRole('dialog').locator('img').getAttribute('src');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await page.clock.fastForward(30_000);
    expect(await page.evaluate(() => window.released)).toEqual([]);

    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.clock.fastForward(30_000);
    expect(await page.evaluate(() => window.released)).toEqual([address]);
    expect(downloads).toBe(1);
});

test('should keep a picked file where, as in Safari’s private tabs, a Blob cannot be stored', async ({
    academy: {director, instructor},
    open,
}) => {
    await assignTask(director, instructor);
    const page = await open(instructor);
    await page.evaluate(() => {
        const {put} = IDBObjectStore.prototype;
        IDBObjectStore.prototype.put = function (value, key) {
            if (value instanceof Blob) throw new DOMException('Error preparing Blob/File data', 'UnknownError');
            return put.call(this, value, key);
        };
    });
    await button(page, 'Report completion').click();
    await pickFiles(page, 'Files', [{name: 'list.txt', mimeType: 'text/plain', buffer: Buffer.from('names')}]);
    await expect(button(page, 'list.txt')).toBeVisible();
});
