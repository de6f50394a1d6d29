import {setRule} from '../../academy.js';
import {ASSIGNING, DIRECTORS, DIRECTORS_LIST, DIRECTORS_RECORD, PERSONAL_LIST, SHARED_LIST} from '../outcomes.js';
import {DUE, listing, member, on, plain} from './tools.js';

const DATE = '2027-03-08';
const RANGE = {from: DATE, to: '2027-03-09'};
const RULE = {
    template: {title: 'Take attendance', description: 'Both classes', subItems: ['Call the roll'], needs: 'check'},
    frequency: 'weekly',
    weekdays: [1, 3],
    interval: 2,
    startDate: '2027-03-01',
    endDate: '2027-12-31',
    timeOfDay: '07:00',
    dueInDays: 1,
    dueTime: '01:00',
    workDaysOnly: true,
};
const MONTHLY = {...RULE, frequency: 'monthly', monthDay: 25};
const PAUSE = {active: false, resumeOn: '2027-03-10'};

const rule = ({director, owner}) => setRule(director, owner);
const skipped = async (cast) => cast.director.post(`/rules/${(await rule(cast)).id}/skips`, {date: DATE});
const closure = ({director}) => director.post('/closures', RANGE);
const absenceOf = ({owner, director}) => ({...RANGE, userId: owner.id, substituteId: director.id});
const absence = (cast) => cast.director.post('/absences', absenceOf(cast));
const both = ({owner, director}) => ({assigneeIds: [owner.id, director.id], inTurns: false});
const onDateOf = (make) => async (cast) => ({params: {id: (await make(cast)).id, date: DATE}});

export default {
    'GET /me/slots': [PERSONAL_LIST, listing(rule)],
    'GET /rules': [DIRECTORS_LIST, listing(rule)],
    'GET /rules/:id': [DIRECTORS_RECORD, on(rule)],
    'POST /rules': [ASSIGNING, plain(({owner}) => ({...RULE, assigneeId: owner.id, startToday: true}))],
    'POST /rules/batch': [ASSIGNING, plain((cast) => ({...MONTHLY, ...both(cast)}))],
    'PATCH /rules/:id': [DIRECTORS_RECORD, on(rule, ({owner}) => ({...RULE, ...PAUSE, assigneeId: owner.id}))],
    'DELETE /rules/:id': [DIRECTORS_RECORD, on(rule)],
    'POST /rules/:id/clear-missed': [DIRECTORS_RECORD, on(rule)],
    'POST /rules/:id/send-today': [DIRECTORS_RECORD, on(rule)],
    'POST /rules/:id/skips': [DIRECTORS_RECORD, on(rule, {date: DATE})],
    'POST /rules/:id/substitutes': [
        DIRECTORS_RECORD,
        on(rule, ({director}) => ({date: DATE, substituteId: director.id})),
    ],
    'DELETE /rules/:id/skips/:date': [DIRECTORS_RECORD, onDateOf(skipped)],
    'GET /rule-groups': [DIRECTORS_LIST, listing(rule)],
    'GET /rule-groups/:id': [DIRECTORS_RECORD, on(rule)],
    'GET /rule-groups/:id/days': [
        DIRECTORS_RECORD,
        async (cast) => ({...(await on(rule)(cast)), query: {month: '2027-03'}}),
    ],
    'PATCH /rule-groups/:id': [DIRECTORS_RECORD, on(rule, (cast) => ({...MONTHLY, ...PAUSE, ...both(cast)}))],
    'DELETE /rule-groups/:id': [DIRECTORS_RECORD, on(rule)],
    'POST /rule-groups/:id/skips': [DIRECTORS_RECORD, on(rule, {date: DATE})],
    'DELETE /rule-groups/:id/skips/:date': [DIRECTORS_RECORD, onDateOf(skipped)],
    'POST /rule-groups/:id/clear-missed': [DIRECTORS_RECORD, on(rule)],
    'POST /rule-groups/send-today': [DIRECTORS_RECORD, plain(async (cast) => ({ids: [(await rule(cast)).id]}))],
    'GET /members/:id/handover': [DIRECTORS_RECORD, on(member)],
    'POST /members/:id/handover': [
        DIRECTORS_RECORD,
        on(member, ({director}) => ({assigneeId: director.id, exceptIds: [], dueAt: DUE, withEvents: true})),
    ],
    'GET /closures': [SHARED_LIST, listing(closure)],
    'POST /closures': [DIRECTORS, plain(RANGE)],
    'DELETE /closures/:id': [DIRECTORS_RECORD, on(closure)],
    'DELETE /closures/:id/days/:date': [DIRECTORS_RECORD, onDateOf(closure)],
    'GET /absences': [DIRECTORS_LIST, listing(absence)],
    'POST /absences': [ASSIGNING, plain(absenceOf)],
    'DELETE /absences/:id': [DIRECTORS_RECORD, on(absence)],
    'GET /days-off': [DIRECTORS, plain()],
};
