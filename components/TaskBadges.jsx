import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isOverdue, isUnfinished} from '@/domain/tasks';
import {toIso} from '@/domain/time';
import {useClock} from '@/stores/clock';
import {useConnection} from '@/stores/connection';
import Badge from './Badge';
import Row from './Row';

export const STATUS_LOOK = {
    todo: {tone: 'muted', icon: 'ellipse-outline'},
    done: {tone: 'success', icon: 'checkmark'},
    submitted: {tone: 'muted', icon: 'paper-plane'},
    redo: {tone: 'warning', icon: 'refresh'},
    accepted: {tone: 'success', icon: 'checkmark-done'},
};

export const useIsOverdue = (task) => useClock((state) => isOverdue(task, toIso(state.now)));

export const stripeOf = (task, isLate) => (isLate ? 'error' : task.status === 'redo' ? 'warning' : 'quiet');

/** Nobody has anything left to do with it. */
export const isSettled = (task) => !isUnfinished(task) && task.status !== 'submitted';

/**
 * A task's state in words. Queued work never reads as a status that the server gave.
 * With `isQuiet`, the usual states of a list's row, to do and settled, get none.
 */
const TaskBadges = ({task, isQuiet = false}) => {
    const {t} = useTranslation();
    const isLate = useIsOverdue(task);
    // Online, a check is answered at once, and a badge that came and went would move the page under the finger.
    const isHeldBack = useConnection(({isOnline}) => Boolean(task.isPending) && !isOnline);
    const {status, queuedReport, missedCount, needsReassignment} = task;
    const isUsual = status === 'todo' || isSettled(task);

    const badges = [
        !queuedReport &&
            !(isQuiet && isUsual) && {
                ...STATUS_LOOK[status],
                label: t(isLate && status === 'done' ? 'status.reportNeeded' : `status.${status}`),
            },
        (queuedReport ? queuedReport.state === 'waiting' : isHeldBack) && {
            tone: 'warning',
            icon: 'time-outline',
            label: t('status.waiting'),
        },
        missedCount > 1
            ? {tone: 'error', icon: 'repeat', label: t('status.missed', {count: missedCount})}
            : isLate && {tone: 'error', icon: 'alert-circle', label: t('status.overdue')},
        needsReassignment && {tone: 'warning', icon: 'person-remove', label: t('status.needsReassignment')},
    ].filter(Boolean);

    return (
        badges.length > 0 && (
            <Row wraps gap="tiny" style={styles.badges}>
                {badges.map((badge) => (
                    <Badge key={badge.label} {...badge} />
                ))}
            </Row>
        )
    );
};

TaskBadges.propTypes = {task: PropTypes.object.isRequired, isQuiet: PropTypes.bool};

const styles = StyleSheet.create({badges: {flexShrink: 1}});

export default TaskBadges;
