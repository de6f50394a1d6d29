import PropTypes from 'prop-types';
import {memo, useCallback, useDeferredValue} from 'react';
import PagedList from '@/components/PagedList';
import TaskRow from '@/components/TaskRow';
import {useNames} from '@/stores/members';
import {useIsDirector} from '@/stores/session';
import {useTaskList} from '@/stores/taskList';

const KeptList = memo(PagedList);

/** The tasks that match the filters. A page that arrives is drawn in slices, so scrolling goes on. */
const TaskRows = ({filters, empty}) => {
    const isDirector = useIsDirector();
    const nameOf = useNames();
    const tasks = useDeferredValue(useTaskList(filters));
    const renderTask = useCallback(
        (task) => <TaskRow task={task} assigneeName={isDirector ? nameOf(task.assigneeId) : undefined} />,
        [isDirector, nameOf],
    );
    return <KeptList query={tasks} renderItem={renderTask} empty={empty} />;
};

TaskRows.propTypes = {filters: PropTypes.object.isRequired, empty: PropTypes.node.isRequired};

export default TaskRows;
