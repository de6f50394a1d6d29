import {assignTask, hire, reportTask, seoulIso, setRule, signUpDirector} from './academy.js';
import {drawWorksheet} from './pictures.js';

const NAMES = ['김민지', '이서준', '박하은', '최도윤', '정수아', '강지호', 'Emily Richardson', '윤채원'];
const TITLES = ['출석 확인 및 결석생 연락', '중2 A반 단어 시험 채점과 오답 노트 정리', '교실 정리'];
const MEMOS = [
    '특이사항 없습니다.',
    '결석 2명은 학부모님께 연락드렸고, 보강은 금요일입니다.',
    '사진 확인 부탁드립니다.',
];

/**
 * Sample data: eight instructors, each with a task today, one from yesterday and a duty to come, and 25 waiting reports.
 * The second report is late, and the third has an unchecked sub-item.
 */
export const createBusyAcademy = async (backend) => {
    backend.setTime('2027-02-28 09:00');
    const director = await signUpDirector(backend.url);
    const instructors = [];
    for (const name of NAMES) instructors.push(await hire(director, name));

    const tasks = [];
    for (let place = 0; place < 25; place += 1) {
        const fields = {title: TITLES[place % 3], subItems: place === 2 ? [{text: '경보기 켜기'}] : []};
        if (place === 1) fields.dueAt = seoulIso('2027-02-28 22:00');
        tasks.push(await assignTask(director, instructors[place % 8], fields));
    }
    for (const instructor of instructors) {
        await assignTask(director, instructor, {
            title: '상담 일지 작성',
            subItems: [],
            dueAt: seoulIso('2027-02-28 18:00'),
        });
        await assignTask(director, instructor, {title: '숙제 검사', subItems: []});
    }

    backend.setTime('2027-03-01 16:00');
    for (const instructor of instructors)
        await setRule(director, instructor, {template: {title: '문단속'}, timeOfDay: '22:00'});
    for (const [place, task] of tasks.entries()) {
        const author = instructors[place % 8];
        const photo =
            place < 3 && (await author.upload('sample.jpg', await drawWorksheet(place, {width: 90, height: 120})));
        await reportTask(author, task, {memo: MEMOS[place % 3], attachmentIds: photo ? [photo.id] : []});
    }
    return {director, instructors};
};
