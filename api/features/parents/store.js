import {formatPhone, toE164} from '../../../domain/inputs/phone.js';
import {newId, updateRow} from '../../db/queries.js';
import {fold, holdsWords} from '../../db/search.js';
import {announceMessage} from '../outgoing/present.js';

const PHONE_LIKE = /^(?=\D*\d)[\d\s()+.\p{Dash}]+$/u;

const digitsOf = (text) => text.replace(/\D/g, '');

export const searchTextOf = ({name, studentName, phone, email}) =>
    fold([name, studentName, email, phone, phone && digitsOf(formatPhone(phone))].join('\n'));

/** Every word must be there. A number is found in any form that would save it, and a part of one however it is spaced. */
export const matching = (search) => (eb) => {
    const text = fold(search).trim();
    const forms = [PHONE_LIKE.test(text) ? digitsOf(text) : text, toE164(text)].filter((form) => form !== null);
    return eb.or(forms.map((form) => holdsWords('searchText', form)(eb)));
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
    await updateRow(tx.db, 'parent_contacts', contact.id, {lastMessageId: row.id, activeAt: row.createdAt});
    announceMessage(tx, 'message:new', row);
    return row;
};
