import {knownTopic} from '../../domain/topics.js';

/** Live events, each with its audience inside one academy. A write hands them to `emit`. */
export const toStaff = (academyId, message) => ({academyId, staff: true, message});
export const toUser = (academyId, userId, message) => ({academyId, userIds: [userId], message});
export const toDirectorsAnd = (academyId, userIds, message) => ({academyId, directors: true, userIds, message});

/** Tells the app to fetch again the queries whose key starts with `topic`. */
export const changed = (topic) => ({type: 'changed', topic: knownTopic(topic)});

/** Closes the sockets of a membership, or of some sessions. */
export const disconnect = (academyId, {membershipId, sessionIds}) => ({
    academyId,
    disconnect: {membershipId, sessionIds},
});
