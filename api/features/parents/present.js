import {pick} from '../../db/queries.js';
import {presentMessage} from '../outgoing/present.js';

const PREVIEW_LENGTH = 120;

const presentContact = pick('id', 'academyId', 'name', 'studentName', 'phone', 'email', 'createdBy');

/** Each with the start of its newest message. */
export const presentContacts = async (db, contacts) => {
    const ids = contacts.map((contact) => contact.lastMessageId).filter(Boolean);
    const messages = ids.length ? await db.selectFrom('messages').selectAll().where('id', 'in', ids).execute() : [];
    const previews = new Map(
        messages.map((message) => [
            message.id,
            {...presentMessage(message), body: message.body.slice(0, PREVIEW_LENGTH).toWellFormed()},
        ]),
    );
    return contacts.map((contact) => ({
        ...presentContact(contact),
        lastMessage: previews.get(contact.lastMessageId) ?? null,
    }));
};
