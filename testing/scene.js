import {assignTask, createAcademy} from './academy.js';
import {backendFor} from './backend.js';

/** A backend for one test, with a director, two instructors and a task for the first of them. */
export const sceneFor = async (t, options) => {
    const backend = await backendFor(t, options);
    const academy = await createAcademy(backend.url);
    return {backend, ...academy, task: await assignTask(academy.director, academy.instructor)};
};

/** Every row of every table, by table. */
export const readTables = async ({services: {database}}) => {
    const listing =
        database.kind === 'postgres'
            ? database.read.selectFrom('pg_tables').select('tablename as name').where('schemaname', '=', 'public')
            : database.read.selectFrom('sqlite_master').select('name').where('type', '=', 'table');
    const entries = (await listing.execute()).map(async ({name}) => {
        const rows = await database.read.selectFrom(name).selectAll().execute();
        return [name, rows.map((row) => JSON.stringify(row)).sort()];
    });
    return Object.fromEntries(await Promise.all(entries));
};
