import {DIRECTOR} from '../roles';
import Payroll from './Payroll';
import Statements from './Statements';

export default [
    {
        name: 'Payroll',
        path: 'payroll',
        component: Payroll,
        roles: DIRECTOR,
        menu: {icon: 'wallet-outline', label: 'payroll.title'},
    },
    {
        name: 'Statements',
        path: 'statements',
        component: Statements,
        roles: ['instructor', 'removed'],
        menu: {icon: 'wallet-outline', label: 'payroll.statements'},
    },
];
