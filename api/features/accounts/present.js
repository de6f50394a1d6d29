import {isDirector} from '../../http/access.js';
import {showMember} from '../members/present.js';

export const presentUser = async (db, userId) => {
    const user = await db
        .selectFrom('users')
        .select(['id', 'email', 'displayName', 'polishConsentAt'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    const tokens = await db
        .selectFrom('push_tokens')
        .select('token')
        .where('userId', '=', userId)
        .orderBy('token')
        .execute();
    return {...user, pushTokens: tokens.map((row) => row.token)};
};

export const presentAcademy = async ({db, caller}) => {
    const academy = await db
        .selectFrom('academies')
        .select(['id', 'name', 'ownerId', 'inviteCode', 'createdAt'])
        .where('id', '=', caller.academyId)
        .executeTakeFirstOrThrow();
    return isDirector(caller) ? academy : {...academy, inviteCode: null};
};

export const presentAccount = async (ctx) => ({
    user: await presentUser(ctx.db, ctx.caller.userId),
    academy: await presentAcademy(ctx),
    membership: await showMember(ctx, ctx.caller.membershipId),
});
