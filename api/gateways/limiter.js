import {createHash} from 'node:crypto';
import {RateLimiterMemory, RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {Refusal} from '../../domain/errors/index.js';
import {MINUTE} from '../../domain/time.js';
import {createTurns} from '../turns.js';

const ratesOf = (settings) => ({
    password: {points: 10, duration: 15 * 60},
    code: {points: 30, duration: 15 * 60},
    signup: {points: 100, duration: 60 * 60},
    resetMail: {points: 5, duration: 60 * 60},
    resetRequest: {points: 30, duration: 60 * 60},
    resetCode: {points: 10, duration: 15 * 60},
    polish: {
        points: settings.polishPerDay,
        duration: 24 * 60 * 60,
        refusal: 'polish_limit',
        max: settings.polishPerDay,
    },
    upload: {
        points: settings.uploadMbPerDay * 1024 * 1024,
        duration: 24 * 60 * 60,
        refusal: 'upload_limit',
        max: settings.uploadMbPerDay,
    },
});

// Keys hold addresses, which need not be stored.
const digest = (key) => createHash('sha256').update(String(key)).digest('base64url');

const limiterFor = ({kind, pool}, keyPrefix, rate) =>
    kind === 'postgres'
        ? new RateLimiterPostgres({
              ...rate,
              keyPrefix,
              storeClient: pool,
              storeType: 'pool',
              tableName: 'rate_limits',
              tableCreated: true,
          })
        : new RateLimiterMemory(rate);

/** Counts in PostgreSQL, which every process shares. The embedded database has one process, which counts in memory. */
export const openLimiter = (database, settings) => {
    const rates = ratesOf(settings);
    const limiters = Object.fromEntries(
        Object.entries(rates).map(([name, {points, duration}]) => [
            name,
            limiterFor(database, name, {points, duration}),
        ]),
    );
    const inTurn = createTurns();

    const giveBack = (name, key, points = 1) => points && limiters[name].reward(digest(key), points);

    const forget = (name, key) => limiters[name].delete(digest(key));

    const count = async (name, key, points = 1) => {
        const {duration, refusal = 'too_often', max} = rates[name];
        try {
            await limiters[name].consume(digest(key), points);
        } catch (error) {
            if (!(error instanceof RateLimiterRes)) throw error;
            // A count that began while the clock ran ahead would last until that date.
            if (error.msBeforeNext > duration * 1000 + MINUTE) {
                await forget(name, key);
                return count(name, key, points);
            }
            await giveBack(name, key, points);
            throw new Refusal(refusal, {max, minutes: Math.max(1, Math.ceil(error.msBeforeNext / MINUTE))});
        }
    };

    const countUnlessRight = async (name, key, attempt) => {
        await count(name, key);
        const result = await attempt();
        if (result) await giveBack(name, key);
        return result;
    };

    /**
     * Runs a guess, which counts when `attempt` gives nothing. It is counted up front so that a burst
     * cannot pass the limit, and a key's guesses take turns so that right ones never fill it.
     */
    const guess = (name, key, attempt) => inTurn(`${name} ${key}`, () => countUnlessRight(name, key, attempt));

    return {count, giveBack, forget, guess};
};
