import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import SubItemChecks from '@/components/SubItemChecks';
import Tap from '@/components/Tap';
import TaskBadges, {stripeOf, useIsOverdue} from '@/components/TaskBadges';
import TaskMark from '@/components/TaskMark';
import TaskRowRetry from '@/components/TaskRowRetry';
import TaskRowTitle from '@/components/TaskRowTitle';
import {SIZE, SPACE} from '@/constants/tokens';
import {isOpen, PROGRESS_STATUSES} from '@/domain/tasks';
import {dateOf} from '@/domain/time';
import {describeChecks, describeDue, describeOccurrence, joinFacts} from '@/helpers/describeTask';
import {useToday} from '@/stores/clock';
import {useLiveTask} from '@/stores/outbox';

const MOST_SUB_ITEMS = 8;
const BADGE_HEIGHT = 24;

const Todo = ({task}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const isLate = useIsOverdue(task);
    const {title, status, needs, subItems} = task;
    const isRedo = status === 'redo';
    const isTicked = PROGRESS_STATUSES.includes(status);
    const isWorkable = isOpen(task) && !task.queuedReport;
    const facts = joinFacts(describeDue(task, today, today) || t('home.dueToday'), describeChecks(task));
    const open = (screen) => () => navigation.navigate(screen, {taskId: task.id});

    return (
        <Card
            role="group"
            aria-label={title}
            stripe={isTicked && !isLate ? 'success' : stripeOf(task, isLate)}
            style={styles.card}
        >
            <Row gap="none">
                {!isRedo && (
                    <TaskMark
                        taskId={task.id}
                        title={title}
                        label={t('tasks.completeNamed', {title})}
                        checked={isTicked}
                        isEditable={isWorkable}
                    />
                )}
                <Tap aria-label={title} onPress={open('TaskDetail')} style={styles.title}>
                    <TaskRowTitle
                        title={title}
                        day={describeOccurrence(task, today, dateOf(task.dueAt))}
                        isTicked={isTicked}
                    />
                    <Row wraps style={styles.facts}>
                        <TaskBadges isQuiet task={task} />
                        <AppText
                            variant="small"
                            tone={isLate ? 'error' : 'muted'}
                            numberOfLines={isTicked ? 1 : 2}
                            style={isTicked && styles.rest}
                        >
                            {facts}
                        </AppText>
                    </Row>
                </Tap>
                {isWorkable && (isRedo || needs !== 'check') && (
                    <Button
                        isCompact
                        variant={status === 'todo' ? 'secondary' : 'primary'}
                        label={t('home.report')}
                        spokenLabel={t('report.title')}
                        onPress={open('Report')}
                    />
                )}
            </Row>
            {isRedo && <Notice tone="warning" icon="chatbubble-ellipses" message={task.redoComment} />}
            {isWorkable && subItems.length > 0 && (
                <View style={isRedo ? styles.underRedo : styles.underTitle}>
                    <SubItemChecks task={task} isEditable most={MOST_SUB_ITEMS} />
                </View>
            )}
            {isWorkable && subItems.length > MOST_SUB_ITEMS && (
                <Button
                    variant="plain"
                    isCompact
                    label={t('home.showMore', {count: subItems.length - MOST_SUB_ITEMS})}
                    onPress={open('TaskDetail')}
                />
            )}
            {task.failedUpload && <TaskRowRetry item={task.failedUpload} />}
        </Card>
    );
};

Todo.propTypes = {task: PropTypes.object.isRequired};

const KeptTodo = memo(Todo);

/** A to-do that can be checked off and reported without leaving Home. A mark shows first, and the rest of the card follows. */
const TodoCard = ({task}) => <KeptTodo task={useDeferredValue(useLiveTask(task))} />;

TodoCard.propTypes = {task: PropTypes.object.isRequired};

const styles = StyleSheet.create({
    card: {paddingVertical: SPACE.gap, paddingRight: SPACE.gap},
    title: {flex: 1, justifyContent: 'center', marginRight: SPACE.small},
    // As high as a badge from the start, so that the one that comes with a tick moves no box.
    facts: {minHeight: BADGE_HEIGHT, rowGap: SPACE.tiny, alignContent: 'center'},
    rest: {flex: 1},
    underTitle: {marginLeft: SIZE.touch - 2, marginVertical: -SPACE.small},
    underRedo: {marginLeft: SPACE.gap - 2},
});

export default memo(TodoCard);
