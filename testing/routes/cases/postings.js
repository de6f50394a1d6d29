import {DIRECTORS, DIRECTORS_LIST, DIRECTORS_RECORD} from '../outcomes.js';
import {listing, on, plain} from './tools.js';

const POSTING = {title: 'English teacher', subject: 'English', hours: 'Weekdays', pay: '20,000원', body: 'Join us'};
const posting = ({director}) => director.post('/postings', POSTING);

export default {
    'GET /postings': [DIRECTORS_LIST, listing(posting)],
    'GET /postings/:id': [DIRECTORS_RECORD, on(posting)],
    'POST /postings': [DIRECTORS, plain(POSTING)],
    'PATCH /postings/:id': [DIRECTORS_RECORD, on(posting, POSTING)],
    'DELETE /postings/:id': [DIRECTORS_RECORD, on(posting)],
    // One person's consent is no other's.
    'POST /polish': [
        {...DIRECTORS, stranger: 403},
        plain(async ({director, owner}) => {
            for (const person of [director, owner]) await person.patch('/me', {polishConsent: true});
            return {text: POSTING.body};
        }),
    ],
};
