import PropTypes from 'prop-types';
import {memo} from 'react';
import {View} from 'react-native';
import {queueCheck} from '@/stores/outbox';
import Checkbox from './Checkbox';
import PendingMark from './PendingMark';

const SubItem = ({taskId, title, id, text, checked, isPending, isEditable}) => (
    <Checkbox
        label={text}
        value={checked}
        isDisabled={!isEditable}
        trailing={isPending && <PendingMark />}
        onChange={(value) => queueCheck({id: taskId, title}, id, value)}
    />
);

SubItem.propTypes = {
    taskId: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    id: PropTypes.string.isRequired,
    text: PropTypes.string.isRequired,
    checked: PropTypes.bool.isRequired,
    isPending: PropTypes.bool,
    isEditable: PropTypes.bool.isRequired,
};

const KeptSubItem = memo(SubItem);

/** `task` has the queue laid over it. */
const SubItemChecks = ({task, isEditable, most = Infinity}) => (
    <View>
        {task.subItems.slice(0, most).map((item) => (
            <KeptSubItem
                key={item.id}
                {...item}
                title={task.title}
                isPending={Boolean(task.pendingIds?.includes(item.id))}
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
