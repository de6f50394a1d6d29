import {setTimeout as sleep} from 'node:timers/promises';

const GIVE_UP_MS = 60_000;

/** Repeats `check` until it no longer throws, and gives its result. */
export const eventually = async (check) => {
    const deadline = Date.now() + GIVE_UP_MS;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await sleep(25);
        }
    }
};
