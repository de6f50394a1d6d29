import {HOUR, toIso} from '../domain/time.js';

const ROWS_PER_DELETE = 500;

/**
 * A job that deletes the rows of `table` whose instant in `column` lies more than `age` milliseconds
 * before the trusted time. It works in short transactions, so that requests are served in between.
 * - `key`: the table's unique column;
 * - `where(eb)`: what else must hold for a row to go;
 * - `after(keys, services)`: runs once a batch's deletion is committed.
 */
export const purge = ({name, table, column, age, key = 'id', where = (eb) => eb.and([]), after}) => ({
    name,
    everyMs: HOUR,
    create: (services) => async (signal) => {
        const before = toIso((await services.clockWatch.trustedTime()) - age);
        const isDue = (eb) => eb.and([eb(column, '<', before), where(eb)]);
        const deleteBatch = ({db}) =>
            db
                .deleteFrom(table)
                .where(key, 'in', db.selectFrom(table).select(key).where(isDue).limit(ROWS_PER_DELETE))
                // PostgreSQL tests this again on a row that another write has changed meanwhile.
                .where(isDue)
                .returning(key)
                .execute();

        while (!signal.aborted) {
            const keys = (await services.transact([`purge ${table}`], deleteBatch)).map((row) => row[key]);
            await after?.(keys, services);
            if (keys.length < ROWS_PER_DELETE) return;
        }
    },
});
