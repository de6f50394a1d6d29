import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Labelled from '@/components/Labelled';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {RADIUS} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {WEEKDAYS_MONDAY_FIRST} from '@/domain/time';
import {formatWeekday} from '@/helpers/format';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Seven toggles that share one line at any width. Its value is a list of weekdays, or a single one. */
const WeekdayField = ({label, error, value, onChange}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const isMultiple = Array.isArray(value);
    const toggled = (weekday) =>
        value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday];
    const drawDay = (weekday) => {
        const isOn = [value].flat().includes(weekday);
        return (
            <Tap
                key={weekday}
                role={isMultiple ? 'checkbox' : 'radio'}
                aria-label={formatWeekday(weekday)}
                aria-checked={isOn}
                onPress={() => onChange(isMultiple ? toggled(weekday) : weekday)}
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
        <Labelled error={error}>
            <Row isSpread>
                <AppText variant="label">{label}</AppText>
                {isMultiple && (
                    <Button
                        variant="plain"
                        isCompact
                        label={t('rules.when.weekdays')}
                        onPress={() => onChange(MONDAY_TO_FRIDAY)}
                    />
                )}
            </Row>
            <Row gap="tiny" role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
                {WEEKDAYS_MONDAY_FIRST.map(drawDay)}
            </Row>
        </Labelled>
    );
};

WeekdayField.propTypes = {
    label: PropTypes.string.isRequired,
    error: PropTypes.string,
    value: PropTypes.oneOfType([PropTypes.array, PropTypes.number]).isRequired,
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
