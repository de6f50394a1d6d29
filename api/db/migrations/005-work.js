export const up = async ({table, index}) => {
    await table(
        'work_records',
        {
            id: 'text',
            academyId: 'academies',
            membershipId: 'memberships',
            date: 'text',
            clockIn: 'text',
            clockOut: 'text?',
            breakMinutes: 'int',
            approved: 'int',
            paid: 'int',
        },
        {checks: ['"clockOut" > "clockIn"', 'approved = 0 or "clockOut" is not null', 'paid <= approved']},
    );
    await index('work_records', ['academyId', 'clockIn', 'id']);
    await index('work_records', ['membershipId', 'clockIn', 'id']);
    await index('work_records', ['membershipId'], {unique: true, where: '"clockOut" is null'});

    await table(
        'shifts',
        {id: 'text', academyId: 'academies', membershipId: 'memberships', weekday: 'int', start: 'text', end: 'text'},
        {checks: ['"end" > "start"', 'weekday between 0 and 6']},
    );
    await index('shifts', ['academyId', 'membershipId']);
};
