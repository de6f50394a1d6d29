// Work for a side process, which goes as its input says.
import {writeFileSync} from 'node:fs';
import {Refusal} from '../../../domain/errors/index.js';

const WAYS = {
    pid: () => process.pid,
    refuse: () => Promise.reject(new Refusal('image_too_large', {max: 120})),
    fail: () => Promise.reject(new Error('A fault')),
    exhaust: () => new ArrayBuffer(2 ** 50),
    beKilled: () => process.kill(process.pid, 'SIGKILL'),
    block(pidFile) {
        writeFileSync(pidFile, String(process.pid));
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10 * 60_000);
    },
};

export default ([way, value]) => WAYS[way](value);
