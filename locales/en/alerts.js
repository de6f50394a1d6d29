export default {
    alerts: {
        title: 'Alerts',
        empty: 'No alerts yet.',
        unread: 'New',
        readAll: 'Mark all read',
        contract: {sent: 'A contract is waiting for you'},
        task: {
            assigned: 'New task',
            reported: 'A report came in',
            accepted: 'Your report was accepted',
            redo: 'A redo was requested',
            summary_one: '{{count}} recurring task arrived late',
            summary_other: '{{count}} recurring tasks arrived late',
            handover_one: '{{count}} task was handed over to you',
            handover_other: '{{count}} tasks were handed over to you',
        },
    },
};
