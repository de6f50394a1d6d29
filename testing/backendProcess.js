// `startBackend` in a process of its own, for Jest. It answers `[method, ...args]` messages.
import {startBackend} from './backend.js';

const backend = await startBackend(JSON.parse(process.argv[2]));
let local;
const methods = {
    advance: backend.advance,
    runJob: backend.jobs.runNow,
    async connectChannels(academyId) {
        const {connectChannels, startLocalChannels} = await import('./channels/index.js');
        local ??= await startLocalChannels(academyId, {clock: backend.services.clock});
        connectChannels(backend, {...local.env, CHANNEL_ACADEMY_ID: academyId});
    },
    /** Gives the texts of the mails that were waiting. */
    async sendMail() {
        await backend.jobs.runNow('email out');
        return local.mail.sent.splice(0).map(({text}) => text);
    },
};

process.on('message', async ([method, ...args]) => process.send({result: await methods[method](...args)}));
process.once('disconnect', () => Promise.all([backend.close(), local?.close()]));
process.send({url: backend.url});
