import PropTypes from 'prop-types';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import i18n from '@/locales';
import {queueCheck, queueComplete, useQueuedMark} from '@/stores/outbox';
import Checkbox from './Checkbox';
import Icon from './Icon';

/** The checkbox of a sub-item or, with no `subItemId`, of a whole task. It has a clock until the server confirms it. */
const TaskMark = ({taskId, title, subItemId, label, checked, isEditable}) => {
    const queued = useQueuedMark(taskId, subItemId);
    const task = {id: taskId, title};
    const clock = queued !== undefined && (
        <View accessible role="img" aria-label={i18n.t('status.pending')} style={!subItemId && styles.corner}>
            <Icon name="time-outline" size={16} tone="warning" />
        </View>
    );
    return (
        <Checkbox
            label={label}
            isLabelHidden={!subItemId}
            value={queued ?? checked}
            isDisabled={!isEditable}
            trailing={clock}
            onChange={(value) => (subItemId ? queueCheck(task, subItemId, value) : value && queueComplete(task))}
        />
    );
};

TaskMark.propTypes = {
    taskId: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    subItemId: PropTypes.string,
    label: PropTypes.string.isRequired,
    checked: PropTypes.bool.isRequired,
    isEditable: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({corner: {position: 'absolute', right: 2, bottom: 0}});

export default memo(TaskMark);
