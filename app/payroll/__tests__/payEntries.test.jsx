import {screen, waitFor} from '@testing-library/react-native';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';
import {payHourly} from '@/testing/work';

const world = setUpApp();

const openPay = async () => {
    await payHourly(world.director, world.instructor, 2_500_000);
    const member = await payHourly(world.director, world.instructor, 18_000, {payFrom: '2027-06'});
    await launch(world.director);
    await goTo('InstructorDetail', {membershipId: member.id});
    return member;
};

it('should correct a first pay, and delete a later one after asking', async () => {
    const {id} = await openPay();
    await press('Correct pay: From the start');
    await press('Monthly', 'radio');
    await press('Save');
    expect(await screen.findByText('2,500,000 won a month')).toBeOnTheScreen();

    await press('Correct pay: From June 2027');
    await press('Delete');
    await screen.findByText(/^The pay before it will hold/);
    await press('Delete');
    await waitFor(async () =>
        expect((await world.director.get(`/members/${id}`)).payRates).toMatchObject([{payType: 'monthly'}]),
    );
});

it('should save no untouched change, and keep a scheduled raise beside a new one', async () => {
    await openPay();
    await press('Change pay');
    await press('Save');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    await type('Amount (won)', '16,000원');
    await press('Save');
    expect(await screen.findByText('16,000 won an hour')).toBeOnTheScreen();
    expect(screen.getByText('18,000 won an hour')).toBeOnTheScreen();
});

it('should show an amount that was corrected meanwhile, and keep the typed one', async () => {
    const {payRates} = await openPay();
    await press('Correct pay: From June 2027');
    await type('Amount (won)', '19,000');
    await world.director.patch(`/pay-rates/${payRates[1].id}`, {payAmount: 20_000});
    await press('Save');
    expect(await screen.findByText('Changed meanwhile to: 20,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('19,000');
});
