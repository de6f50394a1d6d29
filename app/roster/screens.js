import {DIRECTOR} from '../roles';
import Invite from './Invite';
import Roster from './Roster';

export default [
    {name: 'Roster', path: 'roster', component: Roster, roles: DIRECTOR, tab: {icon: 'people', label: 'roster.title'}},
    {name: 'Invite', path: 'invite', component: Invite, roles: DIRECTOR},
];
