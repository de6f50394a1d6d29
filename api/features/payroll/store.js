import {inMonth} from '../work/store.js';

/** A run's rows, each with its instructor's `userId`, `displayName` and `bankMasked`. */
export const loadLines = (db, run) =>
    db
        .selectFrom('pay_lines as l')
        .innerJoin('memberships as m', 'm.id', 'l.membershipId')
        .innerJoin('users as u', 'u.id', 'm.userId')
        .selectAll('l')
        .select(['m.userId', 'm.bankMasked', 'u.displayName'])
        .where('l.runId', '=', run.id)
        .orderBy('u.displayName')
        .orderBy('l.id')
        .execute();

export const countUnpaid = async (db, {academyId, month}) => {
    const {count} = await db
        .selectFrom('work_records')
        .select((eb) => eb.fn.countAll().as('count'))
        .where(inMonth(academyId, month))
        .where('paid', '=', 0)
        .executeTakeFirst();
    return count;
};

export const loadReopenings = (db, run) =>
    db
        .selectFrom('payroll_reopenings')
        .select(['id', 'reason', 'reopenedAt'])
        .where('runId', '=', run.id)
        .orderBy('reopenedAt')
        .orderBy('id')
        .execute();
