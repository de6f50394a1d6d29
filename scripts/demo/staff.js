import {hire, signUpDirector} from '../../testing/academy.js';

const INSTRUCTORS = {
    lee: '이서연',
    park: '박지훈',
    choi: '최유나',
    jung: '정민호',
    kang: '강하늘',
    han: '한지우',
    seo: '서준영',
    lim: '임수빈',
};

/** Sample people; none of them exists. */
export const createStaff = async (url) => {
    const director = await signUpDirector(url, {
        email: 'director@example.com',
        displayName: '김은정',
        academyName: '샘플 학원 (Sample)',
    });
    const instructors = [];
    for (const [mailbox, name] of Object.entries(INSTRUCTORS))
        instructors.push(await hire(director, name, {email: `${mailbox}@example.com`}));
    return {director, instructors};
};
