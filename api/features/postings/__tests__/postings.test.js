import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAcademy, seoulIso, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';

const setUp = async (t) => {
    const backend = await backendFor(t);
    const academy = await createAcademy(backend.url);
    return {backend, ...academy, posting: await academy.director.post('/postings', {title: '수학 강사', pay: '협의'})};
};

test('should list the last edited posting first, and keep the fields that an edit leaves out', async (t) => {
    const {backend, director, posting} = await setUp(t);
    const other = await director.post('/postings', {title: '영어 강사'});
    backend.setTime('2027-03-01 09:00');
    await director.patch(`/postings/${posting.id}`, {body: '첫 줄\r\n둘째 줄 '});

    const edited = {
        ...posting,
        subject: '',
        pay: '협의',
        body: '첫 줄\n둘째 줄',
        updatedAt: seoulIso('2027-03-01 09:00'),
    };
    assert.deepEqual(await director.all('/postings?limit=1'), [edited, other]);
    await director.delete(`/postings/${posting.id}`);
    assert.deepEqual(await director.all('/postings'), [other]);
});

test('should refuse a blank title and an overlong body', async (t) => {
    const {director, posting} = await setUp(t);
    assert.equal(await director.refusal('POST', '/postings', {title: ' '}), '400 required');
    assert.equal(await director.refusal('PATCH', `/postings/${posting.id}`, {body: '가'.repeat(5001)}), '400 too_long');
    assert.deepEqual(await director.get(`/postings/${posting.id}`), posting);
});

test('should keep postings from instructors and other academies', async (t) => {
    const {director, instructor, posting} = await setUp(t);
    const stranger = await signUpDirector(director.url);
    assert.deepEqual(await stranger.all('/postings'), []);
    assert.equal(await instructor.refusal('GET', '/postings'), '403 forbidden');
    assert.equal(await instructor.refusal('POST', '/postings', {title: 'Mine'}), '403 forbidden');
    for (const [method, body] of [['GET'], ['PATCH', {title: 'Mine'}], ['DELETE']]) {
        assert.equal(await instructor.refusal(method, `/postings/${posting.id}`, body), '403 forbidden');
        assert.equal(await stranger.refusal(method, `/postings/${posting.id}`, body), '404 not_found');
    }
});
