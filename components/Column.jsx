import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '@/constants/tokens';

/** Children one below another. In a Row, `fills` takes the remaining width. */
const Column = ({gap = 'gap', fills = false, style, ...rest}) => (
    <View style={[{gap: SPACE[gap] ?? 0}, fills && styles.fills, style]} {...rest} />
);

Column.propTypes = {gap: PropTypes.string, fills: PropTypes.bool, style: PropTypes.any};

const styles = StyleSheet.create({fills: {flex: 1, minWidth: 0}});

export default Column;
