import {DIRECTOR} from '../roles';
import RuleDetail from './RuleDetail';

export default [{name: 'RuleDetail', path: 'rules/:ruleId', component: RuleDetail, roles: DIRECTOR}];
