export default {
    home: {
        title: 'Home',
        toReview: 'To review',
        nothingToReview: 'No reports are waiting.',
        progress: 'Today’s progress',
        progressOf: 'Progress of {{name}}',
        noneToday: 'None today',
        overdueEarlier: '{{count}} overdue from earlier days',
        noInstructors: 'No instructors yet.',
        showMore: 'Show {{count}} more',
        redo: 'Redo',
        today: 'Today',
        overdue: 'Overdue',
        upcoming: 'Upcoming',
        nothingToday: 'Nothing to do today. New to-dos appear here by themselves.',
    },
};
