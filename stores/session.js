import {create} from 'zustand';
import * as accounts from '@/services/accounts';
import {keepAppOffline} from '@/services/appShell';
import {isRefusal} from '@/services/failure';
import {observeHttp, startHttpSession} from '@/services/http';
import {onStoredByOtherTab} from '@/services/otherTabs';
import {forgetDownloads} from '@/services/remoteFiles';
import {defaultAddress, IS_ADDRESS_EDITABLE} from '@/services/serverAddress';
import {load, remove, save} from '@/services/storage';
import {clearCache, closeCache, openCache} from './cache';
import {restoreClock, setServerTime} from './clock';
import {setOnline} from './connection';
import {ask, clearFeedback} from './feedback';
import {closeOutbox, openOutbox} from './outbox';
import {restorePreferences} from './preferences';

export {IS_ADDRESS_EDITABLE};

/** `account` is `{token, user, academy, membership}`, or null when signed out. */
export const useSession = create(() => ({isReady: false, address: '', account: null}));

export const useAccount = () => useSession((state) => state.account);
export const useIsDirector = () => useSession((state) => state.account?.membership.role === 'director');

const enter = async (account) => {
    startHttpSession(useSession.getState().address, account.token);
    await Promise.all([openCache(account.membership.id), openOutbox(account.membership.id)]);
    useSession.setState({account});
};

const unload = () => {
    startHttpSession(useSession.getState().address);
    useSession.setState({account: null});
    closeOutbox();
    closeCache();
    clearFeedback();
    forgetDownloads();
};

/** The queue stays on the device, for this person's next sign-in. */
const leave = async () => {
    unload();
    await Promise.all([remove('session'), clearCache()]);
};

// A browser's tabs sign in and out together.
onStoredByOtherTab(async (key) => {
    if (key !== 'session') return;
    const account = await load(key);
    if (account?.token === useSession.getState().account?.token) return;
    unload();
    if (account) await enter(account);
});

// A token that cannot be revoked now is gone from the device all the same.
const revoke = (token) => accounts.revoke(useSession.getState().address, token).catch(() => {});

export const signOut = () => {
    revoke(useSession.getState().account.token);
    return leave();
};

export const refreshAccount = async () => {
    const fresh = await accounts.fetchAccount();
    const before = useSession.getState().account;
    const account = {token: before.token, ...fresh};
    if (JSON.stringify(account) === JSON.stringify(before)) return;
    useSession.setState({account});
    if (account.membership.status === 'inactive' && before.membership.status !== 'inactive') {
        closeCache();
        await clearCache();
    }
    await save('session', account);
};

/** For background checks. A failure has reached the HTTP observer, and the next check tries again. */
export const checkAccount = () => refreshAccount().catch(() => {});

observeHttp({
    onReply(serverTime) {
        setServerTime(serverTime);
        setOnline(true);
    },
    onSilence: () => setOnline(false),
    onFailure(failure) {
        if (!useSession.getState().account) return;
        if (failure.status === 401) leave();
        if (failure.code === 'removed') checkAccount();
    },
});

export const restoreSession = async () => {
    const [account, address] = await Promise.all([
        load('session'),
        load('address'),
        restorePreferences(),
        restoreClock(),
    ]);
    useSession.setState({address: (IS_ADDRESS_EDITABLE && address) || defaultAddress()});
    if (account) await enter(account);
    useSession.setState({isReady: true});
    keepAppOffline();
};

const signInWith =
    (open) =>
    async ({address = useSession.getState().address, ...input}, question) => {
        useSession.setState({address});
        startHttpSession(address);
        const reply = await open(input, question);
        if (!reply) return;
        const account = {token: reply.token, user: reply.user, academy: reply.academy, membership: reply.membership};
        await Promise.all([save('address', address), save('session', account)]);
        await enter(account);
    };

const logInAndChoose = async (input, question) => {
    const reply = await accounts.logIn(input);
    if (reply.academies.length === 1) return reply;
    const academyId = await ask({
        title: question,
        choices: reply.academies.map(({id, name}) => ({value: id, label: name, variant: 'secondary'})),
    });
    if (academyId === reply.academy.id) return reply;
    revoke(reply.token);
    return academyId && accounts.logIn({...input, academyId});
};

let unansweredEmail = null;

/** When the reply to a sign-up was lost, its account may exist, and the next try signs in to it. */
const signUpOnce = (input) =>
    accounts.signUp(input).catch((error) => {
        if (!isRefusal(error)) unansweredEmail = input.email;
        if (error.code !== 'email_taken' || input.email !== unansweredEmail) throw error;
        return accounts.logIn(input).catch(() => Promise.reject(error));
    });

export const logIn = signInWith(logInAndChoose);
export const signUp = signInWith(signUpOnce);
export const join = signInWith(accounts.join);

const thenRefresh = (action) => async (input, submission) => {
    const reply = await action(input, submission);
    await refreshAccount();
    return reply;
};

export const updateProfile = thenRefresh(accounts.updateProfile);
export const renameAcademy = thenRefresh(accounts.renameAcademy);
export const renewAcademyCode = thenRefresh(accounts.renewAcademyCode);
export const {changePassword} = accounts;
