import {exchangeMessages} from '../testing/channels/index.js';
import {addParent, PARENT, writeTo} from '../testing/parents.js';
import {
    button,
    dialog,
    expect,
    expectAccessible,
    field,
    fillIn,
    group,
    heading,
    radio,
    test,
    text,
} from './support/fixtures.js';

const send = async (page, body) => {
    await field(page, 'Message').fill(body);
    await button(page, 'Send').click();
    await expect(text(page, /· Sending$/)).toBeVisible();
};

test('should show a message as failed with Resend while the messaging service fails', async ({
    backend,
    academy,
    local,
    open,
}) => {
    local.phone.behaviour.status = 500;
    const page = await open(academy.instructor, {path: 'parents'});
    await button(page, 'Add parent').first().click();
    await fillIn(page, {'Parent’s name': '한지우', 'Student’s name': '한도윤', Phone: '010 1234 5678'});
    await expectAccessible(page);
    await button(page, 'Save').click();

    await send(page, '내일 수업은 4시입니다.');
    await exchangeMessages(backend);
    const message = group(page, 'Teacher Lee teacher');
    await expect(text(message, 'Failed')).toBeVisible();
    await expect(message).toContainText('The messaging service reported an error.');
    await expectAccessible(page);

    local.phone.behaviour.status = null;
    await button(message, 'Resend').click();
    await expect(message).toContainText('Sending');
    await exchangeMessages(backend);
    await expect(message).toContainText('· Sent');
    expect(local.phone.sent.map((sent) => sent.text)).toEqual([
        '[Sample Academy] Teacher Lee teacher\n내일 수업은 4시입니다.',
    ]);
    await button(page, 'Back').click();
    await expect(heading(page, 'Parents')).toBeVisible();
});

test('should show a reply live, and one that came while the socket was down', async ({
    backend,
    academy,
    local,
    open,
}) => {
    const parent = await addParent(academy.director);
    const page = await open(academy.director, {path: `parents/${parent.id}`, viewport: {width: 320, height: 568}});
    await radio(page, 'E-mail').click();
    await send(page, '상담 일정을 안내드립니다.');
    await exchangeMessages(backend);
    const reply = `<img src=x onerror=alert(1)> ${'a'.repeat(150)}`;
    await local.mail.receive({from: PARENT.email, inReplyTo: local.mail.sent[0].messageId, text: reply});
    await exchangeMessages(backend);
    await expect(group(page, '한지우')).toContainText(reply);
    await expectAccessible(page);

    local.phone.receive('01012345678', '문자로도 답합니다');
    backend.sockets.dropAll();
    await backend.jobs.runNow('sms in');
    await expect(group(page, '한지우').filter({hasText: '문자로도 답합니다'})).toBeInViewport();
});

test('should lead from a reply’s alert to its words, with the quote folded', async ({
    backend,
    academy,
    local,
    open,
}) => {
    const {instructor} = academy;
    await writeTo(instructor, await addParent(instructor), 'email', '보강 안내');
    const quote = '2027년 3월 1일 (월) 오후 4:00, 학원님이 작성:<blockquote>보강 안내</blockquote>';
    await local.mail.receive({from: PARENT.email, html: `<div>네, 갑니다</div><br>${quote}`});
    await exchangeMessages(backend);
    const page = await open(instructor);
    await button(page, /^(Alerts|Notifications)/).click();
    await button(page, /네, 갑니다/).click();

    const reply = group(page, '한지우');
    await expect(text(reply, '네, 갑니다')).toBeVisible();
    await expect(reply).not.toContainText('보강 안내');
    await button(reply, 'Show all').click();
    await expect(reply).toContainText('> 보강 안내');
    await expect
        .poll(() => instructor.all('/notifications'))
        .toMatchObject([{type: 'parent:replied', readAt: expect.any(String)}]);
});

test('should write in Korean under a Korean label', async ({backend, academy, local, open}) => {
    const parent = await addParent(academy.director);
    const page = await open(academy.instructor, {path: `parents/${parent.id}`, language: 'ko', colorScheme: 'dark'});
    await field(page, '메시지').fill('안녕하세요');
    await button(page, '보내기').click();
    await expect(group(page, 'Teacher Lee 선생님')).toContainText('전송 중');
    await exchangeMessages(backend);
    await expect(group(page, 'Teacher Lee 선생님')).toContainText('전송됨');
    expect(local.phone.sent[0].text).toBe('[Sample Academy] Teacher Lee 선생님\n안녕하세요');
    await expectAccessible(page);
});

test('should return to the Parents list after a deep link, a reload and the browser’s Back', async ({
    academy,
    open,
}) => {
    const parent = await addParent(academy.director);
    await addParent(academy.director, {name: '오수진', studentName: '오민재'});
    const page = await open(academy.instructor, {path: `parents/${parent.id}`, expectedErrors: /404/});
    const expectList = async () => {
        await expect(heading(page, 'Parents')).toBeVisible();
        await expect(page).toHaveURL(/\/app\/parents$/);
    };
    await expect(heading(page, '한지우')).toBeVisible();
    await button(page, 'Back').click();
    await expectList();

    await field(page, 'Search by name or number').fill('도윤');
    await expect(button(page, /오수진/)).toBeHidden();
    await expectAccessible(page);
    for (const [isReloaded, goBack] of [
        [false, () => page.goBack()],
        [true, () => page.goBack()],
        [true, () => button(page, 'Back').click()],
    ]) {
        await button(page, /한지우/).click();
        await expect(page).toHaveURL(new RegExp(parent.id));
        if (isReloaded) await page.reload();
        await expect(heading(page, '한지우')).toBeVisible();
        await goBack();
        await expectList();
    }

    await page.goto('parents/deleted');
    await expect(text(page, 'This no longer exists.')).toBeVisible();
    await button(page, 'Back').click();
    await expectList();
});

test('should reach a long thread’s first message, and come back down on sending', async ({
    academy,
    local: _local,
    open,
}) => {
    const parent = await addParent(academy.director);
    for (let count = 1; count <= 70; count += 1) await writeTo(academy.director, parent, 'sms', `No. ${count}`);
    const page = await open(academy.instructor, {path: `parents/${parent.id}`});
    await expect(text(page, 'No. 70')).toBeInViewport();
    await page.mouse.move(200, 300);
    await expect(async () => {
        await page.mouse.wheel(0, -1500);
        await expect(text(page, 'No. 1')).toBeInViewport({timeout: 300});
    }).toPass({intervals: [50], timeout: 60_000});

    await field(page, 'Message').fill('Newest');
    await button(page, 'Send').click();
    await expect(group(page, 'Teacher Lee teacher')).toBeInViewport();
});

test('should keep a message that cannot be sent offline, and delete a parent with a draft open', async ({
    academy,
    open,
}) => {
    const parent = await addParent(academy.director);
    const page = await open(academy.director, {
        path: `parents/${parent.id}`,
        expectedErrors: /ERR_INTERNET|WebSocket|404/,
    });
    await field(page, 'Message').fill('연결이 없어요');
    await page.context().setOffline(true);
    await button(page, 'Send').click();
    await expect(text(page, /^The server cannot be reached/)).toBeVisible();
    await expect(field(page, 'Message')).toHaveValue('연결이 없어요');
    await page.context().setOffline(false);

    await button(page, 'Edit parent').click();
    await button(page, 'Delete parent').click();
    await button(dialog(page, /Delete 한지우/), 'Delete').click();
    await expect(text(page, 'No parents yet. Add one to write to them.')).toBeVisible();
    await expect(button(page, 'Discard')).toBeHidden();
});

test('should show which channels work, and what became of an invite’s code', async ({
    backend,
    academy,
    local,
    open,
}) => {
    local.phone.behaviour.status = 500;
    const page = await open(academy.director, {path: 'invite'});
    await fillIn(page, {Name: '최유나', Phone: '010-5555-6666'});
    await button(page, 'Invite').click();
    await expect(group(page, 'SMS')).toContainText('Sending');
    await exchangeMessages(backend);
    await expect(group(page, 'SMS')).toContainText('The messaging service reported an error.');
    await expectAccessible(page);

    const settings = await open(academy.director, {path: 'academy'});
    await expect(group(settings, 'SMS')).toContainText('Not working');
    await expect(group(settings, 'Sending e-mail')).toContainText('Working');
    await expect(group(settings, 'E-mail replies')).toContainText('Working');
    await expectAccessible(settings);
    local.phone.behaviour.status = null;
    await button(settings, 'Check again').click();
    await expect(group(settings, 'SMS')).toContainText('Working');

    await button(page, 'Send a new code').click();
    await expect(group(page, 'SMS')).toContainText('Sending');
    await exchangeMessages(backend);
    await expect(group(page, 'SMS')).toContainText('Sent');
    await expect(text(page, /code (\w{6})/.exec(local.phone.sent[0].text)[1])).toBeVisible();
});
