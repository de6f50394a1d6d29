import {taskListQuery} from '../../../domain/inputs/taskList.js';
import {isDirector} from '../../http/access.js';
import {directorHome} from './director.js';
import {instructorHome} from './instructor.js';
import {listTasks} from './taskList.js';

export default [
    {
        route: 'GET /home',
        summary: 'An instructor’s to-dos, or the director’s review queue and progress',
        access: 'staff',
        handle: (ctx) => (isDirector(ctx.caller) ? directorHome(ctx) : instructorHome(ctx)),
    },
    {
        route: 'GET /tasks',
        summary: 'Tasks, latest deadline first; an instructor gets only their own',
        access: 'staff',
        query: taskListQuery,
        handle: listTasks,
    },
];
