export const up = async ({table, index}) => {
    await table(
        'payroll_runs',
        {
            id: 'text',
            academyId: 'academies',
            month: 'text',
            status: 'text',
            finalizedAt: 'text?',
            recordsDigest: 'text',
        },
        {checks: [`status in ('draft', 'finalized')`]},
    );
    await index('payroll_runs', ['academyId', 'month'], {unique: true});

    await table('pay_lines', {
        id: 'text',
        academyId: 'academies',
        runId: 'payroll_runs',
        membershipId: 'memberships',
        payType: 'text?',
        payAmount: 'int?',
        minutes: 'int',
        excludedRecords: 'int',
        adjustment: 'int',
        typedDeductions: 'int?',
        note: 'text',
    });
    await index('pay_lines', ['runId', 'membershipId'], {unique: true});
    await index('pay_lines', ['membershipId']);

    await table('payroll_reopenings', {id: 'text', runId: 'payroll_runs', reason: 'text', reopenedAt: 'text'});
    await index('payroll_reopenings', ['runId']);
};
