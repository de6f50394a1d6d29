import {create, isCancel} from 'axios';
import {Failure} from './failure';

const TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 5000;
const HEALTH = '/health';
const STALL_MS = 30_000;

export const client = create({timeout: TIMEOUT_MS, transitional: {clarifyTimeoutError: true}});

let session = {baseURL: '', token: null, ended: new AbortController()};
let observer = {onReply: () => {}, onSilence: () => {}, onFailure: () => {}};
let probe = null;

/** Whatever the last session still has under way is cut off, and its replies are dropped. */
export const startHttpSession = (baseURL, token = null) => {
    session.ended.abort();
    session = {baseURL, token, ended: new AbortController()};
    probe = null;
};

/**
 * `onReply(serverTime)` hears each answer of the server, `onSilence()` that it cannot be reached,
 * and `onFailure(failure)` each failure of this session.
 */
export const observeHttp = (next) => {
    observer = next;
};

/** A path on the server with the headers that open it, for images, downloads and sockets. */
export const locate = (path) => ({
    uri: session.baseURL + path,
    headers: {Authorization: `Bearer ${session.token}`},
    token: session.token,
});

const failureOf = (error) => {
    if (!error.response)
        return new Failure(error.code === 'ETIMEDOUT' || isCancel(error) ? 'timeout' : 'offline', {cause: error});
    const {status, data, headers} = error.response;
    if (data?.error?.code) return new Failure(data.error.code, {status, details: data.error.details});
    // A proxy in between answers in its own words.
    const code = {413: 'proxy_limit', 403: 'forbidden', 404: 'not_found'}[status];
    return new Failure(code && (status === 413 || headers['server-time']) ? code : 'bad_reply', {status});
};

/** Gives axios's response. */
export const exchange = async ({key, signal, ...config}) => {
    const {baseURL, token, ended} = session;
    const headers = {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(key && {'Idempotency-Key': key}),
        ...config.headers,
    };
    const outcome = await client.request({baseURL, signal: signal ?? ended.signal, ...config, headers}).then(
        (response) => ({response}),
        (error) => ({response: error.response, failure: failureOf(error)}),
    );
    if (ended.signal.aborted) throw new Failure('session_ended');

    const serverTime = outcome.response?.headers['server-time'];
    // A Wi-Fi sign-in page answers 200 too; only our server sends its time.
    const failure = outcome.failure ?? (serverTime ? null : new Failure('bad_reply'));
    if (serverTime) observer.onReply(serverTime);
    // One lost or slow request is not an outage; the health check decides.
    else if (config.url === HEALTH) observer.onSilence();
    else isServerReachable();
    if (!failure) return outcome.response;
    observer.onFailure(failure);
    throw failure;
};

export const request = async (config) => (await exchange(config)).data;

export const get = (url, params) => request({url, params});

/** A write goes through the submission that it belongs to, which gives it its Idempotency-Key. */
export const [post, patch, destroy] = ['post', 'patch', 'delete'].map(
    (method) => (url, data, submission) => submission({method, url, data}),
);

/** A POST that takes no key, because it stores nothing or comes before signing in. */
export const call = (url, data) => request({method: 'post', url, data});

/** Every item of a list. */
export const getAll = async (url, params, cursor) => {
    const {items, nextCursor} = await get(url, {...params, cursor});
    return nextCursor ? [...items, ...(await getAll(url, params, nextCursor))] : items;
};

/** Sends a form with a file. It times out when no byte has moved for a while, however long it runs. */
export const upload = async (url, form, {key, onProgress} = {}) => {
    const stop = new AbortController();
    const {signal: ended} = session.ended;
    const abort = () => stop.abort();
    let stall = setTimeout(abort, STALL_MS);
    const onUploadProgress = ({progress}) => {
        // Progress can be reported after the reply.
        if (stop.signal.aborted) return;
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_MS);
        onProgress?.(progress ?? 0);
    };
    ended.addEventListener('abort', abort);
    try {
        const headers = {'Content-Type': 'multipart/form-data'};
        return await request({
            method: 'post',
            url,
            data: form,
            key,
            headers,
            timeout: 0,
            signal: stop.signal,
            onUploadProgress,
        });
    } finally {
        abort();
        clearTimeout(stall);
        ended.removeEventListener('abort', abort);
    }
};

export const isServerReachable = () =>
    (probe ??= request({url: HEALTH, timeout: PROBE_TIMEOUT_MS})
        .then(
            () => true,
            () => false,
        )
        .finally(() => (probe = null)));
