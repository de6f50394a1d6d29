import {EVER_STAFF, INSTRUCTOR} from '../roles';
import Work from './Work';

export default [
    {
        name: 'Work',
        path: 'work',
        component: Work,
        roles: EVER_STAFF,
        tab: {icon: 'time', label: 'work.tab', roles: INSTRUCTOR},
        menu: {icon: 'time-outline', label: 'work.title', roles: ['director', 'removed']},
    },
];
