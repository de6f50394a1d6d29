import {signUpDirector} from '../../../../testing/academy.js';
import {createStorage, startBackend} from '../../../../testing/backend.js';
import {startLocalChannels} from '../../../../testing/channels/index.js';
import {createClient} from '../../../../testing/client.js';
import {addParent, threadOf} from '../../../../testing/parents.js';
import {spawnServer} from '../../../../testing/serverProcess.js';

/** As an operator does it: start, sign up, and start again with the academy's id in the settings. */
export const setUp = async (t) => {
    const storage = await createStorage();
    const stops = [];
    t.after(async () => {
        for (const stop of stops) await stop();
        await storage.remove();
    });
    const start = async (env) => {
        const backend = await startBackend({storage, env});
        backend.setTime(Date.now());
        let closing;
        const close = () => (closing ??= backend.close());
        stops.unshift(close);
        return {...backend, close};
    };

    const first = await start();
    const account = await signUpDirector(first.url);
    const parent = await addParent(account);
    await first.close();
    const local = await startLocalChannels(account.academy.id);
    stops.push(local.close);

    const withDirector = (server) => ({...server, director: createClient(server.url, account)});
    return {
        ...local,
        parent,
        start: async () => withDirector(await start(local.env)),
        async spawn() {
            const server = await spawnServer({...storage.env, ...local.env});
            stops.unshift(server.stop);
            return withDirector(server);
        },
    };
};

export const statesOf = async ({director}, parent) =>
    (await threadOf(director, parent)).map(({status, failure}) => failure ?? status);
