import {destroy, get, getAll, patch, post} from './http';

export const fetchRecords = (params) => get('/work-records', params);
export const clockIn = (submission) => post('/work-records/clock-in', undefined, submission);
export const clockOut = (submission) => post('/work-records/clock-out', undefined, submission);
export const createRecord = (input, submission) => post('/work-records', input, submission);
export const updateRecord = (id, input, submission) => patch(`/work-records/${id}`, input, submission);
export const approveRecords = (input, submission) => post('/work-records/approve', input, submission);
export const removeRecord = (id, submission) => destroy(`/work-records/${id}`, undefined, submission);

export const fetchShifts = () => getAll('/shifts');
export const createShifts = (input, submission) => post('/shifts/batch', input, submission);
export const updateShift = (id, input, submission) => patch(`/shifts/${id}`, input, submission);
export const removeShift = (id, submission) => destroy(`/shifts/${id}`, undefined, submission);
