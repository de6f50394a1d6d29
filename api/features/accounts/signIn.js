import {Refusal, refusalAt} from '../../../domain/errors/index.js';
import {found, newId} from '../../db/queries.js';
import {requireOpenSignUp} from '../../quotas.js';
import {newCode} from '../members/codes.js';
import {activate} from '../staffing/lifecycle.js';
import {listAcademies, presentAccount} from './present.js';
import {findCaller, requireCaller, startSession} from './sessions.js';

export const findUser = (db, email) => db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const loadUser = (db, id) => db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

const guesserOf = (req, email) => `${req.ip} ${email}`;

export const guessPassword = ({req, services}, email, password, user) =>
    services.limiter.guess('password', guesserOf(req, email), () =>
        services.passwords.matches(password, user?.passwordHash),
    );

export const forgetGuesses = ({req, services}, email) => services.limiter.forget('password', guesserOf(req, email));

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

export const openAccount = async (services, tx, membershipId) => {
    const token = await startSession(tx, membershipId);
    return {token, ...(await presentAccount({...tx, services, caller: await findCaller(tx.db, token)}))};
};

export const hashForNewUser = async ({req, services, body}) => {
    await services.limiter.count('signup', req.ip);
    return services.passwords.hash(body.password);
};

export const createUser = async ({db, now}, {email, displayName}, passwordHash) => {
    if (await findUser(db, email)) throw refusalAt('email', 'email_taken');
    const id = newId();
    await db.insertInto('users').values({id, email, displayName, passwordHash, createdAt: now}).execute();
    return id;
};

export const signUp = async (ctx) => {
    const {body, services} = ctx;
    requireOpenSignUp(services);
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
        return openAccount(services, tx, membership.id);
    });
};

/** Opens the academy that is asked for, else the newest active one. `academies` lists them all. */
export const logIn = async (ctx) => {
    const {db, body, services} = ctx;
    const user = await findUser(db, body.email);
    if (!(await guessPassword(ctx, body.email, body.password, user))) throw new Refusal('wrong_credentials');

    const academies = await listAcademies(db, user.id);
    const chosen = found(academies.find((academy) => academy.id === (body.academyId ?? academy.id)));
    return services.transact([body.email], async (tx) => {
        if (!(await holdPassword(tx.db, user))) throw new Refusal('wrong_credentials');
        return {...(await openAccount(services, tx, chosen.membershipId)), academies};
    });
};

/** A token for another of the caller's academies. Their present one stays, in case this reply is lost. */
export const switchAcademy = async ({db, caller, body, services}) => {
    const user = await loadUser(db, caller.userId);
    const chosen = found((await listAcademies(db, user.id)).find(({id}) => id === body.academyId));
    return services.transact([user.email], async (tx) => {
        // Waits for a change of password that is under way, which ends the caller's session.
        await holdPassword(tx.db, user);
        await requireCaller(tx.db, caller.sessionId);
        return openAccount(services, tx, chosen.membershipId);
    });
};
