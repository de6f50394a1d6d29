import {destroy, get, patch, post} from './http';

export const fetchContracts = (query) => get('/contracts', query);
export const fetchContract = (id) => get(`/contracts/${id}`);
export const create = (input) => post('/contracts', input);
export const update = (id, input) => patch(`/contracts/${id}`, input);
export const remove = (id) => destroy(`/contracts/${id}`);
export const renderPdf = (id) => post(`/contracts/${id}/pdf`);
export const send = (id) => post(`/contracts/${id}/send`);
export const agree = (id) => post(`/contracts/${id}/agree`);
