export default {
    event_too_long: [400, 'An event can last at most {max} days.', '일정은 최대 {max}일까지 이어질 수 있습니다.'],
    repeat_needs_end: [400, 'Choose the date until which it repeats.', '언제까지 반복할지 골라 주세요.'],
    repeat_too_early: [
        400,
        'The event would not repeat by this date. Choose a later one.',
        '이 날짜까지는 반복되는 일정이 없습니다. 더 뒤의 날짜를 골라 주세요.',
    ],
    repeat_too_long: [
        400,
        'An event can repeat for at most {max} weeks.',
        '일정은 최대 {max}주까지 반복할 수 있습니다.',
    ],
};
