/** Tokens that this device has given up. Each is kept until its server has heard of that. */
import {revoke} from '@/services/accounts';
import {onForeground, onNetworkChange} from '@/services/device';
import {newId} from '@/services/ids';
import {loadAll, remove, save} from '@/services/storage';

const PREFIX = 'revoke/';
const RETRY_MS = 10_000;

let isAnyLeft = false;
const leaveForNextTry = () => (isAnyLeft = true);

const attempt = ({key, address, token}) =>
    revoke(address, token)
        .then(() => remove(key))
        .catch(leaveForNextTry);

const attemptAll = () => {
    isAnyLeft = false;
    loadAll(PREFIX).then((kept) => kept.forEach(attempt), leaveForNextTry);
};

/** Resolves without waiting for the server. A device that is too full to keep the token still tries once. */
export const giveUpToken = async (address, token) => {
    const revocation = {key: PREFIX + newId(), address, token};
    await Promise.allSettled([save(revocation.key, revocation)]);
    attempt(revocation);
};

/** Tries again at each chance of a connection, whoever is signed in. Returns the function that stops that. */
export const startRevoking = () => {
    const timer = setInterval(() => isAnyLeft && attemptAll(), RETRY_MS);
    const stops = [onNetworkChange((isConnected) => isConnected && attemptAll()), onForeground(attemptAll)];
    attemptAll();
    return () => [...stops, () => clearInterval(timer)].forEach((stop) => stop());
};
