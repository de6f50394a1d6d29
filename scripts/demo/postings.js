const POSTINGS = [
    {
        title: '초등 영어 파트타임 강사 모집 (샘플)',
        subject: '초등 영어',
        hours: '화·목 14:00~18:00',
        pay: '시급 25,000원',
        body: '파닉스와 리딩 수업을 맡아 주실 선생님을 모십니다.\n\n- 한 반 8명 이내\n- 교재와 수업 자료 제공\n\n지원: jobs@example.com',
    },
    {
        title: '중등 수학 전임 강사 모집 (샘플)',
        subject: '중등 수학',
        hours: '월~금 14:00~22:00',
        pay: '월 2,800,000원부터',
        // Typed in a hurry, so that Polish text has something to do.
        body: '중등부  수학 선생님을 모십니다 .내신 대비 경험이 있으면 좋습니다!!\n\n\n•담당 :중1,중2 ( 주3회 )\n•급여 :월 2800000원부터\n•4대 보험,퇴직금\n\n지원: jobs@example.com',
    },
];

export const addPostings = async ({director, travel}) => {
    for (const [index, posting] of POSTINGS.entries()) {
        await travel(20 - index, '11:00');
        await director.post('/postings', posting);
    }
};
