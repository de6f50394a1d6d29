import {addMonths} from '../../domain/time.js';

/** Sample pay, in the order of the sample instructors after the first, whose signed contract has set theirs. */
const PAY = [
    {payType: 'monthly', payAmount: 2_800_000},
    {payType: 'hourly', payAmount: 15_000},
    {payType: 'hourly', payAmount: 30_000},
    ...[2_600_000, 2_400_000, 3_100_000, 1_500_000].map((payAmount) => ({payType: 'monthly', payAmount})),
];

/** Last month is finalized, with one adjusted line, and this month is a draft. */
export const addPayroll = async ({director, instructors, today}) => {
    for (const [index, pay] of PAY.entries())
        await director.patch(`/members/${instructors[index + 1].membership.id}`, pay);

    const month = today.slice(0, 7);
    const last = await director.post('/payroll-runs', {month: addMonths(month, -1)});
    const line = last.lines.find(({membershipId}) => membershipId === instructors[0].membership.id);
    await director.patch(`/pay-lines/${line.id}`, {gross: line.gross + 330_000, note: '주휴수당 330,000원 포함'});
    await director.post(`/payroll-runs/${last.id}/finalize`);
    await director.post('/payroll-runs', {month});
};
