import PropTypes from 'prop-types';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADIUS, SIZE, SPACE} from '@/constants/tokens';
import {useColors, useStyles} from '@/context/theme';
import AppText from './AppText';
import Icon from './Icon';
import Tap from './Tap';

const TONES = {primary: 'onAccent', secondary: 'accent', plain: 'accent', danger: 'error'};

/** `spokenLabel` tells apart buttons that read the same, such as one on each row. */
const Button = ({
    label,
    spokenLabel,
    icon,
    variant = 'primary',
    isCompact = false,
    isBusy = false,
    isDisabled = false,
    onPress,
}) => {
    const styles = useStyles(makeStyles);
    const colors = useColors();
    const tone = TONES[variant];
    return (
        <Tap
            aria-label={spokenLabel ?? label}
            aria-busy={isBusy}
            disabled={isBusy || isDisabled}
            onPress={onPress}
            style={[
                styles.button,
                styles[variant],
                (isCompact || variant === 'plain') && styles.compact,
                isDisabled && styles.disabled,
            ]}
        >
            {isBusy ? (
                <ActivityIndicator color={colors[tone]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />
            )}
            <AppText variant={isCompact ? 'label' : 'strong'} tone={tone} style={styles.label}>
                {label}
            </AppText>
        </Tap>
    );
};

Button.propTypes = {
    label: PropTypes.string.isRequired,
    spokenLabel: PropTypes.string,
    icon: PropTypes.string,
    variant: PropTypes.oneOf(Object.keys(TONES)),
    isCompact: PropTypes.bool,
    isBusy: PropTypes.bool,
    isDisabled: PropTypes.bool,
    onPress: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        button: {
            minHeight: SIZE.button,
            borderRadius: RADIUS.button,
            paddingHorizontal: SPACE.gap,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: 6,
        },
        compact: {minHeight: SIZE.touch, borderRadius: RADIUS.card},
        primary: {backgroundColor: colors.accent},
        secondary: {backgroundColor: colors.accentSoft},
        danger: {backgroundColor: colors.errorSoft},
        disabled: {opacity: 0.5},
        label: {flexShrink: 1, textAlign: 'center'},
    });

export default Button;
