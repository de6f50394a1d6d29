import {issueResetCode} from '../../../api/features/accounts/passwordReset.js';
import {loadUser} from '../../../api/features/accounts/signIn.js';
import {newEmail, PASSWORD, signUpDirector} from '../../academy.js';
import {ANYONE, DIRECTORS, SIGNED_IN, STAFF} from '../outcomes.js';
import {invite, plain} from './tools.js';

const newAccount = () => ({email: newEmail(), password: PASSWORD, displayName: 'Teacher Choi'});

const withOtherAcademysCode = async ({director}) => ({code: (await signUpDirector(director.url)).academy.inviteCode});

const withResetCode = async ({services, owner: {user}}) => ({
    email: user.email,
    code: await services.transact([], async (tx) => issueResetCode(tx, await loadUser(tx.db, user.id))),
    password: `${PASSWORD}-2`,
});

export default {
    'GET /health': [ANYONE, plain()],
    'POST /auth/signup': [ANYONE, plain(() => ({...newAccount(), academyName: 'Sample'}))],
    'POST /auth/join': [ANYONE, plain(async (cast) => ({...newAccount(), code: (await invite(cast)).inviteCode}))],
    'POST /auth/login': [
        ANYONE,
        plain(({owner}) => ({email: owner.user.email, password: PASSWORD, academyId: owner.academy.id})),
    ],
    'POST /auth/logout': [SIGNED_IN, plain()],
    'POST /auth/switch': [{...SIGNED_IN, stranger: 404}, plain(({owner}) => ({academyId: owner.academy.id}))],
    'POST /auth/reset-code': [ANYONE, plain(({owner}) => ({email: owner.user.email, language: 'ko'}))],
    'POST /auth/reset-password': [ANYONE, plain(withResetCode)],
    'GET /me/academies': [SIGNED_IN, plain()],
    'POST /me/academies': [SIGNED_IN, plain(withOtherAcademysCode)],
    'GET /me': [SIGNED_IN, plain()],
    'POST /me/password': [SIGNED_IN, plain({currentPassword: PASSWORD, newPassword: `${PASSWORD}-2`})],
    'PATCH /me': [STAFF, plain({displayName: 'Renamed', polishConsent: true})],
    'POST /me/push-tokens': [STAFF, plain({token: 'sample-push-token'})],
    'PATCH /academy': [DIRECTORS, plain({name: 'Renamed', fallbackLanguage: 'ko'})],
    'POST /academy/invite-code': [DIRECTORS, plain()],
};
