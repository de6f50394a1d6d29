import * as rules from '@/services/rules';
import {deleting, unlessGone, useRead, writing} from './queries';

const detailKey = (id) => ['rules', 'group', id];

export const useRuleGroups = () => useRead(['rules', 'groups'], rules.fetchGroups);
/** `id` is the recurring task's, or that of any of its rules. */
export const useRuleGroup = (id) => useRead(detailKey(id), () => rules.fetchGroup(id));
export const findRuleGroup = (id) => rules.fetchGroup(id).catch(unlessGone);
export const useRuleDays = (id, month) => useRead(['rules', 'days', id, month], () => rules.fetchDays(id, month));
export const useDaysOff = () => useRead(['rules', 'daysOff'], rules.fetchDaysOff);

export const createRuleGroup = writing('rules', rules.create);
export const updateRuleGroup = writing('rules', rules.update, detailKey);
export const addException = writing('rules', rules.addException);
export const removeExceptions = writing('rules', rules.removeExceptions, detailKey);
export const clearMissed = writing('rules', rules.clearMissed);
export const sendToday = writing('rules', rules.sendToday);
export const deleteRuleGroup = deleting('rules', rules.remove, detailKey);
export const deleteRuleGroupWithMissed = deleting('rules', rules.removeWithMissed, detailKey);

const withSchedule = (action) => writing('events', writing('rules', action));

// The schedule shows closed days, and need not fetch them again whenever a task changes.
export const useClosures = () => useRead(['events', 'closures'], rules.fetchClosures);
export const closeDays = withSchedule(rules.close);
export const reopenDays = withSchedule(rules.reopen);
export const reopenDay = withSchedule(rules.reopenDay);

export const useAbsences = (userId) => useRead(['rules', 'absences', userId], () => rules.fetchAbsences(userId));
export const addAbsence = writing('rules', rules.addAbsence);
export const removeAbsence = writing('rules', rules.removeAbsence);

export const useHandover = (memberId) => useRead(['rules', 'handover', memberId], () => rules.fetchHandover(memberId));
export const handOver = withSchedule(rules.handOver);
