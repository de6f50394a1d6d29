import {refusalAt} from '../../../domain/errors/index.js';
import {
    academyInput,
    codeInput,
    joinInput,
    loginInput,
    passwordInput,
    profileInput,
    pushTokenInput,
    resetInput,
    resetRequestInput,
    signupInput,
    switchInput,
} from '../../../domain/inputs/accounts.js';
import {updateRow} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';
import {newCode} from '../members/codes.js';
import {join, joinAnother} from './joining.js';
import {resetPassword, sendResetCode} from './passwordReset.js';
import {listAcademies, presentAcademy, presentAccount, presentUser} from './present.js';
import {endSession, endSessions} from './sessions.js';
import {guessPassword, holdPassword, loadUser, logIn, signUp, switchAcademy} from './signIn.js';

const showUser = ({db, caller}) => presentUser(db, caller.userId);

const changeAcademy = async (ctx, changes) => {
    if (Object.keys(changes).length) await updateRow(ctx.db, 'academies', ctx.caller.academyId, changes);
    ctx.emit(toStaff(ctx.caller.academyId, changed('me')));
    return presentAcademy(ctx);
};

export default [
    {
        route: 'POST /auth/signup',
        summary: 'Creates an academy and its director',
        access: 'public',
        body: signupInput,
        status: 201,
        handle: signUp,
    },
    {
        route: 'POST /auth/join',
        summary: 'Joins an academy with a code',
        access: 'public',
        body: joinInput,
        status: 201,
        handle: join,
    },
    {route: 'POST /auth/login', summary: 'Signs in', access: 'public', body: loginInput, handle: logIn},
    {
        route: 'POST /auth/logout',
        summary: 'Revokes this token',
        access: 'signedIn',
        write: (ctx) => endSession(ctx, ctx.caller),
    },
    {
        route: 'POST /auth/switch',
        summary: 'Gives a token for another of the caller’s academies',
        access: 'signedIn',
        body: switchInput,
        handle: switchAcademy,
    },
    {
        route: 'POST /auth/reset-code',
        summary: 'E-mails a code for a forgotten password',
        access: 'public',
        body: resetRequestInput,
        handle: sendResetCode,
    },
    {
        route: 'POST /auth/reset-password',
        summary: 'Sets a new password with an e-mailed code, and signs out every device',
        access: 'public',
        body: resetInput,
        handle: resetPassword,
    },
    {
        route: 'GET /me/academies',
        summary: 'The academies that the caller’s account belongs to',
        access: 'signedIn',
        handle: async ({db, caller}) => ({items: await listAcademies(db, caller.userId), nextCursor: null}),
    },
    {
        route: 'POST /me/academies',
        summary: 'Joins another academy with a code',
        access: 'signedIn',
        body: codeInput,
        status: 201,
        handle: joinAnother,
    },
    {
        route: 'GET /me',
        summary: 'The caller’s user, academy and membership',
        access: 'signedIn',
        handle: presentAccount,
    },
    {
        route: 'PATCH /me',
        summary: 'Changes the caller’s name or polishing consent',
        access: 'staff',
        show: showUser,
        async current(ctx) {
            const user = await showUser(ctx);
            return {...user, polishConsent: Boolean(user.polishConsentAt)};
        },
        body: profileInput,
        async write({db, now, caller, body, emit}) {
            if (body.displayName) {
                await updateRow(db, 'users', caller.userId, {displayName: body.displayName});
                emit(toStaff(caller.academyId, changed('members')));
            }
            if (body.polishConsent !== undefined)
                await updateRow(db, 'users', caller.userId, {polishConsentAt: body.polishConsent ? now : null});
            return presentUser(db, caller.userId);
        },
    },
    {
        route: 'POST /me/password',
        summary: 'Changes the password and signs out every other device',
        access: 'signedIn',
        body: passwordInput,
        async handle(ctx, write) {
            const {db, caller, body, services} = ctx;
            const user = await loadUser(db, caller.userId);
            const isRight = await guessPassword(ctx, user.email, body.currentPassword, user);
            const passwordHash = isRight && (await services.passwords.hash(body.newPassword));
            // Refused inside the write, so that the repeat of a change that went through succeeds.
            return write(async (tx) => {
                if (!isRight || !(await holdPassword(tx.db, user, passwordHash)))
                    throw refusalAt('currentPassword', 'wrong_current_password');
                await endSessions(tx, user.id, caller.sessionId);
            });
        },
    },
    {
        route: 'POST /me/push-tokens',
        summary: 'Records this device’s push token',
        access: 'staff',
        show: showUser,
        body: pushTokenInput,
        async write({db, caller: {userId, sessionId}, body: {token}}) {
            await db
                .insertInto('push_tokens')
                .values({token, userId, sessionId})
                .onConflict((conflict) => conflict.column('token').doUpdateSet({userId, sessionId}))
                .execute();
            return presentUser(db, userId);
        },
    },
    {
        route: 'PATCH /academy',
        summary: 'Renames the academy, or switches the sending of unread alerts',
        access: 'director',
        show: presentAcademy,
        body: academyInput,
        write: (ctx) => changeAcademy(ctx, ctx.body),
    },
    {
        route: 'POST /academy/invite-code',
        summary: 'Renews the academy’s own code',
        access: 'director',
        show: presentAcademy,
        write: async (ctx) => changeAcademy(ctx, {inviteCode: await newCode(ctx.db)}),
    },
];
