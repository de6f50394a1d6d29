import {onDemand} from '../onDemand';
import {DIRECTOR} from '../roles';

export default [
    {
        name: 'Postings',
        path: 'postings',
        component: onDemand('Postings'),
        roles: DIRECTOR,
        menu: {icon: 'megaphone-outline', label: 'postings.title'},
    },
    {name: 'PostingEditor', path: 'posting-editor', component: onDemand('PostingEditor'), roles: DIRECTOR},
];
