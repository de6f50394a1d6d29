export default {
    not_an_instructor: [400, 'Choose an instructor who has joined.', '가입을 마친 강사를 선택해 주세요.'],
    clock_out_too_early: [400, 'The clock-out must come after the clock-in.', '퇴근은 출근보다 뒤여야 합니다.'],
    record_too_long: [
        400,
        'A record can last at most {max} hours. Enter the real clock-out.',
        '근무 기록은 {max}시간을 넘을 수 없습니다. 실제 퇴근 시간을 입력해 주세요.',
    ],
    record_in_future: [400, 'This time has not come yet.', '아직 지나지 않은 시간은 기록할 수 없습니다.'],
    break_too_long: [400, 'The break must be shorter than the record.', '휴게 시간은 근무 시간보다 짧아야 합니다.'],
    record_overlaps: [409, 'This overlaps the record of {from}–{to}.', '{from}~{to} 근무 기록과 겹칩니다.'],
    overlaps_open_record: [
        409,
        'This overlaps the record of {from}, which has no clock-out yet.',
        '아직 퇴근 시간이 없는 {from} 근무 기록과 겹칩니다.',
    ],
    already_clocked_in: [409, 'There is already a record without a clock-out.', '아직 퇴근하지 않은 기록이 있습니다.'],
    not_clocked_in: [409, 'You are not clocked in.', '출근 기록이 없습니다.'],
    record_open: [409, 'A record needs a clock-out to be approved.', '퇴근 시간이 없는 기록은 승인할 수 없습니다.'],
    record_approved: [
        409,
        'This record is approved. Ask the director to change it.',
        '승인된 기록입니다. 원장님께 수정을 요청해 주세요.',
    ],
    record_paid: [
        409,
        'This record is in a finalized payroll. Re-open that month to change it.',
        '확정된 급여에 포함된 기록입니다. 그달 정산을 다시 열어야 바꿀 수 있습니다.',
    ],
    shift_overlaps: [409, 'This overlaps the shift {from}–{to}.', '{from}~{to} 근무와 겹칩니다.'],
};
