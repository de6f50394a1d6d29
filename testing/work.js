import {seoulIso} from './academy.js';

/** The body of a record on one Seoul date. */
export const worked = (date, from, to, fields) => ({
    clockIn: seoulIso(`${date} ${from}`),
    clockOut: seoulIso(`${date} ${to}`),
    ...fields,
});

export const addApproved = async (director, instructor, body) => {
    const {id} = await director.post('/work-records', {...body, membershipId: instructor.membership.id});
    return director.patch(`/work-records/${id}`, {approved: true});
};

export const payHourly = (director, instructor, payAmount, fields) =>
    director.patch(`/members/${instructor.membership.id}`, {payType: 'hourly', payAmount, ...fields});

/** February 2027 at 15,000 won an hour: two approved records of 5 hours, and an unapproved one of 2. */
export const workFebruary = async ({director, instructor}) => {
    await payHourly(director, instructor, 15_000);
    return {
        approved: await addApproved(director, instructor, worked('2027-02-01', '14:00', '19:00')),
        withBreak: await addApproved(director, instructor, worked('2027-02-02', '14:00', '19:30', {breakMinutes: 30})),
        unapproved: await instructor.post('/work-records', worked('2027-02-03', '14:00', '16:00')),
    };
};
