const latestIn = async (db, table) =>
    (
        await db
            .selectFrom(table)
            .select((eb) => eb.fn.max('createdAt').as('at'))
            .executeTakeFirst()
    ).at ?? '';

export const up = async ({table, addColumn}, db) => {
    // Nothing says when a token was last used, so each counts as used with the last thing that anyone did.
    const usedAt = [await latestIn(db, 'sessions'), await latestIn(db, 'write_keys')].sort().at(-1);
    await addColumn('sessions', 'usedAt', 'text', '');
    await db.updateTable('sessions').set({usedAt}).execute();

    await table('reset_codes', {userId: 'users', digest: 'text', createdAt: 'text'}, {key: ['userId']});
    await addColumn('academies', 'fallbackLanguage', 'text?');
};
