import {setImmediate as nextTurn} from 'node:timers/promises';
import {DAY} from '../../../domain/time.js';
import {listTables} from '../../db/tables.js';

const KEYS_PER_QUERY = 500;

const idOf = (key) => key.split('.')[0];

/** Those of `keys` whose id is not in this column. */
const notIn = async (db, table, column, keys) => {
    const left = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_QUERY) {
        const batch = keys.slice(start, start + KEYS_PER_QUERY);
        const rows = await db
            .selectFrom(table)
            .select(column)
            .where((eb) => eb(column === 'id' ? column : eb.cast(column, 'text'), 'in', batch.map(idOf)))
            .execute();
        const held = new Set(rows.map((row) => row[column]));
        left.push(...batch.filter((key) => !held.has(idOf(key))));
        await nextTurn();
    }
    return left;
};

/**
 * Removes files that no row names, as a crash between a file and its row leaves them. A row names
 * the files `<id>` and `<id>.*` by holding that id in a column called `id` or `…Id`, in any table.
 */
export const removeOrphanFiles = async ({database: {read: db, kind}, files, log}, signal) => {
    // Ids are ordered by time. Files from outside this database's own span stay, so that starting
    // by mistake on a new database, or on an outdated one, loses none.
    const first = await db.selectFrom('academies').select('id').orderBy('id').limit(1).executeTakeFirst();
    const last = await db.selectFrom('attachments').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
    if (!last) return;

    const unattached = [];
    const batch = [];
    for await (const key of files.keys()) {
        if (signal.aborted) return;
        if (key > first.id && key < last.id && batch.push(key) === KEYS_PER_QUERY)
            unattached.push(...(await notIn(db, 'attachments', 'id', batch.splice(0))));
    }
    unattached.push(...(await notIn(db, 'attachments', 'id', batch)));

    // A young file's row may be on its way.
    let orphans = await files.keysOlderThan(DAY, unattached);
    for (const {name, columns} of await listTables(db, kind)) {
        for (const column of columns.filter((named) => /^id$|Id$/.test(named))) {
            if (signal.aborted) return;
            orphans = await notIn(db, name, column, orphans);
        }
    }
    for (const key of orphans) await files.remove(key);
    if (orphans.length) log.info({count: orphans.length}, 'Removed files that no record names');
};
