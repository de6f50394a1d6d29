import {destroy, get, patch, post, upload} from './http';
import {formWith} from './localFiles';

export const fetchHome = () => get('/home');
export const fetchTasks = (query) => get('/tasks', query);
export const fetchTask = (id) => get(`/tasks/${id}`);
export const create = (input) => post('/tasks', input);
export const update = (id, input) => patch(`/tasks/${id}`, input);
export const remove = (id) => destroy(`/tasks/${id}`);
export const review = (reportId, input) => post(`/reports/${reportId}/review`, input);

export const check = ({id, taskId, subItemId, checked}) =>
    patch(`/tasks/${taskId}/sub-items/${subItemId}`, {checked}, id);
export const complete = ({id, taskId}) => patch(`/tasks/${taskId}`, {status: 'done'}, id);
export const report = ({id, taskId, memo, files}) =>
    post('/reports', {taskId, memo, attachmentIds: files.map((file) => file.attachment.id)}, id);

export const uploadFile = async (file, onProgress) => {
    const form = await formWith(file);
    // React Native percent-encodes a part's file name, and browsers escape its quotes.
    form.append('name', file.name);
    return upload('/attachments', form, {key: file.uploadKey, onProgress});
};
