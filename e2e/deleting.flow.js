import {assignTask} from '../testing/academy.js';
import {draftContract} from '../testing/contracts.js';
import {addParent} from '../testing/parents.js';
import {button, expect, GONE, test, text} from './support/fixtures.js';

const SUBJECTS = [
    {area: 'tasks', create: assignTask, action: 'Delete'},
    {area: 'contracts', create: draftContract, action: 'Delete draft'},
    {area: 'parents', create: (director) => addParent(director), sheet: 'Edit parent', action: 'Delete parent'},
];

const deleteWith = async (page, action) => {
    await button(page, action).click();
    await button(page.getByRole('dialog'), 'Delete').click();
};

for (const {area, create, sheet, action} of SUBJECTS)
    test(`should show no error when a deletion’s live event outruns its reply, in ${area}`, async ({
        academy: {director, instructor},
        open,
    }) => {
        const path = `${area}/${(await create(director, instructor)).id}`;
        const page = await open(director, {path, ...GONE});
        await page.waitForLoadState('networkidle');
        if (sheet) await button(page, sheet).click();

        const held = [];
        await page.route(`**/${path}`, (route) =>
            route.request().method() === 'DELETE' ? held.push(route) : route.continue(),
        );
        await deleteWith(page, action);
        await expect.poll(() => held.length).toBe(1);
        const response = await held[0].fetch();
        expect(await director.all(`/${area}`)).toEqual([]);
        await page.waitForTimeout(700);
        expect(await text(page, 'This no longer exists.').count()).toBe(0);
        await expect(button(page, action)).toBeVisible();

        await held[0].fulfill({response});
        await expect(page).not.toHaveURL(new RegExp(path));
    });

test('should keep a task live after its deletion is refused', async ({academy: {director, instructor}, open}) => {
    const task = await assignTask(director, instructor);
    const page = await open(director, {path: `tasks/${task.id}`, expectedErrors: /status of 403/});
    await page.route(`**/tasks/${task.id}`, (route) =>
        route.request().method() === 'DELETE' ? route.fulfill({status: 403}) : route.continue(),
    );
    await Promise.all([page.waitForResponse((reply) => reply.status() === 403), deleteWith(page, 'Delete')]);

    await director.patch(`/tasks/${task.id}`, {title: 'Renamed'});
    await expect(text(page, 'Renamed')).toBeVisible();
});
