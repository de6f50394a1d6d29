import assert from 'node:assert/strict';
import {test} from 'node:test';
import {joinWithCode, PASSWORD, signUpDirector} from '../../../../testing/academy.js';
import {addParent, threadOf} from '../../../../testing/parents.js';
import {reachableAcademyFor} from '../../../../testing/reachable.js';
import {readTables, sceneFor} from '../../../../testing/scene.js';

const NEW_PASSWORD = 'another-password';

const setUp = async (t) => {
    const scene = await reachableAcademyFor(t);
    const {anonymous} = scene.backend;
    const {email} = scene.instructor.user;
    const askForCode = async () => {
        await anonymous.post('/auth/reset-code', {email: ` ${email.toUpperCase()}`});
        const [[to, text]] = await scene.send();
        assert.equal(to, email);
        return /: (\w{6})\n/.exec(text)[1];
    };
    const reset = (code, fields) =>
        anonymous.refusal('POST', '/auth/reset-password', {email, code, password: NEW_PASSWORD, ...fields});
    return {...scene, anonymous, email, askForCode, reset};
};

const [DONE, WRONG] = ['204 undefined', '400 wrong_reset_code'];

test('should set a new password once with the mailed code, and tell every device why it is signed out', async (t) => {
    const {backend, anonymous, instructor, colleague, email, askForCode, reset} = await setUp(t);
    const code = await askForCode();
    assert.ok(!JSON.stringify(await readTables(backend)).includes(code));
    assert.equal(await reset(code, {email: colleague.user.email}), WRONG);
    assert.equal(await reset(code, {password: 'short'}), '400 too_short');

    assert.deepEqual((await Promise.all([reset(code.toLowerCase()), reset(code)])).sort(), [DONE, WRONG]);
    assert.deepEqual((await instructor.send('GET', '/me')).body.error.details, {reason: 'password'});
    assert.equal(await anonymous.refusal('POST', '/auth/login', {email, password: PASSWORD}), '401 wrong_credentials');
    assert.equal((await anonymous.post('/auth/login', {email, password: NEW_PASSWORD})).user.id, instructor.id);
});

test('should end a code at the next one, after 15 minutes, and at a change of password', async (t) => {
    const {backend, instructor, askForCode, reset} = await setUp(t);
    const [first, second] = [await askForCode(), await askForCode()];
    assert.equal(await reset(first), WRONG);
    backend.setTime('2027-03-01 08:15');
    assert.equal(await reset(second), WRONG);
    const third = await askForCode();
    await instructor.post('/me/password', {currentPassword: PASSWORD, newPassword: PASSWORD});
    assert.equal(await reset(third), WRONG);
});

test('should answer alike, and mail nothing, for anyone who was never on that academy’s staff', async (t) => {
    const {backend, anonymous, director, send} = await setUp(t);
    const others = [await signUpDirector(backend.url), await joinWithCode(backend.url, director.academy.inviteCode)];
    for (const email of ['nobody@example.com', ...others.map(({user}) => user.email)])
        assert.deepEqual(await anonymous.post('/auth/reset-code', {email}), {isMailSetUp: true});
    assert.deepEqual(await send(), []);
});

test('should allow an account five mails an hour and ten wrong codes', async (t) => {
    const {anonymous, email, askForCode, reset} = await setUp(t);
    let code;
    for (let mails = 0; mails < 5; mails += 1) code = await askForCode();
    assert.equal(await anonymous.refusal('POST', '/auth/reset-code', {email}), '429 too_often');
    for (let guesses = 0; guesses < 10; guesses += 1) assert.equal(await reset('000000'), WRONG);
    assert.equal(await reset(code), '429 too_often');
});

test('should sign in at once with the new password, after ten wrong guesses at the old one', async (t) => {
    const {anonymous, email, askForCode, reset} = await setUp(t);
    const logIn = () => anonymous.refusal('POST', '/auth/login', {email, password: NEW_PASSWORD});
    for (let guesses = 0; guesses < 10; guesses += 1) await logIn();
    const code = await askForCode();
    assert.deepEqual([await reset('000000'), await logIn()], [WRONG, '429 too_often']);
    assert.deepEqual([await reset(code), await logIn()], [DONE, '200 undefined']);
});

test('should keep an answer that quotes the code from a director who made that address a parent’s', async (t) => {
    const {backend, anonymous, director, email, mail} = await setUp(t);
    const contact = await addParent(director, {email});
    await anonymous.post('/auth/reset-code', {email});
    await backend.jobs.runNow('email out');
    const [{messageId, text}] = mail.sent;
    await mail.receive({from: email, inReplyTo: messageId, text: `I did not ask for this.\n\n> ${text}`});
    await mail.receive({from: email, text: 'My son is ill today.'});
    await backend.jobs.runNow('email in');
    assert.deepEqual(
        (await threadOf(director, contact)).map(({body}) => body),
        ['My son is ill today.'],
    );
});

test('should say so where the server has no mail', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    assert.deepEqual(await backend.anonymous.post('/auth/reset-code', instructor.user), {isMailSetUp: false});
});
