import {get} from './http';

export const fetchHome = () => get('/home');
export const fetchTasks = (query) => get('/tasks', query);
