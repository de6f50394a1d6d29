/**
 * Reads a channel's inbox. Reads overlap, after a crash and between processes, so each item's digest is
 * stored in the transaction that files it, and an item with a stored digest is passed over.
 */
import {createHash} from 'node:crypto';
import {Refusal} from '../../../domain/errors/index.js';
import {DAY, HOUR, MINUTE, toIso} from '../../../domain/time.js';
import {fileItem} from './replies.js';

// A text is dated by the carrier, which holds it while the phone has no signal.
const LOOK_BACK_MS = 3 * DAY;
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
                    .values({digest})
                    .onConflict((conflict) => conflict.doNothing())
                    .returning('digest')
                    .executeTakeFirst();
                if (isNew) await fileItem(tx, academyId, channel, item);
            });
        }
    }
};

const savePosition = async ({transact}, place, position) => {
    await transact([place.academyId], ({db}) =>
        db
            .insertInto('inbox_positions')
            .values({...place, ...position})
            .onConflict((conflict) => conflict.columns(['academyId', 'channel']).doUpdateSet(position))
            .execute(),
    );
    return position;
};

const readInbox = async (services, place, inbox) => {
    const now = services.clock();
    const stored = await services.database.read
        .selectFrom('inbox_positions')
        .selectAll()
        .where((eb) => eb.and(place))
        .executeTakeFirst();
    // Saved before the first try, so that what arrives while a new channel is still failing is read later.
    const position = stored ?? (await savePosition(services, place, {readAt: toIso(now), cursor: null}));
    const readAt = Date.parse(position.readAt);

    const next = await inbox.read({since: toIso(readAt - LOOK_BACK_MS), cursor: JSON.parse(position.cursor)}, (items) =>
        takeItems(services, place, items),
    );
    const cursor = next ? JSON.stringify(next) : null;
    if (cursor !== position.cursor || now - readAt >= HOUR)
        await savePosition(services, place, {readAt: toIso(now), cursor});
};

export const createReceiver = (channel) => (services) => {
    const {channels, clock, log} = services;
    let lastFailure = null;
    let pausedUntil = 0;

    return async () => {
        const inbox = channels.inboxes[channel];
        if (!inbox || clock() < pausedUntil) return;
        try {
            await readInbox(services, {academyId: channels.academyId, channel}, inbox);
            lastFailure = null;
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            if (error.code !== lastFailure)
                log.warn({channel, failure: error.code, cause: error.details?.cause}, 'Replies cannot be read');
            lastFailure = error.code;
            if (error.code === 'channel_login') pausedUntil = clock() + PAUSE_AFTER_LOGIN_MS;
        }
    };
};
