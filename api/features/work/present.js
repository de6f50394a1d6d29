import {workedMinutes} from '../../../domain/work.js';
import {pick} from '../../db/queries.js';

const storedFields = pick('id', 'membershipId', 'date', 'clockIn', 'clockOut', 'breakMinutes');

export const presentRecord = (row) => ({
    ...storedFields(row),
    approved: Boolean(row.approved),
    paid: Boolean(row.paid),
    minutes: workedMinutes(row),
});

export const presentShift = pick('id', 'membershipId', 'weekday', 'start', 'end');
