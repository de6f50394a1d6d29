export default {
    alerts: {
        title: '알림',
        empty: '아직 알림이 없습니다.',
        unread: '새 알림',
        readAll: '모두 읽음',
        contract: {sent: '동의할 계약서가 도착했습니다'},
        task: {
            assigned: '새 업무가 도착했습니다',
            reported: '완료 보고가 도착했습니다',
            accepted: '보고가 승인되었습니다',
            redo: '보완 요청이 왔습니다',
            summary: '반복 업무 {{count}}건이 늦게 도착했습니다',
            handover: '업무 {{count}}건을 넘겨받았습니다',
        },
    },
};
