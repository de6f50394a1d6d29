export default {
    contract_bad_hours: [
        400,
        'Enter hours above 0 and up to {max}, like 20 or 17.5.',
        '20이나 17.5처럼 0보다 크고 {max} 이하인 시간을 입력해 주세요.',
    ],
    contract_needs_instructor: [400, 'Choose an instructor who has joined.', '가입을 마친 강사를 선택해 주세요.'],
    contract_unprintable: [
        400,
        'The PDF cannot print “{character}” in “{near}”. Write it another way.',
        '“{near}”의 “{character}” 문자는 PDF에 인쇄할 수 없습니다. 다른 문자로 바꿔 주세요.',
    ],
    contract_unprintable_name: [
        400,
        'The PDF cannot print “{character}” in the name “{near}”. Have that name written in Hangul or Latin letters.',
        '이름 “{near}”의 “{character}” 문자는 PDF에 인쇄할 수 없습니다. 먼저 이름을 한글이나 영문으로 바꿔야 합니다.',
    ],
    contract_withdrawn: [403, 'The director has withdrawn this contract.', '원장님이 회수한 계약서입니다.'],
    contract_not_sent: [409, 'This contract is a draft.', '아직 보내지 않은 계약서입니다.'],
    contract_not_pdf: [400, 'This file is not a PDF.', 'PDF 파일이 아닙니다.'],
    contract_frozen: [409, 'This contract was sent and cannot be changed.', '이미 보낸 계약서는 바꿀 수 없습니다.'],
    contract_changed: [
        409,
        'The contract was edited meanwhile. Generate the PDF again.',
        '그사이 계약서가 수정되었습니다. PDF를 다시 만들어 주세요.',
    ],
    contract_signed: [409, 'This contract is already signed.', '이미 동의한 계약서입니다.'],
    contract_instructor_removed: [
        409,
        'This instructor was removed, and cannot agree to a contract.',
        '퇴직한 강사에게는 계약서를 보낼 수 없습니다.',
    ],
};
