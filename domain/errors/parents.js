export default {
    parent_has_no_phone: [
        400,
        'This parent has no phone number. Add one first.',
        '학부모의 전화번호를 먼저 등록해 주세요.',
    ],
    parent_has_no_email: [
        400,
        'This parent has no e-mail address. Add one first.',
        '학부모의 이메일을 먼저 등록해 주세요.',
    ],
    parent_has_landline: [
        400,
        'A landline cannot receive texts. Add a mobile number or an e-mail address.',
        '유선 전화로는 문자를 보낼 수 없습니다. 휴대폰 번호나 이메일을 등록해 주세요.',
    ],
    sms_too_long: [
        400,
        'This text would go as {parts} parts, and the most is {max}. Shorten it, or send an e-mail.',
        '문자 {parts}통 분량입니다. {max}통 이하로 줄이거나 이메일로 보내 주세요.',
    ],
    parent_not_yours: [
        403,
        'Only the director, or whoever added a parent, can delete them.',
        '학부모는 원장님이나 등록한 사람만 삭제할 수 있습니다.',
    ],
    message_not_failed: [
        409,
        'Only a failed message can be sent again.',
        '전송에 실패한 메시지만 다시 보낼 수 있습니다.',
    ],

    // Why a message failed, or a channel does not work
    sms_not_set_up: [503, 'SMS is not set up for this academy.', '이 학원에는 문자 발송이 연결되어 있지 않습니다.'],
    email_not_set_up: [
        503,
        'E-mail is not set up for this academy.',
        '이 학원에는 이메일 발송이 연결되어 있지 않습니다.',
    ],
    channel_unreachable: [502, 'The messaging service could not be reached.', '메시지 서비스에 연결하지 못했습니다.'],
    channel_login: [
        502,
        'The messaging service refused the academy’s user name or password.',
        '메시지 서비스가 학원의 아이디나 비밀번호를 거부했습니다.',
    ],
    channel_insecure: [
        502,
        'No secure connection to the mail server could be made.',
        '메일 서버와 보안 연결을 맺지 못했습니다.',
    ],
    channel_error: [502, 'The messaging service reported an error.', '메시지 서비스에 오류가 생겼습니다.'],
    channel_timeout: [
        504,
        'The messaging service did not answer in time.',
        '메시지 서비스가 제때 응답하지 않았습니다.',
    ],
    send_refused: [
        502,
        'The message was refused. Check the number or address.',
        '전송이 거부되었습니다. 번호나 주소를 확인해 주세요.',
    ],
    send_bounced: [
        502,
        'The e-mail came back undelivered. Check the address.',
        '이메일이 반송되었습니다. 주소를 확인해 주세요.',
    ],
    send_unconfirmed: [
        504,
        'Sending was not confirmed. The message may still have arrived.',
        '전송 결과를 확인하지 못했습니다. 이미 도착했을 수도 있습니다.',
    ],
};
