import assert from 'node:assert/strict';
import {test} from 'node:test';
import {signUpDirector} from '../../../../testing/academy.js';
import {addParent, PARENT, writeTo} from '../../../../testing/parents.js';
import {listTables} from '../../../db/tables.js';
import {setUp} from './setUp.js';

const students = async (staff, search = '') =>
    (await staff.all(`/parents?limit=2&search=${encodeURIComponent(search)}`)).map((parent) => parent.studentName);

test('should store a contact as typed in clean form, for all staff', async (t) => {
    const {instructor, colleague} = await setUp(t);
    const added = await addParent(instructor, {
        name: ' 김하늘'.normalize('NFD'),
        phone: '+82 10 2222 3333',
        email: ' Mom@Example.COM ',
    });
    assert.deepEqual((await colleague.get('/parents')).items[0], {
        id: added.id,
        academyId: instructor.academy.id,
        name: '김하늘',
        studentName: '한도윤',
        phone: '+821022223333',
        email: 'mom@example.com',
        createdBy: instructor.id,
        lastMessage: null,
        hasFailure: false,
    });
    for (const [fields, refusal] of [
        [{phone: '010-12'}, '400 bad_phone'],
        [{phone: '010-1234-567'}, '400 bad_phone'],
        [{phone: '010-1234-56789'}, '400 bad_phone'],
        [{email: 'mom@'}, '400 bad_email'],
        [{studentName: ' '}, '400 required'],
    ])
        assert.equal(await instructor.refusal('POST', '/parents', {...PARENT, ...fields}), refusal);
});

test('should find contacts by name, student, address or number, and take wildcards as text', async (t) => {
    const {director, parent} = await setUp(t);
    await addParent(director, {name: 'Émile Roy', studentName: 'Zoé', phone: '01099998888', email: 'a_b@example.org'});
    await addParent(director, {name: '한서준', studentName: '한유나', phone: '', email: ''});
    const cases = {
        한: ['한유나', '한도윤'],
        '지우 도윤': ['한도윤'],
        ÉMILE: ['Zoé'],
        '010-9999': ['Zoé'],
        '+82 10 1234': ['한도윤'],
        _: ['Zoé'],
        '%': [],
        '': ['한유나', 'Zoé', '한도윤'],
    };
    for (const [search, expected] of Object.entries(cases))
        assert.deepEqual(await students(director, search), expected, search);

    const edited = await director.patch(`/parents/${parent.id}`, {studentName: '한시우', phone: null});
    assert.deepEqual([edited.phone, edited.email], [null, PARENT.email]);
    assert.deepEqual([await students(director, '시우'), await students(director, '1234')], [['한시우'], []]);
});

test('should find a number by any text that saves it', async (t) => {
    const {director, parent} = await setUp(t);
    for (const phone of [
        '\u202D010-1644-5678\u202C',
        '010\u20111644\u20115678',
        '+82 (0)10 1644 5678',
        '０１０.1644.5678\u200B',
    ]) {
        assert.equal((await director.patch(`/parents/${parent.id}`, {phone})).phone, '+821016445678');
        assert.deepEqual(await students(director, phone), ['한도윤'], phone);
    }
    assert.deepEqual(await students(director, '1644-5678'), ['한도윤']);
});

test('should erase a deleted contact from every table', async (t) => {
    const {backend, instructor, parent, phone, mail, exchange, rowsOf} = await setUp(t);
    const {read, kind} = backend.services.database;
    const tablesWithTraces = async () => {
        const traces = new RegExp(
            [parent.id, parent.name, parent.studentName, '1012345678', parent.email, '비밀'].join('|'),
        );
        const names = [];
        for (const {name} of await listTables(read, kind))
            if (traces.test(JSON.stringify(await rowsOf(name)))) names.push(name);
        return names.sort();
    };
    phone.behaviour.state = 'Failed';
    await instructor.post(`/parents/${parent.id}/messages`, {channel: 'sms', body: '비밀'}, {'idempotency-key': 'one'});
    await mail.receive({from: parent.email, text: '비밀'});
    await exchange();
    await writeTo(instructor, parent, 'email', '비밀');
    assert.deepEqual(await tablesWithTraces(), ['deliveries', 'messages', 'notifications', 'parent_contacts']);

    await instructor.delete(`/parents/${parent.id}`);
    await exchange();
    assert.deepEqual(await tablesWithTraces(), []);
});

test('should list the latest conversation first, and page a thread from its newest message', async (t) => {
    const {director, parent, pass} = await setUp(t);
    await addParent(director, {studentName: '한유나'});
    pass(1000);
    for (const body of ['1', '2', '3']) await writeTo(director, parent, 'sms', body);

    const [first] = (await director.get('/parents')).items;
    assert.deepEqual([first.id, first.lastMessage.body], [parent.id, '3']);
    const messages = await director.all(`/parents/${parent.id}/messages?limit=2`);
    assert.deepEqual(
        messages.map(({body}) => body),
        ['3', '2', '1'],
    );
});

test('should let only the director or its author delete a contact, and send nothing more to it', async (t) => {
    const {director, instructor, colleague, parent, phone, exchange} = await setUp(t);
    const other = await addParent(colleague);
    await writeTo(instructor, parent, 'sms');
    assert.equal(await colleague.refusal('DELETE', `/parents/${parent.id}`), '403 parent_not_yours');
    await instructor.delete(`/parents/${parent.id}`);
    await director.delete(`/parents/${other.id}`);
    await exchange();
    assert.deepEqual([await students(director), phone.sent], [[], []]);
    assert.equal(await director.refusal('GET', `/parents/${parent.id}/messages`), '404 not_found');
});

test('should keep contacts and threads from other academies and from removed staff', async (t) => {
    const {backend, director, instructor, parent} = await setUp(t);
    const stranger = await signUpDirector(backend.url);
    const message = await writeTo(instructor, parent, 'sms');
    await director.delete(`/members/${instructor.membership.id}`);
    assert.deepEqual(await students(stranger), []);
    for (const request of [
        ['GET', `/parents/${parent.id}`],
        ['PATCH', `/parents/${parent.id}`, {name: 'X'}],
        ['DELETE', `/parents/${parent.id}`],
        ['GET', `/parents/${parent.id}/messages`],
        ['POST', `/parents/${parent.id}/messages`, {body: 'Hello', channel: 'sms'}],
        ['POST', `/messages/${message.id}/resend`],
    ]) {
        assert.equal(await stranger.refusal(...request), '404 not_found');
        assert.equal(await instructor.refusal(...request), '403 removed');
    }
});
