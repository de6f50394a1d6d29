import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZE, SPACE} from '@/constants/tokens';
import {dateOf} from '@/domain/time';
import {describeChecks, describeDue, describeOccurrence, joinFacts} from '@/helpers/describeTask';
import {useToday} from '@/stores/clock';
import {useLiveTask} from '@/stores/outbox';
import AppText from './AppText';
import Badge from './Badge';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Tap from './Tap';
import TaskBadges, {isSettled, STATUS_LOOK, stripeOf, useIsOverdue} from './TaskBadges';
import TaskRowRetry from './TaskRowRetry';
import TaskRowTitle from './TaskRowTitle';
import Thumbnail from './Thumbnail';

/** A line's text, with the words of a search in bold. */
const marking = (line, search) => {
    const words = search.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').split(/\s+/);
    return line.split(new RegExp(`(${words.join('|')})`, 'i')).map((part, place) =>
        place % 2 ? (
            <AppText key={place} variant="label">
                {part}
            </AppText>
        ) : (
            part
        ),
    );
};

/**
 * A task in a list. It opens Task Detail. `isUnderDay` says that a heading gives the date of its deadline,
 * and `search` is what found it.
 */
const TaskRow = ({task: stored, assigneeName, isUnderDay = false, search}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const task = useLiveTask(stored);
    const isLate = useIsOverdue(task);
    const {match, isDeleted = false} = task;
    const dueDate = dateOf(task.dueAt);
    const facts = joinFacts(
        assigneeName,
        describeDue(task, today, isUnderDay && dueDate),
        !isSettled(task) && describeChecks(task),
    );

    return (
        <Card stripe={isDeleted ? 'quiet' : stripeOf(task, isLate)} style={styles.card}>
            <Tap
                disabled={isDeleted}
                style={styles.opener}
                onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}
            >
                <Column fills gap="none">
                    <TaskRowTitle title={task.title} day={describeOccurrence(task, today, dueDate)} />
                    <Row wraps style={styles.facts}>
                        {Boolean(facts) && (
                            <AppText variant="small" tone="muted">
                                {facts}
                            </AppText>
                        )}
                        {isDeleted ? <Badge label={t('taskList.deleted')} /> : <TaskBadges isQuiet task={task} />}
                    </Row>
                    {Boolean(match?.line) && (
                        <AppText variant="small" numberOfLines={2} style={styles.match}>
                            {marking(match.line, search)}
                        </AppText>
                    )}
                </Column>
                {isSettled(task) && (
                    <View accessible role="img" aria-label={t(`status.${task.status}`)}>
                        <Icon name={STATUS_LOOK[task.status].icon} size={20} tone="success" />
                    </View>
                )}
                {match?.photo && <Thumbnail file={match.photo} size={SIZE.button} />}
            </Tap>
            {task.failedUpload && <TaskRowRetry item={task.failedUpload} />}
        </Card>
    );
};

TaskRow.propTypes = {
    task: PropTypes.object.isRequired,
    assigneeName: PropTypes.string,
    isUnderDay: PropTypes.bool,
    search: PropTypes.string,
};

const styles = StyleSheet.create({
    card: {paddingVertical: SPACE.small},
    // It reaches over the card's padding, so that the whole card can be tapped.
    opener: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.small,
        minHeight: SIZE.button,
        marginHorizontal: -SPACE.card,
        marginVertical: -SPACE.small,
        paddingHorizontal: SPACE.card,
        paddingVertical: SPACE.gap,
    },
    facts: {rowGap: SPACE.tiny, marginTop: 2},
    match: {marginTop: SPACE.tiny},
});

export default memo(TaskRow);
