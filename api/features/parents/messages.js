import {newId, pick, updateRow} from '../../db/queries.js';
import {toStaff} from '../../gateways/events.js';

export const presentMessage = pick(
    'id',
    'contactId',
    'direction',
    'senderUserId',
    'senderLabel',
    'body',
    'channel',
    'status',
    'failure',
    'createdAt',
);

export const announceMessage = ({emit}, type, row) => {
    const message = presentMessage(row);
    emit(toStaff(row.academyId, {type, message}));
    return message;
};

/** Puts a message at the end of a contact's thread, and the contact at the top of the list. */
export const addMessage = async (tx, contact, fields) => {
    const row = {
        id: newId(),
        academyId: contact.academyId,
        contactId: contact.id,
        senderUserId: null,
        failure: null,
        createdAt: tx.now,
        ...fields,
    };
    await tx.db.insertInto('messages').values(row).execute();
    await updateRow(tx.db, 'parent_contacts', contact.id, {lastMessageId: row.id, activeAt: tx.now});
    announceMessage(tx, 'message:new', row);
    return row;
};
