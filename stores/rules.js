import {create} from 'zustand';
import * as rules from '@/services/rules';
import {deleting, unlessGone, usePages, useRead, writing} from './queries';

const detailKey = (id) => ['rules', 'detail', id];

/** The last save: its first rule, whose screen opens, and everyone who got one. */
export const useLastSave = create(() => ({ruleId: null, assigneeIds: []}));
export const forgetLastSave = () => useLastSave.setState(useLastSave.getInitialState());

export const useRules = () => usePages(['rules', 'list'], rules.fetchRules);
export const useRule = (id) => useRead(detailKey(id), () => rules.fetchRule(id));
export const useClosures = () => useRead(['rules', 'closures'], rules.fetchClosures);

export const createRules = writing('rules', async (input, submission) => {
    const created = await rules.create(input, submission);
    useLastSave.setState({ruleId: created.items[0].id, assigneeIds: input.assigneeIds});
    return created;
});

export const updateRule = writing('rules', rules.update, detailKey);
export const skipDate = writing('rules', rules.skip);
export const unskipDate = writing('rules', rules.unskip);
export const clearMissed = writing('rules', rules.clearMissed);

export const stopRule = writing('rules', (id, submission) => rules.remove(id, submission).catch(unlessGone));
export const deleteRule = deleting('rules', rules.remove, detailKey);

export const closeDays = writing('rules', rules.close);
export const reopenDays = writing('rules', rules.reopen);
