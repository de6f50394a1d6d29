/** What goes out to parents and invited instructors, in the sender's language. */
import {count} from 'sms-length';

export const CHANNELS = ['sms', 'email'];
export const LANGUAGES = ['en', 'ko'];
/** About 670 Korean characters. The phone sends each part as a text of its own. */
export const MOST_SMS_PARTS = 10;

/** The field of a contact that each channel sends to. */
export const ADDRESS_FIELD = {sms: 'phone', email: 'email'};

const KOREAN_LANDLINE = /^\+82(?!1[016-9]\d{7})/;

const WORDS = {
    en: {
        director: 'director',
        instructor: 'teacher',
        about: (student) => `About ${student}`,
        invited: 'Your invitation',
        invitation: ({name, code}) => `${name}, join us on Academy Staff with the code ${code}`,
    },
    ko: {
        director: '원장',
        instructor: '선생님',
        about: (student) => `${student} 학생 안내`,
        invited: '강사 초대',
        invitation: ({name, code}) => `${name} 선생님, 초대 코드는 ${code}입니다. 학원 스태프 앱에 입력해 주세요`,
    },
};

const ENDS_IN_TITLE = /(원장님?|선생님?|쌤)$/;

/** The channels that can reach someone. */
export const channelsOf = ({phone, email}) =>
    [phone && !KOREAN_LANDLINE.test(phone) && 'sms', email && 'email'].filter(Boolean);

export const countSmsParts = (text) => count(text).messages;

export const senderLabelOf = ({displayName, role}, language) =>
    language === 'ko' && ENDS_IN_TITLE.test(displayName) ? displayName : `${displayName} ${WORDS[language][role]}`;

export const subjectOf = ({academy, student, language}) => `[${academy}] ${WORDS[language].about(student)}`;

export const composeMessage = ({academy, student, senderLabel, body, language}) => ({
    fromName: `${academy} ${senderLabel}`,
    subject: subjectOf({academy, student, language}),
    text: `[${academy}] ${senderLabel}\n${body}`,
});

export const composeInvitation = ({academy, language, link, ...invite}) => ({
    fromName: academy,
    subject: `[${academy}] ${WORDS[language].invited}`,
    text: `[${academy}] ${WORDS[language].invitation(invite)}${link ? `: ${link}` : '.'}`,
});
