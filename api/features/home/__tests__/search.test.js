import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {toIso} from '../../../../domain/time.js';
import {assignTask, reportTask, seoul} from '../../../../testing/academy.js';
import {startBackend} from '../../../../testing/backend.js';
import {createClient} from '../../../../testing/client.js';
import {drawWorksheet} from '../../../../testing/pictures.js';
import {sceneFor} from '../../../../testing/scene.js';
import {storedSamples} from '../../../../testing/storedSamples.js';
import {insertRows, newId} from '../../../db/queries.js';

const find = (person, search, more) => person.all(`/tasks?${new URLSearchParams({search, ...more})}`);
const idsOf = (tasks) => tasks.map(({id}) => id);

test('should find words in titles, memos and comments, with the line and a photo', async (t) => {
    const {director, instructor, colleague} = await sceneFor(t);
    const task = await assignTask(director, instructor, {title: '3층 교실 정리 (Room B)'});
    const photo = await instructor.upload('room.jpg', await drawWorksheet(0, {width: 30, height: 40}));
    const memo = '정리 완료\n에어컨 리모컨이 없습니다\n정답률 100%';
    const report = await reportTask(instructor, task, {memo, attachmentIds: [photo.id]});
    await director.post(`/reports/${report.id}/review`, {result: 'redo', comment: '칠판도 지워 주세요'});
    await instructor.post(`/tasks/${task.id}/comments`, {text: `${'그런데 '.repeat(40)}Projector 전구가 나갔습니다`});

    for (const [search, line] of [
        ['room b', null],
        ['ＲＯＯＭ', null],
        ['리모컨', '에어컨 리모컨이 없습니다'],
        ['  교실   에어컨 '.normalize('NFD'), '에어컨 리모컨이 없습니다'],
        ['\u202D100%\u202C', '정답률 100%'],
        ['칠판', '칠판도 지워 주세요'],
        ['projector', '…그런데 그런데 그런데 Projector 전구가 나갔습니다'],
    ]) {
        const found = (await find(director, search)).map(({id, match}) => [id, match]);
        assert.deepEqual(found, [[task.id, {line, photo}]], search);
    }
    for (const search of ['에어컨 난로', '1_0', '정%률', 'room.jpg'])
        assert.deepEqual(await find(director, search), []);
    assert.deepEqual(idsOf(await find(instructor, '에어컨', {status: 'redo', month: '2027-03'})), [task.id]);
    assert.deepEqual([await find(director, '에어컨', {status: 'todo'}), await find(colleague, '에어컨')], [[], []]);
});

test('should find whatever the same text saved', async (t) => {
    const {director, instructor} = await sceneFor(t);
    const pieces = fc.constantFrom(...'aZÉßİΣ한ㅋ㈜①％%_!\\\'"😀 \u200B\u202D\u3000', '\u1112\u1161', 'e\u0301');
    const titles = fc.array(pieces, {maxLength: 8}).map((parts) => `${parts.join('')}x`);
    const property = fc.asyncProperty(titles, async (title) => {
        const {id} = await assignTask(director, instructor, {title});
        assert.ok(idsOf(await find(director, title)).includes(id));
    });
    await fc.assert(property, {seed: 9, numRuns: 60});
});

test('should page through a history of several slices without a gap or a repeat', async (t) => {
    const {backend, director, task} = await sceneFor(t);
    const wanted = [];
    await backend.services.transact([], async ({db}) => {
        const first = await db.selectFrom('tasks').selectAll().where('id', '=', task.id).executeTakeFirst();
        const rows = Array.from({length: 4500}, (_, place) => {
            const dueAt = toIso(seoul('2027-04-01 00:00') + Math.floor(place / 7));
            // Matches lie at both ends, and around the edge of the first slice from either end.
            const isWanted = [0, 500, 4000, 4500].some((mark) => Math.abs(place - mark) < 12);
            const row = {...first, id: newId(), dueAt, subItems: '[]', title: isWanted ? 'Wanted' : 'Other'};
            if (isWanted) wanted.push(row.id);
            return row;
        });
        await insertRows(db, 'tasks', rows);
    });
    assert.deepEqual(idsOf(await find(director, 'wanted', {limit: 11, when: 'upcoming'})), wanted);
    assert.deepEqual(idsOf(await find(director, 'wanted', {limit: 11})), wanted.reverse());
});

for (const {version, time, accounts, unpack} of storedSamples()) {
    test(`should find the memos and count the months that ${version} stored`, async (t) => {
        const storage = unpack();
        const backend = await startBackend({time, storage});
        t.after(() => backend.close().then(storage.remove));
        const director = createClient(backend.url, accounts.director);

        const {task, report} = (await director.all('/reviews')).find((entry) => entry.report.memo);
        assert.ok(idsOf(await find(director, report.memo)).includes(task.id));
        const rows = await director.all('/summary');
        assert.ok(rows.some((row) => row.onTime) && rows.some((row) => row.missed));
    });
}
