import {PERSONAL_LIST, STAFF} from '../outcomes.js';
import {task} from './tasks.js';
import {listing, plain} from './tools.js';

export default {
    'GET /notifications': [PERSONAL_LIST, listing(task)],
    'GET /notifications/unread': [STAFF, plain()],
    'POST /notifications/read': [STAFF, plain({ids: ['unknown'], subjectId: 'unknown'})],
};
