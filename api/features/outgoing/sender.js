/**
 * Works the send queue. A process claims a delivery in a transaction before it sends, so no other
 * takes it. A claim that is never settled means that its process died in the middle of the send.
 */
import {Refusal} from '../../../domain/errors/index.js';
import {MINUTE, toIso} from '../../../domain/time.js';
import {updateRow} from '../../db/queries.js';
import {channelsFor} from '../../gateways/channels.js';
import {SMS_TTL_SECONDS} from '../../gateways/messaging/smsGateway.js';
import {notSetUp, settleDelivery} from './store.js';

const CLAIM_MS = 2 * MINUTE;
const CONFIRM_WITHIN_MS = SMS_TTL_SECONDS * 1000 + MINUTE;
const UNCONFIRMED = 'send_unconfirmed';

const isQueued = (eb) => eb('status', '=', 'queued');
// A slow send can outlast its claim. What it then reports is better than not knowing.
const isUndecided = (eb) => eb.or([isQueued(eb), eb('failure', '=', UNCONFIRMED)]);

const selectQueued = (db, channel) =>
    db.selectFrom('deliveries').selectAll().where(isQueued).where('channel', '=', channel).orderBy('id');

const selectClaimable = (db, channel, now) =>
    selectQueued(db, channel)
        .where('handedAt', 'is', null)
        .where((eb) => eb.or([eb('claimedAt', 'is', null), eb('claimedAt', '<=', toIso(now - CLAIM_MS))]))
        .limit(1);

/** Gives the delivery when this process is to send it. */
const claim = async (tx, {id, channel}, sender) => {
    const delivery = await selectClaimable(tx.db, channel, Date.parse(tx.now)).where('id', '=', id).executeTakeFirst();
    if (!delivery) return null;
    if (delivery.claimedAt && !sender?.ignoresRepeats) await settleDelivery(tx, id, UNCONFIRMED, isQueued);
    else if (!sender) await settleDelivery(tx, id, notSetUp(channel), isQueued);
    else {
        await updateRow(tx.db, 'deliveries', id, {claimedAt: tx.now});
        return delivery;
    }
    return null;
};

/** `{outcome}`, or `{failure, cause}`. */
const attempt = async (work) => {
    try {
        return {outcome: await work()};
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return {failure: error.code, cause: error.details?.cause};
    }
};

const settle = ({transact, log}, {id, academyId, channel}, {failure = null, cause}) => {
    if (failure) log.warn({deliveryId: id, channel, failure, cause}, 'A message was not sent');
    return transact([academyId], (tx) => settleDelivery(tx, id, failure, isUndecided));
};

export const createSender = (channel) => (services) => async (signal) => {
    const {database, transact, clock, channels} = services;
    while (!signal.aborted) {
        const next = await selectClaimable(database.read, channel, clock()).executeTakeFirst();
        if (!next) return;
        const sender = channelsFor(channels, next.academyId).senders[channel];
        const delivery = await transact([next.academyId], (tx) => claim(tx, next, sender));
        if (!delivery) continue;

        const result = await attempt(() => sender.send({id: delivery.id, ...JSON.parse(delivery.content)}));
        if (result.outcome === 'pending')
            await transact([delivery.academyId], ({db, now}) =>
                updateRow(db, 'deliveries', delivery.id, {handedAt: now}),
            );
        else await settle(services, delivery, result);
    }
};

/** Asks the phone what became of the texts that it took. Asking changes nothing, so it needs no claim. */
export const createSmsFollower = (services) => async (signal) => {
    const {database, clock, channels} = services;
    for (const delivery of await selectQueued(database.read, 'sms').where('handedAt', 'is not', null).execute()) {
        if (signal.aborted) return;
        const phone = channelsFor(channels, delivery.academyId).senders.sms;
        const result = phone ? await attempt(() => phone.follow(delivery.id)) : {};
        if (result.outcome === 'sent' || result.failure === 'send_refused') await settle(services, delivery, result);
        else if (clock() - Date.parse(delivery.handedAt) >= CONFIRM_WITHIN_MS)
            await settle(services, delivery, {failure: UNCONFIRMED, cause: result.cause});
    }
};
