const SHOWN = '"deletedAt" is null';
const NOT_CHECKED_OFF = `(status <> 'done' or needs <> 'check')`;

export const up = async ({index}, db) => {
    for (const columns of ['academyId_dueAt_id', 'academyId_status_dueAt', 'assigneeId_academyId_status_dueAt'])
        await db.schema.dropIndex(`tasks_${columns}`).execute();

    // Each ends in the list's whole order, so that no planner prefers a wider index to spare a sort.
    await index('tasks', ['academyId', 'dueAt', 'id'], {where: SHOWN, carries: ['title']});
    await index('tasks', ['academyId', 'status', 'dueAt', 'id'], {where: SHOWN, carries: ['title']});
    await index('tasks', ['assigneeId', 'academyId', 'status', 'dueAt', 'id'], {where: SHOWN});

    await index('tasks', ['academyId', 'dueAt', 'id', 'assigneeId'], {
        where: `${SHOWN} and status in ('todo', 'done', 'redo') and ${NOT_CHECKED_OFF}`,
    });
    await index('tasks', ['academyId', 'assigneeId', 'recurringRuleId', 'dueAt', 'id'], {
        where: `${SHOWN} and "reportCount" = 0 and ${NOT_CHECKED_OFF}`,
    });
    await index('tasks', ['academyId', 'dueAt'], {where: '"recurringRuleId" is null'});

    await index('reports', ['academyId', 'taskId'], {carries: ['memo', 'reviewComment']});
    await index('comments', ['academyId', 'taskId'], {carries: ['text']});
};
