import {screen, waitFor, within} from '@testing-library/react-native';
import {assignTask, reportTask, seoulIso, START} from '@/testing/academy';
import {goTo, launch, pick, press, setUpApp, type} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';

const world = setUpApp();
afterEach(async () => {
    restoreRequests();
    await world.backend.advance(START);
});

const assign = (fields) => assignTask(world.director, world.instructor, fields);
const reported = async (fields) => (await reportTask(world.instructor, await assign(fields))).task;
const stored = (task) => world.director.get(`/tasks/${task.id}`);
const expectStored = (task, fields) => waitFor(async () => expect(await stored(task)).toMatchObject(fields));

const openAs = async (person, task) => {
    await launch(person);
    await goTo('TaskDetail', {taskId: task.id});
    await screen.findByText('Assigned');
};

it('should take Complete back, on the task’s page and on Home', async () => {
    const task = await assign();
    await openAs(world.instructor, task);
    await press('Complete');
    await press('Undo Complete');
    await press('Back');
    await press(`Complete ${task.title}`, 'checkbox');
    await press(`Complete ${task.title}`, 'checkbox');
    await expectStored(task, {history: ['todo', 'done', 'todo', 'done', 'todo'].map((status) => ({status}))});
});

it('should ask before reporting with unchecked sub-items, which can be checked in the form', async () => {
    const task = await assign();
    await openAs(world.instructor, task);
    await press('Collect', 'checkbox');
    for (const name of ['Report completion', 'All done.', 'Submit report']) await press(name);
    await screen.findByText('2 sub-items are not checked');
    expect(screen.getByText('Mark, Record')).toBeOnTheScreen();
    await press('Cancel');

    for (const name of ['Mark', 'Record']) await press(name, 'checkbox');
    await press('Submit report');
    await expectStored(task, {status: 'submitted', subItems: Array(3).fill({checked: true})});
});

it('should send no report without a photo where the task needs one', async () => {
    const task = await assign({needs: 'photo'});
    await openAs(world.instructor, task);
    expect(screen.getByText('Photo required')).toBeOnTheScreen();
    for (const name of ['Report completion', 'All done.', 'Submit report']) await press(name);
    expect(await screen.findByText('This task needs a photo with its report.')).toBeOnTheScreen();
    expect((await stored(task)).status).toBe('todo');
});

it('should count an offline report from when it was made, and show both times', async () => {
    const task = await assign({subItems: []});
    await world.backend.advance('2027-03-01 21:50');
    await openAs(world.instructor, task);
    interceptRequests(() => 'droppedRequest');
    for (const name of ['Report completion', 'All done.', 'Submit report']) await press(name);
    await screen.findByText('Waiting to send');
    await world.backend.advance('2027-03-02 08:00');
    restoreRequests();

    expect(await screen.findByText('Made Yesterday 21:50 · arrived Today 08:00')).toBeOnTheScreen();
    expect(screen.queryByText('Late')).not.toBeOnTheScreen();
});

it('should step past a report, accept the next with a comment, and keep that report at the top', async () => {
    const [first, second] = [await reported({title: 'First'}), await reported({title: 'Second'})];
    await openAs(world.director, first);
    expect(screen.getByText('3 sub-items are not checked')).toBeOnTheScreen();
    await press('Next report');
    await screen.findByText('To review: 2 of 2');
    await type('Comment', 'Well done');
    await press('Accept with comment');

    await screen.findByText('To review: 1 of 1');
    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
    await goTo('TaskDetail', {taskId: second.id});
    await screen.findByText('Report accepted');
    for (const text of ['All done', 'Well done'])
        expect(within(screen.getByLabelText('Report')).getByText(text)).toBeOnTheScreen();
});

it('should propose a new deadline only for a redo near the old one, and ask about one in the past', async () => {
    const [far, near] = [await reported(), await reported({title: 'Near', dueAt: seoulIso('2027-03-01 09:00')})];
    await openAs(world.director, far);
    await type('Comment', 'Add the scores');
    for (const name of ['Request redo', 'Send request']) await press(name);
    await expectStored(far, {redoComment: 'Add the scores', dueAt: far.dueAt});

    await screen.findByText('To review: 1 of 1');
    await press('Request redo');
    await type('What needs redoing', 'Again');
    await pick('Deadline date', '2027-02-28');
    await press('Send request');
    await screen.findByText('This deadline has already passed');
    await press('Cancel');
    await pick('Deadline date', '2027-03-02');
    await press('Send request');
    await expectStored(near, {status: 'redo', dueAt: seoulIso('2027-03-02 23:59')});
});

it('should mention the waiting report before deleting its task', async () => {
    await openAs(world.director, await reported());
    await screen.findByText(/^Teacher Lee · Due/);
    await press('Delete');
    expect(await screen.findByText(/Teacher Lee’s report is waiting for review/)).toBeOnTheScreen();
});

it('should open a copy of an accepted task in the editor', async () => {
    const task = await reported();
    await world.director.post('/reports/accept', {ids: [(await stored(task)).reports[0].id]});
    await openAs(world.director, task);
    await press('Duplicate');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(task.title);
});
