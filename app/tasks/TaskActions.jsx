import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import IconButton from '@/components/IconButton';
import {isOpen} from '@/domain/tasks';
import {useAction} from '@/helpers/useAction';
import {ask} from '@/stores/feedback';
import {stopRule} from '@/stores/rules';
import {deleteTask} from '@/stores/tasks';

/** The director's Edit and Delete. */
const TaskActions = ({task}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const choice = (value) => ({value, label: t(`tasks.delete.${value}`), variant: 'danger'});

    const [remove] = useAction(async (scope, submission) => {
        if (scope === 'series') await stopRule(task.recurringRuleId, submission);
        await deleteTask(task.id, navigation.goBack, submission);
    });

    const handleDelete = async () => {
        const scope = await ask({
            title: t('tasks.delete.title'),
            message: task.recurringRuleId ? t('tasks.delete.seriesNote') : task.title,
            choices: (task.recurringRuleId ? ['day', 'series'] : ['task']).map(choice),
        });
        if (scope) await remove(scope);
    };

    return (
        <>
            {isOpen(task) && (
                <IconButton
                    icon="create-outline"
                    label={t('common.edit')}
                    onPress={() => navigation.navigate('TaskEditor', {taskId: task.id})}
                />
            )}
            {task.status !== 'accepted' && (
                <IconButton icon="trash-outline" label={t('common.delete')} onPress={handleDelete} />
            )}
        </>
    );
};

TaskActions.propTypes = {task: PropTypes.object.isRequired};

export default TaskActions;
