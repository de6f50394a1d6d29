import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../api/cli.js', import.meta.url));

/**
 * The server as an operator runs it, in its own process, on a free loopback port. `output` collects
 * its lines. `launcher` is a command that execs its arguments, and `cli` another copy of the program.
 */
export const spawnServer = async (env, {nodeArgs = [], launcher = [], cli = CLI, keepsOutput = true} = {}) => {
    const [command, ...args] = [...launcher, process.execPath, ...nodeArgs, cli, 'serve'];
    const child = spawn(command, args, {
        env: {PATH: process.env.PATH, PORT: '0', ...env},
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const output = [];
    const lines = createInterface(child.stdout);
    const url = await new Promise((resolve, reject) => {
        lines.on('line', (line) => {
            output.push(line);
            const address = /running at (http:\S+)\/app/.exec(line)?.[1];
            if (address) resolve(address);
        });
        exited.then(([code]) => reject(new Error(`The server ended with code ${code}`)));
    });
    if (!keepsOutput) {
        lines.close();
        child.stdout.resume();
    }
    const stop = (signal = 'SIGTERM') => {
        child.kill(signal);
        return exited;
    };
    return {url, pid: child.pid, output, stop};
};

/** Runs the command-line program to its end, with `input` as its standard input. */
export const runCli = async (args, env, input = '', launcher = []) => {
    const [command, ...rest] = [...launcher, process.execPath, CLI, ...args];
    const child = spawn(command, rest, {env: {PATH: process.env.PATH, ...env}});
    child.stdin.on('error', () => {}).end(input);
    const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
    return {code, stdout, stderr};
};

/** A `launcher` under which no file can grow past `kilobytes`, or half of that, by the shell's block size. */
export const withFileLimit = (kilobytes) => ['sh', '-c', `ulimit -f ${kilobytes} && exec "$@"`, 'sh'];

/** `nodeArgs` that make a server's clock run on from `instant`, as if it were that time at this call. */
export const clockFrom = (instant) => [
    '--import',
    `data:text/javascript,const real = Date.now; Date.now = () => real() + ${instant - Date.now()};`,
];
