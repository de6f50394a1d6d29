export default {
    alerts: {
        title: '알림',
        empty: '아직 알림이 없습니다.',
        unread: '새 알림',
        readAll: '모두 읽음',
        // Each ends in 님, so that 이 always follows.
        who: {named: '{{name}} 님', director: '원장님', instructor: '선생님'},
        task: {
            arrived: '새 업무가 도착했습니다',
            assigned: '{{who}}이 새 업무를 보냈습니다',
            changed: '{{who}}이 업무를 수정했습니다',
            moved: '{{who}}이 마감을 바꿨습니다',
            given_away: '{{who}}이 업무 담당을 다른 선생님으로 바꿨습니다',
            deleted: '{{who}}이 업무를 삭제했습니다',
            reported: '{{who}}이 완료 보고를 올렸습니다',
            accepted: '{{who}}이 보고를 승인했습니다',
            redo: '{{who}}이 보완을 요청했습니다',
            comment: '{{who}}이 댓글을 남겼습니다',
            summary: '반복 업무 {{count}}건이 늦게 도착했습니다',
            handover: '{{who}}이 업무 {{count}}건을 인계했습니다',
        },
        member: {waiting: '{{who}}이 참여 승인을 기다립니다'},
        contract: {
            sent: '{{who}}이 계약서를 보냈습니다',
            withdrawn: '{{who}}이 계약서를 회수했습니다',
            agreed: '{{who}}이 계약서에 동의했습니다',
        },
        statement: {ready: '{{month}} 급여 명세서가 나왔습니다'},
        parent: {replied: '학부모님이 답장을 보냈습니다'},
        message: {failed: '학부모님께 메시지를 보내지 못했습니다'},
        due: '{{due}}까지',
        paySet: {
            hourly: '{{month}}부터 시급 {{amount}}이 적용됩니다.',
            monthly: '{{month}}부터 월급 {{amount}}이 적용됩니다.',
        },
        fallback: {
            label: '읽지 않은 알림을 문자나 이메일로 보내기',
            note: '일회성 업무, 보완 요청, 댓글을 {{minutes}}분 동안 읽지 않으면 한 번 보냅니다. {{night}}에는 보내지 않습니다.',
            needsChannel: '문자나 이메일을 연결하면 선생님이 읽지 않은 알림을 문자나 이메일로도 보낼 수 있습니다.',
        },
    },
    reminders: {
        title: '휴대폰 알림',
        channels: {reminders: '반복 업무와 마감', alerts: '새 소식'},
        arrival: '반복 업무 · {{due}}까지',
        deadline: '마감 임박 · {{due}}까지',
        several: '{{title}} 외 {{others}}건',
        coming: '예정된 알림',
        comingNote:
            '휴대폰 앱은 닫혀 있어도 반복 업무가 도착할 때와 마감 1시간 전에 울립니다. {{night}}에는 마감 알림이 울리지 않습니다.',
        none: '다가오는 반복 업무나 마감이 없습니다.',
        states: {
            on: '앱을 닫아 두어도 알림이 울립니다.',
            inexact: '알림은 켜져 있지만 ‘알람 및 리마인더’를 허용하지 않으면 늦게 울릴 수 있습니다.',
            off: '알림이 꺼져 있어 앱을 닫으면 울리지 않습니다.',
            failed: '이 휴대폰에 알림을 예약하지 못했습니다.',
            unavailable: '브라우저에서는 이 화면이 열려 있을 때만 알려 드립니다. 휴대폰 앱은 닫혀 있어도 울립니다.',
        },
        fixes: {inexact: '정확한 알람 허용', off: '알림 허용', failed: '다시 시도'},
        wakes: '앱이 닫혀 있으면 새 업무, 보고, 댓글은 휴대폰이 허용할 때만 확인합니다. 빠르면 15분, 늦으면 몇 시간 뒤에 알림이 옵니다.',
        neverWakes:
            '이 휴대폰에서는 닫힌 앱이 새 소식을 확인할 수 없습니다. 새 업무, 보고, 댓글은 앱을 열어 확인해 주세요.',
        fallback:
            '일회성 업무, 보완 요청, 댓글을 {{minutes}}분 동안 읽지 않으면 문자나 이메일로도 보내 드립니다. 내 정보에서 전화번호를 확인해 주세요.',
    },
};
