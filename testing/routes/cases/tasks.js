import {assignTask, reportTask, seoulIso, START} from '../../academy.js';
import {ASSIGNING, DIRECTORS_RECORD, OWN_RECORD, OWNERS_STEP, STAFF} from '../outcomes.js';
import {DUE, MEMO, on, PDF, PHOTO, plain} from './tools.js';

export const task = ({director, owner}) => assignTask(director, owner);
const doneTask = async (cast) => cast.owner.patch(`/tasks/${(await task(cast)).id}`, {status: 'done'});
const worksheet = ({director}) => director.upload(PHOTO.name, PHOTO.bytes);
const taskFields = async ({director, owner}, existing) => ({
    title: 'Tidy up',
    description: 'Room 3',
    assigneeId: owner.id,
    dueAt: DUE,
    needs: 'photo',
    attachmentIds: [(await worksheet({director})).id],
    subItems: [{id: existing?.subItems[0].id, text: 'Desks'}, {text: 'Board'}],
});
const upload = ({owner}) => owner.upload(PHOTO.name, PHOTO.bytes);
export const report = async (cast, fields) => reportTask(cast.owner, await task(cast), {memo: MEMO, ...fields});
const attachment = async (cast) => (await report(cast, {attachmentIds: [(await upload(cast)).id]})).attachments[0];

const MADE = seoulIso(START);

const tasksFile = async (cast) => {
    const file = await worksheet(cast);
    await assignTask(cast.director, cast.owner, {attachmentIds: [file.id]});
    return file;
};
const commentsFile = async (cast) => {
    const file = await worksheet(cast);
    await cast.director.post(`/tasks/${(await task(cast)).id}/comments`, {attachmentIds: [file.id]});
    return file;
};

export default {
    'GET /tasks/:id': [OWN_RECORD, on(task)],
    'POST /tasks': [ASSIGNING, plain(taskFields)],
    'POST /tasks/batch': [
        ASSIGNING,
        plain(async (cast) => {
            const {assigneeId, ...fields} = await taskFields(cast);
            return {...fields, assigneeIds: [assigneeId, cast.director.id]};
        }),
    ],
    'PATCH /tasks/:id': [DIRECTORS_RECORD, on(task, taskFields)],
    'PATCH /tasks/:id to complete': [OWNERS_STEP, on(task, {status: 'done', madeAt: MADE})],
    'PATCH /tasks/:id to untick': [OWNERS_STEP, on(doneTask, {status: 'todo', madeAt: MADE})],
    'POST /tasks/:id/seen': [OWN_RECORD, on(task, {version: 1})],
    'POST /tasks/:id/comments': [OWN_RECORD, on(task, {text: MEMO, attachmentIds: [], madeAt: MADE, clientId: 'a1'})],
    'DELETE /tasks/:id': [DIRECTORS_RECORD, on(task)],
    'PATCH /tasks/:id/sub-items/:subItemId': [
        OWNERS_STEP,
        async (cast) => {
            const {id, subItems} = await task(cast);
            return {params: {id, subItemId: subItems[0].id}, body: {checked: true, madeAt: MADE}};
        },
    ],
    'POST /reports': [
        OWNERS_STEP,
        plain(async (cast) => {
            const {id} = await doneTask(cast);
            return {
                taskId: id,
                memo: MEMO,
                madeAt: MADE,
                attachmentIds: [(await cast.owner.upload(PDF.name, PDF.bytes)).id],
            };
        }),
    ],
    'POST /reports/:id/review': [DIRECTORS_RECORD, on(report, {result: 'redo', comment: MEMO, dueAt: DUE})],
    'POST /reports/accept': [DIRECTORS_RECORD, plain(async (cast) => ({ids: [(await report(cast)).id]}))],
    'POST /attachments': [STAFF, () => ({file: PHOTO})],
    'GET /attachments/:id': [OWN_RECORD, on(attachment)],
    'GET /attachments/:id before a report': [OWNERS_STEP, on(upload)],
    'GET /attachments/:id of a task': [OWN_RECORD, on(tasksFile)],
    'GET /attachments/:id of a comment': [OWN_RECORD, on(commentsFile)],
    'GET /attachments/:id/thumbnail of a task': [OWN_RECORD, on(tasksFile)],
    'GET /attachments/:id/thumbnail': [OWN_RECORD, on(attachment)],
};
