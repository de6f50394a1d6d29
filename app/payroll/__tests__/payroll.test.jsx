import {screen, within} from '@testing-library/react-native';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';
import {workFebruary} from '@/testing/work';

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
});
