import {DIRECTOR, INSTRUCTOR} from '../roles';
import Closures from './Closures';
import RuleDetail from './RuleDetail';

export default [
    {name: 'RuleDetail', path: 'rules/:ruleId', component: RuleDetail, roles: DIRECTOR},
    {
        name: 'Closures',
        path: 'closed-days',
        component: Closures,
        roles: DIRECTOR,
        menu: {icon: 'calendar-clear-outline', label: 'closures.title'},
    },
];
