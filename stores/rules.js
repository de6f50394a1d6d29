import * as rules from '@/services/rules';
import {useRead, writing} from './queries';

const TOPICS = ['rules', 'tasks'];

export const useRule = (id) => useRead(['rules', 'detail', id], () => rules.fetchRule(id));
export const useClosures = () => useRead(['rules', 'closures'], rules.fetchClosures);

export const createRules = writing(TOPICS, rules.create);
export const updateRule = writing(TOPICS, rules.update);

/** A rule that is already gone counts as stopped. */
export const stopRule = writing(TOPICS, (id) =>
    rules.remove(id).catch((error) => (error.status === 404 ? undefined : Promise.reject(error))),
);
