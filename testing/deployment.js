import {createStorage} from './backend.js';
import {createClient} from './client.js';
import {spawnServer} from './serverProcess.js';

/** Empty storage for one node:test test, and `serve` to start processes on it. All of it ends with the test. */
export const deploymentFor = async (t) => {
    const storage = await createStorage();
    const servers = [];
    t.after(async () => {
        await Promise.all(servers.map((server) => server.stop('SIGKILL')));
        await storage.remove();
    });
    const serve = async (options, env) => {
        const server = await spawnServer({...storage.env, ...env}, options);
        servers.push(server);
        return server;
    };
    return {env: storage.env, serve};
};

/** The same account, talking to another server. */
export const at = (server, {token, user, academy, membership}) =>
    createClient(server.url, {token, user, academy, membership});
