import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {TONES} from '@/constants/palettes';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({label, icon, tone = 'muted'}) => {
    const colors = useColors();
    return (
        <View style={[styles.badge, {backgroundColor: colors[`${tone}Soft`] ?? colors.well}]}>
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <AppText variant="caption" tone={tone} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
};

Badge.propTypes = {label: PropTypes.string.isRequired, icon: PropTypes.string, tone: PropTypes.oneOf(TONES)};

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.tiny,
        maxWidth: '100%',
        paddingHorizontal: SPACE.small,
        paddingVertical: SPACE.tiny,
        borderRadius: RADIUS.card,
    },
    label: {flexShrink: 1},
});

export default Badge;
