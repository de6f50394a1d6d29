import PropTypes from 'prop-types';
import {memo, useDeferredValue, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import PagedList from '@/components/PagedList';
import {SPACE} from '@/constants/tokens';
import {useTaskList} from '@/stores/taskList';
import {useDayRows, withDays} from './useDayRows';

const KeptList = memo(PagedList);

/** The tasks that match the filters, by day. A page that arrives is drawn in slices, so scrolling goes on. */
const TaskRows = ({filters, ...rest}) => {
    const tasks = useDeferredValue(useTaskList(filters));
    const rows = useMemo(() => tasks.data && withDays(tasks.data), [tasks.data]);
    const query = useMemo(() => ({...tasks, data: rows}), [tasks, rows]);
    return (
        <KeptList
            gap="small"
            query={query}
            renderItem={useDayRows(filters)}
            initialNumToRender={12}
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
            {...rest}
        />
    );
};

TaskRows.propTypes = {filters: PropTypes.object.isRequired};

const styles = StyleSheet.create({content: {padding: SPACE.gutter, paddingTop: SPACE.small}});

export default TaskRows;
