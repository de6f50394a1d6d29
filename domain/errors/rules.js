export default {
    date_passed: [400, 'Choose today or a later date.', '오늘 이후의 날짜를 선택해 주세요.'],
    resume_too_early: [400, 'Choose a date after today.', '내일 이후의 날짜를 선택해 주세요.'],
    not_a_rule_date: [400, 'The task does not repeat on that date.', '반복 요일이 아닌 날짜입니다.'],
    date_settled: [
        409,
        'That day’s task already exists. Delete the task instead.',
        '그날의 업무가 이미 만들어졌습니다. 업무를 삭제해 주세요.',
    ],
    closure_too_long: [400, 'A closure can cover at most {max} days.', '휴원은 한 번에 {max}일까지 정할 수 있습니다.'],
    rule_needs_assignee: [
        409,
        'Give this recurring task to an active instructor first.',
        '먼저 재직 중인 강사에게 배정해 주세요.',
    ],
};
