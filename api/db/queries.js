import {refusalAt, Refusal} from '../../domain/errors/index.js';

export {v7 as newId} from 'uuid';

const ROWS_PER_INSERT = 100;

class Parameter {
    constructor(name) {
        this.name = name;
    }
}

const parameters = new Proxy({}, {get: (_, name) => new Parameter(name)});

let statementCount = 0;

/**
 * Compiles a hot query once. `build(db, $)` uses `$.name` where a value goes; the result is
 * `(db, values) => rows`.
 */
export const prepared = (build) => {
    const name = `s${(statementCount += 1)}`;
    const compiled = {};
    return async (db, values) => {
        const query = (compiled[db.kind] ??= {...build(db, parameters).compile(), name});
        const bound = query.parameters.map((value) => (value instanceof Parameter ? values[value.name] : value));
        return (await db.run(query, bound)).rows;
    };
};

export const insertRows = async (db, table, rows) => {
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        await db
            .insertInto(table)
            .values(rows.slice(start, start + ROWS_PER_INSERT))
            .execute();
    }
};

export const found = (row) => {
    if (!row) throw new Refusal('not_found');
    return row;
};

/** A row of the caller's academy, or a 404. */
export const loadRow = async ({db, caller}, table, id) =>
    found(
        await db
            .selectFrom(table)
            .selectAll()
            .where('id', '=', id)
            .where('academyId', '=', caller.academyId)
            .executeTakeFirst(),
    );

export const updateRow = (db, table, id, changes) => db.updateTable(table).set(changes).where('id', '=', id).execute();

/** A presenter that gives exactly these fields, so that a new column cannot leak. */
export const pick =
    (...fields) =>
    (row) =>
        Object.fromEntries(fields.map((field) => [field, row[field]]));

export const groupBy = (rows, key) => {
    const groups = new Map();
    for (const row of rows) {
        if (!groups.has(row[key])) groups.set(row[key], []);
        groups.get(row[key]).push(row);
    }
    return groups;
};

/**
 * One page of a list, ordered by the text columns `by`, the last of which is unique.
 * `present` turns the page's rows into its items.
 */
export const paginate = async (query, {limit, cursor}, {by, direction = 'asc'}, present) => {
    let page = by.reduce((ordered, column) => ordered.orderBy(column, direction), query).limit(limit + 1);
    if (cursor) {
        const values = Buffer.from(cursor, 'base64url').toString().split('\0');
        if (values.length !== by.length + 1 || values.pop() !== '.') throw refusalAt('cursor', 'bad_cursor');
        page = page.where((eb) => eb(eb.refTuple(...by), direction === 'asc' ? '>' : '<', eb.tuple(...values)));
    }
    const rows = await page.execute();
    const last = rows.length > limit && rows[limit - 1];
    const nextCursor = last
        ? Buffer.from([...by.map((column) => last[column.split('.').pop()]), '.'].join('\0')).toString('base64url')
        : null;
    return {items: await present(rows.slice(0, limit)), nextCursor};
};

export const each = (present) => (rows) => rows.map((row) => present(row));
