import {STAFF} from '../roles';
import Conversation from './Conversation';
import Parents from './Parents';

export default [
    {
        name: 'Parents',
        path: 'parents',
        component: Parents,
        roles: STAFF,
        tab: {icon: 'chatbubbles', label: 'parents.title'},
    },
    {name: 'Conversation', path: 'parents/:contactId', component: Conversation, roles: STAFF},
];
