import {DIRECTOR, EVER_STAFF, STAFF} from '../roles';
import Academies from './Academies';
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
        name: 'Academies',
        path: 'academies',
        component: Academies,
        roles: [...EVER_STAFF, 'waiting'],
        menu: {icon: 'swap-horizontal-outline', label: 'more.academies.title'},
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
