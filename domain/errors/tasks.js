export default {
    assignee_inactive: [400, 'Choose an active member of the academy.', '재직 중인 강사를 선택해 주세요.'],
    unknown_sub_item: [400, 'A sub-item does not belong to this task.', '이 업무에 없는 세부 항목입니다.'],
    task_submitted: [
        409,
        'This task is waiting for review and cannot be changed.',
        '검토를 기다리는 업무는 바꿀 수 없습니다.',
    ],
    task_accepted: [409, 'This task was accepted and is read-only.', '승인된 업무는 바꿀 수 없습니다.'],
    task_not_done: [409, 'Complete the task before reporting it.', '업무를 먼저 완료한 뒤 보고해 주세요.'],
    task_in_redo: [409, 'A redo was requested. Send a new report.', '보완 요청된 업무입니다. 다시 보고해 주세요.'],
    not_assignee: [403, 'This task is assigned to someone else.', '다른 강사에게 배정된 업무입니다.'],
    report_empty: [400, 'Add a memo or at least one attachment.', '메모를 쓰거나 파일을 하나 이상 첨부해 주세요.'],
    photo_required: [400, 'This task needs a photo with its report.', '이 업무는 사진을 첨부해야 보고할 수 있습니다.'],
    comment_empty: [400, 'Write a comment or attach a file.', '댓글을 쓰거나 파일을 첨부해 주세요.'],
    comment_required: [400, 'Say what needs to be redone.', '보완할 내용을 적어 주세요.'],
    already_reviewed: [409, 'This report was already reviewed.', '이미 검토한 보고입니다.'],
};
