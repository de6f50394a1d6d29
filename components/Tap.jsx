import PropTypes from 'prop-types';
import {Pressable, StyleSheet} from 'react-native';
import {SIZE} from '@/constants/tokens';
import {guardPlace, isGuarded} from '@/helpers/doubleTap';

/** In a browser, Pressable takes the space bar for buttons only. */
const clickOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
};

/**
 * Anything that can be pressed: large enough for a thumb, and dimmed while it is held. The second tap of a double
 * tap does nothing, unless the first was on something that `isRepeatable`, such as a stepper's arrow.
 */
const Tap = ({style, role = 'button', isRepeatable = false, onPress, ...rest}) => {
    const handlePress = (event) => {
        if (isGuarded(event)) return;
        if (!isRepeatable) guardPlace(event);
        onPress();
    };
    return (
        <Pressable
            role={role}
            onPress={handlePress}
            onKeyDown={role === 'button' ? undefined : clickOnSpace}
            style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
            {...rest}
        />
    );
};

Tap.propTypes = {
    style: PropTypes.any,
    role: PropTypes.string,
    isRepeatable: PropTypes.bool,
    onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    target: {minHeight: SIZE.touch, minWidth: SIZE.touch},
    pressed: {opacity: 0.6},
});

export default Tap;
