import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {SIZE, SPACE} from '@/constants/tokens';
import AppText from './AppText';
import Column from './Column';

/** A time column beside a card, for tasks and events. */
const TimedRow = ({time, note, tone = 'accent', children}) => (
    <View style={styles.row}>
        <View style={styles.time}>
            <AppText variant="label" tone={tone}>
                {time}
            </AppText>
            {Boolean(note) && (
                <AppText variant="caption" tone="muted">
                    {note}
                </AppText>
            )}
        </View>
        <Column fills>{children}</Column>
    </View>
);

TimedRow.propTypes = {
    time: PropTypes.string.isRequired,
    note: PropTypes.string,
    tone: PropTypes.string,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    time: {width: SIZE.timeColumn, paddingTop: SPACE.card, paddingRight: SPACE.tiny},
});

export default TimedRow;
