/** Used before anything is installed, so this folder imports only Node's own modules. */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// Expo would otherwise look up its own servers, report usage, and set up TypeScript.
const EXPO_ENV = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1'};
const PROGRESS_EVERY_MS = 15_000;

/** Runs Node with these arguments in the project's folder, and throws when that fails. */
export const runNode = async (args, env) => {
    const child = spawn(process.execPath, args, {cwd: ROOT, stdio: 'inherit', env: {...process.env, ...env}});
    const [code, signal] = await once(child, 'exit');
    if (code !== 0) throw new Error(`${path.basename(args[0])} ended with ${signal ?? `code ${code}`}`);
};

export const runExpo = (args, env) =>
    runNode([path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {...EXPO_ENV, ...env});

/** Announces a long step, and says that it is still going. */
export const step = async (title, work) => {
    const started = Date.now();
    console.log(`${title}…`);
    const timer = setInterval(
        () => console.log(`${title}… ${Math.round((Date.now() - started) / 1000)} s`),
        PROGRESS_EVERY_MS,
    );
    try {
        return await work();
    } finally {
        clearInterval(timer);
    }
};
