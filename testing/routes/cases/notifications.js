import {PERSONAL_LIST, STAFF} from '../outcomes.js';
import {task} from './tasks.js';
import {listing, plain} from './tools.js';

export default {
    'GET /notifications': [PERSONAL_LIST, listing(task)],
    'POST /notifications/read': [STAFF, plain({ids: ['unknown']})],
};
