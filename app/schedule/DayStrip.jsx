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
import {FINE_PRINT} from './describe';

/**
 * A week's days in seven equal columns. With a `value` they are pills to choose from, and a dot marks those with
 * events. Without one, they head a timetable.
 */
const DayStrip = ({days, value, style, onChange}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const colors = useColors();
    const today = useToday();

    const drawDay = ({date, slots, holiday, isClosed}) => {
        const isOn = date === value;
        const toneOr = (tone) => (isOn ? 'onAccent' : date === today ? 'accent' : tone);
        return (
            <Tap
                key={date}
                {...(value && {role: 'radio', 'aria-checked': isOn})}
                aria-label={[formatDate(date), isClosed && t('schedule.closedDay'), holiday].filter(Boolean).join(', ')}
                onPress={() => onChange(date)}
                style={styles.day}
            >
                <View style={[styles.pill, date === today && styles.today, isOn && styles.on]}>
                    <AppText variant="caption" tone={toneOr('muted')} maxFontSizeMultiplier={1.3}>
                        {formatWeekday(weekdayOf(date))}
                    </AppText>
                    <AppText variant="strong" tone={toneOr('text')} maxFontSizeMultiplier={1.3}>
                        {Number(date.slice(8))}
                    </AppText>
                    {isClosed || holiday ? (
                        <AppText
                            tone={toneOr('warning')}
                            maxFontSizeMultiplier={1}
                            numberOfLines={1}
                            style={styles.mark}
                        >
                            {t(isClosed ? 'schedule.closed' : 'schedule.holiday')}
                        </AppText>
                    ) : (
                        Boolean(value && slots.length) && (
                            <View style={[styles.dot, {backgroundColor: colors[toneOr('accent')]}]} />
                        )
                    )}
                </View>
            </Tap>
        );
    };

    return (
        <View role={value ? 'radiogroup' : 'group'} aria-label={t('schedule.date')} style={[styles.strip, style]}>
            {days.map(drawDay)}
        </View>
    );
};

DayStrip.propTypes = {
    days: PropTypes.array.isRequired,
    value: PropTypes.string,
    style: PropTypes.any,
    onChange: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        strip: {flexDirection: 'row'},
        day: {flex: 1, minWidth: 0, alignItems: 'center'},
        pill: {
            flexGrow: 1,
            alignItems: 'center',
            width: '100%',
            maxWidth: 56,
            paddingVertical: 6,
            borderRadius: RADIUS.button,
        },
        today: {backgroundColor: colors.accentSoft},
        on: {backgroundColor: colors.accent},
        mark: {...FINE_PRINT, fontWeight: '400'},
        dot: {width: 4, height: 4, margin: SPACE.tiny, borderRadius: RADIUS.pill},
    });

export default DayStrip;
