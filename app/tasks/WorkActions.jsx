import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {queueComplete} from '@/stores/outbox';

const onKeyboard = (handler) => {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, handler));
    return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** The assignee's buttons, with what finishes the task as the main one. They give their room to the keyboard. */
const WorkActions = ({task}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isTyping = useSyncExternalStore(onKeyboard, () => Keyboard.isVisible());
    const isDone = task.status === 'done';
    const isCheckEnough = task.needs === 'check' && task.status !== 'redo';
    if (isTyping) return null;

    const complete = task.status !== 'redo' && (
        <Button
            variant={isCheckEnough && !isDone ? 'primary' : 'secondary'}
            label={t(isDone ? 'tasks.undoComplete' : 'tasks.complete')}
            onPress={() => queueComplete(task, !isDone)}
        />
    );
    const report = (
        <Button
            variant={isCheckEnough ? 'secondary' : 'primary'}
            label={t('report.title')}
            onPress={() => navigation.navigate('Report', {taskId: task.id})}
        />
    );

    return (
        <FieldPair leastWidth={120}>
            {isCheckEnough ? report : complete}
            {isCheckEnough ? complete : report}
        </FieldPair>
    );
};

WorkActions.propTypes = {task: PropTypes.object.isRequired};

export default memo(WorkActions);
