import {destroy, get, getAll, patch, post} from './http';

export const fetchEvents = (from, to) => getAll('/events', {from, to});
export const fetchEvent = (id) => get(`/events/${id}`);
export const create = (input) => post('/events', input);
export const update = (id, input) => patch(`/events/${id}`, input);
export const remove = (id) => destroy(`/events/${id}`);
