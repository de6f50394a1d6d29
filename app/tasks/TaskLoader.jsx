import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import LoadingScreen from '@/components/LoadingScreen';
import {rescueDraftsOf, useRefused} from '@/stores/drafts';
import {useIsDirector} from '@/stores/session';
import {useTask} from '@/stores/tasks';

const TaskGone = ({taskId, code}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isDirector = useIsDirector();
    const refused = useRefused(taskId);
    const kept = ['report', 'comment'].find((type) => refused.some((item) => item.type === type));
    useEffect(() => rescueDraftsOf(taskId, code), [taskId, code]);

    const cause = t(
        code !== 'not_found'
            ? 'tasks.gone.givenAway'
            : isDirector
              ? 'tasks.gone.deleted'
              : 'tasks.gone.deletedByDirector',
    );
    return (
        <EmptyState
            icon="information-circle-outline"
            message={kept ? `${cause} ${t(`tasks.gone.kept.${kept}`)}` : cause}
            actionLabel={t('tasks.gone.openUnsent')}
            onAction={kept ? () => navigation.replace('Unsent') : undefined}
        />
    );
};

TaskGone.propTypes = {taskId: PropTypes.string.isRequired, code: PropTypes.string};

/** A page about one task. When that is gone, it says what happened and where the draft is. */
const TaskLoader = ({title, taskId, children}) => {
    const query = useTask(taskId);
    return (
        <LoadingScreen title={title} query={query} gone={<TaskGone taskId={taskId} code={query.error?.code} />}>
            {children}
        </LoadingScreen>
    );
};

TaskLoader.propTypes = {
    title: PropTypes.string.isRequired,
    taskId: PropTypes.string.isRequired,
    children: PropTypes.func.isRequired,
};

export default TaskLoader;
