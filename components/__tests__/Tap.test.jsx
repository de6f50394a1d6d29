import {fireEvent, render, screen} from '@testing-library/react-native';
import Tap from '../Tap';

jest.useFakeTimers();

/** Each tap is `[control, milliseconds since the last, place]`. Gives the controls that acted. */
const play = (...taps) => {
    const acted = [];
    const control = (name) => (
        <Tap key={name} aria-label={name} isRepeatable={name === 'arrow'} onPress={() => acted.push(name)} />
    );
    render(<>{['first', 'second', 'arrow'].map(control)}</>);
    jest.advanceTimersByTime(10_000);
    for (const [name, ms, pageY] of taps) {
        jest.advanceTimersByTime(ms);
        fireEvent.press(screen.getByRole('button', {name}), {nativeEvent: {pageX: 50, pageY}});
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
