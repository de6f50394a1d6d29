import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '@/components/IconButton';
import {isOpen} from '@/domain/tasks';
import {dateOf, timeOf} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {clearDraft} from '@/stores/drafts';
import {ask, showBanner} from '@/stores/feedback';
import {shareText} from '@/stores/files';
import {useNames} from '@/stores/members';
import {useAppLink, useIsDirector} from '@/stores/session';
import {deleteTask, linkTo} from '@/stores/tasks';
import {stopRepeating} from '../rules/deletion';

/** Share, and the director's Edit and Delete. */
const TaskActions = ({task}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const nameOf = useNames();
    const isDirector = useIsDirector();
    const appLink = useAppLink();
    const choice = (value) => ({value, label: t(`tasks.delete.${value}`), variant: 'danger'});

    const [share] = useAction(async () => {
        // It may be read on another day, so it never says "Today".
        const due = t('tasks.due', {when: `${formatDate(dateOf(task.dueAt))} ${timeOf(task.dueAt)}`});
        if (!(await shareText([task.title, due, linkTo(task.id, appLink)].join('\n'))))
            showBanner({title: t('tasks.linkCopied')});
    });

    const [remove] = useAction(async (scope, submission) => {
        if (scope === 'series' && !(await stopRepeating(t, task, submission))) return;
        await deleteTask(task.id, navigation.goBack, submission);
        await clearDraft(task, 'comment');
    });

    const handleDelete = async () => {
        const notes = [
            task.recurringRuleId ? t('tasks.delete.seriesNote') : task.title,
            task.status === 'submitted' && t('tasks.delete.reportNote', {name: nameOf(task.assigneeId)}),
        ];
        const scope = await ask({
            title: t('tasks.delete.title'),
            message: notes.filter(Boolean).join('\n\n'),
            choices: (task.recurringRuleId ? ['day', 'series'] : ['task']).map(choice),
        });
        if (scope) await remove(scope);
    };

    return (
        <>
            <IconButton icon="share-outline" label={t('tasks.share')} onPress={share} />
            {isDirector && isOpen(task) && (
                <IconButton
                    icon="create-outline"
                    label={t('common.edit')}
                    onPress={() => navigation.navigate('TaskEditor', {taskId: task.id})}
                />
            )}
            {isDirector && task.status !== 'accepted' && (
                <IconButton icon="trash-outline" label={t('common.delete')} onPress={handleDelete} />
            )}
        </>
    );
};

TaskActions.propTypes = {task: PropTypes.object.isRequired};

export default memo(TaskActions);
