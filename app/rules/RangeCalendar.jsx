import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '@/components/Card';
import Labelled from '@/components/Labelled';
import Stepper from '@/components/Stepper';
import {SPACE} from '@/constants/tokens';
import {covers} from '@/domain/dateRanges';
import {addMonths} from '@/domain/time';
import {formatMonth} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useClosures} from '@/stores/rules';
import MonthGrid from './MonthGrid';

/** One tap chooses a day, and a second the other end. A tap on the only chosen day clears it. */
const extend = (range, date) => {
    if (!range || range.from !== range.to) return {from: date, to: date};
    if (date === range.from) return null;
    return date < range.from ? {from: date, to: range.to} : {from: range.from, to: date};
};

/**
 * Picks days from `firstDate` on. Its value is `{from, to}` or null. While nothing is chosen, a tap on a closed day
 * goes to `onClosedDay(closure, date)`, where that is given.
 */
const RangeCalendar = ({firstDate, hint, value, error, onChange, onClosedDay}) => {
    const {t} = useTranslation();
    const closures = useClosures().data ?? [];
    const [month, setMonth] = useState(useToday().slice(0, 7));

    const cellProps = (date) => {
        const closure = closures.find((range) => covers(range, date));
        const handlePress = () =>
            closure && onClosedDay && !value ? onClosedDay(closure, date) : onChange(extend(value, date));
        return {
            isChosen: value !== null && covers(value, date),
            mark: closure && {tone: 'warning', icon: 'lock-closed', label: t('closures.closed')},
            onPress: date < firstDate ? undefined : handlePress,
        };
    };

    return (
        <Labelled hint={hint} error={error}>
            <Card style={styles.card}>
                <Stepper label={formatMonth(month)} onStep={(step) => setMonth(addMonths(month, step))} />
                <MonthGrid month={month} cellProps={cellProps} />
            </Card>
        </Labelled>
    );
};

RangeCalendar.propTypes = {
    firstDate: PropTypes.string.isRequired,
    hint: PropTypes.string.isRequired,
    value: PropTypes.object,
    error: PropTypes.string,
    onChange: PropTypes.func.isRequired,
    onClosedDay: PropTypes.func,
};

const styles = StyleSheet.create({card: {padding: SPACE.small, gap: 0}});

export default RangeCalendar;
