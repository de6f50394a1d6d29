import {DIRECTOR} from '../roles';
import TaskEditor from './TaskEditor';

export default [{name: 'TaskEditor', path: 'task-editor', component: TaskEditor, roles: DIRECTOR}];
