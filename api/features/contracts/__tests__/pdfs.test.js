import assert from 'node:assert/strict';
import {open, readdir, readFile} from 'node:fs/promises';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {createAcademy, hire} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {fileForm} from '../../../../testing/client.js';
import {draftContract, readPdfPages} from '../../../../testing/contracts.js';
import {describeCoverage} from '../fonts.js';
import {COVERAGE_FILE} from '../printable.js';
import {renderContent} from '../render.js';

const PRINTED = Buffer.from('%PDF-1.4\n% as printed on a phone\n%%EOF\n');

const setUp = async (t, fields) => {
    const backend = await backendFor(t);
    const {director} = await createAcademy(backend.url);
    const instructor = await hire(director, '李瑞娟 (이서연)');
    const draft = await draftContract(director, instructor, fields);
    const path = `/contracts/${draft.id}`;
    return {
        backend,
        director,
        instructor,
        path,
        pagesOf: async ({pdfUrl}) => readPdfPages(await director.get(pdfUrl)),
        generate: (...request) => director.post(`${path}/pdf`, ...request),
        countFiles: async () =>
            (await readdir(backend.services.files.root, {recursive: true, withFileTypes: true})).filter((entry) =>
                entry.isFile(),
            ).length,
    };
};

test('should store a PDF that holds the terms, in Hangul and Hanja', async (t) => {
    const {director, generate, pagesOf, path} = await setUp(t, {
        terms: '근무 장소: 본원 3층\n<b>교재비</b> & (office)',
    });
    const contract = await generate();

    assert.equal((await director.get(path)).pdfUrl, contract.pdfUrl);
    const [lines, ...morePages] = await pagesOf(contract);
    assert.deepEqual(morePages, []);
    for (const line of [
        '근로계약서',
        '2027년 3월 2일부터 2028년 2월 29일까지',
        '시급 15,000원',
        '주 17.5시간',
        '중등 영어 수업',
        '근무 장소: 본원 3층',
        '<b>교재비</b> & (office)',
        'Sample Academy',
        'Director Kim',
        '李瑞娟 (이서연)',
    ])
        assert.ok(lines.includes(line), `${line} is not among ${lines.join('|')}`);

    const {headers} = await director.send('GET', contract.pdfUrl);
    assert.equal(headers.get('content-type'), 'application/pdf');
    assert.match(decodeURIComponent(headers.get('content-disposition')), /근로계약서 李瑞娟 _이서연_ 2027-03-02\.pdf/);
});

test('should carry the longest terms across numbered pages without losing a character', async (t) => {
    const terms = Array.from({length: 5000}, (_, index) => String.fromCodePoint(0xac00 + (index % 601))).join('');
    const duties = 'x'.repeat(5000);
    const {generate, pagesOf} = await setUp(t, {duties, terms});
    const pages = await pagesOf(await generate());

    assert.ok(pages.length > 3);
    assert.deepEqual(
        pages.map((lines) => lines.at(-1)),
        pages.map((_, index) => `${index + 1} / ${pages.length}`),
    );
    assert.ok(
        pages
            .flatMap((lines) => lines.slice(0, -1))
            .join('')
            .includes(`${duties}5. 특약 사항${terms}`),
    );
});

test('should print what people type, and drop only what is invisible', async (t) => {
    const typed = ['월∼금 초․중등 ∙ ㈜ ① ₩ ≒ ✔', 'Nguyễn Łukasz Öztürk Doğan Өлзий 张伟 髙橋 さくら สมชาย'];
    const {generate, pagesOf} = await setUp(t, {terms: [...typed, '간식\t👍 제\u200B공 ☎\uFE0F'].join('\n')});
    const [runs] = await pagesOf(await generate());
    assert.ok(runs.join('').includes([...typed, '간식 👍 제공 ☎'].join('')), runs.join('|'));
});

test('should refuse a character that no font has at its field, and say where it is', async (t) => {
    const {director, instructor, path} = await setUp(t);
    const {body} = await director.send('PATCH', path, {terms: '근무 장소: 본원\n\uF0B7 교재비 지원'});
    assert.deepEqual(body.error.details.fields, {
        terms: {code: 'contract_unprintable', character: '\uF0B7', near: '\uF0B7 교재비 지원'},
    });
    await instructor.patch('/me', {displayName: '𓀀'});
    for (const step of ['pdf', 'send'])
        assert.equal(await director.refusal('POST', `${path}/${step}`), '400 contract_unprintable_name');
});

test('should list exactly the characters that the fonts have', async () =>
    assert.ok(describeCoverage() === (await readFile(COVERAGE_FILE, 'utf8')), 'Run node scripts/font-coverage.js'));

test('should render any mix of the characters that it accepts', async () => {
    const ranges = (await readFile(COVERAGE_FILE, 'utf8')).trim().split('\n');
    const points = ranges.map((range) => {
        const [min, max] = range.split('-').map((hex) => parseInt(hex, 16));
        return fc.integer({min, max});
    });
    const property = fc.asyncProperty(
        fc.array(fc.oneof(...points), {minLength: 300, maxLength: 400}),
        async (chosen) => {
            const opening = String.fromCodePoint(...chosen);
            const bytes = await renderContent({title: 'Sample', opening, clauses: [], closing: 'End', parties: []});
            assert.ok(readPdfPages(bytes).flat().includes('End'));
        },
    );
    await fc.assert(property, {seed: 1, numRuns: 5, endOnFailure: true});
});

test('should send with a name that was corrected after the PDF was made', async (t) => {
    const {director, instructor, generate, pagesOf, countFiles, path} = await setUp(t);
    const {version} = await generate(fileForm('contract.pdf', PRINTED));
    await instructor.patch('/me', {displayName: '이서현'});

    const sent = await director.post(`${path}/send`, {expected: {version}});
    assert.equal(sent.instructorName, '이서현');
    assert.ok((await pagesOf(sent))[0].includes('이서현'));
    assert.equal(await countFiles(), 1);
});

test('should discard the PDF with an edit, and send with one that has the new terms', async (t) => {
    const {director, generate, pagesOf, countFiles, path} = await setUp(t);
    const {pdfUrl} = await generate();
    assert.equal((await director.patch(path, {payAmount: '15,000'})).pdfUrl, pdfUrl);

    assert.equal((await director.patch(path, {payAmount: 18000, language: 'en'})).pdfUrl, null);
    assert.equal(await director.refusal('GET', pdfUrl), '404 not_found');
    assert.equal(await countFiles(), 0);
    assert.ok((await pagesOf(await director.post(`${path}/send`)))[0].includes('18,000 won an hour'));
});

test('should keep an uploaded PDF byte for byte, at a new address and in place of the last', async (t) => {
    const {director, generate, countFiles, path} = await setUp(t);
    const first = await generate();
    const second = await generate(fileForm('print.bin', PRINTED));

    assert.notEqual(second.pdfUrl, first.pdfUrl);
    assert.equal(await countFiles(), 1);
    assert.deepEqual(await director.get((await director.post(`${path}/send`)).pdfUrl), PRINTED);
});

test('should refuse a file that is no PDF, or was printed before an edit, and keep the stored one', async (t) => {
    const {director, generate, countFiles, path} = await setUp(t);
    await director.patch(path, {duties: 'Grammar'});
    const {pdfUrl} = await generate();
    const stale = fileForm('contract.pdf', PRINTED);
    stale.append('version', '1');

    for (const bytes of ['<html></html>', '']) {
        const form = fileForm('contract.pdf', bytes, 'application/pdf');
        assert.equal(await director.refusal('POST', `${path}/pdf`, form), '400 contract_not_pdf');
    }
    assert.equal(await director.refusal('POST', `${path}/pdf`, stale), '409 contract_changed');
    assert.equal((await director.send('GET', pdfUrl)).status, 200);
    assert.equal(await countFiles(), 1);
});

test('should neither store nor send a PDF whose draft was edited while it was rendered', async (t) => {
    const {backend, director, countFiles, path} = await setUp(t);
    const {files} = backend.services;
    const {put} = files;
    let payAmount = 20000;
    t.mock.method(files, 'put', async (...args) => {
        await director.patch(path, {payAmount: (payAmount += 1)});
        return put(...args);
    });

    for (const action of ['pdf', 'send'])
        assert.equal(await director.refusal('POST', `${path}/${action}`), '409 contract_changed');
    assert.equal((await director.get(path)).status, 'draft');
    assert.equal(await countFiles(), 0);
});

test('should leave one file after a repeated request, and none after the draft is deleted', async (t) => {
    const {director, generate, countFiles, path} = await setUp(t);
    const key = {'idempotency-key': 'generate-once'};
    const first = await generate(undefined, key);
    assert.deepEqual(await generate(undefined, key), first);
    assert.equal((await director.send('GET', first.pdfUrl)).status, 200);
    assert.equal(await countFiles(), 1);

    await director.delete(path);
    assert.equal(await director.refusal('GET', path), '404 not_found');
    assert.equal(await countFiles(), 0);
});

test('should leave no file behind when the disk is full', async (t) => {
    const {director, countFiles, path} = await setUp(t);
    const handle = await open(COVERAGE_FILE);
    await handle.close();
    const full = Object.assign(new Error('No space left on device'), {code: 'ENOSPC', syscall: 'fsync'});
    t.mock.method(Object.getPrototypeOf(handle), 'sync', () => Promise.reject(full));

    for (const [step, form] of [['pdf'], ['pdf', fileForm('contract.pdf', PRINTED)], ['send']])
        assert.equal(await director.refusal('POST', `${path}/${step}`, form), '507 disk_full');
    assert.equal(await countFiles(), 0);
});
