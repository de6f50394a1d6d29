import {refusalAt} from '../../../domain/errors/index.js';
import {addMonths, dateOf, startOfDay} from '../../../domain/time.js';
import {earliestNeighbour, requireFreeTime, requireSoundRecord} from '../../../domain/work.js';
import {loadRow, newId, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {allow, isDirector} from '../../http/access.js';
import {loadMember} from '../members/store.js';
import {presentRecord} from './present.js';

/** A month's first instant, and the next month's. */
export const boundsOf = (month) => [month, addMonths(month, 1)].map((each) => startOfDay(`${each}-01`));

/** A record belongs to the Seoul month of its clock-in. */
export const inMonth = (academyId, month) => (eb) => {
    const [start, end] = boundsOf(month);
    return eb.and([eb('academyId', '=', academyId), eb('clockIn', '>=', start), eb('clockIn', '<', end)]);
};

/** The rows of a table that the caller may read: the academy's for a director, else their own. */
export const selectReadable = ({db, caller}, table) =>
    db
        .selectFrom(table)
        .selectAll()
        .where('academyId', '=', caller.academyId)
        .$if(!isDirector(caller), (own) => own.where('membershipId', '=', caller.membershipId));

/** A director writes the time of any instructor who has joined, and an instructor only their own. */
export const requireWorker = async (ctx, membershipId) => {
    if (!isDirector(ctx.caller)) return allow(membershipId === ctx.caller.membershipId);
    if (!membershipId) throw refusalAt('membershipId', 'required');
    const member = await loadMember(ctx, membershipId);
    if (isDirector(member) || !member.joinedAt) throw refusalAt('membershipId', 'not_an_instructor');
};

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
    requireSoundRecord(record, now);
    const open = await findOpenRecord(db, record.membershipId);
    const otherOpen = open && open.id !== record.id ? [open] : [];
    allow(record.clockOut || !otherOpen.length, 'already_clocked_in');

    const neighbours = await db
        .selectFrom('work_records')
        .select(['clockIn', 'clockOut'])
        .where('membershipId', '=', record.membershipId)
        .where('id', '!=', record.id)
        .where('clockIn', '>', earliestNeighbour(record.clockIn))
        .where('clockIn', '<=', record.clockOut ?? now)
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
