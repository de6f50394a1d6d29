import {STAFF} from '../roles';
import Notifications from './Notifications';

export default [{name: 'Notifications', path: 'alerts', component: Notifications, roles: STAFF}];
