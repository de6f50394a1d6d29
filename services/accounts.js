import {call, client, get, patch, post} from './http';

export const signUp = (input) => call('/auth/signup', input);
export const join = (input) => call('/auth/join', input);
export const logIn = (input) => call('/auth/login', input);

/** Outside the HTTP session, so that the next sign-in does not cut it off. */
export const revoke = (baseURL, token) =>
    client.post('/auth/logout', undefined, {baseURL, headers: {Authorization: `Bearer ${token}`}});

export const fetchAccount = () => get('/me');
export const updateProfile = (input, submission) => patch('/me', input, submission);
export const changePassword = (input, submission) => post('/me/password', input, submission);
export const renameAcademy = (input, submission) => patch('/academy', input, submission);
export const renewAcademyCode = (submission) => post('/academy/invite-code', undefined, submission);
