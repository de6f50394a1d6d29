/** Joining an academy with a code, as a new account or as one that exists. */
import {refusalAt} from '../../../domain/errors/index.js';
import {changed, toStaff} from '../../gateways/events.js';
import {lookUpCode} from '../members/codes.js';
import {askToJoin, redeemInvite} from '../staffing/lifecycle.js';
import {listAcademies} from './present.js';
import {requireCaller} from './sessions.js';
import {createUser, findUser, guessPassword, hashForNewUser, holdPassword, loadUser, openAccount} from './signIn.js';

/** An open code, or the invite that this same account has redeemed, as when the reply to its Join was lost. */
const lookUpEntry = async (ctx, {code, email}) =>
    (await lookUpCode(ctx, code)) ??
    ctx.db
        .selectFrom('users as u')
        .innerJoin('memberships as m', 'm.userId', 'u.id')
        .select(['m.academyId', 'm.id as redeemedId'])
        .where((eb) => eb.and({email, redeemedCode: code, status: 'active'}))
        .executeTakeFirst();

/** Checks a code. Gives the function that runs `work(tx, entry)` under its academy's lock, if it still holds then. */
const openCode = async (ctx, claim) => {
    const {req, services} = ctx;
    const opened = await services.limiter.guess('code', req.ip, () => lookUpEntry(ctx, claim));
    if (!opened) throw refusalAt('code', 'unknown_code');
    return (work) =>
        services.transact([opened.academyId, claim.email], async (tx) => {
            const entry = await lookUpEntry(tx, claim);
            if (entry?.academyId !== opened.academyId) throw refusalAt('code', 'unknown_code');
            return work(tx, entry);
        });
};

/** Gives the membership's id. */
const enter = async (tx, {academyId, invite, redeemedId}, userId) => {
    if (redeemedId) return redeemedId;
    const earlier = await tx.db
        .selectFrom('memberships')
        .selectAll()
        .where((eb) => eb.and({academyId, userId}))
        .executeTakeFirst();
    if (earlier?.status === 'active') throw refusalAt('code', 'already_member');
    if (earlier?.status === 'inactive' && !invite) throw refusalAt('code', 'personal_invite_needed');
    tx.emit(toStaff(academyId, changed('members')));
    return invite ? redeemInvite(tx, invite, userId, earlier) : (earlier?.id ?? askToJoin(tx, academyId, userId));
};

export const join = async (ctx) => {
    const {db, body} = ctx;
    const withEntry = await openCode(ctx, body);
    const user = await findUser(db, body.email);
    if (user && !(await guessPassword(ctx, body.email, body.password, user)))
        throw refusalAt('password', 'wrong_account_password');
    const passwordHash = user ? null : await hashForNewUser(ctx);

    const account = await withEntry(async (tx, entry) => {
        if (!user && (await findUser(tx.db, body.email))) return null;
        if (user && !(await holdPassword(tx.db, user))) throw refusalAt('password', 'wrong_account_password');
        const userId = user?.id ?? (await createUser(tx, body, passwordHash));
        return openAccount(ctx.services, tx, await enter(tx, entry, userId));
    });
    // An earlier try made the account meanwhile, so its password is still to be checked.
    return account ?? join(ctx);
};

/** For someone who is signed in. A repeat finds the same membership, so it needs no key. */
export const joinAnother = async (ctx) => {
    const {db, caller, body} = ctx;
    const {email} = await loadUser(db, caller.userId);
    const withEntry = await openCode(ctx, {code: body.code, email});
    return withEntry(async (tx, entry) => {
        await requireCaller(tx.db, caller.sessionId);
        await enter(tx, entry, caller.userId);
        return (await listAcademies(tx.db, caller.userId)).find(({id}) => id === entry.academyId);
    });
};
