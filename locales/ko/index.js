import account from './account';
import common from './common';
import roster from './roster';
import rules from './rules';
import tasks from './tasks';

export default {...common, ...account, ...tasks, ...rules, ...roster};
