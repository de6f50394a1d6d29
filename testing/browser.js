import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
        .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
        .find(existsSync);
if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');

export const launchOptions = {
    executablePath,
    args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
};

/**
 * A phone-sized page of the app, in a browser context of its own, signed in as the API client
 * `account` when that has a token. `fakeTime` starts a clock that `page.clock` moves. Other
 * options go to the context.
 */
export const openPhone = async (
    browser,
    account,
    {path: screen = '', language = 'en', preferences, fakeTime, ...options} = {},
) => {
    const {url, token, user, academy, membership} = account;
    const stored = Object.entries({session: token && {token, user, academy, membership}, preferences}).filter(
        ([, value]) => value,
    );
    const context = await browser.newContext({
        baseURL: `${url}/app/`,
        viewport: {width: 390, height: 844},
        hasTouch: true,
        isMobile: true,
        locale: language === 'ko' ? 'ko-KR' : 'en-GB',
        serviceWorkers: 'block',
        storageState: {
            cookies: [],
            origins: [
                {origin: url, localStorage: stored.map(([name, value]) => ({name, value: JSON.stringify(value)}))},
            ],
        },
        ...options,
    });
    // Before the app loads: a page that runs while the clock is being installed reads 1970.
    if (fakeTime) await context.clock.install({time: fakeTime});
    const page = await context.newPage();
    const errors = [];
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', (event) => errors.push(event.error().stack));
    await page.goto(screen);
    return Object.assign(page, {errors});
};
