import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {queueCheck} from '@/stores/outbox';
import {sendQueued} from '@/stores/outboxSender';
import {useOutbox} from '@/stores/outboxStore';
import {queryClient, refresh} from '@/stores/queries';
import {assignTask, PASSWORD} from '@/testing/academy';
import {goTo, killAndReopen, launch, press, setUpApp, type} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {willPickFiles} from '@/testing/jest/pickers';
import {storedText} from '@/testing/jest/storage';

const world = setUpApp();
let task;

beforeEach(async () => {
    task = await assignTask(world.director, world.instructor);
    await launch(world.instructor);
    await screen.findByRole('checkbox', {name: 'Collect'});
});
afterEach(restoreRequests);

const goOffline = () => interceptRequests(() => 'droppedRequest');
const stored = () => world.director.get(`/tasks/${task.id}`);

const report = async (memo, files = []) => {
    await press('Report completion');
    await type('Memo', memo);
    willPickFiles(files);
    await press('Files');
    await screen.findByText(`${files.length}/10`);
    await press('Submit report');
    await press('Report anyway');
};

it('should mark an offline check as pending, and send it after reconnecting', async () => {
    goOffline();
    await press('Collect', 'checkbox');
    expect(screen.getByRole('checkbox', {name: 'Collect'})).toBeChecked();
    expect(screen.getByLabelText('Pending')).toBeOnTheScreen();
    await screen.findByText(/^Offline/);

    restoreRequests();
    await waitFor(() => expect(screen.queryByLabelText('Pending')).not.toBeOnTheScreen());
    expect((await stored()).subItems[0].checked).toBe(true);
});

it('should keep a check when an older refresh arrives after it', async () => {
    const older = await world.instructor.get('/home');
    await press('Collect', 'checkbox');
    await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
    await waitFor(() => expect(queryClient.getQueryData(['tasks', 'home']).today[0].version).toBe(2));

    goOffline();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(async () =>
        queryClient.setQueryData(['tasks', 'home'], {
            ...older,
            today: [{...older.today[0], id: 'marker', title: 'Older copy', subItems: []}, ...older.today],
        }),
    );
    await screen.findByText('Older copy');
    expect(screen.getByRole('checkbox', {name: 'Collect'})).toBeChecked();
});

it('should open from the cache after a kill, and upload both files once online', async () => {
    await waitFor(async () => expect(await storedText('cache')).toContain(task.id));
    goOffline();
    await report('From the basement', [
        {name: 'a.txt', content: 'one'},
        {name: 'b.txt', content: 'two'},
    ]);
    await screen.findByText('Waiting to send');
    await killAndReopen(world.instructor);

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByText('Submitted')).not.toBeOnTheScreen();
    restoreRequests();
    await screen.findByText('Submitted');
    expect((await stored()).reports.map((sent) => sent.attachments.map((file) => file.name))).toEqual([
        ['a.txt', 'b.txt'],
    ]);
});

it('should keep a draft through a kill', async () => {
    await press('Report completion');
    await type('Memo', 'Half a thought');
    await killAndReopen(world.instructor);
    await press('Report completion');
    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('Half a thought');
});

it('should keep the draft when a full device cannot store the report', async () => {
    await press('Report completion');
    await type('Memo', 'No room');
    goOffline();
    await AsyncStorage.setItem.withImplementation(
        () => Promise.reject(new Error('full')),
        async () => {
            await press('Submit report');
            await press('Report anyway');
            await screen.findAllByText(/^This could not be saved on the device/);
        },
    );
    await killAndReopen(world.instructor);
    restoreRequests();
    await press('Report completion');
    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('No room');
});

it('should retry an upload three times, hold up no other task, and go on when asked', async () => {
    let attempts = 0;
    interceptRequests(({url}) => (url === '/attachments' ? (attempts += 1) && 500 : 'pass'));
    await report('With a file', [{name: 'a.txt', content: 'one'}]);
    await screen.findByText('Upload failed — retry');
    expect(attempts).toBe(4);

    const other = await assignTask(world.director, world.instructor, {subItems: [{text: 'Other work'}]});
    await press('Other work', 'checkbox');
    await waitFor(async () => expect((await world.director.get(`/tasks/${other.id}`)).status).toBe('done'));

    restoreRequests();
    await press('Open Unsent');
    await press('Upload failed — retry');
    await waitFor(async () => expect((await stored()).status).toBe('submitted'));
});

it('should keep a refused report in Unsent with its reason, when its task is gone', async () => {
    goOffline();
    await report('Do not lose me', [{name: 'a.txt', content: 'one'}]);
    await world.director.delete(`/tasks/${task.id}`);
    restoreRequests();

    await press('Open Unsent');
    expect(await screen.findByText('Do not lose me')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'a.txt'})).toBeOnTheScreen();
    expect(screen.getByText('This task was deleted.')).toBeOnTheScreen();
});

it('should say why the server puts a report off, and let it be edited or discarded', async () => {
    interceptRequests(({method, url}) => (method === 'patch' || url === '/reports' ? 507 : 'pass'));
    await press(task.title);
    await report('First words');
    expect(await screen.findByText(/^The server’s disk is full.*keeps trying/)).toBeOnTheScreen();

    await press('Edit and resend');
    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('First words');
    await press('Submit report');
    await press('Report anyway');
    await press('Discard');
    await screen.findByText('Discard this report?');
    fireEvent.press(screen.getAllByRole('button', {name: 'Discard'}).at(-1));
    await screen.findByRole('button', {name: 'Undo Complete'});

    restoreRequests();
    await act(() => sendQueued());
    await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
    expect(await stored()).toMatchObject({status: 'done', reports: []});
});

it('should move a draft to Unsent when its task goes to someone else', async () => {
    await press('Report completion');
    await type('Memo', 'Begun');
    await press('Back');
    await world.director.patch(`/tasks/${task.id}`, {assigneeId: world.colleague.id});

    await press('Open Unsent');
    expect(await screen.findByText('Begun')).toBeOnTheScreen();
    expect(screen.getByText('This task is assigned to someone else.')).toBeOnTheScreen();
});

const signInAs = async (person) => {
    await type('E-mail', person.user.email);
    await type('Password', PASSWORD);
    await press('Sign in');
};

it('should warn before signing out, and show and send nothing of one person to the next', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    interceptRequests(({method, url}) => (method === 'patch' ? 'droppedRequest' : url === '/home' ? held : 'pass'));
    await press('Collect', 'checkbox');
    refresh('tasks');

    await goTo('More');
    await press('Sign out');
    await screen.findByText('1 item is not sent yet');
    await press('Cancel');
    await press('Sign out');
    await screen.findByText('1 item is not sent yet');
    fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

    const sent = [];
    interceptRequests(({url}) => void sent.push(url));
    await signInAs(world.colleague);
    await screen.findByText(/^Nothing to do today/);
    await act(async () => release('pass'));
    expect(screen.queryByText(task.title)).not.toBeOnTheScreen();
    expect(sent.filter((url) => url.includes(task.id))).toEqual([]);
    expect((await world.instructor.send('GET', '/me')).status).toBe(401);

    await goTo('More');
    await press('Sign out');
    await signInAs(world.instructor);
    await waitFor(async () => expect((await stored()).subItems[0].checked).toBe(true));
});

it('should return to Sign in on a 401, and keep the queue for the next sign-in', async () => {
    interceptRequests(({method}) => (method === 'patch' ? 'droppedRequest' : 'pass'));
    await press('Collect', 'checkbox');
    await world.instructor.post('/auth/logout');
    await screen.findByRole('button', {name: 'Sign in'});

    restoreRequests();
    await signInAs(world.instructor);
    await waitFor(async () => expect((await stored()).subItems[0].checked).toBe(true));
});

it('should drop a tap that is reported after the session ended', async () => {
    await world.instructor.post('/auth/logout');
    await screen.findByRole('button', {name: 'Sign in'});

    queueCheck(task, task.subItems[0].id, true);
    expect(useOutbox.getState().items).toEqual([]);
});
