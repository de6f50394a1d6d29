import PropTypes from 'prop-types';
import {useLayoutEffect, useReducer, useRef} from 'react';
import {StyleSheet, unstable_createElement as createElement} from 'react-native';
import {SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {guardPlace} from '@/helpers/doubleTap';
import {clickOnLift} from '@/helpers/quickTap';
import AppText from './AppText';

const Label = (props) => createElement('label', props);
const Input = (props) => createElement('input', props);

/** The browser's checkbox. It draws its own mark, and `onChange` comes just after that frame, so no script delays it. */
const Checkbox = ({label, isLabelHidden = false, value, isDisabled = false, trailing, onChange}) => {
    const styles = useStyles(makeStyles);
    const input = useRef(null);
    const [answered, countAnswer] = useReducer((count) => count + 1, 0);
    // Also after a change that the owner did not take.
    useLayoutEffect(() => {
        input.current.checked = value;
    }, [value, answered]);

    const handleChange = ({target: {checked}}) =>
        requestAnimationFrame(() =>
            setTimeout(() => {
                onChange(checked);
                countAnswer();
            }),
        );

    return (
        <Label
            onTouchEnd={clickOnLift}
            onClick={guardPlace}
            dataSet={{pressable: !isDisabled}}
            style={[styles.row, !isDisabled && styles.active]}
        >
            <Input
                ref={input}
                type="checkbox"
                dataSet={{box: ''}}
                aria-label={label}
                disabled={isDisabled}
                onChange={handleChange}
                style={[styles.box, isLabelHidden && styles.large, isDisabled && styles.fixed]}
            />
            {!isLabelHidden && <AppText style={styles.label}>{label}</AppText>}
            {trailing}
        </Label>
    );
};

Checkbox.propTypes = {
    label: PropTypes.string.isRequired,
    isLabelHidden: PropTypes.bool,
    value: PropTypes.bool.isRequired,
    isDisabled: PropTypes.bool,
    trailing: PropTypes.node,
    onChange: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        row: {
            position: 'relative',
            display: 'flex',
            alignItems: 'center',
            gap: SPACE.small,
            boxSizing: 'border-box',
            minHeight: SIZE.touch,
            minWidth: SIZE.touch,
            paddingVertical: SPACE.tiny,
        },
        active: {cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none'},
        // The tick and the empty box are in public/index.html.
        box: {
            flexShrink: 0,
            width: 20,
            height: 20,
            margin: 2,
            borderWidth: 2,
            borderStyle: 'solid',
            borderRadius: 4,
            borderColor: colors.muted,
            backgroundColor: colors.accent,
            color: colors.card,
        },
        fixed: {backgroundColor: colors.success},
        large: {width: 24, height: 24},
        label: {flex: 1},
    });

export default Checkbox;
