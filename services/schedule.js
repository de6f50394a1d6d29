import {destroy, get, getAll, patch, post} from './http';

export const fetchEvents = (from, to) => getAll('/events', {from, to});
export const fetchEvent = (id) => get(`/events/${id}`);
export const create = (input, submission) => post('/events', input, submission);
export const update = (id, scope, input, submission) => patch(`/events/${id}?scope=${scope}`, input, submission);
export const remove = (id, scope, submission) => destroy(`/events/${id}?scope=${scope}`, undefined, submission);
