import {seoulIso} from './academy.js';

/** `start` and `end` for an event, from Seoul wall-clock times. */
export const between = (start, end) => ({start: seoulIso(start), end: seoulIso(end)});

/** A class on the Monday on which test clocks start. */
export const eventBody = (fields) => ({
    type: 'class',
    title: 'Algebra',
    ...between('2027-03-01 16:00', '2027-03-01 17:30'),
    ...fields,
});

export const addEvent = (director, fields) => director.post('/events', eventBody(fields));
