import accounts from './accounts.js';
import attachments from './attachments.js';
import contracts from './contracts.js';
import core from './core.js';
import parents from './parents.js';
import payroll from './payroll.js';
import postings from './postings.js';
import rules from './rules.js';
import schedule from './schedule.js';
import tasks from './tasks.js';
import work from './work.js';

/** Every error by its stable code: `[HTTP status, English, Korean]`. */
export const ERRORS = {
    ...core,
    ...accounts,
    ...tasks,
    ...attachments,
    ...rules,
    ...schedule,
    ...contracts,
    ...work,
    ...payroll,
    ...parents,
    ...postings,
};

/** Numbers get separators, but not these, which are years. */
const YEARS = ['first', 'last'];

export const describeError = (code, params = {}, language = 'en') =>
    ERRORS[code][language === 'ko' ? 2 : 1].replace(/{(\w+)}/g, (_, name) =>
        typeof params[name] === 'number' && !YEARS.includes(name) ? params[name].toLocaleString('en-US') : params[name],
    );

/** A refusal that the caller can act on. `details` holds the message's values and `fields`. */
export class Refusal extends Error {
    constructor(code, details) {
        super(describeError(code, details));
        this.code = code;
        this.status = ERRORS[code][0];
        this.details = details;
    }
}

/** A refusal that a form shows beside one field. */
export const refusalAt = (field, code, params) => new Refusal(code, {...params, fields: {[field]: {code, ...params}}});
