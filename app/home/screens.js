import {STAFF} from '../roles';
import Home from './Home';

export default [{name: 'Home', path: '', component: Home, roles: STAFF, tab: {icon: 'home', label: 'home.title'}}];
