export default {
    pay_month_taken: [
        409,
        'A pay already starts then. Correct that entry instead.',
        '같은 달부터 적용되는 급여가 이미 있습니다. 그 항목을 수정해 주세요.',
    ],
    run_exists: [409, 'This month already has a payroll run.', '이미 정산을 시작한 달입니다.'],
    run_finalized: [
        409,
        'This payroll is finalized. Re-open it to make changes.',
        '확정된 정산입니다. 바꾸려면 다시 열어 주세요.',
    ],
    run_not_finalized: [409, 'This payroll is still a draft.', '아직 확정하지 않은 정산입니다.'],
    month_not_begun: [
        409,
        'This month has not begun, so it cannot be finalized yet.',
        '아직 시작되지 않은 달은 확정할 수 없습니다.',
    ],
    records_changed: [
        409,
        'Work records changed after this was calculated. Recalculate first.',
        '계산한 뒤에 근무 기록이 바뀌었습니다. 먼저 다시 계산해 주세요.',
    ],
    pay_changed: [
        409,
        'An instructor’s pay changed after this was calculated. Recalculate first.',
        '계산한 뒤에 강사의 급여 조건이 바뀌었습니다. 먼저 다시 계산해 주세요.',
    ],
    staff_changed: [
        409,
        'An instructor joined or left after this was calculated. Recalculate first.',
        '계산한 뒤에 정산할 강사가 바뀌었습니다. 먼저 다시 계산해 주세요.',
    ],
    pay_missing: [
        409,
        '{name} has hours but no pay set. Set it and recalculate.',
        '{name} 선생님의 급여 조건이 없습니다. 입력한 뒤 다시 계산해 주세요.',
    ],
    net_negative: [
        409,
        'The deductions of {name} are more than the gross pay. Edit that line.',
        '{name} 선생님의 공제액이 지급액보다 많습니다. 금액을 수정해 주세요.',
    ],
    gross_needs_pay: [
        409,
        'Set this instructor’s pay and recalculate before you edit the gross pay.',
        '급여를 등록하고 다시 계산한 뒤에 지급액을 수정할 수 있습니다.',
    ],
    deductions_over_gross: [400, 'Deductions cannot be more than gross pay.', '공제액은 지급액보다 많을 수 없습니다.'],
};
