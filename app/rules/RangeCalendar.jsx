import PropTypes from 'prop-types';
import {createContext, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
// The package's index would bring its agenda and timeline into the bundle too.
import Calendar from 'react-native-calendars/src/calendar';
import Card from '@/components/Card';
import Labelled from '@/components/Labelled';
import Stepper from '@/components/Stepper';
import {SPACE} from '@/constants/tokens';
import {isClosedOn} from '@/domain/recurrence';
import {addMonths} from '@/domain/time';
import {formatMonth} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import DayCell from './DayCell';
import WeekdayHeads from './WeekdayHeads';

const MONDAY = 1;
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

// The library's own marks and "today" follow the device's zone, so each day takes its look from here.
const CellProps = createContext(null);
const Day = ({date}) => <DayCell {...useContext(CellProps)(date.dateString)} />;
Day.propTypes = {date: PropTypes.object.isRequired};

/** One tap chooses a day, and a second the other end. A tap on the only chosen day clears it. */
const extend = (range, date) => {
    if (!range || range.from !== range.to) return {from: date, to: date};
    if (date === range.from) return null;
    return date < range.from ? {from: date, to: range.to} : {from: range.from, to: date};
};

/** Picks days from today on. Its value is `{from, to}` or null. */
const RangeCalendar = ({closures, value, error, onChange}) => {
    const {t} = useTranslation();
    const today = useToday();
    const [month, setMonth] = useState(today.slice(0, 7));
    const closed = {tone: 'warning', icon: 'lock-closed', label: t('closures.closed')};

    const cellProps = (date) => ({
        date,
        isToday: date === today,
        isChosen: isClosedOn(value ? [value] : [], date),
        mark: isClosedOn(closures, date) ? closed : undefined,
        onPress: date < today ? undefined : () => onChange(extend(value, date)),
    });

    return (
        <Labelled hint={t('closures.pick')} error={error}>
            <Card style={styles.card}>
                <Stepper label={formatMonth(month)} onStep={(step) => setMonth(addMonths(month, step))} />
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
                </CellProps>
            </Card>
        </Labelled>
    );
};

RangeCalendar.propTypes = {
    closures: PropTypes.array.isRequired,
    value: PropTypes.object,
    error: PropTypes.string,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({card: {padding: SPACE.small, gap: 0}, grid: {paddingLeft: 0, paddingRight: 0}});

export default RangeCalendar;
