import {get, post} from './http';

export const fetchNotifications = (query) => get('/notifications', query);
export const markRead = (ids) => post('/notifications/read', {ids});
