import PropTypes from 'prop-types';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Tap from '@/components/Tap';
import {RADIUS, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {weekdayOf} from '@/domain/time';
import {planTimetable} from '@/domain/timetable';
import {formatDate, formatWeekday} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import EventBox from './EventBox';
import EventRows from './EventRows';

// A lane never shrinks below a readable width; the days scroll sideways instead.
const WEEK = {laneWidth: 68, mostLanes: 4};
const DAY = {laneWidth: 78, mostLanes: 12};
const LEAST_HOUR_HEIGHT = 56;

/** Hours down the side and a column for each day, with events that overlap side by side. */
const Timetable = ({days, onOpen, onOpenDay}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const today = useToday();
    const scale = Math.max(useWindowDimensions().fontScale, 1);
    const scroller = useRef(null);
    const isWeek = days.length > 1;
    const {laneWidth, mostLanes} = isWeek ? WEEK : DAY;
    const {long, hours, shortest, columns} = useMemo(() => planTimetable(days, mostLanes), [days, mostLanes]);

    const hourHeight = Math.max(LEAST_HOUR_HEIGHT, (SIZE.touch * 60) / shortest) * scale;
    const headHeight = isWeek ? SIZE.touch * scale : 0;
    const rows = hours.map((hour, index) => ({
        hour,
        style: [styles.hour, {height: hourHeight}, index > 0 && hours[index - 1] < hour - 1 && styles.afterGap],
    }));

    const placeOf = ({from, to, lane, lanes}) => ({
        top: (hours.indexOf(Math.floor(from / 60)) + (from % 60) / 60) * hourHeight,
        height: ((to - from) / 60) * hourHeight,
        left: `${(100 * lane) / lanes}%`,
        width: `${100 / lanes}%`,
    });

    // A sliver of yesterday shows that the week scrolls back too.
    const scrollToToday = ({nativeEvent}) =>
        scroller.current?.scrollTo({x: Math.max(nativeEvent.layout.x - SPACE.gutter, 0), animated: false});

    const drawColumn = ({date, boxes, lanes, hidden}) => (
        <View
            key={date}
            role="group"
            aria-label={formatDate(date)}
            onLayout={date === today ? scrollToToday : undefined}
            style={[styles.column, {flexGrow: lanes, width: Math.max(lanes * laneWidth, SIZE.touch) * scale}]}
        >
            {isWeek && (
                <Tap
                    aria-label={formatDate(date)}
                    onPress={() => onOpenDay(date)}
                    style={[styles.head, {height: headHeight}, date === today && styles.today]}
                >
                    <AppText variant="caption" tone={date === today ? 'accent' : 'muted'}>
                        {formatWeekday(weekdayOf(date))}
                    </AppText>
                    <AppText variant="label" tone={date === today ? 'accent' : 'text'}>
                        {Number(date.slice(8))}
                    </AppText>
                </Tap>
            )}
            <View>
                {rows.map(({hour, style}) => (
                    <View key={hour} style={style} />
                ))}
                {boxes.map((box) => (
                    <EventBox key={box.event.id} event={box.event} place={placeOf(box)} scale={scale} onOpen={onOpen} />
                ))}
            </View>
            {hidden > 0 && (
                <View style={styles.more}>
                    <Button
                        variant="plain"
                        isCompact
                        label={t('home.showMore', {count: hidden})}
                        onPress={() => onOpenDay(date)}
                    />
                </View>
            )}
        </View>
    );

    return (
        <>
            <EventRows slots={long} first={3} onOpen={onOpen} />
            {hours.length > 0 && (
                <View style={styles.table}>
                    <View aria-hidden style={{paddingTop: headHeight}}>
                        {rows.map(({hour, style}) => (
                            <View key={hour} style={style}>
                                <AppText variant="caption" tone="muted" style={styles.hourLabel}>
                                    {hour}
                                </AppText>
                            </View>
                        ))}
                    </View>
                    <ScrollView ref={scroller} horizontal persistentScrollbar contentContainerStyle={styles.columns}>
                        {columns.map(drawColumn)}
                    </ScrollView>
                </View>
            )}
        </>
    );
};

Timetable.propTypes = {
    days: PropTypes.array.isRequired,
    onOpen: PropTypes.func.isRequired,
    onOpenDay: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        table: {
            flexDirection: 'row',
            overflow: 'hidden',
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        columns: {flexGrow: 1},
        column: {borderLeftWidth: 1, borderColor: colors.border},
        head: {alignItems: 'center', justifyContent: 'center'},
        today: {backgroundColor: colors.accentSoft},
        hour: {borderTopWidth: 1, borderColor: colors.border},
        afterGap: {borderTopWidth: 2, borderColor: colors.outline},
        hourLabel: {padding: SPACE.tiny, textAlign: 'right'},
        more: {alignItems: 'flex-start'},
    });

export default Timetable;
