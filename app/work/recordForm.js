import {date as dateRule} from '@/domain/inputs/fields';
import {addDays, dateOf, timeOf} from '@/domain/time';

export const valuesOf = ({membershipId = '', date, clockIn, clockOut, breakMinutes, approved = false}) => ({
    membershipId,
    date: clockIn ? dateOf(clockIn) : date,
    clockIn: clockIn ? timeOf(clockIn) : '',
    clockOut: clockOut ? timeOf(clockOut) : '',
    endsNextDay: Boolean(clockOut) && dateOf(clockOut) !== dateOf(clockIn),
    breakMinutes: breakMinutes ? String(breakMinutes) : '',
    approved,
});

const instantOf = (date, time) => time && `${date}T${time}+09:00`;

export const toRecordInput = ({date, endsNextDay, ...values}, isDirector) => ({
    clockIn: instantOf(date, values.clockIn),
    clockOut: instantOf(endsNextDay && dateRule().safeParse(date).success ? addDays(date, 1) : date, values.clockOut),
    breakMinutes: values.breakMinutes.trim() || 0,
    ...(isDirector && {membershipId: values.membershipId, approved: values.approved}),
});
