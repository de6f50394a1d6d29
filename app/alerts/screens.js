import {STAFF} from '../roles';
import Notifications from './Notifications';
import Reminders from './Reminders';

export default [
    {name: 'Notifications', path: 'alerts', component: Notifications, roles: STAFF},
    {
        name: 'Reminders',
        path: 'reminders',
        component: Reminders,
        roles: STAFF,
        menu: {icon: 'alarm-outline', label: 'reminders.title'},
    },
];
