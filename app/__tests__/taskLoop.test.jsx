import {screen, waitFor} from '@testing-library/react-native';
import {assignTask, PASSWORD, reportTask} from '@/testing/academy';
import {launch, press, setUpApp, type} from '@/testing/jest/app';

const world = setUpApp();

const expectStatus = (task, status) =>
    waitFor(async () => expect((await world.director.get(`/tasks/${task.id}`)).status).toBe(status));

it('should sign in at a typed server address, check a task off and report it', async () => {
    const {director, instructor, backend} = world;
    const task = await assignTask(director, instructor);
    await launch({url: ''});
    await type('E-mail', ` ${instructor.user.email.toUpperCase()} `);
    await type('Password', PASSWORD);
    await type('Server address', backend.url.replace('http://', ''));
    await press('Sign in');

    for (const name of ['Collect', 'Mark', 'Record']) await press(name, 'checkbox');
    await expectStatus(task, 'done');
    await press('Report completion');
    await press('All done.');
    await press('Submit report');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect((await director.get('/home')).toReview[0].report.memo).toBe('All done.');
});

it('should open the next report after a decision, and need a comment for a redo', async () => {
    const {director, instructor} = world;
    const [first, second] = [
        await assignTask(director, instructor, {title: 'First'}),
        await assignTask(director, instructor, {title: 'Second'}),
    ];
    await reportTask(instructor, first);
    await reportTask(instructor, second);
    await launch(director);

    await press(/^First/);
    await press('Accept');
    await screen.findByText('Second');
    await press('Request redo');
    await press('Send request');
    expect(await screen.findByText('Say what needs to be redone.')).toBeOnTheScreen();
    await type('What needs redoing', 'Add the scores');
    await press('Send request');

    await screen.findByText('No reports are waiting.');
    await expectStatus(first, 'accepted');
    await expectStatus(second, 'redo');
});

it('should preview a weekly rule and save one for each chosen instructor', async () => {
    const {director, instructor, colleague} = world;
    await launch(director);
    await press('New task');
    await type('Title', 'Check homework');
    await press('Weekly', 'radio');
    for (const name of ['Teacher Lee', 'Teacher Park', 'Wed', 'Sat']) await press(name, 'checkbox');
    await press('Add sub-item');
    await type('Sub-item 1', 'Collect');
    for (const date of [/Wed 3 Mar/, /Sat 6 Mar/, /Wed 10 Mar/]) await screen.findByText(date);
    await press('Save');

    await waitFor(() => expect(screen.queryByRole('button', {name: 'Save'})).not.toBeOnTheScreen());
    await screen.findByText(/Wed, Sat at 14:00/);
    const rules = await director.all('/rules');
    expect(rules.map((rule) => [rule.assigneeId, rule.template.subItems])).toEqual([
        [instructor.id, ['Collect']],
        [colleague.id, ['Collect']],
    ]);
});
