import {DIRECTOR, STAFF} from '../roles';
import Home from './Home';
import Reviews from './Reviews';

export default [
    {name: 'Home', path: '', component: Home, roles: STAFF, tab: {icon: 'home', label: 'home.title'}},
    {name: 'Reviews', path: 'reviews', component: Reviews, roles: DIRECTOR},
];
