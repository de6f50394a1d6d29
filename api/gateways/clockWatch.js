import {DAY, MINUTE, toIso} from '../../domain/time.js';

const JUMP_MS = MINUTE;
const DOUBTED_MS = 7 * DAY;

/** Holds the wall clock, which can be wrong, against `uptime`, which only ever counts on. */
export const watchClock = ({clock, uptime, database, log}) => {
    const read = () => ({at: clock(), uptime: Math.round(uptime())});
    let checked = read();
    let recorded = checked;

    const logJump = () => {
        const now = read();
        const expected = checked.at + now.uptime - checked.uptime;
        if (Math.abs(now.at - expected) > JUMP_MS)
            log.warn({from: toIso(expected), to: toIso(now.at)}, 'The clock jumped');
        checked = now;
    };

    const readingsIn = (db) => db.selectFrom('clock_readings').selectAll().orderBy('ranMs').execute();

    /** A jump while the server was stopped. One ahead cannot be told from a long stop. */
    const logGap = async () => {
        const last = (await readingsIn(database.read)).at(-1);
        const gap = last && clock() - last.at;
        if (gap < -JUMP_MS || gap > DOUBTED_MS)
            log.warn({from: toIso(last.at), to: toIso(clock())}, 'The clock jumped since the server last ran');
    };

    /**
     * The time that purges go by: the earliest that any reading of the last week of running implies
     * for now. So time that the server did not see pass, in a stop or in a jump, counts only once the
     * clock has kept to it for that week. `ranMs` adds up the running time over restarts.
     */
    const trustedTime = () =>
        database.write(['clock'], async (db) => {
            const now = read();
            const stored = await readingsIn(db);
            const last = stored.at(-1) ?? {ranMs: 0, at: recorded.at};
            // The wall clock's bound keeps several processes from counting the same hour.
            const passed = Math.min(now.uptime - recorded.uptime, Math.abs(now.at - last.at));
            const ranMs = last.ranMs + Math.max(1, passed);
            const added = [...(stored.length ? [] : [last]), {ranMs, at: now.at}];
            recorded = now;

            await db.insertInto('clock_readings').values(added).execute();
            await db
                .deleteFrom('clock_readings')
                .where('ranMs', '<', ranMs - DOUBTED_MS)
                .execute();
            return Math.min(...[...stored, ...added].map((reading) => reading.at + ranMs - reading.ranMs));
        });

    return {logJump, logGap, trustedTime};
};
