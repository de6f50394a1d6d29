import {STAFF} from '../roles';
import TaskList from './TaskList';

export default [
    {name: 'Tasks', path: 'tasks', component: TaskList, roles: STAFF, tab: {icon: 'checkbox', label: 'tasks.title'}},
];
