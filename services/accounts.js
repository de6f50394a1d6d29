import {Failure} from './failure';
import {call, client, get, getAll, patch, post} from './http';

export const signUp = (input) => call('/auth/signup', input);
export const join = (input) => call('/auth/join', input);
export const logIn = (input) => call('/auth/login', input);
export const requestResetCode = (input) => call('/auth/reset-code', input);
export const resetPassword = (input) => call('/auth/reset-password', input);
export const switchTo = (academyId) => call('/auth/switch', {academyId});

/** Resolves once the token has ended. It goes outside the HTTP session, so that the next sign-in does not cut it off. */
export const revoke = async (baseURL, token) => {
    const {headers} = await client.post('/auth/logout', undefined, {
        baseURL,
        headers: {Authorization: `Bearer ${token}`},
        validateStatus: (status) => status < 300 || status === 401,
    });
    // A Wi-Fi sign-in page answers too.
    if (!headers['server-time']) throw new Failure('bad_reply');
};

export const fetchAcademies = () => getAll('/me/academies');
export const joinAnother = (input, submission) => post('/me/academies', input, submission);

export const fetchAccount = () => get('/me');
export const updateProfile = (input, submission) => patch('/me', input, submission);
export const changePassword = (input, submission) => post('/me/password', input, submission);
export const updateAcademy = (input, submission) => patch('/academy', input, submission);
export const renewAcademyCode = (submission) => post('/academy/invite-code', undefined, submission);
