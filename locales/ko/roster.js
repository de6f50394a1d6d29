export default {
    roster: {
        title: '강사',
        invite: '강사 초대',
        sendCode: '초대하기',
        admit: '참여 승인',
        inviteHint: '복사하거나 공유할 수 있는 코드가 나옵니다.',
        codeReady: '{{name}} 선생님의 초대 코드입니다. 14일 안에 한 번 쓸 수 있습니다.',
        shareText: '{{academy}}에서 초대합니다. 학원 스태프 앱에서 코드 {{code}}(으)로 참여해 주세요: {{link}}',
        status: {active: '재직', invited: '초대함', waiting: '승인 대기', inactive: '퇴직'},
    },
};
