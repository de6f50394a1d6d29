import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {isOverdue} from '@/domain/tasks';
import {useClock} from '@/stores/clock';
import {useConnection} from '@/stores/connection';
import Badge from './Badge';
import Row from './Row';

export const STATUS_LOOK = {
    todo: {tone: 'muted', icon: 'ellipse-outline'},
    done: {tone: 'success', icon: 'checkmark'},
    submitted: {tone: 'accent', icon: 'paper-plane'},
    redo: {tone: 'warning', icon: 'refresh'},
    accepted: {tone: 'success', icon: 'checkmark-done'},
};

export const useIsOverdue = (task) => useClock((state) => isOverdue(task, state.now));

export const stripeOf = (task, isLate) =>
    isLate ? 'error' : task.status === 'todo' ? 'accent' : STATUS_LOOK[task.status].tone;

/** A task's state in words. Queued work never reads as a status that the server gave. */
const TaskBadges = ({task}) => {
    const {t} = useTranslation();
    const isLate = useIsOverdue(task);
    // Online, a check is answered at once, and a badge that came and went would move the page under the finger.
    const isHeldBack = useConnection(({isOnline}) => Boolean(task.isPending) && !isOnline);
    const {status, queuedReport, missedCount, needsReassignment} = task;
    const hasFailed = queuedReport?.state === 'upload_failed';

    const badges = [
        !queuedReport && {
            ...STATUS_LOOK[status],
            label: t(isLate && status === 'done' ? 'status.reportNeeded' : `status.${status}`),
        },
        (queuedReport || isHeldBack) &&
            !hasFailed && {tone: 'warning', icon: 'time-outline', label: t('status.waiting')},
        hasFailed && {tone: 'error', icon: 'cloud-offline', label: t('status.uploadFailed')},
        isLate && {tone: 'error', icon: 'alert-circle', label: t('status.overdue')},
        missedCount > 1 && {tone: 'error', icon: 'repeat', label: t('status.missed', {count: missedCount})},
        needsReassignment && {tone: 'warning', icon: 'person-remove', label: t('status.needsReassignment')},
    ].filter(Boolean);

    return (
        <Row wraps gap="tiny">
            {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
            ))}
        </Row>
    );
};

TaskBadges.propTypes = {task: PropTypes.object.isRequired};

export default TaskBadges;
