import {once} from 'node:events';
import WebSocket from 'ws';

/** Opens a signed-in socket. `next(type)` waits for the first unread message of that type. */
export const listen = async (client) => {
    const socket = new WebSocket(`${client.url.replace('http', 'ws')}/ws`);
    const messages = [];
    socket.on('message', (data) => messages.push(JSON.parse(data)));
    const closed = new Promise((resolve) => socket.once('close', resolve));
    await once(socket, 'open');
    socket.send(JSON.stringify({type: 'auth', token: client.token}));

    const next = async (type) => {
        for (;;) {
            const index = messages.findIndex((message) => message.type === type);
            if (index >= 0) return messages.splice(index, 1)[0];
            await once(socket, 'message', {signal: AbortSignal.timeout(10_000)});
        }
    };
    /** Resolves once everything that the server sent before now has arrived. */
    const flush = () => Promise.all([once(socket, 'pong'), socket.ping()]);

    await Promise.race([once(socket, 'message'), closed]);
    return {messages, next, flush, closed, send: (text) => socket.send(text), close: () => socket.close()};
};
