import {call, destroy, get, patch, post} from './http';

export const fetchPostings = (page) => get('/postings', page);
export const fetchPosting = (id) => get(`/postings/${id}`);
export const create = (input, submission) => post('/postings', input, submission);
export const update = (id, input, submission) => patch(`/postings/${id}`, input, submission);
export const remove = (id, submission) => destroy(`/postings/${id}`, undefined, submission);
export const polish = (text) => call('/polish', {text});
