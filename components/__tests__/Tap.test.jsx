import {fireEvent, render, screen} from '@testing-library/react-native';
import SettingRow from '../SettingRow';
import Tap from '../Tap';

jest.useFakeTimers();

/** Each tap is `[control, milliseconds since the last, place]`. Gives the controls that acted. */
const play = (...taps) => {
    const acted = [];
    const control = (name) => (
        <Tap key={name} aria-label={name} isRepeatable={name === 'arrow'} onPress={() => acted.push(name)} />
    );
    render(
        <>
            {['first', 'second', 'arrow'].map(control)}
            <SettingRow label="switch" value={false} onChange={() => acted.push('switch')} />
        </>,
    );
    jest.advanceTimersByTime(10_000);
    for (const [name, ms, pageY] of taps) {
        jest.advanceTimersByTime(ms);
        const touch = {nativeEvent: {pageX: 50, pageY}};
        if (name === 'switch') {
            if (pageY) fireEvent(screen.getByLabelText(name), 'touchStart', touch);
            fireEvent(screen.getByLabelText(name), 'valueChange', true);
        } else fireEvent.press(screen.getByRole('button', {name}), touch);
    }
    return acted;
};

it('should ignore the second tap of a double tap, whatever is under the finger', () => {
    expect(play(['first', 0, 100], ['first', 80, 110], ['second', 200, 100], ['arrow', 220, 95])).toEqual(['first']);
});

it('should count a tap that is elsewhere, or later', () => {
    expect(play(['first', 0, 100], ['second', 80, 144], ['second', 700, 144])).toEqual(['first', 'second', 'second']);
});

it('should count every tap on a stepper’s arrow', () => {
    expect(play(['arrow', 0, 100], ['arrow', 80, 100], ['arrow', 80, 100])).toHaveLength(3);
});

it('should hold a switch to the same rule, and count each change that a screen reader makes', () => {
    expect(play(['switch', 0, 100], ['switch', 350, 100], ['first', 100, 100])).toEqual(['switch']);
    expect(play(['first', 0, 100], ['switch', 350, 100])).toEqual(['first']);
    expect(play(['switch', 0, 100], ['switch', 80], ['switch', 80])).toHaveLength(3);
});
