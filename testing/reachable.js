import {createAcademy} from './academy.js';
import {backendFor} from './backend.js';
import {connectChannels, startLocalChannels} from './channels/index.js';

export const PUBLIC_URL = 'https://academy.example.com';

/**
 * An academy whose server can write to its staff. `send()` works the queue, and gives what is new as `[to, text]`,
 * texts before mails.
 */
export const reachableAcademyFor = async (t, env = {PUBLIC_URL}) => {
    const backend = await backendFor(t, {env});
    const academy = await createAcademy(backend.url);
    const local = await startLocalChannels(academy.director.academy.id, {clock: backend.services.clock});
    t.after(local.close);
    const connect = (changes) => connectChannels(backend, {...local.env, ...changes});
    connect();
    const send = async () => {
        for (const job of ['sms out', 'sms states', 'email out']) await backend.jobs.runNow(job);
        return [
            ...local.phone.sent.splice(0).map(({to, text}) => [to, text]),
            ...local.mail.sent.splice(0).map(({recipients: [to], text}) => [to, text.trim()]),
        ];
    };
    return {...academy, mail: local.mail, backend, connect, send};
};
