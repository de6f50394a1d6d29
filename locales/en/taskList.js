export default {
    taskList: {
        empty: 'No tasks yet — create one',
        emptyForInstructor: 'No tasks yet. Those assigned to you will be listed here.',
        noMatch: 'No task matches these filters.',
        clearFilters: 'Clear filters',
        filter: 'Filter',
        otherDate: 'Another date',
        showDate: 'Show that day',
        filters: {status: 'Status', assigneeId: 'Assignee', date: 'Date', ruleId: 'One recurring task'},
    },
};
