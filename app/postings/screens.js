import {DIRECTOR} from '../roles';
import PostingEditor from './PostingEditor';
import Postings from './Postings';

export default [
    {
        name: 'Postings',
        path: 'postings',
        component: Postings,
        roles: DIRECTOR,
        menu: {icon: 'megaphone-outline', label: 'postings.title'},
    },
    {name: 'PostingEditor', path: 'posting-editor', component: PostingEditor, roles: DIRECTOR},
];
