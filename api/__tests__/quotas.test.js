import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {DAY} from '../../domain/time.js';
import {assignTask, createAcademy, hire, PASSWORD, reportTask, setRule, signUpDirector} from '../../testing/academy.js';
import {backendFor} from '../../testing/backend.js';
import {fileForm} from '../../testing/client.js';
import {draftContract} from '../../testing/contracts.js';

const kilobytes = (count) => Buffer.alloc(count * 1024, 'sample ');
const tryUpload = (person, bytes) => person.refusal('POST', '/attachments', fileForm('notes.txt', bytes));
const STORED = '201 undefined';

test('should hold uploads that come at once to the academy’s daily amount, and no other academy', async (t) => {
    const {url} = await backendFor(t, {env: {UPLOAD_MB_PER_DAY: '1'}});
    const {director, instructor} = await createAcademy(url);
    const outcomes = await Promise.all(
        [director, instructor, director, instructor].map((person) => tryUpload(person, kilobytes(400))),
    );
    assert.deepEqual(outcomes.sort(), [STORED, STORED, '429 upload_limit', '429 upload_limit']);

    const {id} = await draftContract(director, instructor);
    const {body, headers} = await director.send('POST', `/contracts/${id}/pdf`, fileForm('a.pdf', kilobytes(400)));
    assert.match(body.error.message, /can upload 1 MB a day/);
    assert.ok(headers.get('retry-after') > 23 * 60 * 60);
    assert.equal(await tryUpload(instructor, kilobytes(100)), STORED);
    assert.equal(await tryUpload(await signUpDirector(url), kilobytes(400)), STORED);
});

test('should count a tiny file as 64 KB, and a refused one as nothing', async (t) => {
    const director = await signUpDirector((await backendFor(t, {env: {UPLOAD_MB_PER_DAY: '1'}})).url);
    assert.equal(await tryUpload(director, ''), '400 file_empty');
    for (let count = 0; count < 16; count += 1) await director.upload('a.txt', 'a');
    assert.equal(await tryUpload(director, 'a'), '429 upload_limit');
});

test('should forget what was counted while the clock ran years ahead', async (t) => {
    const {limiter} = (await backendFor(t, {env: {POLISH_PER_DAY: '1'}})).services;
    t.mock.timers.enable({apis: ['Date'], now: Date.now() + 1000 * DAY});
    await limiter.count('polish', 'academy');
    t.mock.timers.reset();

    await limiter.count('polish', 'academy');
    await assert.rejects(limiter.count('polish', 'academy'), {code: 'polish_limit'});
});

test('should keep the disk’s reserve from files, while checks and reports go on', async (t) => {
    const {url, services} = await backendFor(t, {env: {DISK_RESERVE_MB: '1000000000', LOG_LEVEL: 'silent'}});
    const {director, instructor} = await createAcademy(url);
    const contract = await draftContract(director, instructor);
    assert.equal(await tryUpload(instructor, 'Sample'), '507 no_room_for_files');
    assert.equal(await director.refusal('POST', `/contracts/${contract.id}/pdf`), '507 no_room_for_files');
    assert.deepEqual(await readdir(services.files.root, {recursive: true}), ['incoming']);

    const report = await reportTask(instructor, await assignTask(director, instructor));
    assert.equal(report.reviewResult, 'pending');
});

test('should limit an academy’s rules, a batch as a whole, and count no deleted one', async (t) => {
    const {director, instructor} = await createAcademy((await backendFor(t, {env: {RULES_PER_ACADEMY: '2'}})).url);
    const {id, template, frequency, timeOfDay} = await setRule(director, instructor);
    const assigneeIds = [instructor.id, (await hire(director)).id];
    const batch = {template: {title: template.title}, frequency, timeOfDay, assigneeIds};
    assert.equal(await director.refusal('POST', '/rules/batch', batch), '409 too_many_rules');

    await director.delete(`/rules/${id}`);
    await director.post('/rules/batch', batch);
    await assert.rejects(setRule(director, instructor), /409.*can have 2 recurring tasks/);
});

test('should limit an academy’s polishing', async (t) => {
    const {url} = await backendFor(t, {env: {POLISH_PER_DAY: '1'}});
    for (const director of [await signUpDirector(url), await signUpDirector(url)]) {
        await director.patch('/me', {polishConsent: true});
        await director.post('/polish', {text: 'Sample'});
        assert.equal(await director.refusal('POST', '/polish', {text: 'Sample'}), '429 polish_limit');
    }
});

test('should let staff join and sign in once new academies are closed', async (t) => {
    const {anonymous, url, services} = await backendFor(t, {env: {NEW_ACADEMIES: 'closed'}});
    await assert.rejects(signUpDirector(url), /403.*academies_closed/);

    services.settings.allowsNewAcademies = true;
    const director = await signUpDirector(url);
    services.settings.allowsNewAcademies = false;
    const {user} = await hire(director);
    const {membership} = await anonymous.post('/auth/login', {email: user.email, password: PASSWORD});
    assert.equal(membership.status, 'active');
});
