import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Icon from '@/components/Icon';
import Loaded from '@/components/Loaded';
import Row from '@/components/Row';
import Section from '@/components/Section';
import Stepper from '@/components/Stepper';
import Tap from '@/components/Tap';
import {SPACE} from '@/constants/tokens';
import {addMonths} from '@/domain/time';
import {formatMonth} from '@/helpers/format';
import {useNames} from '@/stores/members';
import {useRuleDays} from '@/stores/rules';
import MonthGrid from './MonthGrid';

const COUNTED = {
    on_time: {tone: 'success', icon: 'checkmark-circle'},
    late: {tone: 'warning', icon: 'time'},
    missed: {tone: 'error', icon: 'close'},
    open: {tone: 'muted', icon: 'ellipse-outline'},
};
const LOOKS = {...COUNTED, skipped: {tone: 'muted', icon: 'remove'}, uncounted: {tone: 'muted', icon: 'remove'}};

const tally = (t, days) =>
    Object.keys(COUNTED)
        .map((result) => ({result, count: days.filter((day) => day.result === result).length}))
        .filter(({count}) => count)
        .map((entry) => ({...entry, text: `${t(`rules.results.${entry.result}`)} ${entry.count}`}));

/** One person's days. A day that has a task opens it. */
const Days = ({month, days}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const cellProps = (date) => {
        const ofDate = days.filter((day) => day.date === date);
        const {result, outcome, taskId} = ofDate.find((day) => day.taskId) ?? ofDate[0] ?? {};
        if (!result) return {};
        const label = t(result === 'skipped' ? `rules.reasons.${outcome}` : `rules.results.${result}`);
        return {
            mark: {...LOOKS[result], label},
            onPress: taskId ? () => navigation.navigate('TaskDetail', {taskId}) : undefined,
        };
    };
    return <MonthGrid month={month} cellProps={cellProps} />;
};

Days.propTypes = {month: PropTypes.string.isRequired, days: PropTypes.array.isRequired};

/** How each instructor did in a month. A name opens that person's calendar. */
const MonthResults = ({group, firstMonth}) => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const [month, setMonth] = useState(firstMonth);
    const [openId, setOpenId] = useState(null);
    const query = useRuleDays(group.id, month);

    const drawPerson = (userId, days) => {
        const counts = tally(t, days);
        const isOpen = userId === openId;
        return (
            <Column key={userId} gap="none">
                <Tap
                    aria-label={[nameOf(userId), ...counts.map(({text}) => text)].join(', ')}
                    aria-expanded={isOpen}
                    onPress={() => setOpenId(isOpen ? null : userId)}
                    style={styles.person}
                >
                    <AppText numberOfLines={1} style={styles.name}>
                        {nameOf(userId)}
                    </AppText>
                    {counts.map(({result, count}) => (
                        <Badge key={result} {...COUNTED[result]} label={String(count)} />
                    ))}
                    <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
                </Tap>
                {isOpen && <Days month={month} days={days} />}
            </Column>
        );
    };

    const drawMonth = (days) => {
        const worked = days.filter(({result}) => result !== 'skipped').map(({userId}) => userId);
        const people = [...new Set([...group.assigneeIds, ...worked])].filter((userId) =>
            days.some((day) => day.userId === userId),
        );
        return (
            <>
                {people.length === 1 ? (
                    <Days month={month} days={days} />
                ) : (
                    people.map((userId) =>
                        drawPerson(
                            userId,
                            days.filter((day) => day.userId === userId),
                        ),
                    )
                )}
                <Row wraps gap="tiny" style={styles.totals}>
                    {!days.length && <AppText tone="muted">{t('rules.noDays')}</AppText>}
                    {tally(t, days).map(({result, text}) => (
                        <Badge key={result} {...COUNTED[result]} label={text} />
                    ))}
                </Row>
            </>
        );
    };

    return (
        <Section title={t('rules.howItWent')}>
            <Card style={styles.card}>
                <Stepper label={formatMonth(month)} onStep={(step) => setMonth(addMonths(month, step))} />
                <Loaded query={query}>{drawMonth}</Loaded>
            </Card>
        </Section>
    );
};

MonthResults.propTypes = {group: PropTypes.object.isRequired, firstMonth: PropTypes.string.isRequired};

const styles = StyleSheet.create({
    card: {padding: SPACE.small, gap: 0},
    person: {flexDirection: 'row', alignItems: 'center', gap: SPACE.tiny, paddingHorizontal: SPACE.small},
    name: {flex: 1},
    totals: {padding: SPACE.small},
});

export default MonthResults;
