import {notify} from '../notifications/store.js';

/** The newest message that staff wrote to a contact, whose id is a value or a column. */
export const selectLastWritten = (db, contactId) =>
    db
        .selectFrom('messages')
        .where('contactId', '=', contactId)
        .where('direction', '=', 'out')
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(1);

/** Alerts whoever last wrote to a parent, or the director where nobody did or they have left. */
export const alertLastWriter = async (tx, {academyId, contactId}, type, text) => {
    const {db} = tx;
    const {name} = await db.selectFrom('parent_contacts').select('name').where('id', '=', contactId).executeTakeFirst();
    const last = await selectLastWritten(db, contactId).select('senderUserId').executeTakeFirst();
    const staff = await db
        .selectFrom('memberships')
        .select(['userId', 'role'])
        .where((eb) => eb.and({academyId, status: 'active'}))
        .execute();
    const {userId} =
        staff.find((member) => member.userId === last?.senderUserId) ?? staff.find(({role}) => role === 'director');
    await notify(tx, [{academyId, userId, type, subjectId: contactId, title: name, details: {text}}]);
};
