export const up = (_tools, db) => db.schema.alterTable('rules').addColumn('rewoundFrom', 'text').execute();
