import {destroy, get, patch, post} from './http';

export const fetchPostings = (page) => get('/postings', page);
export const fetchPosting = (id) => get(`/postings/${id}`);
export const create = (input) => post('/postings', input);
export const update = (id, input) => patch(`/postings/${id}`, input);
export const remove = (id) => destroy(`/postings/${id}`);
export const polish = (text) => post('/polish', {text});
