import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import SubItemChecks from '@/components/SubItemChecks';
import Tap from '@/components/Tap';
import TaskBadges, {stripeOf, useIsOverdue} from '@/components/TaskBadges';
import TaskMark from '@/components/TaskMark';
import {describeProgress} from '@/components/TaskRow';
import {isOpen, PROGRESS_STATUSES} from '@/domain/tasks';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useLiveTask} from '@/stores/outbox';

const MOST_SUB_ITEMS = 8;

const Todo = ({task}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const isLate = useIsOverdue(task);
    const {title, status, subItems} = task;
    const isWorkable = isOpen(task) && !task.queuedReport;
    const open = (screen) => () => navigation.navigate(screen, {taskId: task.id});

    return (
        <Card role="group" aria-label={title} stripe={stripeOf(task, isLate)}>
            <Row gap="none">
                {status !== 'redo' && (
                    <TaskMark
                        taskId={task.id}
                        title={title}
                        label={t('tasks.completeNamed', {title})}
                        checked={PROGRESS_STATUSES.includes(status)}
                        isEditable={status === 'todo'}
                    />
                )}
                <Tap aria-label={title} onPress={open('TaskDetail')} style={styles.title}>
                    <AppText variant="strong" numberOfLines={3}>
                        {title}
                    </AppText>
                    <AppText variant="small" tone={isLate ? 'error' : 'muted'}>
                        {[t('tasks.due', {when: formatInstant(task.dueAt, today)}), describeProgress(t, task)]
                            .filter(Boolean)
                            .join(' · ')}
                    </AppText>
                </Tap>
            </Row>
            {status === 'redo' && <Notice tone="warning" icon="chatbubble-ellipses" message={task.redoComment} />}
            {isWorkable && subItems.length > 0 && <SubItemChecks task={task} isEditable most={MOST_SUB_ITEMS} />}
            {isWorkable && subItems.length > MOST_SUB_ITEMS && (
                <Button
                    variant="plain"
                    isCompact
                    label={t('home.showMore', {count: subItems.length - MOST_SUB_ITEMS})}
                    onPress={open('TaskDetail')}
                />
            )}
            <Row>
                <Column fills>
                    <TaskBadges task={task} />
                </Column>
                {isWorkable && (
                    <Button
                        isCompact
                        variant={status === 'todo' ? 'secondary' : 'primary'}
                        label={t('report.title')}
                        onPress={open('Report')}
                    />
                )}
            </Row>
        </Card>
    );
};

Todo.propTypes = {task: PropTypes.object.isRequired};

const KeptTodo = memo(Todo);

/** A to-do that can be checked off and reported without leaving Home. A mark shows first, and the rest of the card follows. */
const TodoCard = ({task}) => <KeptTodo task={useDeferredValue(useLiveTask(task))} />;

TodoCard.propTypes = {task: PropTypes.object.isRequired};

const styles = StyleSheet.create({title: {flex: 1, justifyContent: 'center'}});

export default memo(TodoCard);
