import {DIRECTOR} from '../roles';
import ScheduleEditor from './ScheduleEditor';

export default [{name: 'ScheduleEditor', path: 'schedule-editor', component: ScheduleEditor, roles: DIRECTOR}];
