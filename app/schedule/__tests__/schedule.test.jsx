import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {seoulIso} from '@/testing/academy';
import {launch, press, setUpApp, type} from '@/testing/jest/app';
import {addEvent, between} from '@/testing/schedule';

// The phones' own pickers cannot run here, so a text field takes their place.
jest.mock('@/components/PickerInput', () => {
    const {TextInput} = require('react-native');
    return ({label, value, onChange}) =>
        require('react').createElement(TextInput, {'aria-label': label, value, onChangeText: onChange});
});

const world = setUpApp();

it('should show an instructor their classes, and other events on request', async () => {
    const {director, instructor, colleague} = world;
    await addEvent(director, {instructorIds: [instructor.id], room: 'Room 201'});
    await addEvent(director, {title: 'Grammar', instructorIds: [colleague.id]});
    await addEvent(director, {title: 'Staff meeting', type: 'meeting'});
    await launch(instructor);

    expect(await screen.findByText('Room 201 · Teacher Lee')).toBeOnTheScreen();
    expect(screen.getByText('1 hidden')).toBeOnTheScreen();
    expect(screen.queryByText(/Grammar|Staff meeting/)).toBeNull();
    await press('Show non-class events', 'checkbox');
    await press(/^Staff meeting/);
    expect(await screen.findByText('Mon 1 Mar 16:00–17:30')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Edit|New event)$/})).toBeNull();
});

it('should show an overnight event on both of its days', async () => {
    await addEvent(world.director, between('2027-03-01 22:00', '2027-03-02 01:00'));
    await launch(world.director);
    await press('Week', 'radio');

    await waitFor(() => expect(screen.getAllByText('Algebra')).toHaveLength(2));
    expect(within(screen.getByLabelText('Mon 1 Mar')).getByText('24:00')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Tue 2 Mar')).getByText('00:00')).toBeOnTheScreen();
    await press('Timetable', 'radio');
    expect(
        await screen.findAllByRole('button', {name: 'Algebra, Class, Mon 1 Mar 22:00–Tue 2 Mar 01:00'}),
    ).toHaveLength(2);
});

it('should draw only the first rows and lanes of a crowded day', async () => {
    await Promise.all(Array.from({length: 120}, () => addEvent(world.director)));
    await launch(world.director);
    await screen.findByText('Show 110 more');
    expect(screen.getAllByText('Algebra')).toHaveLength(10);

    await press('Timetable', 'radio');
    fireEvent.press(await screen.findByText('108 more in the list'));
    expect(await screen.findByRole('radio', {name: 'List', checked: true})).toBeOnTheScreen();
});

it('should keep a refused event in the form, then save it with its copies and show its day', async () => {
    const {director, instructor} = world;
    await launch(director);
    await press('New event');
    await press('Exam', 'radio');
    await type('Title', 'Weekly test');
    await type('Start date', '2027-03-10');
    await type('End time', '15:00');
    await type('Repeat weekly until', '2027-03-25');
    await press('Teacher Lee', 'checkbox');
    expect(screen.getByText('3 events, from Wed 10 Mar to Wed 24 Mar 2027.')).toBeOnTheScreen();
    await press('Save');
    await screen.findByText('The end must come after the start.');
    await type('End time', '18:00');
    await press('Save');

    expect(await screen.findByText('Weekly test')).toBeOnTheScreen();
    expect((await instructor.all('/events')).map(({end}) => end)).toEqual(
        ['10', '17', '24'].map((day) => seoulIso(`2027-03-${day} 18:00`)),
    );
});

it('should edit an event, then delete it from an edited form with one question', async () => {
    const {director} = world;
    await addEvent(director);
    await launch(director);
    await press(/^Algebra/);
    await press('Edit');
    await type('Room', '305');
    await press('Save');
    await screen.findByText('305');
    await press(/^Algebra/);
    await press('Edit');
    expect(await screen.findByLabelText('Room')).toHaveDisplayValue('305');

    await type('Room', '306');
    await press('Delete');
    await screen.findByText('Delete this event?');
    fireEvent.press(screen.getByText('Delete'));
    await waitFor(() => expect(screen.queryByText('Edit event')).not.toBeOnTheScreen());
    expect(await screen.findByText('No classes on this day.')).toBeOnTheScreen();
    expect(await director.all('/events')).toEqual([]);
});

it('should move the end with the start, and repeat on the chosen weekdays only', async () => {
    await launch(world.director);
    await press('New event');
    await type('Title', 'Algebra');
    await type('End time', '17:30');
    await type('Start time', '23:00');
    expect(screen.getByLabelText('End time')).toHaveDisplayValue('00:30');
    await type('Repeat weekly until', '2027-03-09');
    for (const day of ['Tue', 'Thu', 'Mon']) await press(day, 'checkbox');
    await press('Save');

    await screen.findByText('Saved 3 events');
    expect((await world.director.all('/events')).map(({end}) => end)).toEqual(
        ['03', '05', '10'].map((day) => seoulIso(`2027-03-${day} 00:30`)),
    );
});

it('should edit and delete this and the following, after asking which', async () => {
    const {director} = world;
    const expectRooms = (rooms) =>
        waitFor(async () => expect((await director.all('/events')).map(({room}) => room)).toEqual(rooms));
    await addEvent(director, {...between('2027-02-22 16:00', '2027-02-22 17:00'), repeatUntil: '2027-03-08'});
    await launch(director);

    for (const [room, choice, rooms] of [
        ['305', 'This and following (2)', [null, '305', '305']],
        ['306', 'Only this event', [null, '306', '305']],
    ]) {
        await press(/^Algebra/);
        await press('Edit');
        await type('Room', room);
        await press('Save');
        await press(choice);
        await screen.findByText(room);
        await expectRooms(rooms);
    }
    await press(/^Algebra/);
    await press('Edit');
    await press('Delete');
    await press('This and following (2)');
    await screen.findByText('No classes on this day.');
    await expectRooms([null]);
});

it('should filter the week by instructor, and open a day from its timetable', async () => {
    const {director, instructor, colleague} = world;
    for (const [title, {id}] of [
        ['중2 수학 A반', instructor],
        ['중2 수학 B반', colleague],
    ])
        await addEvent(director, {title, instructorIds: [id], ...between('2027-03-03 16:00', '2027-03-03 17:00')});
    await launch(director);
    await press('Week', 'radio');
    await press('Timetable', 'radio');
    await screen.findByText('B반');

    await press('Teacher Lee', 'radio');
    expect(screen.queryByText('B반')).toBeNull();
    await press(/^중2 수학 A반/);
    expect(await screen.findByRole('radio', {name: 'Wed 3 Mar', checked: true})).toBeOnTheScreen();
});

it('should count two toggles that are tapped before the screen is drawn again', async () => {
    await launch(world.director);
    const toggles = await screen.findAllByRole('radio', {name: /^(Week|Timetable)$/});
    toggles.forEach((toggle) => fireEvent.press(toggle));
    await screen.findByRole('radio', {name: 'Timetable', checked: true});
    expect(screen.getByRole('radio', {name: 'Week'})).toBeChecked();
});

it('should mark a holiday, a closed day and a class whose instructor has left', async () => {
    const {director, instructor} = world;
    await addEvent(director, {instructorIds: [instructor.id]});
    await launch(director);
    await screen.findByText('Algebra');
    expect(screen.getByText('March 1st Day')).toBeOnTheScreen();

    await director.post('/closures', {from: '2027-03-01', to: '2027-03-01'});
    await director.delete(`/members/${instructor.membership.id}`);
    await screen.findByText('Academy closed');
    await screen.findByText('Needs an instructor');
    expect(screen.getByRole('button', {name: /^Algebra/})).toHaveTextContent(/Teacher Lee \(left\)Closed/);
});

it('should show when an exam of several days starts', async () => {
    await addEvent(world.director, {type: 'exam', ...between('2027-03-01 14:00', '2027-03-03 12:00')});
    await launch(world.director);
    await press('Show non-class events', 'checkbox');
    await press('Timetable', 'radio');
    await screen.findByRole('radio', {name: 'Timetable', checked: true});
    expect(await screen.findByText('14:00')).toBeOnTheScreen();
    expect(screen.queryByText('All day')).toBeNull();
});
