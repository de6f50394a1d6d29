import {onDemand} from '../onDemand';
import {DIRECTOR, EVER_STAFF} from '../roles';

export default [
    {
        name: 'Contracts',
        path: 'contracts',
        component: onDemand('Contracts'),
        roles: EVER_STAFF,
        menu: {icon: 'document-text-outline', label: 'contracts.title'},
    },
    {name: 'ContractDetail', path: 'contracts/:contractId', component: onDemand('ContractDetail'), roles: EVER_STAFF},
    {name: 'ContractEditor', path: 'contract-editor', component: onDemand('ContractEditor'), roles: DIRECTOR},
];
