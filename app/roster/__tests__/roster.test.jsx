import {screen, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';
import {assignTask, hire, joinWithCode} from '@/testing/academy';
import {draftContract} from '@/testing/contracts';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';
import {addEvent, between} from '@/testing/schedule';

const world = setUpApp();

const pathOf = ({membership}) => `/members/${membership.id}`;

const openMember = async (name) => {
    await launch(world.director);
    await goTo('Roster');
    await press(name);
};

const askToJoin = (displayName) => joinWithCode(world.backend.url, world.director.academy.inviteCode, {displayName});

it('should set the first pay from the start, and a change from a chosen month', async () => {
    await openMember('Teacher Lee');
    await press('Set pay');
    await type('Amount (won)', '15.000');
    await press('Save');
    await screen.findByText('Enter whole won, like 15,000.');
    await type('Amount (won)', '15,000원');
    await press('Save');
    await screen.findByText('15,000 won an hour');

    await press('Change pay');
    await press('Monthly', 'radio');
    await type('Amount (won)', '2400000');
    await press('Next');
    await press('Save');
    expect(await screen.findByText('From April 2027')).toBeOnTheScreen();
    expect((await world.director.get(pathOf(world.instructor))).payRates).toMatchObject([
        {fromMonth: '0000-01', payType: 'hourly', payAmount: 15000},
        {fromMonth: '2027-04', payType: 'monthly', payAmount: 2400000},
    ]);
});

it('should show a bank account masked, and remove it when emptied', async () => {
    await openMember('Teacher Lee');
    await press('Set account');
    await type('Bank and account number', '국민 123456-01-234567');
    await press('Save');
    expect(await screen.findByText('국민 ******-**-**4567')).toBeOnTheScreen();

    await press('Change account');
    await type('Bank and account number', '');
    await press('Save');
    await screen.findByRole('button', {name: 'Set account'});
    expect((await world.director.get(pathOf(world.instructor))).bankMasked).toBeNull();
});

it('should list only that instructor’s contracts and tasks, and offer a handover after removal', async () => {
    const {director, instructor, colleague} = world;
    await assignTask(director, instructor, {title: 'Own task'});
    await assignTask(director, colleague, {title: 'Other task'});
    await draftContract(director, instructor);
    await draftContract(director, colleague, {payAmount: 99000});
    await openMember('Teacher Lee');

    await screen.findByText('Own task');
    await screen.findByText('15,000 won an hour');
    expect(screen.queryByText(/Other task|99,000/)).toBeNull();

    await press('Remove instructor');
    await screen.findByText('Remove Teacher Lee?');
    await press('Remove instructor');
    expect(await screen.findByRole('button', {name: /hand.*over/i})).toBeOnTheScreen();
    expect((await director.get(pathOf(instructor))).status).toBe('inactive');
});

it('should keep a typed pay when the invited instructor joins meanwhile', async () => {
    const {director, backend} = world;
    const invite = await director.post('/invites', {name: 'Teacher Choi'});
    await openMember('Teacher Choi');
    await press('Set pay');
    await type('Amount (won)', '18,000');

    await joinWithCode(backend.url, invite.code, {displayName: 'Teacher Choi'});
    await screen.findByText('Remove instructor');

    expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('18,000');
    await press('Save');
    await screen.findByText('18,000 won an hour');
});

it('should decline one request from its page, and admit another from the Roster', async () => {
    const [stranger, known] = [await askToJoin('Stranger'), await askToJoin('Teacher Choi')];
    await openMember('Stranger');
    await press('Decline');
    await screen.findByText('Decline Stranger?');
    await press('Decline');
    await press('Admit Teacher Choi');

    await waitFor(() => expect(screen.queryAllByText(/^(Stranger|Waiting)$/).length).toBe(0));
    expect((await known.get('/me')).membership.status).toBe('active');
    expect((await stranger.get('/me')).membership.status).toBe('inactive');
});

it('should show an instructor their own pay and masked account', async () => {
    const {director, instructor} = world;
    await director.patch(pathOf(instructor), {payType: 'hourly', payAmount: 15000, bankAccount: '110-123-456789'});
    await launch(instructor);
    await goTo('Profile');
    expect(await screen.findByText('15,000 won an hour')).toBeOnTheScreen();
    expect(screen.getByText('***-***-**6789')).toBeOnTheScreen();
});

it('should say so when a member does not exist', async () => {
    await launch(world.director);
    await goTo('InstructorDetail', {membershipId: 'gone'});
    expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
});

it('should renew an expired invite, and withdraw it', async () => {
    const {director, backend} = world;
    const invite = await director.post('/invites', {name: 'Teacher Choi', phone: '01012345678'});
    await backend.advance('2027-03-15 09:00');
    await openMember('Teacher Choi');
    await screen.findByText('This code has expired. Make a new one.');
    expect(screen.getByText('010-1234-5678')).toBeOnTheScreen();

    await press('New code');
    await screen.findByText('Works once, until Mon 29 Mar 09:00');
    const {inviteCode} = await director.get(pathOf(invite));
    expect(screen.getByText(inviteCode)).toBeOnTheScreen();

    await press('Withdraw invite');
    await screen.findByText('Withdraw the invite for Teacher Choi?');
    await press('Withdraw invite');
    await waitFor(() => expect(screen.queryAllByText('Teacher Choi').length).toBe(0));
    await expect(joinWithCode(backend.url, inviteCode)).rejects.toThrow('unknown_code');
});

it('should admit someone as the person of their invite, and correct their number', async () => {
    const {director} = world;
    await director.post('/invites', {name: 'Teacher Jung'});
    await director.post('/invites', {name: 'Teacher Choi', phone: '01055556666'});
    const applicant = await askToJoin('Teacher Choi');
    await launch(director);
    await goTo('InstructorDetail', {membershipId: applicant.membership.id});
    await press('Admit');
    await press('Teacher Choi · 010-5555-6666');
    await screen.findByText('010-5555-6666');

    await press('Change phone number');
    await type('Phone', '010 5555 7777');
    await press('Save');
    expect(await screen.findByText('010-5555-7777')).toBeOnTheScreen();
    expect((await director.all('/members')).filter(({displayName}) => displayName === 'Teacher Choi')).toHaveLength(1);
});

it('should tell namesakes apart, and name what a removal touches', async () => {
    const {director, instructor} = world;
    const namesake = await hire(director, 'Teacher Lee');
    await director.patch(pathOf(instructor), {phone: '01055551111'});
    await director.patch(pathOf(namesake), {phone: '01055552222'});
    await addEvent(director, {instructorIds: [namesake.id], ...between('2027-04-01 16:00', '2027-04-01 17:00')});
    await director.post('/shifts', {membershipId: namesake.membership.id, weekday: 1, start: '14:00', end: '19:00'});
    await namesake.post('/work-records/clock-in');

    await openMember('Teacher Lee (2222)');
    await press('Remove instructor');
    await screen.findByText('Remove Teacher Lee (2222)?');
    expect(screen.getByText(/1 coming class.*weekly shift is deleted.*running clock stops/s)).toBeOnTheScreen();
});

it('should promise no message where nothing is set up, and share no link to this very device', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
    await launch(world.director);
    await goTo('Invite');
    await screen.findByText(/Nothing is sent, since this academy has no SMS or e-mail/);
    await type('Name', '최유나');
    await type('Phone', '01055556666');
    await press(/^Invite$/);
    await screen.findByText('The code was not sent. Copy or share it.');
    expect(screen.queryByText('Failed')).toBeNull();
    await press('Share');
    await waitFor(() => expect(share.mock.lastCall[0].message).toMatch(/with the code \w{6}$/));
});
