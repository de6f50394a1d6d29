import {addDays, instantAt} from '../../domain/time.js';
import {assignTask, reportTask} from '../../testing/academy.js';
import {drawWorksheet} from '../../testing/pictures.js';
import {setDuties} from './duties.js';

const DAYS = 8;
const LEFT_WAITING = 24;
const SLIPPING_DAYS = 3;

const MEMOS = {
    '오늘 수업 준비': ['프린트는 반별로 교탁에 두었습니다.', '오늘 진도는 3단원 마무리입니다.'],
    '출석 확인': ['전원 출석했습니다. 특이사항 없습니다.', '결석 1명은 학부모님과 통화했고, 토요일에 보강합니다.'],
    '단어 시험 채점': ['재시험 대상은 2명입니다.'],
    '마감 당번': ['경비 설정까지 마치고 퇴근합니다.'],
};

/** Gives the report, unless a check is all that the task needs. */
const finish = async (instructor, task, turn, photos = 0) => {
    if (task.needs === 'check') {
        await instructor.patch(`/tasks/${task.id}`, {status: 'done'});
        return null;
    }
    const checked = turn % 17 === 0 ? task.subItems.slice(0, -1) : task.subItems;
    for (const item of checked) await instructor.patch(`/tasks/${task.id}/sub-items/${item.id}`, {checked: true});
    const attachmentIds = [];
    for (let photo = 0; photo < Math.max(photos, Number(task.needs === 'photo')); photo += 1)
        attachmentIds.push((await instructor.upload(`사진 ${photo + 1}.jpg`, await drawWorksheet(turn + photo))).id);
    const memos = MEMOS[task.title] ?? ['모두 완료했습니다.'];
    return reportTask(instructor, task, {memo: memos[turn % memos.length], attachmentIds});
};

/** Most tasks are done on their day and accepted later. Some wait a day, and the last instructor has let three slip. */
const playDay = async ({director, instructors, travel}, daysAgo, waiting) => {
    await travel(daysAgo, '22:20');
    const tasks = (await director.all('/tasks?status=todo')).reverse();
    for (const [index, task] of tasks.entries()) {
        const turn = index + daysAgo;
        const instructor = instructors.find(({id}) => id === task.assigneeId);
        const hasSlipped = instructor === instructors.at(-1) && daysAgo <= SLIPPING_DAYS && task.title === '출석 확인';
        if (hasSlipped || (turn % 13 === 0 && daysAgo > 1)) continue;
        const report = await finish(instructor, task, turn, daysAgo <= 2 && turn % 4 === 0 ? 2 : 0);
        if (report) waiting.push(report);
    }
    const ids = waiting.splice(0, waiting.length - LEFT_WAITING).map(({id}) => id);
    if (ids.length) await director.post('/reports/accept', {ids});
};

const playToday = async ({director, instructors, today, travel}, waiting) => {
    const [lee, park, choi, , kang, han] = instructors;
    await travel(0, '15:10');
    const assign = (instructor, title, daysAhead, texts) =>
        assignTask(director, instructor, {
            title,
            dueAt: instantAt(addDays(today, daysAhead), '22:00'),
            subItems: texts.map((text) => ({text})),
        });
    const comment = (author, task, text) => author.post(`/tasks/${task.id}/comments`, {text});
    const preparationOf = async (instructor) =>
        (await instructor.get('/home')).today.find((task) => task.title === '오늘 수업 준비' && task.status === 'todo');

    const sentBack = waiting.findLast(({authorId}) => authorId === lee.id);
    await director.post(`/reports/${sentBack.id}/review`, {result: 'redo', comment: '반별 결과도 메모에 적어 주세요.'});

    const handout = await assign(lee, '중2 기말 대비 프린트 만들기', 2, ['문제 고르기', '정답지 만들기']);
    await comment(lee, handout, '서술형도 넣을까요?');
    await comment(director, handout, '네, 5문항 정도 넣어 주세요.');
    await comment(director, await assign(park, '신입생 레벨 테스트', 0, []), '학생은 17시에 옵니다.');
    await finish(choi, await assign(choi, '게시판 시간표 교체', 0, ['새 시간표 출력']), 2, 1);

    const begun = await preparationOf(lee);
    await lee.patch(`/tasks/${begun.id}/sub-items/${begun.subItems[0].id}`, {checked: true});
    for (const instructor of [park, kang])
        await instructor.patch(`/tasks/${(await preparationOf(instructor)).id}`, {status: 'done'});
    await finish(han, await preparationOf(han), 1);
};

/** A week of duties, with tasks in every state, and days off of every kind ahead. */
export const addTasks = async (demo) => {
    const {director, instructors, today, travel} = demo;
    const range = (from, to) => ({from: addDays(today, from), to: addDays(today, to)});
    await travel(DAYS + 1, '23:00');
    const duties = await setDuties(demo);
    await director.post('/closures', range(-7, -7));
    await director.post('/closures', range(10, 12));

    const waiting = [];
    for (let daysAgo = DAYS; daysAgo > 0; daysAgo -= 1) await playDay(demo, daysAgo, waiting);
    for (const person of [director, ...instructors]) await person.post('/notifications/read', {});
    await playToday(demo, waiting);
    await director.post('/absences', {...range(2, 3), userId: instructors[5].id, substituteId: instructors[2].id});
    await director.patch(`/rule-groups/${duties['학부모 상담 전화']}`, {resumeOn: addDays(today, 8)});
};
