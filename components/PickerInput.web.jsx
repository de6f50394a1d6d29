import PropTypes from 'prop-types';
import {useState} from 'react';
import {StyleSheet, unstable_createElement as createElement, View} from 'react-native';
import {useColors, useStyles} from '@/context/theme';
import {makeInputStyles} from './Labelled';
import PickerFace from './PickerFace';

const Input = (props) => createElement('input', props);

/**
 * The browser's date or time input, whose value has no zone. It writes that value in the browser's own
 * language, so it lies unseen over the app's wording, and shows only while a keyboard edits it.
 */
const PickerInput = ({mode, label, value, isWrong, onChange}) => {
    const {box} = useStyles(makeInputStyles);
    const {scheme} = useColors();
    const [isTyping, setIsTyping] = useState(false);
    return (
        <View>
            <View aria-hidden>
                <PickerFace mode={mode} value={value} isWrong={isWrong} />
            </View>
            <Input
                type={mode}
                aria-label={label}
                aria-invalid={isWrong}
                value={value}
                onChange={(event) => onChange(event.target.value)}
                // Safari on an iPhone opens its picker by itself, and may lack the method.
                onClick={(event) => event.target.showPicker?.()}
                onKeyUp={() => setIsTyping(true)}
                onBlur={() => setIsTyping(false)}
                style={[box, styles.input, !isTyping && styles.unseen, {colorScheme: scheme}]}
            />
        </View>
    );
};

PickerInput.propTypes = {
    mode: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    value: PropTypes.string.isRequired,
    isWrong: PropTypes.bool,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    input: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        fontFamily: 'System',
    },
    unseen: {opacity: 0, cursor: 'pointer'},
});

export default PickerInput;
