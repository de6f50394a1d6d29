import PropTypes from 'prop-types';
import {View} from 'react-native';
import TaskMark from './TaskMark';

const SubItemChecks = ({task, isEditable, most = Infinity}) => (
    <View>
        {task.subItems.slice(0, most).map(({id, text, checked}) => (
            <TaskMark
                key={id}
                taskId={task.id}
                title={task.title}
                subItemId={id}
                label={text}
                checked={checked}
                isEditable={isEditable}
            />
        ))}
    </View>
);

SubItemChecks.propTypes = {
    task: PropTypes.object.isRequired,
    isEditable: PropTypes.bool.isRequired,
    most: PropTypes.number,
};

export default SubItemChecks;
