import {screen, waitFor, within} from '@testing-library/react-native';
import {assignTask, reportTask, seoulIso, setRule} from '@/testing/academy';
import {launch, press, setUpApp, type} from '@/testing/jest/app';

const world = setUpApp();

test('should accept a report on its card, and then a selection', async () => {
    const {director, instructor} = world;
    for (const title of ['First', 'Second', 'Third', 'Fourth'])
        await reportTask(instructor, await assignTask(director, instructor, {title, subItems: []}));
    await reportTask(instructor, await assignTask(director, instructor, {title: 'Unchecked'}));
    await launch(director);

    await press('Accept First · Teacher Lee');
    await press('1 more');
    await press('Select 3 routine', 'checkbox');
    await press('Third · Teacher Lee', 'checkbox');
    await press('Accept 2');

    await screen.findByRole('checkbox', {name: 'Select all 2'});
    expect(screen.getByText('0/3')).toBeOnTheScreen();
    expect((await director.all('/reviews')).map(({task}) => task.title)).toEqual(['Third', 'Unchecked']);
});

test('should fold a finished to-do, and list what comes later', async () => {
    const {director, instructor} = world;
    await assignTask(director, instructor, {title: 'Homework', subItems: [], needs: 'check'});
    await setRule(director, instructor, {timeOfDay: '21:30'});
    await launch(instructor);
    expect(within(await screen.findByLabelText('Later today')).getByText('21:30')).toBeOnTheScreen();

    await press('Complete Homework', 'checkbox');
    await screen.findByText('1 finished, none left');
    expect(screen.queryByText('Homework')).toBeNull();
    await press(/1 finished/);
    expect(screen.getByRole('checkbox', {name: 'Complete Homework'})).toBeChecked();
});

test('should list tasks by day, and search their memos', async () => {
    const {director, instructor} = world;
    await assignTask(director, instructor, {title: 'Coming', dueAt: seoulIso('2027-03-02 18:00')});
    await reportTask(instructor, await assignTask(director, instructor), {memo: 'Marked\nThe projector is broken'});
    await launch(director);
    await press('Tasks', 'tab');
    for (const name of ['Tomorrow · Tue 2 Mar', 'Today · Mon 1 Mar']) await screen.findByRole('heading', {name});

    await press('Search');
    await type('Search', 'PROJECTOR');
    expect(await screen.findByText('The projector is broken')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Coming')).not.toBeOnTheScreen());
});

test('should show an instructor their own month, and open a figure', async () => {
    const {director, instructor, colleague} = world;
    await reportTask(instructor, await assignTask(director, instructor, {title: 'Reported'}));
    for (const person of [instructor, colleague]) await assignTask(director, person, {title: 'Not yet'});
    await launch(instructor);
    await press('Tasks', 'tab');
    await press('By month');
    expect(await screen.findByText('100%')).toBeOnTheScreen();
    expect(screen.queryByText('Teacher Park')).toBeNull();

    await press('On time: 1');
    expect(await screen.findByText('Reported')).toBeOnTheScreen();
    expect(screen.queryByText('Not yet')).toBeNull();
});
