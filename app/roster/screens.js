import {onDemand} from '../onDemand';
import {DIRECTOR} from '../roles';
import Roster from './Roster';

export default [
    {name: 'Roster', path: 'roster', component: Roster, roles: DIRECTOR, tab: {icon: 'people', label: 'roster.title'}},
    {name: 'InstructorDetail', path: 'roster/:membershipId', component: onDemand('InstructorDetail'), roles: DIRECTOR},
    {name: 'Invite', path: 'invite', component: onDemand('Invite'), roles: DIRECTOR},
];
