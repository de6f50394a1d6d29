import {addDays, instantAt, mondayOf} from '../../domain/time.js';

const TERM_WEEKS = 12;
const ROOMS = ['201호', '202호', '203호', '301호'];

/** Weekdays, start and end, then each room's class with its instructor. */
const PERIODS = [
    [[1, 3, 5], '15:00', '16:30', {'초6 영어': 1, '초5 수학': 4}],
    [[1, 3, 5], '17:00', '18:30', {'중2 수학 A반': 0, '중2 수학 B반': 4, '중1 영어 A반': 1, '중1 영어 B반': 5}],
    [[1, 3, 5], '19:00', '21:00', {'고1 수학 심화 A반': 0, '고1 수학 심화 B반': 6, '고2 국어': 2, '고1 과학': 3}],
    [[2, 4], '17:00', '18:30', {'중3 영어 A반': 1, '중3 영어 B반': 5, '중1 국어': 2, '중2 과학': 7}],
    [[2, 4], '19:30', '21:30', {'고2 과학': 3, '고2 수학': 6, '고3 영어': 5}],
    [[6], '14:00', '16:00', {'논술 특강': 2, '과학 실험': 7}],
    [[0], '14:00', '16:00', {'주말 보충': 0}],
];

/** A term of classes that began last week, with a few events of the other types. */
export const addSchedule = async ({director, instructors, today}) => {
    const monday = addDays(mondayOf(today), -7);
    const repeatUntil = addDays(monday, TERM_WEEKS * 7 - 1);
    const add = (date, start, end, fields) =>
        director.post('/events', {start: instantAt(date, start), end: instantAt(date, end), ...fields});

    for (const [weekdays, start, end, classes] of PERIODS) {
        for (const [place, [title, teacher]] of Object.entries(classes).entries()) {
            const who = {instructorIds: [instructors[teacher].id], room: ROOMS[place]};
            await add(monday, start, end, {type: 'class', title, ...who, weekdays, repeatUntil});
        }
    }
    await add(monday, '14:00', '15:00', {type: 'meeting', title: '주간 회의', room: '교무실', repeatUntil});
    await add(today, '13:00', '14:00', {
        type: 'other',
        title: '학부모 상담',
        room: '상담실',
        instructorIds: [director.id, instructors[0].id],
    });
    await add(addDays(monday, 12), '17:00', '19:00', {type: 'exam', title: '월말 평가', room: '301호'});
};
