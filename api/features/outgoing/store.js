/** The send queue's rows. A delivery is one try: Resend makes another, with an id of its own. */
import {CHANNELS, LANGUAGES} from '../../../domain/messages.js';
import {newId, updateRow} from '../../db/queries.js';
import {channelsFor} from '../../gateways/channels.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {settleAlerts} from '../notifications/store.js';
import {alertLastWriter} from './alerts.js';
import {announceMessage} from './present.js';

export const UNCONFIRMED = 'send_unconfirmed';
export const notSetUp = (channel) => `${channel}_not_set_up`;

export const languageOf = ({body, req}) => body.language ?? (req.acceptsLanguages(LANGUAGES) || LANGUAGES[0]);

export const academyNameOf = async ({db, caller}, academyId = caller.academyId) =>
    (await db.selectFrom('academies').select('name').where('id', '=', academyId).executeTakeFirstOrThrow()).name;

/** The channels through which an academy can send. */
export const channelsSetUp = (services, academyId) =>
    CHANNELS.filter((channel) => channelsFor(services.channels, academyId).senders[channel]);

/**
 * Queues `content`, `{to, fromName, subject, text}`, on a `channel` and in a `language`: for a `contactId`, for an
 * `inviteId`, or with neither for someone on the staff. Without its channel, it fails at once.
 */
export const queueDelivery = async (
    {db, now, caller, services},
    {content, academyId = caller.academyId, ...fields},
) => {
    const deliveryId = newId();
    const isSetUp = channelsSetUp(services, academyId).includes(fields.channel);
    const state = isSetUp ? {status: 'queued', failure: null} : {status: 'failed', failure: notSetUp(fields.channel)};
    await db
        .insertInto('deliveries')
        .values({
            id: deliveryId,
            academyId,
            createdAt: now,
            content: isSetUp ? JSON.stringify(content) : null,
            ...fields,
            ...state,
        })
        .execute();
    return {deliveryId, ...state};
};

/** The id under which the phone may still hold a text that failed, or null. */
export const doubtedTryOf = async ({db}, {channel, failure, deliveryId}) => {
    if (channel !== 'sms') return null;
    const last = await db.selectFrom('deliveries').select('earlierId').where('id', '=', deliveryId).executeTakeFirst();
    return last?.earlierId ?? (failure === UNCONFIRMED ? deliveryId : null);
};

/** Ends a delivery as sent, or with a `failure`, if it still matches `condition`, and tells those who watch it. */
export const settleDelivery = async (tx, id, failure, condition) => {
    const state = {status: failure ? 'failed' : 'sent', failure};
    const delivery = await tx.db
        .updateTable('deliveries')
        .set((eb) => ({
            ...state,
            content: null,
            ...(!failure && {handedAt: eb.fn.coalesce('handedAt', eb.val(tx.now))}),
        }))
        .where('id', '=', id)
        .where(condition)
        .returning(['academyId', 'inviteId'])
        .executeTakeFirst();
    if (!delivery) return;
    if (delivery.inviteId) return tx.emit(toDirectorsAnd(delivery.academyId, [], changed('parents')));

    const message = await tx.db.selectFrom('messages').selectAll().where('deliveryId', '=', id).executeTakeFirst();
    if (!message) return;
    await updateRow(tx.db, 'messages', message.id, state);
    announceMessage(tx, 'message:status', {...message, ...state});
    if (failure && !message.failure) await alertLastWriter(tx, message, 'message:failed', message.body);
    if (!failure && message.failure) await settleAlerts(tx, {subjectId: message.contactId, types: ['message:failed']});
};
