import {STAFF} from '../roles';
import Home from './Home';
import Notifications from './Notifications';

export default [
    {name: 'Home', path: '', component: Home, roles: STAFF, tab: {icon: 'home', label: 'home.title'}},
    {name: 'Notifications', path: 'alerts', component: Notifications, roles: STAFF},
];
