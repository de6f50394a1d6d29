import {addEvent, eventBody} from '../../schedule.js';
import {ASSIGNING, DIRECTORS_RECORD, OWN_LIST, OWN_RECORD} from '../outcomes.js';
import {DAY, listing, on, plain} from './tools.js';

const event = ({director, owner}) => addEvent(director, {instructorIds: [owner.id]});
const eventFields = ({owner}) => eventBody({instructorIds: [owner.id], room: '301'});

export default {
    'GET /events': [OWN_LIST, listing(event, {from: DAY, to: '2027-03-07'})],
    'GET /events/:id': [OWN_RECORD, on(event)],
    'POST /events': [ASSIGNING, plain((cast) => ({...eventFields(cast), weekdays: [1, 3], repeatUntil: '2027-03-08'}))],
    'PATCH /events/:id': [DIRECTORS_RECORD, on(event, eventFields)],
    'DELETE /events/:id': [DIRECTORS_RECORD, on(event)],
};
