import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import '@/stores/background';
import {serverNow} from '@/stores/clock';
import {setOnline} from '@/stores/connection';
import {queueComplete} from '@/stores/outbox';
import {refresh} from '@/stores/queries';
import {signOut} from '@/stores/session';
import {assignTask, seoul, seoulIso, setRule} from '@/testing/academy';
import {goTo, launch, press, setUpApp} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {phone} from '@/testing/jest/notifications';

const world = setUpApp();

const UNDECIDED = {granted: false, canAskAgain: true};
const REFUSED = {granted: false, canAskAgain: false};

beforeEach(phone.reset);
afterEach(restoreRequests);

const pendingDates = () => [...phone.pending.keys()].map((id) => id.slice(-10)).sort();
const expectPending = (count) => waitFor(() => expect(phone.pending.size).toBe(count));
const expectFirstDate = (date) => waitFor(() => expect(pendingDates()[0]).toBe(date));

const launchWithRule = async () => {
    const rule = await setRule(world.director, world.instructor);
    await launch(world.instructor);
    return `/rules/${rule.id}`;
};

it('should ring at the server’s 09:00, whatever the phone’s clock reads', async () => {
    await launchWithRule();
    await expectPending(60);

    const [{content, trigger}] = phone.pending.values();
    expect([content.title, trigger.type]).toEqual(['Take attendance', 'date']);
    const onServerClock = trigger.date + serverNow() - Date.now();
    expect(Math.abs(onServerClock - seoul('2027-03-01 09:00'))).toBeLessThan(60_000);
});

it('should follow skips, closures and a reassignment', async () => {
    const {director, colleague} = world;
    const path = await launchWithRule();
    await expectFirstDate('2027-03-01');

    await director.post(`${path}/skips`, {date: '2027-03-01'});
    await expectFirstDate('2027-03-02');
    await director.post('/closures', {from: '2027-03-02', to: '2027-03-10'});
    await expectFirstDate('2027-03-11');
    await expectPending(60);
    await director.patch(path, {assigneeId: colleague.id});
    await expectPending(0);
});

it.each([
    ['a sign-out', () => act(signOut)],
    ['a 401', () => world.instructor.post('/auth/logout')],
    ['a removal', () => world.director.delete(`/members/${world.instructor.membership.id}`)],
])('should cancel them on %s', async (_cause, end) => {
    await launchWithRule();
    await expectPending(60);
    await end();
    await expectPending(0);
});

it('should cancel at launch what an interrupted sign-out left', async () => {
    phone.pending.set('left over', {identifier: 'left over'});
    await launch({url: world.backend.url});
    await expectPending(0);
});

it('should keep them when the app is closed', async () => {
    await launchWithRule();
    await expectPending(60);
    screen.unmount();
    await new Promise(setImmediate);
    expect(phone.pending.size).toBe(60);
});

it('should leave none when a sign-out comes in the middle of a rebuild', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    phone.beforeSchedule = jest.fn(() => phone.pending.size === 30 && held);
    await launchWithRule();
    await expectPending(30);

    await act(signOut);
    release();
    await waitFor(() => expect(phone.beforeSchedule).toHaveBeenCalledTimes(60));
    await expectPending(0);
});

it('should ask for permission once, when there is first something to ring for', async () => {
    const {director, instructor} = world;
    Object.assign(phone, {permission: UNDECIDED, answer: UNDECIDED});
    await launch(instructor);
    await goTo('Reminders');
    await screen.findByText(/^Notifications are off/);
    expect(phone.prompts).toBe(0);

    await setRule(director, instructor);
    await waitFor(() => expect(phone.prompts).toBe(1));
    await act(refresh);
    expect([phone.prompts, phone.pending.size]).toEqual([1, 0]);

    phone.answer = {granted: true};
    await press('Allow notifications');
    await screen.findByText(/^This phone rings/);
    expect(phone.pending.size).toBe(60);
});

it('should lead to the settings after a refusal, and then offer exact alarms', async () => {
    Object.assign(phone, {permission: REFUSED, exactAlarms: UNDECIDED});
    jest.spyOn(Linking, 'openSettings').mockImplementation(async () => (phone.permission = {granted: true}));
    await launchWithRule();
    await goTo('Reminders');
    await press('Allow notifications');
    await press('Allow exact alarms');
    await screen.findByText(/^This phone rings/);
    expect(phone.prompts).toBe(0);
});

it('should say when the phone refuses a reminder, and try again', async () => {
    phone.beforeSchedule = () => Promise.reject(new Error('Refused'));
    await launchWithRule();
    await goTo('Reminders');
    await screen.findByText('The reminders could not be set on this phone.');
    phone.beforeSchedule = () => {};
    await press('Retry');
    await expectPending(60);
});

it('should ring in the foreground for a deadline, and for an arrival only when the app is offline', async () => {
    await launchWithRule();
    await expectPending(60);
    const [arrival, deadline] = phone.pending.values();
    const rings = async (request) => (await phone.handler.handleNotification({request})).shouldPlaySound;
    expect([await rings(arrival), await rings(deadline)]).toEqual([false, true]);

    act(() => setOnline(false));
    expect(await rings(arrival)).toBe(true);
});

const ringAndTap = (id) => {
    phone.ring(id);
    act(() => phone.tap(id));
};

it('should open Home when a recurring task’s reminder is tapped', async () => {
    await launchWithRule();
    await expectPending(60);
    await goTo('Profile');
    await screen.findByLabelText('Your name');
    ringAndTap([...phone.pending.keys()][0]);
    expect(await screen.findByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
});

it('should ring an hour before a deadline, follow it out of the night, and open its task', async () => {
    const {director, instructor} = world;
    const task = await assignTask(director, instructor, {description: 'Both rooms'});
    await launch(instructor);
    await goTo('Reminders');
    await screen.findByText('21:00');
    await expectPending(1);
    await director.patch(`/tasks/${task.id}`, {dueAt: seoulIso('2027-03-02 07:00')});
    await expectPending(0);
    await director.patch(`/tasks/${task.id}`, {dueAt: seoulIso('2027-03-02 15:00')});
    await expectPending(1);

    ringAndTap(`due ${task.id}`);
    expect(phone.rung).toMatchObject([{title: task.title, body: 'Due soon: Today 15:00'}]);
    expect(await screen.findByText('Both rooms')).toBeOnTheScreen();
});

it('should drop the deadline of a task that is finished offline, and keep one that still needs its report', async () => {
    const {director, instructor} = world;
    const checked = await assignTask(director, instructor, {needs: 'check'});
    const toReport = await assignTask(director, instructor);
    await launch(instructor);
    await expectPending(1);
    expect([...phone.pending.values()][0].content.title).toBe(`${checked.title} and 1 more`);
    interceptRequests(() => 'droppedRequest');
    act(() => [checked, toReport].forEach((task) => queueComplete(task)));
    await waitFor(() => expect([...phone.pending.keys()]).toEqual([`due ${toReport.id}`]));
});
