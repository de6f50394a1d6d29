import {codecOf} from '../../db/codec.js';
import {changed, toStaff} from '../../gateways/events.js';

export const {fromRow, toRow} = codecOf({instructorIds: []});

export const naming = (userId) => (eb) => eb('instructorIds', 'like', `%"${userId}"%`);

export const announceEvents = ({emit}, academyId) => emit(toStaff(academyId, changed('events')));

const comingFor =
    ({academyId, userId}, now) =>
    (eb) =>
        eb.and([eb('academyId', '=', academyId), eb('start', '>', now), naming(userId)(eb)]);

/** How many events that have not begun name the member. */
export const countComingEvents = async ({db, now}, member) => {
    const {count} = await db
        .selectFrom('events')
        .select((eb) => eb.fn.countAll().as('count'))
        .where(comingFor(member, now))
        .executeTakeFirstOrThrow();
    return Number(count);
};

/** Puts `toUserId` in the member's place on those events, and gives their number. */
export const passEventsOn = async (tx, member, toUserId) => {
    const isComing = comingFor(member, tx.now);
    const count = await countComingEvents(tx, member);
    const teams = await tx.db.selectFrom('events').select('instructorIds').distinct().where(isComing).execute();
    for (const team of teams) {
        const passed = fromRow(team).instructorIds.map((userId) => (userId === member.userId ? toUserId : userId));
        await tx.db
            .updateTable('events')
            .set(toRow({instructorIds: [...new Set(passed)]}))
            .where(isComing)
            .where('instructorIds', '=', team.instructorIds)
            .execute();
    }
    if (count) announceEvents(tx, member.academyId);
    return count;
};
