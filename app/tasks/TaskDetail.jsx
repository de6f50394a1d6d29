import PropTypes from 'prop-types';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import Attachments from '@/components/Attachments';
import Button from '@/components/Button';
import Card from '@/components/Card';
import LinkedText from '@/components/LinkedText';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SubItemChecks from '@/components/SubItemChecks';
import {isOpen} from '@/domain/tasks';
import {useIsOnline} from '@/stores/connection';
import {rescueDraftsOf, useRefused} from '@/stores/drafts';
import {useReadAlerts} from '@/stores/notifications';
import {useLiveTask} from '@/stores/outbox';
import {useAccount, useIsDirector} from '@/stores/session';
import {useMarkSeen} from '@/stores/tasks';
import CommentBox from './CommentBox';
import LastReport from './LastReport';
import RedoNotice from './RedoNotice';
import ReviewActions from './ReviewActions';
import ReviewStepper from './ReviewStepper';
import TaskActions from './TaskActions';
import TaskHead from './TaskHead';
import TaskLinks from './TaskLinks';
import TaskLoader from './TaskLoader';
import Timeline from './Timeline';
import UnsentItem from './UnsentItem';
import {useConversation} from './useConversation';
import WorkActions from './WorkActions';

const withoutChecks = ({subItems: _subItems, version: _version, updatedAt: _at, ...rest}) => rest;

const TaskPage = ({task: stored}) => {
    const {t} = useTranslation();
    const userId = useAccount().user.id;
    const isDirector = useIsDirector();
    const task = useLiveTask(stored);
    // Checks are most of what happens to a task. They leave this the same object, and its readers undrawn.
    const outline = useShallow(withoutChecks)(task);
    const refused = useRefused(task.id);
    const {endKey, freshCount, showEnd, handleFocusChange} = useConversation(task, userId);
    useReadAlerts(task.id);
    useMarkSeen(task.id, userId);

    const isIncomplete =
        !useIsOnline() &&
        (task.attachmentIds.length > (task.attachments?.length ?? 0) ||
            task.commentCount > (task.comments?.length ?? 0));
    const isOwn = userId === task.assigneeId;
    const isAccepted = task.status === 'accepted';
    const isWorkable = isOwn && isOpen(task) && !task.queuedReport;
    const report = isOpen(task) ? undefined : task.reports?.findLast(({reviewResult}) => reviewResult !== 'redo');
    const isReviewing = isDirector && !isAccepted && Boolean(report);

    // The director's own draft goes with the acceptance.
    useEffect(() => {
        if (isAccepted && !isDirector) rescueDraftsOf(task.id, 'task_accepted');
    }, [task.id, isAccepted, isDirector]);

    const footer = !isAccepted && (
        <>
            {freshCount > 0 && (
                <Button
                    isCompact
                    variant="plain"
                    icon="arrow-down"
                    label={t('comments.fresh', {count: freshCount})}
                    onPress={showEnd}
                />
            )}
            <CommentBox task={outline} onFocusChange={handleFocusChange} onUse={showEnd} />
            {isReviewing && <ReviewActions task={task} report={report} />}
            {isWorkable && <WorkActions task={outline} />}
        </>
    );

    return (
        <Screen
            title={t('tasks.detail')}
            actions={<TaskActions task={outline} />}
            band={isReviewing && <ReviewStepper place={task.reviewQueue} />}
            footer={footer}
            endKey={endKey}
        >
            <TaskHead task={outline} isOwn={isOwn} />
            {task.status === 'redo' && <RedoNotice comment={task.redoComment} />}
            {refused.concat(task.queuedReport ?? []).map((item) => (
                <UnsentItem key={item.id} isOnTask item={item} />
            ))}
            {report && <LastReport task={task} report={report} />}
            {Boolean(task.description) && <LinkedText>{task.description}</LinkedText>}
            {task.attachments?.length > 0 && (
                <Section title={t('tasks.files')}>
                    <Attachments files={task.attachments} />
                </Section>
            )}
            {task.subItems.length > 0 && (
                <Section title={t('tasks.subItems')}>
                    <Card>
                        <SubItemChecks task={task} isEditable={isWorkable} />
                    </Card>
                </Section>
            )}
            {isIncomplete && <Notice icon="cloud-offline-outline" message={t('tasks.incomplete')} />}
            <TaskLinks task={outline} />
            <Timeline task={outline} userId={userId} shownAbove={report?.id} />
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
