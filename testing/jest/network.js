import {AxiosError, getAdapter} from 'axios';
import {client} from '@/services/http';

const send = getAdapter('http');
const lost = (config, code = 'ERR_NETWORK') => Promise.reject(new AxiosError('No answer', code, config));

const answered = (config, status) => {
    const response = {
        status,
        config,
        headers: {'server-time': new Date().toISOString()},
        data: {error: {code: status === 507 ? 'disk_full' : 'internal'}},
    };
    return Promise.reject(new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response));
};

const FATES = {
    pass: send,
    droppedRequest: lost,
    droppedReply: (config) =>
        send(config).then(
            () => lost(config),
            () => lost(config),
        ),
    timeout: (config) => lost(config, 'ETIMEDOUT'),
};

/**
 * Puts `fateOf(config)` between the app and the backend. It gives, or promises, `pass`,
 * `droppedRequest`, `droppedReply`, `timeout` or a status to answer with. Returns `idle()`, which
 * resolves once no request is under way.
 */
export const interceptRequests = (fateOf) => {
    const open = new Set();
    client.defaults.adapter = (config) => {
        const result = Promise.resolve(fateOf(config)).then((fate = 'pass') =>
            FATES[fate] ? FATES[fate](config) : answered(config, fate),
        );
        const settled = result.catch(() => {}).then(() => open.delete(settled));
        open.add(settled);
        return result;
    };
    return async () => {
        while (open.size) await Promise.all(open);
    };
};

export const restoreRequests = () => {
    client.defaults.adapter = send;
};

/** The next writes meet these fates, in turn. Registering the device is not counted. */
export const failWrites = (...fates) =>
    interceptRequests(({method, url}) => (method === 'get' || url === '/me/push-tokens' ? 'pass' : fates.shift()));
