import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {dateOf, timeOf} from '@/domain/time';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useLiveTask} from '@/stores/outbox';
import AppText from './AppText';
import Card from './Card';
import TaskBadges, {stripeOf, useIsOverdue} from './TaskBadges';
import TimedRow from './TimedRow';

export const describeProgress = (t, {subItems}) =>
    subItems.length > 0 &&
    t('tasks.checked', {done: subItems.filter((item) => item.checked).length, total: subItems.length});

/** A task in a list. It opens Task Detail. */
const TaskRow = ({task: stored, assigneeName}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const task = useLiveTask(stored);
    const isLate = useIsOverdue(task);
    const facts = [assigneeName, describeProgress(t, task), task.recurringRuleId && t('tasks.repeats')].filter(Boolean);

    return (
        <TimedRow
            time={timeOf(task.dueAt)}
            note={formatDay(dateOf(task.dueAt), today, 'shortDate')}
            tone={isLate ? 'error' : 'accent'}
        >
            <Card stripe={stripeOf(task, isLate)} onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}>
                <AppText variant="strong" numberOfLines={2}>
                    {task.title}
                </AppText>
                {facts.length > 0 && (
                    <AppText variant="small" tone="muted">
                        {facts.join(' · ')}
                    </AppText>
                )}
                <TaskBadges task={task} />
            </Card>
        </TimedRow>
    );
};

TaskRow.propTypes = {task: PropTypes.object.isRequired, assigneeName: PropTypes.string};

export default memo(TaskRow);
