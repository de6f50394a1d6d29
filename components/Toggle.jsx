import PropTypes from 'prop-types';
import {useRef} from 'react';
import {Switch} from 'react-native';
import {SPACE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import {guardPlace, isGuarded} from '@/helpers/doubleTap';

/** The system's switch, on which a double tap counts once. */
const Toggle = ({label, value, onChange}) => {
    const colors = useColors();
    // A change has no place on the screen, so it takes that of the touch before it.
    const touch = useRef(null);

    const handleChange = (isOn) => {
        const event = touch.current;
        touch.current = null;
        if (isGuarded(event)) return;
        if (event) guardPlace(event);
        onChange(isOn);
    };

    return (
        <Switch
            aria-label={label}
            value={value}
            onTouchStart={({nativeEvent}) => (touch.current = {nativeEvent})}
            onValueChange={handleChange}
            onClick={guardPlace}
            hitSlop={SPACE.gap}
            trackColor={{false: colors.outline, true: colors.accent}}
            thumbColor={colors.onStage}
            activeThumbColor={colors.onStage}
        />
    );
};

Toggle.propTypes = {label: PropTypes.string.isRequired, value: PropTypes.bool, onChange: PropTypes.func.isRequired};

export default Toggle;
