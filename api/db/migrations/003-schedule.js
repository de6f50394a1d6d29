export const up = async ({table, index}) => {
    await table(
        'events',
        {
            id: 'text',
            academyId: 'academies',
            type: 'text',
            title: 'text',
            start: 'text',
            end: 'text',
            instructorIds: 'text',
            room: 'text?',
        },
        {checks: ['"end" > "start"']},
    );
    await index('events', ['academyId', 'start', 'id']);
};
