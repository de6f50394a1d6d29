import {get, post} from './http';

export const fetchNotifications = (query) => get('/notifications', query);
export const fetchUnread = () => get('/notifications/unread');
/** `which` is `{ids}`, `{subjectId}`, or `{}` for all. */
export const markRead = (which, submission) => post('/notifications/read', which, submission);
