/**
 * Works the send queue. A process claims a delivery in a transaction before it sends, so no other
 * takes it. A claim that is never settled means that its process died in the middle of the send.
 */
import {Refusal} from '../../../domain/errors/index.js';
import {countSmsParts} from '../../../domain/messages.js';
import {DAY, MINUTE, toIso, toMillis} from '../../../domain/time.js';
import {updateRow} from '../../db/queries.js';
import {channelsFor} from '../../gateways/channels.js';
import {SMS_PACE, SMS_TTL_SECONDS} from '../../gateways/messaging/smsGateway.js';
import {notSetUp, settleDelivery, UNCONFIRMED} from './store.js';

const CLAIM_MS = 2 * MINUTE;
const CONFIRM_WITHIN_MS = SMS_TTL_SECONDS * 1000 + MINUTE;

const isQueued = (eb) => eb('status', '=', 'queued');
// A slow send can outlast its claim. What it then reports is better than not knowing.
const isUndecided = (eb) => eb.or([isQueued(eb), eb('failure', '=', UNCONFIRMED)]);

/** A claim from the future was made by a wrong clock, and counts as an old one. */
const isClaimedWithin = (ms, now) => (eb) =>
    eb('claimedAt', '>', toIso(toMillis(now) - ms)).and('claimedAt', '<', toIso(toMillis(now) + ms));

const selectOf = (db, channel) => db.selectFrom('deliveries').selectAll().where('channel', '=', channel);

const selectClaimable = (db, channel, now) =>
    selectOf(db, channel)
        .where(isQueued)
        .where('handedAt', 'is', null)
        .where((eb) => eb.or([eb('claimedAt', 'is', null), eb.not(isClaimedWithin(CLAIM_MS, now)(eb))]))
        .orderBy('id')
        .limit(1);

const hasRoomFor = async ({db, now}, parts) => {
    const recent = await db.selectFrom('deliveries').select('parts').where(isClaimedWithin(SMS_PACE.ms, now)).execute();
    const used = recent.reduce((sum, delivery) => sum + delivery.parts, 0);
    return used + Math.min(parts, SMS_PACE.parts) <= SMS_PACE.parts;
};

/** Gives `{delivery}` when this process is to send it, or `{mustWait}` while the phone has had its fill. */
const claim = async (tx, {id, channel}, sender) => {
    const delivery = await selectClaimable(tx.db, channel, tx.now).where('id', '=', id).executeTakeFirst();
    if (!delivery) return {};
    if (delivery.claimedAt && !sender?.ignoresRepeats) await settleDelivery(tx, id, UNCONFIRMED, isQueued);
    else if (!sender) await settleDelivery(tx, id, notSetUp(channel), isQueued);
    else {
        const parts = channel === 'sms' ? countSmsParts(JSON.parse(delivery.content).text) : 0;
        if (parts && !(await hasRoomFor(tx, parts))) return {mustWait: true};
        await updateRow(tx.db, 'deliveries', id, {claimedAt: tx.now, parts});
        return {delivery};
    }
    return {};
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

const record = ({transact}, {id, academyId}, changes) =>
    transact([academyId], ({db}) => updateRow(db, 'deliveries', id, changes));

const settle = ({transact, log}, {id, academyId, channel}, {failure = null, cause}) => {
    if (failure) log.warn({deliveryId: id, channel, failure, cause}, 'A message was not sent');
    return transact([academyId], (tx) => settleDelivery(tx, id, failure, isUndecided));
};

/** Where the phone may hold an earlier try, the text goes only once the phone has said that it does not. */
const send = async (services, delivery, sender) => {
    if (delivery.earlierId) {
        const earlier = await attempt(() => sender.follow(delivery.earlierId));
        if (earlier.outcome !== 'unknown' && earlier.failure !== 'send_refused')
            return {...earlier, failure: earlier.failure && UNCONFIRMED};
        await record(services, delivery, {earlierId: null});
    }
    return attempt(() => sender.send({id: delivery.id, ...JSON.parse(delivery.content)}));
};

export const createSender = (channel) => (services) => async (signal) => {
    const {database, transact, clock, channels} = services;
    while (!signal.aborted) {
        const next = await selectClaimable(database.read, channel, clock()).executeTakeFirst();
        if (!next) return;
        const sender = channelsFor(channels, next.academyId).senders[channel];
        const {delivery, mustWait} = await transact([next.academyId], (tx) => claim(tx, next, sender));
        if (mustWait) return;
        if (!delivery) continue;

        const result = await send(services, delivery, sender);
        if (result.outcome === 'pending') await record(services, delivery, {handedAt: toIso(clock())});
        else await settle(services, delivery, result);
    }
};

/**
 * Asks the phone what became of the texts that it took, and for a day of those that it may have taken.
 * Asking changes nothing, so it needs no claim.
 */
export const createSmsFollower = (services) => async (signal) => {
    const {database, clock, channels} = services;
    const texts = selectOf(database.read, 'sms');
    const taken = await texts.where(isQueued).where('handedAt', 'is not', null).orderBy('id').execute();
    const doubted = await texts.where('failure', '=', UNCONFIRMED).where(isClaimedWithin(DAY, clock())).execute();

    for (const delivery of [...taken, ...doubted]) {
        if (signal.aborted) return;
        const phone = channelsFor(channels, delivery.academyId).senders.sms;
        const result = phone ? await attempt(() => phone.follow(delivery.earlierId ?? delivery.id)) : {};
        const isOverdue = Math.abs(clock() - toMillis(delivery.handedAt ?? delivery.claimedAt)) >= CONFIRM_WITHIN_MS;
        if (result.outcome === 'sent' || result.failure === 'send_refused') await settle(services, delivery, result);
        else if (isOverdue && !delivery.failure) await settle(services, delivery, {...result, failure: UNCONFIRMED});
        else if (isOverdue && result.outcome === 'unknown' && !delivery.handedAt)
            await settle(services, delivery, {failure: 'channel_timeout'});
    }
};
