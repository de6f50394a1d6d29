import {destroy, get, getAll, patch, post} from './http';

export const fetchRules = (page) => get('/rules', page);
export const fetchRule = (id) => get(`/rules/${id}`);
export const create = (input) => post('/rules/batch', input);
export const update = (id, input) => patch(`/rules/${id}`, input);
export const remove = (id) => destroy(`/rules/${id}`);
export const skip = (id, date) => post(`/rules/${id}/skips`, {date});
export const unskip = (id, date) => destroy(`/rules/${id}/skips/${date}`);
export const clearMissed = (id) => post(`/rules/${id}/clear-missed`);

export const fetchSlots = () => getAll('/me/slots');

export const fetchClosures = () => getAll('/closures');
export const close = (input) => post('/closures', input);
export const reopen = (id) => destroy(`/closures/${id}`);
