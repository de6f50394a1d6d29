import {addDays, instantAt, mondayOf} from '../../domain/time.js';

const TERM_WEEKS = 12;

/** Title, days after Monday, start, end, instructor and room. */
const CLASSES = [
    ['중2 수학', [0, 2, 4], '16:00', '17:30', 0, '201호'],
    ['고1 수학', [0, 2, 4], '18:00', '20:00', 0, '201호'],
    ['초6 영어', [0, 2], '15:00', '16:30', 1, '202호'],
    ['중3 영어', [1, 3], '17:00', '18:30', 1, '202호'],
    ['중1 국어', [1, 3], '16:00', '17:30', 2, '203호'],
    ['고2 과학', [1, 3], '19:00', '21:00', 3, '301호'],
    ['논술 특강', [5], '14:00', '16:00', 2, '203호'],
    ['주말 보충', [6], '14:00', '16:00', 0, '201호'],
];

/** A term of classes that began last week, with a few events of the other types. */
export const addSchedule = async ({director, instructors, today}) => {
    const monday = addDays(mondayOf(today), -7);
    const repeatUntil = addDays(monday, TERM_WEEKS * 7 - 1);
    const add = (date, start, end, fields) =>
        director.post('/events', {start: instantAt(date, start), end: instantAt(date, end), ...fields});

    for (const [title, days, start, end, teacher, room] of CLASSES) {
        const instructorIds = [instructors[teacher].id];
        for (const day of days)
            await add(addDays(monday, day), start, end, {type: 'class', title, instructorIds, room, repeatUntil});
    }
    await add(monday, '14:00', '15:00', {type: 'meeting', title: '주간 회의', room: '교무실', repeatUntil});
    await add(today, '20:00', '21:00', {
        type: 'other',
        title: '학부모 상담',
        room: '상담실',
        instructorIds: [director.id, instructors[0].id],
    });
    await add(addDays(monday, 12), '16:00', '18:00', {type: 'exam', title: '월말 평가', room: '301호'});
};
