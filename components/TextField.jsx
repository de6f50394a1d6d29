import PropTypes from 'prop-types';
import {TextInput} from 'react-native';
import {useColors, useStyles} from '@/context/theme';
import Labelled, {makeInputStyles} from './Labelled';

const KINDS = {
    email: {inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false},
    password: {secureTextEntry: true, autoComplete: 'current-password', autoCapitalize: 'none'},
    newPassword: {secureTextEntry: true, autoComplete: 'new-password', autoCapitalize: 'none'},
    phone: {inputMode: 'tel', autoComplete: 'off'},
    number: {inputMode: 'numeric'},
    decimal: {inputMode: 'decimal'},
    code: {autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off'},
    url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
    long: {multiline: true},
};

const TextField = ({label, isLabelHidden = false, hint, error, kind, value, onChange, style, ...rest}) => {
    const styles = useStyles(makeInputStyles);
    const colors = useColors();
    return (
        <Labelled label={isLabelHidden ? undefined : label} hint={hint} error={error}>
            <TextInput
                aria-label={label}
                value={value}
                onChangeText={onChange}
                placeholderTextColor={colors.muted}
                style={[styles.box, kind === 'long' && styles.tall, error && styles.wrong, style]}
                {...KINDS[kind]}
                {...rest}
            />
        </Labelled>
    );
};

TextField.propTypes = {
    label: PropTypes.string.isRequired,
    isLabelHidden: PropTypes.bool,
    hint: PropTypes.string,
    error: PropTypes.string,
    kind: PropTypes.oneOf(Object.keys(KINDS)),
    value: PropTypes.string.isRequired,
    onChange: PropTypes.func.isRequired,
    style: PropTypes.any,
};

export default TextField;
