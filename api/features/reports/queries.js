export const presentReport = (row) => ({
    id: row.id,
    taskId: row.taskId,
    authorId: row.authorId,
    memo: row.memo,
    attachments: JSON.parse(row.attachments),
    submittedAt: row.submittedAt,
    late: row.submittedAt > row.deadline,
    reviewResult: row.reviewResult,
    reviewComment: row.reviewComment,
    reviewedAt: row.reviewedAt,
});

export const loadReports = async (db, taskId) =>
    (
        await db
            .selectFrom('reports')
            .selectAll()
            .where('taskId', '=', taskId)
            .orderBy('submittedAt')
            .orderBy('id')
            .execute()
    ).map(presentReport);
