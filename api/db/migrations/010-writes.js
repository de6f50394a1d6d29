import {createHash} from 'node:crypto';
import {sql} from 'kysely';
import {insertRows} from '../queries.js';

const KEYS_PER_STEP = 500;
const COUNTS = ['approved', 'cleared', 'copies', 'tasks', 'rules'];

const digest = (text) => createHash('sha256').update(text).digest('base64url').slice(0, 22);

const receiptOf = (reply) => ({
    id: reply?.id ?? reply?.membership?.id ?? reply?.items?.[0].id,
    lastId: reply?.items?.at(-1).id,
    ...Object.fromEntries(
        COUNTS.filter((name) => typeof reply?.[name] === 'number').map((name) => [name, reply[name]]),
    ),
});

/** Keys held their whole reply. They become digests with a receipt. */
const shrinkKeys = async ({table, index}, db) => {
    await table('write_keys', {id: 'text', route: 'text', receipt: 'text', createdAt: 'text'}, {isNarrow: true});
    await index('write_keys', ['createdAt']);
    const keysAfter = ({membershipId, key}) =>
        db
            .selectFrom('idempotency_keys')
            .selectAll()
            .where((eb) => eb(eb.refTuple('membershipId', 'key'), '>', eb.tuple(membershipId, key)))
            .orderBy('membershipId')
            .orderBy('key')
            .limit(KEYS_PER_STEP)
            .execute();
    for (let rows = await keysAfter({membershipId: '', key: ''}); rows.length; rows = await keysAfter(rows.at(-1))) {
        const keys = rows.map(({membershipId, key, route, reply, createdAt}) => ({
            id: digest(`${membershipId} ${key}`),
            route: digest(route),
            receipt: JSON.stringify(receiptOf(JSON.parse(reply))),
            createdAt,
        }));
        await insertRows(db, 'write_keys', keys);
    }
    await db.schema.dropTable('idempotency_keys').execute();
};

export const up = async (tools, db) => {
    await shrinkKeys(tools, db);
    await tools.addColumn('memberships', 'redeemedCode', 'text?');
    await tools.addColumn('tasks', 'reportCount', 'int', 0);
    await sql`update tasks set "reportCount" = (select count(*) from reports where "taskId" = tasks.id)
        where id in (select "taskId" from reports)`.execute(db);
};
