import {assignTask, reportTask} from '../../academy.js';
import {ASSIGNING, DIRECTORS_RECORD, OWN_RECORD, OWNERS_STEP, STAFF} from '../outcomes.js';
import {DUE, MEMO, on, PDF, PHOTO, plain} from './tools.js';

export const task = ({director, owner}) => assignTask(director, owner);
const taskFields = ({owner}, existing) => ({
    title: 'Tidy up',
    description: 'Room 3',
    assigneeId: owner.id,
    dueAt: DUE,
    subItems: [{id: existing?.subItems[0].id, text: 'Desks'}, {text: 'Board'}],
});
const upload = ({owner}) => owner.upload(PHOTO.name, PHOTO.bytes);
export const report = async (cast, fields) => reportTask(cast.owner, await task(cast), {memo: MEMO, ...fields});
const attachment = async (cast) => (await report(cast, {attachmentIds: [(await upload(cast)).id]})).attachments[0];

export default {
    'GET /tasks/:id': [OWN_RECORD, on(task)],
    'POST /tasks': [ASSIGNING, plain(taskFields)],
    'PATCH /tasks/:id': [DIRECTORS_RECORD, on(task, taskFields)],
    'PATCH /tasks/:id to complete': [OWNERS_STEP, on(task, {status: 'done'})],
    'DELETE /tasks/:id': [DIRECTORS_RECORD, on(task)],
    'PATCH /tasks/:id/sub-items/:subItemId': [
        OWNERS_STEP,
        async (cast) => {
            const {id, subItems} = await task(cast);
            return {params: {id, subItemId: subItems[0].id}, body: {checked: true}};
        },
    ],
    'POST /reports': [
        OWNERS_STEP,
        plain(async (cast) => {
            const {id} = await cast.owner.patch(`/tasks/${(await task(cast)).id}`, {status: 'done'});
            return {taskId: id, memo: MEMO, attachmentIds: [(await cast.owner.upload(PDF.name, PDF.bytes)).id]};
        }),
    ],
    'POST /reports/:id/review': [DIRECTORS_RECORD, on(report, {result: 'redo', comment: MEMO, dueAt: DUE})],
    'POST /attachments': [STAFF, () => ({file: PHOTO})],
    'GET /attachments/:id': [OWN_RECORD, on(attachment)],
    'GET /attachments/:id before a report': [OWNERS_STEP, on(upload)],
    'GET /attachments/:id/thumbnail': [OWN_RECORD, on(attachment)],
};
