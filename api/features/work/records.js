import {dateOf} from '../../../domain/time.js';
import {earliestNeighbour, requireFreeTime, requireSoundRecord, workedMinutes} from '../../../domain/work.js';
import {loadRow, newId, pick, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {allow, isDirector} from '../../http/access.js';

const storedFields = pick('id', 'membershipId', 'date', 'clockIn', 'clockOut', 'breakMinutes');

export const presentRecord = (row) => ({
    ...storedFields(row),
    approved: Boolean(row.approved),
    paid: Boolean(row.paid),
    minutes: workedMinutes(row),
});

/** Tells the directors, and the instructors whose records these are. */
export const announceRecords = async ({db, caller, emit}, membershipIds) => {
    const members = await db.selectFrom('memberships').select('userId').where('id', 'in', membershipIds).execute();
    const userIds = members.map((member) => member.userId);
    emit(toDirectorsAnd(caller.academyId, userIds, changed('work')));
    emit(toDirectorsAnd(caller.academyId, [], changed('payroll')));
};

export const findOpenRecord = (db, membershipId) =>
    db
        .selectFrom('work_records')
        .selectAll()
        .where('membershipId', '=', membershipId)
        .where('clockOut', 'is', null)
        .executeTakeFirst();

export const loadChangeableRecord = async (ctx, id) => {
    const {caller} = ctx;
    const record = await loadRow(ctx, 'work_records', id);
    if (!isDirector(caller)) {
        allow(record.membershipId === caller.membershipId);
        allow(!record.approved, 'record_approved');
    }
    allow(!record.paid, 'record_paid');
    return record;
};

const requireFit = async ({db, now}, record) => {
    requireSoundRecord(record);
    const open = await findOpenRecord(db, record.membershipId);
    const otherOpen = open && open.id !== record.id ? [open] : [];
    allow(record.clockOut || !otherOpen.length, 'already_clocked_in');

    const neighbours = await db
        .selectFrom('work_records')
        .select(['clockIn', 'clockOut'])
        .where('membershipId', '=', record.membershipId)
        .where('id', '!=', record.id)
        .where('clockIn', '>', earliestNeighbour(record.clockIn))
        .where('clockIn', '<=', record.clockOut ?? (now > record.clockIn ? now : record.clockIn))
        .execute();
    requireFreeTime(record, [...neighbours, ...otherOpen], now);
};

export const createRecord = async (ctx, {membershipId, clockIn, clockOut = null, breakMinutes = 0}) => {
    const record = {
        id: newId(),
        academyId: ctx.caller.academyId,
        membershipId,
        date: dateOf(clockIn),
        clockIn,
        clockOut,
        breakMinutes,
        approved: 0,
        paid: 0,
    };
    await requireFit(ctx, record);
    await ctx.db.insertInto('work_records').values(record).execute();
    await announceRecords(ctx, [membershipId]);
    return presentRecord(record);
};

export const changeRecord = async (ctx, before, changes) => {
    const edited = {...before, ...changes};
    const record = {...edited, date: dateOf(edited.clockIn), approved: Number(edited.approved)};
    await requireFit(ctx, record);
    await updateRow(ctx.db, 'work_records', record.id, record);
    await announceRecords(ctx, [before.membershipId, record.membershipId]);
    return presentRecord(record);
};
