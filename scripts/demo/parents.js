import {connectChannels, exchangeMessages, startLocalChannels} from '../../testing/channels/index.js';
import {addParent, writeTo} from '../../testing/parents.js';

const ANSWER = '네, 확인했습니다. 감사합니다! (샘플 답장)';
const ANSWER_AFTER_MS = 2000;

/** Sample people. What is sent to them stays in this process. */
const PARENTS = [
    {name: '오수진', studentName: '오민재', phone: '010-2000-0001', email: null},
    {name: '윤태호', studentName: '윤서아', phone: null, email: 'yoon@example.com'},
    {name: '한미경', studentName: '한도윤', phone: '010-2000-0002', email: 'han@example.com'},
];

export const addParents = async ({director, instructors: [lee, park], server, travel, onClose}) => {
    const {mail, phone, env, close} = await startLocalChannels(director.academy.id, {clock: server.services.clock});
    onClose(close);
    connectChannels(server, env);
    const write = async (staff, parent, channel, body) => {
        await writeTo(staff, parent, channel, body, {language: 'ko'});
        for (const job of [`${channel} out`, 'sms states']) await server.jobs.runNow(job);
    };

    await travel(2, '18:20');
    const [oh, yoon, han] = await Promise.all(PARENTS.map((parent) => addParent(director, parent)));
    await write(director, yoon, 'email', '다음 달 시간표를 안내드립니다. 서아는 월·수 16시 수업입니다.');
    await travel(1, '17:05');
    await write(park, oh, 'sms', '민재가 오늘 보강 수업에 잘 참여했습니다.');
    await travel(1, '19:40');
    await write(lee, han, 'sms', '도윤이가 오늘 단어 시험에서 만점을 받았습니다. 많이 칭찬해 주세요!');
    await travel(1, '19:52');
    phone.receive(han.phone, '감사합니다 선생님! 금요일 보강은 몇 시인가요?');
    await exchangeMessages(server);

    const answerSoon = (job, answer) => {
        const work = async () => {
            await answer();
            await server.jobs.runNow(job);
        };
        setTimeout(work, ANSWER_AFTER_MS).unref();
    };
    phone.behaviour.onMessage = ({to}) => answerSoon('sms in', () => phone.receive(to, ANSWER));
    mail.hooks.onMail = ({recipients: [from], messageId}) =>
        answerSoon('email in', () => mail.receive({from, inReplyTo: messageId, text: ANSWER}));

    return [
        'Messages go to local SMTP and IMAP servers and a stand-in for the SMS phone; none leaves this machine.',
        'Write to a parent, and a sample reply arrives through them a few seconds later.',
    ];
};
