export default {
    home: {
        title: '홈',
        toReview: '검토 대기',
        nothingToReview: '검토할 보고가 없습니다.',
        progress: '오늘의 진행',
        progressOf: '{{name}} 선생님의 진행',
        noneToday: '오늘 업무 없음',
        overdueEarlier: '지난 날짜 미완료 {{count}}건',
        noInstructors: '아직 강사가 없습니다.',
        showMore: '{{count}}건 더 보기',
        redo: '보완 요청',
        today: '오늘 할 일',
        overdue: '기한 지남',
        upcoming: '다가오는 업무',
        nothingToday: '오늘 할 일이 없습니다. 새 업무는 여기에 바로 나타납니다.',
    },
};
