import {onDemand} from '../onDemand';
import {DIRECTOR} from '../roles';

export default [
    {name: 'RuleDetail', path: 'rules/:ruleId', component: onDemand('RuleDetail'), roles: DIRECTOR},
    {
        name: 'Closures',
        path: 'closed-days',
        component: onDemand('Closures'),
        roles: DIRECTOR,
        menu: {icon: 'calendar-clear-outline', label: 'closures.title'},
    },
];
