import {checkInput} from '@/domain/inputs/check';
import {recordTimesInput} from '@/domain/inputs/work';
import {addDays, dateOf, instantAt, timeOf} from '@/domain/time';

export const recordDefaults = (record, {today, membershipId = ''}) => ({
    membershipId: record?.membershipId ?? membershipId,
    date: record?.date ?? today,
    clockIn: record ? timeOf(record.clockIn) : '',
    clockOut: record?.clockOut ? timeOf(record.clockOut) : '',
    endsNextDay: Boolean(record?.clockOut) && dateOf(record.clockOut) !== record.date,
    breakMinutes: record?.breakMinutes ? String(record.breakMinutes) : '',
    approved: record?.approved ?? false,
});

/** A time that was left alone keeps the seconds that the clock gave it. */
const instantOf = (date, time, before) =>
    before && dateOf(before) === date && timeOf(before) === time ? before : instantAt(date, time);

export const toRecordInput = (values, record, isDirector) => {
    const {date, clockIn, clockOut} = checkInput(recordTimesInput, values);
    return {
        clockIn: instantOf(date, clockIn, record?.clockIn),
        clockOut: instantOf(addDays(date, values.endsNextDay ? 1 : 0), clockOut, record?.clockOut),
        breakMinutes: values.breakMinutes.trim() || 0,
        ...(isDirector && {membershipId: values.membershipId, approved: values.approved}),
    };
};
