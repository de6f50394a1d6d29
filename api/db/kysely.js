import {
    Kysely,
    PostgresAdapter,
    PostgresIntrospector,
    PostgresQueryCompiler,
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from 'kysely';

const DIALECTS = {
    sqlite: {Adapter: SqliteAdapter, Introspector: SqliteIntrospector, Compiler: SqliteQueryCompiler},
    postgres: {Adapter: PostgresAdapter, Introspector: PostgresIntrospector, Compiler: PostgresQueryCompiler},
};

const nothing = async () => {};

/**
 * Kysely over `run({sql, name?}, values)`, which gives `{rows, numAffectedRows?}`. Only a `prepared` statement has a
 * name. Connections and transactions are the caller's business.
 */
export const kyselyOver = (kind, run) => {
    const {Adapter, Introspector, Compiler} = DIALECTS[kind];
    const connection = {executeQuery: async (query) => run(query, query.parameters)};
    const dialect = {
        createAdapter: () => new Adapter(),
        createIntrospector: (db) => new Introspector(db),
        createQueryCompiler: () => new Compiler(),
        createDriver: () => ({
            init: nothing,
            acquireConnection: async () => connection,
            releaseConnection: nothing,
            destroy: nothing,
        }),
    };
    return Object.assign(new Kysely({dialect}), {kind, run});
};
