import {sql} from 'kysely';
import {formatPhone} from '../../../domain/inputs/phone.js';
import {pick} from '../../db/queries.js';
import {presentMessage} from './messages.js';

const PREVIEW_LENGTH = 120;
const PHONE_LIKE = /^[\d\s()+.-]*\d[\d\s()+.-]*$/;

const fold = (text) => text.normalize('NFKC').toLowerCase();
const digitsOf = (text) => text.replace(/\D/g, '');

/** Folded here, because the two databases differ in what they count as the same letter. */
export const searchTextOf = ({name, studentName, phone, email}) =>
    fold([name, studentName, email, phone, phone && digitsOf(formatPhone(phone))].join('\n'));

/** Every word must be there. A number is found however it is spaced. */
export const matching = (search) => (eb) => {
    const text = fold(search);
    const words = PHONE_LIKE.test(text) ? [digitsOf(text)] : text.split(/\s+/);
    return eb.and(
        words.map((word) => sql`${eb.ref('searchText')} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`),
    );
};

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
