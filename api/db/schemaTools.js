import {sql} from 'kysely';

const refs = (columns) => sql.join(columns.map((column) => sql.ref(column)));

/**
 * What migrations build with, the same on both databases. A column is `'text'`, `'int'` or the
 * name of the table whose id it holds, with `?` where it may be null. Instants, dates and JSON are
 * text, in byte order; booleans are 0 and 1. SQLite keeps the short rows of an `isNarrow` table in
 * its key's own tree, which saves a tree on each write and each look-up.
 */
export const schemaTools = (db, kind) => {
    const text = kind === 'postgres' ? sql`text collate "C"` : sql`text`;
    const int = kind === 'postgres' ? sql`bigint` : sql`integer`;

    const column = ([name, spec]) => {
        const type = spec.replace('?', '');
        const reference = type === 'text' || type === 'int' ? sql`` : sql`references ${sql.table(type)} (id)`;
        return sql`${sql.ref(name)} ${type === 'int' ? int : text} ${sql.raw(spec.endsWith('?') ? '' : 'not null')} ${reference}`;
    };

    return {
        table: (name, columns, {key = ['id'], checks = [], isNarrow = false} = {}) => {
            const parts = [
                ...Object.entries(columns).map(column),
                sql`primary key (${refs(key)})`,
                ...checks.map((check) => sql`check (${sql.raw(check)})`),
            ];
            const layout = isNarrow && kind === 'sqlite' ? sql`without rowid` : sql``;
            return sql`create table ${sql.table(name)} (${sql.join(parts)}) ${layout}`.execute(db);
        },
        /** `initial` is what the rows that exist get, and those of an insert that leaves the column out. */
        addColumn: (table, name, spec, initial = null) =>
            sql`alter table ${sql.table(table)} add column ${column([name, spec])} default ${sql.lit(initial)}`.execute(
                db,
            ),
        /** PostgreSQL touches no index for an update that fits into its row's page. */
        leaveRoomForUpdates: (table) =>
            kind === 'postgres' && sql`alter table ${sql.table(table)} set (fillfactor = 80)`.execute(db),
        /** SQLite reads the columns that an index `carries` without visiting the table. PostgreSQL's entries are too small for texts. */
        index: (table, columns, {unique = false, where, carries = []} = {}) =>
            sql`create ${sql.raw(unique ? 'unique' : '')} index ${sql.id([table, ...columns].join('_'))}
                on ${sql.table(table)} (${refs(kind === 'sqlite' ? [...columns, ...carries] : columns)})
                ${sql.raw(where ? `where ${where}` : '')}`.execute(db),
    };
};
