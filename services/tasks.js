import {destroy, get, locate, patch, post, upload} from './http';
import {formWith} from './localFiles';
import {withKey} from './submission';

export const fetchTask = (id) => get(`/tasks/${id}`);
/** Without an `appLink` that works elsewhere, the link works on this device. */
export const linkTo = (id, appLink) => `${appLink ?? locate('/app/').uri}tasks/${id}`;
export const create = (input, submission) => post('/tasks', input, submission);
export const createSeveral = (input, submission) => post('/tasks/batch', input, submission);
export const update = (id, input, submission) => patch(`/tasks/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/tasks/${id}`, undefined, submission);
export const review = (reportId, input, submission) => post(`/reports/${reportId}/review`, input, submission);
export const acceptReports = (ids, submission) => post('/reports/accept', {ids}, submission);
export const markSeen = ({id, version}, submission) => post(`/tasks/${id}/seen`, {version}, submission);

const idsOf = (files) => files.map((file) => file.attachment.id);

export const check = ({id, taskId, subItemId, checked, madeAt}) =>
    patch(`/tasks/${taskId}/sub-items/${subItemId}`, {checked, madeAt}, withKey(id));
export const complete = ({id, taskId, checked = true, madeAt}) =>
    patch(`/tasks/${taskId}`, {status: checked ? 'done' : 'todo', madeAt}, withKey(id));
export const report = ({id, taskId, memo, files, expected, madeAt}) =>
    post('/reports', {taskId, memo, attachmentIds: idsOf(files), expected, madeAt}, withKey(id));
export const comment = ({id, taskId, memo, files, madeAt}) =>
    post(`/tasks/${taskId}/comments`, {text: memo, attachmentIds: idsOf(files), madeAt, clientId: id}, withKey(id));

export const uploadFile = async (file, onProgress) => {
    const form = await formWith(file);
    // React Native percent-encodes a part's file name, and browsers escape its quotes.
    form.append('name', file.name);
    return upload('/attachments', form, {key: file.uploadKey, onProgress});
};
