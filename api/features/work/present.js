import {shownEnd, workedMinutes} from '../../../domain/work.js';
import {pick} from '../../db/queries.js';

const storedFields = pick('id', 'membershipId', 'date', 'clockIn', 'clockOut', 'breakMinutes');

export const presentRecord = (row) => ({
    ...storedFields(row),
    approved: Boolean(row.approved),
    paid: Boolean(row.paid),
    minutes: workedMinutes(row),
});

const shiftFields = pick('id', 'membershipId', 'weekday', 'start');

export const presentShift = (row) => ({...shiftFields(row), end: shownEnd(row.end)});
