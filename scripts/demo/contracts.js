import {addDays} from '../../domain/time.js';
import {joinWithCode} from '../../testing/academy.js';
import {draftContract, sendContract} from '../../testing/contracts.js';

const TERMS = [
    '근무 장소: 샘플 학원 본원',
    '근무일과 근무 시간: 월~금 15:00~19:30',
    '휴게 시간: 17:00~17:30',
    '주휴일: 일요일',
    '연차 유급휴가: 근로기준법에 따름',
    '임금 지급일과 지급 방법: 매월 10일, 본인 계좌로 이체',
    '(샘플 계약서입니다.)',
].join('\n');

/** A contract in each state, and a roster with someone invited and someone waiting. */
export const addContracts = async ({director, instructors: [lee, park, choi], server, today, travel}) => {
    const term = (daysAgo) => ({startDate: addDays(today, -daysAgo), endDate: addDays(today, 364 - daysAgo)});
    const common = {weeklyHours: 20, terms: TERMS};

    await travel(75, '11:00');
    const first = await sendContract(director, lee, {
        ...common,
        ...term(75),
        payAmount: 25000,
        duties: '중등 영어 수업',
    });
    await lee.post(`/contracts/${first.id}/agree`);

    await travel(1, '11:00');
    await sendContract(director, lee, {
        ...common,
        ...term(-30),
        payAmount: 27000,
        duties: '중·고등 영어 수업, 학부모 상담',
    });
    await sendContract(director, park, {
        ...common,
        ...term(-7),
        payType: 'monthly',
        payAmount: 2_800_000,
        duties: '중등 수학 수업',
    });
    await draftContract(director, choi, {...common, ...term(-14), payAmount: 15000, duties: '초등 국어 수업'});

    await director.patch(`/members/${lee.membership.id}`, {bankAccount: '샘플은행 000-000-001234'});
    await director.post('/invites', {name: '윤다솜'});
    await joinWithCode(server.url, director.academy.inviteCode, {displayName: '오세진', email: 'oh@example.com'});
};
