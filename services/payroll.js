import {destroy, get, patch, post} from './http';
import {newId} from './ids';

/** Null where the month has no run yet. */
export const fetchRunOf = async (month) => {
    const [run] = (await get('/payroll-runs', {month})).items;
    return run ? get(`/payroll-runs/${run.id}`) : null;
};

const figuresOf = ({id, minutes, gross, deductions}) => ({id, minutes, gross, deductions});

export const createRun = (month, submission) => post('/payroll-runs', {month}, submission);
export const recalculate = (id, submission) => post(`/payroll-runs/${id}/recalculate`, undefined, submission);
export const finalize = ({id, lines}, submission) =>
    post(`/payroll-runs/${id}/finalize`, {expected: {lines: lines.map(figuresOf)}}, submission);
export const reopen = (id, input, submission) => post(`/payroll-runs/${id}/reopen`, input, submission);
export const updateLine = (id, input, submission) => patch(`/pay-lines/${id}`, input, submission);
export const fetchStatements = (page) => get('/pay-lines', page);

/** A download is kept by its address, and a run changes, so each export gets an address of its own. */
export const exportPath = (id, language) => `/payroll-runs/${id}/export?language=${language}&copy=${newId()}`;

export const createRate = (input, submission) => post('/pay-rates', input, submission);
export const updateRate = (id, input, submission) => patch(`/pay-rates/${id}`, input, submission);
export const removeRate = (id, submission) => destroy(`/pay-rates/${id}`, undefined, submission);
