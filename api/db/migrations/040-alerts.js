export const up = async ({addColumn, index}, db) => {
    await addColumn('notifications', 'subjectId', 'text?');
    await addColumn('notifications', 'actorName', 'text?');
    await addColumn('notifications', 'details', 'text', '{}');
    await addColumn('notifications', 'awaitsFallback', 'int', 0);
    await db
        .updateTable('notifications')
        .set((eb) => ({subjectId: eb.ref('taskId')}))
        .execute();
    const dealtWith = db
        .selectFrom('tasks')
        .select('id')
        .where((eb) => eb('status', '=', 'accepted').or('deletedAt', 'is not', null));
    await db
        .updateTable('notifications')
        .set((eb) => ({readAt: eb.ref('createdAt')}))
        .where('readAt', 'is', null)
        .where('taskId', 'in', dealtWith)
        .execute();
    await index('notifications', ['subjectId']);
    await index('notifications', ['createdAt']);
    await index('notifications', ['academyId'], {where: '"awaitsFallback" = 1'});
};
