import {create} from 'zustand';
import * as rules from '@/services/rules';
import {usePages, useRead, writing} from './queries';

const TOPICS = ['rules', 'tasks'];

/** The last save: its first rule, whose screen opens, and everyone who got one. */
export const useLastSave = create(() => ({ruleId: null, assigneeIds: []}));
export const forgetLastSave = () => useLastSave.setState(useLastSave.getInitialState());

export const useRules = () => usePages(['rules', 'list'], rules.fetchRules);
export const useRule = (id) => useRead(['rules', 'detail', id], () => rules.fetchRule(id));
export const useClosures = () => useRead(['rules', 'closures'], rules.fetchClosures);

export const createRules = writing(TOPICS, async (input) => {
    const created = await rules.create(input);
    useLastSave.setState({ruleId: created.items[0].id, assigneeIds: input.assigneeIds});
    return created;
});

export const updateRule = writing(TOPICS, rules.update);
export const skipDate = writing(TOPICS, rules.skip);
export const unskipDate = writing(TOPICS, rules.unskip);
export const clearMissed = writing(TOPICS, rules.clearMissed);

/** A rule that is already gone counts as stopped. */
export const stopRule = writing(TOPICS, (id) =>
    rules.remove(id).catch((error) => (error.status === 404 ? undefined : Promise.reject(error))),
);

export const closeDays = writing(TOPICS, rules.close);
export const reopenDays = writing(TOPICS, rules.reopen);
