import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {SPACE} from '@/constants/tokens';
import {RECENT_WEEKS, recentSince} from '@/domain/recurrence';
import {addDays, datesFrom} from '@/domain/time';
import {useToday} from '@/stores/clock';
import DayCell from './DayCell';
import WeekdayHeads from './WeekdayHeads';

const LOOKS = {
    on_time: {tone: 'success', icon: 'checkmark-circle'},
    late: {tone: 'warning', icon: 'time'},
    missed: {tone: 'error', icon: 'close'},
    skipped: {tone: 'muted', icon: 'remove'},
    open: {tone: 'accent', icon: 'ellipse-outline'},
};

/** How each of a rule's recent days went. A day that has a task opens it. */
const RecentWeeks = ({days}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const since = recentSince(today);
    const weeks = Array.from({length: RECENT_WEEKS}, (_, week) => datesFrom(addDays(since, 7 * week), 7));
    const countOf = (result) => days.filter((day) => day.result === result).length;

    const drawDay = (date) => {
        const {result, outcome, taskId} = days.find((day) => day.date === date) ?? {};
        const label = result && t(result === 'skipped' ? `rules.reasons.${outcome}` : `rules.results.${result}`);
        return (
            <Column key={date} fills>
                <DayCell
                    date={date}
                    isToday={date === today}
                    mark={result && {...LOOKS[result], label}}
                    onPress={taskId ? () => navigation.navigate('TaskDetail', {taskId}) : undefined}
                />
            </Column>
        );
    };

    return (
        <Card style={styles.card}>
            <Column gap="none">
                <WeekdayHeads />
                {weeks.map((week) => (
                    <Row key={week[0]} gap="none" style={styles.week}>
                        {week.map(drawDay)}
                    </Row>
                ))}
            </Column>
            <Row wraps gap="tiny">
                {Object.entries(LOOKS).map(([result, look]) => (
                    <Badge key={result} {...look} label={`${t(`rules.results.${result}`)} ${countOf(result)}`} />
                ))}
            </Row>
        </Card>
    );
};

RecentWeeks.propTypes = {days: PropTypes.array.isRequired};

const styles = StyleSheet.create({card: {padding: SPACE.small}, week: {alignItems: 'stretch'}});

export default RecentWeeks;
