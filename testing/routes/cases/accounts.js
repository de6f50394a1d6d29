import {newEmail, PASSWORD} from '../../academy.js';
import {ANYONE, DIRECTORS, SIGNED_IN, STAFF} from '../outcomes.js';
import {invite, plain} from './tools.js';

const newAccount = () => ({email: newEmail(), password: PASSWORD, displayName: 'Teacher Choi'});

export default {
    'GET /health': [ANYONE, plain()],
    'POST /auth/signup': [ANYONE, plain(() => ({...newAccount(), academyName: 'Sample'}))],
    'POST /auth/join': [ANYONE, plain(async (cast) => ({...newAccount(), code: (await invite(cast)).inviteCode}))],
    'POST /auth/login': [
        ANYONE,
        plain(({owner}) => ({email: owner.user.email, password: PASSWORD, academyId: owner.academy.id})),
    ],
    'POST /auth/logout': [SIGNED_IN, plain()],
    'GET /me': [SIGNED_IN, plain()],
    'POST /me/password': [SIGNED_IN, plain({currentPassword: PASSWORD, newPassword: `${PASSWORD}-2`})],
    'PATCH /me': [STAFF, plain({displayName: 'Renamed', polishConsent: true})],
    'POST /me/push-tokens': [STAFF, plain({token: 'sample-push-token'})],
    'PATCH /academy': [DIRECTORS, plain({name: 'Renamed'})],
    'POST /academy/invite-code': [DIRECTORS, plain()],
};
