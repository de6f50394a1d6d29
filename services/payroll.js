import {get, patch, post} from './http';

/** Null where the month has no run yet. */
export const fetchRunOf = async (month) => {
    const [run] = (await get('/payroll-runs', {month})).items;
    return run ? get(`/payroll-runs/${run.id}`) : null;
};

export const createRun = (month) => post('/payroll-runs', {month});
export const recalculate = (id) => post(`/payroll-runs/${id}/recalculate`);
export const finalize = (id) => post(`/payroll-runs/${id}/finalize`);
export const reopen = (id, input) => post(`/payroll-runs/${id}/reopen`, input);
export const updateLine = (id, input) => patch(`/pay-lines/${id}`, input);
export const fetchStatements = (page) => get('/pay-lines', page);
