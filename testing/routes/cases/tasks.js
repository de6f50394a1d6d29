import {assignTask, reportTask} from '../../academy.js';
import {
    ASSIGNING,
    DIRECTORS_RECORD,
    EMPTY,
    OWN_LIST,
    OWN_RECORD,
    OWNERS_STEP,
    PERSONAL_LIST,
    STAFF,
} from '../outcomes.js';
import {DAY, DUE, listing, MEMO, on, PDF, PHOTO, plain} from './tools.js';

const task = ({director, owner}) => assignTask(director, owner);
const taskFields = ({owner}, existing) => ({
    title: 'Tidy up',
    description: 'Room 3',
    assigneeId: owner.id,
    dueAt: DUE,
    subItems: [{id: existing?.subItems[0].id, text: 'Desks'}, {text: 'Board'}],
});
const upload = ({owner}) => owner.upload(PHOTO.name, PHOTO.bytes);
const report = async (cast, fields) => reportTask(cast.owner, await task(cast), {memo: MEMO, ...fields});
const attachment = async (cast) => (await report(cast, {attachmentIds: [(await upload(cast)).id]})).attachments[0];

export default {
    'GET /home': [PERSONAL_LIST, listing(task)],
    'GET /home with a report': [{...OWN_LIST, owner: EMPTY}, listing(report)],
    'GET /tasks': [OWN_LIST, listing(task, ({owner}) => ({status: 'todo', assigneeId: owner.id, date: DAY}))],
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
    'GET /notifications': [PERSONAL_LIST, listing(task)],
    'POST /notifications/read': [STAFF, plain({ids: ['unknown']})],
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
