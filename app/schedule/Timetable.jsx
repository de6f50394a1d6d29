import PropTypes from 'prop-types';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '@/components/Button';
import {RADIUS, SHADOW, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {planTimetable} from '@/domain/timetable';
import DayStrip from './DayStrip';
import EventRows from './EventRows';
import HourGrid from './HourGrid';
import {HOUR_WIDTH} from './HourRow';
import HourStacks from './HourStacks';

const MOST_LANES = 12;
const LEAST_LANE_WIDTH = 70;
// Home's header and tab bar, and the days' headings.
const HEIGHT_AROUND = 250;
const LEAST_HEIGHT = 240;

/**
 * Hours down the side, and a column for each day. A week always fits the width, and scrolls under its headings.
 * A day scrolls sideways before its lanes get too narrow to read.
 */
const Timetable = ({days, onOpen, onOpenDay, onShowList}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const screen = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [width, setWidth] = useState(screen.width);
    const plan = useMemo(() => planTimetable(days, MOST_LANES), [days]);
    const scale = Math.max(screen.fontScale, 1);
    const columnWidth = (width - HOUR_WIDTH) / days.length;
    const neededWidth = plan.lanes * LEAST_LANE_WIDTH * scale;

    const drawWeek = () => {
        const Body = plan.lanes > 1 && neededWidth > columnWidth ? HourStacks : HourGrid;
        const maxHeight = Math.max(screen.height - insets.top - insets.bottom - HEIGHT_AROUND, LEAST_HEIGHT);
        return (
            <>
                <DayStrip days={days} style={styles.headings} onChange={onOpenDay} />
                <ScrollView nestedScrollEnabled showsVerticalScrollIndicator={false} style={{maxHeight}}>
                    <Body plan={plan} columnWidth={columnWidth} scale={scale} onPress={(_, date) => onOpenDay(date)} />
                </ScrollView>
            </>
        );
    };
    const drawDay = () => (
        <ScrollView horizontal persistentScrollbar scrollEnabled={neededWidth > columnWidth}>
            <HourGrid
                plan={plan}
                columnWidth={Math.max(columnWidth, neededWidth)}
                scale={scale}
                onPress={({id}) => onOpen(id)}
            />
        </ScrollView>
    );

    return (
        <>
            <EventRows slots={plan.long} first={3} onOpen={onOpen} />
            {plan.hidden > 0 && (
                <Button
                    variant="plain"
                    isCompact
                    label={t('schedule.moreInList', {count: plan.hidden})}
                    onPress={onShowList}
                />
            )}
            {plan.hours.length > 0 && (
                <View
                    onLayout={({nativeEvent: {layout}}) => layout.width && setWidth(layout.width)}
                    style={[styles.table, screen.width < SIZE.column && styles.edgeToEdge]}
                >
                    {days.length > 1 ? drawWeek() : drawDay()}
                </View>
            )}
        </>
    );
};

Timetable.propTypes = {
    days: PropTypes.array.isRequired,
    onOpen: PropTypes.func.isRequired,
    onOpenDay: PropTypes.func.isRequired,
    onShowList: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        table: {overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: SHADOW.soft},
        edgeToEdge: {marginHorizontal: -SPACE.gutter, borderRadius: 0},
        headings: {paddingVertical: 2, paddingLeft: HOUR_WIDTH, borderBottomWidth: 1, borderColor: colors.quiet},
    });

export default Timetable;
