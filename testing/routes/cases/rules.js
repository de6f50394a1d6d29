import {setRule} from '../../academy.js';
import {ASSIGNING, DIRECTORS, DIRECTORS_LIST, DIRECTORS_RECORD, PERSONAL_LIST, SHARED_LIST} from '../outcomes.js';
import {listing, member, on, plain} from './tools.js';

const rule = ({director, owner}) => setRule(director, owner);
const closure = ({director}) => director.post('/closures', {from: '2027-03-08', to: '2027-03-09'});
const RULE = {
    template: {title: 'Take attendance', description: 'Both classes', subItems: ['Call the roll']},
    frequency: 'weekly',
    weekdays: [1, 3],
    timeOfDay: '07:00',
};

export default {
    'GET /me/slots': [PERSONAL_LIST, listing(rule)],
    'GET /rules': [DIRECTORS_LIST, listing(rule)],
    'GET /rules/:id': [DIRECTORS_RECORD, on(rule)],
    'POST /rules': [ASSIGNING, plain(({owner}) => ({...RULE, assigneeId: owner.id, startToday: true}))],
    'POST /rules/batch': [ASSIGNING, plain(({owner, director}) => ({...RULE, assigneeIds: [owner.id, director.id]}))],
    'PATCH /rules/:id': [
        DIRECTORS_RECORD,
        on(rule, ({owner}) => ({...RULE, assigneeId: owner.id, active: false, resumeOn: '2027-03-10'})),
    ],
    'DELETE /rules/:id': [DIRECTORS_RECORD, on(rule)],
    'POST /rules/:id/clear-missed': [DIRECTORS_RECORD, on(rule)],
    'POST /rules/:id/skips': [DIRECTORS_RECORD, on(rule, {date: '2027-03-03'})],
    'DELETE /rules/:id/skips/:date': [
        DIRECTORS_RECORD,
        async (cast) => {
            const date = '2027-03-03';
            const {id} = await cast.director.post(`/rules/${(await rule(cast)).id}/skips`, {date});
            return {params: {id, date}};
        },
    ],
    'POST /members/:id/handover': [DIRECTORS_RECORD, on(member, ({director}) => ({assigneeId: director.id}))],
    'GET /closures': [SHARED_LIST, listing(closure)],
    'POST /closures': [DIRECTORS, plain({from: '2027-03-08', to: '2027-03-09'})],
    'DELETE /closures/:id': [DIRECTORS_RECORD, on(closure)],
};
