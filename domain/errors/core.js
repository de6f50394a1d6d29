export default {
    // Requests
    invalid_input: [400, 'Check the input. {summary}', '입력한 내용을 확인해 주세요.'],
    malformed_request: [400, 'The request could not be read.', '요청을 읽을 수 없습니다.'],
    abandoned: [400, 'The request was cancelled.', '요청이 취소되었습니다.'],
    signed_out: [401, 'Please sign in again.', '다시 로그인해 주세요.'],
    forbidden: [403, 'You are not allowed to do this.', '권한이 없습니다.'],
    not_found: [404, 'This no longer exists.', '삭제되었거나 없는 항목입니다.'],
    changed: [
        409,
        'Someone changed this meanwhile, so nothing was saved. Check it and try again.',
        '그사이 내용이 바뀌어 저장하지 않았습니다. 확인한 뒤 다시 시도해 주세요.',
    ],
    key_reused: [409, 'This Idempotency-Key was used for another route.', '다른 요청에 이미 사용한 키입니다.'],
    body_too_large: [413, 'The request is over {max} KB.', '요청이 {max}KB를 넘습니다.'],
    too_often: [
        429,
        'Too many tries. Try again in {minutes} min.',
        '시도가 너무 많습니다. {minutes}분 뒤에 다시 해 주세요.',
    ],
    internal: [500, 'The server had a problem. Try again.', '서버에 문제가 생겼습니다. 다시 시도해 주세요.'],
    database_unavailable: [
        503,
        'The server cannot reach its database. Try again shortly.',
        '서버가 데이터베이스에 연결하지 못했습니다. 잠시 뒤에 다시 해 주세요.',
    ],
    short_of_memory: [
        503,
        'The server is short of memory. Nothing is wrong with your file. Try again shortly.',
        '서버의 메모리가 부족합니다. 파일에는 문제가 없으니 잠시 뒤에 다시 해 주세요.',
    ],
    disk_full: [
        507,
        'The server’s disk is full, so nothing was saved.',
        '서버의 저장 공간이 가득 차서 저장하지 못했습니다.',
    ],

    // An academy's share of the server
    academies_closed: [
        403,
        'This server takes no new academies. Join with a code, or ask whoever runs it.',
        '이 서버에서는 학원을 새로 만들 수 없습니다. 초대 코드로 가입하거나 서버 관리자에게 문의해 주세요.',
    ],
    too_many_rules: [
        409,
        'An academy can have {max} recurring tasks, counted once for each instructor. Delete some first.',
        '반복 업무는 강사별로 세어 {max}개까지 만들 수 있습니다. 쓰지 않는 반복 업무를 삭제해 주세요.',
    ],
    polish_limit: [
        429,
        'An academy can polish {max} texts a day. Try again tomorrow.',
        '문장 다듬기는 하루에 {max}번까지 쓸 수 있습니다. 내일 다시 해 주세요.',
    ],

    // Fields
    required: [400, 'This is required.', '꼭 입력해 주세요.'],
    invalid: [400, 'This value is not valid.', '올바르지 않은 값입니다.'],
    unknown_field: [400, 'This field is not known here.', '알 수 없는 항목입니다.'],
    too_long: [400, 'Use at most {max} characters.', '{max}자까지 입력할 수 있습니다.'],
    too_short: [400, 'Use at least {min} characters.', '{min}자 이상 입력해 주세요.'],
    too_many: [400, 'At most {max} are allowed.', '{max}개까지 가능합니다.'],
    too_big: [400, 'Enter at most {max}.', '{max} 이하로 입력해 주세요.'],
    too_small: [400, 'Enter at least {min}.', '{min} 이상으로 입력해 주세요.'],
    choose_one: [400, 'Choose at least one.', '하나 이상 선택해 주세요.'],
    repeated: [400, 'The same entry is listed twice.', '같은 항목이 두 번 들어 있습니다.'],
    bad_character: [400, 'This has a character that cannot be saved.', '저장할 수 없는 문자가 있습니다.'],
    bad_email: [400, 'Enter an e-mail address like name@example.com.', 'name@example.com 형식으로 입력해 주세요.'],
    bad_phone: [400, 'Enter a phone number like 010-1234-5678.', '010-1234-5678 형식으로 입력해 주세요.'],
    bad_amount: [400, 'Enter whole won, like 15,000.', '15,000처럼 원 단위로 입력해 주세요.'],
    bad_date: [
        400,
        'Enter a date (YYYY-MM-DD) from {first} to {last}.',
        '{first}년부터 {last}년 사이의 날짜를 입력해 주세요.',
    ],
    bad_month: [400, 'Enter a month (YYYY-MM).', '2027-01 형식으로 입력해 주세요.'],
    bad_time: [400, 'Enter a time like 14:00.', '14:00 형식으로 입력해 주세요.'],
    bad_instant: [
        400,
        'Enter a full date and time, with its zone, from {first} to {last}.',
        '{first}년부터 {last}년 사이의 날짜와 시간을 입력해 주세요.',
    ],
    bad_account: [400, 'Enter an account number of 8 to 20 digits.', '계좌번호 8~20자리를 입력해 주세요.'],
    bad_address: [400, 'Enter an address like academy.example.com.', 'academy.example.com 형식으로 입력해 주세요.'],
    bad_cursor: [400, 'This cursor did not come from this list.', '목록을 새로 고쳐 주세요.'],
    end_before_start: [400, 'The end must come after the start.', '끝이 시작보다 뒤여야 합니다.'],
    phone_or_email: [400, 'Enter a phone number or an e-mail address.', '전화번호나 이메일 중 하나를 입력해 주세요.'],
};
