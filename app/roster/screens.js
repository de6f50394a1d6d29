import {DIRECTOR} from '../roles';
import InstructorDetail from './InstructorDetail';
import Invite from './Invite';
import Roster from './Roster';

export default [
    {name: 'Roster', path: 'roster', component: Roster, roles: DIRECTOR, tab: {icon: 'people', label: 'roster.title'}},
    {name: 'InstructorDetail', path: 'roster/:membershipId', component: InstructorDetail, roles: DIRECTOR},
    {name: 'Invite', path: 'invite', component: Invite, roles: DIRECTOR},
];
