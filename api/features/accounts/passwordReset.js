/** A forgotten password is reset with a code that goes to the account's own e-mail address. */
import {hash} from 'node:crypto';
import {refusalAt} from '../../../domain/errors/index.js';
import {RESET_CODE_MINUTES} from '../../../domain/inputs/accounts.js';
import {composeResetCode} from '../../../domain/staffMessages.js';
import {MINUTE, toMillis} from '../../../domain/time.js';
import {randomCode} from '../members/codes.js';
import {channelsSetUp, languageOf, queueDelivery} from '../outgoing/store.js';
import {endSessions} from './sessions.js';
import {findUser, forgetGuesses, holdPassword} from './signIn.js';

// With the password in it, a code ends at any change of the password, its own included.
const digestOf = (code, user) => hash('sha256', `${code} ${user.passwordHash}`, 'base64url');

/** The server's mail serves one academy, and so only those who were ever on its staff. */
const findOnStaff = (db, email, academyId) =>
    db
        .selectFrom('users as u')
        .innerJoin('memberships as m', 'm.userId', 'u.id')
        .innerJoin('academies as a', 'a.id', 'm.academyId')
        .select(['u.id', 'u.passwordHash', 'a.name as academy'])
        .where((eb) => eb.and({email, academyId}))
        .where('m.joinedAt', 'is not', null)
        .executeTakeFirst();

/** Gives a new code, which replaces the user's last. */
export const issueResetCode = async ({db, now}, user) => {
    const code = randomCode();
    const fresh = {digest: digestOf(code, user), createdAt: now};
    await db
        .insertInto('reset_codes')
        .values({userId: user.id, ...fresh})
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(fresh))
        .execute();
    return code;
};

/** The reply is the same whether or not the address has an account. */
export const sendResetCode = async (ctx) => {
    const {req, services} = ctx;
    const {email} = ctx.body;
    const {academyId} = services.channels;
    if (!channelsSetUp(services, academyId).includes('email')) return {isMailSetUp: false};
    await services.limiter.count('resetRequest', req.ip);
    await services.limiter.count('resetMail', email);

    await services.transact([email], async (tx) => {
        const user = await findOnStaff(tx.db, email, academyId);
        if (!user) return;
        const code = await issueResetCode(tx, user);
        const language = languageOf(ctx);
        const content = {to: email, ...composeResetCode({academy: user.academy, code, language})};
        await queueDelivery({...tx, services}, {academyId, channel: 'email', language, content});
    });
    return {isMailSetUp: true};
};

const findHolder = async ({db, now}, {email, code}) => {
    const user = await findUser(db, email);
    if (!user) return null;
    const sent = await db
        .selectFrom('reset_codes')
        .select('createdAt')
        .where((eb) => eb.and({userId: user.id, digest: digestOf(code, user)}))
        .executeTakeFirst();
    return sent && Math.abs(toMillis(now) - toMillis(sent.createdAt)) < RESET_CODE_MINUTES * MINUTE ? user : null;
};

export const resetPassword = async (ctx) => {
    const {body, req, services} = ctx;
    const {limiter} = services;
    const user = await limiter.guess('code', req.ip, () =>
        limiter.guess('resetCode', body.email, () => findHolder(ctx, body)),
    );
    if (!user) throw refusalAt('code', 'wrong_reset_code');
    const passwordHash = await services.passwords.hash(body.password);
    await services.transact([body.email], async (tx) => {
        if (!(await holdPassword(tx.db, user, passwordHash))) throw refusalAt('code', 'wrong_reset_code');
        await endSessions(tx, user.id);
    });
    await forgetGuesses(ctx, body.email);
};
