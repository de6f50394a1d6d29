import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {SIZE} from '@/constants/tokens';
import {useColors, useStyles} from '@/context/theme';
import IconButton from './IconButton';
import Labelled, {makeInputStyles} from './Labelled';

const KINDS = {
    email: {inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false},
    password: {secureTextEntry: true, autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false},
    newPassword: {secureTextEntry: true, autoComplete: 'new-password', autoCapitalize: 'none', autoCorrect: false},
    phone: {inputMode: 'tel', autoComplete: 'off'},
    number: {inputMode: 'numeric'},
    decimal: {inputMode: 'decimal'},
    code: {autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off'},
    url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
    search: {inputMode: 'search', autoCorrect: false, clearButtonMode: 'while-editing'},
    long: {multiline: true},
};

const TextField = ({label, isLabelHidden = false, hint, error, kind, value, onChange, style, ...rest}) => {
    const {t} = useTranslation();
    const input = useStyles(makeInputStyles);
    const colors = useColors();
    const isSecret = Boolean(KINDS[kind]?.secureTextEntry);
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <Labelled label={isLabelHidden ? undefined : label} hint={hint} error={error}>
            <View>
                <TextInput
                    aria-label={label}
                    value={value}
                    onChangeText={onChange}
                    placeholderTextColor={colors.muted}
                    style={[
                        input.box,
                        kind === 'long' && input.tall,
                        isSecret && styles.secret,
                        error && input.wrong,
                        style,
                    ]}
                    {...KINDS[kind]}
                    secureTextEntry={isSecret && !isRevealed}
                    {...rest}
                />
                {isSecret && (
                    <View style={styles.reveal}>
                        <IconButton
                            isRepeatable
                            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                            tone="muted"
                            label={t(isRevealed ? 'common.conceal' : 'common.reveal')}
                            onPress={() => setIsRevealed(!isRevealed)}
                        />
                    </View>
                )}
            </View>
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

const styles = StyleSheet.create({
    secret: {paddingRight: SIZE.touch},
    reveal: {position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center'},
});

export default TextField;
