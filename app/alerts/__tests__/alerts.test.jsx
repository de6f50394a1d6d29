import {act, screen, waitFor} from '@testing-library/react-native';
import {describeAlert} from '@/helpers/describeAlert';
import i18n from '@/locales';
import {PushGateway} from '@/services/pushGateway';
import {assignTask, joinWithCode, seoulIso} from '@/testing/academy';
import {killAndReopen, launch, press, setUpApp} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {storedText} from '@/testing/jest/storage';

const world = setUpApp();
afterEach(restoreRequests);

const findBell = (name) => screen.findByRole('button', {name});

it('should register the device, and show a push as a banner that opens its task', async () => {
    const {director, instructor} = world;
    await assignTask(director, instructor, {description: 'Rooms 1 and 2'});
    await launch(instructor);
    await waitFor(async () => expect((await instructor.get('/me')).user.pushTokens).toHaveLength(1));

    const [alert] = await instructor.all('/notifications');
    await act(async () => PushGateway.deliver({...alert, type: 'task:redo'}));
    await press(/Director Kim requested a redo/);
    expect(await screen.findByText('Rooms 1 and 2')).toBeOnTheScreen();
    await waitFor(async () => expect(await instructor.get('/notifications/unread')).toEqual({count: 0}));
});

it('should count every unread alert, and clear when another device reads them', async () => {
    const {director, instructor} = world;
    const task = await assignTask(director, instructor);
    for (let count = 1; count < 55; count += 1) await director.post(`/tasks/${task.id}/comments`, {text: 'Hello'});
    await launch(instructor);
    await findBell('Alerts, 55');
    await instructor.post('/notifications/read');
    expect(await findBell('Alerts')).toBeOnTheScreen();
});

it('should say what changed, and count an alert with nothing to open as read once it was seen', async () => {
    const {director, instructor} = world;
    const moved = await assignTask(director, instructor);
    await instructor.post('/notifications/read');
    await director.patch(`/tasks/${moved.id}`, {dueAt: seoulIso('2027-03-03 18:00')});
    await director.delete(`/tasks/${(await assignTask(director, instructor)).id}`);
    await launch(instructor);
    await press('Alerts, 2');
    await screen.findByText('Director Kim deleted your task');
    expect(screen.getByText('Due Wed 3 Mar 18:00')).toBeOnTheScreen();
    await press('Back');
    await press('Alerts, 1');
    await press('Mark all read');
    await waitFor(() => expect(screen.queryAllByText('New').length).toBe(0));
});

it('should lead to someone who is waiting', async () => {
    await joinWithCode(world.backend.url, world.director.academy.inviteCode, {displayName: 'Choi'});
    await launch(world.director);
    await press('Alerts, 1');
    await press(/^Choi is waiting to be admitted/);
    expect(await screen.findByRole('button', {name: 'Admit'})).toBeOnTheScreen();
});

it('should open without a connection, though the list was never opened', async () => {
    await assignTask(world.director, world.instructor);
    await launch(world.instructor);
    await waitFor(async () => expect(await storedText('cache')).toContain('task:assigned'));
    interceptRequests(() => 'droppedRequest');
    await killAndReopen(world.instructor);
    await press(/^Alerts/);
    expect(await screen.findByText('Director Kim gave you a task')).toBeOnTheScreen();
});

it.each([
    ['en', {type: 'task:redo', title: 'Stored with no name'}, 'The director requested a redo|Stored with no name'],
    ['en', {type: 'task:handover', actorName: 'Kim', count: 1}, 'Kim handed 1 task over to you|'],
    ['en', {type: 'statement:ready', details: {month: '2027-02'}}, 'Your pay statement for February 2027 is ready|'],
    ['ko', {type: 'task:accepted', actorName: '김원장님', title: '채점'}, '김원장님이 보고를 승인했습니다|채점'],
    [
        'ko',
        {
            type: 'contract:agreed',
            actorName: '이서준',
            details: {payType: 'hourly', payAmount: 18000, payFrom: '2027-03'},
        },
        '이서준 님이 계약서에 동의했습니다|2027년 3월부터 시급 18,000원이 적용됩니다.',
    ],
])('should word an alert in %s: %j', async (language, alert, words) => {
    await i18n.changeLanguage(language);
    const {title, message} = describeAlert(alert);
    expect([title, message].join('|')).toBe(words);
});
