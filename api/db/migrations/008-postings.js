export const up = async ({table, index}) => {
    await table('postings', {
        id: 'text',
        academyId: 'academies',
        title: 'text',
        subject: 'text',
        hours: 'text',
        pay: 'text',
        body: 'text',
        updatedAt: 'text',
    });
    await index('postings', ['academyId', 'updatedAt', 'id']);
};
