/** The instant in the first 48 bits of a version 7 UUID. */
const madeAt = (id) => new Date(parseInt(id.replace('-', '').slice(0, 12), 16)).toISOString();

export const up = async ({addColumn, index}, db) => {
    // What is stored already is kept as long as the newest of it.
    const newest = await db.selectFrom('deliveries').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
    await addColumn('deliveries', 'createdAt', 'text', '');
    if (newest)
        await db
            .updateTable('deliveries')
            .set({createdAt: madeAt(newest.id)})
            .execute();
    await addColumn('deliveries', 'earlierId', 'text?');
    await addColumn('deliveries', 'parts', 'int', 0);
    await index('deliveries', ['createdAt']);
    await index('deliveries', ['claimedAt']);

    await addColumn('inbox_positions', 'newestAt', 'text?');
    await addColumn('inbox_seen', 'channel', 'text?');
    await addColumn('inbox_seen', 'datedAt', 'text?');
    await index('inbox_seen', ['channel', 'datedAt']);
};
