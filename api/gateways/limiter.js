import {RateLimiterMemory, RateLimiterRes} from 'rate-limiter-flexible';
import {Refusal} from '../../domain/errors/index.js';
import {MINUTE} from '../../domain/time.js';

const RATES = {
    password: {points: 10, duration: 15 * 60},
    code: {points: 30, duration: 15 * 60},
    signup: {points: 100, duration: 60 * 60},
};

export const openLimiter = async () => {
    const limiters = Object.fromEntries(
        Object.entries(RATES).map(([name, rate]) => [name, new RateLimiterMemory(rate)]),
    );
    const turns = new Map();

    const count = async (name, key) => {
        try {
            await limiters[name].consume(key);
        } catch (error) {
            if (!(error instanceof RateLimiterRes)) throw error;
            throw new Refusal('too_often', {minutes: Math.max(1, Math.ceil(error.msBeforeNext / MINUTE))});
        }
    };

    const countUnlessRight = async (name, key, attempt) => {
        await count(name, key);
        const result = await attempt();
        if (result) await limiters[name].reward(key);
        return result;
    };

    /**
     * Runs a guess, which counts when `attempt` gives nothing. It is counted up front so that a burst
     * cannot pass the limit, and a key's guesses take turns so that right ones never fill it.
     */
    const guess = async (name, key, attempt) => {
        const result = (turns.get(key) ?? Promise.resolve()).then(() => countUnlessRight(name, key, attempt));
        const turn = result.catch(() => {});
        turns.set(key, turn);
        await turn;
        if (turns.get(key) === turn) turns.delete(key);
        return result;
    };

    return {count, guess};
};
