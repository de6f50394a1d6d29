import {screen, waitFor, within} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';
import {payHourly, workFebruary} from '@/testing/work';

const world = setUpApp();

const openFebruary = async () => {
    await launch(world.director);
    await goTo('Payroll');
    await screen.findByText('March 2027');
    await press('Previous');
};

it('should calculate, edit, finalize and re-open a month', async () => {
    await workFebruary(world);
    await openFebruary();
    await press('Calculate pay');
    expect(await screen.findByText('1 unapproved record is excluded.')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Teacher Lee')).getByText('145,050 won')).toBeOnTheScreen();

    await press('Edit the pay of Teacher Lee');
    await type('Gross pay', '-5');
    await press('Save');
    expect(await screen.findByText('Enter at least 0.')).toBeOnTheScreen();
    await type('Gross pay', '200,000원');
    expect(await screen.findByText('193,400 won')).toBeOnTheScreen();
    await press('Save');
    expect(await screen.findByText('+50,000 won')).toBeOnTheScreen();

    await press('Finalize all');
    await press('Finalize');
    await press('Re-open');
    expect((await world.instructor.all('/pay-lines'))[0].net).toBe(193_400);
    await type('Reason', 'A missed class');
    await press('Re-open as draft');
    expect(await screen.findByText(/: A missed class$/)).toBeOnTheScreen();
});

it('should offer to recalculate once a record has changed', async () => {
    const {unapproved} = await workFebruary(world);
    await world.director.post('/payroll-runs', {month: '2027-02'});
    await world.director.patch(`/work-records/${unapproved.id}`, {approved: true});
    await openFebruary();

    expect(await screen.findByText(/^Work records changed/)).toBeOnTheScreen();
    await press('Recalculate');
    expect(await screen.findByText('12 h')).toBeOnTheScreen();
});

it('should show an instructor their statement with its formula', async () => {
    await workFebruary(world);
    const {id} = await world.director.post('/payroll-runs', {month: '2027-02'});
    await world.director.post(`/payroll-runs/${id}/finalize`);
    await launch(world.instructor);
    await goTo('Statements');

    const statement = within(await screen.findByLabelText('February 2027'));
    for (const text of ['10 h', '15,000 won', 'Hours × rate', 'Deductions (3.3%)', '4,950 won', '145,050 won'])
        expect(statement.getByText(text)).toBeOnTheScreen();
    await waitFor(async () => expect((await world.instructor.all('/notifications'))[0].readAt).toBeTruthy());
});

it('should show a backdated raise as unpaid, say what recalculating dropped, and share the run', async () => {
    const {director, instructor} = world;
    await workFebruary(world);
    const {id, lines} = await director.post('/payroll-runs', {month: '2027-02'});
    await director.patch(`/pay-lines/${lines[0].id}`, {gross: 160_000});
    await director.post(`/payroll-runs/${id}/finalize`);
    await payHourly(director, instructor, 18_000, {payFrom: '2027-02'});
    await openFebruary();
    expect(await screen.findByText('Unpaid: +30,000 won')).toBeOnTheScreen();

    await press('Excel file');
    await waitFor(() => expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/2027-02 Payroll\.xlsx$/));

    await director.post(`/payroll-runs/${id}/reopen`, {reason: 'A raise'});
    await press('Recalculate');
    expect(await screen.findByText(/your adjustment of \+10,000 won was dropped/)).toBeOnTheScreen();
});

it('should say that an instructor left in mid-month, and not offer to finalize a month ahead', async () => {
    await world.backend.advance('2027-03-10 12:00');
    await world.director.delete(`/members/${world.colleague.membership.id}`);
    await launch(world.director);
    await goTo('Payroll');
    await press('Calculate pay');
    expect(await screen.findByText('Left 10 Mar')).toBeOnTheScreen();

    await press('Next');
    await press('Calculate pay');
    expect(await screen.findByText(/^This month has not begun/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Finalize all'})).toBeNull();
});
