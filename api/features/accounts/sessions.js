import {createHash, randomBytes} from 'node:crypto';
import {prepared} from '../../db/queries.js';
import {disconnect} from '../../gateways/events.js';

export const sessionIdOf = (token) => createHash('sha256').update(token).digest('base64url');

const selectCaller = prepared((db, $) =>
    db
        .selectFrom('sessions as s')
        .innerJoin('memberships as m', 'm.id', 's.membershipId')
        .select(['s.id as sessionId', 's.membershipId', 'm.academyId', 'm.userId', 'm.role', 'm.status', 'm.joinedAt'])
        .where('s.id', '=', $.id),
);

export const findCaller = async (db, token) => (await selectCaller(db, {id: sessionIdOf(token)}))[0];

/** Returns the token. Only its hash is stored. */
export const startSession = async ({db, now}, membershipId) => {
    const token = randomBytes(32).toString('base64url');
    await db
        .insertInto('sessions')
        .values({id: sessionIdOf(token), membershipId, createdAt: now})
        .execute();
    return token;
};

/** Ends a user's sessions, in every academy, where `isEnded(sessionId)`. */
export const endSessions = async ({db, emit}, userId, isEnded = () => true) => {
    const sessions = await db
        .selectFrom('sessions as s')
        .innerJoin('memberships as m', 'm.id', 's.membershipId')
        .select(['s.id', 'm.academyId'])
        .where('m.userId', '=', userId)
        .execute();
    for (const {id, academyId} of sessions.filter((session) => isEnded(session.id))) {
        await db.deleteFrom('sessions').where('id', '=', id).execute();
        await db.deleteFrom('push_tokens').where('userId', '=', userId).where('sessionId', '=', id).execute();
        emit(disconnect(academyId, {sessionIds: [id]}));
    }
};
