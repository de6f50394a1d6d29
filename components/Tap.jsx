import PropTypes from 'prop-types';
import {Pressable, StyleSheet} from 'react-native';
import {SIZE} from '@/constants/tokens';

/** In a browser, Pressable takes the space bar for buttons only. */
const clickOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
};

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is held. */
const Tap = ({style, role = 'button', ...rest}) => (
    <Pressable
        role={role}
        onKeyDown={role === 'button' ? undefined : clickOnSpace}
        style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
        {...rest}
    />
);

Tap.propTypes = {style: PropTypes.any, role: PropTypes.string};

const styles = StyleSheet.create({
    target: {minHeight: SIZE.touch, minWidth: SIZE.touch},
    pressed: {opacity: 0.6},
});

export default Tap;
