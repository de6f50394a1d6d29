import {destroy, get, patch, post} from './http';

export const fetchContracts = (query) => get('/contracts', query);
export const fetchContract = (id) => get(`/contracts/${id}`);
export const create = (input, submission) => post('/contracts', input, submission);
export const update = (id, input, submission) => patch(`/contracts/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/contracts/${id}`, undefined, submission);
export const renderPdf = (id, submission) => post(`/contracts/${id}/pdf`, undefined, submission);

/** Each applies to the version that was on screen. */
export const [send, withdraw, agree] = ['send', 'withdraw', 'agree'].map(
    (step) =>
        ({id, version}, submission) =>
            post(`/contracts/${id}/${step}`, {expected: {version}}, submission),
);
