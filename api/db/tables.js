import {sql} from 'kysely';
import {groupBy} from './queries.js';

const COLUMNS = {
    sqlite: sql`select t.name as "table", c.name as "column" from sqlite_schema t, pragma_table_info(t.name) c
        where t.type = 'table' and t.name not like 'sqlite^_%' escape '^' order by t.name, c.cid`,
    postgres: sql`select t.relname as "table", c.attname as "column" from pg_class t
        join pg_namespace n on n.oid = t.relnamespace and n.nspname = current_schema()
        join pg_attribute c on c.attrelid = t.oid and c.attnum > 0 and not c.attisdropped
        where t.relkind = 'r' order by t.relname, c.attnum`,
};

/** The tables that the database has now, as `{name, columns}`. */
export const listTables = async (db, kind) =>
    [...groupBy((await COLUMNS[kind].execute(db)).rows, 'table')].map(([name, rows]) => ({
        name,
        columns: rows.map((row) => row.column),
    }));
