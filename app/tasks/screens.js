import {EVER_STAFF, STAFF} from '../roles';
import Report from './Report';
import TaskDetail from './TaskDetail';
import Unsent from './Unsent';

export default [
    {name: 'TaskDetail', path: 'tasks/:taskId', component: TaskDetail, roles: STAFF},
    {name: 'Report', path: 'tasks/:taskId/report', component: Report, roles: STAFF},
    {name: 'Unsent', path: 'unsent', component: Unsent, roles: EVER_STAFF},
];
