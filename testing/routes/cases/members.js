import {joinWithCode} from '../../academy.js';
import {PARENT} from '../../parents.js';
import {DIRECTORS, DIRECTORS_RECORD, OWN_RECORD, SHARED_LIST} from '../outcomes.js';
import {invite, listing, member, on, plain} from './tools.js';

const applicant = async ({director}) => (await joinWithCode(director.url, director.academy.inviteCode)).membership;

export default {
    'POST /invites': [DIRECTORS, plain({name: 'Choi', phone: PARENT.phone, email: PARENT.email})],
    'GET /members': [SHARED_LIST, listing(member)],
    'GET /members/:id': [OWN_RECORD, on(member)],
    'PATCH /members/:id': [
        DIRECTORS_RECORD,
        on(member, {payType: 'hourly', payAmount: 15000, payFrom: '2027-03', bankAccount: '110-123-456789'}),
    ],
    'PATCH /members/:id with a phone': [OWN_RECORD, on(member, {phone: PARENT.phone})],
    'GET /members/:id/commitments': [DIRECTORS_RECORD, on(member)],
    'DELETE /members/:id': [DIRECTORS_RECORD, on(member)],
    'POST /members/:id/admit': [DIRECTORS_RECORD, on(applicant, async (cast) => ({inviteId: (await invite(cast)).id}))],
    'POST /members/:id/invite-code': [DIRECTORS_RECORD, on(invite, {language: 'ko'})],
    'GET /members/:id/invite-deliveries': [DIRECTORS_RECORD, on(invite)],
};
