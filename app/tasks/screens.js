import {DIRECTOR, EVER_STAFF, STAFF} from '../roles';
import Report from './Report';
import TaskDetail from './TaskDetail';
import TaskEditor from './TaskEditor';
import TaskList from './TaskList';
import Unsent from './Unsent';

export default [
    {name: 'Tasks', path: 'tasks', component: TaskList, roles: STAFF, tab: {icon: 'checkbox', label: 'tasks.title'}},
    {name: 'TaskEditor', path: 'task-editor', component: TaskEditor, roles: DIRECTOR},
    {name: 'TaskDetail', path: 'tasks/:taskId', component: TaskDetail, roles: STAFF},
    {name: 'Report', path: 'tasks/:taskId/report', component: Report, roles: STAFF},
    {name: 'Unsent', path: 'unsent', component: Unsent, roles: EVER_STAFF},
];
