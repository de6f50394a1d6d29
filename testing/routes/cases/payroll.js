import {addApproved, payHourly} from '../../work.js';
import {DIRECTORS, DIRECTORS_LIST, DIRECTORS_RECORD, EMPTY, kept, PERSONAL_LIST} from '../outcomes.js';
import {listing, ofMember, on, plain} from './tools.js';
import {WORKED} from './work.js';

const run = async ({director, owner}) => {
    await payHourly(director, owner, 15000);
    await addApproved(director, owner, WORKED);
    return director.post('/payroll-runs', {month: '2027-02'});
};
const finalized = async (cast) => cast.director.post(`/payroll-runs/${(await run(cast)).id}/finalize`);
const lineOf = (make) => async (cast) => (await make(cast)).lines[0];

const PAY = {payType: 'hourly', payAmount: 15000, fromMonth: '2027-03'};
const rate = (cast) => cast.director.post('/pay-rates', {...PAY, ...ofMember(cast)});

export default {
    'POST /pay-rates': [DIRECTORS_RECORD, plain((cast) => ({...PAY, ...ofMember(cast)}))],
    'PATCH /pay-rates/:id': [DIRECTORS_RECORD, on(rate, PAY)],
    'DELETE /pay-rates/:id': [DIRECTORS_RECORD, on(rate)],
    'GET /payroll-runs': [DIRECTORS_LIST, listing(run, {month: '2027-02'})],
    'GET /payroll-runs/:id': [DIRECTORS_RECORD, on(finalized)],
    'GET /payroll-runs/:id/export': [
        DIRECTORS_RECORD,
        async (cast) => ({...(await on(finalized)(cast)), query: {language: 'en'}}),
    ],
    'POST /payroll-runs': [DIRECTORS, plain({month: '2027-03'})],
    'POST /payroll-runs/:id/recalculate': [DIRECTORS_RECORD, on(run)],
    'POST /payroll-runs/:id/finalize': [DIRECTORS_RECORD, on(run)],
    'POST /payroll-runs/:id/reopen': [DIRECTORS_RECORD, on(finalized, {reason: 'A record was missing'})],
    'PATCH /pay-lines/:id': [DIRECTORS_RECORD, on(lineOf(run), {gross: 80000, deductions: 2000, note: 'Bonus'})],
    'GET /pay-lines': [kept(PERSONAL_LIST), listing(lineOf(finalized))],
    'GET /pay-lines of a draft': [{...PERSONAL_LIST, owner: EMPTY, removed: EMPTY}, listing(lineOf(run))],
};
