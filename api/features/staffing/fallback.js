/** Where the director has switched it on, pressing alerts that stay unread go out once, by SMS or e-mail. */
import {FALLBACK_MINUTES, isNight} from '../../../domain/alerts.js';
import {composeUnread} from '../../../domain/staffMessages.js';
import {MINUTE, toIso} from '../../../domain/time.js';
import {groupBy} from '../../db/queries.js';
import {linkTo} from '../../http/links.js';
import {selectMembers} from '../members/store.js';
import {queueDelivery} from '../outgoing/store.js';
import {addressesOf} from './addresses.js';

// A literal, so that the partial index serves.
const isAwaiting = (eb) => eb('awaitsFallback', '=', eb.lit(1));

const sendBundle = async (tx, {id: academyId, name, fallbackLanguage: language}, alerts) => {
    const [{userId, taskId}] = alerts;
    const member = await selectMembers(tx.db, academyId).where('m.userId', '=', userId).executeTakeFirstOrThrow();
    const [address] = addressesOf(tx.services, member);
    if (member.status !== 'active' || !address) return;
    const path = alerts.every((alert) => alert.taskId === taskId) ? `tasks/${taskId}` : 'alerts';
    const content = composeUnread({academy: name, alerts, link: linkTo(tx.services, `/app/${path}`), language});
    await queueDelivery(tx, {academyId, channel: address.channel, language, content: {...content, to: address.to}});
};

/** Once one of a person's alerts has waited long enough, their younger ones go with it. */
const settleAcademy = async (tx, academyId, raisedBy) => {
    const {db} = tx;
    const awaiting = (query) => query.where(isAwaiting).where('academyId', '=', academyId);
    const release = (filter) =>
        awaiting(db.updateTable('notifications')).set({awaitsFallback: 0}).where(filter).execute();

    await release((eb) => eb('readAt', 'is not', null));
    const academy = await db.selectFrom('academies').selectAll().where('id', '=', academyId).executeTakeFirstOrThrow();
    const unread = await awaiting(db.selectFrom('notifications')).selectAll().orderBy('id').execute();
    for (const [userId, alerts] of groupBy(unread, 'userId')) {
        if (alerts.every(({createdAt}) => createdAt > raisedBy)) continue;
        if (academy.fallbackLanguage) await sendBundle(tx, academy, alerts);
        await release((eb) => eb('userId', '=', userId));
    }
};

export const createFallback = (services) => async (signal) => {
    const {database, clock, transact} = services;
    if (isNight(clock())) return;
    const raisedBy = toIso(clock() - FALLBACK_MINUTES * MINUTE);
    const academies = await database.read
        .selectFrom('notifications')
        .select('academyId')
        .where(isAwaiting)
        .groupBy('academyId')
        .having((eb) => eb.fn.min('createdAt'), '<=', raisedBy)
        .execute();
    for (const {academyId} of academies) {
        if (!signal.aborted) await transact([academyId], (tx) => settleAcademy({...tx, services}, academyId, raisedBy));
    }
};
