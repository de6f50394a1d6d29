import {destroy, get, getAll, patch, post} from './http';

export const fetchRules = (page) => get('/rules', page);
export const fetchRule = (id) => get(`/rules/${id}`);
export const create = (input, submission) => post('/rules/batch', input, submission);
export const update = (id, input, submission) => patch(`/rules/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/rules/${id}`, undefined, submission);
export const skip = (id, date, submission) => post(`/rules/${id}/skips`, {date}, submission);
export const unskip = (id, date, submission) => destroy(`/rules/${id}/skips/${date}`, undefined, submission);
export const clearMissed = (id, submission) => post(`/rules/${id}/clear-missed`, undefined, submission);

export const fetchSlots = () => getAll('/me/slots');

export const fetchClosures = () => getAll('/closures');
export const close = (input, submission) => post('/closures', input, submission);
export const reopen = (id, submission) => destroy(`/closures/${id}`, undefined, submission);
