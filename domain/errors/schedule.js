export default {
    event_too_long: [400, 'An event can last at most {max} days.', '일정은 최대 {max}일까지 이어질 수 있습니다.'],
    repeat_too_early: [
        400,
        'Choose a date at least a week after the start, or clear it.',
        '시작일보다 일주일 이상 뒤의 날짜를 고르거나 비워 주세요.',
    ],
    repeat_too_long: [
        400,
        'An event can repeat for at most {max} weeks.',
        '일정은 최대 {max}주까지 반복할 수 있습니다.',
    ],
};
