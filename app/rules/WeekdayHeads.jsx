import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Row from '@/components/Row';
import {SPACE} from '@/constants/tokens';
import {WEEKDAYS_MONDAY_FIRST} from '@/domain/time';
import {formatWeekday} from '@/helpers/format';

/** The top line of a calendar. Each day speaks its own weekday, so this is for the eye only. */
const WeekdayHeads = () => (
    <Row gap="none" aria-hidden>
        {WEEKDAYS_MONDAY_FIRST.map((weekday) => (
            <AppText key={weekday} variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.head}>
                {formatWeekday(weekday)}
            </AppText>
        ))}
    </Row>
);

const styles = StyleSheet.create({head: {flex: 1, textAlign: 'center', paddingVertical: SPACE.tiny}});

export default WeekdayHeads;
