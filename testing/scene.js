import {sql} from 'kysely';
import {listTables} from '../api/db/tables.js';
import {assignTask, createAcademy} from './academy.js';
import {backendFor} from './backend.js';

/** A backend for one test, with a director, two instructors and a task for the first of them. */
export const sceneFor = async (t, options) => {
    const backend = await backendFor(t, options);
    const academy = await createAcademy(backend.url);
    return {backend, ...academy, task: await assignTask(academy.director, academy.instructor)};
};

/** Every row as text, by table. The limiter's counts are left out, since a wrong guess is meant to change them. */
export const readTables = async ({services: {database}}) => {
    const tables = (await listTables(database.read, database.kind)).filter(({name}) => name !== 'rate_limits');
    const selects = tables.map(
        ({name, columns}) =>
            `select '${name}' as "table", concat_ws('|', "${columns.join('", "')}") as "row" from "${name}"`,
    );
    const {rows} = await sql.raw(`${selects.join(' union all ')} order by 1, 2`).execute(database.read);
    const byTable = Object.fromEntries(tables.map(({name}) => [name, []]));
    for (const {table, row} of rows) byTable[table].push(row);
    return byTable;
};
