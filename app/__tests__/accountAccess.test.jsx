import {act, screen, waitFor} from '@testing-library/react-native';
import {queueComplete} from '@/stores/outbox';
import {assignTask, signUpDirector} from '@/testing/academy';
import {goTo, killAndReopen, launch, press, setUpApp, type} from '@/testing/jest/app';
import {failWrites, interceptRequests, restoreRequests} from '@/testing/jest/network';
import {storedText} from '@/testing/jest/storage';

const world = setUpApp();
afterEach(restoreRequests);

const expectRevoked = (person) =>
    waitFor(async () => expect(await person.refusal('GET', '/me')).toBe('401 signed_out'));

const joinFromMore = async (code) => {
    await press('More', 'tab');
    await press('Switch or join an academy');
    await type('Invite code', code);
    await press('Join with code');
};

it('should join and switch from More, and keep each academy’s queue apart', async () => {
    const {backend, director, instructor} = world;
    const other = await signUpDirector(backend.url, {academyName: 'Second Academy'});
    const task = await assignTask(director, instructor, {title: 'At the first', subItems: []});
    await launch(instructor);
    await joinFromMore((await other.post('/invites', {name: 'Lee'})).code);
    await screen.findByText('You have joined, and can switch to it.');
    await assignTask(other, instructor, {title: 'At the second'});

    interceptRequests(({method}) => (method === 'patch' ? 503 : 'pass'));
    act(() => queueComplete(task));
    await press('Switch to Second Academy');
    await screen.findByText('1 item is not sent yet');
    await press(/^Switch anyway$/);
    await screen.findByText('At the second');
    expect(screen.queryByText('At the first')).toBeNull();
    restoreRequests();
    await expectRevoked(instructor);

    await goTo('Academies');
    await screen.findByText('Instructor · 1 unread alert');
    expect((await director.get(`/tasks/${task.id}`)).status).toBe('todo');
    await press('Switch to Sample Academy');
    await waitFor(async () => expect((await director.get(`/tasks/${task.id}`)).status).toBe('done'));
});

it('should lead back from an academy that has not admitted its user yet', async () => {
    const other = await signUpDirector(world.backend.url, {academyName: 'Second Academy'});
    await launch(world.instructor);
    await joinFromMore(other.academy.inviteCode);
    await press('Switch to Second Academy');
    await screen.findByText(/^Waiting for the director/);
    await press('Switch or join an academy');
    await press('Switch to Sample Academy');
    expect(await screen.findByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
});

it('should revoke the token of an offline sign-out at the next connection, also after a restart', async () => {
    const {backend, instructor} = world;
    await launch(instructor);
    const idle = interceptRequests(() => 'droppedRequest');
    await press('More', 'tab');
    await press('Sign out');
    await screen.findByRole('button', {name: 'Sign in'});
    await idle();
    expect(screen.queryByText(/^This device/)).toBeNull();
    expect((await instructor.send('GET', '/me')).status).toBe(200);

    restoreRequests();
    await killAndReopen(backend.anonymous);
    await expectRevoked(instructor);
    await waitFor(async () => expect(await storedText()).not.toContain(instructor.token));
});

it('should say that a sign-in has ended, and that a server without mail cannot reset a password', async () => {
    await launch(world.instructor);
    await world.instructor.post('/auth/logout');
    await screen.findByText(/^This device’s sign-in has ended/);
    await type('E-mail', world.instructor.user.email);
    await press('Forgot your password?');
    await press('Send code');
    expect(await screen.findByText(/^This server sends no e-mail/)).toBeOnTheScreen();
});

it('should reset a password with the mailed code and sign in, also when the reply is lost', async () => {
    const {backend, instructor} = world;
    await backend.connectChannels(instructor.academy.id);
    await launch(backend.anonymous);
    await type('E-mail', instructor.user.email);
    await press('Forgot your password?');
    await press('Send code');
    await type('Code from the e-mail', '000000');
    await type('New password', 'another-password');
    await press('Save and sign in');
    await screen.findByText(/^This code is wrong or has expired/);

    const [mail] = await backend.sendMail();
    await type('Code from the e-mail', /: (\w{6})\n/.exec(mail)[1]);
    failWrites('droppedReply');
    await press('Save and sign in');
    await screen.findByText(/^The server cannot be reached/);
    await press('Save and sign in');
    expect(await screen.findByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
});

it('should not call the code wrong when the choice of an academy was cancelled after a reset', async () => {
    const {backend, instructor} = world;
    const other = await signUpDirector(backend.url, {academyName: 'Second Academy'});
    await instructor.post('/me/academies', {code: (await other.post('/invites', {name: 'Lee'})).code});
    await backend.connectChannels(instructor.academy.id);
    await launch(backend.anonymous);
    await type('E-mail', instructor.user.email);
    await press('Forgot your password?');
    await press('Send code');
    await type('New password', 'another-password');
    await type('Code from the e-mail', /: (\w{6})\n/.exec((await backend.sendMail()).at(-1))[1]);
    await press('Save and sign in');
    await press('Cancel');

    await press('Save and sign in');
    await press('Second Academy');
    expect(await screen.findByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
});
