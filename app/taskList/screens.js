import {STAFF} from '../roles';
import MonthTable from './MonthTable';
import TaskList from './TaskList';
import TasksOf from './TasksOf';

export default [
    {name: 'Tasks', path: 'tasks', component: TaskList, roles: STAFF, tab: {icon: 'checkbox', label: 'tasks.title'}},
    {name: 'MonthTable', path: 'month', component: MonthTable, roles: STAFF},
    {name: 'TasksOf', path: 'tasks-of', component: TasksOf, roles: STAFF},
];
