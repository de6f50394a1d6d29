import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, cleanupAsync, render, screen, waitFor} from '@testing-library/react-native';
import {closeCache, confirmTask} from '@/stores/cache';
import {useOutbox} from '@/stores/outboxStore';
import {useSession} from '@/stores/session';
import {assignTask, reportTask, seoulIso} from '@/testing/academy';
import {goTo, killAndReopen, launch, press, setUpApp, type} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {storedUnder} from '@/testing/jest/storage';
import App from '../App';

const world = setUpApp();
afterEach(restoreRequests);

const goOffline = () => interceptRequests(() => 'droppedRequest');

const startReport = async (fields) => {
    const task = await assignTask(world.director, world.instructor, {subItems: [], ...fields});
    await launch(world.instructor);
    await screen.findByText(task.title);
    await goTo('Report', {taskId: task.id});
    await type('Memo', 'Marked all 30');
    return task;
};

it('should not let a report that waited offline answer a redo that its author never saw', async () => {
    const {director, instructor} = world;
    const task = await startReport();
    goOffline();
    await press('Submit report');
    const first = await reportTask(instructor, task);
    await director.post(`/reports/${first.id}/review`, {result: 'redo', comment: 'Add the scores'});
    restoreRequests();

    await screen.findByText('1 report or comment was not sent');
    expect(await director.get(`/tasks/${task.id}`)).toMatchObject({status: 'redo', reports: [{id: first.id}]});

    await goTo('Report', {taskId: task.id});
    await screen.findByText('Add the scores');
    await screen.findByDisplayValue('Marked all 30');
    await press('Submit report');
    await waitFor(async () => expect((await director.get(`/tasks/${task.id}`)).reports[1]?.memo).toBe('Marked all 30'));
});

it('should say that a task was deleted and where its report is, with no Retry', async () => {
    const task = await startReport();
    await world.director.delete(`/tasks/${task.id}`);
    await screen.findByText('The director deleted this task. Your report is in Unsent.');
    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
    await press('Open Unsent');
    expect(await screen.findByText('Marked all 30')).toBeOnTheScreen();
});

it('should pick up the kept memo when a task is given away and back', async () => {
    const task = await startReport();
    await world.director.patch(`/tasks/${task.id}`, {assigneeId: world.colleague.id});
    await screen.findByText('The director gave this task to someone else. Your report is in Unsent.');
    await world.director.patch(`/tasks/${task.id}`, {assigneeId: world.instructor.id});
    expect(await screen.findByDisplayValue('Marked all 30')).toBeOnTheScreen();
});

it('should show a reported task as submitted after a restart without a connection', async () => {
    const task = await startReport({dueAt: seoulIso('2027-02-26 22:00')});
    await press('Submit report');
    await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
    goOffline();
    await killAndReopen(world.instructor);

    for (const place of [
        ['Tabs', {screen: 'Tasks'}],
        ['TaskDetail', {taskId: task.id}],
    ]) {
        await goTo(...place);
        await screen.findByText('Submitted');
        expect(screen.queryByText('To do')).toBeNull();
    }
});

it('should show a task as to do again when a restored backup lacks its report', async () => {
    const task = await assignTask(world.director, world.instructor);
    await launch(world.instructor);
    await screen.findByText(task.title);
    await act(() => confirmTask({...task, version: 3, status: 'submitted'}));
    await killAndReopen(world.instructor);
    expect(await screen.findByRole('button', {name: 'Report completion'})).toBeOnTheScreen();
});

it('should fetch only the screen in view at a live event, and the one beneath on return', async () => {
    const task = await assignTask(world.director, world.instructor);
    await launch(world.instructor);
    await press('Tasks', 'tab');
    await screen.findByText(task.title);
    await goTo('TaskDetail', {taskId: task.id});
    await screen.findByText('History and comments');
    const fetched = [];
    interceptRequests(({method, url}) => void (method === 'get' && fetched.push(url)));

    await world.director.patch(`/tasks/${task.id}`, {title: 'Renamed'});
    await screen.findAllByText('Renamed');
    // A phone follows Home whatever is in view, for its reminders.
    expect([...new Set(fetched.filter((url) => url.startsWith('/tasks')))]).toEqual([`/tasks/${task.id}`]);
    await press('Back');
    expect(await screen.findByRole('button', {name: /Renamed/})).toBeOnTheScreen();
});

it('should offer Retry when storage cannot be read at the start, and pass over a damaged record', async () => {
    const task = await startReport();
    await cleanupAsync();
    closeCache();
    const cached = (await storedUnder('cache')).map(([key]) => key);
    await AsyncStorage.multiSet(
        [...cached, 'preferences', `outbox/${world.instructor.membership.id}/damaged`].map((key) => [key, '{"cut']),
    );
    useSession.setState({isReady: false, account: null});
    await AsyncStorage.getAllKeys.withImplementation(
        () => Promise.reject(new Error('database is locked')),
        async () => {
            render(<App />);
            await screen.findByText(/^What is saved on this device could not be read/);
        },
    );
    await press('Retry');
    await screen.findByText(task.title);
    await goTo('Report', {taskId: task.id});
    expect(await screen.findByDisplayValue('Marked all 30')).toBeOnTheScreen();
});
