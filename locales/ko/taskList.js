export default {
    taskList: {
        empty: '아직 업무가 없습니다 — 하나 만들어 보세요',
        emptyForInstructor: '아직 업무가 없습니다. 배정된 업무가 여기에 모입니다.',
        noMatch: '조건에 맞는 업무가 없습니다.',
        clearFilters: '필터 지우기',
        filter: '필터',
        otherDate: '다른 날짜',
        showDate: '그날 업무 보기',
        filters: {status: '상태', assigneeId: '담당 강사', date: '날짜', ruleId: '반복 업무 하나'},
    },
};
