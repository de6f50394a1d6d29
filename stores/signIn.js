/** The ways into an account, and between its academies. */
import i18n from '@/locales';
import * as accounts from '@/services/accounts';
import {isRefusal} from '@/services/failure';
import {startHttpSession} from '@/services/http';
import {ask} from './feedback';
import {useRead, writing} from './queries';
import {giveUpToken} from './revocations';
import {openSession, useSession} from './session';

/** For a request before sign-in, whose input may name the server. */
const atAddress =
    (action) =>
    ({address = useSession.getState().address, ...input}) => {
        useSession.setState({address});
        startHttpSession(address);
        return action(input);
    };

const signInWith = (open) =>
    atAddress(async (input) => {
        const reply = await open(input);
        if (reply) await openSession(reply);
    });

const logInAndChoose = async (input) => {
    const reply = await accounts.logIn(input);
    if (reply.academies.length === 1) return reply;
    const academyId = await ask({
        title: i18n.t('account.whichAcademy'),
        choices: reply.academies.map(({id, name}) => ({value: id, label: name, variant: 'secondary'})),
    });
    if (academyId === reply.academy.id) return reply;
    await giveUpToken(useSession.getState().address, reply.token);
    return academyId && accounts.logIn({...input, academyId});
};

/**
 * For a step that gives an account its password. It may have gone through and signed nobody in, when its reply was
 * lost or no academy was chosen, and the next try is then refused with `code`. That try signs in instead.
 */
const onceWith = (step, code) => {
    let unfinishedEmail = null;
    return async (input) => {
        try {
            const reply = await step(input);
            if (!reply) unfinishedEmail = input.email;
            return reply;
        } catch (error) {
            if (!isRefusal(error)) unfinishedEmail = input.email;
            if (error.code !== code || input.email !== unfinishedEmail) throw error;
            return logInAndChoose(input).catch(() => Promise.reject(error));
        }
    };
};

const resetAndLogIn = (input) => accounts.resetPassword(input).then(() => logInAndChoose(input));

export const logIn = signInWith(logInAndChoose);
export const signUp = signInWith(onceWith(accounts.signUp, 'email_taken'));
export const join = signInWith(accounts.join);
export const requestResetCode = atAddress((input) => accounts.requestResetCode({...input, language: i18n.language}));
export const resetPassword = signInWith(onceWith(resetAndLogIn, 'wrong_reset_code'));

export const useAcademies = () => useRead(['me', 'academies'], accounts.fetchAcademies);
export const joinAnother = writing('me', accounts.joinAnother);
export const switchAcademy = async (academyId) => openSession(await accounts.switchTo(academyId));
