import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import FieldPair from '@/components/FieldPair';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SettingRow from '@/components/SettingRow';
import SubItemChecks from '@/components/SubItemChecks';
import TaskBadges, {useIsOverdue} from '@/components/TaskBadges';
import {isOpen} from '@/domain/tasks';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {queueComplete, useLiveTask} from '@/stores/outbox';
import {useAccount, useIsDirector} from '@/stores/session';
import ReportContent from './ReportContent';
import ReviewActions from './ReviewActions';
import TaskActions from './TaskActions';
import TaskLoader from './TaskLoader';
import Timeline from './Timeline';
import UnsentReport from './UnsentReport';

const TaskPage = ({task: stored}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const nameOf = useNames();
    const isDirector = useIsDirector();
    const task = useLiveTask(stored);
    const isLate = useIsOverdue(task);
    const isWorkable = useAccount().user.id === task.assigneeId && isOpen(task) && !task.queuedReport;
    const pending = task.status === 'submitted' && task.reports?.find((report) => report.reviewResult === 'pending');

    const workButtons = isWorkable && (
        <FieldPair leastWidth={120}>
            {task.status === 'todo' && (
                <Button variant="secondary" label={t('tasks.complete')} onPress={() => queueComplete(task)} />
            )}
            <Button label={t('report.title')} onPress={() => navigation.navigate('Report', {taskId: task.id})} />
        </FieldPair>
    );

    return (
        <Screen
            title={t('tasks.detail')}
            actions={isDirector && <TaskActions task={task} />}
            footer={isDirector && pending ? <ReviewActions report={pending} /> : workButtons}
        >
            <Column gap="small">
                <AppText variant="title" selectable>
                    {task.title}
                </AppText>
                <AppText variant="small" tone={isLate ? 'error' : 'muted'}>
                    {`${nameOf(task.assigneeId)} · ${t('tasks.due', {when: formatInstant(task.dueAt, today)})}`}
                </AppText>
                <TaskBadges task={task} />
                {Boolean(task.description) && <AppText selectable>{task.description}</AppText>}
            </Column>
            {task.status === 'redo' && (
                <Notice tone="warning" icon="pin" title={t('report.redoComment')} message={task.redoComment} />
            )}
            {task.queuedReport && <UnsentReport item={task.queuedReport} />}
            {pending && (
                <Section title={t('report.pending')}>
                    <ReportContent report={pending} />
                </Section>
            )}
            {task.subItems.length > 0 && (
                <Section title={t('editor.subItems')}>
                    <Card>
                        <SubItemChecks task={task} isEditable={isWorkable} />
                    </Card>
                </Section>
            )}
            {task.history && <Timeline task={task} shownAbove={pending?.id} />}
            {task.recurringRuleId && !isDirector && (
                <SettingRow
                    icon="repeat"
                    label={t('tasks.otherDays')}
                    onPress={() => navigation.popTo('Tabs', {screen: 'Tasks', params: {ruleId: task.recurringRuleId}})}
                />
            )}
            {task.recurringRuleId && isDirector && (
                <SettingRow
                    icon="repeat"
                    label={t('tasks.openRule')}
                    onPress={() => navigation.navigate('RuleDetail', {ruleId: task.recurringRuleId})}
                />
            )}
        </Screen>
    );
};

TaskPage.propTypes = {task: PropTypes.object.isRequired};

const TaskDetail = ({route}) => {
    const {t} = useTranslation();
    return (
        <TaskLoader title={t('tasks.detail')} taskId={route.params.taskId}>
            {(task) => <TaskPage key={task.id} task={task} />}
        </TaskLoader>
    );
};

TaskDetail.propTypes = {route: PropTypes.object.isRequired};

export default TaskDetail;
