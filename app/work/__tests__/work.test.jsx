import {screen, waitFor} from '@testing-library/react-native';
import {datesFrom} from '@/domain/time';
import {seoulIso} from '@/testing/academy';
import {goTo, launch, pick, press, setUpApp, type} from '@/testing/jest/app';
import {worked} from '@/testing/work';

const world = setUpApp();

beforeEach(() => world.backend.advance('2027-03-01 08:00'));

const openWork = async (account, params) => {
    await launch(account);
    await goTo(...(account === world.director ? ['Work', params] : ['Tabs', {screen: 'Work', params}]));
};

it('should clock in and out', async () => {
    await openWork(world.instructor);
    await press('Clock in');
    expect(await screen.findByText('Clocked in: Today 08:00')).toBeOnTheScreen();
    await world.backend.advance('2027-03-01 10:10');
    await press('Clock out');
    expect(await screen.findByText('2 h 10 min')).toBeOnTheScreen();
});

it('should ask for a forgotten clock-out, and keep the clock-in to the second', async () => {
    await world.backend.advance('2027-03-01 20:00:20');
    await world.instructor.post('/work-records/clock-in');
    await world.backend.advance('2027-03-02 13:00');
    await openWork(world.instructor);

    await press('Enter clock-out');
    await pick('Clock-out', '00:30');
    await press('Save');
    expect(await screen.findByText('The clock-out must come after the clock-in.')).toBeOnTheScreen();
    await press('Ends the next day', 'checkbox');
    await type('Break (minutes)', '30');
    await press('Save');

    expect(await screen.findByText('20:00–00:30 next day')).toBeOnTheScreen();
    expect((await world.instructor.all('/work-records'))[0]).toMatchObject({
        clockIn: seoulIso('2027-03-01 20:00:20'),
        breakMinutes: 30,
    });
});

it('should let the director add a record and approve several', async () => {
    await world.instructor.post('/work-records', worked('2027-02-26', '14:00', '16:00'));
    await openWork(world.director);
    await press('Add record');
    await press('Teacher Park', 'radio');
    await pick('Clock-in', '06:00');
    await pick('Clock-out', '07:00');
    await press('Save');
    await screen.findByText('06:00–07:00');

    await press('Select all', 'checkbox');
    await press('Approve 2 records');
    await screen.findByText('No records are waiting for approval.');
    expect(await world.director.all('/work-records?approved=true')).toHaveLength(2);
});

it('should let the director change and delete a shift', async () => {
    const {director, instructor} = world;
    await director.post('/shifts', {membershipId: instructor.membership.id, weekday: 1, start: '14:00', end: '18:00'});
    await openWork(director, {view: 'shifts'});

    await press('Mon 14:00–18:00');
    await press('Sun', 'radio');
    await pick('End', '18:30');
    await press('Save');
    expect(await screen.findByText('4 h 30 min a week')).toBeOnTheScreen();

    await press('Sun 14:00–18:30');
    await press('Delete');
    await screen.findByText('Delete this shift?');
    await press('Delete');
    await waitFor(async () => expect(await director.all('/shifts')).toEqual([]));
});

it('should correct the clock-in of a running record', async () => {
    await world.instructor.post('/work-records/clock-in');
    await openWork(world.instructor);
    await press(/^08:00–/);
    await pick('Clock-in', '07:30');
    await press('Save');
    expect(await screen.findByText('Clocked in: Today 07:30')).toBeOnTheScreen();
});

it('should select all of more than a page of records, and show another year’s with their year', async () => {
    const {director, instructor} = world;
    await Promise.all(
        datesFrom('2026-09-01', 101).map((date) => instructor.post('/work-records', worked(date, '14:00', '16:00'))),
    );
    await openWork(director);
    await press('Select all', 'checkbox');
    expect(screen.getAllByText('Thu, 2026')[0]).toBeOnTheScreen();
    await press('Approve 101 records');
    await screen.findByText('No records are waiting for approval.');
    expect(await director.all('/work-records?approved=true')).toHaveLength(101);
});

it('should add a shift until midnight on several weekdays at once', async () => {
    await world.director.delete(`/members/${world.colleague.membership.id}`);
    await openWork(world.director, {view: 'shifts'});
    await press('Add shift on Mon');
    await press('Wed', 'checkbox');
    await press('Fri', 'checkbox');
    await pick('Start', '18:00');
    await pick('End', '00:00');
    await press('Save');
    expect(await screen.findByText('18 h a week')).toBeOnTheScreen();
    expect(await screen.findByRole('button', {name: 'Fri 18:00–00:00'})).toBeOnTheScreen();
});
