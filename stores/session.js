import {create} from 'zustand';
import {isLoopback} from '@/domain/inputs/accounts';
import * as accounts from '@/services/accounts';
import {keepAppOffline} from '@/services/appShell';
import {observeHttp, startHttpSession} from '@/services/http';
import {onStoredByOtherTab} from '@/services/otherTabs';
import {forgetDownloads} from '@/services/remoteFiles';
import {defaultAddress, IS_ADDRESS_EDITABLE} from '@/services/serverAddress';
import {load, remove, save} from '@/services/storage';
import {clearCache, closeCache, openCache} from './cache';
import {restoreClock, setServerTime} from './clock';
import {setOnline} from './connection';
import {clearFeedback} from './feedback';
import {closeOutbox, openOutbox} from './outbox';
import {restorePreferences} from './preferences';
import {giveUpToken} from './revocations';

export {IS_ADDRESS_EDITABLE};

/**
 * `account` is `{token, user, academy, membership}`, or null when signed out. `departure` says why the last one was
 * left, unless its user signed out: `password`, `ended` or `switch`.
 */
export const useSession = create(() => ({isReady: false, address: '', account: null, departure: null}));

export const useAccount = () => useSession((state) => state.account);
export const useIsDirector = () => useSession((state) => state.account?.membership.role === 'director');

const NO_CHANNELS = [];

/** Those of `sms` and `email` that the academy can send through. */
export const useChannelsSetUp = () => useSession(({account}) => account?.academy.channels ?? NO_CHANNELS);

/** The web app's address, ending in a slash, for sharing. Null where the only one known works on no other device. */
export const useAppLink = () =>
    useSession(({account, address}) => account?.academy.link ?? (isLoopback(address) ? null : `${address}/app/`));

const enter = async (account) => {
    startHttpSession(useSession.getState().address, account.token);
    await Promise.all([openCache(account.membership.id), openOutbox(account.membership.id)]);
    useSession.setState({account});
};

const unload = (departure = null) => {
    startHttpSession(useSession.getState().address);
    useSession.setState({account: null, departure});
    closeOutbox();
    closeCache();
    clearFeedback();
    forgetDownloads();
};

/** The queue stays on the device, for this person's next sign-in. */
const leave = async (departure = null) => {
    unload(departure);
    const noted = departure && save('departure', departure).catch(() => {});
    await Promise.all([noted, remove('session'), clearCache()]);
};

// A browser's tabs sign in and out together.
onStoredByOtherTab(async (key) => {
    if (key !== 'session') return;
    const [account, departure] = await Promise.all([load(key), load('departure')]);
    if (account?.token === useSession.getState().account?.token) return;
    unload(account && useSession.getState().account ? 'switch' : departure);
    // This tab may have stored a reply since the other one cleared the cache.
    await (account ? enter(account) : clearCache());
});

export const signOut = async () => {
    const {address, account} = useSession.getState();
    await Promise.all([giveUpToken(address, account.token), leave()]);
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
        if (failure.status === 401) leave(failure.details?.reason ?? 'ended');
        if (failure.code === 'removed') checkAccount();
    },
});

const restore = async () => {
    const [account, address, departure] = await Promise.all([
        load('session'),
        load('address'),
        load('departure'),
        restorePreferences(),
        restoreClock(),
    ]);
    useSession.setState({address: (IS_ADDRESS_EDITABLE && address) || defaultAddress(), departure});
    if (account) await enter(account);
    useSession.setState({isReady: true});
    keepAppOffline();
};

let restoring = null;

/** The first screen and the background task may both ask. Restoring twice would cut off what is under way. */
export const restoreSession = async () => {
    if (!useSession.getState().isReady) await (restoring ??= restore().finally(() => (restoring = null)));
};

/** Enters the membership of a reply with a token. One that is open is left, and its queue waits for its return. */
export const openSession = async ({token, user, academy, membership}) => {
    const account = {token, user, academy, membership};
    const {address, account: before} = useSession.getState();
    await Promise.all([save('address', address), save('session', account), remove('departure')]);
    unload(before && 'switch');
    if (before) await Promise.all([giveUpToken(address, before.token), clearCache()]);
    await enter(account).catch((error) => {
        unload();
        throw error;
    });
};

const thenRefresh = (action) => async (input, submission) => {
    const reply = await action(input, submission);
    await refreshAccount();
    return reply;
};

export const updateProfile = thenRefresh(accounts.updateProfile);
export const updateAcademy = thenRefresh(accounts.updateAcademy);
export const renewAcademyCode = thenRefresh(accounts.renewAcademyCode);
export const {changePassword} = accounts;
