import {DIRECTOR, EVER_STAFF, STAFF} from '../roles';
import AcademySettings from './AcademySettings';
import More from './More';
import Password from './Password';
import Profile from './Profile';

export default [
    {
        name: 'AcademySettings',
        path: 'academy',
        component: AcademySettings,
        roles: DIRECTOR,
        menu: {icon: 'school-outline', label: 'more.academy'},
    },
    {
        name: 'Profile',
        path: 'profile',
        component: Profile,
        roles: STAFF,
        menu: {icon: 'person-outline', label: 'more.profile'},
    },
    {
        name: 'Password',
        path: 'password',
        component: Password,
        roles: EVER_STAFF,
        menu: {icon: 'key-outline', label: 'more.password', roles: ['removed']},
    },
    {
        name: 'More',
        path: 'more',
        component: More,
        roles: EVER_STAFF,
        tab: {icon: 'ellipsis-horizontal-circle', label: 'more.title'},
    },
];
