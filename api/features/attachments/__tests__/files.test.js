import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';
import {assignTask, reportTask, seoul} from '../../../../testing/academy.js';
import {fileForm} from '../../../../testing/client.js';
import {eventually} from '../../../../testing/eventually.js';
import {drawWorksheet} from '../../../../testing/pictures.js';
import {readTables, sceneFor} from '../../../../testing/scene.js';

const LIMIT = 20 * 1024 * 1024;

const countFiles = async ({services}) =>
    (await readdir(services.files.root, {recursive: true, withFileTypes: true})).filter((entry) => entry.isFile())
        .length;

const untilFiles = (backend, count) => eventually(async () => assert.equal(await countFiles(backend), count));

/** Sends the first `size` bytes of a file, and leaves the request open. */
const startUpload = (person, size, headers) => {
    const upload = request(`${person.url}/attachments`, {
        method: 'POST',
        headers: {
            authorization: `Bearer ${person.token}`,
            'content-type': 'multipart/form-data; boundary=b',
            ...headers,
        },
    });
    upload.on('error', () => {});
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="video.bin"\r\n\r\n');
    upload.write(Buffer.alloc(size, 'a'));
    return upload;
};

const downloadName = (headers) => {
    const header = headers.get('content-disposition');
    const encoded = /filename\*=UTF-8''(.*)$/.exec(header)?.[1];
    return encoded ? decodeURIComponent(encoded) : /filename="?([^"]*)/.exec(header)[1];
};

test('should give a file back byte for byte, as a download that runs nothing', async (t) => {
    const {instructor} = await sceneFor(t);
    for (const [name, bytes] of [
        ['scores.pdf', Buffer.concat([Buffer.from('%PDF-1.7\r\n'), randomBytes(100_000)])],
        ['page.html', Buffer.from('<script>alert(1)</script>')],
    ]) {
        const attachment = await instructor.post('/attachments', fileForm(name, bytes, 'text/html'));
        assert.deepEqual([attachment.kind, attachment.name, attachment.sizeBytes], ['file', name, bytes.length]);
        const {body, headers} = await instructor.send('GET', attachment.blobUrl);
        assert.ok(body.equals(bytes));
        assert.equal(headers.get('content-type'), 'application/octet-stream');
        assert.match(headers.get('content-disposition'), /^attachment;/);
    }
});

test('should keep a file’s name on screen and on download', async (t) => {
    const {instructor} = await sceneFor(t);
    for (const name of ['중2 출석부.xlsx', '期末 100% "최종" (1).hwp', 'café.txt', '😀;=.txt', '.notes']) {
        for (const sent of [name, name.normalize('NFD')]) {
            const attachment = await instructor.upload(sent, 'Sample');
            const {headers} = await instructor.send('GET', attachment.blobUrl);
            assert.deepEqual([attachment.name, downloadName(headers)], [name, name]);
        }
    }
});

test('should take the name from its own field, without folders or line breaks', async (t) => {
    const {instructor} = await sceneFor(t);
    const form = fileForm('%EC%A4%91.xlsx', 'Sample');
    form.append('name', '../중2\\출석\n부.xlsx');
    assert.equal((await instructor.post('/attachments', form)).name, '.._중2_출석_부.xlsx');
});

test('should refuse a form without exactly one file that has content, and keep nothing', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    const two = fileForm('a.txt', 'A');
    two.append('file', new Blob(['B']), 'b.txt');
    for (const [body, code] of [
        [{}, 'file_missing'],
        [new FormData(), 'file_missing'],
        [two, 'file_missing'],
        [fileForm('a.txt', ''), 'file_empty'],
        [fileForm('가'.repeat(256), 'A'), 'too_long'],
    ])
        assert.equal(await instructor.refusal('POST', '/attachments', body), `400 ${code}`);
    assert.equal(await countFiles(backend), 0);
});

test('should take exactly 20 MiB, and name the limit at one byte more', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    const bytes = Buffer.alloc(LIMIT + 1, 'a');
    const {blobUrl} = await instructor.upload('video.bin', bytes.subarray(1));
    assert.equal((await instructor.get(blobUrl)).length, LIMIT);

    const {status, body} = await instructor.send('POST', '/attachments', fileForm('video.bin', bytes));
    assert.deepEqual([status, body.error.message], [413, 'A file can be at most 20 MB.']);
    await untilFiles(backend, 1);
});

test('should refuse a file that is too large without waiting for its end', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    for (const [size, headers] of [
        [1, {'content-length': 2 * LIMIT}],
        [LIMIT + 1, {}],
    ]) {
        const upload = startUpload(instructor, size, headers);
        const [response] = await once(upload, 'response', {signal: AbortSignal.timeout(60_000)});
        assert.deepEqual([response.statusCode, (await json(response)).error.code], [413, 'file_too_large']);
        upload.destroy();
    }
    await untilFiles(backend, 0);
});

test('should keep nothing of an upload that is broken off', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    const upload = startUpload(instructor, 100_000, {'content-length': 1_000_000, 'Idempotency-Key': 'k1'});
    await untilFiles(backend, 1);
    upload.destroy();
    await untilFiles(backend, 0);
    assert.deepEqual((await readTables(backend)).attachments, []);
    assert.equal((await instructor.upload('a.txt', 'Sample', {'Idempotency-Key': 'k1'})).sizeBytes, 6);
});

test('should store one copy for repeats with one Idempotency-Key, and none for a refused one', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    const photo = await drawWorksheet();
    const send = (key) => instructor.upload('sheet.jpg', photo, {'Idempotency-Key': key});
    const [first, ...repeats] = await Promise.all(['k1', 'k1', 'k1'].map(send));
    assert.deepEqual(repeats, [first, first]);

    await instructor.post('/notifications/read', {}, {'Idempotency-Key': 'k2'});
    await assert.rejects(send('k2'), /key_reused/);
    assert.equal(await countFiles(backend), 2);
    assert.equal((await instructor.get(first.blobUrl)).length, first.sizeBytes);
});

test('should let the uploader read an attachment, and whoever may see its task', async (t) => {
    const {director, instructor, colleague, task} = await sceneFor(t);
    const {id, blobUrl} = await instructor.upload('notes.txt', 'Sample');
    const statuses = () =>
        Promise.all([instructor, director, colleague].map(async ({send}) => (await send('GET', blobUrl)).status));
    assert.deepEqual(await statuses(), [200, 403, 403]);

    const report = await reportTask(instructor, task, {attachmentIds: [id]});
    assert.deepEqual(await statuses(), [200, 200, 403]);
    await director.post(`/reports/${report.id}/review`, {result: 'redo', comment: 'Again'});
    await director.patch(`/tasks/${task.id}`, {assigneeId: colleague.id});
    assert.deepEqual(await statuses(), [200, 200, 200]);
    await director.delete(`/tasks/${task.id}`);
    assert.deepEqual(await statuses(), [200, 404, 404]);
});

test('should let only the uploader attach a file, to one task, in the order given', async (t) => {
    const {director, instructor, colleague, task} = await sceneFor(t);
    const [a, b, theirs] = await Promise.all(
        [instructor, instructor, colleague].map((person) => person.upload('a.txt', 'A')),
    );
    const attach = (target, ...files) =>
        reportTask(instructor, target, {memo: '', attachmentIds: files.map(({id}) => id)});
    await assert.rejects(attach(task, a, theirs), /403.*attachment_not_yours/);
    await assert.rejects(attach(task, a, a), /400.*repeated/);

    const report = await attach(task, b, a);
    assert.deepEqual(report.attachments, [b, a]);
    await assert.rejects(attach(await assignTask(director, instructor), a), /409.*attachment_taken/);
    await director.post(`/reports/${report.id}/review`, {result: 'redo', comment: 'Again'});
    assert.deepEqual((await attach(task, a)).attachments, [a]);
});

test('should remove an upload that no report took after 30 days', async (t) => {
    const {backend, instructor, task} = await sceneFor(t);
    const unused = await instructor.upload('sheet.jpg', await drawWorksheet());
    const used = await instructor.upload('notes.txt', 'Sample');
    await reportTask(instructor, task, {attachmentIds: [used.id]});
    const filesAt = async (time) => {
        backend.setTime(time);
        await backend.jobs.runNow('unused uploads');
        return countFiles(backend);
    };

    assert.equal(await filesAt('2027-03-31 08:00'), 3);
    assert.equal(await filesAt(seoul('2027-03-31 08:00') + 1), 1);
    assert.equal(await instructor.refusal('GET', unused.blobUrl), '404 not_found');
    assert.equal(String(await instructor.get(used.blobUrl)), 'Sample');
});
