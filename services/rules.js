import {destroy, get, getAll, patch, post} from './http';

const at = (id) => `/rule-groups/${id}`;

export const fetchGroups = () => getAll('/rule-groups');
export const fetchGroup = (id) => get(at(id));
export const fetchDays = (id, month) => getAll(`${at(id)}/days`, {month});
export const fetchDaysOff = () => get('/days-off');

/** Gives the recurring task's `id`. Where an earlier try made it, the failure carries it whole, to be corrected. */
export const create = async (input, submission) => {
    try {
        return {id: (await post('/rules/batch', input, submission)).items[0].groupId};
    } catch (error) {
        const saved = error.code === 'saved_before' && error.details?.record;
        if (saved?.items) error.details.record = await fetchGroup(saved.items[0].groupId);
        throw error;
    }
};

export const update = (id, input, submission) => patch(at(id), input, submission);
export const remove = (id, submission) => destroy(at(id), undefined, submission);
export const removeWithMissed = (id, submission) => destroy(`${at(id)}?clearMissed=true`, undefined, submission);
export const clearMissed = (id, submission) => post(`${at(id)}/clear-missed`, undefined, submission);
export const sendToday = (ids, submission) => post('/rule-groups/send-today', {ids}, submission);

/** Without a `ruleId` the date is skipped for everyone, and without a `substituteId` for that rule. */
export const addException = (id, {ruleId, date, substituteId}, submission) => {
    if (substituteId) return post(`/rules/${ruleId}/substitutes`, {date, substituteId}, submission);
    return post(`${ruleId ? `/rules/${ruleId}` : at(id)}/skips`, {date}, submission);
};
export const removeExceptions = (id, date, submission) => destroy(`${at(id)}/skips/${date}`, undefined, submission);

export const fetchSlots = () => getAll('/me/slots');

export const fetchClosures = () => getAll('/closures');
export const close = (input, submission) => post('/closures', input, submission);
export const reopen = (id, submission) => destroy(`/closures/${id}`, undefined, submission);
export const reopenDay = (id, date, submission) => destroy(`/closures/${id}/days/${date}`, undefined, submission);

export const fetchAbsences = (userId) => getAll('/absences', {userId});
export const addAbsence = (input, submission) => post('/absences', input, submission);
export const removeAbsence = (id, submission) => destroy(`/absences/${id}`, undefined, submission);

export const fetchHandover = (memberId) => get(`/members/${memberId}/handover`);
export const handOver = (memberId, input, submission) => post(`/members/${memberId}/handover`, input, submission);
