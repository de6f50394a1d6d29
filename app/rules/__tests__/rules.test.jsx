import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {assignTask, setRule} from '@/testing/academy';
import {goTo, launch, press, setUpApp} from '@/testing/jest/app';

const world = setUpApp();

beforeEach(() => world.backend.advance('2027-03-01 08:00'));

const openRule = async (rule) => {
    await launch(world.director);
    await goTo('RuleDetail', {ruleId: rule.id});
};

/** A sheet or dialog repeats the name of the button that opened it, and comes later on the page. */
const confirm = (name) => fireEvent.press(screen.getAllByRole('button', {name}).at(-1));

it('should list a rule under its instructor, and pause, resume and delete it', async () => {
    const {director, instructor} = world;
    await setRule(director, instructor, {frequency: 'weekly', weekdays: [1, 3], timeOfDay: '14:00'});
    await launch(director);
    await goTo('Tasks');
    await press('Recurring', 'radio');
    await press('Teacher Park', 'radio');
    await screen.findByText('This instructor has no recurring task.');
    await press('Teacher Lee', 'radio');
    await press(/Mon, Wed at 14:00/);

    await press('Pause');
    await press('Until a date', 'radio');
    confirm('Pause');
    await screen.findByText('Paused · resumes Mon 8 Mar');
    await press('Resume');
    await screen.findByRole('button', {name: 'Skip Today'});

    await press('Delete');
    await screen.findByText('Delete this recurring task?');
    confirm('Delete');
    await screen.findByRole('button', {name: 'Create recurring task'});
    expect(await director.all('/rules')).toEqual([]);
});

it('should say whose part is paused while the others run, and resume it', async () => {
    const {director, instructor, colleague} = world;
    const rule = await setRule(director, instructor);
    await director.patch(`/rule-groups/${rule.id}`, {assigneeIds: [instructor.id, colleague.id]});
    await director.patch(`/rules/${rule.id}`, {active: false});
    await openRule(rule);

    await screen.findByText('Teacher Lee: Paused');
    await press('Resume');
    await waitFor(async () => expect((await director.get(`/rules/${rule.id}`)).active).toBe(true));
});

it('should skip a date and undo that, and ask for a date in the sheet', async () => {
    const {director, instructor} = world;
    const rule = await setRule(director, instructor);
    const expectSkips = (skips) =>
        waitFor(async () => expect((await director.get(`/rules/${rule.id}`)).skips).toEqual(skips));
    await openRule(rule);

    await press('Skip Wed 3 Mar');
    await expectSkips(['2027-03-03']);
    await press('Undo Wed 3 Mar');
    await expectSkips([]);

    await press('Another date');
    confirm('Skip');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

it('should clear missed days, and open a day’s task from the calendar', async () => {
    const {backend, director, instructor} = world;
    const rule = await setRule(director, instructor);
    for (const day of [1, 2, 3]) await backend.advance(`2027-03-0${day} 09:00`);
    await openRule(rule);

    await press('Clear missed days');
    await press('Clear');
    await screen.findByText('2 missed days cleared');
    await screen.findByRole('img', {name: 'Tue 2 Mar: Missed'});
    await press('Wed 3 Mar: Open');
    expect(await screen.findByRole('button', {name: 'Open the recurring task'})).toBeOnTheScreen();
});

it('should close a range picked on the calendar, reopen one day and undo the rest', async () => {
    const {director} = world;
    await launch(director);
    await goTo('More');
    await press('Closed days');
    await press('Wed 31 Mar', 'checkbox');
    await press('Next');
    await press('Fri 2 Apr', 'checkbox');
    await press('Close for 3 days');

    await screen.findByRole('checkbox', {name: 'Thu 1 Apr: Closed'});
    expect(await director.all('/closures')).toMatchObject([{from: '2027-03-31', to: '2027-04-02'}]);
    await press('Thu 1 Apr: Closed', 'checkbox');
    await press('Reopen');
    await press('Undo Wed 31 Mar');
    await press('Undo Fri 2 Apr');
    expect(await screen.findByText(/^No closed days are planned/)).toBeOnTheScreen();
});

it('should hand a removed instructor’s work over from Home', async () => {
    const {director, instructor, colleague} = world;
    await setRule(director, instructor);
    await assignTask(director, instructor);
    await director.delete(`/members/${instructor.membership.id}`);
    await launch(director);

    await screen.findByText('1 open task · 1 recurring task');
    await press('Hand over Teacher Lee’s work');
    await screen.findByRole('radio', {name: 'Teacher Park', checked: true});
    await screen.findByRole('checkbox', {name: 'Take attendance', checked: true});
    confirm('Hand over');

    await screen.findByText('Handed over to Teacher Park');
    expect((await colleague.get('/home')).today).toHaveLength(1);
    expect((await director.all('/rules'))[0]).toMatchObject({assigneeId: colleague.id, active: true});
});

it('should keep an endless pause endless through an untouched Save, and not overwrite another’s change', async () => {
    const {director, instructor} = world;
    const rule = await setRule(director, instructor);
    const path = `/rules/${rule.id}`;
    await director.patch(path, {active: false});
    await openRule(rule);
    await press('Edit pause');
    await press('Save');
    await waitFor(() => expect(screen.queryByText('How long')).not.toBeOnTheScreen());
    expect(await director.get(path)).toMatchObject({active: false, resumeOn: null});

    await press('Edit pause');
    await director.patch(path, {resumeOn: '2027-03-10'});
    await press('Save');
    await screen.findByText(/^Someone changed/);
    expect((await director.get(path)).resumeOn).toBe('2027-03-10');
});

it('should offer today’s after a late resume, and give a coming date to a substitute', async () => {
    const {backend, director, instructor, colleague} = world;
    const rule = await setRule(director, instructor);
    await director.patch(`/rules/${rule.id}`, {active: false});
    await backend.advance('2027-03-01 10:00');
    await openRule(rule);
    await press('Resume');
    await press('Send today’s now');
    await screen.findByText('1 task sent');

    await press('Substitute for Tomorrow');
    await press('Teacher Park', 'radio');
    await press('Save');
    await screen.findByText('Teacher Park for Teacher Lee');
    expect(await colleague.all('/me/slots')).toMatchObject([{date: '2027-03-02'}]);
});

it('should enter an absence on the instructor’s page, which lists their recurring tasks, and undo it', async () => {
    const {director, instructor, colleague} = world;
    await setRule(director, instructor);
    await launch(director);
    await goTo('InstructorDetail', {membershipId: instructor.membership.id});
    await screen.findByText('Every day at 09:00');
    await press('Add absence');
    await press('Wed 3 Mar', 'checkbox');
    await press('Teacher Park', 'radio');
    await press('Save');

    await screen.findByText('Teacher Park substitutes');
    expect(await director.all('/absences')).toMatchObject([{to: '2027-03-03', substituteId: colleague.id}]);
    await press('Undo Wed 3 Mar');
    expect(await screen.findByText('No absence is planned.')).toBeOnTheScreen();
});
