import PropTypes from 'prop-types';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
// The package's index would bring its agenda and timeline into the bundle too.
import Calendar from 'react-native-calendars/src/calendar';
import AppText from '@/components/AppText';
import {SPACE} from '@/constants/tokens';
import {holidayOn} from '@/domain/holidays';
import {datesFrom} from '@/domain/time';
import DayCell from './DayCell';
import WeekdayHeads from './WeekdayHeads';

const MONDAY = 1;
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

// The library's own marks and "today" follow the device's zone, so each day takes its look from here.
const CellProps = createContext(null);
const Day = ({date: {dateString}}) => <DayCell date={dateString} {...useContext(CellProps)(dateString)} />;
Day.propTypes = {date: PropTypes.object.isRequired};

/** A month's days, each a DayCell with `cellProps(date)`, above the names of its public holidays. */
const MonthGrid = ({month, cellProps}) => {
    const {t, i18n} = useTranslation();
    const nameOn = (date) => holidayOn(date, i18n.language);
    const dates = datesFrom(`${month}-01`, 31).filter((date) => date.startsWith(month) && nameOn(date));
    const holidays = [...new Set(dates.map(nameOn))].map((name) => {
        const days = dates.filter((date) => nameOn(date) === name).map((date) => Number(date.slice(8)));
        return t('closures.holidayDays', {name, days: days.join(', ')});
    });
    return (
        <CellProps value={cellProps}>
            <Calendar
                key={month}
                current={`${month}-15`}
                firstDay={MONDAY}
                hideExtraDays
                theme={THEME}
                style={styles.grid}
                customHeader={WeekdayHeads}
                dayComponent={Day}
            />
            {holidays.length > 0 && (
                <AppText variant="caption" tone="muted" style={styles.holidays}>
                    {holidays.join('  ')}
                </AppText>
            )}
        </CellProps>
    );
};

MonthGrid.propTypes = {month: PropTypes.string.isRequired, cellProps: PropTypes.func.isRequired};

const styles = StyleSheet.create({grid: {paddingLeft: 0, paddingRight: 0}, holidays: {padding: SPACE.small}});

export default MonthGrid;
