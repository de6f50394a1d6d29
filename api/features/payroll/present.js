import {amountsOf} from '../../../domain/pay.js';
import {pick} from '../../db/queries.js';
import {findChange} from './calculate.js';
import {countUnpaid, loadLines, loadReopenings} from './store.js';

const lineFields = pick('id', 'runId', 'membershipId', 'payType', 'payAmount', 'minutes', 'excludedRecords', 'note');

export const presentLine = (line) => ({
    ...lineFields(line),
    hours: line.minutes / 60,
    ...amountsOf(line),
    deductionsTyped: line.typedDeductions !== null,
});

export const presentRunHeader = pick('id', 'academyId', 'month', 'status', 'finalizedAt');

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
