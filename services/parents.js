import {destroy, get, getAll, patch, post} from './http';

export const fetchContacts = (query) => get('/parents', query);
export const fetchContact = (id) => get(`/parents/${id}`);
export const create = (input) => post('/parents', input);
export const update = (id, input) => patch(`/parents/${id}`, input);
export const remove = (id) => destroy(`/parents/${id}`);

export const fetchMessages = (id, page) => get(`/parents/${id}/messages`, page);
export const send = (id, input) => post(`/parents/${id}/messages`, input);
export const resend = (messageId) => post(`/messages/${messageId}/resend`);

export const fetchChannels = () => get('/channels');
export const fetchInviteDeliveries = (membershipId) => getAll(`/members/${membershipId}/invite-deliveries`);
