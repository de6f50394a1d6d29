import {ADDRESS_FIELD} from '../../../domain/messages.js';
import {settleDelivery} from '../outgoing/store.js';
import {addMessage} from './store.js';

const MOST_CHARACTERS = 50_000;

/** A reply cannot be refused, so what a database cannot hold is taken out. */
const storable = (text) =>
    (text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS)}…` : text)
        .toWellFormed()
        .replaceAll('\0', '')
        .replace(/\r\n?/g, '\n')
        .normalize('NFC')
        .trim();

const selectContacts = (db, academyId) =>
    db.selectFrom('parent_contacts as c').selectAll('c').where('c.academyId', '=', academyId);

const namedContact = async (db, academyId, answers) => {
    if (!answers.length) return undefined;
    const contacts = await selectContacts(db, academyId)
        .innerJoin('deliveries as d', 'd.contactId', 'c.id')
        .select('d.id as deliveryId')
        .where('d.id', 'in', answers)
        .execute();
    return contacts.sort((a, b) => answers.indexOf(a.deliveryId) - answers.indexOf(b.deliveryId))[0];
};

/** Of siblings with one parent: the one last sent a message that did not fail, or else the first entered. */
const contactAt = async (db, academyId, channel, address) => {
    const contacts = selectContacts(db, academyId).where(`c.${ADDRESS_FIELD[channel]}`, '=', address).limit(1);
    const lastWrittenTo = await contacts
        .innerJoin('deliveries as d', 'd.contactId', 'c.id')
        .where('d.handedAt', 'is not', null)
        .where('d.status', '!=', 'failed')
        .orderBy('d.handedAt', 'desc')
        .orderBy('d.id', 'desc')
        .executeTakeFirst();
    return lastWrittenTo ?? contacts.orderBy('c.id').executeTakeFirst();
};

/** Puts an inbox item where it belongs. What matches no contact is dropped. */
export const fileItem = async (tx, academyId, channel, {bounced, answers, from, text}) => {
    if (bounced) return settleDelivery(tx, bounced, 'send_bounced', (eb) => eb.and({academyId, channel}));

    const address = storable(from);
    const contact =
        (await namedContact(tx.db, academyId, answers)) ?? (await contactAt(tx.db, academyId, channel, address));
    if (!contact) return;
    await addMessage(tx, contact, {
        direction: 'in',
        // Whoever was forwarded our mail can answer it, and must not pass for the parent.
        senderLabel: contact[ADDRESS_FIELD[channel]] === address ? contact.name : address,
        body: storable(text),
        channel,
        status: 'received',
    });
};
