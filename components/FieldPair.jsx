import PropTypes from 'prop-types';
import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '@/constants/tokens';

/** Two fields or buttons side by side, or one below the other where they would not fit. */
const FieldPair = ({leastWidth = 150, children}) => (
    <View style={styles.pair}>
        {Children.map(
            children,
            (child) => child && <View style={[styles.half, {flexBasis: leastWidth}]}>{child}</View>,
        )}
    </View>
);

FieldPair.propTypes = {leastWidth: PropTypes.number, children: PropTypes.node};

const styles = StyleSheet.create({
    pair: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap},
    half: {flexGrow: 1, minWidth: 0},
});

export default FieldPair;
