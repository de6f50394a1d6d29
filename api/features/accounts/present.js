import {isDirector} from '../../http/access.js';
import {linkTo} from '../../http/links.js';
import {showMember} from '../members/present.js';
import {countUnread} from '../notifications/store.js';
import {channelsSetUp} from '../outgoing/store.js';

const STATUS_ORDER = ['active', 'invited', 'inactive'];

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

/** `channels` are those that it can send through, and `link` is the web app's public address, if it has one. */
export const presentAcademy = async ({db, caller, services}) => {
    const academy = await db
        .selectFrom('academies')
        .select(['id', 'name', 'ownerId', 'inviteCode', 'fallbackLanguage', 'createdAt'])
        .where('id', '=', caller.academyId)
        .executeTakeFirstOrThrow();
    return {
        ...academy,
        inviteCode: isDirector(caller) ? academy.inviteCode : null,
        channels: channelsSetUp(services, academy.id),
        link: linkTo(services, '/app/'),
    };
};

/** An account's academies, the newest active one first, each with its number of `unread` alerts. */
export const listAcademies = async (db, userId) => {
    const academies = await db
        .selectFrom('memberships as m')
        .innerJoin('academies as a', 'a.id', 'm.academyId')
        .select(['m.id as membershipId', 'a.id', 'a.name', 'm.role', 'm.status'])
        .where('m.userId', '=', userId)
        .orderBy('m.id', 'desc')
        .execute();
    for (const academy of academies)
        academy.unread = academy.status === 'active' ? await countUnread(db, {userId, academyId: academy.id}) : 0;
    return academies.sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status));
};

export const presentAccount = async (ctx) => ({
    user: await presentUser(ctx.db, ctx.caller.userId),
    academy: await presentAcademy(ctx),
    membership: await showMember(ctx, ctx.caller.membershipId),
});
