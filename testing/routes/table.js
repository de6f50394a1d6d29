/**
 * Every route, a file an area in cases/, as `[outcomes, prepare]`. `prepare({director, owner})` sets up a new academy
 * for one valid request and gives `{params, query, body, file}`, and for a list the id that it `shows`.
 * The outcomes are the product's rules, and are never read from the routes themselves.
 */
import accounts from './cases/accounts.js';
import contracts from './cases/contracts.js';
import home from './cases/home.js';
import members from './cases/members.js';
import notifications from './cases/notifications.js';
import parents from './cases/parents.js';
import payroll from './cases/payroll.js';
import postings from './cases/postings.js';
import rules from './cases/rules.js';
import schedule from './cases/schedule.js';
import tasks from './cases/tasks.js';
import work from './cases/work.js';

const AREAS = {
    accounts,
    members,
    home,
    tasks,
    notifications,
    rules,
    schedule,
    postings,
    contracts,
    work,
    payroll,
    parents,
};

/** Words after a route tell apart its several cases. */
export const CASES = Object.entries(AREAS).flatMap(([area, rows]) =>
    Object.entries(rows).map(([name, [outcomes, prepare]]) => {
        const [method, path] = name.split(' ');
        return {area, name, method, path, route: `${method} ${path}`, outcomes, prepare};
    }),
);

export const CASES_BY_AREA = Object.keys(AREAS).map((area) => [area, CASES.filter((entry) => entry.area === area)]);
