import {addDays, addMonths, datesFrom, daysBetween, instantAt, weekdayOf} from '../../domain/time.js';

/** Sample weeks, in the order of the sample instructors. */
const WEEKS = [
    {weekdays: [1, 3, 5], start: '14:00', end: '20:00', breakMinutes: 30},
    {weekdays: [1, 2, 3, 4, 5], start: '13:00', end: '22:00', breakMinutes: 60},
    {weekdays: [2, 4], start: '16:00', end: '19:10', breakMinutes: 0},
    {weekdays: [6, 0], start: '10:00', end: '15:00', breakMinutes: 30},
];
const UNAPPROVED_DAYS = 3;

/** Each week is worked as planned from the first of last month until yesterday. The latest days wait for approval. */
export const addWork = async ({director, instructors, today, travel}) => {
    const first = `${addMonths(today.slice(0, 7), -1)}-01`;
    await travel(0, '00:00');

    const records = [];
    for (const [index, {weekdays, start, end, breakMinutes}] of WEEKS.entries()) {
        const instructor = instructors[index];
        const membershipId = instructor.membership.id;
        const dates = datesFrom(first, daysBetween(first, today)).filter((date) => weekdays.includes(weekdayOf(date)));
        const enter = (date) =>
            instructor.post('/work-records', {
                clockIn: instantAt(date, start),
                clockOut: instantAt(date, end),
                breakMinutes,
            });
        await Promise.all(weekdays.map((weekday) => director.post('/shifts', {membershipId, weekday, start, end})));
        records.push(...(await Promise.all(dates.map(enter))));
    }
    const settled = records.filter(({date}) => date < addDays(today, -UNAPPROVED_DAYS));
    await director.post('/work-records/approve', {ids: settled.map(({id}) => id)});
};
