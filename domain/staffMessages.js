/** What the server itself writes to someone on the staff, by SMS or e-mail. */
import {excerptOf} from './alerts.js';
import {RESET_CODE_MINUTES} from './inputs/accounts.js';

// An SMS is paid for and paced by its parts, so a bundle stays short however much it stands for.
const MOST = {lines: 3, title: 24, academy: 20};

const WORDS = {
    en: {
        reset: 'Your code for a new password',
        resetText: (code) =>
            `Enter this code in Academy Staff within ${RESET_CODE_MINUTES} minutes: ${code}\n\nGive it to nobody. If you did not ask for it, ignore this message: your password stays as it is.`,
        unread: (count) => `${count} unread ${count === 1 ? 'alert' : 'alerts'}`,
        more: (count) => `and ${count} more`,
        'task:assigned': 'New task',
        'task:redo': 'Redo',
        'task:comment': 'Comment',
        open: 'Open Academy Staff to read on.',
    },
    ko: {
        reset: '비밀번호 재설정 코드',
        resetText: (code) =>
            `${RESET_CODE_MINUTES}분 안에 학원 스태프 앱에 이 코드를 입력해 주세요: ${code}\n\n코드는 누구에게도 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시하셔도 됩니다. 비밀번호는 그대로입니다.`,
        unread: (count) => `읽지 않은 알림 ${count}건`,
        more: (count) => `외 ${count}건`,
        'task:assigned': '새 업무',
        'task:redo': '보완 요청',
        'task:comment': '댓글',
        open: '학원 스태프 앱에서 확인해 주세요.',
    },
};

export const composeResetCode = ({academy, code, language}) => ({
    fromName: academy,
    subject: `[${academy}] ${WORDS[language].reset}`,
    text: WORDS[language].resetText(code),
});

/** One message for a person's unread `alerts`. It names their tasks, and quotes no comment. */
export const composeUnread = ({academy, alerts, link, language}) => {
    const words = WORDS[language];
    const subject = `[${excerptOf(academy, MOST.academy)}] ${words.unread(alerts.length)}`;
    const lines = alerts.slice(0, MOST.lines).map(({type, title}) => `${words[type]}: ${excerptOf(title, MOST.title)}`);
    if (alerts.length > MOST.lines) lines.push(words.more(alerts.length - MOST.lines));
    return {fromName: academy, subject, text: [subject, ...lines, link ?? words.open].join('\n')};
};
