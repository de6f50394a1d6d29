/** Maps the editor's fields to and from an event. */
import {date} from '@/domain/inputs/fields';
import {dateOf, instantAt, timeOf} from '@/domain/time';

const dateRule = date();

/** A browser's date input passes through other values while a date is typed. */
export const isDate = (value) => dateRule.safeParse(value).success;

export const blankEvent = (day) => ({
    type: 'class',
    title: '',
    start: instantAt(day, '16:00'),
    end: instantAt(day, '17:00'),
    instructorIds: [],
    room: null,
});

export const valuesOf = ({type, title, start, end, instructorIds, room}) => ({
    type,
    title,
    startDate: dateOf(start),
    startTime: timeOf(start),
    endDate: dateOf(end),
    endTime: timeOf(end),
    instructorIds,
    room: room ?? '',
    repeatUntil: '',
});

export const inputOf = ({startDate, startTime, endDate, endTime, ...rest}) => ({
    ...rest,
    start: `${startDate}T${startTime}+09:00`,
    end: `${endDate}T${endTime}+09:00`,
});

export const fieldOf = (path) => ({start: 'startTime', end: 'endTime'})[path] ?? path;
