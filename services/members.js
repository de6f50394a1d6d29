import {destroy, get, getAll, patch, post} from './http';

export const fetchMembers = () => getAll('/members');
export const fetchCommitments = (id) => get(`/members/${id}/commitments`);
export const invite = (input, submission) => post('/invites', input, submission);
export const renewInvite = (id, submission) => post(`/members/${id}/invite-code`, undefined, submission);
export const admit = (id, input, submission) => post(`/members/${id}/admit`, input, submission);
export const update = (id, input, submission) => patch(`/members/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/members/${id}`, undefined, submission);
