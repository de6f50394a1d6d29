import {assignTask, PASSWORD, signUpDirector} from '../testing/academy.js';
import {exchangeMessages} from '../testing/channels/index.js';
import {button, dialog, expect, expectAccessible, field, fillIn, tab, test, text} from './support/fixtures.js';

test.use({backendOptions: {env: {PUBLIC_URL: 'https://academy.example.com'}}});

test('should text an unread task, and lead from its link through sign-in to the task', async ({
    backend,
    academy: {director, instructor},
    local,
    open,
}) => {
    const desk = await open(director, {path: 'academy'});
    const fallback = desk.getByRole('switch', {name: 'Send unread alerts by SMS or e-mail'});
    await fallback.click();
    await expect(fallback).toBeChecked();
    await expectAccessible(desk);

    const own = await open(instructor, {path: 'profile'});
    await button(own, 'Change phone number').click();
    await field(own, 'Phone').fill('01055556666');
    await button(dialog(own), 'Save').click();
    await expect(text(own, '010-5555-6666')).toBeVisible();
    await assignTask(director, instructor, {description: 'Rooms 1 and 2'});
    await own.goto('alerts');
    await expect(button(own, /^Director Kim gave you a task.*New$/)).toBeVisible();
    await expectAccessible(own);

    backend.setTime('2027-03-01 08:10');
    await backend.jobs.runNow('alert fallback');
    await exchangeMessages(backend);
    const page = await open(undefined, {path: local.phone.sent[0].text.split('/app/')[1]});
    await expect(text(page, 'Sign in to open the task.')).toBeVisible();
    await fillIn(page, {'E-mail': instructor.user.email, Password: PASSWORD});
    await button(page, 'Sign in').click();
    await expect(text(page, 'Rooms 1 and 2')).toBeVisible();
    await expect(text(own, 'New')).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(button(page, 'Alerts')).toBeVisible();
});

test('should reset a forgotten password by e-mail, and tell the other device why it is signed out', async ({
    backend,
    academy: {instructor},
    local,
    open,
}) => {
    const old = await open(instructor, {expectedErrors: /status of 401/});
    const page = await open();
    await field(page, 'E-mail').fill(instructor.user.email);
    await button(page, 'Forgot your password?').click();
    await button(page, 'Send code').click();
    await field(page, 'New password').fill('another-password');
    await exchangeMessages(backend);
    await field(page, 'Code from the e-mail').fill(/: (\w{6})\n/.exec(local.mail.sent[0].text)[1]);
    await expectAccessible(page);
    await button(page, 'Save and sign in').click();
    await expect(tab(page, 'Home')).toBeVisible();
    await expect(text(old, /^This device was signed out because/)).toBeVisible();
});

test('should join a second academy from More, and open its Home', async ({backend, academy: {instructor}, open}) => {
    const other = await signUpDirector(backend.url, {academyName: 'Second Academy'});
    const page = await open(instructor, {path: 'more'});
    await button(page, 'Switch or join an academy').click();
    await field(page, 'Invite code').fill((await other.post('/invites', {name: 'Lee'})).code);
    await button(page, 'Join with code').click();
    await expect(button(page, 'Switch to Second Academy')).toBeVisible();
    await expectAccessible(page);
    await assignTask(other, instructor, {title: 'At the second'});

    await button(page, 'Switch to Second Academy').click();
    await expect(text(page, 'At the second')).toBeVisible();
    await page.reload();
    await expect(text(page, 'At the second')).toBeVisible();
});
