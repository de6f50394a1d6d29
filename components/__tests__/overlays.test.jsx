import {act, fireEvent, renderAsync, screen} from '@testing-library/react-native';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {Modal} from 'react-native';
import {clearFeedback, showBanner, showFailure} from '@/stores/feedback';
import {press} from '@/testing/jest/app';
import Button from '../Button';
import Dialog from '../Dialog';
import Sheet from '../Sheet';
import TextField from '../TextField';

const Inner = ({onClose}) => {
    const [text, setText] = useState('');
    return (
        <Sheet title="Inner" onClose={onClose}>
            <TextField label="Secret" kind="password" value={text} onChange={setText} />
        </Sheet>
    );
};

Inner.propTypes = {onClose: PropTypes.func.isRequired};

const Page = () => {
    const [depth, setDepth] = useState(1);
    return (
        <>
            {depth > 0 && (
                <Sheet title="Outer" form={{hasUnsaved: () => true}} onClose={() => setDepth(0)}>
                    <Button label="More" onPress={() => setDepth(2)} />
                    {depth > 1 && <Inner onClose={() => setDepth(1)} />}
                </Sheet>
            )}
            <Dialog />
        </>
    );
};

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const pressSystemBack = () => act(async () => void modals()[0].props.onRequestClose());

beforeEach(() => renderAsync(<Page />));
afterEach(() => act(clearFeedback));

it('should ask its question in the sheet’s own Modal, and close both with one answer', async () => {
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.queryByText('Outer')).not.toBeOnTheScreen();
    expect(modals()).toHaveLength(1);

    await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Discard'})));
    expect(modals()).toHaveLength(0);
});

it('should keep a sheet in a sheet up to date, and let Back close only the top one', async () => {
    await press('More');
    fireEvent.changeText(screen.getByLabelText('Secret'), 'typed');
    expect(screen.getByLabelText('Secret')).toHaveProp('secureTextEntry', true);
    await press('Show password');
    expect(screen.getByDisplayValue('typed')).toHaveProp('secureTextEntry', false);
    expect(modals()).toHaveLength(1);

    await pressSystemBack();
    expect(screen.queryByText('Inner')).not.toBeOnTheScreen();
    expect(screen.getByText('Outer')).toBeOnTheScreen();
});

it('should show one banner, and let no alert or second failure drive a failure away', async () => {
    const shown = () => screen.queryAllByText(/^(Alert|Failure) /).map(({props}) => props.children);
    act(() => {
        showBanner({tone: 'accent', title: 'Alert 1'});
        showFailure({code: 'offline'}, 'Failure 1');
        showFailure({code: 'offline'}, 'Failure 2');
        showBanner({tone: 'accent', title: 'Alert 2'});
    });
    for (const title of ['Failure 2', 'Failure 1', 'Alert 2']) {
        expect(shown()).toEqual([title]);
        await press('Dismiss');
    }
    expect(shown()).toEqual([]);
});

it('should let a failure be read before the success that follows it shows', () => {
    jest.useFakeTimers();
    act(() => {
        showFailure({code: 'offline'}, 'Failed');
        showBanner({title: 'Saved'});
        jest.advanceTimersByTime(3000);
    });
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    jest.useRealTimers();
});
