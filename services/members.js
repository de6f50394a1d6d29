import {destroy, getAll, patch, post} from './http';

export const fetchMembers = () => getAll('/members');
export const invite = (input) => post('/invites', input);
export const renewInvite = (id) => post(`/members/${id}/invite-code`);
export const admit = (id) => post(`/members/${id}/admit`);
export const update = (id, input) => patch(`/members/${id}`, input);
export const remove = (id) => destroy(`/members/${id}`);
export const handOver = (id, assigneeId) => post(`/members/${id}/handover`, {assigneeId});
