import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import {SPACE} from '@/constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tap from './Tap';

/** `trailing` goes after the label. */
const Checkbox = ({label, isLabelHidden = false, value, isDisabled = false, trailing, onChange}) => (
    <Tap
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.row}
    >
        <Icon
            name={value ? 'checkbox' : 'square-outline'}
            size={isLabelHidden ? 28 : 24}
            tone={value ? (isDisabled ? 'success' : 'accent') : 'muted'}
        />
        {!isLabelHidden && <AppText style={styles.label}>{label}</AppText>}
        {trailing}
    </Tap>
);

Checkbox.propTypes = {
    label: PropTypes.string.isRequired,
    isLabelHidden: PropTypes.bool,
    value: PropTypes.bool.isRequired,
    isDisabled: PropTypes.bool,
    trailing: PropTypes.node,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.small, paddingVertical: SPACE.tiny},
    label: {flex: 1},
});

export default Checkbox;
