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
    expect(await screen.findByText('Mon 1 Mar 16:00 – 17:30')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Edit|New event)$/})).toBeNull();
});

it('should show an overnight event on both of its days', async () => {
    await addEvent(world.director, between('2027-03-01 22:00', '2027-03-02 01:00'));
    await launch(world.director);
    await press('Week', 'radio');

    await screen.findAllByText('Algebra');
    expect(within(screen.getByLabelText('Mon 1 Mar')).getByText('24:00')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Tue 2 Mar')).getByText('00:00')).toBeOnTheScreen();
    await press('Timetable', 'radio');
    expect(
        await screen.findAllByRole('button', {name: 'Algebra, Class, Mon 1 Mar 22:00 – Tue 2 Mar 01:00'}),
    ).toHaveLength(2);
});

it('should draw only the first rows and lanes of a crowded day', async () => {
    await Promise.all(Array.from({length: 120}, () => addEvent(world.director)));
    await launch(world.director);
    await screen.findByText('Show 110 more');
    expect(screen.getAllByText('Algebra')).toHaveLength(10);

    await press('Timetable', 'radio');
    fireEvent.press(await screen.findByText('Show 108 more'));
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
    expect(screen.getByText(/^3 events, the last on Wed 24 Mar 2027/)).toBeOnTheScreen();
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
