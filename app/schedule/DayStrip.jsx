import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Tap from '@/components/Tap';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useColors, useStyles} from '@/context/theme';
import {weekdayOf} from '@/domain/time';
import {formatDate, formatWeekday} from '@/helpers/format';
import {useToday} from '@/stores/clock';

/** A week's days as pills. A dot marks those with events. */
const DayStrip = ({days, value, onChange}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const colors = useColors();
    const today = useToday();
    return (
        <View role="radiogroup" aria-label={t('schedule.date')} style={styles.strip}>
            {days.map(({date, slots}) => {
                const isOn = date === value;
                const tone = isOn ? 'onAccent' : date === today ? 'accent' : 'text';
                return (
                    <Tap
                        key={date}
                        role="radio"
                        aria-label={formatDate(date)}
                        aria-checked={isOn}
                        onPress={() => onChange(date)}
                        style={[styles.pill, date === today && styles.today, isOn && styles.on]}
                    >
                        <AppText variant="small" tone={tone} maxFontSizeMultiplier={1.3}>
                            {formatWeekday(weekdayOf(date))}
                        </AppText>
                        <AppText variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
                            {Number(date.slice(8))}
                        </AppText>
                        <View
                            style={[
                                styles.dot,
                                slots.length > 0 && {backgroundColor: isOn ? colors.onAccent : colors.accent},
                            ]}
                        />
                    </Tap>
                );
            })}
        </View>
    );
};

DayStrip.propTypes = {
    days: PropTypes.array.isRequired,
    value: PropTypes.string.isRequired,
    onChange: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        // Seven thumb-wide pills need the gutters too on a 320-wide phone.
        strip: {flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -14},
        pill: {alignItems: 'center', paddingVertical: SPACE.small, borderRadius: RADIUS.sheet},
        today: {backgroundColor: colors.accentSoft},
        on: {backgroundColor: colors.accent},
        dot: {width: 4, height: 4, marginTop: 2, borderRadius: RADIUS.pill},
    });

export default DayStrip;
