import {assignTask} from '../testing/academy.js';
import {checkbox, expect, group, heading, radio, swipe, tab, test as base, text} from './support/fixtures.js';

/** `home` is an instructor's, long enough to scroll; `card` shows its first task, and `stored()` reads that from the server. */
const test = base.extend({
    async home({academy: {director, instructor}, open}, use) {
        const task = await assignTask(director, instructor, {title: 'First', dueAt: '2027-03-01T11:00:00.000Z'});
        for (let count = 0; count < 8; count += 1) await assignTask(director, instructor);
        const page = await open(instructor);
        const card = group(page, 'First');
        await expect(card).toBeVisible();
        const stored = async () => {
            const {status, version, subItems} = await director.get(`/tasks/${task.id}`);
            return {status, writes: version - 1, checks: subItems.map(({checked}) => checked)};
        };
        await use({page, card, stored});
    },
});

test('should count each tap on a box or on its words once', async ({home: {card, stored}}) => {
    await checkbox(card, 'Collect').tap();
    await text(card, 'Record').tap();
    await expect.poll(stored).toEqual({status: 'todo', writes: 2, checks: [true, false, true]});

    await text(card, 'Collect').tap();
    await checkbox(card, 'Complete First').tap();
    await expect.poll(stored).toEqual({status: 'done', writes: 4, checks: [false, false, true]});
    await expect(checkbox(card, 'Complete First')).toBeChecked();

    await checkbox(card, 'Mark').tap();
    await expect.poll(stored).toEqual({status: 'done', writes: 5, checks: [false, true, true]});
    await expect(checkbox(card, 'Complete First')).toBeChecked();
});

test('should show what was saved after two taps within one frame', async ({home: {card, stored}}) => {
    const tapTwice = (name) => checkbox(card, name).evaluate((box) => [box.click(), box.click()]);
    await tapTwice('Collect');
    await tapTwice('Complete First');
    await expect.poll(stored).toEqual({status: 'todo', writes: 4, checks: [false, false, false]});
    await expect(checkbox(card, 'Collect')).not.toBeChecked();
    await expect(checkbox(card, 'Complete First')).not.toBeChecked();
});

test('should not wrap a label anew while its check is pending', async ({home: {page, card}}) => {
    const before = await text(card, 'Collect').boundingBox();
    await page.route('**/sub-items/*', () => {});
    await checkbox(card, 'Collect').tap();
    await expect(card.getByLabel('Pending')).toBeVisible();
    expect(await text(card, 'Collect').boundingBox()).toEqual(before);
});

test('should scroll, and check nothing, when a swipe starts on a box', async ({home: {page, card, stored}}) => {
    const {x, y} = await checkbox(card, 'Record').boundingBox();
    await swipe(page, [x + 10, y + 10], -60);
    expect((await checkbox(card, 'Record').boundingBox()).y).toBeLessThan(y);

    await checkbox(card, 'Mark').tap();
    await expect.poll(stored).toEqual({status: 'todo', writes: 1, checks: [false, true, false]});
});

const [CHECKS, IGNORED, LEFT] = ['checks', 'is ignored', 'is left to the browser'];
const GLIDE = [
    ['scroll', 0],
    ['scroll', 16],
];

/** The outcome, and steps of `[event type, milliseconds, fingers down]`. A browser makes no click of its own for these. */
const TOUCHES = {
    'a tap': [CHECKS, ['touchstart', 0], ['touchend', 80]],
    'a tap after the page came to rest': [CHECKS, ...GLIDE, ['touchstart', 300], ['touchend', 380]],
    'a tap after the page jumped': [CHECKS, ['scroll', 0], ['touchstart', 20], ['touchend', 100]],
    'a touch that stops a glide': [IGNORED, ...GLIDE, ['touchstart', 60], ['touchend', 140]],
    'a held touch that stops a glide': [IGNORED, ...GLIDE, ['touchstart', 60], ['touchend', 600]],
    'a moving finger': [LEFT, ['touchstart', 0], ['touchmove', 40], ['touchend', 80]],
    'a held finger': [LEFT, ['touchstart', 0], ['touchend', 600]],
    'two fingers': [LEFT, ['touchstart', 0], ['touchstart', 10, 2], ['touchend', 80, 1], ['touchend', 90]],
};

test('should check as the finger lifts, but only for a tap on a page at rest', async ({home: {card}}) => {
    for (const [index, [name, [outcome, ...steps]]] of Object.entries(TOUCHES).entries()) {
        const {hasChanged, isLeft} = await checkbox(card, 'Collect').evaluate(
            (box, {steps, startsAt}) => {
                const before = box.checked;
                const finger = (identifier) => new Touch({identifier, target: box});
                let isLeft = true;
                for (const [type, time, fingers = type === 'touchend' ? 0 : 1] of steps) {
                    const touches = [0, 1].slice(0, fingers).map(finger);
                    const options = {bubbles: true, cancelable: true, touches, changedTouches: [finger(0)]};
                    const event = type === 'scroll' ? new Event(type) : new TouchEvent(type, options);
                    isLeft = box.dispatchEvent(Object.defineProperty(event, 'timeStamp', {value: startsAt + time}));
                }
                return {hasChanged: box.checked !== before, isLeft};
            },
            {steps, startsAt: (index + 1) * 1e7},
        );
        expect({hasChanged, isLeft}, name).toEqual({hasChanged: outcome === CHECKS, isLeft: outcome === LEFT});
    }
});

test('should work checkboxes, toggles and tabs with the space bar', async ({home: {page, card, stored}}) => {
    await checkbox(card, 'Mark').press('Space');
    await expect.poll(stored).toEqual({status: 'todo', writes: 1, checks: [false, true, false]});

    await radio(page, 'Week').press('Space');
    await expect(radio(page, 'Week')).toBeChecked();

    await tab(page, 'More').press('Space');
    await expect(heading(page, 'More')).toBeVisible();
});
