import {destroy, get, patch, post, upload} from './http';
import {formWith} from './localFiles';
import {withKey} from './submission';

export const fetchTask = (id) => get(`/tasks/${id}`);
export const create = (input, submission) => post('/tasks', input, submission);
export const update = (id, input, submission) => patch(`/tasks/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/tasks/${id}`, undefined, submission);
export const review = (reportId, input, submission) => post(`/reports/${reportId}/review`, input, submission);

export const check = ({id, taskId, subItemId, checked}) =>
    patch(`/tasks/${taskId}/sub-items/${subItemId}`, {checked}, withKey(id));
export const complete = ({id, taskId}) => patch(`/tasks/${taskId}`, {status: 'done'}, withKey(id));
export const report = ({id, taskId, memo, files, expected}) =>
    post('/reports', {taskId, memo, attachmentIds: files.map((file) => file.attachment.id), expected}, withKey(id));

export const uploadFile = async (file, onProgress) => {
    const form = await formWith(file);
    // React Native percent-encodes a part's file name, and browsers escape its quotes.
    form.append('name', file.name);
    return upload('/attachments', form, {key: file.uploadKey, onProgress});
};
