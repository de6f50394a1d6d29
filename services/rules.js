import {destroy, get, getAll, patch, post} from './http';

export const fetchRule = (id) => get(`/rules/${id}`);
export const fetchClosures = () => getAll('/closures');
export const create = (input) => post('/rules/batch', input);
export const update = (id, input) => patch(`/rules/${id}`, input);
export const remove = (id) => destroy(`/rules/${id}`);
