import {ask} from '@/stores/feedback';
import {deleteRuleGroup, deleteRuleGroupWithMissed, findRuleGroup} from '@/stores/rules';

/** Asks whether to delete a recurring task, and what becomes of its missed days. Gives the deletion that was chosen. */
export const askDeletion = (t, {assigneeIds, overdueCount: count}) => {
    const choices = count
        ? [
              {value: 'clear', label: t('rules.deleteWithMissed', {count})},
              {value: 'keep', label: t('rules.deleteKeepMissed')},
          ]
        : [{value: 'keep', label: t('common.delete')}];
    return ask({
        title: t('rules.deleteTitle'),
        message: t(assigneeIds.length > 1 ? 'rules.deleteNoteForAll' : 'rules.deleteNote', {
            people: assigneeIds.length,
        }),
        choices: choices.map((choice) => ({...choice, variant: 'danger'})),
    }).then((choice) => ({clear: deleteRuleGroupWithMissed, keep: deleteRuleGroup})[choice]);
};

/**
 * Ends the recurring task of an occurrence that is being deleted. It asks first where that touches colleagues or
 * other missed days, and gives false if the director thinks better of it.
 */
export const stopRepeating = async (t, task, submission) => {
    const group = await findRuleGroup(task.recurringRuleId);
    if (!group) return true;
    const touchesMore = group.assigneeIds.length > 1 || group.overdueCount > Number(task.overdue && !task.reportCount);
    const remove = touchesMore ? await askDeletion(t, group) : deleteRuleGroup;
    await remove?.(group.id, () => {}, submission);
    return Boolean(remove);
};
