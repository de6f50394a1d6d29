import {addParent, PARENT, writeTo} from '../../parents.js';
import {DIRECTORS, OWN_RECORD, SHARED_LIST, SHARED_RECORD, STAFF} from '../outcomes.js';
import {listing, MEMO, on, plain} from './tools.js';

const parent = ({owner}) => addParent(owner);
// With no channel set up, a message fails at once.
const failedMessage = async (cast) => writeTo(cast.owner, await parent(cast), 'sms', MEMO);

export default {
    'GET /channels': [DIRECTORS, plain()],
    'GET /parents': [SHARED_LIST, listing(parent, {search: PARENT.phone})],
    'GET /parents/:id': [SHARED_RECORD, on(parent)],
    'POST /parents': [STAFF, plain(PARENT)],
    'PATCH /parents/:id': [SHARED_RECORD, on(parent, PARENT)],
    'DELETE /parents/:id': [OWN_RECORD, on(parent)],
    'GET /parents/:id/messages': [SHARED_RECORD, on(parent)],
    'POST /parents/:id/messages': [SHARED_RECORD, on(parent, {body: MEMO, channel: 'email'})],
    'POST /messages/:id/resend': [SHARED_RECORD, on(failedMessage)],
};
