import {hash, randomBytes} from 'node:crypto';
import {Refusal} from '../../../domain/errors/index.js';
import {TOKEN_IDLE_DAYS} from '../../../domain/inputs/accounts.js';
import {DAY, HOUR, toMillis} from '../../../domain/time.js';
import {prepared, updateRow} from '../../db/queries.js';
import {disconnect} from '../../gateways/events.js';

/** A token's use is written down this often, so that reading stays a read. */
const USE_NOTED_EVERY_MS = HOUR;

export const TOKEN_IDLE_MS = TOKEN_IDLE_DAYS * DAY + USE_NOTED_EVERY_MS;

// A session that a new password ended keeps its row under an id that no token has, to tell its device why.
const ENDED_BY_PASSWORD = 'password:';

export const sessionIdOf = (token) => hash('sha256', token, 'base64url');

const selectCaller = prepared((db, $) =>
    db
        .selectFrom('sessions as s')
        .innerJoin('memberships as m', 'm.id', 's.membershipId')
        .select(['s.id as sessionId', 's.usedAt', 's.membershipId'])
        .select(['m.academyId', 'm.userId', 'm.role', 'm.status', 'm.joinedAt'])
        .where('s.id', '=', $.id),
);

export const findCaller = async (db, token) => (await selectCaller(db, {id: sessionIdOf(token)}))[0];

/** The caller of a session, or a 401 that says why there is none. */
export const requireCaller = async (db, id) => {
    const [caller] = await selectCaller(db, {id});
    if (caller) return caller;
    const [ended] = await selectCaller(db, {id: ENDED_BY_PASSWORD + id});
    throw new Refusal('signed_out', ended && {reason: 'password'});
};

/** Its row stays until the purge, so a token that only a wrong clock made idle works again once that is corrected. */
export const isIdle = ({tokenIdleMs = TOKEN_IDLE_MS}, {usedAt}, now) => toMillis(now) - toMillis(usedAt) > tokenIdleMs;

/** It only ever moves ahead, so a clock in the past shortens no token's life. A full disk must not fail a read. */
export const noteUse = async ({database, log, settings}, {sessionId, usedAt}, now) => {
    if (isIdle(settings, {usedAt}, now)) throw new Refusal('signed_out');
    if (toMillis(now) - toMillis(usedAt) < USE_NOTED_EVERY_MS) return;
    await database
        .write([], (db) => updateRow(db, 'sessions', sessionId, {usedAt: now}))
        .catch((err) => log.warn({err}, 'A token’s use could not be noted'));
};

/** Returns the token. Only its hash is stored. */
export const startSession = async ({db, now}, membershipId) => {
    const token = randomBytes(32).toString('base64url');
    await db
        .insertInto('sessions')
        .values({id: sessionIdOf(token), membershipId, createdAt: now, usedAt: now})
        .execute();
    return token;
};

const forgetDevice = async ({db, emit}, {sessionId, userId, academyId}) => {
    await db.deleteFrom('push_tokens').where('userId', '=', userId).where('sessionId', '=', sessionId).execute();
    emit(disconnect(academyId, {sessionIds: [sessionId]}));
};

export const endSession = async (tx, caller) => {
    await tx.db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    await forgetDevice(tx, caller);
};

/** For a new password: ends a user's sessions in every academy, except `keptId`. */
export const endSessions = async (tx, userId, keptId) => {
    const sessions = await tx.db
        .selectFrom('sessions as s')
        .innerJoin('memberships as m', 'm.id', 's.membershipId')
        .select(['s.id as sessionId', 'm.userId', 'm.academyId'])
        .where('m.userId', '=', userId)
        .where('s.id', 'not like', `${ENDED_BY_PASSWORD}%`)
        .execute();
    for (const session of sessions.filter(({sessionId}) => sessionId !== keptId)) {
        await updateRow(tx.db, 'sessions', session.sessionId, {id: ENDED_BY_PASSWORD + session.sessionId});
        await forgetDevice(tx, session);
    }
};
