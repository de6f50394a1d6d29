import {withoutQuote} from '../../../domain/replies.js';
import {pick} from '../../db/queries.js';
import {selectLastWritten} from '../outgoing/alerts.js';
import {presentMessage} from '../outgoing/present.js';

const PREVIEW_LENGTH = 120;

const presentContact = pick('id', 'academyId', 'name', 'studentName', 'phone', 'email', 'createdBy');

const previewOf = (message) => ({
    ...presentMessage(message),
    body: withoutQuote(message).slice(0, PREVIEW_LENGTH).toWellFormed(),
});

/** Each with the start of its newest message, and whether the last one that staff wrote failed. */
export const presentContacts = async (db, contacts) => {
    const ids = contacts.map((contact) => contact.lastMessageId).filter(Boolean);
    const newest = db
        .selectFrom('messages as newest')
        .selectAll('newest')
        .select((eb) => selectLastWritten(eb, eb.ref('newest.contactId')).select('status').as('writtenStatus'))
        .where('newest.id', 'in', ids);
    const messages = new Map((ids.length ? await newest.execute() : []).map((message) => [message.id, message]));
    return contacts.map((contact) => {
        const message = messages.get(contact.lastMessageId);
        return {
            ...presentContact(contact),
            lastMessage: message ? previewOf(message) : null,
            hasFailure: message?.writtenStatus === 'failed',
        };
    });
};
