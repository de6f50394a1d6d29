export default {
    file_missing: [400, 'Send one file in the multipart field "file".', '파일을 하나 첨부해 주세요.'],
    file_empty: [400, 'This file is empty.', '빈 파일입니다.'],
    file_too_large: [413, 'A file can be at most {max} MB.', '파일은 {max}MB까지 첨부할 수 있습니다.'],
    upload_limit: [
        429,
        'An academy can upload {max} MB a day. Try again tomorrow, or report without files.',
        '학원에서 하루에 올릴 수 있는 {max}MB를 다 썼습니다. 내일 다시 올리거나 파일 없이 보고해 주세요.',
    ],
    no_room_for_files: [
        507,
        'The server has no room for more files. Tell whoever runs it. Checks and reports without files still work.',
        '서버에 파일을 저장할 공간이 없습니다. 서버 관리자에게 알려 주세요. 체크와 파일 없는 보고는 계속할 수 있습니다.',
    ],
    too_many_files: [400, 'There can be at most {max} attachments.', '파일은 {max}개까지 첨부할 수 있습니다.'],
    image_too_large: [413, 'A photo can be at most {max} megapixels.', '사진은 {max}메가픽셀까지 첨부할 수 있습니다.'],
    image_unreadable: [400, 'This photo is damaged and cannot be read.', '손상되어 읽을 수 없는 사진입니다.'],
    attachment_unknown: [
        400,
        'An attachment is missing. Attach it again.',
        '첨부 파일을 찾을 수 없습니다. 다시 첨부해 주세요.',
    ],
    attachment_not_yours: [403, 'Only its uploader can attach a file.', '직접 올린 파일만 첨부할 수 있습니다.'],
    attachment_taken: [409, 'An attachment already belongs to another task.', '다른 업무에 이미 첨부한 파일입니다.'],
};
