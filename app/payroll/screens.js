import {onDemand} from '../onDemand';
import {DIRECTOR} from '../roles';

export default [
    {
        name: 'Payroll',
        path: 'payroll',
        component: onDemand('Payroll'),
        roles: DIRECTOR,
        menu: {icon: 'wallet-outline', label: 'payroll.title'},
    },
    {
        name: 'Statements',
        path: 'statements',
        component: onDemand('Statements'),
        roles: ['instructor', 'removed'],
        menu: {icon: 'wallet-outline', label: 'payroll.statements'},
    },
];
