import {createHash} from 'node:crypto';
import {calculateLine, hasSamePay, recalculateLine} from '../../../domain/pay.js';
import {groupBy, insertRows, newId} from '../../db/queries.js';
import {loadRates} from '../members/store.js';
import {boundsOf, inMonth} from '../work/store.js';

const NOTHING_ENTERED = {adjustment: 0, droppedAdjustment: 0, typedDeductions: null, note: ''};

const loadActiveInstructorIds = async (db, {academyId, month}) => {
    const [start, end] = boundsOf(month);
    const rows = await db
        .selectFrom('memberships as m')
        .innerJoin('active_periods as p', 'p.membershipId', 'm.id')
        .select('m.id')
        .where('m.academyId', '=', academyId)
        .where('m.role', '=', 'instructor')
        .where('p.startedAt', '<', end)
        .where((eb) => eb('p.endedAt', 'is', null).or('p.endedAt', '>', start))
        .execute();
    return rows.map((row) => row.id);
};

/** What a run's month comes to now: the calculated part of each line, and a digest of its records. */
export const calculateMonth = async (db, {academyId, month}) => {
    const records = await db
        .selectFrom('work_records')
        .select(['membershipId', 'clockIn', 'clockOut', 'breakMinutes', 'approved'])
        .where(inMonth(academyId, month))
        .orderBy('clockIn')
        .orderBy('id')
        .execute();
    const recordsOf = groupBy(records, 'membershipId');
    const ids = [...new Set([...recordsOf.keys(), ...(await loadActiveInstructorIds(db, {academyId, month}))])];
    const rates = await loadRates(db, ids);
    return {
        recordsDigest: createHash('sha256').update(JSON.stringify(records)).digest('hex'),
        lines: ids.map((id) => ({
            membershipId: id,
            ...calculateLine(month, recordsOf.get(id) ?? [], rates.get(id) ?? []),
        })),
    };
};

const byMember = (lines) => new Map(lines.map((line) => [line.membershipId, line]));

/** Writes calculated lines over a run's own, which keep their ids and what the director entered. */
export const storeLines = async (db, run, lines) => {
    const before = byMember(await db.deleteFrom('pay_lines').where('runId', '=', run.id).returningAll().execute());
    const blank = () => ({id: newId(), academyId: run.academyId, runId: run.id, ...NOTHING_ENTERED});
    await insertRows(
        db,
        'pay_lines',
        lines.map((line) => recalculateLine(before.get(line.membershipId) ?? blank(), line)),
    );
};

/** The error code for what has changed since a run with these lines was calculated, or null. */
export const findChange = async (db, run, lines) => {
    const current = await calculateMonth(db, run);
    if (current.recordsDigest !== run.recordsDigest) return 'records_changed';
    const stored = byMember(lines);
    const pairs = current.lines.map((line) => [line, stored.get(line.membershipId)]);
    if (pairs.length !== lines.length || pairs.some(([, before]) => !before)) return 'staff_changed';
    if (pairs.some(([line, before]) => !hasSamePay(line, before))) return 'pay_changed';
    return pairs.some(([line, before]) => line.minutes !== before.minutes) ? 'records_changed' : null;
};
