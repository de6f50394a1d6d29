import {onDemand} from '../onDemand';
import {STAFF} from '../roles';

export default [
    {
        name: 'Parents',
        path: 'parents',
        component: onDemand('Parents'),
        roles: STAFF,
        tab: {icon: 'chatbubbles', label: 'parents.title'},
    },
    {name: 'Conversation', path: 'parents/:contactId', component: onDemand('Conversation'), roles: STAFF},
];
