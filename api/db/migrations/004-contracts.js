export const up = async ({table, index}) => {
    await table(
        'contracts',
        {
            id: 'text',
            academyId: 'academies',
            membershipId: 'memberships',
            startDate: 'text',
            endDate: 'text?',
            payType: 'text',
            payAmount: 'int',
            weeklyHours: 'text',
            duties: 'text',
            terms: 'text',
            language: 'text',
            academyName: 'text',
            directorName: 'text',
            instructorName: 'text',
            status: 'text',
            version: 'int',
            pdfId: 'text?',
            createdAt: 'text',
            sentAt: 'text?',
            signedAt: 'text?',
        },
        {checks: [`status in ('draft', 'sent', 'signed')`, `status = 'draft' or "pdfId" is not null`]},
    );
    await index('contracts', ['academyId', 'id']);
    await index('contracts', ['membershipId', 'id']);
};
