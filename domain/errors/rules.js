export default {
    date_passed: [400, 'Choose today or a later date.', '오늘 이후의 날짜를 선택해 주세요.'],
    resume_too_early: [400, 'Choose a date after today.', '내일 이후의 날짜를 선택해 주세요.'],
    daily_has_no_interval: [
        400,
        'Only a weekly or monthly task has an interval.',
        '간격은 매주나 매월 반복에만 정할 수 있습니다.',
    ],
    monthly_needs_day: [
        400,
        'Choose either a day of the month, or a week and its weekday.',
        '매월 며칠인지, 또는 몇째 주 무슨 요일인지 하나만 정해 주세요.',
    ],
    one_weekday: [400, 'Choose one weekday.', '요일을 하나만 골라 주세요.'],
    due_before_arrival: [
        400,
        'The deadline must come after the task is sent. Choose a later time or day.',
        '마감은 업무를 보낸 뒤여야 합니다. 더 늦은 시간이나 날짜를 골라 주세요.',
    ],
    not_a_rule_date: [400, 'The task does not repeat on that date.', '이 업무가 반복되는 날짜가 아닙니다.'],
    date_settled: [
        409,
        'That day’s task has already been sent. Edit or delete the task instead.',
        '그날 업무는 이미 보냈습니다. 해당 업무를 수정하거나 삭제해 주세요.',
    ],
    not_today: [409, 'The task does not repeat today.', '오늘은 이 업무가 반복되는 날이 아닙니다.'],
    already_sent_today: [409, 'Today’s task has already been sent.', '오늘 업무는 이미 보냈습니다.'],
    closure_too_long: [400, 'A closure can cover at most {max} days.', '휴원은 한 번에 {max}일까지 정할 수 있습니다.'],
    absence_too_long: [
        400,
        'An absence can cover at most {max} days.',
        '부재는 한 번에 {max}일까지 등록할 수 있습니다.',
    ],
    own_substitute: [400, 'Choose someone else as the substitute.', '대신할 강사는 다른 사람을 골라 주세요.'],
    deadline_passed: [400, 'Choose a deadline that is still to come.', '지금보다 뒤의 마감을 골라 주세요.'],
    rule_needs_assignee: [
        409,
        'Give this recurring task to an active instructor first.',
        '먼저 재직 중인 강사에게 배정해 주세요.',
    ],
};
