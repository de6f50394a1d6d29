import {get} from './http';

export const fetchHome = () => get('/home');
export const fetchReviews = (query) => get('/reviews', query);
export const fetchLaterToday = async (assigneeId) => (await get('/later-today', {assigneeId})).items;
export const fetchTasks = (query) => get('/tasks', query);
export const fetchSummary = (query) => get('/summary', query);
