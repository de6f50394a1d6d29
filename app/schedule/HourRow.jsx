import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import {useStyles} from '@/context/theme';

export const HOUR_WIDTH = 20;

/** A timetable's rule for one hour, with its number at the side. A heavier one stands for hours that are left out. */
const HourRow = ({hour, isAfterGap = false, height, children}) => {
    const styles = useStyles(makeStyles);
    return (
        <View style={[styles.row, isAfterGap && styles.afterGap, {height}]}>
            <AppText aria-hidden variant="caption" tone="muted" maxFontSizeMultiplier={1.2} style={styles.hour}>
                {hour}
            </AppText>
            {children}
        </View>
    );
};

HourRow.propTypes = {
    hour: PropTypes.number.isRequired,
    isAfterGap: PropTypes.bool,
    height: PropTypes.number,
    children: PropTypes.node,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        row: {flexDirection: 'row', paddingVertical: 2, borderTopWidth: 1, borderColor: colors.quiet},
        afterGap: {borderTopWidth: 2, borderColor: colors.outline},
        hour: {width: HOUR_WIDTH, textAlign: 'center'},
    });

export default HourRow;
