export default {
    email_taken: [
        409,
        'This e-mail already has an account. Sign in instead.',
        '이미 가입한 이메일입니다. 로그인해 주세요.',
    ],
    wrong_credentials: [401, 'The e-mail or password is wrong.', '이메일 또는 비밀번호가 맞지 않습니다.'],
    wrong_account_password: [
        401,
        'This e-mail already has an account. Enter its password.',
        '이미 가입한 이메일입니다. 그 계정의 비밀번호를 입력해 주세요.',
    ],
    wrong_current_password: [400, 'The current password is wrong.', '현재 비밀번호가 맞지 않습니다.'],
    bad_code: [400, 'A code has 6 letters and digits.', '코드는 영문과 숫자 6자리입니다.'],
    unknown_code: [
        400,
        'This code is wrong, used or expired. Ask your director for a new one.',
        '틀렸거나 이미 사용했거나 만료된 코드입니다. 원장님께 새 코드를 요청해 주세요.',
    ],
    wrong_reset_code: [
        400,
        'This code is wrong or has expired. Use the newest e-mail, or ask for a new code.',
        '틀렸거나 만료된 코드입니다. 가장 최근 메일을 확인하거나 코드를 다시 받아 주세요.',
    ],
    already_member: [
        409,
        'Your account already belongs to this academy, and needs no code.',
        '이미 이 학원에 소속된 계정이라 코드가 필요 없습니다.',
    ],
    personal_invite_needed: [
        403,
        'Ask the director for a personal invite to rejoin.',
        '다시 참여하려면 원장님께 개인 초대를 요청해 주세요.',
    ],
    not_admitted: [403, 'The director has not admitted you yet.', '아직 원장님의 승인을 기다리고 있습니다.'],
    removed: [403, 'You are no longer on this academy’s staff.', '더 이상 이 학원 소속이 아닙니다.'],
    owner_stays: [409, 'The academy’s owner cannot be removed.', '학원을 만든 원장은 내보낼 수 없습니다.'],
    not_waiting: [409, 'This person is not waiting to be admitted.', '승인을 기다리는 사람이 아닙니다.'],
    invite_used: [409, 'This invite is no longer open.', '이미 끝난 초대입니다.'],
};
