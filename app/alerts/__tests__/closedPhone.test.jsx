import {act, cleanup, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {startHttpSession} from '@/services/http';
import {PushGateway} from '@/services/pushGateway';
import '@/stores/background';
import {closeCache} from '@/stores/cache';
import {closeOutbox, queueComplete} from '@/stores/outbox';
import {whenStored} from '@/stores/outboxStore';
import {whenRung} from '@/stores/ringer';
import {signOut, useSession} from '@/stores/session';
import {assignTask, PASSWORD, reportTask, setRule} from '@/testing/academy';
import {createClient} from '@/testing/client';
import {goTo, launch, setUpApp} from '@/testing/jest/app';
import {system} from '@/testing/jest/backgroundTasks';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {phone} from '@/testing/jest/notifications';

const world = setUpApp();

beforeEach(async () => {
    await whenRung();
    phone.reset();
    system.reset();
    AppState.currentState = 'active';
});
afterEach(restoreRequests);

const rung = () => phone.rung.map(({title, body}) => `${title}: ${body.split('\n')[0]}`);

const open = async (account) => {
    AppState.currentState = 'active';
    await launch(account);
    await waitFor(() => expect([...system.registered.values()]).toEqual([{minimumInterval: 15}]));
};

/** Leaves nothing of the app but what it stored. */
const kill = async () => {
    cleanup();
    startHttpSession('');
    await Promise.all([whenStored(), whenRung()]);
    closeOutbox();
    closeCache();
    useSession.setState({isReady: false, account: null, departure: null});
    AppState.currentState = 'background';
};

it('should send the queue, renew the reminders and show each new alert once, with no screen', async () => {
    const {director, instructor} = world;
    const known = await assignTask(director, instructor, {title: 'Known', subItems: []});
    await open(instructor);
    await screen.findByRole('button', {name: 'Alerts, 1'});
    await goTo('Notifications');
    await screen.findByText('Director Kim gave you a task');
    interceptRequests(() => 'droppedRequest');
    act(() => queueComplete(known));
    await kill();
    await assignTask(director, instructor, {title: 'Lock up'});
    expect([await system.wake(), rung()]).toEqual([['Failed'], []]);

    restoreRequests();
    const received = jest.fn();
    const stop = PushGateway.onReceive(received);
    expect(await system.wake()).toEqual(['Success']);
    expect((await instructor.get(`/tasks/${known.id}`)).status).toBe('done');
    expect([...phone.pending.values()].map(({content}) => content.title)).toEqual(['Known and 1 more']);

    await kill();
    await system.wake();
    stop();
    expect(rung()).toEqual(['Director Kim gave you a task: Lock up']);
    expect(received).toHaveBeenCalledTimes(1);
});

it('should open the task of the alert whose tap started the app', async () => {
    const {director, instructor} = world;
    await open(director);
    await kill();
    await reportTask(instructor, await assignTask(director, instructor, {title: 'Lock up', description: 'Both doors'}));
    await system.wake();
    expect(rung()).toEqual(['Teacher Lee reported completion: Lock up']);

    phone.tap([...phone.showing.keys()][0]);
    await open(director);
    expect(await screen.findByText('Both doors')).toBeOnTheScreen();
    expect(phone.lastTap).toBeNull();
});

it('should take an alert off the screen once it is read on another device', async () => {
    const {director, instructor} = world;
    await open(instructor);
    await kill();
    const task = await assignTask(director, instructor);
    await system.wake();
    expect(phone.showing.size).toBe(1);
    await instructor.post('/notifications/read', {subjectId: task.id});
    await system.wake();
    expect(phone.showing.size).toBe(0);
});

it('should show what its socket brings just after it was put away, and leave it unread', async () => {
    const {director, instructor} = world;
    const task = await assignTask(director, instructor, {title: 'Lock up'});
    const expectUnread = async (count) => expect(await instructor.get('/notifications/unread')).toEqual({count});
    await open(instructor);
    await goTo('TaskDetail', {taskId: task.id});
    await waitFor(() => expectUnread(0));

    AppState.currentState = 'background';
    await director.post(`/tasks/${task.id}/comments`, {text: 'The back door too'});
    await waitFor(() => expect(phone.rung).toHaveLength(1));
    await system.wake();
    expect(phone.rung).toMatchObject([{title: 'Director Kim commented', body: 'Lock up\n“The back door too”'}]);
    await expectUnread(1);
});

it('should stop at a sign-out', async () => {
    await open(world.instructor);
    await act(signOut);
    await whenRung();
    expect(system.registered.size).toBe(0);
});

it('should stop when it finds its token ended, and say why at the next start', async () => {
    const {backend, instructor} = world;
    await open(instructor);
    await kill();
    const account = await backend.anonymous.post('/auth/login', {email: instructor.user.email, password: PASSWORD});
    await createClient(backend.url, account).post('/me/password', {currentPassword: PASSWORD, newPassword: PASSWORD});
    expect([await system.wake(), system.registered.size]).toEqual([['Failed'], 0]);

    await kill();
    await launch(backend.anonymous);
    expect(await screen.findByText(/^This device was signed out because the account’s password/)).toBeOnTheScreen();
});

it('should say so where the system wakes no app', async () => {
    system.restrict();
    await launch(world.director);
    await goTo('Reminders');
    expect(await screen.findByText(/^This phone does not let the closed app look for news/)).toBeOnTheScreen();
});

it('should not repeat a recurring task that has rung, but show one that it could not foresee', async () => {
    const {backend, director, instructor} = world;
    const rule = await setRule(director, instructor);
    await open(instructor);
    await waitFor(() => expect(phone.pending.size).toBe(60));
    await kill();
    await setRule(director, instructor, {template: {title: 'Air the rooms'}});

    await backend.advance('2027-03-01 09:00');
    phone.ring(`${rule.id} 2027-03-01`);
    await system.wake();
    expect(rung()).toEqual(['Take attendance: Recurring task · Due: Today 23:59', 'New task: Air the rooms']);
});
