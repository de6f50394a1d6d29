import {client, get, patch, post} from './http';

export const signUp = (input) => post('/auth/signup', input);
export const join = (input) => post('/auth/join', input);
export const logIn = (input) => post('/auth/login', input);

/** Outside the HTTP session, so that the next sign-in does not cut it off. */
export const revoke = (baseURL, token) =>
    client.post('/auth/logout', undefined, {baseURL, headers: {Authorization: `Bearer ${token}`}});

export const fetchAccount = () => get('/me');
export const updateProfile = (input) => patch('/me', input);
export const changePassword = (input) => post('/me/password', input);
export const renameAcademy = (input) => patch('/academy', input);
export const renewAcademyCode = () => post('/academy/invite-code');
