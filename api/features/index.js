import {sql} from 'kysely';
import {oldKeys} from '../http/idempotency.js';
import accountJobs from './accounts/jobs.js';
import accounts from './accounts/routes.js';
import attachmentJobs from './attachments/jobs.js';
import attachments from './attachments/routes.js';
import contracts from './contracts/routes.js';
import home from './home/routes.js';
import members from './members/routes.js';
import alertJobs from './notifications/jobs.js';
import notifications from './notifications/routes.js';
import outgoingJobs from './outgoing/jobs.js';
import outgoing from './outgoing/routes.js';
import parentJobs from './parents/jobs.js';
import parents from './parents/routes.js';
import payroll from './payroll/routes.js';
import postings from './postings/routes.js';
import ruleJobs from './rules/jobs.js';
import rules from './rules/routes.js';
import schedule from './schedule/routes.js';
import staffingJobs from './staffing/jobs.js';
import staffing from './staffing/routes.js';
import tasks from './tasks/routes.js';
import work from './work/routes.js';

const health = {
    route: 'GET /health',
    summary: 'Answers once the server and its database are ready',
    access: 'public',
    async handle({db}) {
        await sql`select 1`.execute(db);
        return {status: 'ok'};
    },
};

/** Express tries routes in order, so the busiest come first. */
export const ROUTES = [
    home,
    tasks,
    attachments,
    notifications,
    rules,
    accounts,
    members,
    staffing,
    schedule,
    contracts,
    work,
    payroll,
    parents,
    outgoing,
    postings,
    health,
].flat();

export const JOBS = [
    ruleJobs,
    attachmentJobs,
    outgoingJobs,
    parentJobs,
    accountJobs,
    alertJobs,
    staffingJobs,
    oldKeys,
].flat();
