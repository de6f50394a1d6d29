import {get, post} from './http';

export const fetchNotifications = (query) => get('/notifications', query);
export const markRead = (ids, submission) => post('/notifications/read', {ids}, submission);
