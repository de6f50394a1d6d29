import {DIRECTOR, EVER_STAFF} from '../roles';
import ContractDetail from './ContractDetail';
import ContractEditor from './ContractEditor';
import Contracts from './Contracts';

export default [
    {
        name: 'Contracts',
        path: 'contracts',
        component: Contracts,
        roles: EVER_STAFF,
        menu: {icon: 'document-text-outline', label: 'contracts.title'},
    },
    {name: 'ContractDetail', path: 'contracts/:contractId', component: ContractDetail, roles: EVER_STAFF},
    {name: 'ContractEditor', path: 'contract-editor', component: ContractEditor, roles: DIRECTOR},
];
