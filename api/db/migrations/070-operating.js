export const up = async ({table}, db) => {
    await table('clock_readings', {ranMs: 'int', at: 'int'}, {key: ['ranMs']});
    // The last sign-in stands for a first reading, in case the clock is wrong at the upgrade.
    const {latest} = await db
        .selectFrom('sessions')
        .select((eb) => eb.fn.max('createdAt').as('latest'))
        .executeTakeFirst();
    if (latest)
        await db
            .insertInto('clock_readings')
            .values({ranMs: 0, at: Date.parse(latest)})
            .execute();
};
