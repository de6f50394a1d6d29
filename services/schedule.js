import {destroy, get, getAll, patch, post} from './http';

export const fetchEvents = (from, to) => getAll('/events', {from, to});
export const fetchEvent = (id) => get(`/events/${id}`);
export const create = (input, submission) => post('/events', input, submission);
export const update = (id, input, submission) => patch(`/events/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/events/${id}`, undefined, submission);
