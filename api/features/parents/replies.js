import {ADDRESS_FIELD, LANGUAGES, subjectOf} from '../../../domain/messages.js';
import {composeReply, withoutQuote} from '../../../domain/replies.js';
import {DAY, toIso, toMillis} from '../../../domain/time.js';
import {alertLastWriter} from '../outgoing/alerts.js';
import {academyNameOf, settleDelivery} from '../outgoing/store.js';
import {addMessage} from './store.js';

const MOST_CHARACTERS = 50_000;

const shortened = (text) => (text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS)}…` : text);

/** A reply cannot be refused, so what a database cannot hold is taken out. */
const storable = (text) => text.toWellFormed().replaceAll('\0', '').replace(/\r\n?/g, '\n').normalize('NFC').trim();

const selectContacts = (db, academyId) =>
    db.selectFrom('parent_contacts as c').selectAll('c').where('c.academyId', '=', academyId);

/** A message keeps the id of its last try for good. Those of its earlier tries go with their deliveries. */
const namedContact = async (db, academyId, answers) => {
    if (!answers.length) return undefined;
    const namedIn = (table, column) =>
        selectContacts(db, academyId)
            .innerJoin(`${table} as named`, 'named.contactId', 'c.id')
            .select(`named.${column} as deliveryId`)
            .where(`named.${column}`, 'in', answers);
    const contacts = await namedIn('messages', 'deliveryId').unionAll(namedIn('deliveries', 'id')).execute();
    return contacts.sort((a, b) => answers.indexOf(a.deliveryId) - answers.indexOf(b.deliveryId))[0];
};

/** An answer to the server's mail to staff can quote a password's reset code, and any address can be made a contact's. */
const answersStaffMail = async (db, [nearest]) => {
    if (!nearest) return false;
    const delivery = await db.selectFrom('deliveries').select('contactId').where('id', '=', nearest).executeTakeFirst();
    return delivery?.contactId === null;
};

const sentAt = (eb) => eb.fn.coalesce('d.handedAt', 'm.createdAt');

/** Of siblings with one parent: the one last sent a message that did not fail, or else the first entered. */
const contactAt = async ({db, now}, academyId, channel, address) => {
    const contacts = selectContacts(db, academyId).where(`c.${ADDRESS_FIELD[channel]}`, '=', address).limit(1);
    const lastWrittenTo = await contacts
        .innerJoin('messages as m', 'm.contactId', 'c.id')
        .leftJoin('deliveries as d', 'd.id', 'm.deliveryId')
        .where((eb) => eb('m.status', '=', 'sent').or(eb('m.status', '=', 'queued').and('d.handedAt', 'is not', null)))
        // What a wrong clock dated ahead would stay the last for years.
        .where(sentAt, '<=', now)
        .orderBy(sentAt, 'desc')
        .orderBy('m.deliveryId', 'desc')
        .executeTakeFirst();
    return lastWrittenTo ?? contacts.orderBy('c.id').executeTakeFirst();
};

/**
 * Dated by a clock that ran ahead, a reply would stay its thread's newest for years. So a far earlier inbox date wins,
 * though never one before the thread's last message.
 */
const arrivalOf = (at, {activeAt}, now) =>
    toMillis(now) - at > 7 * DAY ? toIso(Math.max(at, toMillis(activeAt))) : now;

/** Puts an inbox item where it belongs. What matches no contact is dropped. */
export const fileItem = async (tx, academyId, channel, {at, bounced, answers, from, subject, text, files}) => {
    if (bounced) return settleDelivery(tx, bounced, 'send_bounced', (eb) => eb.and({academyId, channel}));
    if (await answersStaffMail(tx.db, answers)) return;

    const address = storable(from);
    const contact =
        (await namedContact(tx.db, academyId, answers)) ?? (await contactAt(tx, academyId, channel, address));
    if (!contact) return;
    const academy = await academyNameOf(tx, academyId);
    const ourSubjects = LANGUAGES.map((language) => subjectOf({academy, student: contact.studentName, language}));
    const message = await addMessage(tx, contact, {
        direction: 'in',
        // Whoever was forwarded our mail can answer it, and must not pass for the parent.
        senderLabel: contact[ADDRESS_FIELD[channel]] === address ? contact.name : address,
        body: storable(composeReply({subject, text: shortened(text), files}, ourSubjects)),
        channel,
        status: 'received',
        createdAt: arrivalOf(at, contact, tx.now),
    });
    await alertLastWriter(tx, message, 'parent:replied', withoutQuote(message));
};
