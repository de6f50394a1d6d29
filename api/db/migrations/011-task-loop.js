import {sql} from 'kysely';

const ofFirstReport = (column) =>
    sql`(select ${sql.ref(column)} from reports where "taskId" = tasks.id order by "submittedAt", id limit 1)`;

/** Earlier versions kept no time of reassignment, and knew of no look at a task but a step taken on it. */
const fillTasks = async (db) => {
    await sql`update tasks set
        "assignedAt" = "createdAt",
        "seenAt" = case when status in ('done', 'submitted', 'accepted')
            or (status = 'todo' and "subItems" like '%"checked":true%') then "updatedAt" end`.execute(db);
    await sql`update tasks set
        "finishedAt" = ${ofFirstReport('submittedAt')},
        "firstDueAt" = ${ofFirstReport('deadline')},
        "redoAt" = (select max("reviewedAt") from reports where "taskId" = tasks.id and "reviewResult" = 'redo')
        where "reportCount" > 0`.execute(db);
};

export const up = async ({table, index, addColumn}, db) => {
    await addColumn('tasks', 'needs', 'text', 'report');
    await addColumn('tasks', 'attachmentIds', 'text', '[]');
    await addColumn('tasks', 'commentCount', 'int', 0);
    for (const column of ['assignedAt', 'seenAt', 'finishedAt', 'firstDueAt', 'redoAt'])
        await addColumn('tasks', column, 'text?');
    await fillTasks(db);
    await index('tasks', ['academyId', 'assigneeId', 'deletedAt', 'attachmentIds'], {where: `"attachmentIds" <> '[]'`});

    await addColumn('attachments', 'isKept', 'int', 0);
    await addColumn('reports', 'madeAt', 'text?');
    await addColumn('status_changes', 'details', 'text', '{}');

    await table('comments', {
        id: 'text',
        academyId: 'academies',
        taskId: 'tasks',
        authorId: 'users',
        clientId: 'text?',
        version: 'int',
        text: 'text',
        attachments: 'text',
        madeAt: 'text',
        createdAt: 'text',
        seenAt: 'text?',
    });
    await index('comments', ['taskId', 'createdAt']);
};
