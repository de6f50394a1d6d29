import PropTypes from 'prop-types';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import i18n from '@/locales';
import {queueCheck, queueComplete, useQueuedMark} from '@/stores/outbox';
import Checkbox from './Checkbox';
import Icon from './Icon';

const CLOCK_SIZE = 16;

/** The checkbox of a sub-item or, with no `subItemId`, of a whole task. It has a clock until the server confirms it. */
const TaskMark = ({taskId, title, subItemId, label, checked, isEditable}) => {
    const queued = useQueuedMark(taskId, subItemId);
    const task = {id: taskId, title};
    const clock = (
        <View style={subItemId ? styles.beside : styles.corner}>
            {queued !== undefined && (
                <View accessible role="img" aria-label={i18n.t('status.pending')}>
                    <Icon name="time-outline" size={CLOCK_SIZE} tone="warning" />
                </View>
            )}
        </View>
    );
    return (
        <Checkbox
            label={label}
            isLabelHidden={!subItemId}
            value={queued ?? checked}
            isDisabled={!isEditable}
            trailing={clock}
            onChange={(value) => (subItemId ? queueCheck(task, subItemId, value) : queueComplete(task, value))}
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

const styles = StyleSheet.create({
    // Its room is always kept, or the label would wrap anew and move the next box from under the finger.
    beside: {width: CLOCK_SIZE},
    corner: {position: 'absolute', right: 2, bottom: 0},
});

export default memo(TaskMark);
