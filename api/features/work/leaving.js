/** What becomes of an instructor's shifts and running record when they are removed. */
import {cutShort} from '../../../domain/work.js';
import {updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {announceRecords, findOpenRecord} from './store.js';

/** What `endWork` would end: `{shifts, isClockedIn}`. */
export const countWork = async ({db}, member) => {
    const {shifts} = await db
        .selectFrom('shifts')
        .select((eb) => eb.fn.countAll().as('shifts'))
        .where((eb) => eb.and({academyId: member.academyId, membershipId: member.id}))
        .executeTakeFirst();
    return {shifts, isClockedIn: Boolean(await findOpenRecord(db, member.id))};
};

/** The shifts go. A running record ends, and waits for approval like any other. */
export const endWork = async (tx, member) => {
    await tx.db
        .deleteFrom('shifts')
        .where((eb) => eb.and({academyId: member.academyId, membershipId: member.id}))
        .execute();
    tx.emit(toDirectorsAnd(member.academyId, [], changed('shifts')));

    const open = await findOpenRecord(tx.db, member.id);
    if (!open) return;
    await updateRow(tx.db, 'work_records', open.id, cutShort(open, tx.now));
    await announceRecords(tx, [member.id]);
};
