import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {SIZE, TYPE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {formatDate} from '@/helpers/format';
import EventBox from './EventBox';
import HourRow, {HOUR_WIDTH} from './HourRow';

const LEAST_HOUR_HEIGHT = 56;

/** Each event as tall as it is long, with those that overlap side by side. */
const HourGrid = ({plan: {hours, shortest, columns}, columnWidth, scale, onPress}) => {
    const styles = useStyles(makeStyles);
    const hourHeight = Math.max(LEAST_HOUR_HEIGHT, (SIZE.touch * 60) / shortest) * scale;

    const drawBox = (slot, date) => {
        const {event, from, to, lane, lanes} = slot;
        const height = ((to - from) / 60) * hourHeight;
        const top = (hours.indexOf(Math.floor(from / 60)) + (from % 60) / 60) * hourHeight;
        return (
            <EventBox
                key={event.id}
                slot={slot}
                width={columnWidth / lanes / scale}
                titleLines={Math.floor(height / scale / TYPE.caption.lineHeight - 1.5)}
                style={[styles.box, {top, height, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%`}]}
                onPress={() => onPress(event, date)}
            />
        );
    };

    return (
        <View style={{width: HOUR_WIDTH + columnWidth * columns.length}}>
            {hours.map((hour, index) => (
                <HourRow key={hour} hour={hour} height={hourHeight} isAfterGap={hours[index - 1] < hour - 1} />
            ))}
            <View style={styles.columns}>
                {columns.map(({date, boxes}) => (
                    <View key={date} role="group" aria-label={formatDate(date)} style={styles.column}>
                        {boxes.map((slot) => drawBox(slot, date))}
                    </View>
                ))}
            </View>
        </View>
    );
};

HourGrid.propTypes = {
    plan: PropTypes.object.isRequired,
    columnWidth: PropTypes.number.isRequired,
    scale: PropTypes.number.isRequired,
    onPress: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        columns: {position: 'absolute', top: 0, right: 0, bottom: 0, left: HOUR_WIDTH, flexDirection: 'row'},
        column: {flex: 1, borderLeftWidth: 1, borderColor: colors.border},
        box: {position: 'absolute'},
    });

export default HourGrid;
