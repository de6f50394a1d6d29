import {EMPTY, OWN_LIST, PERSONAL_LIST} from '../outcomes.js';
import {report, task} from './tasks.js';
import {DAY, listing} from './tools.js';

export default {
    'GET /home': [PERSONAL_LIST, listing(task)],
    'GET /home with a report': [{...OWN_LIST, owner: EMPTY}, listing(report)],
    'GET /tasks': [OWN_LIST, listing(task, ({owner}) => ({status: 'todo', assigneeId: owner.id, date: DAY}))],
};
