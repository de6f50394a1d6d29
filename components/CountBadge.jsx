import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import AppText from './AppText';

/** A number on an icon's corner. Its control's label speaks it. */
const CountBadge = ({count}) => {
    const styles = useStyles(makeStyles);
    if (!count) return null;
    return (
        <View style={styles.badge} aria-hidden>
            <AppText variant="caption" tone="onAccent" maxFontSizeMultiplier={1.2}>
                {count > 99 ? '99+' : count}
            </AppText>
        </View>
    );
};

CountBadge.propTypes = {count: PropTypes.number};

const makeStyles = (colors) =>
    StyleSheet.create({
        badge: {
            position: 'absolute',
            top: 0,
            right: 0,
            minWidth: 20,
            paddingHorizontal: 4,
            alignItems: 'center',
            borderRadius: RADIUS.pill,
            borderWidth: 1.5,
            borderColor: colors.card,
            backgroundColor: colors.accent,
        },
    });

export default CountBadge;
