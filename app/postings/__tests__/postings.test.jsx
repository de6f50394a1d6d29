import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';

const world = setUpApp();

const TYPED = 'Pay is 30000 won !';
const consentAt = async () => (await world.director.get('/me')).user.polishConsentAt;

const startPosting = async () => {
    await goTo('PostingEditor');
    await type('Body', TYPED);
};

const setPolishing = async (value) => {
    await goTo('Tabs', {screen: 'More'});
    fireEvent(await screen.findByLabelText('Text polishing'), 'valueChange', value);
};

it('should write a posting, and copy and export it as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
    await launch(world.director);
    await goTo('Postings');
    await press('Write a posting');
    await type('Title', 'Maths teacher');
    await type('Pay', 'Negotiable');
    await type('Body', 'Join us.');
    await press('Copy');
    await press('Export');
    await press('Save');

    expect(await screen.findByText('Maths teacher')).toBeOnTheScreen();
    const message = 'Maths teacher\n\nPay: Negotiable\n\nJoin us.';
    expect(setStringAsync).toHaveBeenCalledWith(message);
    expect(share).toHaveBeenCalledWith({message});
    await press(/^Maths teacher/);
    expect(await screen.findByLabelText('Body')).toHaveDisplayValue('Join us.');
});

it('should ask for consent once, and change the body only on Accept', async () => {
    await launch(world.director);
    await goTo('PostingEditor');
    await press('Polish text');
    await screen.findByText('Write the body first.');
    await type('Body', TYPED);
    await press('Polish text');
    await press('Agree');
    await screen.findByText('Basic tidy-up');
    await press('Discard');
    expect(screen.getByLabelText('Body')).toHaveDisplayValue(TYPED);

    await press('Polish text');
    await press('Accept');
    expect(screen.getByLabelText('Body')).toHaveDisplayValue('Pay is 30,000 won!');
    expect(await consentAt()).not.toBeNull();
});

it('should hide the button after a refusal, and ask again once it is switched on', async () => {
    await launch(world.director);
    await startPosting();
    await press('Polish text');
    await press('Decline');
    await waitFor(() => expect(screen.queryByRole('button', {name: 'Polish text'})).not.toBeOnTheScreen());

    await setPolishing(true);
    await startPosting();
    await press('Polish text');
    expect(await screen.findByText('Send the text for polishing?')).toBeOnTheScreen();
    expect(await consentAt()).toBeNull();
});

it('should withdraw the consent when it is switched off', async () => {
    await world.director.patch('/me', {polishConsent: true});
    await launch({...world.director, ...(await world.director.get('/me'))});
    await setPolishing(false);
    await screen.findByText('Off. No text is sent for polishing.');
    expect(await consentAt()).toBeNull();
});
