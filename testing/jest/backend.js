import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createClient} from '../client.js';

/** The real backend, in memory, in a child process. Start one for a test file, and close it afterwards. */
export const startBackendProcess = async (options = {}) => {
    const child = fork(require.resolve('../backendProcess.js'), [JSON.stringify(options)], {execArgv: []});
    const [{url}] = await once(child, 'message');
    const call =
        (method) =>
        async (...args) => {
            child.send([method, ...args]);
            return (await once(child, 'message'))[0].result;
        };
    return {
        url,
        anonymous: createClient(url),
        advance: call('advance'),
        runJob: call('runJob'),
        connectChannels: call('connectChannels'),
        sendMail: call('sendMail'),
        close: () => Promise.all([once(child, 'exit'), child.disconnect()]),
    };
};
