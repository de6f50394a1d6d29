import account from './account/screens';
import alerts from './alerts/screens';
import contracts from './contracts/screens';
import editor from './editor/screens';
import home from './home/screens';
import more from './more/screens';
import parents from './parents/screens';
import payroll from './payroll/screens';
import postings from './postings/screens';
import roster from './roster/screens';
import rules from './rules/screens';
import schedule from './schedule/screens';
import taskList from './taskList/screens';
import tasks from './tasks/screens';
import work from './work/screens';

/**
 * Every screen: `{name, path, component, roles}`, where `path` is its address in a browser.
 * `tab: {icon, label, roles?}` makes it a tab, and `menu: {icon, label, roles?}` a row of More.
 * Labels are locale keys. Tabs and rows keep this order.
 */
export const SCREENS = [
    account,
    home,
    taskList,
    tasks,
    editor,
    rules,
    schedule,
    roster,
    work,
    contracts,
    payroll,
    parents,
    postings,
    alerts,
    more,
].flat();

/** guest, waiting, removed, director or instructor. */
export const roleOf = (account) => {
    if (!account) return 'guest';
    const {status, role, joinedAt} = account.membership;
    return status === 'active' ? role : status === 'inactive' && joinedAt ? 'removed' : 'waiting';
};

const isIn = (place, screen, role) => Boolean(screen[place]) && (screen[place].roles ?? screen.roles).includes(role);

export const screensFor = (role) => {
    const screens = SCREENS.filter((screen) => screen.roles.includes(role));
    return {
        tabs: screens.filter((screen) => isIn('tab', screen, role)),
        stack: screens.filter((screen) => !isIn('tab', screen, role)),
        menu: screens.filter((screen) => isIn('menu', screen, role)),
    };
};
