import account from './account';
import alerts from './alerts';
import common from './common';
import contracts from './contracts';
import editor from './editor';
import home from './home';
import parents from './parents';
import payroll from './payroll';
import postings from './postings';
import roster from './roster';
import rules from './rules';
import schedule from './schedule';
import taskList from './taskList';
import tasks from './tasks';
import work from './work';

export default {
    ...common,
    ...account,
    ...home,
    ...tasks,
    ...taskList,
    ...editor,
    ...alerts,
    ...rules,
    ...roster,
    ...schedule,
    ...contracts,
    ...work,
    ...payroll,
    ...parents,
    ...postings,
};
