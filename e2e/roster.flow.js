import {assignTask, joinWithCode, seoulIso} from '../testing/academy.js';
import {button, dialog, expect, expectAccessible, field, group, region, tab, test, text} from './support/fixtures.js';

const openMember = (page, name) => button(group(page, name), new RegExp(`^${name}`)).click();

test('should keep an instructor’s pay and account, show them their own, and remove them', async ({
    backend,
    academy,
    open,
}) => {
    const {director, instructor} = academy;
    await assignTask(director, instructor);
    backend.setTime('2027-03-01 20:00');
    await instructor.post('/work-records', {
        clockIn: seoulIso('2027-03-01 14:00'),
        clockOut: seoulIso('2027-03-01 18:30'),
    });
    const page = await open(director, {path: 'roster'});
    await openMember(page, 'Teacher Lee');
    await expect(region(page, 'Tasks')).toContainText('Mark the vocabulary test');
    await expect(region(page, /^Work/)).toContainText('18:30');

    await button(page, 'Set pay').click();
    await field(page, 'Amount (won)').fill('15,000원');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await button(page, 'Set account').click();
    await field(page, 'Bank and account number').fill('국민 123456-01-234567');
    await button(page, 'Save').click();
    await expect(region(page, 'Pay')).toContainText('국민 ******-**-**4567');
    await expectAccessible(page);

    const own = await open(instructor, {path: 'profile'});
    await expect(region(own, 'Pay')).toContainText(/15,000 won an hour.*4567/);
    await expectAccessible(own);
    await own.close();

    await button(page, 'New contract').click();
    await expect(field(page, 'Amount (won)')).toHaveValue('15,000');
    await button(page, 'Back').click();

    await button(page, 'Remove instructor').click();
    await button(dialog(page), 'Remove instructor').click();
    await expect(button(page, /hand.*over/i)).toBeInViewport();
    await button(page, 'All tasks').click();
    await expect(button(page, /: Teacher Lee$/)).toBeVisible();
    await tab(page, 'Roster').click();
    await expect(group(page, 'Teacher Lee')).toContainText('Inactive');
});

test('should admit someone as the person of their invite, and renew and withdraw an invite', async ({
    backend,
    academy,
    open,
}) => {
    const {director} = academy;
    await joinWithCode(backend.url, director.academy.inviteCode, {displayName: 'Teacher Choi'});
    const {code} = await director.post('/invites', {name: 'Teacher Jung'});
    await director.post('/invites', {name: 'Ms Choi', phone: '01055556666'});
    const page = await open(director, {path: 'roster'});
    await expect(group(page, 'Teacher Choi')).toContainText('Waiting');
    await expectAccessible(page);
    await button(page, 'Admit Teacher Choi').click();
    await button(dialog(page), 'Ms Choi · 010-5555-6666').click();
    await expect(group(page, 'Teacher Choi')).toContainText('Active');
    await expect(group(page, 'Ms Choi')).toHaveCount(0);

    await openMember(page, 'Teacher Jung');
    await expect(region(page, 'Invite code')).toContainText(code);
    await expect(text(page, 'Works once, until Mon 15 Mar 08:00')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'New code').click();
    await button(dialog(page), 'New code').click();
    await expect(region(page, 'Invite code')).not.toContainText(code);

    await button(page, 'Withdraw invite').click();
    await button(dialog(page), 'Withdraw invite').click();
    await expect(group(page, 'Teacher Lee')).toBeVisible();
    await expect(group(page, 'Teacher Jung')).toHaveCount(0);
});
