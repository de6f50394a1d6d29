import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '@/constants/tokens';

/** Children side by side. `isSpread` pushes them apart, and `wraps` lets them take more lines. */
const Row = ({gap = 'small', wraps = false, isSpread = false, style, ...rest}) => (
    <View
        style={[styles.row, {gap: SPACE[gap] ?? 0}, wraps && styles.wraps, isSpread && styles.spread, style]}
        {...rest}
    />
);

Row.propTypes = {gap: PropTypes.string, wraps: PropTypes.bool, isSpread: PropTypes.bool, style: PropTypes.any};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    wraps: {flexWrap: 'wrap'},
    spread: {justifyContent: 'space-between'},
});

export default Row;
