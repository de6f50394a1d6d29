import {locate} from './http';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;
const QUIET_MS = 20_000;
const ANSWER_MS = 15_000;
const REFUSED = [4401, 4403];

/**
 * Keeps a signed-in socket open, reconnecting with backoff. The first message of each is `ready`.
 * A socket whose signal faded still looks open, so a quiet one is pinged, and replaced when it does not answer.
 */
export const connectLive = ({onMessage, onRefused}) => {
    const {uri, token} = locate('/ws');
    let wait = FIRST_WAIT_MS;
    let socket;
    let timer;

    const after = (ms, step) => {
        clearTimeout(timer);
        timer = setTimeout(step, ms);
    };

    const ping = () => {
        after(ANSWER_MS, open);
        socket.send(JSON.stringify({type: 'ping'}));
    };

    const close = () => {
        clearTimeout(timer);
        if (!socket) return;
        Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
        socket.close();
    };

    const open = () => {
        close();
        after(ANSWER_MS, open);
        socket = new WebSocket(uri.replace(/^http/, 'ws'));
        socket.onopen = () => socket.send(JSON.stringify({type: 'auth', token}));
        socket.onmessage = ({data}) => {
            wait = FIRST_WAIT_MS;
            after(QUIET_MS, ping);
            onMessage(JSON.parse(data));
        };
        socket.onclose = ({code}) => {
            after(wait * (0.5 + Math.random() / 2), open);
            wait = Math.min(wait * 2, LONGEST_WAIT_MS);
            if (REFUSED.includes(code)) onRefused();
        };
    };

    open();
    return {reconnect: open, close};
};
