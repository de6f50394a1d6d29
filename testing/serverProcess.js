import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../api/cli.js', import.meta.url));

/** The server as an operator runs it, in its own process, on a free loopback port. `output` collects its lines. */
export const spawnServer = async (env, {nodeArgs = []} = {}) => {
    const child = spawn(process.execPath, [...nodeArgs, CLI, 'serve'], {
        env: {PATH: process.env.PATH, PORT: '0', ...env},
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const output = [];
    const url = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            output.push(line);
            const address = /running at (http:\S+)\/app/.exec(line)?.[1];
            if (address) resolve(address);
        });
        exited.then(([code]) => reject(new Error(`The server ended with code ${code}`)));
    });
    const stop = (signal = 'SIGTERM') => {
        child.kill(signal);
        return exited;
    };
    return {url, pid: child.pid, output, stop};
};
