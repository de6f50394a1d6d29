import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Labelled from '@/components/Labelled';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {RADIUS} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {WEEKDAYS_MONDAY_FIRST} from '@/domain/time';
import {formatWeekday} from '@/helpers/format';

/** Seven toggles that share one line at any width. */
const WeekdayField = ({label, error, value, onChange}) => {
    const styles = useStyles(makeStyles);
    const drawDay = (weekday) => {
        const isOn = value.includes(weekday);
        return (
            <Tap
                key={weekday}
                role="checkbox"
                aria-label={formatWeekday(weekday)}
                aria-checked={isOn}
                onPress={() => onChange(isOn ? value.filter((other) => other !== weekday) : [...value, weekday])}
                style={[styles.day, isOn && styles.on]}
            >
                <AppText
                    variant={isOn ? 'label' : 'small'}
                    tone={isOn ? 'onAccent' : 'text'}
                    maxFontSizeMultiplier={1.2}
                >
                    {formatWeekday(weekday)}
                </AppText>
            </Tap>
        );
    };
    return (
        <Labelled label={label} error={error}>
            <Row gap="tiny" role="group" aria-label={label}>
                {WEEKDAYS_MONDAY_FIRST.map(drawDay)}
            </Row>
        </Labelled>
    );
};

WeekdayField.propTypes = {
    label: PropTypes.string.isRequired,
    error: PropTypes.string,
    value: PropTypes.array.isRequired,
    onChange: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        day: {
            flex: 1,
            minWidth: 0,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        on: {borderColor: colors.accent, backgroundColor: colors.accent},
    });

export default WeekdayField;
