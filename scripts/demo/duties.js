import {addDays} from '../../domain/time.js';

const WEEKDAYS = [1, 2, 3, 4, 5];

const daily = (timeOfDay) => ({frequency: 'daily', timeOfDay});
const weekly = (weekdays, timeOfDay) => ({frequency: 'weekly', weekdays, timeOfDay});
const monthly = (day, timeOfDay) => ({frequency: 'monthly', ...day, timeOfDay});

/** Title, who has it, when, sub-items, and the rest of its template. */
const dutiesOf = (everyone, today) => {
    const [lee, park, choi, jung, kang, han, seo, lim] = everyone;
    const closers = [park, kang, han, seo];
    return [
        ['오늘 수업 준비', everyone, daily('00:00'), ['진도 확인', '프린트 출력', '교실 환기']],
        [
            '출석 확인',
            everyone,
            {...daily('15:00'), workDaysOnly: true},
            ['출석부 체크', '결석생 학부모 연락', '보강 일정 잡기'],
            {description: '결석한 학생은 수업 시작 10분 안에 연락합니다.'},
        ],
        ['숙제 검사', everyone, {...weekly(WEEKDAYS, '16:00'), workDaysOnly: true}, [], {needs: 'check'}],
        ['단어 시험 채점', [lee, han], weekly([1, 3, 5], '14:00'), ['시험지 걷기', '채점하기', '재시험 명단 정리']],
        [
            '마감 당번',
            closers,
            {...daily('22:00'), inTurns: true, dueInDays: 1, dueTime: '01:00'},
            ['냉난방기 끄기', '칠판 정리', '창문 잠그기', '경비 설정'],
            {needs: 'photo'},
        ],
        [
            '자습실 감독',
            [kang, seo, lim],
            {...weekly([2, 4], '19:00'), inTurns: true},
            ['입실 명단 확인', '휴대폰 걷기'],
        ],
        ['하원 차량 인솔', [han, lim], {...weekly(WEEKDAYS, '21:30'), inTurns: true}, [], {needs: 'check'}],
        ['주말 보충 출결', [jung], weekly([6, 0], '10:00'), ['출석 확인', '결석생 연락']],
        [
            '주간 학습 보고서',
            [lee, park, choi, kang],
            {...weekly([5], '17:00'), dueInDays: 3, dueTime: '14:00'},
            ['반별 진도 정리', '상담이 필요한 학생 표시'],
        ],
        [
            '격주 단원 평가 출제',
            [park, seo],
            {...weekly([3], '13:00'), interval: 2, dueInDays: 2},
            ['문제 출제', '정답지 작성'],
        ],
        [
            '교무실 청소',
            everyone,
            {...weekly([5], '13:00'), inTurns: true},
            ['분리수거', '책상 정리'],
            {needs: 'photo'},
        ],
        [
            '학부모 상담 전화',
            [choi, lim],
            {...weekly([2], '14:00'), dueInDays: 3},
            ['상담 대상 5명 통화', '상담 일지 작성'],
        ],
        ['월말 성적표 작성', everyone, {...monthly({monthDay: 25}, '13:00'), dueInDays: 5}, ['점수 입력', '총평 쓰기']],
        ['교재 재고 확인', [seo], monthly({monthWeek: 1, weekdays: [1]}, '14:00'), ['수량 세기', '주문 목록 만들기']],
        [
            '소방 점검',
            [kang, jung],
            {...monthly({monthWeek: -1, weekdays: [5]}, '14:00'), inTurns: true},
            ['소화기', '비상등'],
        ],
        [
            '시험 대비 특강 출결',
            [lee, park],
            {...daily('18:00'), startDate: addDays(today, 3), endDate: addDays(today, 17)},
            [],
            {needs: 'check'},
        ],
    ];
};

/** Sixteen sample duties, of every kind. Gives their ids by title. */
export const setDuties = async ({director, instructors, today}) => {
    const ids = {};
    for (const [title, people, schedule, subItems, content] of dutiesOf(instructors, today)) {
        const assigneeIds = people.map(({id}) => id);
        const {items} = await director.post('/rules/batch', {
            template: {title, subItems, ...content},
            assigneeIds,
            ...schedule,
        });
        ids[title] = items[0].groupId;
    }
    return ids;
};
