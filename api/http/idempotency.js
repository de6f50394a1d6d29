/**
 * Makes a write count once per Idempotency-Key. A key is stored as a digest, with a receipt of ids and
 * counts, so it holds nothing that a user wrote and nothing that an erasure has to find.
 */
import {hash} from 'node:crypto';
import {Refusal, refusalAt} from '../../domain/errors/index.js';
import {DAY} from '../../domain/time.js';
import {prepared} from '../db/queries.js';
import {purge} from '../purge.js';

const MOST_KEY_LENGTH = 255;

// 132 bits.
const digest = (text) => hash('sha256', text, 'base64url').slice(0, 22);

const selectKey = prepared((db, $) => db.selectFrom('write_keys').select(['route', 'receipt']).where('id', '=', $.id));

const claimKey = prepared((db, $) =>
    db
        .insertInto('write_keys')
        .values({id: $.id, route: $.route, receipt: $.receipt, createdAt: $.now})
        .onConflict((conflict) => conflict.doNothing())
        .returning('id'),
);

const saveReceipt = prepared((db, $) => db.updateTable('write_keys').set({receipt: $.receipt}).where('id', '=', $.id));

/** The ids of one write rise, so the first and the last stand for a list. */
const receiptOf = ({counts = []}, reply, tryNumber) =>
    JSON.stringify({
        id: reply?.id ?? reply?.items?.[0]?.id,
        lastId: reply?.items?.at(-1)?.id,
        tryNumber,
        ...Object.fromEntries(counts.map((name) => [name, reply[name]])),
    });

/** The record as it is now. One that is gone, or no longer the caller's to see, is only its id. */
const replyFrom = async (route, ctx, {id, lastId, tryNumber = 1, ...counts}) => {
    ctx.res.setHeader('Idempotency-Saved-Try', tryNumber);
    if (!route.show) return route.counts && counts;
    try {
        return {...(await route.show(ctx, id, lastId)), ...counts};
    } catch (error) {
        if (error.status === 403 || error.status === 404) return {id, ...counts};
        throw error;
    }
};

/** Runs `work` inside the write's transaction, unless its key has been used. */
export const oncePerKey = async (route, ctx, work) => {
    const {db, caller, req, now} = ctx;
    const key = req.headers['idempotency-key'];
    if (!key) return work();
    if (key.length > MOST_KEY_LENGTH) throw refusalAt('Idempotency-Key', 'too_long', {max: MOST_KEY_LENGTH});

    const id = digest(`${caller.membershipId} ${key}`);
    const target = digest(`${req.method} ${req.path}`);
    const tryNumber = Number(req.headers['idempotency-try']) || undefined;
    // Most writes reply with the record of their path, and so need no second statement.
    const usual = receiptOf({}, {id: ctx.params.id}, tryNumber);
    const [isNew] = await claimKey(db, {id, route: target, receipt: usual, now});
    if (!isNew) {
        const [earlier] = await selectKey(db, {id});
        if (earlier.route !== target) throw new Refusal('key_reused');
        return replyFrom(route, ctx, JSON.parse(earlier.receipt));
    }

    const reply = await work();
    const receipt = receiptOf(route, reply, tryNumber);
    if (receipt !== usual) await saveReceipt(db, {id, receipt});
    return reply;
};

export const oldKeys = purge({name: 'old keys', table: 'write_keys', column: 'createdAt', age: 90 * DAY});
