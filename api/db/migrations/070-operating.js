export const up = async ({table, leaveRoomForUpdates}, db) => {
    await leaveRoomForUpdates('tasks');

    await table('clock_readings', {ranMs: 'int', at: 'int'}, {key: ['ranMs']});
    // The last write or sign-in stands for a first reading, in case the clock is wrong at the upgrade.
    const uses = db
        .selectFrom('write_keys')
        .select('createdAt')
        .unionAll(db.selectFrom('sessions').select('createdAt'));
    const {latest} = await db
        .selectFrom(uses.as('uses'))
        .select((eb) => eb.fn.max('createdAt').as('latest'))
        .executeTakeFirst();
    if (latest)
        await db
            .insertInto('clock_readings')
            .values({ranMs: 0, at: Date.parse(latest)})
            .execute();
};
