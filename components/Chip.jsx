import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import AppText from './AppText';
import Icon from './Icon';
import Tap from './Tap';

const Chip = ({label, icon, isOn = false, role = 'button', onPress, ...rest}) => {
    const styles = useStyles(makeStyles);
    const tone = isOn ? 'onAccent' : 'text';
    return (
        <Tap
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isOn}
            onPress={onPress}
            style={[styles.chip, isOn && styles.on]}
            {...rest}
        >
            <AppText variant={isOn ? 'label' : 'small'} tone={tone} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
            {icon && <Icon name={icon} size={16} tone={tone} />}
        </Tap>
    );
};

Chip.propTypes = {
    label: PropTypes.string.isRequired,
    icon: PropTypes.string,
    isOn: PropTypes.bool,
    role: PropTypes.string,
    onPress: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        chip: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACE.tiny,
            maxWidth: '100%',
            paddingHorizontal: SPACE.gap,
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        on: {borderColor: colors.accent, backgroundColor: colors.accent},
        label: {flexShrink: 1},
    });

export default Chip;
