import {seoulIso} from '../../academy.js';
import {worked} from '../../work.js';
import {DIRECTORS_RECORD, kept, OWN_LIST, OWN_RECORD, STAFF} from '../outcomes.js';
import {DAY, listing, ofMember, on, plain} from './tools.js';

export const WORKED = worked('2027-02-01', '14:00', '19:00', {breakMinutes: 30});
const record = ({owner}) => owner.post('/work-records', WORKED);
const recordFields = (cast) => ({...WORKED, ...ofMember(cast)});
const HOURS = {start: '14:00', end: '19:00'};
const SHIFT = {weekday: 1, ...HOURS};
const shift = (cast) => cast.director.post('/shifts', {...SHIFT, ...ofMember(cast)});

export default {
    'GET /work-records': [
        kept(OWN_LIST),
        listing(record, (cast) => ({...ofMember(cast), month: '2027-02', approved: 'false'})),
    ],
    'POST /work-records': [OWN_RECORD, plain(recordFields)],
    'PATCH /work-records/:id': [OWN_RECORD, on(record, recordFields)],
    'PATCH /work-records/:id to approve': [DIRECTORS_RECORD, on(record, {approved: true})],
    'DELETE /work-records/:id': [OWN_RECORD, on(record)],
    'POST /work-records/approve': [DIRECTORS_RECORD, plain(async (cast) => ({ids: [(await record(cast)).id]}))],
    'POST /work-records/clock-in': [{...STAFF, director: 403, stranger: 403}, plain()],
    // Each ends only their own record, and the others have none.
    'POST /work-records/clock-out': [
        {...STAFF, director: 409, colleague: 409, stranger: 409},
        async ({owner}) => {
            const {id} = await owner.post('/work-records/clock-in');
            await owner.patch(`/work-records/${id}`, {clockIn: seoulIso(`${DAY} 07:00`)});
            return {};
        },
    ],
    'GET /shifts': [OWN_LIST, listing(shift)],
    'POST /shifts': [DIRECTORS_RECORD, plain((cast) => ({...SHIFT, ...ofMember(cast)}))],
    'POST /shifts/batch': [DIRECTORS_RECORD, plain((cast) => ({...HOURS, weekdays: [1, 3], ...ofMember(cast)}))],
    'PATCH /shifts/:id': [DIRECTORS_RECORD, on(shift, SHIFT)],
    'DELETE /shifts/:id': [DIRECTORS_RECORD, on(shift)],
};
