import {amountsOf, laterPayOf} from '../../../domain/pay.js';
import {pick} from '../../db/queries.js';
import {loadRates} from '../members/store.js';
import {findChange} from './calculate.js';
import {loadMidMonth} from './midMonth.js';
import {countUnpaid, loadLines, loadReopenings} from './store.js';

const lineFields = pick('id', 'runId', 'membershipId', 'payType', 'payAmount', 'minutes', 'excludedRecords', 'note');

export const presentLine = (line) => ({
    ...lineFields(line),
    hours: line.minutes / 60,
    ...amountsOf(line),
    deductionsTyped: line.typedDeductions !== null,
});

export const presentRunHeader = pick('id', 'academyId', 'month', 'status', 'finalizedAt');

/** A run's lines, with what only the director is told about them. */
const presentRunLines = async (db, run, rows) => {
    const midMonth = await loadMidMonth(db, run);
    const ids = rows.map((row) => row.membershipId);
    const rates = run.status === 'finalized' && (await loadRates(db, ids));
    return rows.map((row) => ({
        ...presentLine(row),
        displayName: row.displayName,
        droppedAdjustment: row.droppedAdjustment,
        midMonth: (midMonth.get(row.membershipId) ?? []).map(pick('type', 'date')),
        laterPay: rates ? laterPayOf(row, run.month, rates.get(row.membershipId) ?? []) : null,
    }));
};

/** `isFresh` spares the search for changes in a run that this transaction has just calculated. */
export const presentRun = async (db, run, {isFresh = false} = {}) => {
    const rows = await loadLines(db, run);
    const lines = await presentRunLines(db, run, rows);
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
