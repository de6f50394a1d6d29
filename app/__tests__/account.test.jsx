import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {setPreferences} from '@/stores/preferences';
import {assignTask, joinWithCode, newEmail, PASSWORD, seoul, seoulIso, signUpDirector} from '@/testing/academy';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';

const world = setUpApp();
afterEach(restoreRequests);

it('should wait after joining with the academy’s code, and open once admitted', async () => {
    await launch(world.backend.anonymous);
    await press('Join with code');
    await type('Invite code', world.director.academy.inviteCode.toLowerCase());
    await type('Your name', 'Newcomer');
    await type('E-mail', newEmail());
    await type('Password', 'short');
    await press('Join with code');
    await screen.findByText('Use at least 8 characters.');
    await type('Password', PASSWORD);
    await press('Join with code');

    await screen.findByText(/^Waiting for the director/);
    const member = (await world.director.all('/members')).find(({displayName}) => displayName === 'Newcomer');
    await world.director.post(`/members/${member.id}/admit`);
    expect(await screen.findByText(/^Nothing to do today/)).toBeOnTheScreen();
});

it('should ask which academy to open', async () => {
    const {instructor, backend} = world;
    const other = await signUpDirector(backend.url, {academyName: 'Second Academy'});
    await joinWithCode(backend.url, (await other.post('/invites', {name: 'Lee'})).code, {email: instructor.user.email});
    await assignTask(world.director, instructor, {title: 'At the first academy'});
    await launch(backend.anonymous);
    await type('E-mail', instructor.user.email);
    await type('Password', PASSWORD);
    await press('Sign in');
    await screen.findByRole('button', {name: 'Second Academy'});
    await press('Sample Academy');
    expect(await screen.findByText('At the first academy')).toBeOnTheScreen();
});

it('should leave a removed instructor only More', async () => {
    await launch(world.instructor);
    await screen.findByText(/^Nothing to do today/);
    await world.director.delete(`/members/${world.instructor.membership.id}`);
    await screen.findByText(/^You are no longer on this academy’s staff\. You can/);
    expect(screen.getAllByRole('tab').length).toBe(1);
});

it('should change the name and the password, and stay signed in after a wrong one', async () => {
    const {instructor, backend} = world;
    await launch(instructor);
    await goTo('Profile');
    await type('Your name', 'Renamed');
    await press('Save');
    await screen.findByText('Saved');
    await press('Change password');
    await type('Current password', 'not-the-password');
    await type('New password', 'another-password');
    await press('Save');
    await screen.findByText('The current password is wrong.');
    await type('Current password', PASSWORD);
    await press('Save');
    await screen.findByText('Password changed');

    const {user} = await backend.anonymous.post('/auth/login', {
        email: instructor.user.email,
        password: 'another-password',
    });
    expect(user.displayName).toBe('Renamed');
});

it('should switch to Korean at once', async () => {
    await launch(world.director);
    await press('More', 'tab');
    await press('한국어', 'radio');
    expect(await screen.findByRole('tab', {name: '더보기'})).toBeOnTheScreen();
    await act(async () => setPreferences({language: 'device'}));
});

const pickOnPhone = async (label, instant) => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await press(label);
    const options =
        Platform.OS === 'android' ? open.mock.lastCall[0] : screen.UNSAFE_getByProps({display: 'spinner'}).props;
    expect(options.timeZoneName).toBe('Asia/Seoul');
    await act(async () => options.onValueChange({}, new Date(instant)));
    if (Platform.OS === 'ios') await press('Done');
};

it('should take a deadline from the system’s pickers in Seoul time, and save once despite a time-out', async () => {
    await launch(world.director);
    await press('New task');
    await type('Title', 'Order books');
    await press('Teacher Lee', 'checkbox');
    await pickOnPhone('Deadline date', seoul('2027-03-05 00:30'));
    await pickOnPhone('Deadline time', seoul('2027-03-01 07:15'));

    const fates = ['timeout', 'droppedReply'];
    interceptRequests(({method, url}) => (method === 'post' && url.startsWith('/tasks') ? fates.shift() : 'pass'));
    await press('Save');
    await screen.findByText('The server is taking too long to answer.');
    await press('Retry');
    await screen.findByText(/^The server cannot be reached/);
    await press('Save');

    await screen.findByText('History and comments');
    expect((await world.director.all('/tasks')).map((task) => task.dueAt)).toEqual([seoulIso('2027-03-05 07:15')]);
});

it('should ask before an edited form is left, and filter the list', async () => {
    const {director, instructor, colleague} = world;
    await assignTask(director, instructor, {title: 'For Lee'});
    await assignTask(director, colleague, {title: 'For Park'});
    await launch(director);
    await press('Tasks', 'tab');
    await press('New task');
    await type('Title', 'Unfinished');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unfinished');
    await press('Back');
    await press('Discard');

    await screen.findByText('For Lee');
    await press('Assignee');
    await press('Teacher Park', 'radio');
    await screen.findByText('For Park');
    expect(screen.queryByText('For Lee')).not.toBeOnTheScreen();
});
