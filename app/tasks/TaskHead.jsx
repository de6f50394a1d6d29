import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Column from '@/components/Column';
import Row from '@/components/Row';
import TaskBadges, {useIsOverdue} from '@/components/TaskBadges';
import {isOpen, isUnfinished} from '@/domain/tasks';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';

const NEEDS_ICONS = {photo: 'camera-outline', check: 'checkbox-outline'};

/** What, who and by when, with the task's state. Whoever gave the task also sees whether it has been seen. */
const TaskHead = ({task, isOwn}) => {
    const {t} = useTranslation();
    const today = useToday();
    const nameOf = useNames();
    const isLate = useIsOverdue(task);
    const {needs, seenAt} = task;

    return (
        <Column gap="small">
            <AppText variant="title" selectable>
                {task.title}
            </AppText>
            <AppText variant="small" tone={isLate ? 'error' : 'muted'}>
                {`${nameOf(task.assigneeId)} · ${t('tasks.due', {when: formatInstant(task.dueAt, today)})}`}
            </AppText>
            <Row wraps gap="tiny">
                <TaskBadges task={task} />
                {needs in NEEDS_ICONS && isOpen(task) && (
                    <Badge icon={NEEDS_ICONS[needs]} label={t(`tasks.needs.${needs}`)} />
                )}
                {!isOwn && isUnfinished(task) && (
                    <Badge
                        icon={seenAt ? 'eye-outline' : 'eye-off-outline'}
                        tone={seenAt ? 'muted' : 'warning'}
                        label={seenAt ? t('tasks.seenAt', {when: formatInstant(seenAt, today)}) : t('tasks.notSeen')}
                    />
                )}
            </Row>
        </Column>
    );
};

TaskHead.propTypes = {task: PropTypes.object.isRequired, isOwn: PropTypes.bool.isRequired};

export default memo(TaskHead);
