import {fork} from 'node:child_process';
import {once} from 'node:events';
import {Refusal} from '../../domain/errors/index.js';
import {createTurns} from '../turns.js';

const MAIN = new URL('./sideProcessMain.js', import.meta.url);
const PROCESS = Symbol('process');
// The system kills a process for want of memory; V8 and GLib abort, or trap, when they are refused any.
const MEMORY_SIGNALS = ['SIGKILL', 'SIGABRT', 'SIGTRAP'];

/** As V8, WebAssembly, libvips and its decoders say it. */
export const isShortOfMemory = ({message}) =>
    /(out of|insufficient|not enough) memory|alloc|ENOMEM|\bOOM\b|creat\w+ thread|failed to map/i.test(message);

/** Between calls, the process does not keep the server from ending. */
const start = (module) => {
    const child = fork(MAIN, [module.href], {execArgv: [], serialization: 'advanced', stdio: 'ignore'});
    child.channel?.unref();
    const ended = once(child, 'exit').then(
        ([code, signal]) => ({error: {message: `The process ended with ${signal ?? code}`, signal}}),
        (error) => ({error}),
    );
    let answer;
    child.on('message', (message) => answer(message));
    ended.then((outcome) => answer(outcome));
    return {
        isAlive: () => child.connected && !child.killed,
        ask(input) {
            child.ref();
            // Where sending fails, `ended` says why.
            if (child.connected) child.send({input}, () => {});
            return new Promise((resolve) => (answer = resolve)).finally(() => child.unref());
        },
        stop() {
            child.ref();
            child.kill('SIGKILL');
            return ended;
        },
    };
};

const errorFor = (error, log) => {
    if (error.status) return new Refusal(error.code, error.details);
    if (!MEMORY_SIGNALS.includes(error.signal) && !isShortOfMemory(error)) return Object.assign(new Error(), error);
    log.error({reason: error.message}, 'The server is short of memory');
    return new Refusal('short_of_memory');
};

/**
 * For work that would hold up other requests. Gives `(ctx, input) => output`, which calls the
 * default export of `module` in a process of its own, one call at a time. Academies take turns,
 * and a call ends with its request. The process stays for `idleMs` after a call; with 0, each call
 * gets a new one, and so gives all its memory back.
 */
export const inSideProcess = (module, {idleMs = 60_000} = {}) => {
    const inTurn = createTurns();
    let running, idle;

    const call = async ({res, services}, input) => {
        if (res.destroyed) throw new Refusal('abandoned');
        clearTimeout(idle);
        if (!running?.isAlive()) running = start(module);
        const {ask, stop} = running;
        res.once('close', stop);
        const {output, error} = await ask(input);
        res.off('close', stop);

        const isSound = !error || error.status;
        if (idleMs && isSound) idle = setTimeout(stop, idleMs).unref();
        else await stop();
        if (res.destroyed) throw new Refusal('abandoned');
        if (error) throw errorFor(error, services.log);
        return output;
    };

    return (ctx, input) => inTurn(ctx.caller.academyId, () => inTurn(PROCESS, () => call(ctx, input)));
};
