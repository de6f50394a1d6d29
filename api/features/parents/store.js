import {sql} from 'kysely';
import {formatPhone} from '../../../domain/inputs/phone.js';
import {newId, updateRow} from '../../db/queries.js';
import {announceMessage} from '../outgoing/present.js';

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
