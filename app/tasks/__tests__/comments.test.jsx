import {screen, waitFor} from '@testing-library/react-native';
import {Linking, Share} from 'react-native';
import {useOutbox} from '@/stores/outboxStore';
import {assignTask, reportTask} from '@/testing/academy';
import {goTo, killAndReopen, launch, press, setUpApp, type} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {willPickFiles} from '@/testing/jest/pickers';

const world = setUpApp();
let task;

beforeEach(async () => {
    task = await assignTask(world.director, world.instructor, {description: 'Use https://example.com/key.'});
});
afterEach(restoreRequests);

const stored = () => world.director.get(`/tasks/${task.id}`);
const showTask = () => goTo('TaskDetail', {taskId: task.id});

const openAs = async (person) => {
    await launch(person);
    await showTask();
    await screen.findByText('Assigned');
};

const say = async (text) => {
    await type('Comment', text);
    await press('Send comment');
};

it('should show the director when a task and a comment have been seen, and the answer live', async () => {
    await openAs(world.director);
    expect(screen.getByText('Not seen yet')).toBeOnTheScreen();
    await say('By six, please');
    await screen.findByText('Today 08:00 · Not seen yet');

    await world.instructor.post(`/tasks/${task.id}/comments`, {text: 'On it'});
    await screen.findByText('On it');
    expect(screen.getByText('Seen Today 08:00')).toBeOnTheScreen();
    expect(screen.getByText('Today 08:00 · Seen')).toBeOnTheScreen();
    await press('1 new comment');
    expect(screen.queryByText('1 new comment')).not.toBeOnTheScreen();
    await waitFor(async () => expect((await stored()).comments[1].seenAt).not.toBeNull());
});

it('should count a task as seen once its page is open, and not from Home', async () => {
    await launch(world.instructor);
    await screen.findByRole('checkbox', {name: 'Collect'});
    expect((await stored()).seenAt).toBeNull();
    await showTask();
    await waitFor(async () => expect((await stored()).seenAt).not.toBeNull());
});

it('should queue a comment with a file offline, and keep it and the next one’s draft through a kill', async () => {
    await openAs(world.instructor);
    interceptRequests(() => 'droppedRequest');
    await press('Attach to the comment');
    willPickFiles([{name: 'list.txt', content: 'one'}]);
    await press('Files');
    await screen.findByRole('button', {name: 'Remove list.txt'});
    await say('Is this the list?');
    await screen.findByText('Waiting to send');
    await type('Comment', 'And also');

    await killAndReopen(world.instructor);
    restoreRequests();
    await showTask();
    await screen.findByText('Today 08:00 · Not seen yet');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('And also');
    expect((await stored()).comments).toMatchObject([{text: 'Is this the list?', attachments: [{name: 'list.txt'}]}]);
});

it('should show and store a comment once when its reply is lost', async () => {
    await openAs(world.instructor);
    interceptRequests(({url}) => (url.endsWith('/comments') ? 'droppedReply' : 'pass'));
    await say('Once');
    await screen.findByText('Today 08:00 · Not seen yet');
    expect(screen.getAllByText('Once')).toHaveLength(1);

    restoreRequests();
    await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
    expect((await stored()).comments).toHaveLength(1);
});

it('should keep a comment and a draft that an acceptance overtook', async () => {
    const report = await reportTask(world.instructor, task);
    await openAs(world.instructor);
    interceptRequests(({url}) => (url.endsWith('/comments') ? 'droppedRequest' : 'pass'));
    await say('One more photo');
    await type('Comment', 'Half a thought');
    await world.director.post('/reports/accept', {ids: [report.id]});
    restoreRequests();

    await waitFor(() => expect(screen.getAllByRole('button', {name: 'Copy text'})).toHaveLength(2));
    for (const text of ['One more photo', 'Half a thought']) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Comment')).not.toBeOnTheScreen();
});

it('should show a task’s files, open its web address, and share it with its link', async () => {
    const {director, instructor, backend} = world;
    const file = await director.upload('answers.txt', Buffer.from('A'));
    await director.patch(`/tasks/${task.id}`, {attachmentIds: [file.id]});
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({});
    await openAs(instructor);
    expect(screen.getByRole('button', {name: 'answers.txt'})).toBeOnTheScreen();

    await press('https://example.com/key', 'link');
    expect(openURL).toHaveBeenCalledWith('https://example.com/key');
    await press('Share');
    expect(share).toHaveBeenCalledWith({
        message: `${task.title}\nDue Mon 1 Mar 22:00\n${backend.url}/app/tasks/${task.id}`,
    });
});
