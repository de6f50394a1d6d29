import {toIso} from '../domain/time.js';

/**
 * `transact(locks, work)` runs `work({db, now, emit})` as one transaction. `now` is read once the
 * locks are held, and what `work` emits leaves only after the commit.
 */
export const createTransact =
    ({database, clock, bus}) =>
    async (locks, work) => {
        const events = [];
        const result = await database.write(locks, (db) =>
            work({db, now: toIso(clock()), emit: (event) => events.push(event)}),
        );
        if (events.length) bus.publish(events);
        return result;
    };
