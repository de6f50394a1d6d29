import {Refusal, refusalAt} from '../../../domain/errors/index.js';
import {newId} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';
import {lookUpCode, newCode} from '../members/codes.js';
import {activate, redeemInvite} from '../staffing/lifecycle.js';
import {presentAccount} from './present.js';
import {findCaller, startSession} from './sessions.js';

const STATUS_ORDER = ['active', 'invited', 'inactive'];

export const findUser = (db, email) => db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const guessPassword = ({req, services}, email, password, user) =>
    services.limiter.guess('password', `${req.ip} ${email}`, () =>
        services.passwords.matches(password, user?.passwordHash),
    );

/**
 * Whether the password that was checked before this transaction is still the user's. It is a write,
 * so on PostgreSQL it waits for a change that is under way, whichever academy that locked.
 */
export const holdPassword = async (db, user, passwordHash = user.passwordHash) => {
    const {numUpdatedRows} = await db
        .updateTable('users')
        .set({passwordHash})
        .where((eb) => eb.and({id: user.id, passwordHash: user.passwordHash}))
        .executeTakeFirst();
    return numUpdatedRows > 0;
};

const openAccount = async (ctx, membershipId) => {
    const token = await startSession(ctx, membershipId);
    return {token, ...(await presentAccount({...ctx, caller: await findCaller(ctx.db, token)}))};
};

const hashForNewUser = async ({req, services, body}) => {
    await services.limiter.count('signup', req.ip);
    return services.passwords.hash(body.password);
};

const createUser = async ({db, now}, {email, displayName}, passwordHash) => {
    if (await findUser(db, email)) throw refusalAt('email', 'email_taken');
    const id = newId();
    await db.insertInto('users').values({id, email, displayName, passwordHash, createdAt: now}).execute();
    return id;
};

export const signUp = async (ctx) => {
    const {body, services} = ctx;
    const passwordHash = await hashForNewUser(ctx);
    return services.transact([body.email], async (tx) => {
        const userId = await createUser(tx, body, passwordHash);
        const academy = {
            id: newId(),
            name: body.academyName,
            ownerId: userId,
            inviteCode: await newCode(tx.db),
            createdAt: tx.now,
        };
        const membership = {id: newId(), academyId: academy.id, userId, role: 'director', status: 'invited'};
        await tx.db.insertInto('academies').values(academy).execute();
        await tx.db.insertInto('memberships').values(membership).execute();
        await activate(tx, membership);
        return openAccount(tx, membership.id);
    });
};

const enter = async (tx, {academyId, invite}, userId) => {
    const earlier = await tx.db
        .selectFrom('memberships')
        .selectAll()
        .where('academyId', '=', academyId)
        .where('userId', '=', userId)
        .executeTakeFirst();
    if (earlier?.status === 'active') throw refusalAt('code', 'already_member');
    if (invite) return redeemInvite(tx, invite, userId, earlier);
    if (earlier?.status === 'inactive') throw refusalAt('code', 'personal_invite_needed');
    if (earlier) return earlier.id;

    const id = newId();
    await tx.db
        .insertInto('memberships')
        .values({id, academyId, userId, role: 'instructor', status: 'invited'})
        .execute();
    return id;
};

/** An open code, or the invite that this same account has redeemed, as when the reply to its Join was lost. */
const lookUpEntry = async (ctx, {code, email}) =>
    (await lookUpCode(ctx, code)) ??
    ctx.db
        .selectFrom('users as u')
        .innerJoin('memberships as m', 'm.userId', 'u.id')
        .select(['m.academyId', 'm.id as redeemedId'])
        .where((eb) => eb.and({email, redeemedCode: code, status: 'active'}))
        .executeTakeFirst();

export const join = async (ctx) => {
    const {db, body, req, services} = ctx;
    const opened = await services.limiter.guess('code', req.ip, () => lookUpEntry(ctx, body));
    if (!opened) throw refusalAt('code', 'unknown_code');

    const user = await findUser(db, body.email);
    if (user && !(await guessPassword(ctx, body.email, body.password, user)))
        throw refusalAt('password', 'wrong_account_password');
    const passwordHash = user ? null : await hashForNewUser(ctx);

    const account = await services.transact([opened.academyId, body.email], async (tx) => {
        const entry = await lookUpEntry(tx, body);
        if (entry?.academyId !== opened.academyId) throw refusalAt('code', 'unknown_code');
        if (!user && (await findUser(tx.db, body.email))) return null;
        if (user && !(await holdPassword(tx.db, user))) throw refusalAt('password', 'wrong_account_password');
        if (entry.redeemedId) return openAccount(tx, entry.redeemedId);
        const membershipId = await enter(tx, entry, user?.id ?? (await createUser(tx, body, passwordHash)));
        tx.emit(toStaff(opened.academyId, changed('members')));
        return openAccount(tx, membershipId);
    });
    // An earlier try made the account meanwhile, so its password is still to be checked.
    return account ?? join(ctx);
};

/** Opens the academy that is asked for, else the newest active one. `academies` lists them all. */
export const logIn = async (ctx) => {
    const {db, body, services} = ctx;
    const user = await findUser(db, body.email);
    if (!(await guessPassword(ctx, body.email, body.password, user))) throw new Refusal('wrong_credentials');

    const memberships = await db
        .selectFrom('memberships as m')
        .innerJoin('academies as a', 'a.id', 'm.academyId')
        .select(['m.id as membershipId', 'a.id', 'a.name', 'm.role', 'm.status'])
        .where('m.userId', '=', user.id)
        .orderBy('m.id', 'desc')
        .execute();
    memberships.sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status));
    const chosen = memberships.find((academy) => academy.id === (body.academyId ?? academy.id));
    if (!chosen) throw new Refusal('not_found');

    return services.transact([body.email], async (tx) => {
        if (!(await holdPassword(tx.db, user))) throw new Refusal('wrong_credentials');
        return {...(await openAccount(tx, chosen.membershipId)), academies: memberships};
    });
};
