import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {stackByHour} from '@/domain/timetable';
import EventBox from './EventBox';
import HourRow from './HourRow';

/** For a week too busy to put side by side: under each hour, the events that start in it, one below another. */
const HourStacks = ({plan, columnWidth, scale, onPress}) =>
    stackByHour(plan.columns).map(({hour, cells}) => (
        <HourRow key={hour} hour={hour}>
            {cells.map(({date, boxes}) => (
                <View key={date} style={styles.cell}>
                    {boxes.map((slot) => (
                        <EventBox
                            key={slot.event.id}
                            slot={slot}
                            width={columnWidth / scale}
                            showsStart={slot.from % 60 > 0}
                            onPress={() => onPress(slot.event, date)}
                        />
                    ))}
                </View>
            ))}
        </HourRow>
    ));

HourStacks.propTypes = {
    plan: PropTypes.object.isRequired,
    columnWidth: PropTypes.number.isRequired,
    scale: PropTypes.number.isRequired,
    onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({cell: {flex: 1}});

export default HourStacks;
