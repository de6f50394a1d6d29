import {destroy, get, getAll, patch, post} from './http';

export const fetchContacts = (query) => get('/parents', query);
export const fetchContact = (id) => get(`/parents/${id}`);
export const create = (input, submission) => post('/parents', input, submission);
export const update = (id, input, submission) => patch(`/parents/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/parents/${id}`, undefined, submission);

export const fetchMessages = (id, page) => get(`/parents/${id}/messages`, page);
export const send = (id, input, submission) => post(`/parents/${id}/messages`, input, submission);
export const resend = (messageId, submission) => post(`/messages/${messageId}/resend`, undefined, submission);

export const fetchChannels = () => get('/channels');
export const fetchInviteDeliveries = (membershipId) => getAll(`/members/${membershipId}/invite-deliveries`);
