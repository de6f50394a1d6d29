import {onDemand} from '../onDemand';
import {EVER_STAFF, INSTRUCTOR} from '../roles';

export default [
    {
        name: 'Work',
        path: 'work',
        component: onDemand('Work'),
        roles: EVER_STAFF,
        tab: {icon: 'time', label: 'work.tab', roles: INSTRUCTOR},
        menu: {icon: 'time-outline', label: 'work.title', roles: ['director', 'removed']},
    },
];
