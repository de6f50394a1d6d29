export const up = async ({table, index}) => {
    await table('users', {
        id: 'text',
        email: 'text',
        passwordHash: 'text',
        displayName: 'text',
        polishConsentAt: 'text?',
        createdAt: 'text',
    });
    await index('users', ['email'], {unique: true});

    await table('academies', {id: 'text', name: 'text', ownerId: 'users', inviteCode: 'text', createdAt: 'text'});
    await index('academies', ['inviteCode'], {unique: true});

    await table(
        'memberships',
        {
            id: 'text',
            academyId: 'academies',
            userId: 'users?',
            role: 'text',
            status: 'text',
            bankMasked: 'text?',
            joinedAt: 'text?',
            inviteName: 'text?',
            phone: 'text?',
            inviteEmail: 'text?',
            inviteCode: 'text?',
            inviteExpiresAt: 'text?',
        },
        {checks: [`role in ('director', 'instructor')`, `status in ('invited', 'active', 'inactive')`]},
    );
    await index('memberships', ['academyId', 'userId'], {unique: true});
    await index('memberships', ['userId']);
    await index('memberships', ['inviteCode'], {unique: true});

    await table('active_periods', {id: 'text', membershipId: 'memberships', startedAt: 'text', endedAt: 'text?'});
    await index('active_periods', ['membershipId']);

    await table(
        'pay_rates',
        {membershipId: 'memberships', fromMonth: 'text', payType: 'text', payAmount: 'int'},
        {key: ['membershipId', 'fromMonth']},
    );

    await table('sessions', {id: 'text', membershipId: 'memberships', createdAt: 'text'}, {isNarrow: true});
    await index('sessions', ['membershipId']);

    await table('push_tokens', {token: 'text', userId: 'users', sessionId: 'text'}, {key: ['token']});
    await index('push_tokens', ['userId']);

    await table(
        'idempotency_keys',
        {membershipId: 'text', key: 'text', route: 'text', reply: 'text', createdAt: 'text'},
        {key: ['membershipId', 'key']},
    );
    await index('idempotency_keys', ['createdAt']);
};
