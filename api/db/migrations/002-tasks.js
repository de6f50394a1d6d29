export const up = async ({table, index}) => {
    await table('rules', {
        id: 'text',
        academyId: 'academies',
        creatorId: 'users',
        assigneeId: 'users',
        template: 'text',
        frequency: 'text',
        weekdays: 'text',
        timeOfDay: 'text',
        active: 'int',
        resumeOn: 'text?',
        needsReassignment: 'int',
        lastGeneratedDate: 'text?',
        nextRunAt: 'text?',
        settledAt: 'text?',
        rewoundFrom: 'text?',
        deletedAt: 'text?',
    });
    await index('rules', ['academyId', 'id']);
    await index('rules', ['nextRunAt']);
    await index('rules', ['settledAt']);

    await table(
        'rule_dates',
        {ruleId: 'rules', date: 'text', outcome: 'text'},
        {key: ['ruleId', 'date'], isNarrow: true},
    );
    await table('rule_skips', {ruleId: 'rules', date: 'text'}, {key: ['ruleId', 'date'], isNarrow: true});
    await table('closures', {id: 'text', academyId: 'academies', from: 'text', to: 'text'});
    await index('closures', ['academyId', 'to']);
    await table(
        'held_alerts',
        {taskId: 'text', academyId: 'academies', userId: 'users'},
        {key: ['taskId'], isNarrow: true},
    );

    await table(
        'tasks',
        {
            id: 'text',
            academyId: 'academies',
            assigneeId: 'users',
            creatorId: 'users',
            dueAt: 'text',
            status: 'text',
            recurringRuleId: 'rules?',
            occurrenceDate: 'text?',
            needsReassignment: 'int',
            version: 'int',
            createdAt: 'text',
            updatedAt: 'text',
            deletedAt: 'text?',
            title: 'text',
            description: 'text',
            redoComment: 'text?',
            subItems: 'text',
        },
        {checks: [`status in ('todo', 'done', 'submitted', 'redo', 'accepted')`]},
    );
    const shown = {where: '"deletedAt" is null'};
    await index('tasks', ['recurringRuleId', 'occurrenceDate'], {unique: true});
    await index('tasks', ['academyId', 'dueAt', 'id'], shown);
    await index('tasks', ['academyId', 'status', 'dueAt'], shown);
    await index('tasks', ['assigneeId', 'academyId', 'dueAt', 'id'], shown);
    await index('tasks', ['assigneeId', 'academyId', 'status', 'dueAt'], shown);

    await table(
        'status_changes',
        {taskId: 'tasks', version: 'int', status: 'text', actorId: 'users', at: 'text'},
        {key: ['taskId', 'version'], isNarrow: true},
    );

    await table('attachments', {
        id: 'text',
        academyId: 'academies',
        uploaderId: 'users',
        taskId: 'tasks?',
        kind: 'text',
        name: 'text',
        contentType: 'text',
        sizeBytes: 'int',
        createdAt: 'text',
    });
    await index('attachments', ['createdAt'], {where: '"taskId" is null'});

    await table('reports', {
        id: 'text',
        academyId: 'academies',
        taskId: 'tasks',
        authorId: 'users',
        memo: 'text',
        attachments: 'text',
        submittedAt: 'text',
        reviewResult: 'text',
        reviewComment: 'text?',
        reviewedAt: 'text?',
        deadline: 'text',
    });
    const pending = {where: `"reviewResult" = 'pending'`};
    await index('reports', ['taskId', 'submittedAt']);
    await index('reports', ['taskId'], {...pending, unique: true});
    await index('reports', ['academyId', 'submittedAt'], pending);

    await table('notifications', {
        id: 'text',
        academyId: 'academies',
        userId: 'users',
        type: 'text',
        taskId: 'text?',
        title: 'text?',
        count: 'int?',
        createdAt: 'text',
        readAt: 'text?',
    });
    await index('notifications', ['userId', 'academyId', 'createdAt', 'id']);
};
