// Saves what this version stores, from the demo and a browser, for later versions' tests to open.
import {createHash} from 'node:crypto';
import {cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {chromium} from '@playwright/test';
import {button, checkbox, expect, field, group, pickFiles, text} from '../e2e/support/fixtures.js';
import {assignTask, seoul, seoulIso} from '../testing/academy.js';
import {launchOptions, openPhone} from '../testing/browser.js';
import {STORED_FOLDER} from '../testing/storedSamples.js';
import {startDemo} from './demo/index.js';
import {runNode} from './lib/run.js';

const TIME = '2027-03-17 16:00';
const FILE = {name: '중2 출석부.txt', content: 'sample attendance'};
const LISTS = [
    'tasks',
    'rules',
    'rule-groups',
    'absences',
    'closures',
    'members',
    'notifications',
    'events',
    'contracts',
    'work-records',
    'shifts',
    'payroll-runs',
    'postings',
    'parents',
];
const WITH_DETAIL = ['tasks', 'rules', 'payroll-runs', 'postings'];

const folder = path.join(STORED_FOLDER, JSON.parse(readFileSync('package.json')).version);
if (existsSync(folder)) throw new Error(`${folder} exists. Raise the version in package.json first.`);

/** Leaves a check, a Complete, a report with a file, and a draft on a phone that cannot send. */
const fillPhone = async (browser, {director, instructors: [, instructor]}) => {
    const tasks = {};
    for (const title of ['checked', 'reported', 'drafted'])
        tasks[title] = (await assignTask(director, instructor, {title, dueAt: seoulIso('2027-03-17 22:00')})).id;
    const page = await openPhone(browser, instructor);
    await page.route(/\/tasks\/|\/attachments$/, (route) =>
        route.request().method() === 'GET' ? route.continue() : route.abort(),
    );

    await checkbox(group(page, 'checked'), 'Mark').click();
    await button(group(page, 'reported'), 'Report completion').click();
    await field(page, 'Memo').fill('Queued memo');
    await pickFiles(page, 'Files', [{name: FILE.name, mimeType: 'text/plain', buffer: Buffer.from(FILE.content)}]);
    await expect(text(page, '1/10')).toBeVisible();
    await button(page, 'Submit report').click();
    await button(page, 'Report anyway').click();
    await button(group(page, 'drafted'), 'Report completion').click();
    await field(page, 'Memo').fill('Draft memo');

    const storage = await page.evaluate(() => ({...localStorage}));
    await page.close();
    const [{id}] = Object.values(storage).flatMap((value) => JSON.parse(value).files ?? []);
    return {storage, tasks, file: {id, ...FILE}};
};

const readEverything = async ({director, instructors: [instructor]}) => {
    const replies = [];
    const read = async (role, address) => {
        const body = await {director, instructor}[role].get(address);
        replies.push(
            Buffer.isBuffer(body)
                ? {role, address, sha256: createHash('sha256').update(body).digest('hex')}
                : {role, address, body},
        );
        return body;
    };
    for (const list of LISTS) {
        for (const {id} of (await read('director', `/${list}`)).items) {
            if (WITH_DETAIL.includes(list)) await read('director', `/${list}/${id}`);
            if (list === 'parents') await read('director', `/parents/${id}/messages`);
        }
    }
    for (const address of ['/home', '/pay-lines']) await read('instructor', address);
    const files = new Set(JSON.stringify(replies).match(/(?<="(blobUrl|thumbnailUrl|pdfUrl)":")[^"]+/g));
    for (const address of files) await read('director', address);
    return replies;
};

const demo = await startDemo({port: '0', clock: () => seoul(TIME)});
const browser = await chromium.launch(launchOptions);
try {
    await demo.server.jobs.stop();
    const phone = await fillPhone(browser, demo);
    const accountOf = ({token, user}) => ({token, user});
    const accounts = {director: accountOf(demo.director), instructor: accountOf(demo.instructors[0])};
    const sample = {time: TIME, accounts, replies: await readEverything(demo), phone};

    const {database, files} = demo.server.services;
    const databaseFile = path.join(folder, 'academy.sqlite');
    mkdirSync(folder, {recursive: true});
    await database.handle.backup(databaseFile);
    cpSync(files.root, path.join(folder, 'files'), {recursive: true});
    await runNode(['api/cli.js', 'backup', path.join(folder, 'backup')], {DATA_DIR: folder, DATABASE_URL: ''});
    writeFileSync(`${databaseFile}.gz`, gzipSync(readFileSync(databaseFile)));
    writeFileSync(path.join(folder, 'sample.json.gz'), gzipSync(JSON.stringify(sample)));
    rmSync(databaseFile);
} finally {
    await browser.close();
    await demo.close();
}
