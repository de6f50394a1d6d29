import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '@/constants/tokens';
import {useStyles} from '@/context/theme';

const ProgressBar = ({label, fraction}) => {
    const styles = useStyles(makeStyles);
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
    );
};

ProgressBar.propTypes = {label: PropTypes.string.isRequired, fraction: PropTypes.number.isRequired};

const makeStyles = (colors) =>
    StyleSheet.create({
        track: {height: 6, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.border},
        fill: {height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.success},
    });

export default ProgressBar;
