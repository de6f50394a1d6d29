import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Row from './Row';

/** A label with its value at the right. */
const Fact = ({label, value, isStrong = false, tone}) => (
    <Row isSpread gap="gap">
        <AppText variant="small" tone="muted" style={styles.label}>
            {label}
        </AppText>
        <AppText selectable variant={isStrong ? 'heading' : 'body'} tone={tone} style={styles.value}>
            {value}
        </AppText>
    </Row>
);

Fact.propTypes = {
    label: PropTypes.string.isRequired,
    value: PropTypes.string.isRequired,
    isStrong: PropTypes.bool,
    tone: PropTypes.string,
};

const styles = StyleSheet.create({label: {flexShrink: 1}, value: {flexShrink: 1, textAlign: 'right'}});

export default Fact;
