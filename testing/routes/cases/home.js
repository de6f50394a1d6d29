import {setRule} from '../../academy.js';
import {DIRECTORS_LIST, EMPTY, OWN_LIST, PERSONAL_LIST} from '../outcomes.js';
import {report, task} from './tasks.js';
import {DAY, listing, MEMO} from './tools.js';

const MONTH = DAY.slice(0, 7);

const reportedTask = async (cast) => ({id: (await report(cast)).taskId});
const duty = ({director, owner}) => setRule(director, owner);

export default {
    'GET /home': [PERSONAL_LIST, listing(task)],
    'GET /home with a report': [{...OWN_LIST, owner: EMPTY}, listing(report)],
    'GET /home with a duty to come': [PERSONAL_LIST, listing(duty)],
    'GET /reviews': [DIRECTORS_LIST, listing(report)],
    'GET /later-today': [DIRECTORS_LIST, listing(duty, ({owner}) => ({assigneeId: owner.id}))],
    'GET /tasks': [
        OWN_LIST,
        listing(task, ({owner}) => ({status: 'todo', assigneeId: owner.id, date: DAY, when: 'today'})),
    ],
    'GET /tasks by search': [OWN_LIST, listing(reportedTask, {search: MEMO})],
    'GET /tasks of a figure': [OWN_LIST, listing(task, {month: MONTH, figure: 'open'})],
    'GET /summary': [OWN_LIST, listing(({owner}) => owner, {month: MONTH})],
};
