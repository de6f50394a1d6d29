import {screen, waitFor} from '@testing-library/react-native';
import {NestedReorderableList} from 'react-native-reorderable-list';
import {assignTask, hire} from '@/testing/academy';
import {goTo, launch, pick, press, setUpApp, type} from '@/testing/jest/app';
import {failWrites, interceptRequests, restoreRequests} from '@/testing/jest/network';

const world = setUpApp();
afterEach(restoreRequests);

const openEditor = async (params) => {
    await launch(world.director);
    await goTo('TaskEditor', params);
};

const saveUnanswered = async () => {
    const idle = failWrites('droppedReply');
    await press('Save');
    await screen.findByText(/^The server cannot be reached/);
    await idle();
};

const expectListed = (client, address, items) =>
    waitFor(async () => expect(await client.all(address)).toMatchObject(items));

it('should preview and save a monthly task for everyone, with a pasted list', async () => {
    await openEditor();
    await type('Title', 'Report cards');
    await press('Add sub-item');
    await type('Sub-item 1', '- Marks\n- Comments\n- Print');
    await press('Everyone', 'checkbox');
    await press('Monthly', 'radio');
    await type('Day of the month', '31');
    await press('More options');
    await press('Check only', 'radio');
    await pick('Due time', '13:00');
    await screen.findByText('Monthly on the last day at 14:00, due 13:00 next day');
    expect(screen.getByText('Fri 30 Apr')).toBeOnTheScreen();
    await press('Save');

    await expectListed(world.director, '/rule-groups', [
        {
            monthDay: 31,
            dueInDays: 1,
            template: {needs: 'check', subItems: ['Marks', 'Comments', 'Print']},
            rules: [{}, {}],
        },
    ]);
});

it('should duplicate a task, and ask before a deadline in the past', async () => {
    const {director, instructor} = world;
    const {id, title} = await assignTask(director, instructor);
    await openEditor({copyOf: id});
    await pick('Deadline date', '2027-02-26');
    await press('Save');
    await press('Keep editing');
    expect(await director.all('/tasks')).toHaveLength(1);

    await press('Save');
    await press('Save anyway');
    await expectListed(instructor, '/tasks?date=2027-02-26', [{title, subItems: [{text: 'Collect'}, {}, {}]}]);
});

it('should propose the server’s today, also when the first reply comes after the form has opened', async () => {
    let connect;
    const connection = new Promise((resolve) => (connect = resolve));
    interceptRequests(() => connection);
    await openEditor({assigneeId: world.instructor.id});
    await type('Title', 'Term plan');
    connect();
    await screen.findByRole('checkbox', {name: 'Teacher Lee'});
    await press('Save');
    await expectListed(world.instructor, '/tasks?date=2027-03-01', [{title: 'Term plan'}]);
});

it('should bring a correction after a lost reply to the recurring task that was made', async () => {
    const {director, instructor, colleague} = world;
    await openEditor({assigneeId: instructor.id, repeat: 'daily'});
    await type('Title', 'Lock upp');
    await saveUnanswered();
    await type('Title', 'Lock up');
    await press('Teacher Park', 'checkbox');
    await press('Save');

    await screen.findByRole('button', {name: 'Pause'});
    expect(await director.all('/rule-groups')).toMatchObject([
        {template: {title: 'Lock up'}, assigneeIds: [instructor.id, colleague.id]},
    ]);
});

it.each([
    [['Lee'], ['Park', 'Choi'], [1, 1, 1]],
    [
        ['Lee', 'Park'],
        ['Lee', 'Park', 'Choi'],
        [0, 0, 1],
    ],
])('should correct a task for %j whose reply was lost, when %j are then toggled', async (first, toggled, counts) => {
    const people = [world.instructor, world.colleague, await hire(world.director, 'Teacher Choi')];
    await openEditor();
    await type('Title', 'Term plann');
    for (const name of first) await press(`Teacher ${name}`, 'checkbox');
    await saveUnanswered();
    await type('Title', 'Term plan');
    for (const name of toggled) await press(`Teacher ${name}`, 'checkbox');
    await press('Save');

    for (const [index, person] of people.entries())
        await expectListed(person, '/tasks', Array(counts[index]).fill({title: 'Term plan'}));
});

it('should keep every text field out of the reorder gesture, which would cancel a long press on Android', async () => {
    await openEditor();
    await press('Add sub-item');
    const list = screen.UNSAFE_getByType(NestedReorderableList);
    expect(list.findAllByType('TextInput')).toEqual([screen.getByLabelText('Sub-item 1')]);
    expect(list.props.panGesture.config.hitSlop).toEqual({left: 0, width: 52});
});
