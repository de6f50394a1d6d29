/** What goes out to parents and invited instructors, in the sender's language. */
export const CHANNELS = ['sms', 'email'];
export const LANGUAGES = ['en', 'ko'];

/** The field of a contact that each channel sends to. */
export const ADDRESS_FIELD = {sms: 'phone', email: 'email'};

const WORDS = {
    en: {
        director: 'director',
        instructor: 'teacher',
        about: (student) => `About ${student}`,
        invited: 'Your invitation',
        invitation: ({name, code, link}) => `${name}, join us on Academy Staff with the code ${code}: ${link}`,
    },
    ko: {
        director: '원장',
        instructor: '선생님',
        about: (student) => `${student} 학생 안내`,
        invited: '강사 초대',
        invitation: ({name, code, link}) => `${name} 선생님, 초대 코드 ${code}(으)로 참여해 주세요: ${link}`,
    },
};

export const channelsOf = (contact) => CHANNELS.filter((channel) => contact[ADDRESS_FIELD[channel]]);

export const senderLabelOf = ({displayName, role}, language) => `${displayName} ${WORDS[language][role]}`;

export const composeMessage = ({academy, student, senderLabel, body, language}) => ({
    fromName: `${academy} ${senderLabel}`,
    subject: `[${academy}] ${WORDS[language].about(student)}`,
    text: `[${academy}] ${senderLabel}\n${body}`,
});

export const composeInvitation = ({academy, language, ...invite}) => ({
    fromName: academy,
    subject: `[${academy}] ${WORDS[language].invited}`,
    text: `[${academy}] ${WORDS[language].invitation(invite)}`,
});
