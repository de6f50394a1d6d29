/** Maps the editor's fields to and from an event. */
import {date} from '@/domain/inputs/fields';
import {weeklyDates} from '@/domain/schedule';
import {addDays, dateOf, daysBetween, instantAt, timeOf} from '@/domain/time';

const dateRule = date();

/** A browser's date input passes through other values while a date is typed. */
const isDate = (value) => dateRule.safeParse(value).success;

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
    weekdays: [],
});

const inSeoul = (day, time) => `${day}T${time}+09:00`;

/** The form's 'start' or 'end', or NaN while that is no time. */
export const millisAt = (edge, values) =>
    isDate(values[`${edge}Date`]) ? Date.parse(inSeoul(values[`${edge}Date`], values[`${edge}Time`])) : NaN;

/** The dates of the series that the form would make. */
export const datesOf = ({startDate, ...repeat}) =>
    isDate(startDate) && isDate(repeat.repeatUntil) ? weeklyDates(startDate, repeat) : [];

/** A series is sent from its first date, so that `start` and `end` are those of the event that comes back. */
export const inputOf = (values) => {
    const {startDate, startTime, endDate, endTime, weekdays, ...rest} = values;
    const [first] = datesOf(values);
    const moved = (day) => (first && isDate(day) ? addDays(day, daysBetween(startDate, first)) : day);
    return {
        ...rest,
        start: inSeoul(moved(startDate), startTime),
        end: inSeoul(moved(endDate), endTime),
        weekdays: rest.repeatUntil ? weekdays : [],
    };
};

export const fieldOf = (path) => ({start: 'startTime', end: 'endTime'})[path] ?? path;
