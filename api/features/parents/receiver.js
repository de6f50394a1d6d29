/**
 * Reads a channel's inbox. Reads overlap, after a crash and between processes, so each item's digest is
 * stored in the transaction that files it, and an item with a stored digest is passed over.
 * The position moves by the dates of what arrives, not by this server's clock, which may be wrong for a while.
 */
import {createHash} from 'node:crypto';
import {Refusal} from '../../../domain/errors/index.js';
import {DAY, MINUTE, toIso} from '../../../domain/time.js';
import {fileItem} from './replies.js';

// A text is dated by the carrier, which holds it while the phone has no signal.
const LOOK_BACK_MS = 3 * DAY;
const DIGESTS_KEPT_MS = 30 * DAY;
// Mail providers lock an account that keeps trying a wrong password.
const PAUSE_AFTER_LOGIN_MS = 10 * MINUTE;
const DIGESTS_PER_QUERY = 500;

const takeItems = async ({database, transact}, {academyId, channel}, items) => {
    for (let start = 0; start < items.length; start += DIGESTS_PER_QUERY) {
        const batch = new Map(
            items.slice(start, start + DIGESTS_PER_QUERY).map((item) => [
                createHash('sha256')
                    .update(academyId + channel)
                    .update(item.key)
                    .digest('base64url'),
                item,
            ]),
        );
        const seen = await database.read
            .selectFrom('inbox_seen')
            .select('digest')
            .where('digest', 'in', [...batch.keys()])
            .execute();
        seen.forEach(({digest}) => batch.delete(digest));

        for (const [digest, item] of batch) {
            await transact([academyId], async (tx) => {
                const isNew = await tx.db
                    .insertInto('inbox_seen')
                    .values({digest, channel, datedAt: toIso(item.at)})
                    .onConflict((conflict) => conflict.doNothing())
                    .returning('digest')
                    .executeTakeFirst();
                if (isNew) await fileItem(tx, academyId, channel, item);
            });
        }
    }
};

/** What is dated before this has no digest any more, and is never taken. */
const horizonOf = ({newestAt}) => (newestAt ? Date.parse(newestAt) - DIGESTS_KEPT_MS : 0);

const savePosition = async ({transact}, place, position) => {
    await transact([place.academyId], async ({db}) => {
        await db
            .insertInto('inbox_positions')
            .values({...place, ...position})
            .onConflict((conflict) => conflict.columns(['academyId', 'channel']).doUpdateSet(position))
            .execute();
        await db
            .deleteFrom('inbox_seen')
            .where('channel', '=', place.channel)
            .where('datedAt', '<', toIso(horizonOf(position)))
            .execute();
    });
    return position;
};

const readInbox = async (services, place, inbox) => {
    const now = services.clock();
    const stored = await services.database.read
        .selectFrom('inbox_positions')
        .select(['readAt', 'newestAt', 'cursor'])
        .where((eb) => eb.and(place))
        .executeTakeFirst();
    // Saved before the first try, so that what arrives while a new channel is still failing is read later.
    const position =
        stored ?? (await savePosition(services, place, {readAt: toIso(now), newestAt: null, cursor: null}));
    let {newestAt} = position;
    const reached = newestAt ? Date.parse(newestAt) : Math.min(Date.parse(position.readAt), now);

    const take = (items) => {
        // An inbox's clock can be wrong too.
        for (const {at} of items) if (at <= now + DAY && toIso(at) > (newestAt ?? '')) newestAt = toIso(at);
        return takeItems(
            services,
            place,
            items.filter(({at}) => at >= horizonOf(position)),
        );
    };
    const next = await inbox.read({since: toIso(reached - LOOK_BACK_MS), cursor: JSON.parse(position.cursor)}, take);
    const cursor = next ? JSON.stringify(next) : null;
    if (cursor !== position.cursor || newestAt !== position.newestAt)
        await savePosition(services, place, {...position, newestAt, cursor});
};

export const createReceiver = (channel) => (services) => {
    const {channels, clock, log} = services;
    let lastFailure = null;
    let refusedAt = -Infinity;

    return async () => {
        const inbox = channels.inboxes[channel];
        if (!inbox || Math.abs(clock() - refusedAt) < PAUSE_AFTER_LOGIN_MS) return;
        try {
            await readInbox(services, {academyId: channels.academyId, channel}, inbox);
            lastFailure = null;
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            if (error.code !== lastFailure)
                log.warn({channel, failure: error.code, cause: error.details?.cause}, 'Replies cannot be read');
            lastFailure = error.code;
            if (error.code === 'channel_login') refusedAt = clock();
        }
    };
};
