// Takes the README's screenshots from the demo, at a fixed hour so that they differ only when the app does.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {chromium} from '@playwright/test';
import sharp from 'sharp';
import {seoul} from '../testing/academy.js';
import {launchOptions, openPhone} from '../testing/browser.js';
import {startDemo} from './demo/index.js';
import {ROOT} from './lib/run.js';

const FOLDER = path.join(ROOT, 'docs/screenshots');

const demo = await startDemo({port: '0', clock: () => seoul('2027-03-17 16:00')});
const browser = await chromium.launch(launchOptions);
try {
    const {director, instructors} = demo;
    const {task} = (await director.get('/home')).toReview.find(({attachmentCount}) => attachmentCount > 1);
    const rule = (await director.all('/rules')).find(({inTurns}) => inTurns);
    const shots = {
        'instructor-home': [instructors[0], {language: 'ko'}],
        'director-home': [director, {language: 'ko'}],
        review: [director, {path: `tasks/${task.id}`}],
        'recurring-task': [director, {path: `rules/${rule.id}`, preferences: {isDark: true}}],
    };

    await mkdir(FOLDER, {recursive: true});
    for (const [name, [account, options]] of Object.entries(shots)) {
        const page = await openPhone(browser, account, {deviceScaleFactor: 1.5, ...options});
        await page.waitForLoadState('networkidle');
        await page.waitForTimeout(600);
        await sharp(await page.screenshot())
            .png({palette: true})
            .toFile(path.join(FOLDER, `${name}.png`));
    }
} finally {
    await browser.close();
    await demo.close();
}
