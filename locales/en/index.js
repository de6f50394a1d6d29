import account from './account';
import common from './common';
import contracts from './contracts';
import parents from './parents';
import payroll from './payroll';
import postings from './postings';
import roster from './roster';
import rules from './rules';
import schedule from './schedule';
import tasks from './tasks';
import work from './work';

export default {
    ...common,
    ...account,
    ...tasks,
    ...rules,
    ...roster,
    ...schedule,
    ...contracts,
    ...work,
    ...payroll,
    ...parents,
    ...postings,
};
