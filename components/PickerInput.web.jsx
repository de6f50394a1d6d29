import PropTypes from 'prop-types';
import {StyleSheet, unstable_createElement as createElement} from 'react-native';
import {useColors, useStyles} from '@/context/theme';
import {makeInputStyles} from './Labelled';

/** The browser's date or time input, whose value has no zone. */
const PickerInput = ({mode, label, value, isWrong, onChange}) => {
    const inputStyles = useStyles(makeInputStyles);
    const {scheme} = useColors();
    return createElement('input', {
        type: mode,
        'aria-label': label,
        value,
        onChange: (event) => onChange(event.target.value),
        style: [inputStyles.box, styles.input, isWrong && inputStyles.wrong, {colorScheme: scheme}],
    });
};

PickerInput.propTypes = {
    mode: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    value: PropTypes.string.isRequired,
    isWrong: PropTypes.bool,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    input: {width: '100%', boxSizing: 'border-box', borderStyle: 'solid', fontFamily: 'System'},
});

export default PickerInput;
