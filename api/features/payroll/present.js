import {amountsOf} from '../../../domain/pay.js';
import {pick} from '../../db/queries.js';
import {inMonth} from '../work/queries.js';
import {findChange} from './calculate.js';

const lineFields = pick('id', 'runId', 'membershipId', 'payType', 'payAmount', 'minutes', 'excludedRecords', 'note');

export const presentLine = (line) => ({
    ...lineFields(line),
    hours: line.minutes / 60,
    ...amountsOf(line),
    deductionsTyped: line.typedDeductions !== null,
});

export const presentRunHeader = pick('id', 'academyId', 'month', 'status', 'finalizedAt');

/** A run's rows, each with its instructor's `displayName`. */
export const loadLines = (db, run) =>
    db
        .selectFrom('pay_lines as l')
        .innerJoin('memberships as m', 'm.id', 'l.membershipId')
        .innerJoin('users as u', 'u.id', 'm.userId')
        .selectAll('l')
        .select('u.displayName')
        .where('l.runId', '=', run.id)
        .orderBy('u.displayName')
        .orderBy('l.id')
        .execute();

const countUnpaid = async (db, {academyId, month}) => {
    const {count} = await db
        .selectFrom('work_records')
        .select((eb) => eb.fn.countAll().as('count'))
        .where(inMonth(academyId, month))
        .where('paid', '=', 0)
        .executeTakeFirst();
    return count;
};

const loadReopenings = (db, run) =>
    db
        .selectFrom('payroll_reopenings')
        .select(['id', 'reason', 'reopenedAt'])
        .where('runId', '=', run.id)
        .orderBy('reopenedAt')
        .orderBy('id')
        .execute();

/** `isFresh` spares the search for changes in a run that this transaction has just calculated. */
export const presentRun = async (db, run, {isFresh = false} = {}) => {
    const rows = await loadLines(db, run);
    const lines = rows.map((row) => ({...presentLine(row), displayName: row.displayName}));
    const sum = (field) => lines.reduce((total, line) => total + line[field], 0);
    const isDraft = run.status === 'draft';
    return {
        ...presentRunHeader(run),
        lines,
        totals: {gross: sum('gross'), deductions: sum('deductions'), net: sum('net')},
        excludedRecords: sum('excludedRecords'),
        unpaidRecords: isDraft ? 0 : await countUnpaid(db, run),
        outdatedBy: isDraft && !isFresh ? await findChange(db, run, rows) : null,
        reopenings: await loadReopenings(db, run),
    };
};
