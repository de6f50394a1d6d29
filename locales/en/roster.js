export default {
    roster: {
        title: 'Roster',
        invite: 'Invite instructor',
        sendCode: 'Invite',
        admit: 'Admit',
        inviteHint: 'You get a code to copy or share.',
        codeReady: '{{name}} joins with this code. It works once, for 14 days.',
        shareText: 'Join {{academy}} on Academy Staff with the code {{code}}: {{link}}',
        status: {active: 'Active', invited: 'Invited', waiting: 'Waiting', inactive: 'Inactive'},
    },
};
