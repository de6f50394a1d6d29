import assert from 'node:assert/strict';
import {test} from 'node:test';
import {writeTo} from '../../../../testing/parents.js';
import {setUp} from './setUp.js';

const unread = async (staff) =>
    (await staff.all('/notifications'))
        .filter(({readAt}) => !readAt)
        .map(({type, title, details}) => `${type} ${title} ${details.text}`);

test('should tell whoever last wrote of a reply, without its quote, until someone answers', async (t) => {
    const {director, instructor, colleague, parent, mail, exchange} = await setUp(t);
    await writeTo(colleague, parent, 'email');
    await writeTo(instructor, parent, 'email');
    await mail.receive({from: parent.email, text: '네\n\n2027년 3월 1일 (월) 오후 4:00, 학원님이 작성:\n> 안내'});
    await exchange();
    assert.deepEqual(await Promise.all([instructor, colleague, director].map(unread)), [
        ['parent:replied 한지우 네'],
        [],
        [],
    ]);
    assert.equal((await director.get(`/parents/${parent.id}`)).lastMessage.body, '네');

    await writeTo(director, parent, 'sms');
    assert.deepEqual(await unread(instructor), []);
});

test('should tell the director where nobody wrote, or the writer has left', async (t) => {
    const {director, instructor, parent, phone, exchange} = await setUp(t);
    phone.receive(parent.phone, '처음');
    await exchange();
    assert.deepEqual(await unread(director), ['parent:replied 한지우 처음']);

    await writeTo(instructor, parent, 'sms');
    await director.delete(`/members/${instructor.membership.id}`);
    phone.receive(parent.phone, '다시');
    await exchange();
    assert.deepEqual(await unread(director), ['parent:replied 한지우 다시']);
});

test('should tell of a failure, and keep it in the list past a reply, until it is resent', async (t) => {
    const {director, instructor, parent, phone, exchange} = await setUp(t);
    const listed = async () => (await director.all('/parents')).map((row) => [row.lastMessage.status, row.hasFailure]);
    const {id} = await writeTo(instructor, parent, 'sms', '휴강입니다');
    phone.behaviour.state = 'Failed';
    phone.receive(parent.phone, '수업하나요?');
    await exchange();
    assert.deepEqual(await unread(instructor), [
        'parent:replied 한지우 수업하나요?',
        'message:failed 한지우 휴강입니다',
    ]);
    assert.deepEqual(await listed(), [['received', true]]);

    await director.post(`/messages/${id}/resend`);
    assert.deepEqual(await unread(instructor), ['parent:replied 한지우 수업하나요?']);
    assert.deepEqual(await listed(), [['received', false]]);
});
