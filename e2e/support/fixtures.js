import {AxeBuilder} from '@axe-core/playwright';
import {test as base, expect} from '@playwright/test';
import {createAcademy} from '../../testing/academy.js';
import {startBackend} from '../../testing/backend.js';
import {openPhone} from '../../testing/browser.js';
import {connectChannels, startLocalChannels} from '../../testing/channels/index.js';

export {expect};

export const NETWORK_ERRORS = /ERR_INTERNET_DISCONNECTED|ERR_FAILED|WebSocket connection/;

/** For a page that deletes a record: a fetch of it that is under way may reach the server afterwards. */
export const GONE = {expectedErrors: /status of 404/};

/**
 * - `backend`: the real one, with a clock that the flow sets; `backendOptions` go to it.
 * - `academy`: API clients for its `director`, `instructor` and `colleague`.
 * - `local`: mail servers and an SMS phone on loopback, connected to that academy.
 * - `open(account, options)`: a phone. A console error on it fails the flow, unless it matches
 *   `options.expectedErrors`; Chromium logs one for each refused or failed request.
 */
export const test = base.extend({
    backendOptions: [{}, {option: true}],
    async backend({backendOptions}, use) {
        const backend = await startBackend(backendOptions);
        await use(backend);
        await backend.close();
    },
    academy: async ({backend}, use) => use(await createAcademy(backend.url)),
    async local({backend, academy}, use) {
        const local = await startLocalChannels(academy.director.academy.id, {clock: backend.services.clock});
        connectChannels(backend, local.env);
        await use(local);
        await local.close();
    },
    async open({browser, backend}, use) {
        const opened = [];
        await use(async (account = backend.anonymous, {expectedErrors, ...options} = {}) => {
            const page = await openPhone(browser, account, options);
            opened.push({page, expectedErrors});
            return page;
        });
        const errors = opened.flatMap(({page, expectedErrors}) =>
            page.errors.filter((error) => !expectedErrors?.test(error)),
        );
        await Promise.all(opened.map(({page}) => page.context().close()));
        expect(errors).toEqual([]);
    },
});

// Screens below the top one stay in the page, so each query keeps to what shows.
const byRole = (role) => (scope, name) =>
    scope.getByRole(role, {name, exact: typeof name === 'string'}).filter({visible: true});

export const [button, checkbox, radio, region, group, tab, heading, dialog] = [
    'button',
    'checkbox',
    'radio',
    'region',
    'group',
    'tab',
    'heading',
    'dialog',
].map(byRole);
export const field = (scope, label) =>
    scope.getByLabel(label, {exact: true}).and(scope.locator('input, textarea')).filter({visible: true});
export const text = (scope, content) =>
    scope.getByText(content, {exact: typeof content === 'string'}).filter({visible: true});

export const fillIn = async (scope, values) => {
    for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
};

/** Another tab of the same browser. */
export const openTab = async (page, address = page.url()) => {
    const other = await page.context().newPage();
    await other.goto(address);
    return other;
};

/** The names of the queue's stored records. */
export const queueKeys = (page) =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('outbox')));

/** All that is kept of the server's replies. */
export const cachedText = (page) =>
    page.evaluate(() =>
        Object.entries(localStorage)
            .filter(([key]) => key.startsWith('cache'))
            .join(),
    );

/** Presses a picker's button and chooses files, each `{name, mimeType, buffer}`. */
export const pickFiles = async (page, label, files) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await chooser).setFiles(files);
};

/** Puts a finger down at `[x, y]`, holds it, and moves it down by `distance`. */
export const swipe = async (page, [x, y], distance, {holdMs = 0} = {}) => {
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', {type, touchPoints});
    await touch('touchStart', {x, y});
    await page.waitForTimeout(holdMs);
    for (let step = 1; step <= 12; step += 1) await touch('touchMove', {x, y: y + (distance * step) / 12});
    await page.waitForTimeout(300);
    await touch('touchEnd');
};

/** No serious fault by axe, and nothing that reaches past the screen's sides. */
export const expectAccessible = async (page) => {
    const {violations} = await new AxeBuilder({page}).analyze();
    const serious = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`)).toEqual(
        [],
    );

    const cutOff = await page.evaluate(() =>
        [...document.querySelectorAll('[dir="auto"], input, textarea, button')]
            .filter(
                (element) => element.checkVisibility() && element.getBoundingClientRect().right > window.innerWidth + 1,
            )
            .map((element) => element.outerHTML.slice(0, 200)),
    );
    expect(cutOff).toEqual([]);
};

/** Two touches at the middle of a control, the second on whatever is there by then. */
export const doubleTap = async (control, gapMs) => {
    await control.tap({trial: true});
    const {x, y, width, height} = await control.boundingBox();
    const page = control.page();
    // The page's clock stands still, so that the gap is the same on a busy machine.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    for (let step = 0; step < 5; step += 1) await Promise.all([page.clock.runFor(gapMs / 5), page.waitForTimeout(100)]);
    await page.touchscreen.tap(x + width / 2 + 3, y + height / 2 + 3);
    await page.clock.resume();
    await page.waitForTimeout(500);
};
