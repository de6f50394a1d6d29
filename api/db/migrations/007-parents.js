export const up = async ({table, index}) => {
    await table('parent_contacts', {
        id: 'text',
        academyId: 'academies',
        name: 'text',
        studentName: 'text',
        phone: 'text?',
        email: 'text?',
        searchText: 'text',
        createdBy: 'users',
        lastMessageId: 'text?',
        activeAt: 'text',
    });
    await index('parent_contacts', ['academyId', 'activeAt', 'id']);
    await index('parent_contacts', ['academyId', 'phone']);
    await index('parent_contacts', ['academyId', 'email']);

    await table(
        'messages',
        {
            id: 'text',
            academyId: 'academies',
            contactId: 'parent_contacts',
            direction: 'text',
            senderUserId: 'users?',
            senderLabel: 'text',
            body: 'text',
            channel: 'text',
            language: 'text?',
            status: 'text',
            failure: 'text?',
            deliveryId: 'text?',
            createdAt: 'text',
        },
        {checks: [`status in ('queued', 'sent', 'failed', 'received')`, `(direction = 'in') = (status = 'received')`]},
    );
    await index('messages', ['contactId', 'createdAt', 'id']);
    await index('messages', ['deliveryId']);

    // One try at sending a message to a contact, or an invite's code. A redeemed invite's row can be deleted.
    await table(
        'deliveries',
        {
            id: 'text',
            academyId: 'academies',
            contactId: 'parent_contacts?',
            inviteId: 'text?',
            channel: 'text',
            language: 'text',
            content: 'text?',
            status: 'text',
            failure: 'text?',
            claimedAt: 'text?',
            handedAt: 'text?',
        },
        {checks: [`status in ('queued', 'sent', 'failed')`]},
    );
    await index('deliveries', ['status', 'channel', 'id']);
    await index('deliveries', ['contactId', 'handedAt']);
    await index('deliveries', ['inviteId']);

    await table(
        'inbox_positions',
        {academyId: 'text', channel: 'text', readAt: 'text', cursor: 'text?'},
        {key: ['academyId', 'channel']},
    );
    await table('inbox_seen', {digest: 'text'}, {key: ['digest']});
};
