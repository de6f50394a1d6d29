import {Refusal, refusalAt} from '../../domain/errors/index.js';
import {DAY, toIso} from '../../domain/time.js';
import {prepared} from '../db/queries.js';

const KEPT_DAYS = 90;
const KEYS_PER_DELETE = 500;
const MOST_KEY_LENGTH = 255;

const selectKey = prepared((db, $) =>
    db
        .selectFrom('idempotency_keys')
        .select(['route', 'reply'])
        .where('membershipId', '=', $.membershipId)
        .where('key', '=', $.key),
);

const insertKey = prepared((db, $) =>
    db
        .insertInto('idempotency_keys')
        .values({membershipId: $.membershipId, key: $.key, route: $.route, reply: $.reply, createdAt: $.now}),
);

/** Runs `work` once per Idempotency-Key, inside its transaction. A repeat gets the first reply. */
export const oncePerKey = async ({db, caller, req, now}, work) => {
    const key = req.headers['idempotency-key'];
    if (!key) return work();
    if (key.length > MOST_KEY_LENGTH) throw refusalAt('Idempotency-Key', 'too_long', {max: MOST_KEY_LENGTH});

    const entry = {membershipId: caller.membershipId, key, route: `${req.method} ${req.path}`};
    const [earlier] = await selectKey(db, entry);
    if (earlier && earlier.route !== entry.route) throw new Refusal('key_reused');
    if (earlier) return JSON.parse(earlier.reply) ?? undefined;

    const reply = await work();
    await insertKey(db, {...entry, reply: JSON.stringify(reply ?? null), now});
    return reply;
};

const deleteOldKeys = (db, before) =>
    db
        .deleteFrom('idempotency_keys')
        .where((eb) =>
            eb(
                eb.refTuple('membershipId', 'key'),
                'in',
                eb
                    .selectFrom('idempotency_keys')
                    .select(['membershipId', 'key'])
                    .where('createdAt', '<', before)
                    .limit(KEYS_PER_DELETE),
            ),
        )
        .executeTakeFirst();

/** Works in short transactions, so that requests are served in between. */
export const forgetOldKeys = async ({transact, clock}) => {
    const before = toIso(clock() - KEPT_DAYS * DAY);
    for (let deleted = KEYS_PER_DELETE; deleted === KEYS_PER_DELETE;)
        deleted = Number((await transact([], ({db}) => deleteOldKeys(db, before))).numDeletedRows);
};
