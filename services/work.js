import {destroy, get, getAll, patch, post} from './http';

export const fetchRecords = (params) => get('/work-records', params);
export const clockIn = () => post('/work-records/clock-in');
export const clockOut = () => post('/work-records/clock-out');
export const saveRecord = (id, input) => (id ? patch(`/work-records/${id}`, input) : post('/work-records', input));
export const approveRecords = (ids) => post('/work-records/approve', {ids});
export const removeRecord = (id) => destroy(`/work-records/${id}`);

export const fetchShifts = () => getAll('/shifts');
export const saveShift = (id, input) => (id ? patch(`/shifts/${id}`, input) : post('/shifts', input));
export const removeShift = (id) => destroy(`/shifts/${id}`);
