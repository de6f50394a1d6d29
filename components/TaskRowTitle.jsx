import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Row from './Row';

/** A task's title, and the `day` that tells it from other occurrences, which is never cut off. */
const TaskRowTitle = ({title, day, lines = 2, isTicked = false}) => (
    <Row wraps={lines > 1} style={styles.row}>
        <AppText
            variant="strong"
            tone={isTicked ? 'muted' : 'text'}
            numberOfLines={lines}
            style={[styles.title, isTicked && styles.ticked]}
        >
            {title}
        </AppText>
        {day && (
            <AppText variant="label" tone="muted" style={styles.day}>
                {day}
            </AppText>
        )}
    </Row>
);

TaskRowTitle.propTypes = {
    title: PropTypes.string.isRequired,
    day: PropTypes.string,
    lines: PropTypes.number,
    isTicked: PropTypes.bool,
};

const styles = StyleSheet.create({
    row: {alignItems: 'baseline', rowGap: 0},
    day: {flexShrink: 0},
    title: {flexShrink: 1},
    ticked: {textDecorationLine: 'line-through'},
});

export default TaskRowTitle;
