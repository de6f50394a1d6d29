import {addDays, instantAt} from '../../domain/time.js';
import {assignTask, reportTask, setRule} from '../../testing/academy.js';
import {drawWorksheet} from '../../testing/pictures.js';

const DAYS = 14;

const ATTENDANCE = {
    title: '출석 확인',
    description: '결석한 학생은 수업 시작 10분 안에 연락합니다.',
    subItems: ['출석부 체크', '결석생 학부모 연락', '보강 일정 잡기'],
};
const MARKING = {title: '단어 시험 채점', subItems: ['시험지 걷기', '채점하기', '재시험 명단 정리']};
const CLOSING = {title: '교실 마감 점검', subItems: ['냉난방기 끄기', '칠판 정리', '창문 잠그기']};
const REVIEW = {title: '주간 학습 보고서', subItems: ['반별 진도 정리', '상담이 필요한 학생 표시']};

const MEMOS = [
    '전원 출석했습니다. 특이사항 없습니다.',
    '재시험 대상은 2명입니다. 사진 확인 부탁드립니다.',
    '모두 완료했습니다.',
];

const report = async (instructor, task, turn, photos) => {
    for (const item of task.subItems) await instructor.patch(`/tasks/${task.id}/sub-items/${item.id}`, {checked: true});
    const attachmentIds = [];
    for (let photo = 0; photo < photos; photo += 1)
        attachmentIds.push((await instructor.upload(`사진 ${photo + 1}.jpg`, await drawWorksheet(turn + photo))).id);
    return reportTask(instructor, task, {memo: MEMOS[turn % MEMOS.length], attachmentIds});
};

const setRules = async (director, [lee, park, choi, jung, ...others]) => {
    const weekly = (weekdays, timeOfDay) => ({frequency: 'weekly', weekdays, timeOfDay});
    for (const instructor of [lee, park, choi, ...others])
        await setRule(director, instructor, {template: ATTENDANCE, timeOfDay: '00:00'});
    for (const instructor of [lee, choi, ...others])
        await setRule(director, instructor, {template: MARKING, timeOfDay: '14:00'});
    await setRule(director, jung, {template: CLOSING, timeOfDay: '09:00'});
    return setRule(director, park, {template: REVIEW, ...weekly([5], '17:00')});
};

/** Most days are reported and accepted. Some come late, and the last instructor has let three slip. */
const playDay = async ({director, instructors, today, travel}, daysAgo) => {
    await travel(daysAgo, '21:00');
    const tasks = await director.all(`/tasks?date=${addDays(today, -daysAgo)}`);
    if (daysAgo % 5 === 0) await travel(daysAgo - 1, '00:30');
    for (const [turn, task] of tasks.entries()) {
        const instructor = instructors.find(({id}) => id === task.assigneeId);
        if (instructor === instructors.at(-1) && daysAgo <= 3) continue;
        const isRecent = daysAgo <= 2;
        const {id} = await report(instructor, task, turn + daysAgo, isRecent && turn % 4 === 0 ? 2 : 0);
        if (!isRecent) await director.post(`/reports/${id}/review`, {result: 'accepted'});
        else if (daysAgo === 1 && instructor === instructors[0] && task.title === ATTENDANCE.title)
            await director.post(`/reports/${id}/review`, {
                result: 'redo',
                comment: '결석생 연락 결과도 메모에 적어 주세요.',
            });
    }
};

const playToday = async ({director, instructors: [lee, park, choi], today, travel}) => {
    await travel(0, '15:00');
    const assign = (instructor, title, daysAhead, texts) =>
        assignTask(director, instructor, {
            title,
            dueAt: instantAt(addDays(today, daysAhead), '22:00'),
            subItems: texts.map((text) => ({text})),
        });

    await assign(lee, '중2 기말 대비 프린트 만들기', 2, ['문제 고르기', '정답지 만들기']);
    await assign(park, '신입생 레벨 테스트', 0, []);
    await report(choi, await assign(choi, '교재 재고 확인', 0, ['수량 세기']), 2, 1);

    const [[first], [second]] = await Promise.all(
        [lee, park].map(async (instructor) =>
            (await instructor.get('/home')).today.filter((task) => task.title === ATTENDANCE.title),
        ),
    );
    await lee.patch(`/tasks/${first.id}/sub-items/${first.subItems[0].id}`, {checked: true});
    await park.patch(`/tasks/${second.id}`, {status: 'done'});
};

/** Two weeks of routines, with tasks in every state. */
export const addTasks = async (demo) => {
    const {director, instructors, today, travel} = demo;
    await travel(DAYS + 1, '23:00');
    const weeklyReview = await setRules(director, instructors);
    await director.post('/closures', {from: addDays(today, -7), to: addDays(today, -7)});
    await director.post('/closures', {from: addDays(today, 10), to: addDays(today, 12)});

    for (let daysAgo = DAYS; daysAgo > 0; daysAgo -= 1) await playDay(demo, daysAgo);
    for (const person of [director, ...instructors]) await person.post('/notifications/read', {});
    await playToday(demo);
    await director.patch(`/rules/${weeklyReview.id}`, {resumeOn: addDays(today, 8)});
};
